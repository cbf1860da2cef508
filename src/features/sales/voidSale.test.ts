import {actAs, addProduct, sellProduct} from '../../../dev/testing/actions';
import {receiveChanges, startOfflineDevice} from '../../../dev/testing/offlineDevice';
import {calculateRefund} from '../../models/receivable';
import {cashEntries, deletionLogs} from '../../storage/collections';
import {readDaySummaries} from '../../storage/daySummaries';
import {selectWaitingRowCount} from '../outbox/selectors';
import {selectReceivableTotals} from '../receivables/selectors';
import {recordRepayment} from '../receivables/thunks';
import {loadSaleDetails} from './saleDetailsQuery';
import {voidSale} from './voidSale';

const TODAY = '2027-01-10';

let device;
let productId;

beforeEach(async () => {
  device = await startOfflineDevice();
  productId = await device.dispatch(addProduct({price: 20_000, stock: 10}));
});

afterEach(() => device.runtime.stop());

const sellTwo = transaction => device.dispatch(sellProduct(productId, 2, transaction));
const listToday = collection => collection.listRecords(device.createBatch(), [TODAY]);

test('restores the stock', async () => {
  await device.dispatch(voidSale({sale: await sellTwo()}, 'Wrong item'));

  expect(device.state.stock.levels[productId]).toBe(10_000);
});

test('logs the reason, the amount and the lines', async () => {
  const sale = await sellTwo();

  await device.dispatch(voidSale({sale}, ' Wrong item '));

  expect(await listToday(deletionLogs)).toMatchObject([
    {
      entity: 'transaction',
      title: '1',
      amount: 40_000,
      lines: [{id: sale.lines[0].id}],
      deletion: {reason: 'Wrong item'},
    },
  ]);
});

test("takes the sale out of the day's summary", async () => {
  await device.dispatch(voidSale({sale: await sellTwo()}, 'Wrong item'));

  const [{revenue, saleCount, byProduct}] = await readDaySummaries(device.createBatch(), [TODAY]);
  expect({revenue, saleCount, byProduct}).toEqual({revenue: 0, saleCount: 0, byProduct: {}});
});

test('changes nothing the second time', async () => {
  const sale = await sellTwo();
  await device.dispatch(voidSale({sale}, 'Wrong item'));
  const rowCount = selectWaitingRowCount(device.state);

  await device.dispatch(voidSale({sale}, 'Again'));

  expect([device.state.stock.levels[productId], selectWaitingRowCount(device.state)]).toEqual([
    10_000,
    rowCount,
  ]);
});

test('a 40,000 debt with 25,000 repaid refunds 25,000 and leaves no debt', async () => {
  const sale = await sellTwo({method: 'receivable', customerName: 'Budi'});
  await device.dispatch(
    recordRepayment({receivableIds: [sale.id], amount: 25_000, method: 'cash'}),
  );

  await device.dispatch(voidSale({sale}, 'Wrong customer'));

  const {receivable} = await device.dispatch(loadSaleDetails(sale.id));
  expect(calculateRefund(sale, receivable).total).toBe(25_000);
  expect(await listToday(cashEntries)).toContainEqual(
    expect.objectContaining({kind: 'refund', amount: 25_000}),
  );
  expect(selectReceivableTotals(device.state, TODAY).balance).toBe(0);
});

test('takes no cash from the drawer for a transfer', async () => {
  await device.dispatch(voidSale({sale: await sellTwo({method: 'transfer'})}, 'Wrong item'));

  expect(await listToday(cashEntries)).toEqual([]);
});

test('leaves the stock of a sale that was paid twice to the server', async () => {
  const sale = {...(await sellTwo()), isPaidTwice: true};
  await device.dispatch(receiveChanges({sales: [sale]}));

  await device.dispatch(voidSale({sale}, 'Paid twice'));

  expect(device.state.stock.levels[productId]).toBe(8000);
});

test('requires a reason', async () => {
  const sale = await sellTwo();

  await expect(device.dispatch(voidSale({sale}, ' '))).rejects.toMatchObject({
    code: 'reasonRequired',
  });
});

test('requires canDelete', async () => {
  const sale = await sellTwo();
  await device.dispatch(actAs('Manager'));

  await expect(device.dispatch(voidSale({sale}, 'Wrong item'))).rejects.toMatchObject({
    code: 'notPermitted',
  });
});
