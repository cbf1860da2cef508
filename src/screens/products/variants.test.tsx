import {screen} from '@testing-library/react-native';

import {addProduct} from '../../../dev/testing/actions';
import {fill, press, startTestApp} from '../../../dev/testing/testApp';
import {selectProducts} from '../../features/catalog/selectors';

async function openProduct() {
  const app = await startTestApp();
  const variants = [{id: 'small', name: 'Small', priceDelta: -2000, tracksStock: false}];
  const productId = await app.dispatch(addProduct({price: 5000, variants}));
  await app.render('ProductEdit', {productId});
  return app;
}

async function startVariant(name, difference) {
  await press('Add variant');
  await fill('Variant name', name);
  await fill('Price difference', difference);
}

const getVariants = app => selectProducts(app.state)[0].variants;

test('adds a variant with a price difference and its own stock', async () => {
  const app = await openProduct();
  await startVariant('Large', '2.000');
  await press('Own stock', 'switch');
  await fill('Variant stock', '40');
  await press('Done');

  await press('Save product');

  const variant = getVariants(app)[1];
  expect(variant).toEqual({
    id: expect.any(String),
    name: 'Large',
    priceDelta: 2000,
    tracksStock: true,
  });
  expect(app.state.stock.levels).toEqual({[variant.id]: 40_000});
});

test('refuses a difference that makes the price negative', async () => {
  await openProduct();
  await startVariant('Tiny', '5001');
  await press(/Costs less/, 'radio');

  await press('Done');

  expect(screen.getByRole('alert')).toHaveTextContent('This makes the price negative.');
});

test('marks the variant that a lower base price makes negative', async () => {
  const app = await openProduct();
  await fill('Price', '1000');

  await press('Save product');

  expect(screen.getByRole('button', {name: 'Small'})).toHaveTextContent(
    /This makes the price negative/,
  );
  expect(selectProducts(app.state)[0].price).toBe(5000);
});

test('refuses the name of another variant', async () => {
  await openProduct();
  await startVariant('small ', '');

  await press('Done');

  expect(screen.getByRole('alert')).toHaveTextContent('Another variant has this name.');
});

test('asks before it discards a typed variant', async () => {
  await openProduct();
  await startVariant('Large', '2000');

  await press('Close');

  expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
});

test('removes a variant after confirmation', async () => {
  const app = await openProduct();
  await press(/Small/);
  await press('Remove variant');
  await press('Remove');

  await press('Save product');

  expect(getVariants(app)).toEqual([]);
});
