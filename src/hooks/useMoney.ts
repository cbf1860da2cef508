import {useMemo} from 'react';

import {formatAmount, formatMoney} from '../models/money';
import {formatQuantity} from '../models/quantity';
import type {UnitLabel} from '../models/types';
import {useMoneyFormat} from './redux';

/** Returns the formatters of the store's currency and locale. */
export function useMoney() {
  const moneyFormat = useMoneyFormat();
  return useMemo(
    () => ({
      moneyFormat,
      formatMoney: (amount: number) => formatMoney(amount, moneyFormat),
      formatAmount: (amount: number) => formatAmount(amount, moneyFormat),
      formatQuantity(quantityThousandths: number, unitLabel?: UnitLabel) {
        const text = formatQuantity(quantityThousandths, moneyFormat.locale);
        return unitLabel ? `${text} ${unitLabel}` : text;
      },
    }),
    [moneyFormat],
  );
}
