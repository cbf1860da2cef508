import {ActionError, assertInRange} from '../../models/actionError';
import {
  EMPTY_CART,
  hasUnsavedChanges,
  listChangedLines,
  listRemovedLineIds,
} from '../../models/cart';
import {MAX_OPEN_ORDER_COUNT} from '../../models/limits';
import {calculateOrderTotals, formatOrderNumber} from '../../models/order';
import {toOptionalNote} from '../../models/text';
import type {DeletionLog, Order} from '../../models/types';
import {cartReplaced} from '../cart/cartSlice';
import {selectCart} from '../cart/selectors';
import {createUserAction, requireRecord} from '../records/userAction';
import type {AppThunk, RootState} from '../types';
import {createCartOrder} from './cartOrder';
import {selectWaitingOrders} from './selectors';

function requireOpenOrder(state: RootState, orderId: string): Order {
  const order = requireRecord(state.orders.byId, orderId);
  if (order.status !== 'open') {
    throw new ActionError('notFound', `order ${orderId} is ${order.status}, not open`);
  }
  return order;
}

/** Saves the cart as an open order, or its changes to the order that it edits, and empties it. */
export function saveCartAsOrder(): AppThunk<Order> {
  return createUserAction('canSell', async context => {
    const {state} = context;
    const cart = selectCart(state);
    if (!cart.savedOrder) {
      const openOrders = selectWaitingOrders(state).filter(({status}) => status === 'open');
      assertInRange('openOrderLimit', openOrders.length + 1, 1, MAX_OPEN_ORDER_COUNT);
    }
    const {order} = createCartOrder(context);
    const saveOrder = {
      order: {...order, lines: listChangedLines(cart)},
      removedLineIds: listRemovedLineIds(cart),
    };
    await context.submit([{saveOrder}], {orders: [order]});
    context.dispatch(cartReplaced(EMPTY_CART));
    return order;
  });
}

/** Loads an open order into the cart. Throws `cartNotEmpty` rather than lose unsaved work. */
export function openOrderInCart(orderId: string): AppThunk {
  return createUserAction('canSell', ({state, dispatch, createId}) => {
    const savedOrder = requireOpenOrder(state, orderId);
    const cart = selectCart(state);
    if (!hasUnsavedChanges(cart)) {
      const {lines, name, note, discount} = savedOrder;
      dispatch(cartReplaced({saleId: createId(), savedOrder, lines, name, note, discount}));
    } else if (cart.savedOrder?.id !== orderId) {
      throw new ActionError('cartNotEmpty', `the cart has ${cart.lines.length} unsaved lines`);
    }
  });
}

export function cancelOrder(orderId: string, reason = ''): AppThunk {
  return createUserAction('canSell', ({state, stamp, dispatch, submit}) => {
    const order = requireOpenOrder(state, orderId);
    const deletion = {...stamp, reason: toOptionalNote(reason) ?? ''};
    const log: DeletionLog = {
      id: orderId,
      entity: 'order',
      title: formatOrderNumber(order),
      amount: calculateOrderTotals(order).total,
      lines: order.lines,
      deletion,
    };
    if (selectCart(state).savedOrder?.id === orderId) {
      dispatch(cartReplaced(EMPTY_CART));
    }
    return submit([{cancelOrder: {orderId, lineIds: order.lines.map(({id}) => id), deletion}}], {
      orders: [{...order, status: 'cancelled'}],
      deletionLogs: [log],
    });
  });
}

export function markOrderReady(orderId: string): AppThunk {
  return createUserAction('canSell', ({state, submit}) => {
    const order = requireRecord(state.orders.byId, orderId);
    return submit([{markOrderReady: {orderId}}], {orders: [{...order, isInProgress: false}]});
  });
}
