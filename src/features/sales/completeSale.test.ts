import {addProduct, payCart, sellProduct} from '../../../dev/testing/actions';
import {startOfflineDevice} from '../../../dev/testing/offlineDevice';
import {sales} from '../../storage/collections';
import {readDayTotals} from '../../storage/daySummaries';
import {selectCart} from '../cart/selectors';
import {addProductToCart} from '../cart/thunks';
import {selectWaitingRowCount} from '../outbox/selectors';
import {updateStore} from '../settings/thunks';

let device;
let teaId;

beforeEach(async () => {
  device = await startOfflineDevice();
  teaId = await device.dispatch(addProduct({price: 5000, stock: 10}));
});

afterEach(() => device.runtime.stop());

const listSales = (date = '2027-01-10') => sales.listRecords(device.createBatch(), [date]);

test('keeps the sale, its stock change and its Outbox row across a restart', async () => {
  const sale = await device.dispatch(sellProduct(teaId, 2));

  await device.restart();

  expect(await listSales()).toMatchObject([{id: sale.id, total: 10_000}]);
  expect(device.state.stock.levels[teaId]).toBe(8000);
  expect(device.state.outbox.waitingSaleCount).toBe(1);
});

test('stores one sale when Confirm is tapped twice', async () => {
  await device.dispatch(addProductToCart(teaId));

  await Promise.all([device.dispatch(payCart()), device.dispatch(payCart())]);

  expect(await listSales()).toHaveLength(1);
});

test('puts a product tapped during checkout in the next cart', async () => {
  await device.dispatch(addProductToCart(teaId));

  const [sale] = await Promise.all([
    device.dispatch(payCart()),
    device.dispatch(addProductToCart(teaId)),
  ]);

  expect(sale.total).toBe(5000);
  expect(selectCart(device.state).lines).toHaveLength(1);
});

test('refuses cash below the total', async () => {
  const result = device.dispatch(sellProduct(teaId, 1, {cashReceived: 4000}));

  await expect(result).rejects.toMatchObject({code: 'invalidPayment'});
});

test('refuses a receivable without a customer name', async () => {
  const result = device.dispatch(sellProduct(teaId, 1, {method: 'receivable', customerName: ' '}));

  await expect(result).rejects.toMatchObject({code: 'invalidName'});
});

test('restarts order numbers on the next business day', async () => {
  await device.dispatch(sellProduct(teaId));
  device.services.clock.timeMs = Date.parse('2027-01-11T08:00+07:00');

  expect(await device.dispatch(sellProduct(teaId))).toMatchObject({number: 1});
});

test('continues the day and its numbers after midnight when the day starts at 04:00', async () => {
  await device.dispatch(updateStore({dayStartHour: 4}));
  device.services.clock.timeMs = Date.parse('2027-01-16T23:50+07:00');
  await device.dispatch(sellProduct(teaId, 4));
  device.services.clock.timeMs = Date.parse('2027-01-17T00:40+07:00');

  const sale = await device.dispatch(sellProduct(teaId, 3));

  expect(sale.number).toBe(2);
  expect(await readDayTotals(device.createBatch(), ['2027-01-16'])).toMatchObject([
    {revenue: 35_000},
  ]);
});

describe('when the write fails', () => {
  beforeEach(async () => {
    await device.dispatch(addProductToCart(teaId));
    await device.restart();
    device.services.disk.interceptor = (operation, perform, keys) => {
      if (operation === 'setMany' && keys.some(key => key.startsWith('sale/'))) {
        throw new Error('disk full');
      }
      return perform();
    };
  });

  test('reports the failure', async () => {
    await expect(device.dispatch(payCart())).rejects.toMatchObject({code: 'storageFailed'});
  });

  test('keeps the cart, the stock and the Outbox as they were', async () => {
    await device.dispatch(payCart()).catch(() => {});

    expect(selectCart(device.state).lines).toHaveLength(1);
    expect(device.state.stock.levels[teaId]).toBe(10_000);
    expect(selectWaitingRowCount(device.state)).toBe(1);
  });

  test('stores the sale once on the next attempt', async () => {
    await device.dispatch(payCart()).catch(() => {});
    device.services.disk.interceptor = (_, perform) => perform();

    await device.dispatch(payCart());
    await device.restart();

    expect(await listSales()).toMatchObject([{number: 1}]);
    expect(device.state.stock.levels[teaId]).toBe(9000);
  });
});

test('reports success when a write took effect but returned an error', async () => {
  await device.dispatch(addProductToCart(teaId));
  device.services.disk.interceptor = (operation, perform) => {
    const result = perform();
    if (operation === 'setMany') {
      throw new Error('the result was lost');
    }
    return result;
  };

  const sale = await device.dispatch(payCart());

  expect(await listSales()).toMatchObject([{id: sale.id}]);
});
