import {FlashList, type FlashListRef} from '@shopify/flash-list';
import {memo, useCallback, useEffect, useMemo, useRef} from 'react';
import {StyleSheet} from 'react-native';

import {useLayout} from '../../../../hooks/useLayout';
import type {Product} from '../../../../models/types';
import {SCREEN_MARGIN} from '../../../../theme';
import {CART_BAR_CLEARANCE} from '../../cart/CartBar';
import {CART_PANEL_WIDTH} from '../../cart/CartPanel';
import {CustomAmountTile} from './CustomAmountTile';
import {ProductTile} from './ProductTile';
import {TILE_GAP} from './Tile';

const MIN_COLUMN_COUNT = 3;
const PREFERRED_COLUMN_WIDTH = 124;
const CUSTOM_AMOUNT_ITEM = 'customAmount';

type GridItem = Product | typeof CUSTOM_AMOUNT_ITEM;

interface ProductGridProps {
  /** The grid scrolls to its top when this changes. */
  filterKey: string;
  products: Product[];
  onProductPress(product: Product): void;
  onProductLongPress(product: Product): void;
  onCustomAmountPress(): void;
}

const getItemKey = (item: GridItem) => (item === CUSTOM_AMOUNT_ITEM ? item : item.id);
const getItemType = (item: GridItem) => (item === CUSTOM_AMOUNT_ITEM ? item : 'product');

export const ProductGrid = memo(function ProductGridContent({
  filterKey,
  products,
  onProductPress,
  onProductLongPress,
  onCustomAmountPress,
}: ProductGridProps) {
  const {width, isTablet} = useLayout();
  const gridWidth = isTablet ? width - CART_PANEL_WIDTH : width;
  const items = useMemo<GridItem[]>(() => [...products, CUSTOM_AMOUNT_ITEM], [products]);
  const listRef = useRef<FlashListRef<GridItem>>(null);

  useEffect(() => {
    listRef.current?.scrollToOffset({offset: 0, animated: false});
  }, [filterKey]);

  const renderItem = useCallback(
    ({item}: {item: GridItem}) =>
      item === CUSTOM_AMOUNT_ITEM ? (
        <CustomAmountTile onPress={onCustomAmountPress} />
      ) : (
        <ProductTile product={item} onPress={onProductPress} onLongPress={onProductLongPress} />
      ),
    [onCustomAmountPress, onProductLongPress, onProductPress],
  );

  return (
    <FlashList
      ref={listRef}
      data={items}
      numColumns={Math.max(MIN_COLUMN_COUNT, Math.floor(gridWidth / PREFERRED_COLUMN_WIDTH))}
      renderItem={renderItem}
      keyExtractor={getItemKey}
      getItemType={getItemType}
      maintainVisibleContentPosition={{disabled: true}}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    />
  );
});

const styles = StyleSheet.create({
  content: {
    paddingHorizontal: SCREEN_MARGIN - TILE_GAP / 2,
    paddingTop: 2,
    paddingBottom: CART_BAR_CLEARANCE,
  },
});
