import {useIsFocused} from '@react-navigation/native';
import {useEffect, useEffectEvent, useMemo, useState} from 'react';

import {selectStoredDates, selectWindowStartDate} from '../../features/days/selectors';
import {
  useListServerSalesInfiniteQuery,
  useListStoredSalesQuery,
} from '../../features/sales/saleListQueries';
import {useAppSelector} from '../../hooks/redux';
import {useServerPaging, type Paging} from '../../hooks/useServerPaging';
import {shiftDate, type DateRange} from '../../models/businessDate';
import type {SaleFilter} from '../../models/saleFilter';
import {combineSaleSources} from '../../models/saleList';

const PAGE_SIZE = 50;

/** Lists the phone's days first, then pages the days before its window from the server. */
export function useSaleList(range: DateRange, filter: SaleFilter) {
  const windowStartDate = useAppSelector(selectWindowStartDate);
  const dates = useAppSelector(selectStoredDates).filter(
    date => date >= range.from && date <= range.to,
  );
  const listKey = JSON.stringify([range, filter]);
  const [extent, setExtent] = useState({listKey, minimumCount: PAGE_SIZE});
  const minimumCount = extent.listKey === listKey ? extent.minimumCount : PAGE_SIZE;

  // A hidden tab must not read storage after every sale.
  const storedQuery = useListStoredSalesQuery(
    {dates, filter, minimumCount},
    {skip: !useIsFocused()},
  );
  const stored = storedQuery.data;

  const needsServer = range.from < windowStartDate;
  const serverQuery = useListServerSalesInfiniteQuery(
    {
      ...filter,
      from: range.from,
      to: range.to < windowStartDate ? range.to : shiftDate(windowStartDate, -1),
    },
    {skip: !needsServer},
  );
  const serverPaging = useServerPaging(serverQuery);
  const serverPages = needsServer ? serverQuery.currentData?.pages : undefined;

  // The phone holds a day before its window only until a change to that day, such as a void, syncs.
  const pendingDateCount = dates.filter(date => date < windowStartDate).length;
  const refreshServerPages = useEffectEvent(() => serverPages && serverQuery.refetch());
  useEffect(() => {
    refreshServerPages();
  }, [pendingDateCount]);

  const hasAllServerPages =
    !needsServer || (serverPages !== undefined && !serverPages.at(-1)?.nextCursor);
  const list = useMemo(
    () => stored && combineSaleSources({stored, serverPages, hasAllServerPages, windowStartDate}),
    [stored, serverPages, hasAllServerPages, windowStartDate],
  );
  const storedPaging: Paging = {
    status: 'hasMore',
    loadMore: () => setExtent({listKey, minimumCount: (stored?.entries.length ?? 0) + PAGE_SIZE}),
    retry: storedQuery.refetch,
  };

  return {
    list,
    listKey,
    paging: stored?.hasMore ? storedPaging : serverPaging,
    isMissingOlderDays: serverPaging.status === 'offline' && !serverPages,
    hasReadFailed: storedQuery.isError,
    retryRead: storedQuery.refetch,
  };
}
