import {createSelector} from '@reduxjs/toolkit';
import {selectRejections, selectWaitingRowCount} from '../outbox/selectors';
import type {RootState} from '../types';

export type SyncPhase = 'synced' | 'syncing' | 'offline' | 'rejected';

/** True when the phone has no network, or the last sync did not reach the server. */
export function selectIsOffline({connection}: RootState): boolean {
  return !connection.isNetworkConnected || connection.hasSyncFailed;
}

function selectSyncPhase(state: RootState): SyncPhase {
  if (selectRejections(state).length > 0) {
    return 'rejected';
  }
  if (selectIsOffline(state)) {
    return 'offline';
  }
  return selectWaitingRowCount(state) > 0 ? 'syncing' : 'synced';
}

export const selectSyncStatus = createSelector(
  [
    selectSyncPhase,
    selectWaitingRowCount,
    (state: RootState) => state.outbox.waitingSaleCount,
    (state: RootState) => selectRejections(state).length,
    (state: RootState) => state.pull.lastSyncedAt,
  ],
  (phase, waitingRowCount, waitingSaleCount, rejectedRowCount, lastSyncedAt) => ({
    phase,
    waitingRowCount,
    waitingSaleCount,
    rejectedRowCount,
    lastSyncedAt,
  }),
);

/** Returns the stale ids to look up. A record with a rejected row keeps the phone's version. */
export const selectRefreshableIds = createSelector(
  [(state: RootState) => state.pull.staleIds, selectRejections],
  (staleIds, rejections) => {
    const rejectedIds = new Set(rejections.map(rejection => rejection.recordId));
    return staleIds.filter(id => !rejectedIds.has(id));
  },
);
