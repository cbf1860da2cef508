import {useTranslation} from 'react-i18next';
import {selectEmployeesById} from '../features/staff/selectors';
import {useAppSelector} from './redux';

export function useEmployeeName(employeeId: string): string {
  const {t} = useTranslation();
  const name = useAppSelector(state => selectEmployeesById(state)[employeeId]?.name);
  return name ?? t('records.unknownEmployee');
}
