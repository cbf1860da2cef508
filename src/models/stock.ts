import {sumBy} from '../utils/collections';
import type {Line, Product, StockLevel, StockMovement} from './types';

/** Thousandths in stock, by the id of the product or of a variant that has its own stock. */
export type StockLevels = Record<string, number>;

export interface StockDelta {
  stockId: string;
  deltaThousandths: number;
}

/** Returns the id of the stock level that `line` draws on, if it draws on one. */
export function getLineStockId(line: Line): string | undefined {
  if (!line.stockSource) {
    return undefined;
  }
  return line.stockSource === 'variant' ? line.variantId : line.productId;
}

export function listStockIds(product: Product): string[] {
  const stockOwners = [product, ...product.variants].filter(owner => owner.tracksStock);
  return stockOwners.map(owner => owner.id);
}

/** Returns the stock change of selling `lines` (`sign` -1) or of voiding them (`sign` 1). */
export function listLineDeltas(lines: Line[], sign: 1 | -1): StockDelta[] {
  return lines.flatMap(line => {
    const stockId = getLineStockId(line);
    return stockId ? [{stockId, deltaThousandths: sign * line.quantityThousandths}] : [];
  });
}

export function toStockDelta({productId, variantId, deltaThousandths}: StockMovement): StockDelta {
  return {stockId: variantId ?? productId, deltaThousandths};
}

/** Returns the new value of each level that `deltas` change. */
export function applyStockDeltas(levels: StockLevels, deltas: StockDelta[]): StockLevel[] {
  const changedLevels = new Map<string, number>();
  for (const {stockId, deltaThousandths} of deltas) {
    const quantity = changedLevels.get(stockId) ?? levels[stockId] ?? 0;
    changedLevels.set(stockId, quantity + deltaThousandths);
  }
  return [...changedLevels].map(([id, quantityThousandths]) => ({id, quantityThousandths}));
}

/** Returns the sum of the product's own level and its variants' levels. */
export function getTotalStock(product: Product, levels: StockLevels): number {
  return sumBy(listStockIds(product), stockId => levels[stockId] ?? 0);
}

export type StockStatus = 'untracked' | 'available' | 'low' | 'negative';

/**
 * Returns the id of the product's lowest level. Its own level is left out while it is empty and
 * every variant has its own stock, because no sale draws on it.
 */
export function findLowestStockId(product: Product, levels: StockLevels): string | undefined {
  const {id, variants} = product;
  const isOwnLevelUnused =
    !levels[id] && variants.length > 0 && variants.every(variant => variant.tracksStock);
  const stockIds = listStockIds(product).filter(stockId => stockId !== id || !isOwnLevelUnused);
  return stockIds.sort((a, b) => (levels[a] ?? 0) - (levels[b] ?? 0))[0];
}

/** Returns the quantity of the product's lowest level, or undefined when it tracks no stock. */
export function getLowestStock(product: Product, levels: StockLevels): number | undefined {
  const stockId = findLowestStockId(product, levels);
  return stockId === undefined ? undefined : (levels[stockId] ?? 0);
}

/** Returns the status of the product's lowest level. A level at the threshold is low. */
export function getStockStatus(product: Product, levels: StockLevels): StockStatus {
  const lowestQuantity = getLowestStock(product, levels);
  if (lowestQuantity === undefined) {
    return 'untracked';
  }
  if (lowestQuantity < 0) {
    return 'negative';
  }
  return lowestQuantity <= product.lowStockThousandths ? 'low' : 'available';
}

export function isLowOnStock(product: Product, levels: StockLevels): boolean {
  return ['low', 'negative'].includes(getStockStatus(product, levels));
}

/** `count` sets the level to the entered quantity. The others change it by that quantity. */
export type AdjustmentMode = 'add' | 'remove' | 'count';

export function calculateAdjustmentDelta(
  mode: AdjustmentMode,
  enteredThousandths: number,
  levelThousandths: number,
): number {
  if (mode === 'count') {
    return enteredThousandths - levelThousandths;
  }
  return mode === 'add' ? enteredThousandths : -enteredThousandths;
}
