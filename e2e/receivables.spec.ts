import {expect, test, type Device} from './harness/fixtures';

async function recordPayment(device: Device, amountKeys: string) {
  await device.press('Record payment');
  await device.pressKeys(amountKeys);
  await device.press('Confirm payment');
}

test.beforeEach(({device}) => device.openStore());

test('Acceptance 6: payments of 10,000 and 20,000 settle a receivable of 30,000', async ({
  device,
  secondDevice,
}) => {
  const otherProductId = await device.dispatch('addProduct', {name: 'Noodles', price: 12_000});
  await device.dispatch('sellProduct', otherProductId, 1, {
    method: 'receivable',
    customerName: 'Rina',
  });
  await device.dispatch('addProduct', {name: 'Satay', price: 30_000});
  await device.press('Cashier', 'tab');
  await device.press(/^Satay,/);
  await device.press('Pay');
  await device.press('Pay later', 'radio');
  await device.fill('Customer name', 'Budi');
  await device.press('Confirm payment');
  await device.press('Done');
  await device.press('Home', 'tab');
  await device.press(/Rp42\.000 owed to you/);
  await device.press(/^Budi/);

  await recordPayment(device, '10000');
  await expect(device.getText('of Rp30.000').locator('..')).toContainText('Rp20.000');
  await recordPayment(device, '20000');

  await expect(device.getText('Paid')).toBeVisible();
  await device.navigate('Home');
  await expect(device.getText('Rp12.000 owed to you')).toBeVisible();
  await secondDevice.join(device);
  await expect(secondDevice.getText('Rp12.000 owed to you')).toBeVisible();
});

test('a debt that two offline phones both settle shows as owed back', async ({
  device,
  secondDevice,
}) => {
  const productId = await device.dispatch('addProduct', {price: 30_000});
  const sale = await device.dispatch('sellProduct', productId, 1, {
    method: 'receivable',
    customerName: 'Budi',
  });
  await device.dispatch('syncNow');
  await secondDevice.join(device);
  const phones = [device, secondDevice];
  await Promise.all(phones.map(phone => phone.setOffline(true)));
  for (const phone of phones) {
    await phone.dispatch('recordRepayment', {
      receivableIds: [sale.id],
      amount: 20_000,
      method: 'cash',
    });
  }

  await Promise.all(phones.map(phone => phone.setOffline(false)));
  await device.navigate('Receivables');

  await expect(device.getText('Budi paid Rp10.000 too much. It is owed back.')).toBeVisible();
});
