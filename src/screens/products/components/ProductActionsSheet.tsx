import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {ListRow, ProductThumbnail, RowGroup, Sheet} from '../../../components';
import {usePermission} from '../../../hooks/redux';
import {listStockIds} from '../../../models/stock';
import type {Product} from '../../../models/types';
import {useAppNavigation, type RouteTarget} from '../../../navigation/useAppNavigation';
import {useProductText} from '../useProductText';
import {DeleteProductSheet} from './DeleteProductSheet';
import {ProfitLine} from './ProfitLine';
import {StockBadge} from './StockBadge';

/** Offers a row's actions without the swipe gesture. It is open while it is mounted. */
export function ProductActionsSheet({product, onClose}: {product: Product; onClose(): void}) {
  const {t} = useTranslation();
  const {navigate} = useAppNavigation();
  const {formatUnitPrice} = useProductText();
  const canEditProducts = usePermission('canEditProducts');
  const canEditStock = usePermission('canEditStock');
  const canViewReports = usePermission('canViewReports');
  const [isDeleting, setIsDeleting] = useState(false);
  const {id: productId, name, price, cost, unitLabel} = product;

  function openRoute(...target: RouteTarget) {
    onClose();
    navigate(...target);
  }

  return (
    <Sheet
      isOpen
      title={name}
      subtitle={formatUnitPrice(price, unitLabel)}
      leading={<ProductThumbnail product={product} size={48} />}
      onClose={onClose}>
      {(canEditProducts || canViewReports) && (
        <ProfitLine price={price} cost={cost} unitLabel={unitLabel} />
      )}
      <RowGroup>
        {canEditStock && listStockIds(product).length > 0 && (
          <ListRow
            icon="plus-minus-variant"
            title={t('products.adjust.title')}
            trailing={<StockBadge product={product} />}
            hasChevron
            onPress={() => openRoute('StockAdjust', {productId})}
          />
        )}
        {listStockIds(product).length > 0 && (
          <ListRow
            icon="history"
            title={t('products.history.title')}
            onPress={() => openRoute('StockHistory', {productId})}
          />
        )}
        {!canEditProducts && listStockIds(product).length === 0 && (
          <ListRow
            icon="package-variant"
            tone="neutral"
            title={t('products.stock.untrackedTitle')}
          />
        )}
        {canEditProducts && (
          <ListRow
            icon="pencil-outline"
            title={t('products.actions.edit')}
            onPress={() => openRoute('ProductEdit', {productId})}
          />
        )}
        {canEditProducts && (
          <ListRow
            icon="content-copy"
            title={t('products.actions.duplicate')}
            onPress={() => openRoute('ProductEdit', {productId, isCopy: true})}
          />
        )}
        {canEditProducts && (
          <ListRow
            icon="trash-can-outline"
            tone="danger"
            title={t('products.deletion.action')}
            hasChevron={false}
            onPress={() => setIsDeleting(true)}
          />
        )}
      </RowGroup>
      <DeleteProductSheet
        product={isDeleting ? product : undefined}
        onClose={() => setIsDeleting(false)}
      />
    </Sheet>
  );
}
