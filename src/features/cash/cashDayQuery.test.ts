import {addProduct, sellProduct} from '../../../dev/testing/actions';
import {startOfflineDevice} from '../../../dev/testing/offlineDevice';
import {MS_PER_DAY} from '../../utils/time';
import {recordRepayment} from '../receivables/thunks';
import {voidSale} from '../sales/voidSale';
import {readCashDay} from './cashDayQuery';
import {recordCashEntry} from './thunks';

let device;
let dishId;

beforeEach(async () => {
  device = await startOfflineDevice();
  dishId = await device.dispatch(addProduct({price: 32_000}));
  await device.dispatch(recordCashEntry({kind: 'opening', amount: 100_000}));
});

afterEach(() => device.runtime.stop());

async function readExpectedCash(date = '2027-01-10') {
  return (await readCashDay(device.createBatch(), date)).expectedAmount;
}

test('expects the amount of a cash sale, not the cash received', async () => {
  await device.dispatch(sellProduct(dishId, 1, {cashReceived: 50_000}));

  expect(await readExpectedCash()).toBe(132_000);
});

test('expects nothing from an e-wallet sale', async () => {
  await device.dispatch(sellProduct(dishId, 1, {method: 'ewallet'}));

  expect(await readExpectedCash()).toBe(100_000);
});

test('adds cash in and subtracts cash out', async () => {
  await device.dispatch(recordCashEntry({kind: 'in', amount: 20_000}));
  await device.dispatch(recordCashEntry({kind: 'out', amount: 7000, note: 'Ice'}));

  expect(await readExpectedCash()).toBe(113_000);
});

test('includes only the repayments made in cash', async () => {
  const debt = {method: 'receivable', customerName: 'Budi'};
  const receivableIds = [(await device.dispatch(sellProduct(dishId, 1, debt))).id];

  await device.dispatch(recordRepayment({receivableIds, amount: 10_000, method: 'cash'}));
  await device.dispatch(recordRepayment({receivableIds, amount: 5000, method: 'transfer'}));

  expect(await readExpectedCash()).toBe(110_000);
});

test('takes a refund from the day of the void, not the day of the sale', async () => {
  const sale = await device.dispatch(sellProduct(dishId));
  device.services.clock.timeMs += MS_PER_DAY;

  await device.dispatch(voidSale({sale}, 'Spoiled'));

  expect([await readExpectedCash(), await readExpectedCash('2027-01-11')]).toEqual([
    132_000, -32_000,
  ]);
});

test('replaces the opening cash with a later entry', async () => {
  device.services.clock.timeMs += 1000;

  await device.dispatch(recordCashEntry({kind: 'opening', amount: 80_000}));

  expect(await readExpectedCash()).toBe(80_000);
});

test('refuses a count without the expected amount, which the server would reject', async () => {
  await expect(
    device.dispatch(recordCashEntry({kind: 'count', amount: 5000})),
  ).rejects.toMatchObject({code: 'invalidAmount'});
});
