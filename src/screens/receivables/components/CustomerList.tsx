import {FlashList} from '@shopify/flash-list';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {Avatar, Card, EmptyState, NoResultsState} from '../../../components';
import {useStyles} from '../../../context/ThemeContext';
import {
  selectCustomerDebtsByDueDate,
  type CustomerDebt,
} from '../../../features/receivables/selectors';
import {useAppSelector} from '../../../hooks/redux';
import {isOverdue} from '../../../models/receivable';
import {useAppNavigation} from '../../../navigation/useAppNavigation';
import type {Colors} from '../../../theme';
import {filterByCustomer, SHARED_LIST_PROPS, type ReceivableListProps} from '../receivableList';
import {BalanceSummary} from './BalanceSummary';

function CustomerCard({
  debt: {customerName, receivables},
  today,
}: {
  debt: CustomerDebt;
  today: string;
}) {
  const styles = useStyles(createStyles);
  const {navigate} = useAppNavigation();
  const hasOverdue = receivables.some(receivable => isOverdue(receivable, today));
  return (
    <Card
      onPress={() => navigate('CustomerDebts', {customerName})}
      style={[styles.card, hasOverdue && styles.overdue]}>
      <BalanceSummary
        title={customerName}
        leading={<Avatar name={customerName} tone={hasOverdue ? 'danger' : 'primary'} />}
        receivables={receivables}
        today={today}
      />
    </Card>
  );
}

export function CustomerList({header, today, search, onClearSearch}: ReceivableListProps) {
  const {t} = useTranslation();
  const debts = useAppSelector(selectCustomerDebtsByDueDate);
  return (
    <FlashList
      {...SHARED_LIST_PROPS}
      data={filterByCustomer(debts, search)}
      keyExtractor={debt => debt.customerKey}
      renderItem={({item}) => <CustomerCard debt={item} today={today} />}
      ListHeaderComponent={header}
      ListEmptyComponent={
        search ? (
          <NoResultsState query={search} onClear={onClearSearch} />
        ) : (
          <EmptyState
            icon="notebook-check-outline"
            title={t('receivables.emptyOpenTitle')}
            message={t('receivables.emptyOpenMessage')}
          />
        )
      }
    />
  );
}

const createStyles = (colors: Colors) =>
  StyleSheet.create({
    card: {marginBottom: 12},
    overdue: {borderColor: colors.danger},
  });
