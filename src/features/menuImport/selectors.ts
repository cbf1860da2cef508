import {createSelector} from '@reduxjs/toolkit';
import type {ImportCatalog} from '../../models/menuImport/types';
import {selectCategoriesById, selectProductsById} from '../catalog/selectors';
import {selectHasPermission} from '../staff/selectors';
import {selectStockLevels} from '../stock/selectors';
import type {RootState} from '../types';

export const selectImportCatalog = createSelector(
  [
    selectProductsById,
    selectCategoriesById,
    selectStockLevels,
    (state: RootState) => selectHasPermission(state, 'canEditStock'),
  ],
  (productsById, categoriesById, stockLevels, canEditStock): ImportCatalog => ({
    productsById,
    categoriesById,
    stockLevels,
    canEditStock,
  }),
);
