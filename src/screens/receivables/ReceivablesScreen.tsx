import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {Chip, Column, IconButton, Row, Screen, SearchField, StackHeader} from '../../components';
import {useBackButton} from '../../hooks/useBackButton';
import {useToday} from '../../hooks/useToday';
import {selectReceivableTotals} from '../../features/receivables/selectors';
import {useAppSelector} from '../../hooks/redux';
import {useMoney} from '../../hooks/useMoney';
import {SCREEN_MARGIN} from '../../theme';
import {BalanceCard} from './components/BalanceCard';
import {ClosedReceivableList} from './components/ClosedReceivableList';
import {CustomerList} from './components/CustomerList';
import {OverpaymentBanner} from './components/OverpaymentBanner';

export function ReceivablesScreen() {
  const {t} = useTranslation();
  const {formatMoney} = useMoney();
  const today = useToday();
  const totals = useAppSelector(state => selectReceivableTotals(state, today));
  const [status, setStatus] = useState<'open' | 'closed'>('open');
  const [search, setSearch] = useState<string>();
  const isSearching = search !== undefined;
  useBackButton(isSearching, () => setSearch(undefined));
  const List = status === 'open' ? CustomerList : ClosedReceivableList;
  const customerCount = t('receivables.customerCount', {count: totals.customerCount});
  const overdueAmount = t('receivables.overdueAmount', {
    amount: formatMoney(totals.overdueBalance),
  });

  const listHeader = (
    <Column gap={12} style={styles.listHeader}>
      {!isSearching && (
        <BalanceCard
          label={t('receivables.owedToYou')}
          amount={totals.balance}
          caption={
            totals.overdueBalance > 0 ? `${customerCount} · ${overdueAmount}` : customerCount
          }
        />
      )}
      <Row gap={8} role="radiogroup">
        <Chip
          label={t('receivables.open')}
          isSelected={status === 'open'}
          onPress={() => setStatus('open')}
        />
        <Chip
          label={t('receivables.paid')}
          isSelected={status === 'closed'}
          onPress={() => setStatus('closed')}
        />
      </Row>
      {status === 'open' && !isSearching && <OverpaymentBanner today={today} />}
    </Column>
  );

  return (
    <Screen
      isScrollable={false}
      header={
        <StackHeader
          title={t('receivables.title')}
          actions={
            <IconButton
              icon={isSearching ? 'close' : 'magnify'}
              label={t(isSearching ? 'receivables.closeSearch' : 'common.search')}
              onPress={() => setSearch(isSearching ? undefined : '')}
            />
          }
        />
      }>
      {isSearching && (
        <Column style={styles.search}>
          <SearchField
            autoFocus
            label={t('receivables.search')}
            value={search}
            onChangeText={setSearch}
          />
        </Column>
      )}
      <List
        header={listHeader}
        today={today}
        search={search?.trim() ?? ''}
        onClearSearch={() => setSearch(undefined)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  listHeader: {paddingTop: 4, paddingBottom: 12},
  search: {paddingHorizontal: SCREEN_MARGIN, paddingBottom: 8},
});
