import {sumBy} from '../utils/collections';
import {compareText} from './text';
import type {CashEntry} from './types';

/** The signed parts of the expected cash, in the order that they are shown. */
export const CASH_PARTS = ['opening', 'sales', 'repayment', 'in', 'refund', 'out'] as const;

export type CashPart = (typeof CASH_PARTS)[number];

export interface CashDay {
  /** Newest first. */
  entries: CashEntry[];
  amounts: Record<CashPart, number>;
  expectedAmount: number;
  opening?: CashEntry;
  lastCount?: CashEntry;
}

/** A later opening entry corrects the earlier one, so two offline phones never double it. */
export function summarizeCashDay(cashTaken: number, dayEntries: CashEntry[]): CashDay {
  const entries = [...dayEntries].sort(
    (a, b) => Date.parse(b.at) - Date.parse(a.at) || compareText(b.id, a.id),
  );
  const sumKind = (kind: CashEntry['kind'], sign = 1) =>
    sumBy(entries, entry => (entry.kind === kind ? sign * entry.amount : 0));
  const opening = entries.find(entry => entry.kind === 'opening');
  const amounts = {
    opening: opening?.amount ?? 0,
    sales: cashTaken,
    repayment: sumKind('repayment'),
    in: sumKind('in'),
    refund: sumKind('refund', -1),
    out: sumKind('out', -1),
  };
  return {
    entries,
    amounts,
    expectedAmount: sumBy(CASH_PARTS, part => amounts[part]),
    opening,
    lastCount: entries.find(entry => entry.kind === 'count'),
  };
}

/** Returns the counted less the expected cash at the time of the count: negative when short. */
export function getCountDifference(count: Pick<CashEntry, 'amount' | 'expectedAmount'>): number {
  return count.amount - (count.expectedAmount ?? 0);
}

/** Opening cash and sales always show, and the other parts only when they occurred. */
export function listVisibleParts({amounts}: CashDay): CashPart[] {
  return CASH_PARTS.filter(part => part === 'opening' || part === 'sales' || amounts[part] !== 0);
}
