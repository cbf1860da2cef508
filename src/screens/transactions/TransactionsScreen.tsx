import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';

import {
  AppText,
  Button,
  ErrorState,
  IconButton,
  Screen,
  RowListSkeleton,
  TabHeader,
} from '../../components';
import {DayList} from '../../components/DayList';
import {usePermission} from '../../hooks/redux';
import {useLayout} from '../../hooks/useLayout';
import {useMoney} from '../../hooks/useMoney';
import {useToday} from '../../hooks/useToday';
import {useDateFormat} from '../../i18n/useDateFormat';
import {resolveDateRange} from '../../models/dateRangePresets';
import type {SaleEntry} from '../../models/sale';
import {SCREEN_MARGIN} from '../../theme';
import {EmptySaleList} from './components/EmptySaleList';
import {ExportSheet} from './components/ExportSheet';
import {FilterBar} from './components/FilterBar';
import {ListNotices} from './components/ListNotices';
import {SaleRow} from './components/SaleRow';
import {useListControls} from './useListControls';
import {useSaleList} from './useSaleList';

const getBusinessDate = (entry: SaleEntry) => entry.businessDate;

export function TransactionsScreen() {
  const {t} = useTranslation();
  const {formatMoney} = useMoney();
  const {formatDateRange} = useDateFormat();
  const {isNarrow} = useLayout();
  const canViewReports = usePermission('canViewReports');
  const [isExportOpen, setIsExportOpen] = useState(false);
  const controls = useListControls();
  const {filter} = controls;
  const range = resolveDateRange(controls.selection, useToday());
  const {list, listKey, paging, isMissingOlderDays, hasReadFailed, retryRead} = useSaleList(
    range,
    filter,
  );

  // Totals cover whole days, so they would not match the rows of a search.
  const showsTotals = canViewReports && !filter.search && !filter.isPaidTwice;
  const rangeTotals = showsTotals ? list?.rangeTotals : undefined;
  function getSubtitle(): string {
    if (!rangeTotals) {
      return formatDateRange(range);
    }
    const amount = formatMoney(rangeTotals.revenue);
    // On a narrow phone the count and the amount do not fit on one line.
    return isNarrow
      ? amount
      : t('records.transactions.rangeTotals', {count: rangeTotals.saleCount, amount});
  }
  const exportProps = {
    variant: 'tinted',
    icon: 'tray-arrow-up',
    label: t('records.export.action'),
    onPress: () => setIsExportOpen(true),
  } as const;
  const exportButton = isNarrow ? (
    <IconButton {...exportProps} />
  ) : (
    <Button size="small" {...exportProps} />
  );

  function getDayTotal(date: string) {
    const totals = showsTotals ? list?.totalsByDate.get(date) : undefined;
    return totals && formatMoney(totals.revenue);
  }

  function renderPlaceholder() {
    if (hasReadFailed) {
      return <ErrorState onRetry={retryRead} />;
    }
    return list ? <EmptySaleList controls={controls} paging={paging} /> : <RowListSkeleton />;
  }

  const hasRows = list !== undefined && list.entries.length > 0 && !hasReadFailed;

  return (
    <Screen
      isScrollable={false}
      header={
        <TabHeader
          title={t('records.transactions.title')}
          subtitle={<AppText variant="secondary">{getSubtitle()}</AppText>}
          hasAvatar={!canViewReports}
          actions={canViewReports && exportButton}
        />
      }>
      <FilterBar controls={controls} />
      {hasRows ? (
        <DayList
          key={listKey}
          records={list.entries}
          getDate={getBusinessDate}
          getDayValue={getDayTotal}
          renderRecord={entry => <SaleRow entry={entry} method={filter.method} />}
          paging={paging}
          header={<ListNotices controls={controls} isMissingOlderDays={isMissingOlderDays} />}
        />
      ) : (
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.placeholder}>
          {!isMissingOlderDays && <ListNotices controls={controls} isMissingOlderDays={false} />}
          {renderPlaceholder()}
        </ScrollView>
      )}
      {isExportOpen && (
        <ExportSheet
          selection={controls.selection}
          onSelectionChange={controls.setSelection}
          onClose={() => setIsExportOpen(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  placeholder: {
    flexGrow: 1,
    gap: 8,
    paddingHorizontal: SCREEN_MARGIN,
    paddingBottom: SCREEN_MARGIN,
  },
});
