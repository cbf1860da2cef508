import type {Unsubscribe} from '../services/types';

export interface Observable<State> {
  getState(): State;
  setState(change: Partial<State>): void;
  subscribe(listener: () => void): Unsubscribe;
}

/** State outside Redux that `useSyncExternalStore` can read. */
export function createObservable<State extends object>(initialState: State): Observable<State> {
  const listeners = new Set<() => void>();
  let state = initialState;
  return {
    getState: () => state,
    setState(change) {
      state = {...state, ...change};
      [...listeners].forEach(listener => listener());
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
