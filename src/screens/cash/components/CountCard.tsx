import {useTranslation} from 'react-i18next';

import {AmountText, AppText, Card, Column, Row} from '../../../components';
import {useEmployeeName} from '../../../hooks/useEmployeeName';
import {useMoney} from '../../../hooks/useMoney';
import {useDateFormat} from '../../../i18n/useDateFormat';
import type {CashEntry} from '../../../models/types';
import {DifferenceBadge} from './DifferenceBadge';

interface CountCardProps {
  count: CashEntry;
  /** What is expected now, which differs from the count's once cash has moved again. */
  expectedAmount: number;
}

export function CountCard({count, expectedAmount}: CountCardProps) {
  const {t} = useTranslation();
  const {formatMoney} = useMoney();
  const time = useDateFormat().formatTime(count.at, count.utcOffsetMinutes);
  const name = useEmployeeName(count.employeeId);
  return (
    <Card>
      <Column gap={2}>
        <Row justify="space-between" isWrapping>
          <AppText variant="label">{t('cash.counted')}</AppText>
          <DifferenceBadge count={count} />
        </Row>
        <AmountText variant="title">{formatMoney(count.amount)}</AmountText>
        <AppText variant="secondary">{t('cash.countedBy', {time, name})}</AppText>
        {count.expectedAmount !== expectedAmount && (
          <AppText variant="secondary" color="warning">
            {t('cash.changedSinceCount', {amount: formatMoney(count.expectedAmount ?? 0)})}
          </AppText>
        )}
      </Column>
    </Card>
  );
}
