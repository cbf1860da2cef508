import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {
  Button,
  Column,
  EmptyState,
  FloatingButton,
  IconButton,
  NoResultsState,
  Screen,
  SearchField,
  TabHeader,
} from '../../components';
import {selectProducts, selectProductsById} from '../../features/catalog/selectors';
import {useAppSelector, usePermission} from '../../hooks/redux';
import {useAppNavigation} from '../../navigation/useAppNavigation';
import {useCanOpen} from '../../navigation/useCanOpen';
import {SCREEN_MARGIN} from '../../theme';
import {DeleteProductSheet} from './components/DeleteProductSheet';
import {ManageMenuSheet} from './components/ManageMenuSheet';
import {ProductActionsSheet} from './components/ProductActionsSheet';
import {ProductFilterChips} from './components/ProductFilterChips';
import {ProductList} from './components/ProductList';
import {useProductFilter} from './useProductFilter';

function NoProductsState() {
  const {t} = useTranslation();
  const {navigate} = useAppNavigation();
  const canOpen = useCanOpen();
  const canEditProducts = usePermission('canEditProducts');
  return (
    <EmptyState
      title={t('products.list.emptyTitle')}
      message={t(canEditProducts ? 'products.list.emptyMessage' : 'products.list.emptyReadOnly')}>
      {canEditProducts && (
        <Button
          icon="plus"
          label={t('products.list.addFirst')}
          onPress={() => navigate('ProductEdit')}
        />
      )}
      {canOpen('MenuImport') && (
        <Button
          variant="tinted"
          icon="file-import-outline"
          label={t('products.list.importMenu')}
          onPress={() => navigate('MenuImport')}
        />
      )}
    </EmptyState>
  );
}

export function ProductsScreen() {
  const {t} = useTranslation();
  const {navigate} = useAppNavigation();
  const canEditProducts = usePermission('canEditProducts');
  const productCount = useAppSelector(state => selectProducts(state).length);
  const productsById = useAppSelector(selectProductsById);
  const {products, search, setSearch, filter, setFilter, clearFilters} = useProductFilter();
  const [isManageSheetOpen, setIsManageSheetOpen] = useState(false);
  const [actionsProductId, setActionsProductId] = useState('');
  const [deletionProductId, setDeletionProductId] = useState('');
  const actionsProduct = productsById[actionsProductId];
  const hasProducts = productCount > 0;

  const noMatchState =
    filter.kind === 'lowStock' && search === '' ? (
      <EmptyState
        icon="check-circle-outline"
        iconColor="success"
        title={t('products.list.noLowStockTitle')}
        message={t('products.list.noLowStockMessage')}
      />
    ) : (
      <NoResultsState query={search.trim()} onClear={clearFilters} />
    );

  return (
    <Screen
      isFullWidth
      isScrollable={!hasProducts}
      header={
        <TabHeader
          title={t('common.tabs.Products')}
          subtitle={t('products.productCount', {count: productCount})}
          actions={
            canEditProducts && (
              <IconButton
                icon="playlist-edit"
                label={t('products.list.manage')}
                onPress={() => setIsManageSheetOpen(true)}
              />
            )
          }
        />
      }
      overlay={
        canEditProducts &&
        products.length > 0 && (
          <FloatingButton label={t('products.list.add')} onPress={() => navigate('ProductEdit')} />
        )
      }>
      {hasProducts ? (
        <>
          <Column gap={12} style={styles.filters}>
            <SearchField
              label={t('products.list.search')}
              value={search}
              onChangeText={setSearch}
            />
            <ProductFilterChips filter={filter} onChange={setFilter} />
          </Column>
          <ProductList
            queryKey={`${filter.categoryId ?? filter.kind}/${search}`}
            products={products}
            emptyState={noMatchState}
            onOpenActions={setActionsProductId}
            onDelete={setDeletionProductId}
          />
        </>
      ) : (
        <NoProductsState />
      )}
      <ManageMenuSheet isOpen={isManageSheetOpen} onClose={() => setIsManageSheetOpen(false)} />
      {actionsProduct && (
        <ProductActionsSheet product={actionsProduct} onClose={() => setActionsProductId('')} />
      )}
      <DeleteProductSheet
        product={productsById[deletionProductId]}
        onClose={() => setDeletionProductId('')}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  filters: {paddingHorizontal: SCREEN_MARGIN, paddingBottom: 12},
});
