import type {SaleEntry} from './sale';
import {cleanName, toSearchKey} from './text';
import type {PaymentMethod} from './types';

const ORDER_NUMBER_PATTERN = /^#?(?:([A-Z]{1,4})[- ]?)?(\d{1,7})$/;

/** The fields mean what they do in the API's `listSales`. */
export interface SaleFilter {
  method?: PaymentMethod;
  search?: string;
  isPaidTwice?: true;
}

/** The one-tap filters of the transaction list. */
export type SaleKind = 'all' | PaymentMethod | 'paidTwice';

export function createSaleFilter(kind: SaleKind, searchText: string): SaleFilter {
  return {
    method: kind === 'all' || kind === 'paidTwice' ? undefined : kind,
    isPaidTwice: kind === 'paidTwice' || undefined,
    search: cleanName(searchText) || undefined,
  };
}

function createSearchMatcher(search: string): (entry: SaleEntry) => boolean {
  const [, deviceLetter, number] = ORDER_NUMBER_PATTERN.exec(search.trim().toUpperCase()) ?? [];
  const searchKey = toSearchKey(search);
  return entry => {
    const hasNumber =
      entry.number === Number(number) && (!deviceLetter || deviceLetter === entry.deviceLetter);
    const names = [entry.name, ...entry.transactions.map(({customerName}) => customerName)];
    return hasNumber || names.some(name => name && toSearchKey(name).includes(searchKey));
  };
}

export function filterSaleEntries(
  entries: SaleEntry[],
  {method, search, isPaidTwice}: SaleFilter,
): SaleEntry[] {
  const matchesSearch = search ? createSearchMatcher(search) : undefined;
  return entries.filter(
    entry =>
      (!method || entry.transactions.some(transaction => transaction.method === method)) &&
      (!isPaidTwice || entry.isPaidTwice) &&
      (!matchesSearch || matchesSearch(entry)),
  );
}
