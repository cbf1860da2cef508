import {toWallClock} from './businessDate';
import {calculateLineTotal} from './money';
import {sumTransactions} from './sale';
import type {GroupTotals, Line, ProductTotals, Sale, SalesReport} from './types';

export type Sign = 1 | -1;

export type GroupTotalsByKey = Record<string, Omit<GroupTotals, 'key'>>;
export type ProductTotalsByKey = Record<string, Omit<ProductTotals, 'key'>>;

/** The fields mean what they do in the API's `SalesReport`. */
export interface DayTotals extends Pick<
  SalesReport,
  'revenue' | 'saleCount' | 'discountTotal' | 'voidCount' | 'voidTotal'
> {
  /** Includes voided sales, whose refund is a cash entry on the day of the void. */
  cashTaken: number;
  /** Sales that are flagged as paid twice and not voided. */
  paidTwiceCount: number;
  byMethod: GroupTotalsByKey;
  byEmployee: GroupTotalsByKey;
  byHour: GroupTotalsByKey;
}

export interface DatedTotals extends DayTotals {
  date: string;
}

export interface DaySummary extends DatedTotals {
  byProduct: ProductTotalsByKey;
}

export const CUSTOM_AMOUNT_KEY = 'custom';

export function getProductKey(line: Line): string {
  return line.productId ?? CUSTOM_AMOUNT_KEY;
}

export function createDayTotals(): DayTotals {
  return {
    revenue: 0,
    saleCount: 0,
    discountTotal: 0,
    voidCount: 0,
    voidTotal: 0,
    cashTaken: 0,
    paidTwiceCount: 0,
    byMethod: {},
    byEmployee: {},
    byHour: {},
  };
}

function addToGroup(groups: GroupTotalsByKey, key: string, revenue: number, sign: Sign): void {
  const group = (groups[key] ??= {revenue: 0, saleCount: 0});
  group.revenue += sign * revenue;
  group.saleCount += sign;
  if (group.saleCount === 0) {
    delete groups[key];
  }
}

/** Changes `totals` in place. */
export function addSaleToDayTotals(totals: DayTotals, sale: Sale, sign: Sign): void {
  totals.cashTaken += sign * sumTransactions(sale, 'cash');
  if (sale.void) {
    totals.voidCount += sign;
    totals.voidTotal += sign * sale.total;
    return;
  }
  totals.revenue += sign * sale.total;
  totals.saleCount += sign;
  totals.paidTwiceCount += sale.isPaidTwice ? sign : 0;
  totals.discountTotal += sign * (sale.subtotal - sale.total);
  const hour = toWallClock(sale.paidAt, sale.utcOffsetMinutes).getUTCHours();
  addToGroup(totals.byHour, String(hour).padStart(2, '0'), sale.total, sign);
  addToGroup(totals.byEmployee, sale.employeeId, sale.total, sign);
  for (const method of new Set(sale.transactions.map(transaction => transaction.method))) {
    addToGroup(totals.byMethod, method, sumTransactions(sale, method), sign);
  }
}

/** Changes `totalsByKey` in place. */
export function addLineToProductTotals(
  totalsByKey: ProductTotalsByKey,
  line: Line,
  sign: Sign,
): void {
  const key = getProductKey(line);
  const totals = (totalsByKey[key] ??= {
    name: line.name,
    quantityThousandths: 0,
    revenue: 0,
    cost: 0,
    uncostedTotal: 0,
  });
  totals.quantityThousandths += sign * line.quantityThousandths;
  totals.revenue += sign * line.lineTotal;
  if (line.unitCost === undefined) {
    totals.uncostedTotal += sign * line.lineTotal;
  } else {
    totals.cost += sign * calculateLineTotal(line.unitCost, line.quantityThousandths);
  }
  if (totals.quantityThousandths === 0) {
    delete totalsByKey[key];
  }
}
