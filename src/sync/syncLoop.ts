import {selectWaitingRowCount} from '../features/outbox/selectors';
import {selectAccount} from '../features/session/selectors';
import {syncEpochChanged} from '../features/sync/pullSlice';
import {selectRefreshableIds} from '../features/sync/selectors';
import {ApiError} from '../services/api/apiError';
import type {BatchSizes} from './batchSize';
import {createPuller, refreshStaleRecords} from './pull';
import {createPusher} from './push';
import {removeExpiredDays, removeExpiredOutboxRows} from './retention';
import {renewTokenIfDue} from './tokenRenewal';
import type {SyncContext} from './types';

/** Returns a function that pushes until the Outbox is empty, then pulls. Run one call at a time. */
export function createSyncLoop(context: SyncContext, batchSizes: BatchSizes): () => Promise<void> {
  const {commit, dispatch, getState} = context;
  const pushBatches = createPusher(context, batchSizes.push);
  const pullPages = createPuller(context, batchSizes.pull);

  /** Pushes or pulls, and resolves true when nothing is left to do. */
  async function runStep(): Promise<boolean> {
    if (selectWaitingRowCount(getState()) > 0) {
      await pushBatches();
      return false;
    }
    // The pull goes first, since only it notices a restored backup, which lacks recent records.
    if (!(await pullPages())) {
      return false;
    }
    if (selectRefreshableIds(getState()).length > 0) {
      await refreshStaleRecords(context);
      return false;
    }
    return true;
  }

  async function adoptNewEpoch(error: unknown): Promise<boolean> {
    const syncEpoch = error instanceof ApiError ? error.syncEpoch : undefined;
    if (!syncEpoch || syncEpoch === getState().pull.syncEpoch) {
      throw error;
    }
    await commit(() => dispatch(syncEpochChanged(syncEpoch)));
    return false;
  }

  return async function runSync() {
    if (!selectAccount(getState()).hasStore) {
      return;
    }
    let isComplete = false;
    while (!isComplete) {
      isComplete = await runStep().catch(adoptNewEpoch);
    }
    await removeExpiredDays(context);
    await removeExpiredOutboxRows(context);
    await renewTokenIfDue(context);
  };
}
