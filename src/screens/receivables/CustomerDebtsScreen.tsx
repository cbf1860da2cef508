import {FlashList} from '@shopify/flash-list';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {Button, Column, IconButton, Screen, SectionLabel, StackHeader} from '../../components';
import {PagingFooter} from '../../components/PagingFooter';
import {useServices} from '../../context/ServicesContext';
import {selectCustomerDebt} from '../../features/receivables/selectors';
import {useAppSelector} from '../../hooks/redux';
import {useAction} from '../../hooks/useAction';
import {useToday} from '../../hooks/useToday';
import {findEarliestDueDate} from '../../models/receivable';
import {toNameKey} from '../../models/text';
import {useAppNavigation, useRouteParams} from '../../navigation/useAppNavigation';
import {BalanceCard} from './components/BalanceCard';
import {DebtCard} from './components/DebtCard';
import {SHARED_LIST_PROPS} from './receivableList';
import {useClosedReceivables} from './useClosedReceivables';
import {useReceivableText} from './useReceivableText';
import {useStatement} from './useStatement';

export function CustomerDebtsScreen() {
  const {t} = useTranslation();
  const {shareSheet} = useServices();
  const {navigate} = useAppNavigation();
  const {runAction} = useAction();
  const today = useToday();
  const {describeDueDate} = useReceivableText(today);
  const createStatement = useStatement(today);
  const {customerName} = useRouteParams<'CustomerDebts'>();
  const debt = useAppSelector(state => selectCustomerDebt(state, customerName));
  const closed = useClosedReceivables();
  const openCount = debt?.receivables.length ?? 0;

  const receivables = useMemo(() => {
    const openReceivables = debt?.receivables ?? [];
    const customerKey = toNameKey(customerName);
    const closedReceivables = closed.receivables.filter(
      // The closed list reloads a moment after a debt reopens, as when a repayment is discarded.
      ({id, customerName: name}) =>
        toNameKey(name) === customerKey && !openReceivables.some(open => open.id === id),
    );
    return [...openReceivables, ...closedReceivables];
  }, [debt, closed.receivables, customerName]);

  return (
    <Screen
      isScrollable={false}
      header={
        <StackHeader
          title={customerName}
          actions={
            debt && (
              <IconButton
                icon="share-variant-outline"
                label={t('receivables.statement.share')}
                onPress={() => runAction(() => shareSheet.shareText(createStatement(debt)))}
              />
            )
          }
        />
      }
      footer={
        debt && (
          <Button
            icon="cash-plus"
            label={t('receivables.payment.title')}
            onPress={() => navigate('Repayment', {customerName})}
          />
        )
      }>
      <FlashList
        {...SHARED_LIST_PROPS}
        data={receivables}
        keyExtractor={receivable => receivable.id}
        ListHeaderComponent={
          <Column style={styles.header}>
            <BalanceCard
              label={t('receivables.balance')}
              amount={debt?.balance ?? 0}
              caption={
                debt
                  ? `${t('receivables.debtCount', {count: openCount})} · ${describeDueDate(findEarliestDueDate(debt.receivables))}`
                  : t('receivables.nothingOwed')
              }
            />
          </Column>
        }
        ListFooterComponent={
          <PagingFooter paging={closed.paging} offlineMessage={closed.offlineMessage} />
        }
        renderItem={({item, index}) => (
          <Column style={styles.item}>
            {(index === 0 || index === openCount) && (
              <SectionLabel
                label={t(index < openCount ? 'receivables.openDebts' : 'receivables.closedDebts')}
              />
            )}
            <DebtCard
              receivable={item}
              today={today}
              onPay={
                index < openCount && openCount > 1
                  ? () => navigate('Repayment', {customerName, receivableId: item.id})
                  : undefined
              }
            />
          </Column>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {paddingTop: 4},
  item: {paddingTop: 10},
});
