import {screen} from '@testing-library/react-native';

import {addProduct, sellProduct} from '../../../dev/testing/actions';
import {actWithPermissions} from '../../../dev/testing/actWithPermissions';
import {fill, press, startTestApp} from '../../../dev/testing/testApp';
import {saveCategories} from '../../features/catalog/categoryThunks';
import {selectProducts} from '../../features/catalog/selectors';
import {LIGHT_COLORS} from '../../theme';

async function startAppWithMenu() {
  const app = await startTestApp();
  await app.dispatch(saveCategories([{id: 'drinks', name: 'Drinks'}]));
  const teaId = await app.dispatch(
    addProduct({name: 'Iced Tea', cost: 1500, categoryId: 'drinks', stock: 10}),
  );
  await app.dispatch(
    addProduct({name: 'Crêpe', price: 12_000, stock: 2, lowStockThousandths: 3000}),
  );
  return {app, teaId};
}

async function openMenu() {
  const {app, teaId} = await startAppWithMenu();
  await app.render('Products');
  return {app, teaId};
}

function listProductNames() {
  return screen
    .queryAllByLabelText(/^Actions for/)
    .map(button => button.props.accessibilityLabel.replace('Actions for ', ''));
}

test('an empty list leads to the first product', async () => {
  const app = await startTestApp();
  await app.render('Products');

  await press('Add your first product');

  expect(app.routeName).toBe('ProductEdit');
});

test('search ignores case and accents', async () => {
  await openMenu();

  await fill('Search products', 'CREPE');

  expect(listProductNames()).toEqual(['Crêpe']);
});

test('a search without a result offers the whole list', async () => {
  await openMenu();
  await fill('Search products', 'pizza');

  await press('Show all');

  expect(listProductNames()).toEqual(['Crêpe', 'Iced Tea']);
});

test('filters by category', async () => {
  await openMenu();

  await press('Drinks', 'radio');

  expect(listProductNames()).toEqual(['Iced Tea']);
});

test('applies the low-stock route parameter each time it is passed', async () => {
  const {app} = await startAppWithMenu();
  await app.render('Products', {isLowStockOnly: true});
  await press('All', 'radio');

  await app.navigate('Products', {isLowStockOnly: true});

  expect(listProductNames()).toEqual(['Crêpe']);
  expect(screen.getByText('Low · 2 pcs')).toBeVisible();
});

test('shows negative stock in the danger colour', async () => {
  const {app, teaId} = await openMenu();

  await app.run(sellProduct(teaId, 12));

  expect(screen.getByText(/^[-−]2 pcs$/)).toHaveStyle({color: LIGHT_COLORS.danger});
});

test('one press of the switch stores sold out', async () => {
  const {app, teaId} = await openMenu();

  await press('Iced Tea is on sale', 'switch');

  expect(app.state.products.byId[teaId].isSoldOut).toBe(true);
});

test('deletes a product after confirmation', async () => {
  const {app} = await openMenu();
  await press('Actions for Iced Tea');
  await press(/Delete product/);
  expect(selectProducts(app.state)).toHaveLength(2);

  await press('Delete');

  expect(listProductNames()).toEqual(['Crêpe']);
});

test('a stock keeper can adjust stock, but sees no edit, cost or profit', async () => {
  const {app} = await startAppWithMenu();
  await app.dispatch(actWithPermissions('canEditStock'));
  await app.render('Products');

  await press('Actions for Iced Tea');

  expect(screen.getByRole('button', {name: /Adjust stock/})).toBeVisible();
  expect(screen.queryByText(/Edit product|Add product|You make|1\.500/)).toBeNull();
});

test('a report viewer sees the profit, and can change nothing', async () => {
  const {app} = await startAppWithMenu();
  await app.dispatch(actWithPermissions('canViewReports'));
  await app.render('Products');

  await press('Actions for Iced Tea');

  expect(screen.getByText('You make Rp3.500 on each (70%)')).toBeVisible();
  expect(screen.queryByText(/Edit product|Adjust stock|Sold out|Delete/)).toBeNull();
  expect(screen.queryByRole('switch', {includeHiddenElements: true})).toBeNull();
});

test('the product form, which shows the cost, is closed to a stock keeper', async () => {
  const {app, teaId} = await startAppWithMenu();
  await app.dispatch(actWithPermissions('canEditStock'));

  await app.render('ProductEdit', {productId: teaId});

  expect(screen.getByText('Not allowed')).toBeVisible();
});
