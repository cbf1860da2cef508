import {shiftDate, toUtcDate} from '../../src/models/businessDate';

const WINDOW_DAY_COUNT = 35;

/** Returns the first business date that the server's pull covers at `serverTimeMs`. */
export function getWindowStartDate(serverTimeMs: number): string {
  return shiftDate(toUtcDate(serverTimeMs), -WINDOW_DAY_COUNT);
}
