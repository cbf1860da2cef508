import {zodResolver} from '@hookform/resolvers/zod';
import {useController, useForm, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {z} from 'zod';

import {
  FormAmountField,
  FormSwitchRow,
  FormTextField,
  OptionTile,
  Row,
  useNumberRules,
  useTextRules,
} from '../../../components';
import {useMoney} from '../../../hooks/useMoney';
import {MAX_UNIT_PRICE} from '../../../models/limits';
import {formatAmountInput, parseAmount} from '../../../models/money';
import {isNameAvailable} from '../../../models/text';
import type {UnitLabel} from '../../../models/types';
import type {StockCountText, VariantValues} from '../productFormValues';
import {useStockCountRule} from '../useProductSchema';
import {FormSheet} from './FormSheet';
import {StockCountField} from './StockCountField';

interface VariantSheetProps {
  variant: VariantValues;
  otherVariants: VariantValues[];
  /** Undefined while the product has no valid price. */
  basePrice: number | undefined;
  unitLabel: UnitLabel;
  onSave(variant: VariantValues): void;
  /** Omit it for a new variant. */
  onRemove?(): void;
  onClose(): void;
}

/** The sign is a choice of its own, because the numeric keyboard of iOS has no minus. */
interface VariantFields {
  name: string;
  isCheaper: boolean;
  difference: string;
  tracksStock: boolean;
  stock: StockCountText;
}

function toPriceDelta(difference: number, isCheaper: boolean): number {
  return isCheaper && difference > 0 ? -difference : difference;
}

function useVariantForm({variant, otherVariants, basePrice, unitLabel}: VariantSheetProps) {
  const {t} = useTranslation();
  const {moneyFormat} = useMoney();
  const textRules = useTextRules();
  const numberRules = useNumberRules();
  const createStockCountRule = useStockCountRule();

  const createSchema = ({isCheaper, tracksStock}: VariantFields) =>
    z.object({
      name: textRules
        .name()
        .refine(name => isNameAvailable(name, otherVariants), t('products.variants.duplicateName')),
      isCheaper: z.boolean(),
      difference: numberRules
        .optionalAmount({minimum: -MAX_UNIT_PRICE, maximum: MAX_UNIT_PRICE})
        .transform(difference => toPriceDelta(difference ?? 0, isCheaper))
        .refine(
          delta => basePrice === undefined || basePrice + delta >= 0,
          t('products.variants.negativePrice'),
        )
        .refine(delta => (basePrice ?? 0) + delta <= MAX_UNIT_PRICE, t('errors.number.tooLarge')),
      tracksStock: z.boolean(),
      stock: createStockCountRule({id: variant.id, tracksStock}, unitLabel),
    });

  return useForm<VariantFields, unknown, z.output<ReturnType<typeof createSchema>>>({
    resolver: (values, context, options) =>
      zodResolver(createSchema(values))(values, context, options),
    defaultValues: {
      name: variant.name,
      isCheaper: variant.priceDelta < 0,
      difference:
        variant.priceDelta === 0
          ? ''
          : formatAmountInput(Math.abs(variant.priceDelta), moneyFormat),
      tracksStock: variant.tracksStock,
      stock: variant.stock,
    },
  });
}

export function VariantSheet(props: VariantSheetProps) {
  const {variant, basePrice, unitLabel, onSave, onRemove, onClose} = props;
  const {t} = useTranslation();
  const {moneyFormat, formatMoney} = useMoney();
  const {control, handleSubmit, getValues, formState} = useVariantForm(props);
  const {field: isCheaper} = useController({
    control,
    name: 'isCheaper',
    rules: {deps: 'difference'},
  });
  const stock = useController({control, name: 'stock'});
  const [differenceText, tracksStock] = useWatch({control, name: ['difference', 'tracksStock']});
  const priceDelta = toPriceDelta(
    parseAmount(differenceText, moneyFormat).value ?? 0,
    isCheaper.value,
  );

  return (
    <FormSheet
      title={t(onRemove ? 'products.variants.edit' : 'products.variants.add')}
      submitLabel={t('common.done')}
      hasChanges={formState.isDirty}
      removal={
        onRemove && {
          label: t('products.variants.remove'),
          title: t('products.variants.removeTitle', {name: variant.name}),
          message: t('products.variants.removeMessage'),
          onConfirm: onRemove,
        }
      }
      onSubmit={handleSubmit(({name, difference}) =>
        onSave({
          id: variant.id,
          name,
          priceDelta: difference,
          tracksStock,
          stock: getValues('stock'),
        }),
      )}
      onClose={onClose}>
      <FormTextField
        control={control}
        name="name"
        autoFocus={!onRemove}
        autoCapitalize="words"
        label={t('products.variants.name')}
        placeholder={t('products.variants.namePlaceholder')}
      />
      <Row gap={8} role="radiogroup">
        <OptionTile
          label={`+ ${t('products.variants.costsMore')}`}
          isSelected={!isCheaper.value}
          onPress={() => isCheaper.onChange(false)}
        />
        <OptionTile
          label={`− ${t('products.variants.costsLess')}`}
          isSelected={isCheaper.value}
          onPress={() => isCheaper.onChange(true)}
        />
      </Row>
      <FormAmountField
        control={control}
        name="difference"
        label={t('products.variants.priceDelta')}
        placeholder="0"
        hint={
          basePrice === undefined
            ? undefined
            : t('products.variants.sellsFor', {price: formatMoney(basePrice + priceDelta)})
        }
      />
      <FormSwitchRow
        control={control}
        name="tracksStock"
        title={t('products.variants.ownStock')}
        subtitle={t('products.variants.ownStockHint')}
        style={styles.switchRow}
      />
      {tracksStock && (
        <StockCountField
          field={stock.field}
          fieldState={stock.fieldState}
          label={t('products.variants.stock')}
          stockId={variant.id}
          unitLabel={unitLabel}
        />
      )}
    </FormSheet>
  );
}

const styles = StyleSheet.create({
  switchRow: {paddingHorizontal: 0, paddingVertical: 0},
});
