import {useTranslation} from 'react-i18next';

import {useMoney} from '../../hooks/useMoney';
import {calculateProfit} from '../../models/product';
import {isMeasured} from '../../models/quantity';
import type {UnitLabel} from '../../models/types';

export function useProductText() {
  const {t} = useTranslation();
  const {formatMoney} = useMoney();

  /** Returns `Rp5.000`, or `Rp60.000/kg` for a measured unit. */
  function formatUnitPrice(amount: number, unit: UnitLabel): string {
    const price = formatMoney(amount);
    return isMeasured(unit) ? t('products.pricePerUnit', {price, unit}) : price;
  }

  function describeProfit(price: number, cost: number, unit: UnitLabel): string {
    const {amount, percent} = calculateProfit(price, cost);
    if (amount === 0) {
      return t('products.profit.none');
    }
    const per = isMeasured(unit)
      ? t('products.profit.perUnit', {unit})
      : t('products.profit.perPiece');
    const values = {amount: formatMoney(Math.abs(amount)), per, percent};
    return amount > 0 ? t('products.profit.gain', values) : t('products.profit.loss', values);
  }

  return {formatUnitPrice, describeProfit};
}
