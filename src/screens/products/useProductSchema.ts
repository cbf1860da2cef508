import {useTranslation} from 'react-i18next';
import {z} from 'zod';

import {useNumberRules, useTextRules} from '../../components';
import {selectStockLevels} from '../../features/stock/selectors';
import {useMoneyFormat, useReduxStore} from '../../hooks/redux';
import {MAX_UNIT_PRICE} from '../../models/limits';
import {parseAmount} from '../../models/money';
import {isMeasured, THOUSANDTHS_PER_UNIT} from '../../models/quantity';
import type {UnitLabel, UnitType} from '../../models/types';
import type {Appearance, ProductFormValues, VariantValues} from './productFormValues';

/** Returns a function that builds the rule of a `StockCountText`. It outputs undefined unless edited. */
export function useStockCountRule() {
  const {t} = useTranslation();
  const reduxStore = useReduxStore();
  const {optionalQuantity} = useNumberRules();

  return function createStockCountRule(
    owner: {id: string; tracksStock: boolean},
    unitLabel: UnitLabel,
  ) {
    const level = selectStockLevels(reduxStore.getState())[owner.id] ?? 0;
    // A level such as 2.75 kg needs a new count when the product becomes one sold by the piece.
    const isLevelValid = isMeasured(unitLabel) || level % THOUSANDTHS_PER_UNIT === 0;
    return z
      .string()
      .nullable()
      .transform(text => (owner.tracksStock ? (text ?? '') : ''))
      .pipe(optionalQuantity(unitLabel))
      .refine(
        count => count !== undefined || isLevelValid || !owner.tracksStock,
        t('errors.number.notWhole'),
      );
  };
}

/** Returns a function that builds the schema for `values`, whose unit, price and switches decide the rules. */
export function useProductSchema(productId: string) {
  const {t} = useTranslation();
  const moneyFormat = useMoneyFormat();
  const textRules = useTextRules();
  const numberRules = useNumberRules();
  const createStockCountRule = useStockCountRule();

  return function createSchema(values: ProductFormValues) {
    const {unitLabel, tracksStock, variants} = values;
    const price = parseAmount(values.price, moneyFormat).value;
    const hasThreshold = tracksStock || variants.some(variant => variant.tracksStock);
    const thresholdRule = numberRules.optionalQuantity(unitLabel);
    const priceDeltaRule = z
      .number()
      .refine(
        delta => price === undefined || price + delta >= 0,
        t('products.variants.negativePrice'),
      )
      .refine(
        delta => price === undefined || price + delta <= MAX_UNIT_PRICE,
        t('errors.number.tooLarge'),
      );

    const variantRule = z.custom<VariantValues>().transform((variant, context) => {
      const result = z
        .object({priceDelta: priceDeltaRule, stock: createStockCountRule(variant, unitLabel)})
        .safeParse(variant);
      result.error?.issues.forEach(issue => context.addIssue(issue.message));
      return {...variant, stock: result.data?.stock};
    });

    return z.object({
      name: textRules.name(),
      appearance: z.custom<Appearance>(),
      categoryId: z.string(),
      unitType: z.custom<UnitType>(),
      unitLabel: z.custom<UnitLabel>(),
      price: numberRules.amount(),
      cost: numberRules.optionalAmount(),
      tracksStock: z.boolean(),
      stock: createStockCountRule({id: productId, tracksStock}, unitLabel),
      // A hidden field must not block saving.
      lowStock: hasThreshold ? thresholdRule : thresholdRule.catch(undefined),
      variants: z.array(variantRule),
      modifierGroupIds: z.array(z.string()),
      isSoldOut: z.boolean(),
    });
  };
}
