import {screen} from '@testing-library/react-native';

import {actAs, addProduct} from '../../../../dev/testing/actions';
import {receiveChanges} from '../../../../dev/testing/offlineDevice';
import {fill, press, pressKeys, startTestApp} from '../../../../dev/testing/testApp';
import {selectCart} from '../../../features/cart/selectors';
import {saveCategories} from '../../../features/catalog/categoryThunks';
import {saveModifierGroup} from '../../../features/catalog/modifierThunks';
import {createProductDraft} from '../../../models/product';
import {CartBar} from '../cart/CartBar';

const WEIGHED = {unitType: 'weight', unitLabel: 'kg'};

let app;

beforeEach(async () => {
  app = await startTestApp();
});

async function openCashier(...products) {
  for (const product of products) {
    await app.dispatch(addProduct(product));
  }
  await app.render('Cashier');
}

const findButton = name => screen.findByRole('button', {name});
const queryButton = name => screen.queryByRole('button', {name});

test('sells one item in two taps, and stays ready for the next sale', async () => {
  await openCashier({name: 'Tea'});

  await press(/^Tea,/);
  await press('Exact cash');

  expect(await screen.findByText('Order 1 paid')).toBeVisible();
  expect(app.routeName).toBe('Cashier');
  expect(selectCart(app.state).lines).toEqual([]);
});

test('shows an error and keeps the cart when Exact cash cannot be stored', async () => {
  await openCashier({name: 'Tea'});
  await app.setConnected(false);
  await press(/^Tea,/);
  app.services.disk.failNext('setMany');

  await press('Exact cash');

  expect(await screen.findByText(/^Not saved/)).toBeOnTheScreen();
  expect(queryButton('Open cart: 1 item, Rp5.000')).toBeVisible();
  expect(screen.queryByText('Order 1 paid')).toBeNull();
});

test('keeps noodles with egg apart from plain noodles', async () => {
  const egg = {id: 'egg', name: 'Egg', price: 3000};
  await app.dispatch(
    saveModifierGroup({id: 'toppings', name: 'Toppings', allowsMultiple: true, options: [egg]}),
  );
  await openCashier({name: 'Noodles', price: 12_000, modifierGroupIds: ['toppings']});

  await press(/^Noodles,/);
  await press('Egg +3.000', 'checkbox');
  await press('Add · Rp15.000');
  await press(/^Noodles,/);
  await press('Add · Rp12.000');

  expect(await findButton('Open cart: 2 items, Rp27.000')).toBeVisible();
  expect(selectCart(app.state).lines).toHaveLength(2);
});

test('prices 0,75 kg at 24,000 as 18,000', async () => {
  await openCashier({name: 'Fish', price: 24_000, ...WEIGHED});

  await press(/^Fish,/);
  await pressKeys('0,75');
  await press(/^Add ·/);

  expect(await findButton('Open cart: 1 item, Rp18.000')).toBeVisible();
});

test('refuses a quantity above 9,999, and keeps what was typed', async () => {
  await openCashier({name: 'Fish', ...WEIGHED});

  await press(/^Fish,/);
  await pressKeys('10000');
  await press(/^Add ·/);

  expect(screen.getByText('Must be 9.999 or less.')).toBeVisible();
  expect(screen.getByLabelText('Quantity: 10000 kg')).toBeVisible();
  expect(selectCart(app.state).lines).toEqual([]);
});

test('warns past the stock, and still adds', async () => {
  await openCashier({name: 'Tea', stock: 1});

  await press(/^Tea,/);
  await press(/^Tea,/);

  expect(await screen.findByText('Tea: 1 left')).toBeOnTheScreen();
  expect(queryButton('Open cart: 2 items, Rp10.000')).toBeVisible();
});

test('disables a sold-out tile', async () => {
  await openCashier({name: 'Tea', isSoldOut: true});

  expect(await findButton('Tea, 5.000, Sold out')).toBeDisabled();
});

test('shows only the products of the selected category', async () => {
  await app.dispatch(saveCategories([{id: 'drinks', name: 'Drinks'}]));
  await openCashier({name: 'Tea', categoryId: 'drinks'}, {name: 'Rice'});

  await press('Drinks', 'radio');

  expect(queryButton(/^Tea,/)).toBeVisible();
  expect(queryButton(/^Rice,/)).toBeNull();
});

test('searches without regard to case or accents', async () => {
  await openCashier({name: 'Crêpe'}, {name: 'Rice'});

  await press('Search the menu');
  await fill('Search the menu', 'CREPE');

  expect(queryButton(/^Crêpe,/)).toBeVisible();
  expect(queryButton(/^Rice,/)).toBeNull();
});

test('charges a custom amount in a store without products', async () => {
  await openCashier();

  await press('Custom amount');
  await pressKeys('7500');
  await press('Add · Rp7.500');

  expect(await findButton('Open cart: 1 item, Rp7.500')).toBeVisible();
});

test('never shows a cashier the cost', async () => {
  await app.dispatch(actAs('Cashier'));
  await app.dispatch(
    receiveChanges({
      products: [createProductDraft({id: 'tea', name: 'Tea', price: 5000, cost: 1777})],
    }),
  );
  await openCashier();

  await press(/^Tea,/);
  await press(/^Open cart/);
  await press(/^Edit Tea/);

  expect(screen.getByLabelText('Price: Rp5.000')).toBeVisible();
  expect(screen.queryByText(/1\.?777/, {includeHiddenElements: true})).toBeNull();
});

test('with 2,000 products, a tap renders only its own tile and the cart bar', async () => {
  const products = Array.from({length: 2000}, (_, index) =>
    createProductDraft({id: `id-${index}`, name: `Dish ${1000 + index}`, price: 5000}),
  );
  await app.dispatch(receiveChanges({products}));
  await openCashier();
  await press(/^Dish 1000,/);
  // React gives a component new props whenever its parent renders, so their identity shows a render.
  const listNodes = root => root.findAll(() => true);
  const propsByNode = new Map(listNodes(screen.UNSAFE_root).map(node => [node, node.props]));

  await press(/^Dish 1001,/);

  const expectedRoots = screen.UNSAFE_root.findAll(
    node => node.props.product?.name === 'Dish 1001' || node.type === CartBar,
  );
  const expectedNodes = new Set(expectedRoots.flatMap(listNodes));
  const renderedNodes = listNodes(screen.UNSAFE_root).filter(
    node => propsByNode.get(node) !== node.props,
  );
  expect(renderedNodes.length).toBeGreaterThan(0);
  expect(renderedNodes.filter(node => !expectedNodes.has(node)).map(node => node.type)).toEqual([]);
});
