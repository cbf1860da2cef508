import {useEffect, useEffectEvent} from 'react';
import {useTranslation} from 'react-i18next';
import {selectWindowStartDate} from '../features/days/selectors';
import {selectIsOffline} from '../features/sync/selectors';
import {isOfflineError} from '../i18n/translateError';
import {useDateFormat} from '../i18n/useDateFormat';
import {useAppSelector} from './redux';

interface InfiniteQuery {
  isFetching: boolean;
  isError: boolean;
  error?: unknown;
  hasNextPage: boolean;
  fetchNextPage(): unknown;
  refetch(): unknown;
}

export type PagingStatus = 'loading' | 'offline' | 'failed' | 'hasMore' | 'complete';

export interface Paging {
  status: PagingStatus;
  loadMore(): void;
  retry(): void;
}

function getPagingStatus(query: InfiniteQuery): PagingStatus {
  if (query.isFetching) {
    return 'loading';
  }
  if (query.isError) {
    return isOfflineError(query.error) ? 'offline' : 'failed';
  }
  return query.hasNextPage ? 'hasMore' : 'complete';
}

/** Drives an infinite query of older history, and retries on reconnecting. A skipped one is complete. */
export function useServerPaging(query: InfiniteQuery): Paging {
  const isOffline = useAppSelector(selectIsOffline);
  const status = getPagingStatus(query);

  function retry() {
    void (query.hasNextPage ? query.fetchNextPage() : query.refetch());
  }

  const retryFailure = useEffectEvent(() => query.isError && retry());
  useEffect(() => {
    if (!isOffline) {
      retryFailure();
    }
  }, [isOffline]);

  return {status, retry, loadMore: () => status === 'hasMore' && query.fetchNextPage()};
}

/** Returns the sentence that names the days which the phone can show by itself. */
export function useStoredDaysMessage(): string {
  const {t} = useTranslation();
  const {formatDate} = useDateFormat();
  return t('records.paging.storedDays', {date: formatDate(useAppSelector(selectWindowStartDate))});
}
