import {useTranslation} from 'react-i18next';

import {Chip, ChipRow} from '../../../components';
import {selectCategories, selectProducts} from '../../../features/catalog/selectors';
import {selectLowStockProducts} from '../../../features/stock/selectors';
import {useAppSelector} from '../../../hooks/redux';
import type {ProductFilter} from '../useProductFilter';

interface ProductFilterChipsProps {
  filter: ProductFilter;
  onChange(filter: ProductFilter): void;
}

export function ProductFilterChips({filter, onChange}: ProductFilterChipsProps) {
  const {t} = useTranslation();
  const categories = useAppSelector(selectCategories);
  const lowStockCount = useAppSelector(state => selectLowStockProducts(state).length);
  const soldOutCount = useAppSelector(selectProducts).filter(product => product.isSoldOut).length;
  const isLowStock = filter.kind === 'lowStock';
  const isSoldOut = filter.kind === 'soldOut';

  if (filter.kind === 'all' && categories.length + lowStockCount + soldOutCount === 0) {
    return null;
  }
  return (
    <ChipRow isInset>
      <Chip
        label={t('common.all')}
        isSelected={filter.kind === 'all'}
        onPress={() => onChange({kind: 'all'})}
      />
      {(lowStockCount > 0 || isLowStock) && (
        <Chip
          icon="alert-outline"
          label={t('products.list.lowStockFilter', {count: lowStockCount})}
          isSelected={isLowStock}
          onPress={() => onChange({kind: 'lowStock'})}
        />
      )}
      {(soldOutCount > 0 || isSoldOut) && (
        <Chip
          label={t('products.list.soldOutFilter', {count: soldOutCount})}
          isSelected={isSoldOut}
          onPress={() => onChange({kind: 'soldOut'})}
        />
      )}
      {categories.map(({id, name}) => (
        <Chip
          key={id}
          label={name}
          isSelected={filter.categoryId === id}
          onPress={() => onChange({kind: 'category', categoryId: id})}
        />
      ))}
    </ChipRow>
  );
}
