import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {AppText, ProductThumbnail} from '../../../../components';
import {useStyles} from '../../../../context/ThemeContext';
import {selectProductCountInCart} from '../../../../features/cart/selectors';
import {selectStockLevels} from '../../../../features/stock/selectors';
import {useAppSelector} from '../../../../hooks/redux';
import {useMoney} from '../../../../hooks/useMoney';
import {useStockText} from '../../../../hooks/useStockText';
import {findLowTotalStock, getLowestPrice} from '../../../../models/productOptions';
import {isMeasured} from '../../../../models/quantity';
import type {Product} from '../../../../models/types';
import {RADII, type Colors} from '../../../../theme';
import {PopIn} from '../../components/PopIn';
import {Tile, useTilePictureHeight} from './Tile';

interface ProductTileProps {
  product: Product;
  onPress(product: Product): void;
  onLongPress(product: Product): void;
}

/** It selects its own count and stock, so that a tap renders no other tile. */
export const ProductTile = memo(function ProductTileContent({
  product,
  onPress,
  onLongPress,
}: ProductTileProps) {
  const {t} = useTranslation();
  const styles = useStyles(createStyles);
  const pictureHeight = useTilePictureHeight();
  const {formatAmount} = useMoney();
  const formatStock = useStockText();
  const count = useAppSelector(state => selectProductCountInCart(state, product.id));
  const lowStock = useAppSelector(state => findLowTotalStock(product, selectStockLevels(state)));
  const {name, unitLabel, isSoldOut} = product;
  const price =
    formatAmount(getLowestPrice(product)) + (isMeasured(unitLabel) ? `/${unitLabel}` : '');
  const stockText = lowStock === undefined ? undefined : formatStock(lowStock, unitLabel);
  const status = isSoldOut ? t('selling.cashier.soldOut') : stockText;
  const isStatusSevere = isSoldOut || (lowStock ?? 0) <= 0;
  const countText = count > 0 && t('selling.cashier.inCart', {quantity: count});

  return (
    <Tile
      name={name}
      caption={price}
      aria-label={[name, price, status, countText].filter(Boolean).join(', ')}
      disabled={isSoldOut}
      isHighlighted={count > 0}
      onPress={() => onPress(product)}
      onLongPress={() => onLongPress(product)}>
      <ProductThumbnail
        product={product}
        size={pictureHeight}
        style={[styles.picture, isSoldOut && styles.soldOut]}
      />
      {status ? (
        <View style={styles.status}>
          <AppText
            variant="caption"
            color={isStatusSevere ? 'danger' : 'warning'}
            numberOfLines={1}
            maxFontSizeMultiplier={1.2}>
            {status}
          </AppText>
        </View>
      ) : null}
      {count > 0 && (
        <PopIn key={count} style={styles.count}>
          <AppText aria-hidden variant="control" color="onPrimary" allowFontScaling={false}>
            {count}
          </AppText>
        </PopIn>
      )}
    </Tile>
  );
});

const createStyles = (colors: Colors) =>
  StyleSheet.create({
    picture: {width: '100%'},
    soldOut: {opacity: 0.35},
    status: {
      position: 'absolute',
      left: 3,
      bottom: 3,
      maxWidth: '94%',
      paddingHorizontal: 6,
      paddingVertical: 1,
      borderRadius: RADII.pill,
      backgroundColor: colors.surface,
    },
    count: {
      position: 'absolute',
      top: 4,
      right: 4,
      minWidth: 26,
      height: 26,
      alignItems: 'center',
      justifyContent: 'center',
      paddingHorizontal: 6,
      borderRadius: RADII.pill,
      backgroundColor: colors.primary,
    },
  });
