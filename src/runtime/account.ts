import {api} from '../features/api';
import {signedIn} from '../features/session/sessionSlice';
import type {ThunkExtra} from '../features/types';
import type {Session} from '../models/types';
import type {ApiError} from '../services/api/apiError';
import {createHttpClient} from '../services/api/httpClient';
import type {CoreServices} from '../services/types';
import {createCommitter} from '../storage/committer';
import {getAccountDatabaseName} from '../storage/keys';
import {ACCOUNT_MIGRATIONS, migrateDatabase} from '../storage/migrations';
import {openSliceStorage} from '../storage/sliceStorage';
import {createSyncScheduler} from '../sync/scheduler';
import {createReduxStore, rehydrateSlices, SLICE_NAMES, stateRestored} from './persistedStore';
import type {ReduxStore} from './persistedStore';

/** One account's Redux store, database, API client and sync loop. */
export interface OpenAccount {
  id: string;
  reduxStore: ReduxStore;
  startSession(session: Session): Promise<void>;
  startSync(): void;
  /** Stops syncing, and resolves once the writes in progress are stored. */
  close(): Promise<void>;
}

export interface AccountListeners {
  onUnauthorized(error: ApiError): void;
  onStorageFailure(): void;
}

/** Rejects, having overwritten nothing, if the stored data cannot be read. */
export async function openAccount(
  services: CoreServices,
  accountId: string,
  listeners: AccountListeners,
): Promise<OpenAccount> {
  const database = services.openDatabase(getAccountDatabaseName(accountId));
  await migrateDatabase(database, ACCOUNT_MIGRATIONS);
  const sliceStorage = await openSliceStorage(database, SLICE_NAMES);
  const abortController = new AbortController();

  const committer = createCommitter({
    database,
    createCommitId: () => services.random.createUuid(),
    captureState() {
      const state = reduxStore.getState();
      return () => {
        if (reduxStore.getState() !== state) {
          reduxStore.dispatch(stateRestored(state));
        }
      };
    },
    async takeSliceEntries() {
      await persistor.flush();
      return sliceStorage.takeStagedEntries();
    },
    onRecordsWritten: () => reduxStore.dispatch(api.util.invalidateTags(['Records'])),
    onUnknownOutcome: listeners.onStorageFailure,
  });
  const extra: ThunkExtra = {
    services,
    database,
    commit: committer.commit,
    photoFiles: services.openPhotoFiles(accountId),
    http: createHttpClient(services, {
      getToken: () => reduxStore.getState().session.token,
      onUnauthorized: listeners.onUnauthorized,
      signal: abortController.signal,
    }),
    syncNow: () => scheduler.syncNow(),
  };
  const reduxStore = createReduxStore(sliceStorage, extra);
  const persistor = await rehydrateSlices(reduxStore, sliceStorage);
  const {dispatch, getState, subscribe} = reduxStore;
  const scheduler = createSyncScheduler({...extra, dispatch, getState}, subscribe);

  return {
    id: accountId,
    reduxStore,
    async startSession(session) {
      await committer.commit(() => dispatch(signedIn(session)));
    },
    startSync: scheduler.start,
    async close() {
      scheduler.stop();
      abortController.abort();
      await committer.close();
      dispatch(api.util.resetApiState());
    },
  };
}

export async function eraseAccount(services: CoreServices, accountId: string): Promise<void> {
  await services.openDatabase(getAccountDatabaseName(accountId)).clear();
  await services.openPhotoFiles(accountId).clear();
}
