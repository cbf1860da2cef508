import {ApiError} from '../services/api/apiError';
import {createHttpClient} from '../services/api/httpClient';
import type {CoreServices} from '../services/types';
import type {DeviceStorage, RetainedAccount} from '../storage/deviceStorage';
import {eraseAccount} from './account';

export function omitAccount(accounts: RetainedAccount[], accountId: string): RetainedAccount[] {
  return accounts.filter(account => account.accountId !== accountId);
}

/** The entry goes last, so that an interrupted erasure is repeated. */
export async function eraseRetainedAccount(
  services: CoreServices,
  deviceStorage: DeviceStorage,
  accountId: string,
): Promise<void> {
  await eraseAccount(services, accountId);
  await deviceStorage.update(({retainedAccounts}) => ({
    retainedAccounts: omitAccount(retainedAccounts, accountId),
  }));
}

/** Signs this device out on the server, and resolves true if the account has been purged. */
export async function revokeRetainedToken(
  services: CoreServices,
  deviceId: string,
  {token}: RetainedAccount,
): Promise<boolean> {
  try {
    await createHttpClient(services, {getToken: () => token}).delete(`/devices/${deviceId}`);
    return false;
  } catch (error) {
    return error instanceof ApiError && error.code === 'account_deleted';
  }
}
