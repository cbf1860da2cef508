import {FlashList} from '@shopify/flash-list';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {
  AmountText,
  AppText,
  Banner,
  Button,
  Card,
  Column,
  EmptyState,
  ErrorState,
  GroupItem,
  OfflineState,
  ProductThumbnail,
  Row,
  Screen,
  RowListSkeleton,
  StackHeader,
  ValueRow,
} from '../../components';
import {PagingFooter} from '../../components/PagingFooter';
import {selectStockLevels} from '../../features/stock/selectors';
import {useAppSelector} from '../../hooks/redux';
import {useMoney} from '../../hooks/useMoney';
import {useServerPaging} from '../../hooks/useServerPaging';
import type {Product} from '../../models/types';
import {useAppNavigation, useRouteParams} from '../../navigation/useAppNavigation';
import {useCanOpen} from '../../navigation/useCanOpen';
import {SCREEN_MARGIN} from '../../theme';
import {MovementRow} from './components/MovementRow';
import {TrackedProductScreen} from './components/TrackedProductScreen';
import {useStockMovements} from './useStockMovements';

function StockSummary({product, totalStock}: {product: Product; totalStock: number}) {
  const {t} = useTranslation();
  const {formatQuantity} = useMoney();
  const levels = useAppSelector(selectStockLevels);
  const getColor = (quantity: number) => (quantity < 0 ? 'danger' : 'text');
  return (
    <Card>
      <Row>
        <ProductThumbnail product={product} />
        <Column flex={1}>
          <AppText variant="label">{t('products.stock.inStock')}</AppText>
          <AmountText variant="title" color={getColor(totalStock)}>
            {formatQuantity(totalStock, product.unitLabel)}
          </AmountText>
        </Column>
      </Row>
      {product.variants
        .filter(variant => variant.tracksStock)
        .map(({id, name}) => (
          <ValueRow
            key={id}
            label={name}
            color={getColor(levels[id] ?? 0)}
            value={formatQuantity(levels[id] ?? 0, product.unitLabel)}
          />
        ))}
    </Card>
  );
}

function StockHistory({product}: {product: Product}) {
  const {t} = useTranslation();
  const {navigate} = useAppNavigation();
  const canOpen = useCanOpen();
  const {query, movements = [], totalStock, hasWaitingRows} = useStockMovements(product);
  const paging = useServerPaging(query);

  function renderEmptyState() {
    if (paging.status === 'loading') {
      return <RowListSkeleton />;
    }
    if (paging.status === 'offline') {
      return <OfflineState message={t('products.history.offline')} onRetry={paging.retry} />;
    }
    return paging.status === 'failed' ? (
      <ErrorState onRetry={paging.retry} />
    ) : (
      <EmptyState
        icon="history"
        title={t('products.history.emptyTitle')}
        message={t('products.history.emptyMessage')}
      />
    );
  }

  return (
    <Screen
      isScrollable={false}
      header={<StackHeader title={t('products.history.title')} subtitle={product.name} />}
      footer={
        canOpen('StockAdjust') && (
          <Button
            icon="plus-minus-variant"
            label={t('products.adjust.title')}
            onPress={() => navigate('StockAdjust', {productId: product.id})}
          />
        )
      }>
      <FlashList
        data={movements}
        keyExtractor={movement => movement.id}
        maintainVisibleContentPosition={{disabled: true}}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
        onEndReached={paging.loadMore}
        ListFooterComponentStyle={styles.footer}
        ListHeaderComponent={
          <Column gap={12} style={styles.header}>
            <StockSummary product={product} totalStock={totalStock} />
            {hasWaitingRows && movements.length > 0 && (
              <Banner icon="cloud-sync-outline" message={t('products.history.waiting')} />
            )}
          </Column>
        }
        ListEmptyComponent={renderEmptyState()}
        ListFooterComponent={
          movements.length > 0 ? (
            <PagingFooter paging={paging} offlineMessage={t('products.history.incomplete')} />
          ) : null
        }
        renderItem={({item, index}) => (
          <GroupItem isFirst={index === 0} isLast={index === movements.length - 1}>
            <MovementRow movement={item} product={product} />
          </GroupItem>
        )}
      />
    </Screen>
  );
}

export function StockHistoryScreen() {
  const {t} = useTranslation();
  const {productId} = useRouteParams<'StockHistory'>();
  return (
    <TrackedProductScreen
      title={t('products.history.title')}
      productId={productId}
      Content={StockHistory}
    />
  );
}

const styles = StyleSheet.create({
  list: {paddingHorizontal: SCREEN_MARGIN, paddingBottom: SCREEN_MARGIN},
  footer: {paddingTop: 12},
  header: {paddingTop: 4, paddingBottom: 12},
});
