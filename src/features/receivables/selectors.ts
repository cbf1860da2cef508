import {createSelector} from '@reduxjs/toolkit';
import {findEarliestDueDate, getBalance, isOverdue, sortOldestFirst} from '../../models/receivable';
import {sortByName, toNameKey} from '../../models/text';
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
  receivablesById => sortOldestFirst(Object.values(receivablesById)),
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

export function selectCustomerDebt(
  state: RootState,
  customerName: string,
): CustomerDebt | undefined {
  const customerKey = toNameKey(customerName);
  return selectCustomerDebts(state).find(debt => debt.customerKey === customerKey);
}

/** Orders customers by their earliest due date, then by name. Those without a date come last. */
export const selectCustomerDebtsByDueDate = createSelector([selectCustomerDebts], debts => {
  const entries = debts.map(debt => {
    const dueDate = findEarliestDueDate(debt.receivables);
    return {
      debt,
      name: debt.customerName,
      dueMs: dueDate ? Date.parse(dueDate) : Number.MAX_SAFE_INTEGER,
    };
  });
  return sortByName(entries)
    .sort((a, b) => a.dueMs - b.dueMs)
    .map(({debt}) => debt);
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
