import {randomUUID} from 'node:crypto';

import {expect, test} from '../harness/fixtures';
import {getPastDate, payOrderOnBothDevices} from '../harness/sales';

const LONG_NAME = 'Nasi Goreng Kambing Spesial Telur Dadar dengan Kerupuk Udang dan Acar Timun Muda';

test('a new store', async ({device, capture}) => {
  await device.openStore({name: 'Warung Bu Sri'});
  await capture('home-empty', {hasTablet: true});
  await device.dispatch('addProduct');
  await capture('home-no-sales');
  await device.press('History', 'tab');
  await capture('transactions-empty');
  await device.navigate('DeletionHistory');
  await capture('deletions-empty');
  await device.press('Back');
  await device.setOffline(true);
  await device.navigate('DeletionHistory');
  await capture('deletions-offline');
  await device.navigate('SaleDetail', {saleId: randomUUID()});
  await capture('sale-offline');
});

test('home', async ({device, capture}) => {
  await device.openSampleStall();
  await expect(device.getText('Top products today')).toBeVisible();
  await capture('home', {hasTablet: true});
  await device.press('Show 30 days');
  await device.getControl('slider', /Revenue/).click({position: {x: 120, y: 40}});
  await capture('home-30-days');
  await device.getText(/running low/).evaluate(element => element.scrollIntoView());
  await capture('home-low-stock');
});

test('transactions', async ({device, capture}) => {
  await device.openSampleStall();
  await device.press('History', 'tab');
  await capture('transactions', {hasTablet: true});
  await device.press('All methods');
  await capture('transactions-methods');
  await device.press('Pay later', 'radio');
  await device.press('Search');
  await device.fill('Order number or customer', 'bu');
  await capture('transactions-search');
  await device.fill('Order number or customer', 'Zebra');
  await expect(device.getText('Nothing found')).toBeVisible();
  await capture('transactions-no-result');
  await device.press('Show all');
  await device.dispatch('switchEmployee', await getCashierId(), '2222');
  await device.press('History', 'tab');
  await capture('transactions-cashier');

  async function getCashierId() {
    const employees = Object.values((await device.getState()).employees.byId);
    return employees.find(employee => employee.name === 'Dedi')?.id ?? '';
  }
});

test('older days', async ({device, capture}) => {
  await device.openSampleStall();
  const showDays = async (firstDayCount: number, lastDayCount: number) =>
    device.navigate('History', {range: {from: await getPastDate(device, firstDayCount), to: await getPastDate(device, lastDayCount)}});
  await device.setOffline(true);
  await device.dispatch('sellProduct', await device.dispatch('addProduct'));
  await showDays(90, 0);
  await capture('transactions-offline');
  await showDays(90, 60);
  await capture('transactions-older-offline');
  await device.setOffline(false);
  await device.page.route('**/sales?*', () => undefined);
  await showDays(91, 60);
  await capture('transactions-loading');
  await device.page.route('**/sales?*', route => route.fulfill({status: 500, json: {code: 'internal', message: 'failed'}}));
  await showDays(92, 60);
  await capture('transactions-error');
});

test('export', async ({device, capture}) => {
  await device.openStore();
  await device.navigate('History', {range: {from: await getPastDate(device, 60), to: await getPastDate(device, 0)}});
  await device.press('Export');
  await capture('export');
  await device.press('Export .xlsx');
  await expect(device.getText('Get PRO for free')).toBeVisible();
  await capture('export-pro');
  await device.press('Not now');
  await device.setOffline(true);
  await capture('export-offline');
  await device.setOffline(false);
  await device.setSwitches({delayMs: 9000});
  await device.press('Export .xlsx');
  await capture('export-progress');
});

test('a sale and its void', async ({device, capture}) => {
  await device.openSampleStall();
  const sate = await device.dispatch('addProduct', {name: 'Sate Kambing', price: 25_000});
  await device.dispatch('addProductToCart', await device.dispatch('addProduct'), {note: 'No sugar'});
  const sale = await device.dispatch('sellProduct', sate, 2, {method: 'receivable', customerName: 'Wati'});
  await device.navigate('SaleDetail', {saleId: sale.id});
  await capture('sale', {hasTablet: true});
  await device.press('Void');
  await device.press('Void sale');
  await capture('void');
  await device.press('Wrong item', 'radio');
  await device.press('Void sale');
  await capture('sale-voided');
  await device.navigate('DeletionHistory');
  await capture('deletions');
  await device.getButton(/Sale voided/).first().click();
  await capture('deletion');
});

test('paid twice', async ({device, secondDevice, capture}) => {
  await device.openStore();
  await device.dispatch('addProductToCart', await device.dispatch('addProduct'));
  await payOrderOnBothDevices(device, secondDevice);
  await device.press('History', 'tab');
  await expect(device.getButton('Review')).toBeVisible();
  await capture('transactions-paid-twice');
  await device.press(/Order 1.*Paid twice/);
  await capture('sale-paid-twice');
});

test('long names and large amounts, in Indonesian', async ({device, capture}) => {
  await device.openStore({name: LONG_NAME.slice(0, 60)});
  await device.setOffline(true);
  const productId = await device.dispatch('addProduct', {name: LONG_NAME, price: 333_333_333, stock: 1});
  await device.dispatch('sellProduct', productId, 3, {method: 'receivable', customerName: LONG_NAME});
  const sale = await device.dispatch('sellProduct', productId, 3);
  await device.dispatch('voidSale', {sale}, LONG_NAME);
  await device.page.evaluate(() => window.awning.runtime.setPreferences({language: 'id'}));
  await capture('long-home');
  await device.navigate('History');
  await capture('long-transactions');
  await device.navigate('SaleDetail', {saleId: sale.id});
  await capture('long-sale');
  await device.dispatch('deleteProduct', productId, '');
  await device.navigate('DeletionHistory');
  await capture('long-deletions');
});

test('large text', async ({device, capture}) => {
  await device.openSampleStall();
  await device.setSwitches({isTextLarge: true});
  await capture('large-home');
  await device.press('History', 'tab');
  await capture('large-transactions');
  await device.getButton(/Order.*Rp[\d.]+ \d\d:\d\d/).filter({hasNotText: 'Voided'}).first().click();
  await capture('large-sale');
  await device.press('Void');
  await capture('large-void');
  await device.press('Keep sale');
  await device.navigate('DeletionHistory');
  await capture('large-deletions');
});
