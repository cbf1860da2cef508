import {sumBy} from '../utils/collections';
import {calculatePercentDiscount} from './money';
import {isMeasured, THOUSANDTHS_PER_UNIT} from './quantity';
import type {Discount, Line, Order} from './types';

export interface OrderTotals {
  subtotal: number;
  discount: number;
  total: number;
}

/** The returned `discount` never exceeds the subtotal. */
export function calculateOrderTotals(order: {lines: Line[]; discount?: Discount}): OrderTotals {
  const subtotal = sumBy(order.lines, line => line.lineTotal);
  const requestedDiscount =
    order.discount?.kind === 'percent'
      ? calculatePercentDiscount(subtotal, order.discount.value)
      : (order.discount?.value ?? 0);
  const discount = Math.min(subtotal, requestedDiscount);
  return {subtotal, discount, total: subtotal - discount};
}

/** Counts pieces. A weighed or measured line is one item. */
export function countItems(lines: Line[]): number {
  return sumBy(lines, line =>
    isMeasured(line.unitLabel) ? 1 : line.quantityThousandths / THOUSANDTHS_PER_UNIT,
  );
}

/** Returns the number as printed: `12`, or `B-12` in a store with several devices. */
export function formatOrderNumber({number, deviceLetter}: Pick<Order, 'number' | 'deviceLetter'>) {
  return deviceLetter ? `${deviceLetter}-${number}` : String(number);
}

/** Returns true while the order belongs on the Orders screen. */
export function isOrderWaiting(order: Order): boolean {
  return order.status === 'open' || (order.status === 'paid' && order.isInProgress);
}
