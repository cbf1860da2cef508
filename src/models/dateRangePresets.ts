import {getMonthStart, shiftDate, type DateRange} from './businessDate';

export const DATE_RANGE_PRESETS = [
  'today',
  'yesterday',
  'last7Days',
  'last30Days',
  'thisMonth',
  'lastMonth',
] as const;

export type DateRangePreset = (typeof DATE_RANGE_PRESETS)[number];

/** A preset follows the current date, while a custom range is fixed. */
export type DateRangeSelection = DateRangePreset | DateRange;

export function resolveDateRange(selection: DateRangeSelection, today: string): DateRange {
  const yesterday = shiftDate(today, -1);
  const lastMonthEnd = shiftDate(getMonthStart(today), -1);
  const presetRanges: Record<DateRangePreset, DateRange> = {
    today: {from: today, to: today},
    yesterday: {from: yesterday, to: yesterday},
    last7Days: {from: shiftDate(today, -6), to: today},
    last30Days: {from: shiftDate(today, -29), to: today},
    thisMonth: {from: getMonthStart(today), to: today},
    lastMonth: {from: getMonthStart(lastMonthEnd), to: lastMonthEnd},
  };
  return typeof selection === 'string' ? presetRanges[selection] : selection;
}
