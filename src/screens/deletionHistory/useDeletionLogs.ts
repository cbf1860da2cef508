import {useMemo} from 'react';

import {selectStoredDates, selectWindowStartDate} from '../../features/days/selectors';
import {
  useListServerDeletionLogsInfiniteQuery,
  useListStoredDeletionLogsQuery,
} from '../../features/deletionLogs/deletionLogQueries';
import {useAppSelector} from '../../hooks/redux';
import {useServerPaging} from '../../hooks/useServerPaging';
import {shiftDate} from '../../models/businessDate';
import {mergeRecords} from '../../models/dayListItems';
import {compareText} from '../../models/text';
import type {DeletionLog} from '../../models/types';

function compareNewestFirst({deletion: a}: DeletionLog, {deletion: b}: DeletionLog): number {
  return compareText(b.businessDate, a.businessDate) || Date.parse(b.at) - Date.parse(a.at);
}

/** Lists the phone's entries, followed by the server's pages of the days before its window. */
export function useDeletionLogs() {
  const storedQuery = useListStoredDeletionLogsQuery(useAppSelector(selectStoredDates));
  const serverQuery = useListServerDeletionLogsInfiniteQuery({
    to: shiftDate(useAppSelector(selectWindowStartDate), -1),
  });
  const storedLogs = storedQuery.data;
  const pages = serverQuery.currentData?.pages;
  const logs = useMemo(
    () =>
      storedLogs &&
      mergeRecords(storedLogs, pages?.flatMap(page => page.deletionLogs) ?? []).sort(
        compareNewestFirst,
      ),
    [storedLogs, pages],
  );
  return {
    logs,
    paging: useServerPaging(serverQuery),
    hasReadFailed: storedQuery.isError,
    retryRead: storedQuery.refetch,
  };
}
