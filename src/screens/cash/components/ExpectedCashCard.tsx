import {useTranslation} from 'react-i18next';

import {AmountText, AppText, GradientCard} from '../../../components';
import type {CashDayWithSales} from '../../../features/cash/cashDayQuery';
import {useMoney} from '../../../hooks/useMoney';

export function ExpectedCashCard({day}: {day: CashDayWithSales}) {
  const {t} = useTranslation();
  const {formatMoney} = useMoney();
  const saleCount = t('reports.saleCount', {count: day.totals.saleCount});
  return (
    <GradientCard>
      <AppText variant="label" color="onPrimarySecondary">
        {t('cash.expected')}
      </AppText>
      <AmountText color="onPrimary">{formatMoney(day.expectedAmount)}</AmountText>
      <AppText variant="secondary" color="onPrimarySecondary">
        {day.lastCount ? saleCount : `${saleCount} · ${t('cash.notCounted')}`}
      </AppText>
    </GradientCard>
  );
}
