import {format} from 'date-fns/format';
import {enGB} from 'date-fns/locale/en-GB';
import {id} from 'date-fns/locale/id';
import {parseISO} from 'date-fns/parseISO';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';

import {useServices} from '../context/ServicesContext';
import {shiftDate, toWallClock, type DateRange} from '../models/businessDate';
import {useLanguage} from './useLanguage';

const DATE_LOCALES = {en: enGB, id};

const DATE_PATTERNS = {
  date: 'd MMM yyyy',
  dayMonth: 'd MMM',
  long: 'EEEE d MMMM',
  weekday: 'EEEE',
  shortWeekday: 'EEE',
  month: 'MMMM yyyy',
};

/** A `date` is `YYYY-MM-DD`. A timestamp shows at `utcOffsetMinutes`, or else in local time. */
export function useDateFormat() {
  const {t} = useTranslation();
  const {clock} = useServices();
  const language = useLanguage();

  return useMemo(() => {
    function formatDate(date: string, pattern: keyof typeof DATE_PATTERNS = 'date'): string {
      return format(parseISO(date), DATE_PATTERNS[pattern], {locale: DATE_LOCALES[language]});
    }

    function toWallClockText(timestamp: string, utcOffsetMinutes = clock.getUtcOffsetMinutes()) {
      return toWallClock(timestamp, utcOffsetMinutes).toISOString();
    }

    function formatTime(timestamp: string, utcOffsetMinutes?: number): string {
      return toWallClockText(timestamp, utcOffsetMinutes).slice(11, 16);
    }

    function formatTimestampDate(timestamp: string, utcOffsetMinutes?: number): string {
      return formatDate(toWallClockText(timestamp, utcOffsetMinutes).slice(0, 10));
    }

    function formatDateTime(timestamp: string, utcOffsetMinutes?: number): string {
      return `${formatTimestampDate(timestamp, utcOffsetMinutes)}, ${formatTime(timestamp, utcOffsetMinutes)}`;
    }

    /** Returns "Today", "Yesterday" or the date, with its year only when that differs. */
    function formatRelativeDate(date: string, today: string): string {
      if (date === today) {
        return t('common.today');
      }
      if (date === shiftDate(today, -1)) {
        return t('common.yesterday');
      }
      return formatDate(date, isSameYear(date, today) ? 'long' : 'date');
    }

    function formatDateRange({from, to}: DateRange): string {
      return from === to
        ? formatDate(to)
        : `${formatDate(from, isSameYear(from, to) ? 'dayMonth' : 'date')} – ${formatDate(to)}`;
    }

    return {
      formatDate,
      formatTime,
      formatTimestampDate,
      formatDateTime,
      formatRelativeDate,
      formatDateRange,
    };
  }, [clock, language, t]);
}

function isSameYear(firstDate: string, secondDate: string): boolean {
  return firstDate.slice(0, 4) === secondDate.slice(0, 4);
}
