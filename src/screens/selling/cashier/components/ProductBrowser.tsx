import {useCallback, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';

import {Chip, ChipRow, NoResultsState} from '../../../../components';
import {
  selectCategories,
  selectMatchingProducts,
  selectModifierGroupsById,
} from '../../../../features/catalog/selectors';
import {useAppSelector} from '../../../../hooks/redux';
import {listModifierGroups} from '../../../../models/productOptions';
import {isMeasured} from '../../../../models/quantity';
import type {Category, Product} from '../../../../models/types';
import {SCREEN_MARGIN} from '../../../../theme';
import {CART_BAR_CLEARANCE} from '../../cart/CartBar';
import {CustomAmountSheet} from '../../cart/CustomAmountSheet';
import {useAddProduct} from '../useAddProduct';
import {EmptyMenu} from './EmptyMenu';
import {ProductGrid} from './ProductGrid';
import {ProductSheet} from './ProductSheet';

interface ProductBrowserProps {
  /** Undefined while the search field is closed. A search covers every category. */
  search: string | undefined;
  onCloseSearch(): void;
}

/** Follows the order of the tabs, with uncategorized products last. The sort is stable. */
function sortByCategory(products: Product[], categories: Category[]): Product[] {
  const indexById = new Map(categories.map(({id}, index) => [id, index]));
  const getIndex = ({categoryId = ''}: Product) => indexById.get(categoryId) ?? categories.length;
  return [...products].sort((a, b) => getIndex(a) - getIndex(b));
}

/** The category tabs, the grid, and the sheets that its tiles open. */
export function ProductBrowser({search, onCloseSearch}: ProductBrowserProps) {
  const {t} = useTranslation();
  const addProduct = useAddProduct();
  const categories = useAppSelector(selectCategories);
  const modifierGroupsById = useAppSelector(selectModifierGroupsById);
  const [selectedCategoryId, setSelectedCategoryId] = useState<string>();
  const [sheetProduct, setSheetProduct] = useState<Product>();
  const [isCustomAmountOpen, setIsCustomAmountOpen] = useState(false);
  const isSearching = search !== undefined;
  const categoryId = isSearching
    ? undefined
    : categories.find(({id}) => id === selectedCategoryId)?.id;
  const matchingProducts = useAppSelector(state =>
    selectMatchingProducts(state, search ?? '', categoryId),
  );
  const products = useMemo(
    () => sortByCategory(matchingProducts, categories),
    [categories, matchingProducts],
  );
  const openCustomAmount = useCallback(() => setIsCustomAmountOpen(true), []);

  const chooseProduct = useCallback(
    (product: Product) => {
      const optionCount =
        product.variants.length + listModifierGroups(product, modifierGroupsById).length;
      if (optionCount > 0 || isMeasured(product.unitLabel)) {
        setSheetProduct(product);
      } else {
        void addProduct(product);
      }
    },
    [addProduct, modifierGroupsById],
  );

  function renderEmptyState() {
    if (search) {
      return <NoResultsState query={search} onClear={onCloseSearch} />;
    }
    return categoryId ? (
      <NoResultsState onClear={() => setSelectedCategoryId(undefined)} />
    ) : (
      <EmptyMenu onCustomAmountPress={openCustomAmount} />
    );
  }

  return (
    <>
      {!isSearching && categories.length > 0 && (
        <ChipRow>
          <Chip
            label={t('common.all')}
            isSelected={!categoryId}
            onPress={() => setSelectedCategoryId(undefined)}
          />
          {categories.map(({id, name}) => (
            <Chip
              key={id}
              label={name}
              isSelected={id === categoryId}
              onPress={() => setSelectedCategoryId(id)}
            />
          ))}
        </ChipRow>
      )}
      {products.length > 0 ? (
        <ProductGrid
          filterKey={`${categoryId}/${search}`}
          products={products}
          onProductPress={chooseProduct}
          onProductLongPress={setSheetProduct}
          onCustomAmountPress={openCustomAmount}
        />
      ) : (
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.empty}>
          {renderEmptyState()}
        </ScrollView>
      )}
      {sheetProduct && (
        <ProductSheet product={sheetProduct} onClose={() => setSheetProduct(undefined)} />
      )}
      {isCustomAmountOpen && <CustomAmountSheet onClose={() => setIsCustomAmountOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  empty: {flexGrow: 1, paddingHorizontal: SCREEN_MARGIN, paddingBottom: CART_BAR_CLEARANCE},
});
