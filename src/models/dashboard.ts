import {sumBy} from '../utils/collections';
import {HOURS_PER_DAY} from '../utils/time';
import {CUSTOM_AMOUNT_KEY, type DayTotals, type ProductTotalsByKey} from './daySummary';
import {findLowestStockId, type StockLevels} from './stock';
import type {Product, UnitLabel} from './types';

const TOP_PRODUCT_COUNT = 5;

/** Grams rank as kilograms and centimetres as metres, or one sale would outrank every dish. */
const RANK_DIVISORS: Record<UnitLabel, number> = {pcs: 1, kg: 1, g: 1000, m: 1, cm: 100};

export interface TopProduct {
  productId: string;
  name: string;
  quantityThousandths: number;
  unitLabel: UnitLabel;
  /** The quantity relative to the best seller's, in (0, 1]. */
  fraction: number;
}

export function calculateAverageTicket({
  revenue,
  saleCount,
}: Pick<DayTotals, 'revenue' | 'saleCount'>): number {
  return saleCount > 0 ? Math.round(revenue / saleCount) : 0;
}

/** Returns the revenue from the day's start until the time on `wallClock`, prorating that hour. */
export function calculateRevenueUntil(
  totals: DayTotals,
  wallClock: Date,
  dayStartHour: number,
): number {
  const toElapsedHours = (hour: number) => (hour - dayStartHour + HOURS_PER_DAY) % HOURS_PER_DAY;
  const elapsedHours = toElapsedHours(wallClock.getUTCHours()) + wallClock.getUTCMinutes() / 60;
  return sumBy(Object.entries(totals.byHour), ([hour, {revenue}]) => {
    const elapsedFraction = elapsedHours - toElapsedHours(Number(hour));
    return revenue * Math.min(Math.max(elapsedFraction, 0), 1);
  });
}

/** Returns the change in whole percent, or undefined when either amount is zero. */
export function calculateTrendPercent(
  revenue: number,
  previousRevenue: number,
): number | undefined {
  return revenue > 0 && previousRevenue > 0
    ? Math.round((revenue / previousRevenue - 1) * 100)
    : undefined;
}

/** Returns the best sellers by quantity, under their current names. Revenue breaks a tie. */
export function listTopProducts(
  totalsByKey: ProductTotalsByKey,
  productsById: Record<string, Product>,
): TopProduct[] {
  const ranking = Object.entries(totalsByKey)
    .filter(([key]) => key !== CUSTOM_AMOUNT_KEY)
    .map(([productId, {name: soldName, quantityThousandths, revenue}]) => {
      const {name = soldName, unitLabel = 'pcs'} = productsById[productId] ?? {};
      const score = quantityThousandths / RANK_DIVISORS[unitLabel];
      return {product: {productId, name, quantityThousandths, unitLabel}, score, revenue};
    })
    .sort((a, b) => b.score - a.score || b.revenue - a.revenue)
    .slice(0, TOP_PRODUCT_COUNT);
  const topScore = ranking[0]?.score ?? 1;
  return ranking.map(({product, score}) => ({...product, fraction: score / topScore}));
}

/** Returns the product's lowest stock, named after its variant when it is a variant's. */
export function findLowestStock(product: Product, levels: StockLevels) {
  const stockId = findLowestStockId(product, levels) ?? product.id;
  const variant = product.variants.find(({id}) => id === stockId);
  return {
    name: variant ? `${product.name}, ${variant.name}` : product.name,
    quantityThousandths: levels[stockId] ?? 0,
  };
}
