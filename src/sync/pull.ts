import {checkpointReached} from '../features/outbox/outboxSlice';
import {selectWaitingRowCount} from '../features/outbox/selectors';
import {replaceRecords, storeChanges} from '../features/records/storeChanges';
import {accountReceived} from '../features/session/sessionSlice';
import {pagePulled, recordsRefreshed} from '../features/sync/pullSlice';
import {selectRefreshableIds} from '../features/sync/selectors';
import {toUtcDate} from '../models/businessDate';
import type {Changes, Schemas} from '../models/types';
import {ApiError} from '../services/api/apiError';
import type {RecordBatch} from '../storage/recordBatch';
import type {BatchSize} from './batchSize';
import type {SyncContext} from './types';

const MAX_LOOKUP_ID_COUNT = 100;

type Page = Schemas['PullResponse'];
type Cursor = {revision: number; baselineRevision?: number};

/**
 * Stores what the server sent, unless an action was taken meanwhile, whose effects it would
 * overwrite. No push runs during a pull, so such an action is still waiting in the Outbox.
 */
function commitUnlessOutdated(
  {commit, getState}: SyncContext,
  store: (batch: RecordBatch) => Promise<void>,
): Promise<boolean> {
  return commit(async batch => {
    const isCurrent = selectWaitingRowCount(getState()) === 0;
    if (isCurrent) {
      await store(batch);
    }
    return isCurrent;
  });
}

/** Returns a function that pulls until a page is dropped, or resolves true after the last page. */
export function createPuller(context: SyncContext, pageSize: BatchSize): () => Promise<boolean> {
  const {http, dispatch, getState} = context;

  async function fetchPage({revision, baselineRevision}: Cursor, limit: number): Promise<Page> {
    const params = {since: revision, baselineRevision, syncEpoch: getState().pull.syncEpoch, limit};
    const {data} = await http.get<Page>('/sync/pull', {params});
    if (!data?.changes) {
      throw new ApiError('the pull response has no changes');
    }
    return data;
  }

  function storePage({changes, account, ...progress}: Page): Promise<boolean> {
    return commitUnlessOutdated(context, async batch => {
      await storeChanges(batch, dispatch, changes);
      dispatch(accountReceived(account));
      dispatch(checkpointReached(toUtcDate(Date.parse(progress.serverTime))));
      dispatch(pagePulled(progress));
    });
  }

  /** Starts the download of the page after `page`, unless `page` is the last or will be dropped. */
  function prefetchNextPage(page: Page): Promise<Page> | undefined {
    if (!page.hasMore || selectWaitingRowCount(getState()) > 0) {
      return undefined;
    }
    const request = fetchPage(page, pageSize.grownRowCount);
    // Nothing awaits the request if `page` is not stored.
    request.catch(() => undefined);
    return request;
  }

  return async function pullPages() {
    let nextRequest: Promise<Page> | undefined;
    let hasMore = true;
    while (hasMore) {
      const request = nextRequest ?? fetchPage(getState().pull, pageSize.rowCount);
      const page: Page = await request.catch(error => {
        pageSize.shrink();
        throw error;
      });
      nextRequest = prefetchNextPage(page);
      if (!(await storePage(page))) {
        pageSize.shrink();
        return false;
      }
      pageSize.grow();
      hasMore = page.hasMore;
    }
    return true;
  };
}

/** Replaces some of the stale records with the server's version, or removes those that it lacks. */
export async function refreshStaleRecords(context: SyncContext): Promise<void> {
  const {http, dispatch, getState} = context;
  const ids = selectRefreshableIds(getState()).slice(0, MAX_LOOKUP_ID_COUNT);
  const {data: changes} = await http.post<Changes>('/sync/lookup', {ids});
  if (!changes?.store) {
    throw new ApiError('the lookup response has no store');
  }
  await commitUnlessOutdated(context, async batch => {
    await replaceRecords(batch, dispatch, ids, changes);
    dispatch(recordsRefreshed(ids));
  });
}
