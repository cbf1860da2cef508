import {expect, test, type Device} from './harness/fixtures';
import {choosePhoto} from './harness/photo';
import {swipeLeft} from './harness/swipe';

const getRow = (device: Device) => device.getButton(/^Iced Tea Rp/);

function getPhotoWidth(device: Device): Promise<number> {
  return getRow(device)
    .locator('img')
    .evaluate((image: HTMLImageElement) => image.naturalWidth);
}

test.beforeEach(async ({device}) => {
  await device.openStore();
  await device.press('Products', 'tab');
});

test('Acceptance 1: the first product appears in the list and the cashier grid', async ({
  device,
}) => {
  await device.press('Add your first product');
  await device.fill('Name', 'Iced Tea');
  await device.fill('Price', '5,000');
  await device.press('Track stock', 'switch');
  await device.fill('In stock', '10');

  await device.press('Save product');

  await expect(device.getButton('Iced Tea Rp5.000 10 pcs')).toBeVisible();
  await device.press('Cashier', 'tab');
  await expect(device.getButton(/^Iced Tea, 5\.000/)).toBeVisible();
});

test('a photo taken offline reaches a second device, and survives a restart of both', async ({
  device,
  secondDevice,
}) => {
  await device.dispatch('addProduct');
  await secondDevice.join(device);
  await secondDevice.press('Products', 'tab');
  await device.setOffline(true);
  await getRow(device).click();
  await device.press('Photo or icon');
  await choosePhoto(device);
  await device.press('Save product');
  await getRow(device).waitFor();

  await device.restart();
  await device.press('Products', 'tab');
  await expect.poll(() => getPhotoWidth(device)).toBe(420);
  await device.setOffline(false);
  await getRow(secondDevice).locator('img').waitFor({state: 'attached', timeout: 45_000});
  await secondDevice.setOffline(true);
  await secondDevice.restart();
  await secondDevice.press('Products', 'tab');

  await expect.poll(() => getPhotoWidth(secondDevice)).toBe(420);
});

test('a swipe and one press mark a product as sold out', async ({device}) => {
  await device.dispatch('addProduct');

  await swipeLeft(getRow(device));
  await device.page.getByText('Sold out', {exact: true}).click();

  await expect(device.getButton('Iced Tea Rp5.000 Sold out')).toBeVisible();
});

test("stock history lists the server's movements, and follows an adjustment", async ({device}) => {
  const productId = await device.dispatch('addProduct', {stock: 10});
  await device.dispatch('sellProduct', productId, 2);
  await device.press('Actions for Iced Tea');
  await device.press('Stock history');
  await expect(device.getText('−2 pcs')).toBeVisible();

  await device.press('Adjust stock');
  await device.press('Waste', 'radio');
  await device.pressKeys('3');
  await device.press('Save stock');
  await device.getButton('Save stock').waitFor({state: 'hidden'});

  await expect(device.getText('−3 pcs')).toBeVisible();
  await expect(device.getText('5 pcs')).toBeVisible();
});

test('a search from the end of a long list shows its first match', async ({device}) => {
  for (let number = 10; number < 50; number += 1) {
    await device.dispatch('addProduct', {name: `Dish ${number}`});
  }
  await device.getButton('Actions for Dish 10').hover();
  await device.page.mouse.wheel(0, 10_000);
  await expect(device.getText('Dish 49')).toBeInViewport();

  await device.fill('Search products', 'dish');

  await expect(device.getText('Dish 10')).toBeInViewport();
});
