import {useController, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {Banner, Button, Card, FormQuantityField, FormSwitchRow, Row} from '../../../components';
import {listStockIds} from '../../../models/stock';
import type {Product} from '../../../models/types';
import {useAppNavigation} from '../../../navigation/useAppNavigation';
import {useCanOpen} from '../../../navigation/useCanOpen';
import type {ProductForm} from '../useProductForm';
import {StockCountField} from './StockCountField';

interface StockSectionProps {
  form: ProductForm;
  productId: string;
  storedProduct: Product | undefined;
}

export function StockSection({form: {control}, productId, storedProduct}: StockSectionProps) {
  const {t} = useTranslation();
  const {navigate} = useAppNavigation();
  const canOpen = useCanOpen();
  const [tracksStock, unitLabel, variants] = useWatch({
    control,
    name: ['tracksStock', 'unitLabel', 'variants'],
  });
  const stock = useController({control, name: 'stock'});
  const hasStock = tracksStock || variants.some(variant => variant.tracksStock);
  const hasStoredStock = storedProduct !== undefined && listStockIds(storedProduct).length > 0;

  return (
    <>
      {storedProduct && storedProduct.unitLabel !== unitLabel && (
        <Banner message={t('products.form.unitChanged', {unit: unitLabel})} />
      )}
      <Card style={styles.card}>
        <FormSwitchRow control={control} name="tracksStock" title={t('products.stock.track')} />
        {hasStock && (
          <Row align="flex-start" style={styles.fields}>
            {tracksStock && (
              <StockCountField
                field={stock.field}
                fieldState={stock.fieldState}
                flex={1}
                label={t('products.stock.inStock')}
                stockId={productId}
                unitLabel={unitLabel}
              />
            )}
            <FormQuantityField
              control={control}
              name="lowStock"
              flex={1}
              label={t('products.stock.warnAt')}
              hint={tracksStock ? undefined : t('products.stock.variantsOnly')}
              placeholder="0"
              unitLabel={unitLabel}
            />
          </Row>
        )}
        {hasStock && hasStoredStock && (
          <Row align="stretch" style={styles.fields}>
            {canOpen('StockAdjust') && (
              <Button
                flex={1}
                variant="tinted"
                size="small"
                label={t('products.adjust.title')}
                onPress={() => navigate('StockAdjust', {productId})}
              />
            )}
            <Button
              flex={1}
              variant="neutral"
              size="small"
              label={t('products.history.title')}
              onPress={() => navigate('StockHistory', {productId})}
            />
          </Row>
        )}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: {gap: 0, padding: 0},
  fields: {paddingHorizontal: 16, paddingBottom: 14},
});
