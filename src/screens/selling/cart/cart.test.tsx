import {screen} from '@testing-library/react-native';

import {addProduct} from '../../../../dev/testing/actions';
import {fill, press, pressKeys, startTestApp} from '../../../../dev/testing/testApp';
import {selectCart} from '../../../features/cart/selectors';
import {addProductToCart} from '../../../features/cart/thunks';
import {selectWaitingOrders} from '../../../features/orders/selectors';

async function openCart({price = 5000, ...options} = {}) {
  const app = await startTestApp(options);
  const productId = await app.dispatch(addProduct({name: 'Tea', price}));
  await app.dispatch(addProductToCart(productId));
  await app.render('Cashier');
  await press(/^Open cart/);
  return app;
}

test('shows 10% off $12.35 as $1.24 off and a total of $11.11', async () => {
  await openCart({price: 1235, locale: 'en-US', currency: 'USD'});

  await press('Discount');
  await press('Percent', 'radio');
  await pressKeys('10');
  await press('Apply');

  expect(screen.getByText('-$1.24')).toBeVisible();
  expect(screen.getAllByText('$11.11')).not.toHaveLength(0);
});

test('refuses a discount above 100%', async () => {
  await openCart();

  await press('Discount');
  await press('Percent', 'radio');
  await pressKeys('101');

  expect(screen.getByText('Must be 100% or less.')).toBeVisible();
  expect(screen.getByRole('button', {name: 'Apply'})).toBeDisabled();
});

test("changes a line's quantity and note", async () => {
  const app = await openCart();

  await press(/^Edit Tea/);
  await pressKeys('12');
  await fill('Note for the kitchen', 'No ice');
  await press('Save');

  expect(selectCart(app.state).lines).toMatchObject([
    {quantityThousandths: 12_000, note: 'No ice'},
  ]);
});

test('closes when its last item is removed', async () => {
  await openCart();

  await press('Fewer Tea');

  expect(screen.queryByRole('button', {name: 'Pay'})).toBeNull();
});

test('keeps an overlong name in its field, with a message', async () => {
  await openCart();

  await press('Name');
  await fill('Table or customer', 'x'.repeat(81));
  await press('Save');

  expect(await screen.findByText('Use 80 characters or fewer.')).toBeVisible();
  expect(screen.getByLabelText('Table or customer')).toHaveDisplayValue('x'.repeat(81));
});

test('clears only after a confirmation', async () => {
  const app = await openCart();

  await press('Clear');
  expect(selectCart(app.state).lines).toHaveLength(1);
  await press('Clear order');

  expect(selectCart(app.state).lines).toEqual([]);
});

test('saves an open order with its name and note', async () => {
  const app = await openCart();

  await press('Name');
  await fill('Table or customer', 'Table 2');
  await press('Save');
  await press('Note');
  await fill('Note for the whole order', 'Takeaway');
  await press('Save');
  await press('Save as open order');

  expect(selectWaitingOrders(app.state)).toMatchObject([{name: 'Table 2', note: 'Takeaway'}]);
});
