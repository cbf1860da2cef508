import {addProduct} from '../../../dev/testing/actions';
import {actWithPermissions} from '../../../dev/testing/actWithPermissions';
import {receiveChanges, startOfflineDevice} from '../../../dev/testing/offlineDevice';
import {MAX_DELTA_THOUSANDTHS, MAX_PRODUCT_COUNT} from '../../models/limits';
import {createProductDraft} from '../../models/product';
import {deletionLogs} from '../../storage/collections';
import {createRange} from '../../utils/collections';
import {adjustStock} from '../stock/thunks';
import {deleteProduct, saveProducts, setProductSoldOut} from './productThunks';
import {selectProducts} from './selectors';

let device;

beforeEach(async () => {
  device = await startOfflineDevice();
});

afterEach(() => device.runtime.stop());

test('keeps a product and its stock across a restart', async () => {
  const productId = await device.dispatch(addProduct({stock: 10}));

  await device.restart();

  expect(device.state.products.byId[productId].name).toBe('Iced Tea');
  expect(device.state.stock.levels[productId]).toBe(10_000);
});

test('refuses the product past the limit of 2,000', async () => {
  const inputs = createRange(0, MAX_PRODUCT_COUNT).map(index => ({
    product: createProductDraft({id: `product-${index}`, name: 'Tea', price: 1}),
  }));
  await device.dispatch(saveProducts(inputs));

  await expect(device.dispatch(addProduct())).rejects.toMatchObject({code: 'productLimit'});
});

test('refuses a stock count whose movement the server would reject', async () => {
  const id = await device.dispatch(addProduct({stock: 1}));
  await device.dispatch(
    receiveChanges({stockLevels: [{id, quantityThousandths: MAX_DELTA_THOUSANDTHS + 1000}]}),
  );

  await expect(device.dispatch(addProduct({id, stock: 0}))).rejects.toMatchObject({
    code: 'invalidStock',
  });
});

test('a stock count needs canEditStock as well', async () => {
  await device.dispatch(actWithPermissions('canEditProducts'));

  await expect(device.dispatch(addProduct({stock: 10}))).rejects.toMatchObject({
    code: 'notPermitted',
  });
  expect(selectProducts(device.state)).toEqual([]);
});

test('canEditStock does not allow a product edit', async () => {
  const productId = await device.dispatch(addProduct());
  await device.dispatch(actWithPermissions('canEditStock'));

  await expect(device.dispatch(setProductSoldOut(productId, true))).rejects.toMatchObject({
    code: 'notPermitted',
  });
});

test('canEditProducts does not allow a stock adjustment', async () => {
  const productId = await device.dispatch(addProduct({stock: 10}));
  await device.dispatch(actWithPermissions('canEditProducts'));

  await expect(
    device.dispatch(adjustStock({productId, deltaThousandths: 1000, reason: 'restock'})),
  ).rejects.toMatchObject({code: 'notPermitted'});
});

test('refuses to adjust a variant that no longer exists', async () => {
  const productId = await device.dispatch(addProduct({stock: 10}));
  const adjustment = {productId, variantId: 'removed', deltaThousandths: 1000, reason: 'restock'};

  await expect(device.dispatch(adjustStock(adjustment))).rejects.toMatchObject({code: 'notFound'});
});

test('a deletion writes a log entry with its reason', async () => {
  const productId = await device.dispatch(addProduct());

  await device.dispatch(deleteProduct(productId, 'Out of season'));

  const [log] = await deletionLogs.find(device.createBatch(), [productId]);
  expect(log).toMatchObject({
    entity: 'product',
    title: 'Iced Tea',
    deletion: {reason: 'Out of season'},
  });
});
