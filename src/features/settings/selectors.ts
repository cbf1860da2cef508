import {createDayStamp} from '../../models/businessDate';
import type {Store} from '../../models/types';
import type {Clock} from '../../services/types';
import type {RootState} from '../types';

/** Valid once the account stage is `ready`. */
export function selectStore(state: RootState): Store {
  if (!state.settings.store) {
    throw new Error('the store has not been downloaded');
  }
  return state.settings.store;
}

export function selectIsCurrencyLocked(state: RootState): boolean {
  return state.settings.isCurrencyLocked;
}

/** Returns the current business date. */
export function selectToday(state: RootState, clock: Clock): string {
  const {dayStartHour} = selectStore(state);
  return createDayStamp(clock.getTimeMs(), clock.getUtcOffsetMinutes(), dayStartHour).businessDate;
}
