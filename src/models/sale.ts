import {sumBy} from '../utils/collections';
import {ActionError, assertInRange} from './actionError';
import {MAX_AMOUNT, MAX_TRANSACTIONS_PER_SALE, MAX_YEAR, MIN_YEAR} from './limits';
import {compareText, requireName} from './text';
import type {PaymentMethod, Sale, Transaction} from './types';

export interface LocalSale extends Sale {
  /** Set by this phone's own sale or void, and gone once a pull has replaced the record. */
  isUnsynced?: boolean;
}

/** What a row of the transaction list needs, so that listing never reads whole sales. */
export interface SaleEntry extends Pick<
  LocalSale,
  | 'id'
  | 'number'
  | 'deviceLetter'
  | 'name'
  | 'total'
  | 'businessDate'
  | 'utcOffsetMinutes'
  | 'paidAt'
  | 'isPaidTwice'
  | 'isUnsynced'
> {
  transactions: Pick<Transaction, 'method' | 'amount' | 'customerName'>[];
  firstLineName: string;
  lineCount: number;
  isVoided: boolean;
}

export function toSaleEntry(sale: LocalSale): SaleEntry {
  return {
    id: sale.id,
    number: sale.number,
    deviceLetter: sale.deviceLetter,
    name: sale.name,
    total: sale.total,
    businessDate: sale.businessDate,
    utcOffsetMinutes: sale.utcOffsetMinutes,
    paidAt: sale.paidAt,
    isPaidTwice: sale.isPaidTwice,
    isUnsynced: sale.isUnsynced,
    transactions: sale.transactions.map(({method, amount, customerName}) => ({
      method,
      amount,
      customerName,
    })),
    firstLineName: sale.lines[0]?.name ?? '',
    lineCount: sale.lines.length,
    isVoided: sale.void !== undefined,
  };
}

type SaleSortKey = Pick<Sale, 'id' | 'businessDate' | 'paidAt'>;

/** The server's order: business date, then time, then id. */
export function compareSalesOldestFirst(a: SaleSortKey, b: SaleSortKey): number {
  return (
    compareText(a.businessDate, b.businessDate) ||
    Date.parse(a.paidAt) - Date.parse(b.paidAt) ||
    compareText(a.id, b.id)
  );
}

export function sumTransactions(
  sale: Pick<SaleEntry, 'transactions'>,
  method: PaymentMethod,
): number {
  return sumBy(sale.transactions, transaction =>
    transaction.method === method ? transaction.amount : 0,
  );
}

export function calculateChange(sale: Pick<Sale, 'transactions'>): number {
  return sumBy(sale.transactions, ({amount, cashReceived = amount}) => cashReceived - amount);
}

function validateTransaction(transaction: Transaction): Transaction {
  const {method, amount, cashReceived = amount, customerName = '', dueDate} = transaction;
  assertInRange('invalidPayment', amount, method === 'receivable' ? 1 : 0, MAX_AMOUNT);
  switch (method) {
    case 'cash':
      assertInRange('invalidPayment', cashReceived, amount, MAX_AMOUNT);
      return {method, amount, cashReceived};
    case 'receivable':
      if (dueDate !== undefined) {
        assertInRange('invalidPayment', new Date(dueDate).getUTCFullYear(), MIN_YEAR, MAX_YEAR);
      }
      return {method, amount, customerName: requireName(customerName), dueDate};
    default:
      return {method, amount};
  }
}

/** Returns the transactions with only the fields of their method, or throws unless they pay `total`. */
export function validatePayment(transactions: Transaction[], total: number): Transaction[] {
  assertInRange('invalidPayment', transactions.length, 1, MAX_TRANSACTIONS_PER_SALE);
  const receivableCount = transactions.filter(({method}) => method === 'receivable').length;
  assertInRange('invalidPayment', receivableCount, 0, 1);
  const paidAmount = sumBy(transactions, transaction => transaction.amount);
  if (paidAmount !== total) {
    throw new ActionError('totalChanged', `transactions sum to ${paidAmount}, total is ${total}`);
  }
  return transactions.map(validateTransaction);
}
