import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';

import {AppText, Card, Column, ListRow, ProductThumbnail, Touchable} from '../../../components';
import {useStyles} from '../../../context/ThemeContext';
import {selectLowStockProducts, selectStockLevels} from '../../../features/stock/selectors';
import {useAppSelector} from '../../../hooks/redux';
import {useStockText} from '../../../hooks/useStockText';
import {findLowestStock} from '../../../models/dashboard';
import type {Product} from '../../../models/types';
import {useAppNavigation} from '../../../navigation/useAppNavigation';
import {RADII, type Colors} from '../../../theme';

const MAX_TILE_COUNT = 8;

export function LowStockStrip() {
  const {t} = useTranslation();
  const styles = useStyles(createStyles);
  const {navigate} = useAppNavigation();
  const products = useAppSelector(selectLowStockProducts);
  const openLowStock = () => navigate('Products', {isLowStockOnly: true});
  if (products.length === 0) {
    return null;
  }
  return (
    <Card style={styles.card}>
      <ListRow
        icon="package-variant"
        tone="danger"
        title={t('records.home.lowStock', {count: products.length})}
        onPress={openLowStock}
      />
      <View>
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.strip}>
          {products.slice(0, MAX_TILE_COUNT).map(product => (
            <LowStockTile key={product.id} product={product} onPress={openLowStock} />
          ))}
        </ScrollView>
      </View>
    </Card>
  );
}

function LowStockTile({product, onPress}: {product: Product; onPress(): void}) {
  const styles = useStyles(createStyles);
  const formatStock = useStockText();
  const {name, quantityThousandths} = findLowestStock(product, useAppSelector(selectStockLevels));
  return (
    <Touchable onPress={() => onPress()} style={styles.tile}>
      <ProductThumbnail product={product} size={36} />
      <Column style={styles.tileText}>
        <AppText variant="secondaryStrong" numberOfLines={1}>
          {name}
        </AppText>
        <AppText variant="caption" color={quantityThousandths > 0 ? 'warning' : 'danger'}>
          {formatStock(quantityThousandths, product.unitLabel)}
        </AppText>
      </Column>
    </Touchable>
  );
}

const createStyles = (colors: Colors) =>
  StyleSheet.create({
    card: {gap: 0, padding: 0},
    strip: {gap: 8, paddingHorizontal: 16, paddingBottom: 16},
    tile: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: 8,
      padding: 8,
      paddingRight: 12,
      borderWidth: 1,
      borderRadius: RADII.field,
      borderColor: colors.border,
    },
    tileText: {maxWidth: 160},
  });
