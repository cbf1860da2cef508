import {MS_PER_DAY, MS_PER_HOUR, MS_PER_MINUTE} from '../utils/time';

/** An inclusive range of `YYYY-MM-DD` dates, which sort correctly as text. */
export interface DateRange {
  from: string;
  to: string;
}

/** When something happened, and the business day that it counts towards. */
export interface DayStamp {
  at: string;
  businessDate: string;
  utcOffsetMinutes: number;
}

export function toUtcDate(timeMs: number): string {
  return new Date(timeMs).toISOString().slice(0, 10);
}

export function createDayStamp(
  timeMs: number,
  utcOffsetMinutes: number,
  dayStartHour: number,
): DayStamp {
  return {
    at: new Date(timeMs).toISOString(),
    businessDate: toUtcDate(timeMs + utcOffsetMinutes * MS_PER_MINUTE - dayStartHour * MS_PER_HOUR),
    utcOffsetMinutes,
  };
}

/** Returns a `Date` whose UTC fields show the wall clock of the phone that stamped `timestamp`. */
export function toWallClock(timestamp: string, utcOffsetMinutes: number): Date {
  return new Date(Date.parse(timestamp) + utcOffsetMinutes * MS_PER_MINUTE);
}

export function shiftDate(date: string, dayCount: number): string {
  return toUtcDate(Date.parse(date) + dayCount * MS_PER_DAY);
}

export function getMonthStart(date: string): string {
  return `${date.slice(0, 8)}01`;
}

/** Returns the number of days in the range, counting both ends. */
export function countDays({from, to}: DateRange): number {
  return (Date.parse(to) - Date.parse(from)) / MS_PER_DAY + 1;
}

export function listDates(range: DateRange): string[] {
  return Array.from({length: countDays(range)}, (_, index) => shiftDate(range.from, index));
}

/** Returns an `updatedAt` that is later than the previous one, even when the clock went back. */
export function getNextUpdatedAt(timeMs: number, previousUpdatedAt?: string): string {
  const minimumMs = previousUpdatedAt ? Date.parse(previousUpdatedAt) + 1 : timeMs;
  return new Date(Math.max(timeMs, minimumMs)).toISOString();
}
