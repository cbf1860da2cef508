import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';

import {useMoney} from './useMoney';
import {isMeasured} from '../models/quantity';
import type {UnitLabel} from '../models/types';

/** Returns a formatter of what is left in stock: `3 left`, `0,5 kg left`, `Stock -2`. */
export function useStockText() {
  const {t} = useTranslation();
  const {formatQuantity} = useMoney();
  return useCallback(
    (stockThousandths: number, unitLabel: UnitLabel | undefined) =>
      t(stockThousandths < 0 ? 'selling.cashier.negativeStock' : 'selling.cashier.stockLeft', {
        quantity: formatQuantity(stockThousandths, isMeasured(unitLabel) ? unitLabel : undefined),
      }),
    [formatQuantity, t],
  );
}
