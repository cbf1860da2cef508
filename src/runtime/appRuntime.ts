import {requestAccountDeletion} from '../features/account/thunks';
import {selectWaitingRowCount} from '../features/outbox/selectors';
import {syncNow} from '../features/sync/thunks';
import type {Language, Session} from '../models/types';
import type {ApiError} from '../services/api/apiError';
import type {CoreServices, Unsubscribe} from '../services/types';
import {openDeviceStorage, type DeviceStorage, type Preferences} from '../storage/deviceStorage';
import {createTaskQueue} from '../storage/taskQueue';
import {openAccount, type OpenAccount} from './account';
import {eraseRetainedAccount, omitAccount, revokeRetainedToken} from './retainedAccounts';
import {cancelDeletion, exchangeCode, requestCode} from './signInRequests';

export type SignOutCause = 'requested' | 'unauthorized' | 'deletionPending' | 'accountDeleted';

export interface RuntimeSnapshot {
  /** `failed` means that storage could not be read. `start` tries again. */
  status: 'loading' | 'failed' | 'signedOut' | 'signedIn';
  account?: OpenAccount;
  preferences: Preferences;
  signOutCause?: SignOutCause;
  hasSignedInBefore: boolean;
}

export interface PendingDeletion {
  purgeAt: string;
  /** Cancels the deletion, and completes the sign-in. */
  cancelDeletion(): Promise<void>;
}

function toSignOutCause({code}: ApiError): SignOutCause {
  if (code === 'account_deleted') {
    return 'accountDeleted';
  }
  return code === 'deletion_pending' ? 'deletionPending' : 'unauthorized';
}

/** Owns which account is open. Its transitions run one at a time. */
export class AppRuntime {
  private snapshot: RuntimeSnapshot = {
    status: 'loading',
    preferences: {},
    hasSignedInBefore: false,
  };
  private readonly listeners = new Set<() => void>();
  private readonly enqueue = createTaskQueue();
  private deviceStorage?: DeviceStorage;
  private unsubscribeFromForeground?: Unsubscribe;
  /** The account whose deletion this phone has asked for, whether or not an answer came. */
  private accountBeingDeleted?: OpenAccount;

  constructor(private readonly services: CoreServices) {}

  getSnapshot = (): RuntimeSnapshot => this.snapshot;

  subscribe = (listener: () => void): Unsubscribe => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** Opens the active account, if there is one. It never rejects. */
  start = (): Promise<void> =>
    this.enqueue(async () => {
      await this.closeAccount({status: 'loading'});
      try {
        this.deviceStorage = await openDeviceStorage(this.services);
        const {activeAccountId} = this.deviceStorage.getRecord();
        if (activeAccountId) {
          this.activate(await this.openAccount(activeAccountId));
        } else {
          this.publish({status: 'signedOut'});
        }
      } catch {
        this.publish({status: 'failed'});
        return;
      }
      this.unsubscribeFromForeground ??= this.services.lifecycle.subscribeToForeground(
        this.checkRetainedAccounts,
      );
      this.checkRetainedAccounts();
    });

  stop = (): Promise<void> =>
    this.enqueue(async () => {
      this.unsubscribeFromForeground?.();
      this.unsubscribeFromForeground = undefined;
      await this.closeAccount({status: 'loading'});
    });

  requestCode = (email: string, language: Language): Promise<void> =>
    requestCode(this.services, email, language);

  /** Signs in, unless the account awaits deletion, in which case the caller offers to cancel that. */
  signIn = async (email: string, code: string): Promise<PendingDeletion | undefined> => {
    const {deviceId} = this.getDeviceStorage().getRecord();
    const session = await exchangeCode(this.services, {email, code, deviceId});
    const {purgeAt} = session.account;
    if (!purgeAt) {
      await this.startSession(session);
      return undefined;
    }
    return {
      purgeAt,
      cancelDeletion: async () => this.startSession(await cancelDeletion(this.services, session)),
    };
  };

  /** Keeps the account's data and Outbox for its next sign-in, unless `shouldErase` is true. */
  signOut = (cause: SignOutCause = 'requested', {shouldErase = false} = {}): Promise<void> => {
    const {account} = this.snapshot;
    return this.enqueue(async () => {
      if (account && account === this.snapshot.account) {
        await this.endSession(account, cause, shouldErase);
      }
    });
  };

  /** Syncs a last time, schedules the purge, and erases this phone's copy. */
  deleteAccount = async (storeName: string): Promise<void> => {
    const {account} = this.snapshot;
    if (!account) {
      throw new Error('deleteAccount requires a signed-in runtime');
    }
    await account.reduxStore.dispatch(syncNow());
    this.accountBeingDeleted = account;
    await account.reduxStore.dispatch(requestAccountDeletion(storeName));
    await this.signOut('deletionPending', {shouldErase: true});
  };

  setPreferences = async (changes: Preferences): Promise<void> => {
    await this.getDeviceStorage().update(({preferences}) => ({
      preferences: {...preferences, ...changes},
    }));
    this.publish({});
  };

  private getDeviceStorage(): DeviceStorage {
    if (!this.deviceStorage) {
      throw new Error('the runtime has not started');
    }
    return this.deviceStorage;
  }

  private publish(changes: Partial<RuntimeSnapshot>): void {
    const record = this.deviceStorage?.getRecord();
    this.snapshot = {
      ...this.snapshot,
      preferences: record?.preferences ?? {},
      hasSignedInBefore: Boolean(record?.activeAccountId ?? record?.retainedAccounts.length),
      ...changes,
    };
    this.listeners.forEach(listener => listener());
  }

  private async openAccount(accountId: string): Promise<OpenAccount> {
    const account: OpenAccount = await openAccount(this.services, accountId, {
      onUnauthorized: error => {
        if (account === this.snapshot.account) {
          const cause = toSignOutCause(error);
          const shouldErase = this.isErasureDue(account, cause);
          // If storing the sign-out fails, the next request's 401 repeats it.
          this.signOut(cause, {shouldErase}).catch(() => undefined);
        }
      },
      onStorageFailure: () => {
        this.enqueue(() => this.closeAccount({status: 'failed'}));
      },
    });
    return account;
  }

  /** The 401 that follows a deletion request can arrive before that request's own answer. */
  private isErasureDue(account: OpenAccount, cause: SignOutCause): boolean {
    const isOwnDeletion = cause === 'deletionPending' && account === this.accountBeingDeleted;
    const isSynced = selectWaitingRowCount(account.reduxStore.getState()) === 0;
    return cause === 'accountDeleted' || (isOwnDeletion && isSynced);
  }

  private activate(account: OpenAccount): void {
    this.publish({status: 'signedIn', account, signOutCause: undefined});
    account.startSync();
  }

  private async closeAccount(changes: Partial<RuntimeSnapshot>): Promise<void> {
    const {account} = this.snapshot;
    this.publish({...changes, account: undefined});
    await account?.close();
  }

  private startSession(session: Session): Promise<void> {
    return this.enqueue(async () => {
      if (this.snapshot.account) {
        await this.endSession(this.snapshot.account, 'requested', false);
      }
      const account = await this.openAccount(session.account.userId);
      await account.startSession(session);
      await this.getDeviceStorage().update(({retainedAccounts}) => ({
        activeAccountId: account.id,
        retainedAccounts: omitAccount(retainedAccounts, account.id),
      }));
      this.activate(account);
    });
  }

  private async endSession(account: OpenAccount, cause: SignOutCause, shouldErase: boolean) {
    const deviceStorage = this.getDeviceStorage();
    const {token = ''} = account.reduxStore.getState().session;
    await deviceStorage.update(({retainedAccounts}) => ({
      activeAccountId: undefined,
      retainedAccounts: [...retainedAccounts, {accountId: account.id, token}],
    }));
    await this.closeAccount({status: 'signedOut', signOutCause: cause});
    if (shouldErase) {
      await eraseRetainedAccount(this.services, deviceStorage, account.id);
    } else if (cause === 'requested') {
      this.checkRetainedAccounts();
    }
  }

  /** Erases the copies of purged accounts. After a failure, the next foreground tries again. */
  private checkRetainedAccounts = (): void => {
    const deviceStorage = this.getDeviceStorage();
    const {deviceId, retainedAccounts} = deviceStorage.getRecord();
    for (const retainedAccount of retainedAccounts) {
      revokeRetainedToken(this.services, deviceId, retainedAccount)
        .then(async isPurged => {
          if (isPurged) {
            await eraseRetainedAccount(this.services, deviceStorage, retainedAccount.accountId);
          }
        })
        .catch(() => undefined);
    }
  };
}

export function createAppRuntime(services: CoreServices): AppRuntime {
  return new AppRuntime(services);
}
