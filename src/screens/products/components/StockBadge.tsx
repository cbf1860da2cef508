import {useTranslation} from 'react-i18next';

import {AppText, Badge} from '../../../components';
import {selectStockLevels} from '../../../features/stock/selectors';
import {useAppSelector} from '../../../hooks/redux';
import {useMoney} from '../../../hooks/useMoney';
import {getLowestStock, getStockStatus, getTotalStock} from '../../../models/stock';
import type {Product} from '../../../models/types';

/** Shows the total stock, or the lowest level when that one needs attention. */
export function StockBadge({product}: {product: Product}) {
  const {t} = useTranslation();
  const {formatQuantity} = useMoney();
  const status = useAppSelector(state => getStockStatus(product, selectStockLevels(state)));
  const getStock = status === 'available' ? getTotalStock : getLowestStock;
  const quantityThousandths = useAppSelector(
    state => getStock(product, selectStockLevels(state)) ?? 0,
  );
  const quantity = formatQuantity(quantityThousandths, product.unitLabel);

  switch (status) {
    case 'untracked':
      return <AppText variant="secondary">{t('products.stock.untracked')}</AppText>;
    case 'available':
      return (
        <AppText variant="secondaryStrong" color="textSecondary">
          {quantity}
        </AppText>
      );
    case 'low':
      return (
        <Badge
          tone="warning"
          label={
            quantityThousandths === 0
              ? t('products.stock.empty')
              : t('products.stock.low', {quantity})
          }
        />
      );
    case 'negative':
      return <Badge tone="danger" label={quantity} />;
  }
}
