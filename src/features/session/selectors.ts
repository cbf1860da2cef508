import type {Account} from '../../models/types';
import type {RootState} from '../types';

export type AccountStage = 'needsStore' | 'downloading' | 'ready';

export function selectAccount(state: RootState): Account {
  if (!state.session.account) {
    throw new Error('the session has no account');
  }
  return state.session.account;
}

export function selectAccountStage(state: RootState): AccountStage {
  if (!selectAccount(state).hasStore) {
    return 'needsStore';
  }
  return state.pull.lastSyncedAt && state.settings.store ? 'ready' : 'downloading';
}

export function selectIsPro(state: RootState, timeMs: number): boolean {
  const {proUntil} = selectAccount(state);
  return proUntil !== undefined && Date.parse(proUntil) > timeMs;
}

/** Returns the letter for new order numbers, which a store with a single device does not show. */
export function selectDeviceLetter(state: RootState): string | undefined {
  const {deviceCount, deviceLetter} = selectAccount(state);
  return deviceCount > 1 ? deviceLetter : undefined;
}
