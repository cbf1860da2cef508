import {configureStore, createAction, type Reducer} from '@reduxjs/toolkit';
import {persistReducer, persistStore, type Persistor} from 'redux-persist';
import {api} from '../features/api';
import {persistedReducers, transientReducers, type RootState} from '../features/rootReducer';
import type {ThunkExtra} from '../features/types';
import type {SliceStorage} from '../storage/sliceStorage';

type SliceName = keyof typeof persistedReducers;

export const SLICE_NAMES = Object.keys(persistedReducers) as SliceName[];

/** Puts every persisted slice back to its value in the payload. */
export const stateRestored = createAction<RootState>('storage/stateRestored');

function persistSlice(sliceName: SliceName, storage: SliceStorage): Reducer {
  const reducer = persistedReducers[sliceName] as Reducer;
  // The storage engine serializes at commit time, so that nothing is encoded twice or needlessly.
  const config = {key: sliceName, keyPrefix: '', storage, timeout: 0, serialize: false};
  return persistReducer({...config, deserialize: false} as typeof config, (state, action) =>
    stateRestored.match(action) ? action.payload[sliceName] : reducer(state, action),
  );
}

export function createReduxStore(storage: SliceStorage, extra: ThunkExtra) {
  const sliceReducers = Object.fromEntries(
    SLICE_NAMES.map(sliceName => [sliceName, persistSlice(sliceName, storage)]),
  ) as typeof persistedReducers;
  return configureStore({
    reducer: {...sliceReducers, ...transientReducers},
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: {extraArgument: extra},
        // Both checks walk the whole state on every action.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(api.middleware),
    devTools: false,
  });
}

export type ReduxStore = ReturnType<typeof createReduxStore>;

export async function rehydrateSlices(
  reduxStore: ReduxStore,
  storage: SliceStorage,
): Promise<Persistor> {
  const persistor = await new Promise<Persistor>(resolve => {
    const pendingPersistor = persistStore(reduxStore, null, () => resolve(pendingPersistor));
  });
  // redux-persist stages every slice after loading it, though storage already holds those values.
  await persistor.flush();
  storage.discardStaged();
  return persistor;
}
