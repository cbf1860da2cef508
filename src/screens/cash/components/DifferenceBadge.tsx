import {useTranslation} from 'react-i18next';

import {Badge} from '../../../components';
import {useMoney} from '../../../hooks/useMoney';
import {getCountDifference} from '../../../models/cash';
import type {CashEntry} from '../../../models/types';

export function DifferenceBadge({count}: {count: Pick<CashEntry, 'amount' | 'expectedAmount'>}) {
  const {t} = useTranslation();
  const {formatMoney} = useMoney();
  const difference = getCountDifference(count);
  const amount = formatMoney(Math.abs(difference));
  if (difference === 0) {
    return <Badge tone="success" icon="check" label={t('cash.exact')} />;
  }
  return difference < 0 ? (
    <Badge tone="danger" icon="arrow-down" label={t('cash.short', {amount})} />
  ) : (
    <Badge tone="warning" icon="arrow-up" label={t('cash.over', {amount})} />
  );
}
