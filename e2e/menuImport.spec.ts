import type {Device} from './harness/device';
import {expect, test} from './harness/fixtures';
import {pickMenuFile} from './harness/pickMenuFile';

const MENU = `Daftar harga

Kategori;Nama;Varian;Harga;Stok
Minuman;Es Teh;;Rp5.000;30
Makanan;Mie Ayam;Biasa;15.000;
;;Jumbo;21.000;
`;

async function importFile(device: Device, content: string, buttonName: string) {
  await pickMenuFile(device, content);
  await device.press(buttonName);
  await device.press('See products');
}

async function listProducts(device: Device) {
  const {products, stock} = await device.getState();
  return Object.values(products.byId)
    .map(({id, name, price, variants}) => ({
      name,
      price,
      priceDeltas: variants.map(variant => variant.priceDelta),
      stockThousandths: stock.levels[id],
    }))
    .sort((a, b) => a.name.localeCompare(b.name));
}

test.beforeEach(({device}) => device.openStore());

test('an imported file reaches a second device', async ({device, secondDevice}) => {
  await importFile(device, MENU, 'Import 2 products');

  await secondDevice.join(device);

  await expect
    .poll(() => listProducts(secondDevice))
    .toEqual([
      {name: 'Es Teh', price: 5000, priceDeltas: [], stockThousandths: 30_000},
      {name: 'Mie Ayam', price: 15_000, priceDeltas: [0, 6000]},
    ]);
});

test('the same file with a byte-order mark changes nothing', async ({device}) => {
  await importFile(device, MENU, 'Import 2 products');

  await pickMenuFile(device, `\ufeff${MENU}`);

  await expect(device.getText(/Your store already has these products/)).toBeVisible();
});

test('the same file with one new price changes only that price', async ({device}) => {
  await importFile(device, MENU, 'Import 2 products');

  await importFile(device, MENU.replace('Rp5.000', 'Rp6.000'), 'Import 1 product');

  expect(await listProducts(device)).toMatchObject([{price: 6000}, {price: 15_000}]);
});

test('a Western file is read with one tap', async ({device}) => {
  await pickMenuFile(device, Buffer.from('name,price\nCrêpe,18000', 'latin1'));

  await device.press('Western');

  await expect(device.getText('Crêpe')).toBeVisible();
});
