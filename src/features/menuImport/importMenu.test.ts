import {actAs, addProduct} from '../../../dev/testing/actions';
import {startOfflineDevice} from '../../../dev/testing/offlineDevice';
import {createRange} from '../../utils/collections';
import {saveCategories} from '../catalog/categoryThunks';
import {selectCategories, selectProducts} from '../catalog/selectors';
import {selectWaitingRowCount} from '../outbox/selectors';
import {importMenu} from './importMenu';

let device;

beforeEach(async () => {
  device = await startOfflineDevice();
});

afterEach(() => device.runtime.stop());

const createPreview = products => ({
  status: 'read',
  errors: [],
  products: products.map((product, index) => ({row: index + 2, ...product})),
});
const importProducts = (products, onProgress?) =>
  device.dispatch(importMenu(createPreview(products), onProgress));
const createDishes = count =>
  createRange(0, count).map(index => ({name: `Dish ${index}`, category: 'Food', price: 9000}));
const listProducts = () => selectProducts(device.state);

const TEA = {name: 'Tea', category: 'Drinks', price: 5000};
const COFFEE = {name: 'Coffee', category: 'Drinks', price: 8000};

test('creates each category once', async () => {
  await importProducts([TEA, COFFEE]);

  const [drinks, ...others] = selectCategories(device.state);
  expect(others).toEqual([]);
  expect(listProducts()).toMatchObject([{categoryId: drinks.id}, {categoryId: drinks.id}]);
});

test('uses an existing category that is spelled in another case', async () => {
  const id = device.services.random.createUuid();
  await device.dispatch(saveCategories([{id, name: 'DRINKS'}]));

  await importProducts([TEA]);

  expect(listProducts()).toMatchObject([{categoryId: id}]);
});

test('keeps the price when the file has only a name and stock', async () => {
  const teaId = await device.dispatch(addProduct({name: 'Tea', price: 5000, stock: 10}));

  await importProducts([{name: 'Tea', tracksStock: true, stockThousandths: 30_000}]);

  expect(listProducts()).toMatchObject([{price: 5000}]);
  expect(device.state.stock.levels[teaId]).toBe(30_000);
});

test('changes one price and adds nothing when the same file comes again', async () => {
  await importProducts([TEA, COFFEE]);
  const rowCount = selectWaitingRowCount(device.state);

  await importProducts([{...TEA, price: 6000}, COFFEE]);

  expect(listProducts()).toMatchObject([
    {name: 'Coffee', price: 8000},
    {name: 'Tea', price: 6000},
  ]);
  expect(selectWaitingRowCount(device.state)).toBe(rowCount + 1);
});

test('reports progress before each batch', async () => {
  const savedCounts = [];

  await importProducts(createDishes(120), ({savedCount}) => savedCounts.push(savedCount));

  expect(savedCounts).toEqual([0, 50, 100]);
});

test('saves the rest, without duplicates, after a failed write', async () => {
  const {disk} = device.services;
  const fillDiskAfterFirstBatch = ({savedCount}) => {
    if (savedCount > 0) {
      disk.interceptor = (operation, perform) =>
        operation === 'setMany' ? Promise.reject(new Error('disk is full')) : perform();
    }
  };
  await expect(importProducts(createDishes(120), fillDiskAfterFirstBatch)).rejects.toMatchObject({
    code: 'storageFailed',
  });
  disk.interceptor = (_, perform) => perform();

  const summary = await importProducts(createDishes(120));

  expect(summary.addedCount).toBe(70);
  expect(listProducts()).toHaveLength(120);
});

test('saves nothing when the store would pass its product limit', async () => {
  await device.dispatch(addProduct());

  await expect(importProducts(createDishes(2000))).rejects.toMatchObject({code: 'productLimit'});

  expect(listProducts()).toHaveLength(1);
  expect(selectCategories(device.state)).toEqual([]);
});

test('refuses an employee who may not edit products', async () => {
  await device.dispatch(actAs('Cashier'));

  await expect(importProducts([TEA])).rejects.toMatchObject({code: 'notPermitted'});
});
