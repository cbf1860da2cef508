import {ActionError, assertInRange} from '../../models/actionError';
import {EMPTY_CART, listRemovedLineIds} from '../../models/cart';
import {MAX_OPEN_RECEIVABLE_COUNT} from '../../models/limits';
import {calculateOrderTotals} from '../../models/order';
import {createReceivable} from '../../models/receivable';
import {validatePayment, type LocalSale} from '../../models/sale';
import {applyStockDeltas, listLineDeltas} from '../../models/stock';
import type {Order, Sale, Transaction} from '../../models/types';
import {sales} from '../../storage/collections';
import {cartReplaced} from '../cart/cartSlice';
import {selectCart} from '../cart/selectors';
import {createCartOrder} from '../orders/cartOrder';
import {createUserAction, type UserActionContext} from '../records/userAction';
import {selectStockLevels} from '../stock/selectors';
import type {AppThunk} from '../types';

export interface Payment {
  /** The cart's `saleId` when the cashier saw the total. */
  saleId: string;
  transactions: Transaction[];
}

function buildSale({stamp}: UserActionContext, order: Order, payment: Payment): Sale {
  const totals = calculateOrderTotals(order);
  return {
    id: payment.saleId,
    orderId: order.id,
    number: order.number,
    deviceLetter: order.deviceLetter,
    name: order.name,
    note: order.note,
    lines: order.lines,
    ...totals,
    transactions: validatePayment(payment.transactions, totals.total),
    employeeId: stamp.employeeId,
    businessDate: stamp.businessDate,
    utcOffsetMinutes: stamp.utcOffsetMinutes,
    orderDate: order.businessDate === stamp.businessDate ? undefined : order.businessDate,
    paidAt: stamp.at,
  };
}

/** Pays the cart, and resolves once the sale is stored. A repeated call returns the same sale. */
export function completeSale(payment: Payment): AppThunk<Sale> {
  return createUserAction('canSell', async context => {
    const {state} = context;
    const [storedSale] = await sales.find(context.batch, [payment.saleId]);
    if (storedSale) {
      return storedSale;
    }
    const cart = selectCart(state);
    if (cart.saleId !== payment.saleId) {
      throw new ActionError('totalChanged', `sale ${payment.saleId} is no longer in the cart`);
    }
    const {order, startsPreparation} = createCartOrder(context);
    const sale = buildSale(context, order, payment);
    const receivable = createReceivable(sale);
    if (receivable) {
      const openCount = Object.keys(state.receivables.byId).length;
      assertInRange('receivableLimit', openCount + 1, 1, MAX_OPEN_RECEIVABLE_COUNT);
    }
    const savedOrderFields = cart.savedOrder && {
      isSavedOrder: true,
      removedLineIds: listRemovedLineIds(cart),
    };
    const unsyncedSale: LocalSale = {...sale, isUnsynced: true};
    context.dispatch(cartReplaced(EMPTY_CART));
    await context.submit(
      [{completeSale: {sale, isInProgress: startsPreparation || undefined, ...savedOrderFields}}],
      {
        sales: [unsyncedSale],
        orders: [{...order, status: 'paid', saleId: sale.id}],
        receivables: receivable && [receivable],
        stockLevels: applyStockDeltas(selectStockLevels(state), listLineDeltas(sale.lines, -1)),
      },
    );
    return sale;
  });
}
