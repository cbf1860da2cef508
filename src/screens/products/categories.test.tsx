import {screen} from '@testing-library/react-native';

import {addProduct} from '../../../dev/testing/actions';
import {fill, press, startTestApp} from '../../../dev/testing/testApp';
import {saveCategories} from '../../features/catalog/categoryThunks';
import {selectCategories, selectProducts} from '../../features/catalog/selectors';

async function openCategories() {
  const app = await startTestApp();
  await app.dispatch(
    saveCategories([
      {id: 'meals', name: 'Meals'},
      {id: 'drinks', name: 'Drinks'},
    ]),
  );
  await app.dispatch(addProduct({categoryId: 'drinks'}));
  await app.render('Categories');
  return app;
}

async function submitName(name) {
  await fill('Category name', name);
  await press('Save');
}

const listNames = app => selectCategories(app.state).map(category => category.name);

test('adds a category at the end', async () => {
  const app = await openCategories();
  await press('New category');

  await submitName('Desserts');

  expect(listNames(app)).toEqual(['Meals', 'Drinks', 'Desserts']);
});

test('refuses a name that differs from another only in case', async () => {
  await openCategories();
  await press('New category');

  await submitName('drinks');

  expect(screen.getByRole('alert')).toHaveTextContent('You already have this category.');
});

test('a renamed category keeps its position', async () => {
  const app = await openCategories();
  await press(/^Meals/);

  await submitName('Rice');

  expect(listNames(app)).toEqual(['Rice', 'Drinks']);
});

test('moves a category up', async () => {
  const app = await openCategories();

  await press('Move Drinks up');

  expect(listNames(app)).toEqual(['Drinks', 'Meals']);
});

test('removing a category keeps its products', async () => {
  const app = await openCategories();
  await press(/^Drinks/);
  await press('Remove category');

  await press('Remove');

  expect(listNames(app)).toEqual(['Meals']);
  expect(selectProducts(app.state)).toHaveLength(1);
});
