import {expect, test, type Device} from '../harness/fixtures';

async function sellOnCredit(device: Device, customerName: string, price: number) {
  const productId = await device.dispatch('addProduct', {name: 'Catering', price});
  return device.dispatch('sellProduct', productId, 1, {method: 'receivable', customerName});
}

test('receivables', async ({device, capture}) => {
  await device.openSampleStall();
  await device.navigate('Receivables');
  await capture('open', {hasTablet: true});
  await device.press('Search');
  await device.fill('Search customers', 'Joko');
  await capture('no-result');
  await device.press('Close search');

  await sellOnCredit(device, 'agus', 25_000);
  await device.press(/Agus/);
  await capture('customer');
  await device.press('Record payment');
  await capture('payment');
  await device.pressKeys('70000');
  await capture('payment-partial');
  await device.pressKeys('0');
  await capture('payment-above-balance');
  await device.press('Backspace');
  await device.press('Confirm payment');
  await expect(device.getText('Settled debts')).toBeVisible();
  await capture('customer-after-payment');
  await device.press('Back');

  const sale = await sellOnCredit(device, 'Dewi', 40_000);
  await device.dispatch('recordRepayment', {receivableIds: [sale.id], amount: 25_000, method: 'cash'});
  await device.dispatch('voidSale', {sale}, 'Wrong customer');
  await device.press('Paid', 'radio');
  await capture('paid');
});

test('new store', async ({device, capture}) => {
  await device.openStore();
  await device.navigate('Receivables');
  await capture('open-empty');
  await device.setOffline(true);
  await device.press('Paid', 'radio');
  await capture('paid-offline');

  await device.press('Open', 'radio');
  await sellOnCredit(device, 'Ibu Hajjah Siti Nurhaliza Kusumawardhani dari Kantor Kelurahan Sebelah Pasar Lam', 899_999_999);
  await capture('open-long-name');
  await device.press(/Ibu Hajjah/);
  await capture('customer-long-name');
  await device.press('Record payment');
  await capture('payment-long-name');
});

test('a debt that was repaid on two phones', async ({device, secondDevice, capture}) => {
  await device.openStore();
  const sale = await sellOnCredit(device, 'Budi', 30_000);
  await device.dispatch('syncNow');
  await secondDevice.join(device);
  await secondDevice.setOffline(true);
  for (const phone of [device, secondDevice]) {
    await phone.dispatch('recordRepayment', {receivableIds: [sale.id], amount: 20_000, method: 'cash'});
  }
  await secondDevice.setOffline(false);
  await device.navigate('Receivables');
  await expect(device.getText(/too much/)).toBeVisible();
  await capture('overpaid');
});

test('Indonesian, with large text', async ({device, capture}) => {
  await device.openSampleStall();
  await device.setSwitches({isTextLarge: true});
  await device.page.evaluate(() => window.awning.runtime.setPreferences({language: 'id'}));
  await device.navigate('Receivables');
  await capture('large-text-open');
  await device.press(/Agus/);
  await capture('large-text-customer');
  await device.press('Catat pembayaran');
  await capture('large-text-payment');
});
