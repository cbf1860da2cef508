import {useTranslation} from 'react-i18next';

import {
  AmountText,
  AppText,
  Banner,
  GradientCard,
  MetricCard,
  MetricPair,
  Row,
} from '../../../components';
import {TrendBadge} from '../../../components/TrendBadge';
import {useMoney} from '../../../hooks/useMoney';
import {useDateFormat} from '../../../i18n/useDateFormat';
import type {DateRange} from '../../../models/businessDate';
import {calculateAverageTicket, calculateTrendPercent} from '../../../models/dashboard';
import {getGrossProfit} from '../../../models/report';
import type {SalesReport} from '../../../models/types';
import {useAppNavigation} from '../../../navigation/useAppNavigation';
import {useCanOpen} from '../../../navigation/useCanOpen';

interface SummaryCardsProps {
  report: SalesReport;
  previous?: SalesReport;
  previousRange: DateRange;
}

export function SummaryCards({report, previous, previousRange}: SummaryCardsProps) {
  const {t} = useTranslation();
  const {navigate} = useAppNavigation();
  const canOpen = useCanOpen();
  const {formatMoney} = useMoney();
  const {formatDateRange} = useDateFormat();
  const trendPercent = calculateTrendPercent(report.revenue, previous?.revenue ?? 0);
  const addCosts = {label: t('reports.addCosts'), onPress: () => navigate('Products')};

  function renderStat(label: string, formatValue: (totals: SalesReport) => string) {
    const caption = previous && t('reports.previous', {value: formatValue(previous)});
    return <MetricCard label={label} value={formatValue(report)} caption={caption} />;
  }

  return (
    <>
      <GradientCard>
        <Row justify="space-between">
          <AppText variant="label" color="onPrimarySecondary">
            {t('reports.revenue')}
          </AppText>
          {trendPercent !== undefined && <TrendBadge percent={trendPercent} />}
        </Row>
        <AmountText color="onPrimary">{formatMoney(report.revenue)}</AmountText>
        {previous && (
          <AppText variant="secondary" color="onPrimarySecondary">
            {`${formatDateRange(previousRange)}: ${formatMoney(previous.revenue)}`}
          </AppText>
        )}
      </GradientCard>
      <MetricPair>
        {renderStat(t('reports.grossProfit'), totals => formatMoney(getGrossProfit(totals)))}
        {renderStat(t('reports.cost'), totals => formatMoney(totals.cost))}
      </MetricPair>
      {report.uncostedTotal > 0 && (
        <Banner
          message={t('reports.incompleteProfit', {amount: formatMoney(report.uncostedTotal)})}
          action={canOpen('ProductEdit') ? addCosts : undefined}
        />
      )}
      <MetricPair>
        {renderStat(t('reports.sales'), totals => String(totals.saleCount))}
        {renderStat(t('reports.averageTicket'), totals =>
          formatMoney(calculateAverageTicket(totals)),
        )}
      </MetricPair>
      <MetricPair>
        {renderStat(t('reports.discounts'), totals => formatMoney(totals.discountTotal))}
        {renderStat(`${t('reports.voids')} · ${report.voidCount}`, totals =>
          formatMoney(totals.voidTotal),
        )}
      </MetricPair>
    </>
  );
}
