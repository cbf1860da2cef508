import {createNavigationContainerRef, type ParamListBase} from '@react-navigation/native';

import type {StoreSetupInput} from '../../src/features/settings/thunks';
import type {AppThunk} from '../../src/features/types';
import {createNavigateAction, type RouteTarget} from '../../src/navigation/useAppNavigation';
import {createAppRuntime} from '../../src/runtime/appRuntime';
import {createSampleStall} from '../sampleStall/createSampleStall';
import {createObservable} from '../../src/utils/observable';
import {createEmptyStore, fetchSignInCode, logIn} from '../testing/testLogin';
import {createPreviewServices} from './previewServices';
import {createPreviewSwitches} from './previewSwitches';
import * as thunks from './thunks';

export type Thunks = typeof thunks;

/** The running preview, as the side panel and the browser tests see it. */
export function createPreviewHandle(query: URLSearchParams) {
  const switches = createPreviewSwitches();
  const services = createPreviewServices(query, switches);
  const navigationRef = createNavigationContainerRef<ParamListBase>();
  const latestMail = createObservable<{email?: string; code?: string}>({});
  const runtime = createAppRuntime({
    ...services,
    async httpAdapter(config) {
      const response = await services.httpAdapter(config);
      // A 202 means that a code was mailed, for sign-in or for a PIN reset.
      if (response.status === 202) {
        const email =
          JSON.parse(config.data).email ?? getReduxStore().getState().session.account?.email;
        latestMail.setState({email, code: await fetchSignInCode(services, email)});
      }
      return response;
    },
  });

  function getReduxStore() {
    const {account, status} = runtime.getSnapshot();
    if (!account) {
      throw new Error(`expected a signed-in runtime, got ${status}`);
    }
    return account.reduxStore;
  }

  return {
    services,
    runtime,
    switches,
    navigationRef,
    latestMail,
    getState: () => getReduxStore().getState(),
    dispatch(name: keyof Thunks, thunkArguments: unknown[]) {
      const createThunk = thunks[name] as (...values: unknown[]) => AppThunk<unknown>;
      return getReduxStore().dispatch(createThunk(...thunkArguments));
    },
    navigate: (target: RouteTarget) => navigationRef.dispatch(createNavigateAction(...target)),
    openStore: (email: string, input?: Partial<StoreSetupInput>) =>
      logIn(runtime, services, email, createEmptyStore(input)),
    openSampleStall: (email: string) => logIn(runtime, services, email, createSampleStall()),
  };
}

export type PreviewHandle = ReturnType<typeof createPreviewHandle>;

declare global {
  interface Window {
    awning: PreviewHandle;
  }
}
