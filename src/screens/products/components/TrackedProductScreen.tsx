import type {ComponentType} from 'react';
import {useTranslation} from 'react-i18next';

import {Button, EmptyState, Screen, StackHeader} from '../../../components';
import {selectProductsById} from '../../../features/catalog/selectors';
import {useAppSelector} from '../../../hooks/redux';
import {listStockIds} from '../../../models/stock';
import type {Product} from '../../../models/types';
import {useAppNavigation} from '../../../navigation/useAppNavigation';

interface TrackedProductScreenProps {
  title: string;
  productId: string;
  Content: ComponentType<{product: Product}>;
}

/** Shows `Content` while the product exists and tracks stock. Another phone can end either. */
export function TrackedProductScreen({title, productId, Content}: TrackedProductScreenProps) {
  const {t} = useTranslation();
  const {goBack} = useAppNavigation();
  const product = useAppSelector(state => selectProductsById(state)[productId]);
  if (product && listStockIds(product).length > 0) {
    return <Content product={product} />;
  }
  return (
    <Screen header={<StackHeader title={title} subtitle={product?.name} />}>
      <EmptyState
        icon="package-variant"
        title={t(product ? 'products.stock.untrackedTitle' : 'products.stock.missingTitle')}
        message={product && t('products.stock.untrackedMessage')}>
        <Button variant="tinted" label={t('common.close')} onPress={goBack} />
      </EmptyState>
    </Screen>
  );
}
