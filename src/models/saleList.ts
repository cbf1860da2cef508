import {sumBy} from '../utils/collections';
import {mergeRecords} from './dayListItems';
import {compareSalesOldestFirst, toSaleEntry, type SaleEntry} from './sale';
import type {GroupTotals, Schemas} from './types';

export interface StoredSales {
  entries: SaleEntry[];
  /** The totals of every requested date under the method filter, whether it was listed or not. */
  days: GroupTotals[];
  hasMore: boolean;
}

interface SaleSources {
  stored: StoredSales;
  /** The pages loaded so far of the days before `windowStartDate`. */
  serverPages?: Schemas['SalePage'][];
  hasAllServerPages: boolean;
  windowStartDate: string;
}

export interface SaleList {
  /** Newest first. */
  entries: SaleEntry[];
  /** Has only the days whose whole total is known. */
  totalsByDate: Map<string, GroupTotals>;
  /** Undefined unless the total of every day in the range is known. */
  rangeTotals?: Omit<GroupTotals, 'key'>;
}

export function combineSaleSources({
  stored,
  serverPages = [],
  hasAllServerPages,
  windowStartDate,
}: SaleSources): SaleList {
  // The server's days follow the phone's, so listing them any sooner would leave a gap.
  const serverEntries = stored.hasMore
    ? []
    : serverPages.flatMap(page => page.sales.map(toSaleEntry));
  const entries = mergeRecords(stored.entries, serverEntries).sort((a, b) =>
    compareSalesOldestFirst(b, a),
  );

  // Before its window the phone has only part of a day, and the server may lack that part.
  const partialDates = stored.days.map(day => day.key).filter(date => date < windowStartDate);
  const wholeDays = [...stored.days, ...serverPages.flatMap(page => page.days)].filter(
    day => !partialDates.includes(day.key),
  );
  const totalsByDate = new Map(wholeDays.map(day => [day.key, day]));
  if (!hasAllServerPages || partialDates.length > 0) {
    return {entries, totalsByDate};
  }
  const days = [...totalsByDate.values()];
  const rangeTotals = {
    revenue: sumBy(days, day => day.revenue),
    saleCount: sumBy(days, day => day.saleCount),
  };
  return {entries, totalsByDate, rangeTotals};
}
