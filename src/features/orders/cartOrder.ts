import {ActionError} from '../../models/actionError';
import {assertCartLimits, listAddedLines} from '../../models/cart';
import type {Order} from '../../models/types';
import {selectCart} from '../cart/selectors';
import type {UserActionContext} from '../records/userAction';
import {selectStore} from '../settings/selectors';
import {selectNextOrderNumber} from './selectors';

export interface CartOrder {
  /** The open order that the cart stands for. A new one takes the next number. */
  order: Order;
  /** True when the cart adds something for the kitchen to prepare. */
  startsPreparation: boolean;
}

export function createCartOrder({
  state,
  stamp,
  createId,
  getUpdatedAt,
}: UserActionContext): CartOrder {
  const cart = selectCart(state);
  const {savedOrder, lines, name, note, discount} = cart;
  if (lines.length === 0) {
    throw new ActionError('cartEmpty', 'the cart has no lines');
  }
  assertCartLimits(cart);
  const previous = savedOrder && (state.orders.byId[savedOrder.id] ?? savedOrder);
  const startsPreparation = selectStore(state).tracksPreparation && listAddedLines(cart).length > 0;
  const header = previous ?? {
    id: createId(),
    ...selectNextOrderNumber(state, stamp.businessDate),
    employeeId: stamp.employeeId,
    businessDate: stamp.businessDate,
    utcOffsetMinutes: stamp.utcOffsetMinutes,
    createdAt: stamp.at,
  };
  const order: Order = {
    ...header,
    status: 'open',
    isInProgress: startsPreparation || (previous?.isInProgress ?? false),
    name,
    note,
    discount,
    lines,
    updatedAt: getUpdatedAt(previous),
  };
  return {order, startsPreparation};
}
