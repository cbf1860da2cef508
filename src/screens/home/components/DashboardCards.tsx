import {useTranslation} from 'react-i18next';

import {Banner, Column, MetricCard, MetricPair, Row} from '../../../components';
import {selectProducts} from '../../../features/catalog/selectors';
import type {DashboardTotals} from '../../../features/dashboard/dashboardQuery';
import {useAppSelector} from '../../../hooks/redux';
import {useLayout} from '../../../hooks/useLayout';
import {useMoney} from '../../../hooks/useMoney';
import {calculateAverageTicket} from '../../../models/dashboard';
import {createDayTotals} from '../../../models/daySummary';
import {THOUSANDTHS_PER_UNIT} from '../../../models/quantity';
import {useAppNavigation} from '../../../navigation/useAppNavigation';
import {sumBy} from '../../../utils/collections';
import {FirstProductCard} from './FirstProductCard';
import {LowStockStrip} from './LowStockStrip';
import {ReceivablesRow} from './ReceivablesRow';
import {RevenueCard} from './RevenueCard';
import {TopProductsCard} from './TopProductsCard';

export function DashboardCards({dashboard: {days, todayByProduct}}: {dashboard: DashboardTotals}) {
  const {t} = useTranslation();
  const {navigate} = useAppNavigation();
  const {formatMoney, formatQuantity} = useMoney();
  const {isTablet} = useLayout();
  const hasProducts = useAppSelector(state => selectProducts(state).length > 0);
  const todayTotals = days.at(-1) ?? createDayTotals();
  const paidTwiceCount = sumBy(days, day => day.paidTwiceCount);
  const openToday = () => navigate('History', {range: 'today'});
  const countCard = (
    <MetricCard
      label={t('records.home.saleCount')}
      value={formatQuantity(todayTotals.saleCount * THOUSANDTHS_PER_UNIT)}
      onPress={openToday}
    />
  );

  if (!hasProducts && days.every(day => day.saleCount === 0)) {
    return (
      <>
        <FirstProductCard />
        <MetricPair>
          <MetricCard
            label={t('records.home.revenue')}
            value={formatMoney(todayTotals.revenue)}
            onPress={openToday}
          />
          {countCard}
        </MetricPair>
      </>
    );
  }

  const salesCards = (
    <>
      {paidTwiceCount > 0 && (
        <Banner
          message={t('records.paidTwice.notice', {count: paidTwiceCount})}
          action={{
            label: t('records.paidTwice.review'),
            onPress: () => navigate('History', {range: 'last30Days', kind: 'paidTwice'}),
          }}
        />
      )}
      <RevenueCard days={days} onPress={openToday} />
      <MetricPair>
        {countCard}
        <MetricCard
          label={t('records.home.averageTicket')}
          value={formatMoney(calculateAverageTicket(todayTotals))}
          onPress={openToday}
        />
      </MetricPair>
      <ReceivablesRow />
    </>
  );
  const productCards = (
    <>
      <TopProductsCard totalsByKey={todayByProduct} />
      <LowStockStrip />
    </>
  );

  return isTablet ? (
    <Row align="flex-start" gap={16}>
      <Column flex={3} gap={12}>
        {salesCards}
      </Column>
      <Column flex={2} gap={12}>
        {productCards}
      </Column>
    </Row>
  ) : (
    <>
      {salesCards}
      {productCards}
    </>
  );
}
