import {useTranslation} from 'react-i18next';

import {Badge} from '../../../components';
import {selectReceivableTotals} from '../../../features/receivables/selectors';
import {useAppSelector} from '../../../hooks/redux';
import {useToday} from '../../../hooks/useToday';

/** Counts the customers with an overdue debt, and draws nothing for none. */
export function OverdueBadge() {
  const {t} = useTranslation();
  const today = useToday();
  const count = useAppSelector(state => selectReceivableTotals(state, today).overdueCustomerCount);
  return count > 0 ? <Badge tone="danger" label={t('receivables.overdueCount', {count})} /> : null;
}
