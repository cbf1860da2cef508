import {createSelector} from '@reduxjs/toolkit';
import type {RootState} from '../types';

/** Returns the first date that the phone holds whole. Earlier days come from the server. */
export function selectWindowStartDate(state: RootState): string {
  return state.pull.windowStartDate;
}

/** Returns the dates that have records on the phone, newest first. */
export const selectStoredDates = createSelector(
  [(state: RootState) => state.days.highestNumberByDate],
  highestNumberByDate => Object.keys(highestNumberByDate).sort().reverse(),
);
