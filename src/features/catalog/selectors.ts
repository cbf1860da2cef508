import {createSelector} from '@reduxjs/toolkit';
import {sortByName, toSearchKey} from '../../models/text';
import type {Product} from '../../models/types';
import type {RootState} from '../types';

function countIds(ids: string[]): Record<string, number> {
  const countById: Record<string, number> = {};
  ids.forEach(id => (countById[id] = (countById[id] ?? 0) + 1));
  return countById;
}

export const selectProductsById = (state: RootState) => state.products.byId;
export const selectCategoriesById = (state: RootState) => state.categories.byId;
export const selectModifierGroupsById = (state: RootState) => state.modifierGroups.byId;

export const selectProducts = createSelector([selectProductsById], productsById =>
  sortByName(Object.values(productsById)),
);

export const selectCategories = createSelector([selectCategoriesById], categoriesById =>
  sortByName(Object.values(categoriesById)).sort((a, b) => a.sort - b.sort),
);

export const selectModifierGroups = createSelector([selectModifierGroupsById], groupsById =>
  sortByName(Object.values(groupsById)),
);

export const selectProductCountByCategoryId = createSelector([selectProducts], products =>
  countIds(products.flatMap(product => product.categoryId ?? [])),
);

export const selectProductCountByModifierGroupId = createSelector([selectProducts], products =>
  countIds(products.flatMap(product => product.modifierGroupIds)),
);

const selectSearchIndex = createSelector([selectProducts], products =>
  products.map(product => ({product, searchKey: toSearchKey(product.name)})),
);

/** Returns the products, by name, that contain every word of `search` and are in the category. */
export const selectMatchingProducts = createSelector(
  [
    selectSearchIndex,
    (_: RootState, search: string) => search,
    (_: RootState, __: string, categoryId?: string) => categoryId,
  ],
  (searchIndex, search, categoryId): Product[] => {
    const words = toSearchKey(search).split(' ');
    return searchIndex
      .filter(({product}) => !categoryId || product.categoryId === categoryId)
      .filter(({searchKey}) => words.every(word => searchKey.includes(word)))
      .map(({product}) => product);
  },
);
