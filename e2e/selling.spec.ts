import {randomUUID} from 'node:crypto';

import {expect, test, type Device} from './harness/fixtures';

async function openPaymentOf12000(device: Device) {
  await device.dispatch('addProduct', {name: 'Noodles', price: 12_000});
  await device.press(/^Noodles,/);
  await device.press('Pay');
}

async function getStock(device: Device, stockId: string) {
  return (await device.getState()).stock.levels[stockId];
}

test.beforeEach(async ({device}) => {
  await device.openStore();
  await device.press('Cashier', 'tab');
});

test("Acceptance 2: a Large variant sells for 7,000 and lowers the variant's stock", async ({
  device,
  secondDevice,
}) => {
  const large = {id: randomUUID(), name: 'Large', priceDelta: 2000, tracksStock: true};
  const productId = await device.dispatch('addProduct', {
    name: 'Iced Tea',
    price: 5000,
    stock: 10,
    variants: [large],
  });
  await device.dispatch('adjustStock', {
    productId,
    variantId: large.id,
    deltaThousandths: 4000,
    reason: 'restock',
  });

  await device.press(/^Iced Tea,/);
  await device.press(/^Large/, 'radio');
  await device.press('Add · Rp7.000');
  await device.press('Exact cash');
  await device.press('Receipt');

  await expect(device.getText('1 × Iced Tea (Large)').locator('..')).toContainText('7.000');
  await secondDevice.join(device);
  await expect.poll(() => getStock(secondDevice, large.id)).toBe(3000);
  expect(await getStock(secondDevice, productId)).toBe(10_000);
});

test('Acceptance 3: 0 kg is rejected, and 0.25 kg at 20,000 is 5,000', async ({device}) => {
  await device.dispatch('addProduct', {
    name: 'Crackers',
    price: 20_000,
    unitType: 'weight',
    unitLabel: 'kg',
  });
  await device.press(/^Crackers,/);

  await device.pressKeys('0');
  await device.press(/^Add ·/);
  await expect(device.getText('Must be more than 0.')).toBeVisible();

  await device.pressKeys(',25');
  await device.press(/^Add ·/);
  await expect(device.getButton('Open cart: 1 item, Rp5.000')).toBeVisible();
});

test('Acceptance 4: 20,000 in cash for 12,000 gives 8,000 in change and a receipt', async ({
  device,
}) => {
  await openPaymentOf12000(device);

  await device.pressKeys('20000');
  await expect(device.page.getByLabel('Change: Rp8.000')).toBeVisible();
  await device.press('Confirm payment');

  await expect(device.page.getByLabel('Change to give: Rp8.000')).toBeVisible();
  await expect(device.getText('1 × Noodles')).toBeVisible();
});

test('Acceptance 5: 10,000 in cash for 12,000 disables Confirm', async ({device}) => {
  await openPaymentOf12000(device);

  await device.pressKeys('10000');

  await expect(device.getButton('Confirm payment')).toBeDisabled();
});

test('a one-item sale takes two taps, and the next can start at once', async ({device}) => {
  const teaId = await device.dispatch('addProduct', {name: 'Iced Tea', price: 5000, stock: 10});

  await device.press(/^Iced Tea,/);
  await device.press('Exact cash');
  await device.press(/^Iced Tea,/);
  await device.press('Exact cash');

  await expect(device.getText('Order 2 paid')).toBeVisible();
  expect(await getStock(device, teaId)).toBe(8000);
});

test('the cart survives a restart', async ({device}) => {
  await device.dispatch('addProduct', {name: 'Iced Tea', price: 5000});
  await device.press(/^Iced Tea,/);
  await device.press(/^Iced Tea,/);
  await device.press(/^Open cart/);
  await device.press('Name');
  await device.fill('Table or customer', 'Table 2');
  await device.press('Save');
  await expect(device.getButton('Table 2')).toBeVisible();

  await device.restart();
  await device.press('Cashier', 'tab');

  await expect(device.getButton('Open cart: 2 items, Rp10.000')).toBeVisible();
  await expect(device.getText('Order 1 · Table 2')).toBeVisible();
});

test('1.005 kg at 12,500 is 12,563 on the screen, the receipt and the server', async ({
  device,
  secondDevice,
}) => {
  await device.dispatch('addProduct', {
    name: 'Fish',
    price: 12_500,
    unitType: 'weight',
    unitLabel: 'kg',
  });

  await device.press(/^Fish,/);
  await device.pressKeys('1,005');
  await device.press('Add · Rp12.563');
  const {saleId = ''} = (await device.getState()).cart.current;
  await device.press('Exact cash');
  await secondDevice.join(device);
  await secondDevice.navigate('Receipt', {saleId});

  await expect(secondDevice.getText('1,005 kg Fish').locator('..')).toContainText('12.563');
});

test('Acceptance 10: an offline sale reaches a second device within 30 seconds of reconnecting', async ({
  device,
  secondDevice,
}) => {
  await device.dispatch('addProduct', {name: 'Iced Tea', price: 5000});
  await secondDevice.join(device);
  await secondDevice.press('History', 'tab');
  const saleRow = secondDevice.getButton(/Order (A-)?1/);
  await device.setOffline(true);

  await device.press(/^Iced Tea,/);
  await device.press('Exact cash');
  await expect(device.getText(/^Order (A-)?1 paid$/)).toBeVisible();
  await secondDevice.dispatch('syncNow');
  await expect(saleRow).toBeHidden();
  await device.setOffline(false);

  await expect(saleRow).toContainText('Rp5.000', {timeout: 30_000});
});

test("an order that is being edited takes in another phone's addition", async ({
  device,
  secondDevice,
}) => {
  await device.dispatch('addProduct', {name: 'Satay', price: 20_000});
  await device.dispatch('addCustomAmountToCart', 'Tea', 4000);
  const order = await device.dispatch('saveCartAsOrder');
  await device.dispatch('syncNow');
  await secondDevice.join(device);
  await device.dispatch('openOrderInCart', order.id);
  await device.press(/^Satay,/);

  await secondDevice.dispatch('openOrderInCart', order.id);
  await secondDevice.dispatch('addCustomAmountToCart', 'Rice', 5000);
  await secondDevice.dispatch('saveCartAsOrder');
  await expect(device.getButton('Open cart: 3 items, Rp29.000')).toBeVisible();
  await device.press('Save');

  await secondDevice.press('Orders', 'tab');
  await expect(secondDevice.getText('Unpaid · Rp29.000')).toBeVisible();
});
