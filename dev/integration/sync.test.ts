import {selectCart} from '../../src/features/cart/selectors';
import {addProductToCart} from '../../src/features/cart/thunks';
import {selectWaitingOrders} from '../../src/features/orders/selectors';
import {openOrderInCart, saveCartAsOrder} from '../../src/features/orders/thunks';
import {selectCustomerDebts} from '../../src/features/receivables/selectors';
import {recordRepayment} from '../../src/features/receivables/thunks';
import {voidSale} from '../../src/features/sales/voidSale';
import {selectToday} from '../../src/features/settings/selectors';
import {calculateOrderTotals, formatOrderNumber} from '../../src/models/order';
import {deletionLogs, sales} from '../../src/storage/collections';
import {readDayTotals} from '../../src/storage/daySummaries';
import {createStandInServices} from '../standIns/coreServices';
import {addProduct, payCart, sellProduct} from '../testing/actions';
import {createEmail, signIn, startServerDevice} from '../testing/serverDevice';
import {startTestServer} from '../testing/testServer';
import {waitUntil} from '../testing/waitUntil';

// The phones' clocks stand at one instant, so they agree on the business date even at midnight.
const START_TIME_MS = Date.now();

let server;
let email;
let phoneA;
let phoneB;

function startPhone() {
  const services = createStandInServices({transport: server.transport, timeMs: START_TIME_MS});
  return startServerDevice(server, email, services);
}

beforeAll(async () => {
  server = await startTestServer();
}, 600_000);

afterAll(() => server.stop());

beforeEach(async () => {
  email = createEmail();
  phoneA = await startPhone();
  phoneB = await startPhone();
});

afterEach(() => Promise.all([phoneA.runtime.stop(), phoneB.runtime.stop()]));

const getToday = phone => selectToday(phone.state, phone.services.clock);
const listSales = phone => sales.listRecords(phone.createBatch(), [getToday(phone)]);

async function syncBoth() {
  for (const phone of [phoneA, phoneB, phoneA]) {
    await phone.reconnect();
  }
}

async function syncThenDisconnectBoth() {
  await syncBoth();
  phoneA.services.network.setConnected(false);
  phoneB.services.network.setConnected(false);
}

test('brings a sale to the other phone on the announcement alone', async () => {
  const sale = await phoneA.dispatch(sellProduct(await phoneA.dispatch(addProduct())));

  await waitUntil(async () => (await listSales(phoneB)).length > 0);

  expect(await listSales(phoneB)).toEqual([expect.objectContaining({id: sale.id, total: 5000})]);
});

test('counts a sale once when the response is lost and the phone resends it', async () => {
  const teaId = await phoneA.dispatch(addProduct({stock: 10}));
  await syncBoth();
  const {network} = phoneA.services;
  network.transport = {
    ...server.transport,
    async httpAdapter(config) {
      network.transport = server.transport;
      await server.transport.httpAdapter(config);
      throw new Error('the response was lost');
    },
  };

  await phoneA.dispatch(sellProduct(teaId, 2));
  await syncBoth();

  expect(await listSales(phoneB)).toHaveLength(1);
  expect(phoneB.state.stock.levels[teaId]).toBe(8000);
});

test('gives the first sales of two offline phones distinct numbers, and counts both', async () => {
  const dishId = await phoneA.dispatch(addProduct({price: 1000}));
  await syncThenDisconnectBoth();

  const firstSales = [
    await phoneA.dispatch(sellProduct(dishId, 8)),
    await phoneB.dispatch(sellProduct(dishId, 11)),
  ];
  await syncBoth();

  expect(firstSales.map(formatOrderNumber)).toEqual(['A-1', 'B-1']);
  expect(await readDayTotals(phoneA.createBatch(), [getToday(phoneA)])).toMatchObject([
    {revenue: 19_000},
  ]);
});

test('adds up the repayments of two offline phones', async () => {
  const dishId = await phoneA.dispatch(addProduct({price: 30_000}));
  const debt = {method: 'receivable', customerName: 'Budi'};
  const sale = await phoneA.dispatch(sellProduct(dishId, 1, debt));
  await syncThenDisconnectBoth();

  const repayment = {receivableIds: [sale.id], amount: 10_000, method: 'cash'};
  await phoneA.dispatch(recordRepayment(repayment));
  await phoneB.dispatch(recordRepayment(repayment));
  await syncBoth();

  expect(selectCustomerDebts(phoneA.state)).toMatchObject([{balance: 10_000}]);
});

test('restores stock once, with one log entry, when two phones void a sale', async () => {
  const dishId = await phoneA.dispatch(addProduct({stock: 20}));
  const sale = await phoneA.dispatch(sellProduct(dishId, 4));
  await syncThenDisconnectBoth();

  await phoneA.dispatch(voidSale({sale}, 'Wrong order'));
  await phoneB.dispatch(voidSale({sale}, 'Customer left'));
  await syncBoth();

  expect(phoneB.state.stock.levels[dishId]).toBe(20_000);
  expect(await deletionLogs.listRecords(phoneB.createBatch(), [getToday(phoneB)])).toHaveLength(1);
});

describe('with an open order on both phones', () => {
  let satayId;
  let riceId;

  beforeEach(async () => {
    const teaId = await phoneA.dispatch(addProduct({name: 'Tea', price: 4000}));
    satayId = await phoneA.dispatch(addProduct({name: 'Satay', price: 20_000}));
    riceId = await phoneA.dispatch(addProduct({name: 'Rice', price: 5000}));
    await phoneA.dispatch(addProductToCart(teaId));
    const order = await phoneA.dispatch(saveCartAsOrder());
    await syncThenDisconnectBoth();
    await phoneA.dispatch(openOrderInCart(order.id));
    await phoneB.dispatch(openOrderInCart(order.id));
  });

  test('keeps the lines that each phone adds', async () => {
    await phoneA.dispatch(addProductToCart(satayId));
    await phoneA.dispatch(saveCartAsOrder());
    await phoneB.dispatch(addProductToCart(riceId));
    await phoneB.dispatch(saveCartAsOrder());
    await syncBoth();

    const [order] = selectWaitingOrders(phoneA.state);
    expect(order.lines).toHaveLength(3);
    expect(calculateOrderTotals(order).total).toBe(29_000);
  });

  test('keeps both payments, and flags the second', async () => {
    await phoneA.dispatch(payCart());
    await phoneB.dispatch(payCart());
    await syncBoth();

    const flags = (await listSales(phoneA)).map(sale => sale.isPaidTwice ?? false);
    expect(flags.sort()).toEqual([false, true]);
  });

  test('leaves only the unpaid lines in the cart when the other phone has paid', async () => {
    await phoneA.dispatch(payCart());
    await phoneB.dispatch(addProductToCart(riceId));
    await syncBoth();

    expect(selectCart(phoneB.state)).toMatchObject({
      lines: [{name: 'Rice'}],
      closedElsewhere: {status: 'paid'},
    });
  });
});

test('keeps an unsynced sale through a 401, and pushes it after the next sign-in', async () => {
  const teaId = await phoneA.dispatch(addProduct());
  await syncThenDisconnectBoth();
  await phoneA.dispatch(sellProduct(teaId));
  const {deviceId} = phoneA.state.session.account;
  phoneB.services.network.setConnected(true);
  await phoneB.dispatch((_, __, {http}) => http.delete(`/devices/${deviceId}`));
  phoneA.services.network.setConnected(true);
  await waitUntil(() => phoneA.runtime.getSnapshot().status === 'signedOut');

  await signIn(phoneA.runtime, server, email);
  await syncBoth();

  expect(await listSales(phoneB)).toHaveLength(1);
});

test('pushes acknowledged sales again after the server restores an older backup', async () => {
  const teaId = await phoneA.dispatch(addProduct({stock: 10}));
  await phoneA.dispatch(sellProduct(teaId));
  await syncBoth();
  const restoreBackup = await server.createBackup();
  await phoneA.dispatch(sellProduct(teaId, 2));
  await phoneB.dispatch(sellProduct(teaId, 3));
  await syncBoth();

  await restoreBackup();
  await syncBoth();

  const newPhone = await startPhone();
  const [saleCount, stock] = [
    (await listSales(newPhone)).length,
    newPhone.state.stock.levels[teaId],
  ];
  await newPhone.runtime.stop();
  expect({saleCount, stock}).toEqual({saleCount: 3, stock: 4000});
});
