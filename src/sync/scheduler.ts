import {selectAccount} from '../features/session/selectors';
import {networkChanged} from '../features/sync/connectionSlice';
import {selectRefreshableIds} from '../features/sync/selectors';
import type {RootState} from '../features/types';
import type {Schemas} from '../models/types';
import type {Unsubscribe} from '../services/types';
import {createAnnouncementSocket} from './announcementSocket';
import {getRetryDelayMs} from './backoff';
import {createPhotoUploader} from './photoUpload';
import {createSyncRunner} from './syncRunner';
import type {SyncContext} from './types';

const POLL_INTERVAL_MS = 15_000;

export interface SyncScheduler {
  start(): void;
  stop(): void;
  syncNow(): Promise<void>;
}

function hasNewWork(previous: RootState, state: RootState): boolean {
  return (
    state.outbox.nextSequence > previous.outbox.nextSequence ||
    state.photos.uploadIds.length > previous.photos.uploadIds.length ||
    selectRefreshableIds(state).length > selectRefreshableIds(previous).length
  );
}

/** A background failure shows in the connection state, and the timer retries it. */
function ignoreFailure(): void {}

/** Decides when to sync: after an action, on an announcement, on reconnecting, and by timer. */
export function createSyncScheduler(
  context: SyncContext,
  subscribeToState: (listener: () => void) => Unsubscribe,
): SyncScheduler {
  const {services, dispatch, getState} = context;
  const runner = createSyncRunner(context, handleSyncEnd);
  const uploadPhotos = createPhotoUploader(context);
  const socket = createAnnouncementSocket(services, {
    getToken: () => getState().session.token ?? '',
    onAnnouncement: handleAnnouncement,
    onDisconnect: requestSync,
  });
  let subscriptions: Unsubscribe[] = [];
  let cancelTimer: Unsubscribe | undefined;
  let failureCount = 0;
  let isStarted = false;

  function requestSync(): void {
    runner.syncNow().catch(ignoreFailure);
  }

  function setTimer(callback: () => void, delayMs: number): void {
    cancelTimer?.();
    cancelTimer = services.clock.schedule(callback, delayMs);
  }

  function poll(): void {
    if (socket.isOpen() && getState().photos.uploadIds.length === 0) {
      setTimer(poll, POLL_INTERVAL_MS);
    } else {
      requestSync();
    }
  }

  function handleSyncEnd(hasFailed: boolean): void {
    if (!isStarted) {
      return;
    }
    failureCount = hasFailed ? failureCount + 1 : 0;
    if (hasFailed) {
      setTimer(requestSync, getRetryDelayMs(failureCount, services.random));
    } else {
      setTimer(poll, POLL_INTERVAL_MS);
      uploadPhotos().catch(ignoreFailure);
    }
  }

  function handleAnnouncement({revision, syncEpoch}: Schemas['Announcement']): void {
    const {pull} = getState();
    if (syncEpoch !== pull.syncEpoch || failureCount > 0) {
      requestSync();
    } else if (revision > pull.revision) {
      runner.syncToRevision(revision).catch(ignoreFailure);
    }
  }

  function reconnect(): void {
    if (selectAccount(getState()).hasStore) {
      failureCount = 0;
      socket.connect();
      requestSync();
    }
  }

  function watchState(): Unsubscribe {
    let lastState = getState();
    return subscribeToState(() => {
      const previous = lastState;
      lastState = getState();
      if (selectAccount(lastState).hasStore && !selectAccount(previous).hasStore) {
        reconnect();
      } else if (hasNewWork(previous, lastState)) {
        runner.syncToRevision(0).catch(ignoreFailure);
      }
    });
  }

  function handleNetworkChange(isConnected: boolean): void {
    const wasConnected = getState().connection.isNetworkConnected;
    dispatch(networkChanged(isConnected));
    if (isConnected && !wasConnected) {
      runner.resetBatchSizes();
    }
    if (isConnected && (!wasConnected || failureCount > 0)) {
      reconnect();
    }
  }

  return {
    syncNow: runner.syncNow,
    start() {
      isStarted = true;
      subscriptions = [
        watchState(),
        services.network.subscribe(handleNetworkChange),
        services.lifecycle.subscribeToForeground(reconnect),
      ];
      reconnect();
    },
    stop() {
      isStarted = false;
      subscriptions.forEach(unsubscribe => unsubscribe());
      cancelTimer?.();
      socket.close();
    },
  };
}
