import {createRange, sumBy} from '../utils/collections';
import {HOURS_PER_DAY} from '../utils/time';
import type {DaySummary, GroupTotalsByKey} from './daySummary';
import {compareText} from './text';
import type {Category, GroupTotals, Product, ProductTotals, SalesReport} from './types';

function listByKey<Totals extends {key: string}>(totalsByKey: Map<string, Totals>): Totals[] {
  return [...totalsByKey.values()].sort((a, b) => compareText(a.key, b.key));
}

function mergeGroups(days: GroupTotalsByKey[]): GroupTotals[] {
  const groups = new Map<string, GroupTotals>();
  for (const [key, totals] of days.flatMap(day => Object.entries(day))) {
    const group = groups.get(key) ?? {key, revenue: 0, saleCount: 0};
    group.revenue += totals.revenue;
    group.saleCount += totals.saleCount;
    groups.set(key, group);
  }
  return listByKey(groups);
}

function mergeProducts(days: DaySummary[]): ProductTotals[] {
  const products = new Map<string, ProductTotals>();
  for (const [key, totals] of days.flatMap(day => Object.entries(day.byProduct))) {
    const product = products.get(key);
    if (product) {
      product.quantityThousandths += totals.quantityThousandths;
      product.revenue += totals.revenue;
      product.cost += totals.cost;
      product.uncostedTotal += totals.uncostedTotal;
    } else {
      products.set(key, {key, ...totals});
    }
  }
  return listByKey(products);
}

/** Returns what the server's `GET /reports/sales` returns for the same days, given oldest first. */
export function buildSalesReport(days: DaySummary[]): SalesReport {
  const byProduct = mergeProducts(days);
  return {
    revenue: sumBy(days, day => day.revenue),
    saleCount: sumBy(days, day => day.saleCount),
    discountTotal: sumBy(days, day => day.discountTotal),
    voidCount: sumBy(days, day => day.voidCount),
    voidTotal: sumBy(days, day => day.voidTotal),
    cost: sumBy(byProduct, product => product.cost),
    uncostedTotal: sumBy(byProduct, product => product.uncostedTotal),
    byDate: days
      .filter(day => day.saleCount > 0)
      .map(({date, revenue, saleCount}) => ({key: date, revenue, saleCount})),
    byMethod: mergeGroups(days.map(day => day.byMethod)),
    byEmployee: mergeGroups(days.map(day => day.byEmployee)),
    byHour: mergeGroups(days.map(day => day.byHour)),
    byProduct,
  };
}

export function getGrossProfit({revenue, cost}: Pick<SalesReport, 'revenue' | 'cost'>): number {
  return revenue - cost;
}

/** Groups by each product's current category. The key is empty for products without one. */
export function sumByCategory(
  byProduct: ProductTotals[],
  productsById: Record<string, Product>,
  categoriesById: Record<string, Category>,
): Pick<GroupTotals, 'key' | 'revenue'>[] {
  const revenueByKey = new Map<string, number>();
  for (const {key: productId, revenue} of byProduct) {
    const key = categoriesById[productsById[productId]?.categoryId ?? '']?.id ?? '';
    revenueByKey.set(key, (revenueByKey.get(key) ?? 0) + revenue);
  }
  return [...revenueByKey].map(([key, revenue]) => ({key, revenue}));
}

/** Returns every hour from the first with a sale to the last, in the order of the business day. */
export function listTradingHours(byHour: GroupTotals[], dayStartHour: number): GroupTotals[] {
  const hours = createRange(0, HOURS_PER_DAY).map(index => {
    const key = String((dayStartHour + index) % HOURS_PER_DAY).padStart(2, '0');
    return byHour.find(group => group.key === key) ?? {key, revenue: 0, saleCount: 0};
  });
  const hasSales = hours.map(hour => hour.saleCount > 0);
  return hours.slice(hasSales.indexOf(true), hasSales.lastIndexOf(true) + 1);
}
