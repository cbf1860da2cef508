import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {
  AppText,
  Badge,
  Column,
  Icon,
  ProductThumbnail,
  Row,
  SwipeActions,
  SwitchTrack,
  Touchable,
  type SwipeAction,
} from '../../../components';
import {usePermission} from '../../../hooks/redux';
import {useLayout} from '../../../hooks/useLayout';
import {listStockIds} from '../../../models/stock';
import type {Product} from '../../../models/types';
import {useAppNavigation} from '../../../navigation/useAppNavigation';
import {MIN_TOUCH_SIZE} from '../../../theme';
import {useProductText} from '../useProductText';
import {useSoldOutToggle} from '../useSoldOutToggle';
import {StockBadge} from './StockBadge';

export interface ProductRowHandlers {
  onOpenActions(productId: string): void;
  onDelete(productId: string): void;
}

function useSwipeActions(
  product: Product,
  onDelete: ProductRowHandlers['onDelete'],
): SwipeAction[] {
  const {t} = useTranslation();
  const {navigate} = useAppNavigation();
  const toggleSoldOut = useSoldOutToggle();
  const canEditProducts = usePermission('canEditProducts');
  const canEditStock = usePermission('canEditStock');
  const actions: SwipeAction[] = [];
  if (canEditStock && listStockIds(product).length > 0) {
    actions.push({
      label: t('products.actions.stock'),
      icon: 'plus-minus-variant',
      tone: 'primary',
      onPress: () => navigate('StockAdjust', {productId: product.id}),
    });
  }
  if (canEditProducts) {
    const onPress = () => toggleSoldOut(product);
    actions.push(
      product.isSoldOut
        ? {
            label: t('products.actions.restore'),
            icon: 'check-circle-outline',
            tone: 'success',
            onPress,
          }
        : {label: t('products.soldOut'), icon: 'food-off-outline', tone: 'warning', onPress},
      {
        label: t('common.delete'),
        icon: 'trash-can-outline',
        tone: 'danger',
        onPress: () => onDelete(product.id),
      },
    );
  }
  return actions;
}

export const ProductRow = memo(function ProductRowContent({
  product,
  onOpenActions,
  onDelete,
}: ProductRowHandlers & {product: Product}) {
  const {t} = useTranslation();
  const {navigate} = useAppNavigation();
  const {formatUnitPrice} = useProductText();
  const {isNarrow} = useLayout();
  const toggleSoldOut = useSoldOutToggle();
  const canEditProducts = usePermission('canEditProducts');
  const swipeActions = useSwipeActions(product, onDelete);
  const {id, name, variants, isSoldOut} = product;
  const price = formatUnitPrice(product.price, product.unitLabel);
  const status = isSoldOut ? (
    <Badge tone="neutral" icon="food-off-outline" label={t('products.soldOut')} />
  ) : (
    <StockBadge product={product} />
  );

  return (
    <SwipeActions resetKey={id} actions={swipeActions}>
      <Row gap={0} align="stretch">
        <Touchable
          onPress={() =>
            canEditProducts ? navigate('ProductEdit', {productId: id}) : onOpenActions(id)
          }
          onLongPress={() => onOpenActions(id)}
          style={styles.main}>
          <ProductThumbnail
            product={product}
            size={isNarrow ? 40 : 48}
            style={isSoldOut && styles.dimmed}
          />
          <Column flex={1} gap={2} align="flex-start">
            <AppText variant="bodyStrong" numberOfLines={3}>
              {name}
            </AppText>
            <Row gap={2} isWrapping>
              <AppText variant="secondary" style={styles.price}>
                {variants.length > 0
                  ? `${price} · ${t('products.list.variantCount', {count: variants.length})}`
                  : price}
              </AppText>
              {status}
            </Row>
          </Column>
        </Touchable>
        {canEditProducts && (
          <Touchable
            role="switch"
            aria-label={t('products.actions.onSale', {name})}
            aria-checked={!isSoldOut}
            onPress={() => toggleSoldOut(product)}
            style={styles.onSale}>
            <SwitchTrack isOn={!isSoldOut} />
          </Touchable>
        )}
        <Touchable
          aria-label={t('products.actions.open', {name})}
          onPress={() => onOpenActions(id)}
          style={styles.actions}>
          <Icon name="dots-vertical" size={20} color="textSecondary" />
        </Touchable>
      </Row>
    </SwipeActions>
  );
});

const styles = StyleSheet.create({
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingLeft: 14,
    paddingVertical: 12,
  },
  dimmed: {opacity: 0.45},
  price: {marginRight: 8},
  onSale: {justifyContent: 'center', paddingLeft: 6},
  actions: {width: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center'},
});
