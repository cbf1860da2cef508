import {screen} from '@testing-library/react-native';

import {addProduct, sellProduct} from '../../../../dev/testing/actions';
import {receiveChanges} from '../../../../dev/testing/offlineDevice';
import {press, startTestApp} from '../../../../dev/testing/testApp';
import {selectCart} from '../../../features/cart/selectors';
import {addProductToCart} from '../../../features/cart/thunks';
import {selectWaitingOrders} from '../../../features/orders/selectors';
import {saveCartAsOrder} from '../../../features/orders/thunks';
import {updateStore} from '../../../features/settings/thunks';

let app;
let teaId;
let order;

beforeEach(async () => {
  app = await startTestApp();
  app.services.network.setConnected(false);
  teaId = await app.dispatch(addProduct({name: 'Tea', price: 5000}));
  await app.dispatch(addProductToCart(teaId, {quantityThousandths: 3000}));
  order = await app.dispatch(saveCartAsOrder());
  await app.render('Orders');
});

test('counts the waiting time up', async () => {
  await app.advanceClock(14 * 60_000);

  expect(screen.getByText('14 min')).toBeVisible();
});

test('pays an order, and returns to an empty list', async () => {
  await press('Pay');
  await press('Confirm payment');
  await press('Done');

  expect(await screen.findByText('No orders waiting')).toBeVisible();
});

test('adds to an order from the Cashier', async () => {
  await press('Edit');
  await press(/^Tea,/);
  await press('Save');
  await press('Orders', 'tab');

  expect(await screen.findByText('Unpaid · Rp20.000')).toBeVisible();
});

test('takes the order out of the cart when its payment is abandoned', async () => {
  await press('Pay');

  await press('Back');

  expect(selectCart(app.state).lines).toEqual([]);
});

test("saves the cart's unsaved lines as their own order before paying another", async () => {
  await app.run(addProductToCart(teaId));

  await press('Pay');
  await press('Save it and continue');

  expect(await screen.findByLabelText('Cash received: Rp15.000')).toBeVisible();
  expect(selectWaitingOrders(app.state)).toHaveLength(2);
});

test('cancels only after a confirmation', async () => {
  await press('More actions');
  await press('Cancel order');
  expect(selectWaitingOrders(app.state)).toHaveLength(1);

  await press('Yes, cancel it');

  expect(await screen.findByText('No orders waiting')).toBeVisible();
});

test('opens a kitchen ticket without prices', async () => {
  await press('More actions');

  await press('Print kitchen ticket');

  const [html] = app.services.pdfRenderer.renderedHtml;
  expect(html).toContain('3 × Tea');
  expect(html).not.toContain('15.000');
});

test('stops a payment when another phone has paid the order', async () => {
  await press('Pay');

  await app.run(receiveChanges({orders: [{...order, status: 'paid'}]}));

  expect(screen.getByText(/^Order 1 was paid on another phone/)).toBeVisible();
  expect(screen.queryByRole('button', {name: 'Confirm payment'})).toBeNull();
});

describe('with a paid order in progress', () => {
  beforeEach(async () => {
    await app.run(updateStore({tracksPreparation: true}));
    await app.run(sellProduct(teaId));
  });

  test('filters out the unpaid order', async () => {
    await press('In progress 1', 'radio');

    expect(screen.getByText('Paid · Rp5.000')).toBeVisible();
    expect(screen.queryByText('Unpaid · Rp15.000')).toBeNull();
  });

  test('removes it once it is marked ready', async () => {
    await press('Mark ready');

    expect(screen.queryByText('Paid · Rp5.000')).toBeNull();
  });
});
