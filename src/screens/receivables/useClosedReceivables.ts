import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';

import {selectStoredDates, selectWindowStartDate} from '../../features/days/selectors';
import {
  useListOlderClosedReceivablesInfiniteQuery,
  useListStoredClosedReceivablesQuery,
} from '../../features/receivables/closedQueries';
import {useAppSelector} from '../../hooks/redux';
import {useServerPaging} from '../../hooks/useServerPaging';
import {useDateFormat} from '../../i18n/useDateFormat';
import {shiftDate} from '../../models/businessDate';
import {mergeRecords} from '../../models/dayListItems';
import {sortLatestClosedFirst} from '../../models/receivable';

/** Reads the paid and voided debts of the days that the phone holds. */
export function useStoredClosedReceivables() {
  return useListStoredClosedReceivablesQuery(useAppSelector(selectStoredDates));
}

/** Returns the paid and voided debts, latest first: the phone's own, then the server's older pages. */
export function useClosedReceivables() {
  const {t} = useTranslation();
  const {formatDate} = useDateFormat();
  const windowStartDate = useAppSelector(selectWindowStartDate);
  const storedQuery = useStoredClosedReceivables();
  const olderQuery = useListOlderClosedReceivablesInfiniteQuery(shiftDate(windowStartDate, -1));
  const paging = useServerPaging(olderQuery);
  const {data: storedReceivables} = storedQuery;
  const {data: olderData} = olderQuery;

  const receivables = useMemo(() => {
    const olderReceivables = olderData?.pages.flatMap(page => page.receivables) ?? [];
    return sortLatestClosedFirst(mergeRecords(storedReceivables ?? [], olderReceivables));
  }, [storedReceivables, olderData]);

  return {
    receivables,
    storedQuery,
    paging,
    offlineMessage: t('receivables.olderOffline', {date: formatDate(windowStartDate)}),
  };
}
