import {expect, test, type Device} from '../harness/fixtures';

const LONG_NAME = 'Nasi Goreng Kambing Spesial dengan Telur Dadar, Kerupuk Udang dan Acar Ketimun 2';

async function openCashier(device: Device) {
  await device.openSampleStall();
  await device.press('Cashier', 'tab');
}

async function addLunch(device: Device) {
  await device.press(/^Nasi Goreng,/);
  await device.press(/^Nasi Goreng,/);
  await device.press(/^Es Teh,/);
}

/** Gives the store a picture with the look of a QR code. */
async function addQrPicture(device: Device) {
  const base64 = await device.page.evaluate(() => {
    const canvas = Object.assign(document.createElement('canvas'), {width: 500, height: 500});
    const context = canvas.getContext('2d');
    for (let index = 0; context && index < 625; index++) {
      context.fillStyle = Math.sin(index * index) > 0 ? 'black' : 'white';
      context.fillRect((index % 25) * 20, Math.floor(index / 25) * 20, 20, 20);
    }
    return canvas.toDataURL('image/jpeg').split(',')[1] ?? '';
  });
  const qrPhotoId = await device.dispatch('savePhoto', {base64, contentType: 'image/jpeg'});
  await device.dispatch('updateStore', {qrPhotoId});
}

test('cashier', async ({device, capture}) => {
  await openCashier(device);
  await capture('cashier', {hasTablet: true});
  await addLunch(device);
  await device.getButton(/^Ayam Geprek,/).evaluate(tile => tile.scrollIntoView({block: 'end'}));
  await capture('cashier-cart', {hasTablet: true});
  await device.press('Exact cash');
  await capture('cashier-paid');

  await device.press(/^Mie Ayam,/);
  await device.press(/^Large/, 'radio');
  await device.press('Hot', 'radio');
  await device.press(/^Egg/, 'checkbox');
  await capture('product-options', {hasTablet: true});
  await device.press(/^Add ·/);

  await device.press(/^Kerupuk,/);
  await device.press(/^Add ·/);
  await capture('quantity-invalid');
  await device.pressKeys('0,25');
  await capture('quantity');
  await device.press(/^Add ·/);

  await device.setOffline(true);
  await device.press(/^Es Jeruk,/);
  await capture('cashier-past-stock');
  await device.press('Search the menu');
  await device.fill('Search the menu', 'goreng');
  await capture('cashier-search');
  await device.fill('Search the menu', 'pizza');
  await capture('cashier-no-result');
  await device.press('Close search');

  await device.press(/^Open cart/);
  await capture('cart');
  await device.press('Discount');
  await device.press('Percent', 'radio');
  await device.pressKeys('10');
  await capture('discount');
  await device.press('Apply');
  await device.press('Name');
  await device.fill('Table or customer', 'Table 7');
  await capture('order-name');
  await device.press('Save');
  await capture('cart-discounted');
  await device.press(/^Edit Mie Ayam/);
  await capture('line');
  await device.press('Close');
  await device.press('Custom amount');
  await device.pressKeys('7500');
  await capture('custom-amount');
  await device.press('Close');
  await device.press('Clear');
  await capture('cart-clear');
});

test('payment and receipt', async ({device, capture}) => {
  await openCashier(device);
  await addQrPicture(device);
  await addLunch(device);
  await device.press('Pay');
  await device.pressKeys('30000');
  await capture('payment-short');
  await device.press('Transfer', 'radio');
  await capture('payment-transfer');
  await device.press('E-wallet', 'radio');
  await capture('payment-ewallet');
  await device.press('Show your QR code');
  await capture('payment-qr');
  await device.press('Close');
  await device.press('Cash', 'radio');
  await device.press('50.000', 'radio');
  await capture('payment', {hasTablet: true});
  await device.press('Confirm payment');
  await expect(device.getText('Change to give')).toBeVisible();
  await capture('receipt', {hasTablet: true});
  await device.press('Done');

  await addLunch(device);
  await device.press('Pay');
  await device.press('Split');
  await device.pressKeys('20000');
  await capture('payment-split');
  await device.press(/^Take/);
  await capture('payment-split-rest');
  await device.press('Pay later', 'radio');
  await capture('payment-later');
  await device.fill('Customer name', 'Budi');
  await device.press('In a week', 'radio');
  await capture('payment-later-named');
  await device.press('Confirm payment');
  await capture('receipt-owed');
  await device.press('Done');

  await addLunch(device);
  await device.dispatch('setCartDiscount', {kind: 'percent', value: 10_000});
  await device.press('Pay');
  await capture('payment-free');
  await device.setSwitches({isStorageBroken: true});
  await device.press('Confirm payment');
  await capture('payment-failed');
});

test('orders', async ({device, secondDevice, capture}) => {
  await openCashier(device);
  await addLunch(device);
  await device.press('Orders', 'tab');
  await capture('orders', {hasTablet: true});
  await device.getButton('More actions').first().click();
  await capture('orders-menu');
  await device.press('Cancel order');
  await capture('orders-cancel');
  await device.press('Keep order');
  await device.press('Close');
  await device.getButton('Edit').first().click();
  await capture('orders-unsaved-cart');
  await device.press('Discard it and continue');
  await device.press(/^Es Teh,/);
  await capture('cashier-editing');
  await device.press(/^Open cart/);
  await capture('cart-editing');
  await device.press('Close');

  await secondDevice.join(device);
  await secondDevice.dispatch('openOrderInCart', (await device.getState()).cart.current.savedOrder?.id ?? '');
  await secondDevice.dispatch('payCart');
  await expect(device.getText(/was paid on another phone/)).toBeVisible();
  await capture('cashier-paid-elsewhere');
});

test('an empty store, then the longest name and price', async ({device, capture}) => {
  await device.openStore();
  await device.press('Orders', 'tab');
  await capture('orders-empty');
  await device.press('New order');
  await capture('cashier-empty', {hasTablet: true});

  await device.dispatch('addProduct', {name: LONG_NAME, price: 899_999_999, stock: 0});
  await device.press(/^Nasi Goreng/);
  await device.dispatch('setCartName', LONG_NAME);
  await capture('long-cashier');
  await device.press(/^Open cart/);
  await capture('long-cart');
  await device.press('Save as open order');
  await device.press('Orders', 'tab');
  await capture('long-orders');
  await device.press('Pay');
  await capture('long-payment');
  await device.press('Confirm payment');
  await capture('long-receipt');
});
