import {fireEvent, screen} from '@testing-library/react-native';

import {actAs, addProduct, sellProduct} from '../../../dev/testing/actions';
import {receiveChanges} from '../../../dev/testing/offlineDevice';
import {createTestSale} from '../../../dev/testing/sales';
import {press, startTestApp} from '../../../dev/testing/testApp';

let app;

beforeEach(async () => {
  app = await startTestApp();
});

async function sellTea(quantity, transaction = {}) {
  const productId = await app.dispatch(addProduct({stock: 10, lowStockThousandths: 3000}));
  await app.dispatch(sellProduct(productId, quantity, transaction));
  return productId;
}

function receiveYesterdaySale(time, total) {
  const sale = createTestSale({
    businessDate: '2027-01-09',
    paidAt: `2027-01-09T${time}:00+07:00`,
    total,
  });
  return app.dispatch(receiveChanges({sales: [sale]}));
}

test('a new store is offered its first product and an import', async () => {
  await app.render();

  expect(await screen.findByRole('button', {name: 'Add your first product'})).toBeVisible();
  expect(screen.getByRole('button', {name: 'Import a menu'})).toBeVisible();
});

test("shows today's revenue, average ticket and best seller", async () => {
  await app.dispatch(sellProduct(await sellTea(1), 2));

  await app.render();

  expect(await screen.findByRole('button', {name: "Today's revenue: Rp15.000"})).toBeVisible();
  expect(screen.getByText('Rp7.500')).toBeVisible();
  expect(screen.getByText('3 sold')).toBeVisible();
});

test('follows a sale that is made while it is open', async () => {
  const productId = await sellTea(1);
  await app.render();

  await app.run(sellProduct(productId));

  expect(await screen.findByRole('button', {name: "Today's revenue: Rp10.000"})).toBeVisible();
});

test('starts from zero on the next day', async () => {
  await sellTea(1);
  await app.render();

  await app.advanceClock(12 * 3_600_000);

  expect(await screen.findByRole('button', {name: "Today's revenue: Rp0"})).toBeVisible();
});

test('compares with yesterday only up to the same time', async () => {
  await receiveYesterdaySale('09:00', 4000);
  await receiveYesterdaySale('19:00', 90_000);
  await sellTea(1);

  await app.render();

  expect(await screen.findByText('+25%')).toBeVisible();
});

test("touching the chart shows that day's revenue", async () => {
  await receiveYesterdaySale('09:00', 4000);
  await app.render();
  const chart = await screen.findByRole('slider', {name: 'Revenue of the last 7 days'});
  fireEvent(chart, 'layout', {nativeEvent: {layout: {width: 316}}});

  fireEvent(chart, 'responderGrant', {nativeEvent: {locationX: 250}});

  expect(screen.getByText('Sat 9 Jan')).toBeVisible();
  expect(screen.getByText('Rp4.000')).toBeVisible();
});

test('the chart switches to 30 days', async () => {
  await sellTea(1);
  await app.render();

  await press('Show 30 days');

  expect(screen.getByRole('slider', {name: 'Revenue of the last 30 days'})).toBeVisible();
});

test('shows open receivables', async () => {
  await sellTea(6, {method: 'receivable', customerName: 'Budi', dueDate: '2027-01-09'});

  await app.render();

  expect(await screen.findByText('Rp30.000 owed to you')).toBeVisible();
  expect(screen.getByText('1 customer · 1 overdue')).toBeVisible();
});

test('shows what is running low', async () => {
  await sellTea(8);

  await app.render();

  expect(await screen.findByText('2 left')).toBeVisible();
});

test("the revenue opens today's transactions", async () => {
  await sellTea(1);
  await app.render();

  await press(/Today's revenue/);

  expect(app.routeName).toBe('History');
  expect(await screen.findByRole('button', {name: 'Today'})).toBeVisible();
});

test('a failed read can be retried', async () => {
  const {disk} = app.services;
  const {interceptor} = disk;
  disk.interceptor = () => Promise.reject(new Error('disk failed'));
  await app.render();
  await screen.findByText('Something went wrong');
  disk.interceptor = interceptor;

  await press('Retry');

  expect(await screen.findByText('Your stall is ready')).toBeVisible();
});

test('a cashier has no Home', async () => {
  await app.dispatch(actAs('Cashier'));

  await app.render();

  expect(screen.queryByRole('tab', {name: 'Home'})).toBeNull();
  expect(screen.getByRole('tab', {name: 'History'})).toBeVisible();
});
