import {createSelector} from '@reduxjs/toolkit';
import {calculateOrderTotals, countItems, formatOrderNumber} from '../../models/order';
import {applyStockDeltas, listLineDeltas} from '../../models/stock';
import {selectNextOrderNumber} from '../orders/selectors';
import {selectStockLevels} from '../stock/selectors';
import type {RootState} from '../types';

export const selectCart = (state: RootState) => state.cart.current;

export const selectCartTotals = createSelector([selectCart], cart => calculateOrderTotals(cart));

/** Returns the number of the order that the cart edits, or the number that it would take `today`. */
export function selectCartOrderNumber(state: RootState, today: string): string {
  return formatOrderNumber(selectCart(state).savedOrder ?? selectNextOrderNumber(state, today));
}

const selectItemCountsByProductId = createSelector([selectCart], ({lines}) => {
  const itemCounts = new Map<string | undefined, number>();
  for (const line of lines) {
    itemCounts.set(line.productId, (itemCounts.get(line.productId) ?? 0) + countItems([line]));
  }
  return itemCounts;
});

export function selectProductCountInCart(state: RootState, productId: string): number {
  return selectItemCountsByProductId(state).get(productId) ?? 0;
}

const selectOversoldStockIds = createSelector(
  [selectCart, selectStockLevels],
  ({lines}, levels) => {
    const levelsAfterSale = applyStockDeltas(levels, listLineDeltas(lines, -1));
    return new Set(
      levelsAfterSale.filter(level => level.quantityThousandths < 0).map(({id}) => id),
    );
  },
);

/** Returns the thousandths in stock when the cart takes more than that, and otherwise undefined. */
export function selectOversoldStock(
  state: RootState,
  stockId: string | undefined,
): number | undefined {
  if (stockId === undefined || !selectOversoldStockIds(state).has(stockId)) {
    return undefined;
  }
  return selectStockLevels(state)[stockId] ?? 0;
}
