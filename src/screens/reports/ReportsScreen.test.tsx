import {screen} from '@testing-library/react-native';

import {addProduct, sellProduct} from '../../../dev/testing/actions';
import {press, startTestApp} from '../../../dev/testing/testApp';

let app;

beforeEach(async () => {
  app = await startTestApp();
  await app.dispatch(sellProduct(await app.dispatch(addProduct({price: 5000, cost: 1500})), 2));
});

test('shows the gross profit of today', async () => {
  await app.render('Reports');

  expect(await screen.findByText('Rp7.000')).toBeVisible();
});

test('says when a product without a cost makes the profit incomplete', async () => {
  await app.dispatch(sellProduct(await app.dispatch(addProduct({name: 'Rice', price: 4000}))));

  await app.render('Reports');

  expect(await screen.findByText(/Profit is incomplete: Rp4.000/)).toBeVisible();
});

test('shows the empty state for a day without sales', async () => {
  await app.render('Reports');

  await press('Earlier');

  expect(await screen.findByText('No sales in this period')).toBeVisible();
});

test('shows no figures offline for a month that the phone holds only in part', async () => {
  await app.render('Reports');
  await app.setConnected(false);

  await press('Month', 'radio');
  await press('Earlier');

  expect(await screen.findByText(/older than what the phone keeps/)).toBeVisible();
});

test('says that the PDF needs a connection', async () => {
  await app.render('Reports');
  await app.setConnected(false);

  await press('PDF');

  expect(await screen.findByText("You're offline")).toBeOnTheScreen();
});
