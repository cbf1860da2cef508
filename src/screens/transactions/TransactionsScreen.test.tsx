import {screen, waitFor} from '@testing-library/react-native';

import {actAs, addProduct, sellProduct} from '../../../dev/testing/actions';
import {receiveChanges} from '../../../dev/testing/offlineDevice';
import {createTestSale} from '../../../dev/testing/sales';
import {fill, press, startTestApp} from '../../../dev/testing/testApp';

const LONG_RANGE = {from: '2026-10-01', to: '2027-01-10'};

let app;

beforeEach(async () => {
  app = await startTestApp();
  const transactions = [
    {method: 'cash', amount: 8000},
    {method: 'receivable', amount: 22_000, customerName: 'Budi'},
  ];
  const sales = [
    createTestSale({number: 1, total: 10_000}),
    createTestSale({number: 2, total: 30_000, transactions}),
    createTestSale({number: 3, total: 7000, void: {reason: 'Wrong item'}}),
    createTestSale({number: 4, total: 5000, businessDate: '2027-01-09'}),
  ];
  await app.dispatch(receiveChanges({sales}));
});

const findRow = number => screen.findByRole('button', {name: `Order ${number}`});
const waitForRowCount = count =>
  waitFor(() => expect(screen.queryAllByText(/^Order \d+$/)).toHaveLength(count));

test('totals the range and each day without voided sales', async () => {
  await app.render('History');

  expect(await screen.findByText('3 sales · Rp45.000')).toBeVisible();
  expect(await screen.findByText('Rp40.000')).toBeVisible();
});

test('marks a voided sale', async () => {
  await app.render('History');

  expect(await findRow(3)).toHaveTextContent(/Voided/);
});

test('marks and counts a sale that is not synced', async () => {
  await app.render('History');
  await app.setConnected(false);

  await app.run(sellProduct(await app.run(addProduct())));

  expect(await screen.findByText('Not synced')).toBeVisible();
  expect(screen.getByText("You're offline. 1 sale is saved on this phone.")).toBeVisible();
});

test("a method filter shows only that method's part of a split payment", async () => {
  await app.render('History');

  await press('All methods');
  await press('Pay later', 'radio');

  expect(await screen.findByText('1 sale · Rp22.000')).toBeVisible();
  expect(await findRow(2)).toHaveTextContent(/Rp22\.000.*of Rp30\.000/);
});

test('a range leaves out other days', async () => {
  await app.render('History');

  await press('Last 7 days');
  await press('Yesterday', 'radio');

  expect(await screen.findByText('1 sale · Rp5.000')).toBeVisible();
  await waitForRowCount(1);
});

test("a search finds a customer, and hides the whole days' totals", async () => {
  await app.render('History');

  await press('Search');
  await fill('Order number or customer', 'budi');

  await waitForRowCount(1);
  expect(await findRow(2)).toBeVisible();
  expect(screen.queryByText(/Rp40\.000|Rp45\.000/)).toBeNull();
});

test('a search without a match can be cleared', async () => {
  await app.render('History');
  await press('Search');
  await fill('Order number or customer', 'zebra');

  await press('Show all');

  await waitForRowCount(4);
});

test('the notice of an order paid twice leads to it, even outside the range', async () => {
  const sale = createTestSale({number: 9, businessDate: '2026-12-20', isPaidTwice: true});
  await app.dispatch(receiveChanges({sales: [sale]}));
  await app.render('History');

  await press('Review');

  expect(await findRow(9)).toHaveTextContent(/Paid twice/);
  await waitForRowCount(1);
});

test('offline, a longer range names the days that it has, and has no total', async () => {
  app.services.network.setConnected(false);

  await app.render('History', {range: LONG_RANGE});

  expect(await screen.findAllByText(/This phone can show days from 6 Dec 2026/)).not.toEqual([]);
  expect(screen.queryByText(/sales ·/)).toBeNull();
});

test('a failed page of older days can be retried', async () => {
  const listSales = app.server.routes['GET /sales'];
  app.server.routes['GET /sales'] = () => Promise.reject(new Error('query failed'));
  await app.render('History', {range: LONG_RANGE});
  await screen.findByText('Earlier days could not be loaded.');
  app.server.routes['GET /sales'] = listSales;

  await press('Retry');

  expect(await screen.findByText('3 sales · Rp45.000')).toBeVisible();
});

test('a cashier sees the sales, but no totals and no export', async () => {
  await app.dispatch(actAs('Cashier'));

  await app.render('History');

  expect(await findRow(1)).toBeVisible();
  expect(screen.queryByText(/Rp40\.000|Rp45\.000/)).toBeNull();
  expect(screen.queryByRole('button', {name: 'Export'})).toBeNull();
});
