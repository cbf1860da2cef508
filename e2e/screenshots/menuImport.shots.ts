import {expect, test} from '../harness/fixtures';
import {pickMenuFile} from '../harness/pickMenuFile';

const LONG_NAME = 'Tumpeng Nasi Kuning Komplit dengan Ayam Bakar, Perkedel dan Sambal Goreng Hati';

const MENU = `SKU;Category;Name;Size;Price;Cost;Stock
1;Meals;Nasi Goreng;;20.000;9.000;
2;Meals;Mie Ayam;Jumbo;22.000;;
3;Drinks;Es Teh;;5.000;;150
4;Meals;Soto Ayam;;16.000;7.500;20
5;Drinks;Jus Alpukat;Small;10.000;;
6;Drinks;Jus Alpukat;Large;14.000;;
7;Meals;${LONG_NAME};;899.999.999;;
8;Snacks;Pisang Goreng;;ask;;
9;Snacks;Roti Bakar;;12.000;;
`;

test('pasted list', async ({device, capture}) => {
  await device.openStore();
  await device.navigate('MenuImport');
  await capture('source', {hasTablet: true});
  await device.fill(
    'Or paste a list',
    'Food:\nNasi goreng - Rp18.000\nSate ayam 20k\n\nDrinks:\nEs teh 5.000\nEs jeruk\nKopi 8k',
  );
  await device.setOffline(true);
  await capture('source-offline');
  await device.press('Preview list');
  await expect(device.getButton('Retry')).toBeVisible();
  await capture('offline');

  await device.setSwitches({isOffline: false, delayMs: 4000});
  await device.press('Retry');
  await capture('reading');
  await expect(device.getButton('Import 4 products')).toBeVisible();
  await capture('review-list');
  await device.press('Import 4 products');
  await expect(device.getButton('See products')).toBeVisible();
  await capture('done');
});

test('file with changes', async ({device, capture}) => {
  await device.openSampleStall();
  await pickMenuFile(device, MENU);
  await expect(device.getText('Ready to import')).toBeVisible();
  await capture('review', {hasTablet: true});
  await device.press('New 3', 'radio');
  await capture('review-new');
});

test('questions', async ({device, capture}) => {
  await device.openStore({currency: 'EUR'});
  await pickMenuFile(device, Buffer.from('Artikel;Preis\nCrêpe;4\nBüfett;1.250', 'latin1'));
  await expect(device.getButton('Western')).toBeVisible();
  await capture('encoding');
  await device.press('Western');
  await device.selectOption('Name', 'Artikel');
  await device.press('Continue');
  await capture('columns');
  await device.selectOption('Price', 'Preis');
  await device.press('Continue');
  await expect(device.getText('Ready to import')).toBeVisible();
  await capture('ambiguous-number');
});

test('refused file', async ({device, capture}) => {
  await device.openStore();
  await pickMenuFile(device, 'PK\x03\x04');
  await expect(device.getText('This menu cannot be read')).toBeVisible();
  await capture('refused');
});
