import {screen} from '@testing-library/react-native';

import {addProduct} from '../../../dev/testing/actions';
import {press, pressKeys, startTestApp} from '../../../dev/testing/testApp';
import {deleteProduct} from '../../features/catalog/productThunks';

describe('Stock adjust', () => {
  async function openAdjustment(fields = {}) {
    const app = await startTestApp();
    const productId = await app.dispatch(addProduct({stock: 10, ...fields}));
    await app.render('StockAdjust', {productId});
    return {app, productId};
  }

  test.each([
    ['Restock', 14_000],
    ['Waste', 6000],
    ['Correction', 4000],
  ])('%s of 4 takes a level of 10 to %i thousandths', async (reason, expected) => {
    const {app, productId} = await openAdjustment();
    await press(reason, 'radio');
    await pressKeys('4');

    await press('Save stock');

    expect(app.state.stock.levels[productId]).toBe(expected);
  });

  test('shows the resulting level of a weighed product before saving', async () => {
    await openAdjustment({unitType: 'weight', unitLabel: 'kg'});

    await pressKeys('0,25');

    expect(screen.getByText('After 10,25 kg')).toBeVisible();
  });

  test('a count of 0 has to be typed', async () => {
    await openAdjustment();
    await press('Correction', 'radio');
    expect(screen.getByRole('button', {name: 'Save stock'})).toBeDisabled();

    await pressKeys('0');

    expect(screen.getByRole('button', {name: 'Save stock'})).toBeEnabled();
  });

  test("changes only the chosen variant's level", async () => {
    const variants = [{id: 'large', name: 'Large', priceDelta: 0, tracksStock: true}];
    const {app, productId} = await openAdjustment({variants});
    await press('Large', 'radio');
    await pressKeys('5');

    await press('Save stock');

    expect(app.state.stock.levels).toEqual({[productId]: 10_000, large: 5000});
  });

  test('says so when the product is deleted meanwhile', async () => {
    const {app, productId} = await openAdjustment();

    await app.run(deleteProduct(productId));

    expect(screen.getByText('This product was deleted')).toBeVisible();
  });
});

describe('Stock history', () => {
  async function startAppWithHistory() {
    const app = await startTestApp();
    const productId = await app.dispatch(addProduct({stock: 10}));
    const createMovement = (reason, deltaThousandths) => ({
      id: reason,
      productId,
      reason,
      deltaThousandths,
      employeeId: 'unknown',
      at: '2027-01-10T03:00:00Z',
    });
    app.server.routes[`GET /products/${productId}/movements`] = ({query}) => ({
      status: 200,
      body:
        query.cursor === 'older'
          ? {movements: [createMovement('restock', 12_000)]}
          : {movements: [createMovement('waste', -2000)], nextCursor: 'older'},
    });
    return {app, productId};
  }

  test('pages movements from the server', async () => {
    const {app, productId} = await startAppWithHistory();

    await app.render('StockHistory', {productId});

    await screen.findByText('−2 pcs');
    await press('Show earlier');

    expect(await screen.findByText('+12 pcs')).toBeVisible();
  });

  test("shows the phone's level while offline", async () => {
    const {app, productId} = await startAppWithHistory();
    await app.setConnected(false);

    await app.render('StockHistory', {productId});

    expect(await screen.findByText(/Stock history needs the internet/)).toBeVisible();
    expect(screen.getAllByText('10 pcs')[0]).toBeVisible();
  });

  test('loads by itself once the connection returns', async () => {
    const {app, productId} = await startAppWithHistory();
    await app.setConnected(false);
    await app.render('StockHistory', {productId});
    await screen.findByText(/Stock history needs the internet/);

    await app.setConnected(true);

    expect(await screen.findByText('−2 pcs')).toBeVisible();
  });
});
