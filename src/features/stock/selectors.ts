import {createSelector} from '@reduxjs/toolkit';
import {isLowOnStock} from '../../models/stock';
import {selectProducts} from '../catalog/selectors';
import type {RootState} from '../types';

export const selectStockLevels = (state: RootState) => state.stock.levels;

/** Returns the products whose stock is low or negative, by name. */
export const selectLowStockProducts = createSelector(
  [selectProducts, selectStockLevels],
  (products, levels) => products.filter(product => isLowOnStock(product, levels)),
);
