import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {AppText, Column, OptionTile, Row} from '../../../../components';
import {selectStockLevels} from '../../../../features/stock/selectors';
import {useAppSelector} from '../../../../hooks/redux';
import {useMoney} from '../../../../hooks/useMoney';
import {useStockText} from '../../../../hooks/useStockText';
import {calculateUnitPrice} from '../../../../models/line';
import {listVariantChoices} from '../../../../models/productOptions';
import type {Product, Variant} from '../../../../models/types';

interface VariantPickerProps {
  product: Product;
  selectedVariant: Variant | undefined;
  onSelect(variant: Variant | undefined): void;
}

export function VariantPicker({product, selectedVariant, onSelect}: VariantPickerProps) {
  const {t} = useTranslation();
  const {formatAmount} = useMoney();
  const formatStock = useStockText();
  const stockLevels = useAppSelector(selectStockLevels);

  function getCaption(variant: Variant | undefined): string {
    const price = formatAmount(calculateUnitPrice(product, {variant}));
    const stock = variant?.tracksStock ? (stockLevels[variant.id] ?? 0) : Infinity;
    return stock <= product.lowStockThousandths
      ? `${price}\n${formatStock(stock, product.unitLabel)}`
      : price;
  }

  return (
    <Column gap={8}>
      <AppText variant="label">{t('selling.cashier.variant')}</AppText>
      <Row role="radiogroup" isWrapping gap={8}>
        {listVariantChoices(product).map(variant => (
          <OptionTile
            key={variant?.id ?? product.id}
            label={variant?.name ?? t('selling.cashier.standardVariant')}
            caption={getCaption(variant)}
            isSelected={variant?.id === selectedVariant?.id}
            onPress={() => onSelect(variant)}
            style={styles.tile}
          />
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  tile: {minWidth: '30%'},
});
