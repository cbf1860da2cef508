import {CommonActions, useNavigation} from '@react-navigation/native';
import {useEffect, useMemo, useState} from 'react';

import {selectCategoriesById, selectMatchingProducts} from '../../features/catalog/selectors';
import {selectLowStockProducts} from '../../features/stock/selectors';
import {useAppSelector} from '../../hooks/redux';
import {useRouteParams} from '../../navigation/useAppNavigation';

export type ProductFilter =
  | {kind: 'all' | 'lowStock' | 'soldOut'; categoryId?: undefined}
  | {kind: 'category'; categoryId: string};

const NO_FILTER: ProductFilter = {kind: 'all'};

/** Holds the search and the filter of the Products list, and returns the products that match. */
export function useProductFilter() {
  const navigation = useNavigation();
  const isLowStockRequested = useRouteParams<'Products'>()?.isLowStockOnly;
  const [search, setSearch] = useState('');
  const [chosenFilter, setFilter] = useState(NO_FILTER);
  const categoriesById = useAppSelector(selectCategoriesById);
  const isCategoryDeleted =
    chosenFilter.kind === 'category' && !categoriesById[chosenFilter.categoryId];
  const filter = isCategoryDeleted ? NO_FILTER : chosenFilter;
  const matchingProducts = useAppSelector(state =>
    selectMatchingProducts(state, search, filter.categoryId),
  );
  const lowStockProducts = useAppSelector(selectLowStockProducts);

  // The parameter is cleared, so that the next navigation with it is a change again.
  useEffect(() => {
    if (isLowStockRequested) {
      setSearch('');
      setFilter({kind: 'lowStock'});
      navigation.dispatch(CommonActions.setParams({isLowStockOnly: undefined}));
    }
  }, [isLowStockRequested, navigation]);

  const products = useMemo(() => {
    if (filter.kind === 'lowStock') {
      const lowStockSet = new Set(lowStockProducts);
      return matchingProducts.filter(product => lowStockSet.has(product));
    }
    return filter.kind === 'soldOut'
      ? matchingProducts.filter(product => product.isSoldOut)
      : matchingProducts;
  }, [filter.kind, matchingProducts, lowStockProducts]);

  function clearFilters() {
    setSearch('');
    setFilter(NO_FILTER);
  }

  return {products, search, setSearch, filter, setFilter, clearFilters};
}
