import {useTranslation} from 'react-i18next';

import {AppText, ListRow, RowGroup} from '../../../components';
import {selectReceivableTotals} from '../../../features/receivables/selectors';
import {useAppSelector} from '../../../hooks/redux';
import {useMoney} from '../../../hooks/useMoney';
import {useToday} from '../../../hooks/useToday';
import {useAppNavigation} from '../../../navigation/useAppNavigation';

export function ReceivablesRow() {
  const {t} = useTranslation();
  const {navigate} = useAppNavigation();
  const {formatMoney} = useMoney();
  const today = useToday();
  const {balance, customerCount, overdueCustomerCount} = useAppSelector(state =>
    selectReceivableTotals(state, today),
  );

  const subtitle = (
    <AppText variant="secondary">
      {customerCount > 0
        ? t('records.home.customerCount', {count: customerCount})
        : t('records.home.noReceivables')}
      {overdueCustomerCount > 0 && (
        <>
          {' · '}
          <AppText variant="secondaryStrong" color="danger">
            {t('records.home.overdueCount', {count: overdueCustomerCount})}
          </AppText>
        </>
      )}
    </AppText>
  );

  return (
    <RowGroup>
      <ListRow
        icon="notebook-outline"
        tone="warning"
        title={t('records.home.owed', {amount: formatMoney(balance)})}
        subtitle={subtitle}
        onPress={() => navigate('Receivables')}
      />
    </RowGroup>
  );
}
