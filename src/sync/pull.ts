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
import {BatchSize} from './batchSize';
import type {SyncContext} from './types';

const MAX_LOOKUP_ID_COUNT = 100;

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

/** Returns a function that pulls one page, and resolves true if the phone is then up to date. */
export function createPuller(context: SyncContext): () => Promise<boolean> {
  const {http, dispatch, getState} = context;
  const pageSize = new BatchSize();

  async function fetchPage(): Promise<Schemas['PullResponse']> {
    const {revision, baselineRevision, syncEpoch} = getState().pull;
    const params = {since: revision, baselineRevision, syncEpoch, limit: pageSize.rowCount};
    const {data} = await http.get<Schemas['PullResponse']>('/sync/pull', {params});
    if (!data?.changes) {
      throw new ApiError('the pull response has no changes');
    }
    return data;
  }

  return async function pullPage() {
    const {changes, account, ...progress} = await fetchPage().catch(error => {
      pageSize.shrink();
      throw error;
    });
    const isStored = await commitUnlessOutdated(context, async batch => {
      await storeChanges(batch, dispatch, changes);
      dispatch(accountReceived(account));
      dispatch(checkpointReached(toUtcDate(Date.parse(progress.serverTime))));
      dispatch(pagePulled(progress));
    });
    if (isStored) {
      pageSize.grow();
    } else {
      pageSize.shrink();
    }
    return isStored && !progress.hasMore;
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
