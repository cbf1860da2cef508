import {expect, test, type Device} from '../harness/fixtures';
import {choosePhoto} from '../harness/photo';
import {swipeLeft} from '../harness/swipe';

const LONG_NAME = 'Nasi Goreng Kambing Spesial Telur Dadar dengan Kerupuk Udang dan Acar Timun Sega';

async function findProductId(device: Device, name: string): Promise<string> {
  const {products} = await device.getState();
  return Object.values(products.byId).find(product => product.name === name)?.id ?? '';
}

test('products list', async ({device, capture}) => {
  await device.openSampleStall();
  await device.navigate('Products');
  await capture('list', {hasTablet: true});
  await device.press('Actions for Ayam Geprek');
  await capture('actions');
  await device.press('Delete product');
  await capture('delete');
  await device.press('Cancel');
  await device.press('Close');

  await swipeLeft(device.getButton(/Ayam Geprek Rp/));
  await capture('list-swiped');

  await device.press(/^Low stock/, 'radio');
  await capture('list-low-stock');
  await device.fill('Search products', 'pizza');
  await capture('list-no-result');
  await device.press('Manage menu');
  await capture('manage');
});

test('new store', async ({device, capture}) => {
  await device.openStore();
  await device.navigate('Products');
  await capture('list-empty');
  await device.press('Add your first product');
  await capture('new');
  await device.press('Track stock', 'switch');
  await device.fill('Cost', '-5');
  await device.fill('In stock', '2,5');
  await device.press('Save product');
  await capture('new-invalid');
  await device.press('Back');
  await capture('discard');
  await device.press('Discard');

  await device.navigate('Categories');
  await capture('categories-empty');
  await device.navigate('ModifierGroups');
  await capture('modifier-groups-empty');

  await device.dispatch('addProduct', {name: LONG_NAME, price: 899_999_999, cost: 900_000_000, stock: 999_999});
  await device.navigate('Products');
  await capture('list-long-name');
  await device.press(/^Nasi Goreng/);
  await capture('edit-long-name');
});

test('product form', async ({device, capture}) => {
  await device.openSampleStall();
  await device.navigate('ProductEdit', {productId: await findProductId(device, 'Kerupuk')});
  await capture('edit-weighed', {hasTablet: true});
  await device.press('Back');

  await device.navigate('ProductEdit', {productId: await findProductId(device, 'Mie Ayam')});
  await capture('edit-variants');
  await device.press(/^Large/);
  await device.press('Own stock', 'switch');
  await device.fill('Variant stock', '40');
  await capture('variant');
  await device.press('Done');
  await device.getControl('switch', 'Sold out').scrollIntoViewIfNeeded();
  await capture('edit-end');

  await device.press('Photo or icon');
  await capture('appearance');
  await device.setSwitches({isPhotoAccessDenied: true});
  await device.press('Camera');
  await capture('photo-denied');
  await device.setSwitches({isPhotoAccessDenied: false});
  await choosePhoto(device);
  await capture('edit-photo');
});

test('categories and modifier groups', async ({device, capture}) => {
  await device.openSampleStall();
  await device.navigate('Categories');
  await capture('categories');
  await device.press(/^Drinks/);
  await capture('category');
  await device.press('Close');
  await device.navigate('ModifierGroups');
  await capture('modifier-groups');
  await device.press(/^Toppings/);
  await capture('modifier-group');
  await device.press('Add option');
  await device.press('Save group');
  await capture('modifier-group-invalid');
});

test('stock', async ({device, capture}) => {
  await device.openSampleStall();
  const productId = await findProductId(device, 'Ayam Geprek');
  await device.navigate('StockAdjust', {productId});
  await device.pressKeys('24');
  await capture('adjust');
  await device.press('Waste', 'radio');
  await capture('adjust-below-zero');
  await device.press('Correction', 'radio');
  await capture('adjust-correction');
  await device.press('Save stock');

  await device.navigate('StockHistory', {productId});
  await expect(device.getText('+21 pcs')).toBeVisible();
  await capture('history');
  await device.press('Back');

  await device.setSwitches({delayMs: 9000});
  await device.navigate('StockHistory', {productId: await findProductId(device, 'Es Teh')});
  await capture('history-loading');
  await device.press('Back');
  await device.setSwitches({delayMs: 0, isOffline: true});
  await device.navigate('StockHistory', {productId: await findProductId(device, 'Es Jeruk')});
  await capture('history-offline');
});

test('Indonesian, with large text', async ({device, capture}) => {
  await device.openSampleStall();
  await device.setSwitches({isTextLarge: true});
  await device.page.evaluate(() => window.awning.runtime.setPreferences({language: 'id'}));
  await device.navigate('Products');
  await capture('large-text-list');
  await device.navigate('ProductEdit', {productId: await findProductId(device, 'Kerupuk'), isCopy: true});
  await capture('large-text-copy');
  await device.navigate('StockAdjust', {productId: await findProductId(device, 'Kerupuk')});
  await device.press('Koreksi', 'radio');
  await capture('large-text-adjust');
});
