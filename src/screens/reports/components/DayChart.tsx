import {useTranslation} from 'react-i18next';

import {AppText, Card} from '../../../components';
import {LineChart} from '../../../components/LineChart';
import {useMoney} from '../../../hooks/useMoney';
import {useDateFormat} from '../../../i18n/useDateFormat';
import {listDates, type DateRange} from '../../../models/businessDate';
import type {GroupTotals} from '../../../models/types';

export function DayChart({byDate, range}: {byDate: GroupTotals[]; range: DateRange}) {
  const {t} = useTranslation();
  const {formatMoney} = useMoney();
  const {formatDate} = useDateFormat();
  if (range.from === range.to) {
    return null;
  }
  const revenueByDate = new Map(byDate.map(({key, revenue}) => [key, revenue]));
  const points = listDates(range).map(date => {
    const value = revenueByDate.get(date) ?? 0;
    return {value, label: formatDate(date, 'long'), valueText: formatMoney(value)};
  });
  return (
    <Card>
      <AppText role="heading" variant="section">
        {t('reports.byDate')}
      </AppText>
      <LineChart
        key={range.from + range.to}
        label={t('reports.byDate')}
        height={120}
        points={points}
        axisLabels={[range.from, range.to].map(date => formatDate(date, 'dayMonth'))}
      />
    </Card>
  );
}
