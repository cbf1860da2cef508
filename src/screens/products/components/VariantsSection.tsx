import {Fragment, useState} from 'react';
import {useController, useFormState, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {Divider, FieldError, ListRow, showToast} from '../../../components';
import {useServices} from '../../../context/ServicesContext';
import {selectStockLevels} from '../../../features/stock/selectors';
import {useAppSelector} from '../../../hooks/redux';
import {useMoney} from '../../../hooks/useMoney';
import {MAX_VARIANTS_PER_PRODUCT} from '../../../models/limits';
import {parseAmount} from '../../../models/money';
import type {VariantValues} from '../productFormValues';
import type {ProductForm} from '../useProductForm';
import {SectionCard} from './SectionCard';
import {VariantSheet} from './VariantSheet';

export function VariantsSection({form: {control}}: {form: ProductForm}) {
  const {t} = useTranslation();
  const {random} = useServices();
  const {moneyFormat, formatMoney, formatQuantity} = useMoney();
  const levels = useAppSelector(selectStockLevels);
  const [priceText, unitLabel] = useWatch({control, name: ['price', 'unitLabel']});
  const {value: variants, onChange} = useController({control, name: 'variants'}).field;
  const {errors} = useFormState({control, name: 'variants'});
  const [openVariant, setOpenVariant] = useState<VariantValues>();
  const basePrice = parseAmount(priceText, moneyFormat).value;
  const otherVariants = variants.filter(variant => variant.id !== openVariant?.id);
  const isNew = otherVariants.length === variants.length;

  function addVariant() {
    if (variants.length < MAX_VARIANTS_PER_PRODUCT) {
      setOpenVariant({
        id: random.createUuid(),
        name: '',
        priceDelta: 0,
        tracksStock: false,
        stock: null,
      });
    } else {
      showToast('error', t('errors.action.variantLimit'));
    }
  }

  function applyVariants(nextVariants: VariantValues[]) {
    onChange(nextVariants);
    setOpenVariant(undefined);
  }

  function describeVariant({id, priceDelta, tracksStock, stock}: VariantValues): string {
    const price =
      basePrice === undefined
        ? `${priceDelta < 0 ? '' : '+'}${formatMoney(priceDelta)}`
        : formatMoney(basePrice + priceDelta);
    const quantity = stock?.trim() || formatQuantity(levels[id] ?? 0);
    return tracksStock ? `${price} · ${quantity} ${unitLabel}` : price;
  }

  return (
    <>
      <SectionCard
        title={t('products.variants.title')}
        addLabel={t('products.variants.add')}
        onAdd={addVariant}
        hint={variants.length === 0 ? t('products.variants.hint') : undefined}>
        {variants.map((variant, index) => {
          const error = errors.variants?.[index]?.message;
          return (
            <Fragment key={variant.id}>
              <Divider />
              <ListRow
                title={variant.name}
                subtitle={error && <FieldError message={error} />}
                value={describeVariant(variant)}
                onPress={() => setOpenVariant(variant)}
                style={styles.row}
              />
            </Fragment>
          );
        })}
      </SectionCard>
      {openVariant && (
        <VariantSheet
          variant={openVariant}
          otherVariants={otherVariants}
          basePrice={basePrice}
          unitLabel={unitLabel}
          onSave={saved =>
            applyVariants(
              isNew
                ? [...variants, saved]
                : variants.map(variant => (variant.id === saved.id ? saved : variant)),
            )
          }
          onRemove={isNew ? undefined : () => applyVariants(otherVariants)}
          onClose={() => setOpenVariant(undefined)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: {minHeight: 48, paddingHorizontal: 0},
});
