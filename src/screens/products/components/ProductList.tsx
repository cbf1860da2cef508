import {FlashList, type FlashListRef} from '@shopify/flash-list';
import {useEffect, useRef, type ReactElement} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';

import {FLOATING_BUTTON_CLEARANCE, GroupItem} from '../../../components';
import {useLayout} from '../../../hooks/useLayout';
import type {Product} from '../../../models/types';
import {SCREEN_MARGIN} from '../../../theme';
import {ProductRow, type ProductRowHandlers} from './ProductRow';

const CARD_MARGIN = 4;

interface ProductListProps extends ProductRowHandlers {
  products: Product[];
  /** The list returns to its top when this changes. */
  queryKey: string;
  emptyState: ReactElement;
}

/** One grouped card on a phone, and two columns of cards on a tablet. */
export function ProductList({products, queryKey, emptyState, ...handlers}: ProductListProps) {
  const {isTablet} = useLayout();
  const columnCount = isTablet ? 2 : 1;
  const listRef = useRef<FlashListRef<Product>>(null);

  useEffect(() => {
    listRef.current?.scrollToOffset({offset: 0, animated: false});
  }, [queryKey]);

  if (products.length === 0) {
    return (
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.empty}>
        {emptyState}
      </ScrollView>
    );
  }
  return (
    <FlashList
      // A list that changes its column count in place keeps the old row heights.
      key={columnCount}
      ref={listRef}
      data={products}
      numColumns={columnCount}
      keyExtractor={product => product.id}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={{disabled: true}}
      contentContainerStyle={isTablet ? styles.grid : styles.list}
      renderItem={({item, index}) => (
        <View style={isTablet && styles.card}>
          <GroupItem
            isFirst={isTablet || index === 0}
            isLast={isTablet || index === products.length - 1}>
            <ProductRow product={item} {...handlers} />
          </GroupItem>
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  empty: {flexGrow: 1, paddingHorizontal: SCREEN_MARGIN},
  list: {paddingHorizontal: SCREEN_MARGIN, paddingBottom: FLOATING_BUTTON_CLEARANCE},
  grid: {paddingHorizontal: SCREEN_MARGIN - CARD_MARGIN, paddingBottom: FLOATING_BUTTON_CLEARANCE},
  card: {paddingHorizontal: CARD_MARGIN, paddingBottom: 2 * CARD_MARGIN},
});
