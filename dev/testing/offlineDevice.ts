import {storeChanges} from '../../src/features/records/storeChanges';
import {pagePulled} from '../../src/features/sync/pullSlice';
import type {AppThunk} from '../../src/features/types';
import {getCurrencyExponent} from '../../src/models/money';
import {CASHIER_PERMISSIONS, MANAGER_PERMISSIONS} from '../../src/models/permissions';
import type {Account, Changes, Store} from '../../src/models/types';
import {openAccount} from '../../src/runtime/account';
import type {CoreServices} from '../../src/services/types';
import {openDeviceStorage} from '../../src/storage/deviceStorage';
import {getWindowStartDate} from '../fakeServer/pullWindow';
import {createStandInServices} from '../standIns/coreServices';
import {TestDevice} from './testDevice';

/** Noon in Jakarta on Sunday 10 January 2027. */
export const TEST_TIME_MS = Date.parse('2027-01-10T12:00:00+07:00');

export interface AccountSeed {
  store?: Partial<Store>;
  account?: Partial<Account>;
}

/** Stores `changes` as a pull would, without an Outbox row. */
export function receiveChanges(changes: Changes): AppThunk {
  return (dispatch, _, {commit}) => commit(batch => storeChanges(batch, dispatch, changes));
}

function completeFirstPull(seed: AccountSeed): AppThunk {
  return async (dispatch, _, {commit, services: {clock, random, device}}) => {
    const updatedAt = new Date(clock.getTimeMs()).toISOString();
    const createRecord = (name: string) => ({id: random.createUuid(), name, updatedAt});
    const store = {
      name: 'Test stall',
      receiptFooter: '',
      currency: device.getCurrency(),
      currencyExponent: getCurrencyExponent(device.getCurrency()),
      locale: device.getLocale(),
      dayStartHour: 0,
      tracksPreparation: false,
      updatedAt,
      ...seed.store,
    };
    const employees = [{...createRecord('Sri'), isOwner: true, isActive: true}];
    const positions = [
      {...createRecord('Cashier'), ...CASHIER_PERMISSIONS},
      {...createRecord('Manager'), ...MANAGER_PERMISSIONS},
    ];
    await dispatch(receiveChanges({store, employees, positions}));
    const windowStartDate = getWindowStartDate(clock.getTimeMs());
    const progress = {revision: 1, baselineRevision: 1, hasMore: false, serverTime: updatedAt};
    await commit(() => dispatch(pagePulled({...progress, windowStartDate})));
  };
}

/** Writes a signed-in account with an empty store to the phone, without a server. */
async function seedAccount(services: CoreServices, seed: AccountSeed = {}): Promise<void> {
  const deviceStorage = await openDeviceStorage(services);
  const userId = services.random.createUuid();
  const account = await openAccount(services, userId, {
    onUnauthorized() {},
    onStorageFailure() {},
  });
  const claims = btoa(JSON.stringify({exp: Number.MAX_SAFE_INTEGER}));
  await account.startSession({
    token: `header.${claims}.signature`,
    syncEpoch: 'test',
    account: {
      userId,
      email: 'owner@example.com',
      referralCode: 'TESTCODE',
      hasClaimedReferral: false,
      hasStore: true,
      deviceId: deviceStorage.getRecord().deviceId,
      deviceLetter: 'A',
      deviceCount: 1,
      ...seed.account,
    },
  });
  await account.reduxStore.dispatch(completeFirstPull(seed));
  await account.close();
  await deviceStorage.update(() => ({activeAccountId: userId}));
}

/** Returns a running, signed-in device that reaches no server unless `services` has a transport. */
export async function startOfflineDevice(
  seed: AccountSeed = {},
  services = createStandInServices({timeMs: TEST_TIME_MS}),
): Promise<TestDevice> {
  await seedAccount(services, seed);
  const device = new TestDevice(services);
  await device.runtime.start();
  return device;
}
