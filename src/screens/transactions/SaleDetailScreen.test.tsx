import {screen, waitFor} from '@testing-library/react-native';

import {actAs, addProduct, sellProduct} from '../../../dev/testing/actions';
import {createTestSale} from '../../../dev/testing/sales';
import {fill, press, startTestApp} from '../../../dev/testing/testApp';
import {recordRepayment} from '../../features/receivables/thunks';
import {syncNow} from '../../features/sync/thunks';

let app;
let productId;

beforeEach(async () => {
  app = await startTestApp();
  productId = await app.dispatch(addProduct({price: 20_000, stock: 10}));
});

async function openNewSale(transaction = {}) {
  const sale = await app.dispatch(sellProduct(productId, 2, transaction));
  await app.dispatch(syncNow());
  await app.render('SaleDetail', {saleId: sale.id});
  return sale;
}

test('shows the lines, the payment and who sold it', async () => {
  await openNewSale({cashReceived: 50_000});

  expect(await screen.findByText('2 × Rp20.000')).toBeVisible();
  expect(screen.getByText('Received Rp50.000 · change Rp10.000')).toBeVisible();
  expect(screen.getByText('Sri')).toBeVisible();
});

test("an open debt leads to the customer's receivables", async () => {
  await openNewSale({method: 'receivable', customerName: 'Budi'});

  await press('Budi still owes Rp40.000');

  expect(app.routeName).toBe('CustomerDebts');
});

test('a reprint is marked as a copy', async () => {
  await openNewSale();

  await press('Reprint');

  await waitFor(() => expect(app.services.pdfRenderer.renderedHtml.join()).toContain('COPY'));
});

test('a void needs a reason', async () => {
  await openNewSale();
  await press('Void');

  await press('Void sale');

  expect(screen.getByText('Enter a reason.')).toBeVisible();
  expect(app.state.stock.levels[productId]).toBe(8000);
});

test('a voided sale shows its reason and cannot be voided again', async () => {
  await openNewSale();
  await press('Void');

  await fill('Reason', 'Spilled');
  await press('Void sale');

  expect(await screen.findByText('Spilled')).toBeVisible();
  expect(screen.queryByRole('button', {name: 'Void'})).toBeNull();
});

test('the void of a partly repaid debt states the refund and the cancelled balance', async () => {
  const sale = await openNewSale({method: 'receivable', customerName: 'Budi'});
  await app.run(recordRepayment({receivableIds: [sale.id], amount: 25_000, method: 'cash'}));

  await press('Void');

  expect(await screen.findByText('Rp25.000')).toBeVisible();
  expect(screen.getByText("Budi's remaining debt of Rp15.000 is cancelled.")).toBeVisible();
});

test('a void that cannot be saved keeps the typed reason', async () => {
  await openNewSale();
  await press('Void');
  await fill('Reason', 'Spilled');
  app.services.disk.failNext('setMany');

  await press('Void sale');

  expect(await screen.findByText(/Not saved/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Spilled')).toBeVisible();
});

test('a manager without canDelete has no void button', async () => {
  await app.dispatch(actAs('Manager'));

  await openNewSale();

  expect(await screen.findByRole('button', {name: 'Reprint'})).toBeVisible();
  expect(screen.queryByRole('button', {name: 'Void'})).toBeNull();
});

test('offline, a sale that the phone does not hold says so', async () => {
  app.services.network.setConnected(false);

  await app.render('SaleDetail', {saleId: createTestSale().id});

  expect(await screen.findByText(/older than the days on this phone/)).toBeVisible();
});
