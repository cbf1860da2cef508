import {addProduct, payCart, sellProduct} from '../../../dev/testing/actions';
import {receiveChanges, startOfflineDevice} from '../../../dev/testing/offlineDevice';
import {MAX_LINES_PER_ORDER} from '../../models/limits';
import {createCustomLine} from '../../models/line';
import {deletionLogs} from '../../storage/collections';
import {createRange} from '../../utils/collections';
import {MS_PER_DAY} from '../../utils/time';
import {selectCart, selectCartTotals} from '../cart/selectors';
import {
  addCustomAmountToCart,
  addProductToCart,
  releaseUneditedOrder,
  removeCartLine,
  stepCartLineQuantity,
} from '../cart/thunks';
import {updateStore} from '../settings/thunks';
import {selectWaitingOrders} from './selectors';
import {cancelOrder, markOrderReady, openOrderInCart, saveCartAsOrder} from './thunks';

const RICE_LINE = createCustomLine('rice', 'Rice', 4000);

let device;
let teaId;
let order;

beforeEach(async () => {
  device = await startOfflineDevice();
  teaId = await device.dispatch(addProduct({name: 'Tea', price: 5000, stock: 12}));
  await device.dispatch(addProductToCart(teaId, {quantityThousandths: 3000}));
  order = await device.dispatch(saveCartAsOrder());
});

afterEach(() => device.runtime.stop());

const getCart = () => selectCart(device.state);
const listLineNames = () => getCart().lines.map(line => line.name);
const receiveOrder = fields => device.dispatch(receiveChanges({orders: [{...order, ...fields}]}));

test('with stock 12, an open order of 3 leaves 12 while open, then 9 once paid', async () => {
  expect(device.state.stock.levels[teaId]).toBe(12_000);

  await device.dispatch(openOrderInCart(order.id));
  await device.dispatch(payCart());

  expect(device.state.stock.levels[teaId]).toBe(9000);
});

test('keeps the number of an order that is paid after a later sale', async () => {
  await device.dispatch(sellProduct(teaId));
  await device.dispatch(openOrderInCart(order.id));

  expect(await device.dispatch(payCart())).toMatchObject({number: 1, orderId: order.id});
});

test("starts the day at number 1 after yesterday's order is paid", async () => {
  device.services.clock.timeMs += MS_PER_DAY;
  await device.dispatch(openOrderInCart(order.id));
  await device.dispatch(payCart());

  expect(await device.dispatch(sellProduct(teaId))).toMatchObject({number: 1});
});

test('refuses to open an order over unsaved lines', async () => {
  await device.dispatch(addProductToCart(teaId));

  await expect(device.dispatch(openOrderInCart(order.id))).rejects.toMatchObject({
    code: 'cartNotEmpty',
  });
});

test('logs a cancelled order with its reason', async () => {
  await device.dispatch(cancelOrder(order.id, 'Customer left'));

  expect(selectWaitingOrders(device.state)).toEqual([]);
  expect(await deletionLogs.find(device.createBatch(), [order.id])).toMatchObject([
    {entity: 'order', amount: 15_000, deletion: {reason: 'Customer left'}},
  ]);
});

test('lists a paid order until it is marked ready when the store tracks preparation', async () => {
  await device.dispatch(updateStore({tracksPreparation: true}));
  const {orderId} = await device.dispatch(sellProduct(teaId));
  expect(device.state.orders.byId[orderId]).toMatchObject({status: 'paid', isInProgress: true});

  await device.dispatch(markOrderReady(orderId));

  expect(device.state.orders.byId[orderId]).toBeUndefined();
});

describe('with the order in the cart', () => {
  beforeEach(() => device.dispatch(openOrderInCart(order.id)));

  test('adds more of a saved line as a new line', async () => {
    await device.dispatch(stepCartLineQuantity(order.lines[0].id, 1000));

    expect(getCart().lines).toMatchObject([
      {quantityThousandths: 3000},
      {quantityThousandths: 1000},
    ]);
  });

  test('saves changes to the same order', async () => {
    await device.dispatch(addCustomAmountToCart('Satay', 20_000));

    await device.dispatch(saveCartAsOrder());

    expect(selectWaitingOrders(device.state)).toMatchObject([
      {id: order.id, lines: [{name: 'Tea'}, {name: 'Satay'}]},
    ]);
  });

  test("shows another phone's line beside the unsaved one", async () => {
    await device.dispatch(addCustomAmountToCart('Satay', 20_000));

    await receiveOrder({lines: [...order.lines, RICE_LINE]});

    expect(listLineNames()).toEqual(['Tea', 'Rice', 'Satay']);
  });

  test("keeps an unsaved removal when another phone's edit arrives", async () => {
    await device.dispatch(removeCartLine(order.lines[0].id));

    await receiveOrder({lines: [...order.lines, RICE_LINE]});

    expect(listLineNames()).toEqual(['Rice']);
  });

  test("charges another phone's discount", async () => {
    await receiveOrder({discount: {kind: 'amount', value: 1000}});

    expect(selectCartTotals(device.state).total).toBe(14_000);
  });

  test('keeps only the unpaid lines when another phone pays it', async () => {
    await device.dispatch(addCustomAmountToCart('Satay', 20_000));

    await receiveOrder({status: 'paid'});

    expect(getCart()).toMatchObject({
      lines: [{name: 'Satay'}],
      closedElsewhere: {number: 1, status: 'paid'},
    });
  });

  test('releases it when it is unedited', async () => {
    await device.dispatch(releaseUneditedOrder());

    expect(getCart().savedOrder).toBeUndefined();
  });

  test('does not release it when it is edited', async () => {
    await device.dispatch(addProductToCart(teaId));

    await device.dispatch(releaseUneditedOrder());

    expect(getCart().lines).toHaveLength(2);
  });
});

describe("with another phone's additions taking the cart to 202 lines", () => {
  beforeEach(async () => {
    await device.dispatch(openOrderInCart(order.id));
    await device.dispatch(addCustomAmountToCart('Satay', 20_000));
    await device.dispatch(addCustomAmountToCart('Soup', 15_000));
    const lines = createRange(0, MAX_LINES_PER_ORDER).map(index => ({
      ...RICE_LINE,
      id: `rice-${index}`,
    }));
    await receiveOrder({lines});
  });

  test('refuses the payment, which the server would reject', async () => {
    await expect(device.dispatch(payCart())).rejects.toMatchObject({code: 'lineLimit'});
  });

  test('takes the payment after two lines are removed, one at a time', async () => {
    await device.dispatch(removeCartLine('rice-0'));
    await device.dispatch(removeCartLine('rice-1'));

    expect((await device.dispatch(payCart())).lines).toHaveLength(MAX_LINES_PER_ORDER);
  });
});
