import {selectCart, selectCartTotals} from '../../src/features/cart/selectors';
import {
  addProductToCart,
  clearCart,
  setCartDiscount,
  stepCartLineQuantity,
} from '../../src/features/cart/thunks';
import {recordCashEntry} from '../../src/features/cash/thunks';
import {deleteProduct, saveProducts} from '../../src/features/catalog/productThunks';
import {selectProducts} from '../../src/features/catalog/selectors';
import {selectStoredDates} from '../../src/features/days/selectors';
import {selectWaitingOrders} from '../../src/features/orders/selectors';
import {
  cancelOrder,
  markOrderReady,
  openOrderInCart,
  saveCartAsOrder,
} from '../../src/features/orders/thunks';
import {selectOpenReceivables} from '../../src/features/receivables/selectors';
import {recordRepayment} from '../../src/features/receivables/thunks';
import {completeSale} from '../../src/features/sales/completeSale';
import {voidSale} from '../../src/features/sales/voidSale';
import {updateStore} from '../../src/features/settings/thunks';
import {adjustStock} from '../../src/features/stock/thunks';
import type {AppThunk} from '../../src/features/types';
import {createProductDraft} from '../../src/models/product';
import type {Transaction} from '../../src/models/types';
import {sales} from '../../src/storage/collections';
import type {TestDevice} from '../testing/testDevice';
import type {SimulatedAccount} from './ledger';
import type {SeededRandom} from './seededRandom';

export interface ActionContext {
  device: TestDevice;
  account: SimulatedAccount;
  random: SeededRandom;
}

export interface UserAction {
  name: string;
  weight: number;
  /** False for cart edits, which stay on the phone. */
  isPushed: boolean;
  /** Returns nothing when the phone has nothing to act on. */
  create(context: ActionContext): AppThunk<unknown> | undefined | Promise<AppThunk | undefined>;
}

export function createRandomProduct({random}: ActionContext): AppThunk {
  const variant = {id: random.createUuid(), name: 'Large', priceDelta: 2000, tracksStock: true};
  const product = createProductDraft({
    id: random.createUuid(),
    name: `Dish ${random.createUuid()}`,
    price: random.pickInteger(1, 40) * 500,
    cost: random.pickItem([undefined, 333]),
    tracksStock: random.draw(0.8),
    variants: random.draw(0.3) ? [variant] : [],
    ...(random.draw(0.2) && {unitType: 'weight', unitLabel: 'kg'}),
  });
  const stockCounts = product.tracksStock ? {[product.id]: 20_000} : {};
  return saveProducts([{product, stockCounts}]);
}

function createTransactions(total: number, random: SeededRandom): Transaction[] {
  const customerName = random.pickItem(['Budi', 'budi ', 'Rina']);
  const part = Math.floor(total / 3);
  const payments: Transaction[][] = [
    [{method: 'cash', amount: total, cashReceived: total + 500}],
    [{method: 'ewallet', amount: total}],
    [{method: 'receivable', amount: total, customerName}],
    [
      {method: 'cash', amount: part},
      {method: 'receivable', amount: total - part, customerName},
    ],
  ];
  return random.pickItem(payments) ?? [];
}

function payRandomly({device, account, random}: ActionContext): AppThunk | undefined {
  const {saleId, lines} = selectCart(device.state);
  const {total} = selectCartTotals(device.state);
  if (!saleId || lines.length === 0) {
    return undefined;
  }
  const confirmPayment = completeSale({saleId, transactions: createTransactions(total, random)});
  return async dispatch => {
    await dispatch(confirmPayment);
    account.receiptTotals.set(saleId, total);
    if (random.draw(0.2)) {
      await dispatch(confirmPayment);
    }
  };
}

function addToCart({device, random}: ActionContext): AppThunk | undefined {
  const product = random.pickItem(selectProducts(device.state));
  const stepThousandths = product?.unitLabel === 'kg' ? 335 : 1000;
  return (
    product &&
    addProductToCart(product.id, {
      variant: random.pickItem(product.variants),
      quantityThousandths: random.pickInteger(1, 3) * stepThousandths,
    })
  );
}

async function voidStoredSale({device, random}: ActionContext): Promise<AppThunk | undefined> {
  const storedSales = await sales.listRecords(
    device.createBatch(),
    selectStoredDates(device.state),
  );
  const sale = random.pickItem(storedSales.filter(storedSale => !storedSale.void));
  return sale && voidSale({sale}, 'Wrong order');
}

function repay({device, random}: ActionContext): AppThunk | undefined {
  const receivable = random.pickItem(selectOpenReceivables(device.state));
  if (!receivable) {
    return undefined;
  }
  const balance = receivable.amount - receivable.paid;
  return recordRepayment({
    receivableIds: [receivable.id],
    amount: random.draw(0.4) ? balance : random.pickInteger(1, balance),
    method: random.draw(0.7) ? 'cash' : 'transfer',
  });
}

function restock({device, random}: ActionContext): AppThunk | undefined {
  const product = random.pickItem(selectProducts(device.state));
  const variantId = random.pickItem(product?.variants ?? [])?.id;
  const deltaThousandths = random.pickInteger(1, 9) * 1000;
  return (
    product && adjustStock({productId: product.id, variantId, deltaThousandths, reason: 'restock'})
  );
}

function editProduct({device, random}: ActionContext): AppThunk | undefined {
  const product = random.pickItem(selectProducts(device.state));
  if (product && random.draw(0.15)) {
    return deleteProduct(product.id);
  }
  return product && saveProducts([{product: {...product, price: random.pickInteger(1, 40) * 500}}]);
}

function editCart({device, random}: ActionContext): AppThunk | undefined {
  const line = random.pickItem(selectCart(device.state).lines);
  return random.pickItem([
    line && stepCartLineQuantity(line.id, 1000),
    line && stepCartLineQuantity(line.id, -1000),
    setCartDiscount({kind: 'percent', value: 1250}),
    clearCart(),
  ]);
}

function actOnOrder(createThunk: (orderId: string) => AppThunk): UserAction['create'] {
  return ({device, random}) => {
    const order = random.pickItem(selectWaitingOrders(device.state));
    return order && createThunk(order.id);
  };
}

function openOrder(orderId: string): AppThunk {
  return async dispatch => {
    await dispatch(clearCart());
    await dispatch(openOrderInCart(orderId));
  };
}

function saveOrder({device}: ActionContext): AppThunk<unknown> | undefined {
  return selectCart(device.state).lines.length > 0 ? saveCartAsOrder() : undefined;
}

export const USER_ACTIONS: UserAction[] = [
  {name: 'add to cart', weight: 18, isPushed: false, create: addToCart},
  {name: 'edit cart', weight: 3, isPushed: false, create: editCart},
  {name: 'open order', weight: 7, isPushed: false, create: actOnOrder(openOrder)},
  {name: 'pay', weight: 11, isPushed: true, create: payRandomly},
  {name: 'save order', weight: 9, isPushed: true, create: saveOrder},
  {name: 'cancel order', weight: 1, isPushed: true, create: actOnOrder(cancelOrder)},
  {name: 'mark ready', weight: 1, isPushed: true, create: actOnOrder(markOrderReady)},
  {name: 'void', weight: 3, isPushed: true, create: voidStoredSale},
  {name: 'repay', weight: 4, isPushed: true, create: repay},
  {name: 'restock', weight: 2, isPushed: true, create: restock},
  {name: 'add product', weight: 1, isPushed: true, create: createRandomProduct},
  {name: 'edit product', weight: 2, isPushed: true, create: editProduct},
  {
    name: 'take cash out',
    weight: 1,
    isPushed: true,
    create: () => recordCashEntry({kind: 'out', amount: 7000, note: 'Ice'}),
  },
  {
    name: 'edit store',
    weight: 1,
    isPushed: true,
    create: ({random}) =>
      updateStore({tracksPreparation: random.draw(0.5), dayStartHour: random.pickInteger(0, 4)}),
  },
];
