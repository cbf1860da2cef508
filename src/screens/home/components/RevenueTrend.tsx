import {useTranslation} from 'react-i18next';

import {AppText, Row} from '../../../components';
import {TrendBadge} from '../../../components/TrendBadge';
import {useServices} from '../../../context/ServicesContext';
import {selectStore} from '../../../features/settings/selectors';
import {useAppSelector} from '../../../hooks/redux';
import {useTimeMs} from '../../../hooks/useToday';
import {toWallClock} from '../../../models/businessDate';
import {calculateRevenueUntil, calculateTrendPercent} from '../../../models/dashboard';
import type {DayTotals} from '../../../models/daySummary';

interface RevenueTrendProps {
  revenue: number;
  yesterdayTotals?: DayTotals;
}

/** Compares with yesterday at this time, since a whole day would make every morning look bad. */
export function RevenueTrend({revenue, yesterdayTotals}: RevenueTrendProps) {
  const {t} = useTranslation();
  const {clock} = useServices();
  const dayStartHour = useAppSelector(state => selectStore(state).dayStartHour);
  const wallClock = toWallClock(new Date(useTimeMs()).toISOString(), clock.getUtcOffsetMinutes());
  const previousRevenue = yesterdayTotals
    ? calculateRevenueUntil(yesterdayTotals, wallClock, dayStartHour)
    : 0;
  const percent = calculateTrendPercent(revenue, previousRevenue);
  if (percent === undefined) {
    return null;
  }
  return (
    <Row gap={8}>
      <TrendBadge percent={percent} />
      <AppText variant="secondary">{t('records.home.trend')}</AppText>
    </Row>
  );
}
