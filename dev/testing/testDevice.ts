import {syncNow} from '../../src/features/sync/thunks';
import type {AppDispatch, RootState} from '../../src/features/types';
import {createAppRuntime, type AppRuntime} from '../../src/runtime/appRuntime';
import type {OpenAccount} from '../../src/runtime/account';
import {getAccountDatabaseName} from '../../src/storage/keys';
import {RecordBatch} from '../../src/storage/recordBatch';
import type {StandInServices} from '../standIns/coreServices';

/** The app's real runtime, without screens, on one stand-in phone. */
export class TestDevice {
  runtime: AppRuntime;

  constructor(readonly services: StandInServices) {
    this.runtime = createAppRuntime(services);
  }

  get account(): OpenAccount {
    const {account, status} = this.runtime.getSnapshot();
    if (!account) {
      throw new Error(`expected a signed-in runtime, got ${status}`);
    }
    return account;
  }

  get dispatch(): AppDispatch {
    return this.account.reduxStore.dispatch;
  }

  get state(): RootState {
    return this.account.reduxStore.getState();
  }

  /** Returns a batch for reading the account's stored records. */
  createBatch(): RecordBatch {
    return new RecordBatch(this.services.openDatabase(getAccountDatabaseName(this.account.id)));
  }

  /** Switches the network on, and resolves once a sync has ended, whatever its outcome. */
  async reconnect(): Promise<void> {
    const {dispatch} = this;
    this.services.network.setConnected(true);
    await dispatch(syncNow()).catch(() => undefined);
  }

  /** Starts a new app on the same disk. */
  async restart(): Promise<void> {
    await this.runtime.stop();
    this.runtime = createAppRuntime(this.services);
    await this.runtime.start();
  }
}
