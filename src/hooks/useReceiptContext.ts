import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';

import {selectStore} from '../features/settings/selectors';
import {selectEmployeesById} from '../features/staff/selectors';
import {useDateFormat} from '../i18n/useDateFormat';
import type {ReceiptContext} from '../models/receipt/context';
import {useAppSelector} from './redux';

export function useReceiptContext(): ReceiptContext {
  const {t} = useTranslation();
  const {formatDate, formatDateTime} = useDateFormat();
  const store = useAppSelector(selectStore);
  const employeesById = useAppSelector(selectEmployeesById);

  return useMemo(
    () => ({
      store,
      translate: (label, values) => t(`printing.receipt.${label}`, {replace: values}),
      formatDate,
      formatDateTime,
      findEmployeeName: employeeId => employeesById[employeeId]?.name,
    }),
    [employeesById, formatDate, formatDateTime, store, t],
  );
}
