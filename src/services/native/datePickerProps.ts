import {lightFormat} from 'date-fns/lightFormat';
import {parseISO} from 'date-fns/parseISO';
import type {DatePickerProps} from '../types';

/** Returns the library's date props. It works with `Date`s in the phone's time zone. */
export function toLibraryDates({date, minimumDate, maximumDate}: DatePickerProps) {
  return {
    value: parseISO(date),
    minimumDate: minimumDate ? parseISO(minimumDate) : undefined,
    maximumDate: maximumDate ? parseISO(maximumDate) : undefined,
  };
}

export function toCalendarDate(localDate: Date): string {
  return lightFormat(localDate, 'yyyy-MM-dd');
}
