import {useEffect, useMemo} from 'react';

import {selectStoredDates, selectWindowStartDate} from '../../features/days/selectors';
import {
  useListOlderClosedReceivablesInfiniteQuery,
  useListStoredClosedReceivablesQuery,
} from '../../features/receivables/closedQueries';
import {selectIsOffline} from '../../features/sync/selectors';
import {useAppSelector} from '../../hooks/redux';
import {shiftDate} from '../../models/businessDate';
import {sortLatestClosedFirst} from '../../models/receivable';

/** Reads the paid and voided debts of the days that the phone holds. */
export function useStoredClosedReceivables() {
  return useListStoredClosedReceivablesQuery(useAppSelector(selectStoredDates));
}

/** Returns the paid and voided debts, latest first: the phone's own, then the server's older pages. */
export function useClosedReceivables() {
  const windowStartDate = useAppSelector(selectWindowStartDate);
  const isOffline = useAppSelector(selectIsOffline);
  const storedQuery = useStoredClosedReceivables();
  const olderQuery = useListOlderClosedReceivablesInfiniteQuery(shiftDate(windowStartDate, -1));
  const {data: storedReceivables} = storedQuery;
  const {data: olderData, refetch} = olderQuery;
  const canLoadFirstPage = !isOffline && olderData === undefined;

  // A request that is already running is not repeated.
  useEffect(() => {
    if (canLoadFirstPage) {
      void refetch();
    }
  }, [canLoadFirstPage, refetch]);

  const receivables = useMemo(() => {
    const olderReceivables = olderData?.pages.flatMap(page => page.receivables) ?? [];
    // The phone's copy is the newer one, as after a void of an old sale.
    const receivablesById = new Map(
      [...olderReceivables, ...(storedReceivables ?? [])].map(receivable => [
        receivable.id,
        receivable,
      ]),
    );
    return sortLatestClosedFirst([...receivablesById.values()]);
  }, [storedReceivables, olderData]);

  return {receivables, storedQuery, olderQuery, windowStartDate};
}
