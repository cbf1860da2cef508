import {createSelector} from '@reduxjs/toolkit';
import {getBalance, isOverdue} from '../../models/receivable';
import {toNameKey} from '../../models/text';
import type {Receivable} from '../../models/types';
import {sumBy} from '../../utils/collections';
import type {RootState} from '../types';

export interface CustomerDebt {
  /** The same for names that differ only in case or spacing. */
  customerKey: string;
  customerName: string;
  /** Oldest first. */
  receivables: Receivable[];
  balance: number;
}

export const selectOpenReceivables = createSelector(
  [(state: RootState) => state.receivables.byId],
  receivablesById =>
    Object.values(receivablesById).sort(
      (a, b) => Date.parse(a.createdAt) - Date.parse(b.createdAt),
    ),
);

/** Returns one balance for each customer, under the spelling of their oldest open debt. */
export const selectCustomerDebts = createSelector([selectOpenReceivables], receivables => {
  const debtsByKey = new Map<string, CustomerDebt>();
  for (const receivable of receivables) {
    const {customerName} = receivable;
    const customerKey = toNameKey(customerName);
    const debt = debtsByKey.get(customerKey) ?? {
      customerKey,
      customerName,
      receivables: [],
      balance: 0,
    };
    debt.receivables.push(receivable);
    debt.balance += getBalance(receivable);
    debtsByKey.set(customerKey, debt);
  }
  return [...debtsByKey.values()];
});

export const selectReceivableTotals = createSelector(
  [selectCustomerDebts, (_: RootState, today: string) => today],
  (debts, today) => {
    const listOverdue = (debt: CustomerDebt) =>
      debt.receivables.filter(receivable => isOverdue(receivable, today));
    return {
      balance: sumBy(debts, debt => debt.balance),
      customerCount: debts.length,
      overdueBalance: sumBy(debts.flatMap(listOverdue), getBalance),
      overdueCustomerCount: debts.filter(debt => listOverdue(debt).length > 0).length,
    };
  },
);
