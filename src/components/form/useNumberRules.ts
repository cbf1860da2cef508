import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';

import {useMoney} from '../../hooks/useMoney';
import type {ParseResult} from '../../models/decimal';
import {MAX_STOCK_THOUSANDTHS, MAX_UNIT_PRICE} from '../../models/limits';
import {parseAmount} from '../../models/money';
import {parseStockQuantity, type QuantityError} from '../../models/quantity';
import type {UnitLabel} from '../../models/types';

interface Bounds {
  minimum?: number;
  maximum?: number;
}

const blankRule = z.string().transform(text => text.trim() || undefined);

/**
 * Returns zod schemas, with translated messages, that parse typed text into minor units or
 * thousandths. Bounds default to 0 and the largest unit price or stock level. An optional rule
 * outputs undefined for blank text.
 */
export function useNumberRules() {
  const {t} = useTranslation();
  const {moneyFormat, formatMoney, formatQuantity} = useMoney();

  return useMemo(() => {
    function createRule(
      parseText: (text: string) => ParseResult<QuantityError>,
      formatValue: (value: number) => string,
      minimum: number,
      maximum: number,
    ) {
      function findMessage(result: ParseResult<QuantityError>): string | undefined {
        if (result.error) {
          return t(`errors.number.${result.error}`);
        }
        if (result.value > maximum) {
          return t('errors.field.maximum', {maximum: formatValue(maximum)});
        }
        if (result.value >= minimum) {
          return undefined;
        }
        if (minimum === 0 || minimum === 1) {
          return t(minimum === 0 ? 'errors.field.negative' : 'errors.number.notPositive');
        }
        return t('errors.field.minimum', {minimum: formatValue(minimum)});
      }

      return z.string().transform((text, context) => {
        const result = parseText(text);
        const message = findMessage(result);
        if (message) {
          context.addIssue(message);
        }
        return result.value ?? z.NEVER;
      });
    }

    const amount = ({minimum = 0, maximum = MAX_UNIT_PRICE}: Bounds = {}) =>
      createRule(text => parseAmount(text, moneyFormat), formatMoney, minimum, maximum);
    const quantity = (
      unitLabel: UnitLabel,
      {minimum = 0, maximum = MAX_STOCK_THOUSANDTHS}: Bounds = {},
    ) =>
      createRule(
        text => parseStockQuantity(text, unitLabel, moneyFormat.locale),
        formatQuantity,
        minimum,
        maximum,
      );

    return {
      amount,
      quantity,
      optionalAmount: (bounds?: Bounds) => blankRule.pipe(amount(bounds).optional()),
      optionalQuantity: (unitLabel: UnitLabel, bounds?: Bounds) =>
        blankRule.pipe(quantity(unitLabel, bounds).optional()),
    };
  }, [t, moneyFormat, formatMoney, formatQuantity]);
}
