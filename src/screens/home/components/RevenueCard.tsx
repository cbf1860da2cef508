import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {AmountText, AppText, Badge, Card, Column, Row, Touchable} from '../../../components';
import {LineChart} from '../../../components/LineChart';
import {useLayout} from '../../../hooks/useLayout';
import {useMoney} from '../../../hooks/useMoney';
import {useDateFormat} from '../../../i18n/useDateFormat';
import type {DatedTotals} from '../../../models/daySummary';
import {RevenueTrend} from './RevenueTrend';

const WEEK_DAY_COUNT = 7;
const MONTH_LABEL_INTERVAL = 10;

interface RevenueCardProps {
  /** Oldest first, ending today. */
  days: DatedTotals[];
  onPress(): void;
}

export function RevenueCard({days, onPress}: RevenueCardProps) {
  const {t} = useTranslation();
  const {formatMoney} = useMoney();
  const {formatDate} = useDateFormat();
  const {isTablet} = useLayout();
  const [isWeek, setIsWeek] = useState(true);
  const chartDays = isWeek ? days.slice(-WEEK_DAY_COUNT) : days;
  const revenue = days.at(-1)?.revenue ?? 0;
  const pastAxisLabels = chartDays
    .slice(0, -1)
    .filter((_, index) => isWeek || index % MONTH_LABEL_INTERVAL === 0)
    .map(day => formatDate(day.date, isWeek ? 'shortWeekday' : 'dayMonth'));

  return (
    <Card>
      <Column>
        <Row justify="space-between" style={styles.heading}>
          <AppText variant="label">{t('records.home.revenue')}</AppText>
          <Touchable
            aria-label={t('records.home.showDays', {
              dayCount: isWeek ? days.length : WEEK_DAY_COUNT,
            })}
            onPress={() => setIsWeek(!isWeek)}
            style={styles.periodSwitch}>
            <Badge
              icon="swap-horizontal"
              label={t('records.home.dayCount', {dayCount: chartDays.length})}
            />
          </Touchable>
        </Row>
        <Touchable
          aria-label={`${t('records.home.revenue')}: ${formatMoney(revenue)}`}
          hitSlop={4}
          onPress={() => onPress()}>
          <AmountText>{formatMoney(revenue)}</AmountText>
        </Touchable>
        <RevenueTrend revenue={revenue} yesterdayTotals={days.at(-2)} />
      </Column>
      <LineChart
        key={chartDays.length}
        label={t('records.home.chart', {dayCount: chartDays.length})}
        height={isTablet ? 220 : 88}
        points={chartDays.map(day => ({
          value: day.revenue,
          label: `${formatDate(day.date, 'shortWeekday')} ${formatDate(day.date, 'dayMonth')}`,
          valueText: formatMoney(day.revenue),
        }))}
        axisLabels={[...pastAxisLabels, t('common.today')]}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  // The switch lies over the amount's touch area.
  heading: {zIndex: 1},
  periodSwitch: {margin: -13, padding: 13},
});
