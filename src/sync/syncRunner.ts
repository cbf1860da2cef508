import {selectWaitingRowCount} from '../features/outbox/selectors';
import {syncEnded, syncStarted} from '../features/sync/connectionSlice';
import {selectRefreshableIds} from '../features/sync/selectors';
import type {RootState} from '../features/types';
import {BatchSize} from './batchSize';
import {createSyncLoop} from './syncLoop';
import type {SyncContext} from './types';

export interface SyncRunner {
  /** Starts the loop, or joins the running one, which then also sees everything up to this call. */
  syncNow(): Promise<void>;
  /** Like `syncNow`, but a running loop repeats only if it stops short of `revision`. */
  syncToRevision(revision: number): Promise<void>;
  /** Forgets earlier failures, which say nothing about a new connection. */
  resetBatchSizes(): void;
}

function hasWorkLeft(state: RootState, requiredRevision: number): boolean {
  return (
    selectWaitingRowCount(state) > 0 ||
    selectRefreshableIds(state).length > 0 ||
    state.pull.revision < requiredRevision
  );
}

/** Runs one sync loop at a time, and reports the outcome of each run to `onEnd`. */
export function createSyncRunner(
  context: SyncContext,
  onEnd: (hasFailed: boolean) => void,
): SyncRunner {
  const {dispatch, getState} = context;
  const batchSizes = {push: new BatchSize(), pull: new BatchSize()};
  const runLoop = createSyncLoop(context, batchSizes);
  let currentRun: Promise<void> | undefined;
  let requiredRevision = 0;

  /** The failed request may predate the reconnection that a later `syncNow` was called for. */
  function rethrowUnlessRequestedAgain(error: unknown): void {
    if (requiredRevision !== Infinity) {
      throw error;
    }
  }

  async function runUntilCurrent(): Promise<void> {
    let hasFailed = true;
    try {
      do {
        requiredRevision = 0;
        await runLoop().catch(rethrowUnlessRequestedAgain);
      } while (hasWorkLeft(getState(), requiredRevision));
      hasFailed = false;
    } finally {
      currentRun = undefined;
      dispatch(syncEnded({hasFailed}));
      onEnd(hasFailed);
    }
  }

  function syncToRevision(revision: number): Promise<void> {
    requiredRevision = Math.max(requiredRevision, revision);
    if (!currentRun) {
      currentRun = runUntilCurrent();
      dispatch(syncStarted());
    }
    return currentRun;
  }

  function resetBatchSizes(): void {
    batchSizes.push.reset();
    batchSizes.pull.reset();
  }

  return {syncNow: () => syncToRevision(Infinity), syncToRevision, resetBatchSizes};
}
