import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {AppText, ListRow, PAYMENT_METHOD_ICONS, RowGroup} from '../../../components';
import type {SaleDetails} from '../../../features/sales/storedSaleDetails';
import {useLayout} from '../../../hooks/useLayout';
import {useMoney} from '../../../hooks/useMoney';
import {getBalance} from '../../../models/receivable';
import type {Transaction} from '../../../models/types';
import {useAppNavigation} from '../../../navigation/useAppNavigation';
import {useCanOpen} from '../../../navigation/useCanOpen';

export function SalePayments({details: {sale, receivable}}: {details: SaleDetails}) {
  const {t} = useTranslation();
  const {formatMoney} = useMoney();
  const {isNarrow} = useLayout();
  const {navigate} = useAppNavigation();
  const canOpen = useCanOpen();
  const openDebts =
    receivable?.status === 'open' && canOpen('CustomerDebts')
      ? () => navigate('CustomerDebts', {customerName: receivable.customerName})
      : undefined;

  function describeTransaction({amount, cashReceived = amount, customerName: name}: Transaction) {
    if (name && receivable) {
      return t(`records.sale.debts.${receivable.status}`, {
        name,
        amount: formatMoney(getBalance(receivable)),
      });
    }
    if (cashReceived > amount) {
      return t('records.sale.change', {
        received: formatMoney(cashReceived),
        change: formatMoney(cashReceived - amount),
      });
    }
    return name;
  }

  return (
    <RowGroup label={t('records.sale.payment')}>
      {sale.transactions.map((transaction, index) => (
        <ListRow
          key={index}
          {...(isNarrow ? undefined : PAYMENT_METHOD_ICONS[transaction.method])}
          title={t(`common.methods.${transaction.method}`)}
          subtitle={describeTransaction(transaction)}
          onPress={transaction.method === 'receivable' ? openDebts : undefined}
          hasChevron={transaction.method === 'receivable' && openDebts !== undefined}
          trailing={
            <AppText variant="bodyStrong" style={styles.amount}>
              {formatMoney(transaction.amount)}
            </AppText>
          }
        />
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  amount: {flexShrink: 0},
});
