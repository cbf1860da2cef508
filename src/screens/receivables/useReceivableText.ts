import {useTranslation} from 'react-i18next';

import {useDateFormat} from '../../i18n/useDateFormat';
import {countDays} from '../../models/businessDate';
import {formatOrderNumber} from '../../models/order';
import type {Receivable} from '../../models/types';

const DAYS_PER_WEEK = 7;

export function useReceivableText(today: string) {
  const {t} = useTranslation();
  const {formatDate} = useDateFormat();

  /** Returns the date, with its year only when that is not the current one. */
  function formatShortDate(date: string): string {
    return formatDate(date, date.slice(0, 4) === today.slice(0, 4) ? 'dayMonth' : 'date');
  }

  function describeDueDate(dueDate: string | undefined): string {
    if (!dueDate) {
      return t('receivables.due.none');
    }
    const remainingDayCount = countDays({from: today, to: dueDate}) - 1;
    if (remainingDayCount < 0) {
      return t('receivables.due.overdue', {count: -remainingDayCount});
    }
    if (remainingDayCount <= 1) {
      return t(remainingDayCount === 0 ? 'receivables.due.today' : 'receivables.due.tomorrow');
    }
    const date =
      remainingDayCount < DAYS_PER_WEEK ? formatDate(dueDate, 'weekday') : formatShortDate(dueDate);
    return t('receivables.due.date', {date});
  }

  function formatOrderTitle(receivable: Receivable): string {
    return t('common.orderNumber', {number: formatOrderNumber(receivable)});
  }

  return {formatShortDate, describeDueDate, formatOrderTitle};
}
