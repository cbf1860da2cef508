import {selectAccount} from '../../src/features/session/selectors';
import {setUpStore, type StoreSetupInput} from '../../src/features/settings/thunks';
import {syncNow} from '../../src/features/sync/thunks';
import type {AppThunk} from '../../src/features/types';
import type {AppRuntime} from '../../src/runtime/appRuntime';
import {createHttpClient} from '../../src/services/api/httpClient';
import type {CoreServices} from '../../src/services/types';

/** Returns the latest code that the development server or the fake server has for `email`. */
export async function fetchSignInCode(services: CoreServices, email: string): Promise<string> {
  const {data} = await createHttpClient(services).get<{code: string}>('/dev/mail', {
    params: {email},
  });
  return data.code;
}

export function createEmptyStore(input: Partial<StoreSetupInput> = {}): AppThunk {
  return (dispatch, _, {services}) =>
    dispatch(
      setUpStore({
        name: 'Test stall',
        ownerName: 'Sri',
        receiptFooter: 'Thank you!',
        currency: services.device.getCurrency(),
        cashierPositionName: 'Cashier',
        managerPositionName: 'Manager',
        ...input,
      }),
    );
}

/** Signs in without the screens. With `createStore`, it resolves once the store is open. */
export async function logIn(
  runtime: AppRuntime,
  services: CoreServices,
  email: string,
  createStore?: AppThunk,
): Promise<void> {
  await runtime.requestCode(email, 'en');
  await runtime.signIn(email, await fetchSignInCode(services, email));
  const reduxStore = runtime.getSnapshot().account?.reduxStore;
  if (!reduxStore) {
    throw new Error(`signing in as ${email} opened no account`);
  }
  if (createStore) {
    if (!selectAccount(reduxStore.getState()).hasStore) {
      await reduxStore.dispatch(createStore);
    }
    await reduxStore.dispatch(syncNow());
  }
}
