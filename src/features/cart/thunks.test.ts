import {addProduct, payCart} from '../../../dev/testing/actions';
import {startOfflineDevice} from '../../../dev/testing/offlineDevice';
import {selectCart, selectCartTotals, selectOversoldStock} from './selectors';
import {
  addCustomAmountToCart,
  addProductToCart,
  setCartDiscount,
  setCartName,
  stepCartLineQuantity,
  updateCartLine,
} from './thunks';

const EGG = {id: 'egg', name: 'Egg', price: 3000};
const HOT = {id: 'hot', name: 'Hot', price: 0};

let device;
let noodlesId;

beforeEach(async () => {
  device = await startOfflineDevice();
  noodlesId = await device.dispatch(addProduct({name: 'Noodles', price: 12_000, stock: 2}));
});

afterEach(() => device.runtime.stop());

const getLines = () => selectCart(device.state).lines;
const getTotals = () => selectCartTotals(device.state);
const addNoodles = options => device.dispatch(addProductToCart(noodlesId, options));

test('keeps noodles with egg and plain noodles as two lines that total 27,000', async () => {
  await addNoodles({modifiers: [EGG]});
  await addNoodles();

  expect(getLines()).toHaveLength(2);
  expect(getTotals().total).toBe(27_000);
});

test('merges identical lines, whatever the order of their modifiers', async () => {
  await addNoodles({modifiers: [EGG, HOT]});
  await addNoodles({modifiers: [HOT, EGG]});

  expect(getLines()).toMatchObject([{quantityThousandths: 2000, lineTotal: 30_000}]);
});

test('keeps lines with different notes apart', async () => {
  await addNoodles({note: 'No onion'});
  await addNoodles();

  expect(getLines()).toHaveLength(2);
});

test('counts every one of several simultaneous taps', async () => {
  await Promise.all([addNoodles(), addNoodles(), addNoodles()]);

  expect(getLines()).toMatchObject([{quantityThousandths: 3000}]);
});

test('stores 1.005 kg at 12,500 as 12,563', async () => {
  const fishId = await device.dispatch(
    addProduct({price: 12_500, unitType: 'weight', unitLabel: 'kg'}),
  );
  await device.dispatch(addProductToCart(fishId, {quantityThousandths: 1005}));

  expect(await device.dispatch(payCart())).toMatchObject({total: 12_563});
});

test('stores 10% off 12.35 as a discount of 1.24 and a total of 11.11', async () => {
  await device.dispatch(addCustomAmountToCart('Lunch', 1235));
  await device.dispatch(setCartDiscount({kind: 'percent', value: 1000}));

  expect(await device.dispatch(payCart())).toMatchObject({discount: 124, total: 1111});
});

test('stops the total at 0 when the discount exceeds the subtotal', async () => {
  await addNoodles();
  await device.dispatch(setCartDiscount({kind: 'amount', value: 50_000}));

  expect(getTotals()).toEqual({subtotal: 12_000, discount: 12_000, total: 0});
});

test('drops the discount and the name with the last line', async () => {
  await addNoodles();
  await device.dispatch(setCartDiscount({kind: 'percent', value: 5000}));
  await device.dispatch(setCartName('Table 2'));

  await device.dispatch(stepCartLineQuantity(getLines()[0].id, -1000));

  expect(selectCart(device.state)).toEqual({lines: [], saleId: expect.any(String)});
});

test.each([0, 1500, 10_000_000])(
  'refuses %i thousandths of a piece product',
  async quantityThousandths => {
    await addNoodles();

    const result = device.dispatch(updateCartLine(getLines()[0].id, {quantityThousandths}));

    await expect(result).rejects.toMatchObject({code: 'invalidQuantity'});
  },
);

test('refuses a sold-out product', async () => {
  const productId = await device.dispatch(addProduct({isSoldOut: true}));

  await expect(device.dispatch(addProductToCart(productId))).rejects.toMatchObject({
    code: 'soldOut',
  });
});

test('refuses line 201', async () => {
  for (let amount = 1; amount <= 200; amount++) {
    await device.dispatch(addCustomAmountToCart('Extra', amount));
  }

  await expect(addNoodles()).rejects.toMatchObject({code: 'lineLimit'});
});

test('reports the stock only once all lines of a product together exceed it', async () => {
  await addNoodles({quantityThousandths: 2000});
  expect(selectOversoldStock(device.state, noodlesId)).toBeUndefined();

  await addNoodles({modifiers: [EGG]});

  expect(selectOversoldStock(device.state, noodlesId)).toBe(2000);
});

test('keeps the cart across a restart', async () => {
  await addNoodles({note: 'No onion'});
  const expected = selectCart(device.state);

  await device.restart();

  expect(selectCart(device.state)).toEqual(expected);
});
