import {read, utils} from 'xlsx';

import {expect, test, type Device} from './harness/fixtures';
import {
  actInThePast,
  getPastDate,
  payOrderOnBothDevices,
  scrollToText,
  sellRepeatedly,
} from './harness/sales';

const COLUMNS = ['date', 'number', 'items', 'total', 'method', 'status'];

let teaId: string;

test.beforeEach(async ({device}) => {
  await device.openStore();
  teaId = await device.dispatch('addProduct', {name: 'Iced Tea', price: 5000, stock: 10});
});

async function voidOpenSale(device: Device, reason: string) {
  await device.press('Void');
  await device.fill('Reason', reason);
  await device.press('Void sale');
}

async function exportShownRange(device: Device) {
  await device.press('Export');
  await device.press('Export .xlsx');
  await expect.poll(async () => (await device.getShared()).files).toHaveLength(1);
  const {fileName = '', base64} = (await device.getShared()).files[0] ?? {};
  const sheet = read(base64, {type: 'base64'}).Sheets.Transactions ?? {};
  const [header, ...rows] = utils.sheet_to_json<unknown[]>(sheet, {header: 1});
  return {fileName, header, rows};
}

async function showDaysSince(device: Device, dayCount: number) {
  const range = {from: await getPastDate(device, dayCount), to: await getPastDate(device, 0)};
  await device.navigate('History', {range});
}

test('Acceptance 7: a void restores stock and is logged with its reason', async ({
  device,
  secondDevice,
}) => {
  await device.dispatch('sellProduct', teaId, 2);
  await device.press('History', 'tab');
  await device.press(/Order 1/);

  await voidOpenSale(device, 'Spilled before serving');

  await expect(device.getText('Voided')).toBeVisible();
  expect((await device.getState()).stock.levels[teaId]).toBe(10_000);
  await device.dispatch('syncNow');
  await secondDevice.join(device);
  expect((await secondDevice.getState()).stock.levels[teaId]).toBe(10_000);
  await secondDevice.press('Open menu');
  await secondDevice.press('Deletion history');
  await expect(
    secondDevice.getButton(/Order 1.*Sale voided.*Sri.*Spilled before serving/),
  ).toBeVisible();
});

test('Acceptance 8: a cashier without canDelete has no void button', async ({device}) => {
  await device.dispatch('sellProduct', teaId);
  await device.dispatch('actAs', 'Cashier');

  await device.press('History', 'tab');
  await device.press(/Order 1/);

  await expect(device.getButton('Reprint')).toBeVisible();
  await expect(device.getButton('Void')).toHaveCount(0);
});

test("Acceptance 9: today's five transactions export as five rows", async ({device}) => {
  await sellRepeatedly(device, teaId, 5);
  await device.press('History', 'tab');
  await device.press('Last 7 days');
  await device.press('Today', 'radio');

  const {fileName, header, rows} = await exportShownRange(device);

  expect(fileName).toBe(`transactions-${await getPastDate(device, 0)}.xlsx`);
  expect(header).toEqual(COLUMNS);
  expect(rows).toEqual(
    ['1', '2', '3', '4', '5'].map(number => [
      expect.any(Number),
      number,
      '1 × Iced Tea',
      5000,
      'cash',
      'completed',
    ]),
  );
});

test('the server exports days that the phone no longer holds', async ({device}) => {
  await actInThePast(device, 60, () => sellRepeatedly(device, teaId, 3));
  const date = await getPastDate(device, 60);
  await device.navigate('History', {range: {from: date, to: date}});

  const {header, rows} = await exportShownRange(device);

  expect(header).toEqual(COLUMNS);
  expect(rows.map(row => row[3])).toEqual([5000, 5000, 5000]);
});

test("older history is paged from the server after the phone's days", async ({device}) => {
  await actInThePast(device, 70, () => device.dispatch('sellProduct', teaId, 9));
  await actInThePast(device, 60, () => sellRepeatedly(device, teaId, 60));
  await device.dispatch('sellProduct', teaId);

  await showDaysSince(device, 90);

  await expect(device.getText('Rp300.000')).toBeVisible();
  await expect(device.getText(/sales ·/)).toHaveCount(0);
  await scrollToText(device, 'Rp45.000');
  await expect(device.getText('62 sales · Rp350.000')).toBeVisible();
});

test('older history loads by itself when the connection returns', async ({device}) => {
  await actInThePast(device, 60, () => device.dispatch('sellProduct', teaId, 9));
  await device.setOffline(true);
  await showDaysSince(device, 90);
  await expect(device.getText(/Earlier days need the internet/)).toBeVisible();

  await device.setOffline(false);

  await expect(device.getText('1 sale · Rp45.000')).toBeVisible();
});

test('a sale that only the server holds can be voided', async ({device}) => {
  await actInThePast(device, 60, () => sellRepeatedly(device, teaId, 2));
  await showDaysSince(device, 90);
  await device.press(/Order 2/);

  await voidOpenSale(device, 'Entered twice');
  await device.press('Back');

  await expect(device.getText('1 sale · Rp5.000')).toBeVisible();
  await expect(device.getButton(/Order 2.*Voided$/)).toBeVisible();
});

test('deletion history includes entries that only the server holds', async ({device}) => {
  await actInThePast(device, 60, () => device.dispatch('deleteProduct', teaId, 'Out of season'));

  await device.navigate('DeletionHistory');

  await expect(device.getButton(/Iced Tea.*Product deleted.*Out of season/)).toBeVisible();
});

test('an order paid on two phones is found from Home and voided', async ({
  device,
  secondDevice,
}) => {
  await device.dispatch('addProductToCart', teaId);
  await payOrderOnBothDevices(device, secondDevice);

  await device.press('Review');
  await device.press(/Order 1.*Paid twice/);
  await voidOpenSale(device, 'Paid twice');
  await device.dispatch('syncNow');

  await device.navigate('Home');
  await expect(device.getButton("Today's revenue: Rp5.000")).toBeVisible();
  await expect(device.getButton('Review')).toHaveCount(0);
  expect((await device.getState()).stock.levels[teaId]).toBe(9000);
});
