import type {PaymentMethod, Store} from '../types';

export type ReceiptLabel =
  | PaymentMethod
  | 'order'
  | 'cashier'
  | 'copy'
  | 'voided'
  | 'kitchen'
  | 'subtotal'
  | 'discount'
  | 'total'
  | 'change'
  | 'owedBy'
  | 'dueOn'
  | 'testPage'
  | 'testWidth'
  | 'testAdvice';

/** What a receipt needs besides its sale or order. */
export interface ReceiptContext {
  store: Store;
  translate(label: ReceiptLabel, values?: Record<string, string | number>): string;
  formatDate(date: string): string;
  formatDateTime(timestamp: string, utcOffsetMinutes: number): string;
  findEmployeeName(employeeId: string): string | undefined;
}

export interface ReceiptStamp {
  at: string;
  utcOffsetMinutes: number;
  employeeId?: string;
}

/** Returns the time and the employee: `10 Jan 2027, 12:24 · Cashier Sri`. */
export function formatByline(stamp: ReceiptStamp, context: ReceiptContext): string {
  const dateTime = context.formatDateTime(stamp.at, stamp.utcOffsetMinutes);
  const name = stamp.employeeId && context.findEmployeeName(stamp.employeeId);
  return name ? `${dateTime} · ${context.translate('cashier', {name})}` : dateTime;
}
