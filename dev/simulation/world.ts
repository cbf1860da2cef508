import assert from 'node:assert/strict';
import {setImmediate as waitForIdle} from 'node:timers/promises';
import {discardRejectedRows} from '../../src/features/outbox/rejectionThunks';
import {selectRejections} from '../../src/features/outbox/selectors';
import {selectAccountStage} from '../../src/features/session/selectors';
import {syncNow} from '../../src/features/sync/thunks';
import type {PushRow} from '../../src/models/types';
import {getAccountDatabaseName, storageKeys} from '../../src/storage/keys';
import {createEmail, signIn} from '../testing/serverDevice';
import type {TestServer} from '../testing/testServer';
import {SimulatedAccount} from './ledger';
import {SimulatedNetwork} from './network';
import {SimulatedPhone} from './phone';
import {SeededRandom} from './seededRandom';
import type {UserAction} from './userActions';

const PHONE_COUNT = 3;

/** Three phones, two owners and the network between them and the real server. */
export class World {
  readonly accounts = [new SimulatedAccount(createEmail()), new SimulatedAccount(createEmail())];
  readonly random: SeededRandom;
  readonly network: SimulatedNetwork;
  readonly phones: SimulatedPhone[];

  constructor(
    readonly server: TestServer,
    seed: number,
    readonly countEvent: (name: string) => void,
  ) {
    const random = (this.random = new SeededRandom(String(seed)));
    this.network = new SimulatedNetwork(server, this.accounts, random, countEvent);
    const transport = {serverUrl: server.url, httpAdapter: this.network.httpAdapter};
    this.phones = Array.from(
      {length: PHONE_COUNT},
      () => new SimulatedPhone({transport, random, countEvent}),
    );
  }

  setFaults(hasFaults: boolean): void {
    this.network.hasFaults = hasFaults;
    this.phones.forEach(phone => (phone.hasFaults = hasFaults));
  }

  /** Returns the account that `phone` is signed in to and has downloaded. */
  findAccount(phone: SimulatedPhone): SimulatedAccount | undefined {
    const openAccount = phone.runtime.getSnapshot().account;
    const isReady = openAccount && selectAccountStage(phone.device.state) === 'ready';
    return this.accounts.find(({userId}) => isReady && userId === openAccount.id);
  }

  async signIn(phone: SimulatedPhone, account: SimulatedAccount): Promise<void> {
    phone.services.network.setConnected(true);
    await phone.run(() => signIn(phone.runtime, this.server, account.email));
  }

  async deliverMessage(): Promise<void> {
    await this.network.deliverMessage();
    await waitForIdle();
  }

  /** Delivers everything in flight. It needs faults to be off. */
  async sync(phone: SimulatedPhone): Promise<void> {
    const outcome = phone.device.dispatch(syncNow()).catch((error: unknown) => error);
    await waitForIdle();
    while (!this.network.isIdle) {
      await this.deliverMessage();
    }
    assert.ifError(await outcome);
  }

  async performAction(phone: SimulatedPhone, action: UserAction): Promise<void> {
    const account = this.findAccount(phone);
    if (!account) {
      return;
    }
    const {dispatch} = phone.device;
    let isAttempted = false;
    phone.createdIds = [];
    const outcome = await phone.run(async () => {
      const thunk = await action.create({device: phone.device, account, random: this.random});
      isAttempted = thunk !== undefined;
      await (thunk && dispatch(thunk));
    });
    if (isAttempted) {
      this.countEvent(`${action.name} ${outcome}`);
    }
    if (isAttempted && action.isPushed) {
      account.entries.push({name: action.name, outcome, createdIds: [...phone.createdIds]});
    }
  }

  async discardRows(phone: SimulatedPhone, account: SimulatedAccount, recordId: string) {
    const entries = phone.services.disk.getEntries(getAccountDatabaseName(account.userId));
    const rows: PushRow[] = selectRejections(phone.device.state)
      .filter(rejection => rejection.recordId === recordId)
      .map(({sequence}) => JSON.parse(entries.get(storageKeys.rejectedRow(sequence)) ?? '{}'));
    account.recordDiscard(
      recordId,
      rows.map(row => row.id),
    );
    await phone.run(() => phone.device.dispatch(discardRejectedRows([recordId])));
  }
}
