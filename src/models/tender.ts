import type {PaymentMethod, Transaction} from './types';

/** What the customer offers in one method. */
export interface Tender {
  method: PaymentMethod;
  amount: number;
  customerName?: string;
  dueDate?: string;
}

/** A `full` tender settles the amount due, and a `partial` one leaves some for another method. */
export type TenderResult =
  | {status: 'full' | 'partial'; transaction: Transaction}
  | {status: 'insufficient' | 'excessive' | 'unnamed'; transaction?: undefined};

/** Only cash can exceed `dueAmount`, because only cash gives change. */
export function evaluateTender(
  tender: Tender,
  dueAmount: number,
  allowsPartial: boolean,
): TenderResult {
  const {method, amount} = tender;
  if (method === 'receivable' && !tender.customerName) {
    return {status: 'unnamed'};
  }
  if (amount < dueAmount) {
    return allowsPartial && amount > 0
      ? {status: 'partial', transaction: tender}
      : {status: 'insufficient'};
  }
  if (method === 'cash') {
    return {status: 'full', transaction: {method, amount: dueAmount, cashReceived: amount}};
  }
  return amount === dueAmount ? {status: 'full', transaction: tender} : {status: 'excessive'};
}
