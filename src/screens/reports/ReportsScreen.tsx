import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {
  Banner,
  Button,
  EmptyState,
  ErrorState,
  OfflineBanner,
  OfflineState,
  Screen,
  Skeleton,
  SkeletonGroup,
  StackHeader,
} from '../../components';
import {useServices} from '../../context/ServicesContext';
import {selectWindowStartDate} from '../../features/days/selectors';
import {downloadReportPdf, useGetSalesReportQuery} from '../../features/reports/reportQuery';
import {useAppDispatch, useAppSelector} from '../../hooks/redux';
import {useAction} from '../../hooks/useAction';
import {useToday} from '../../hooks/useToday';
import {isOfflineError} from '../../i18n/translateError';
import {useLanguage} from '../../i18n/useLanguage';
import type {DateRange} from '../../models/businessDate';
import {getPeriodContaining, getReportRanges} from '../../models/reportPeriod';
import {RADII} from '../../theme';
import {Breakdowns} from './components/Breakdowns';
import {DayChart} from './components/DayChart';
import {HourChart} from './components/HourChart';
import {PeriodPicker} from './components/PeriodPicker';
import {SummaryCards} from './components/SummaryCards';

function useSalesReport(range: DateRange) {
  const isLive = range.from >= useAppSelector(selectWindowStartDate);
  return useGetSalesReportQuery({range, isLive}, {refetchOnMountOrArgChange: !isLive});
}

export function ReportsScreen() {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {shareSheet} = useServices();
  const {runAction, isBusy} = useAction();
  const language = useLanguage();
  const today = useToday();
  const [period, setPeriod] = useState(() => getPeriodContaining('day', today));
  const ranges = getReportRanges(period, today);
  const current = useSalesReport(ranges.current);
  const previous = useSalesReport(ranges.previous);

  async function sharePdf() {
    await shareSheet.shareFile(await dispatch(downloadReportPdf(ranges, language)));
  }

  function retry() {
    current.refetch();
    previous.refetch();
  }

  function renderReport() {
    const report = current.currentData;
    if (current.isError) {
      return isOfflineError(current.error) ? (
        <OfflineState message={t('reports.offline')} onRetry={retry} />
      ) : (
        <ErrorState onRetry={retry} />
      );
    }
    if (!report) {
      return (
        <SkeletonGroup>
          {[132, 96, 96, 200].map((height, index) => (
            <Skeleton key={index} height={height} radius={RADII.card} />
          ))}
        </SkeletonGroup>
      );
    }
    if (report.saleCount + report.voidCount === 0) {
      return (
        <EmptyState
          icon="chart-bar"
          title={t('reports.empty.title')}
          message={t('reports.empty.message')}
        />
      );
    }
    return (
      <>
        {previous.isError ? (
          <Banner
            message={t('reports.previousOffline')}
            action={{label: t('common.retry'), onPress: retry}}
          />
        ) : (
          <OfflineBanner />
        )}
        <SummaryCards
          report={report}
          previous={previous.currentData}
          previousRange={ranges.previous}
        />
        <DayChart byDate={report.byDate} range={ranges.current} />
        <HourChart byHour={report.byHour} />
        <Breakdowns report={report} />
      </>
    );
  }

  const shareButton = (
    <Button
      size="small"
      variant="tinted"
      icon="share-variant-outline"
      label={t('reports.sharePdf')}
      isBusy={isBusy}
      onPress={() => runAction(sharePdf)}
    />
  );

  return (
    <Screen header={<StackHeader title={t('reports.title')} actions={shareButton} />}>
      <PeriodPicker period={period} today={today} onChange={setPeriod} />
      {renderReport()}
    </Screen>
  );
}
