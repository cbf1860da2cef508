import {sumBy} from '../utils/collections';
import {assertInRange} from './actionError';
import {sumTransactions} from './sale';
import type {Receivable, Repayment, Sale} from './types';

/** Returns the debt that `sale` creates, if part of it is paid later. */
export function createReceivable(sale: Sale): Receivable | undefined {
  const transaction = sale.transactions.find(({method}) => method === 'receivable');
  if (!transaction?.customerName) {
    return undefined;
  }
  return {
    id: sale.id,
    number: sale.number,
    deviceLetter: sale.deviceLetter,
    customerName: transaction.customerName,
    amount: transaction.amount,
    paid: 0,
    status: 'open',
    dueDate: transaction.dueDate,
    repayments: [],
    businessDate: sale.businessDate,
    createdAt: sale.paidAt,
  };
}

export function getBalance(receivable: Receivable): number {
  return receivable.status === 'open' ? receivable.amount - receivable.paid : 0;
}

/** Returns what the stall owes the customer after an overpayment or a void. */
export function getAmountOwedBack({status, paid, amount}: Receivable): number {
  return status === 'cancelled' ? paid : Math.max(0, paid - amount);
}

export function isOverdue(receivable: Receivable, today: string): boolean {
  return receivable.status === 'open' && (receivable.dueDate ?? today) < today;
}

export function addRepayment(receivable: Receivable, repayment: Repayment): Receivable {
  const paid = receivable.paid + repayment.amount;
  const repaid = {...receivable, paid, repayments: [...receivable.repayments, repayment]};
  return paid < receivable.amount
    ? repaid
    : {...repaid, status: 'paid', closedDate: repayment.businessDate};
}

export function sortOldestFirst(receivables: Receivable[]): Receivable[] {
  return [...receivables].sort(
    (a, b) => Date.parse(a.createdAt) - Date.parse(b.createdAt) || a.number - b.number,
  );
}

export function findEarliestDueDate(receivables: Receivable[]): string | undefined {
  return receivables.flatMap(receivable => receivable.dueDate ?? []).sort()[0];
}

export interface Allocation {
  receivable: Receivable;
  amount: number;
}

/** Spreads `amount` over the debts, oldest first. Throws if it exceeds their balance. */
export function allocateRepayment(receivables: Receivable[], amount: number): Allocation[] {
  assertInRange('exceedsBalance', amount, 1, sumBy(receivables, getBalance));
  const allocations = [];
  let remainingAmount = amount;
  for (const receivable of sortOldestFirst(receivables)) {
    const allocatedAmount = Math.min(remainingAmount, getBalance(receivable));
    allocations.push({receivable, amount: allocatedAmount});
    remainingAmount -= allocatedAmount;
  }
  return allocations.filter(allocation => allocation.amount > 0);
}

export interface Refund {
  total: number;
  cash: number;
}

/** Returns what the customer has paid for `sale`, which a void gives back. */
export function calculateRefund(sale: Sale, receivable: Receivable | undefined): Refund {
  const cashRepayments = receivable?.repayments.filter(({method}) => method === 'cash') ?? [];
  return {
    total: sale.total - sumTransactions(sale, 'receivable') + (receivable?.paid ?? 0),
    cash: sumTransactions(sale, 'cash') + sumBy(cashRepayments, repayment => repayment.amount),
  };
}

export function sortLatestClosedFirst(receivables: Receivable[]): Receivable[] {
  const getClosedMs = (receivable: Receivable) =>
    Date.parse(receivable.closedDate ?? receivable.businessDate);
  return sortOldestFirst(receivables)
    .reverse()
    .sort((a, b) => getClosedMs(b) - getClosedMs(a));
}
