import {countDays, getMonthStart, shiftDate, type DateRange} from './businessDate';

export const PERIOD_UNITS = ['day', 'week', 'month'] as const;

export type PeriodUnit = (typeof PERIOD_UNITS)[number];

/** A whole calendar period, or any range. A week starts on Monday. */
export interface ReportPeriod extends DateRange {
  unit: PeriodUnit | 'custom';
}

export function getPeriodContaining(unit: PeriodUnit, date: string): ReportPeriod {
  switch (unit) {
    case 'day':
      return {unit, from: date, to: date};
    case 'week': {
      const from = shiftDate(date, -((new Date(date).getUTCDay() + 6) % 7));
      return {unit, from, to: shiftDate(from, 6)};
    }
    case 'month': {
      const from = getMonthStart(date);
      return {unit, from, to: shiftDate(getMonthStart(shiftDate(from, 31)), -1)};
    }
  }
}

export function stepPeriod(period: ReportPeriod, step: 1 | -1): ReportPeriod {
  if (period.unit === 'custom') {
    const dayCount = step * countDays(period);
    return {...period, from: shiftDate(period.from, dayCount), to: shiftDate(period.to, dayCount)};
  }
  return getPeriodContaining(period.unit, shiftDate(step > 0 ? period.to : period.from, step));
}

export interface ReportRanges {
  current: DateRange;
  previous: DateRange;
}

/** A period that is still running ends today, and is compared with as many days of the last one. */
export function getReportRanges(period: ReportPeriod, today: string): ReportRanges {
  const previous = stepPeriod(period, -1);
  const isRunning = period.from <= today && today < period.to;
  const current = {from: period.from, to: isRunning ? today : period.to};
  const elapsedEnd = shiftDate(previous.from, countDays(current) - 1);
  const previousEnd = isRunning && elapsedEnd < previous.to ? elapsedEnd : previous.to;
  return {current, previous: {from: previous.from, to: previousEnd}};
}
