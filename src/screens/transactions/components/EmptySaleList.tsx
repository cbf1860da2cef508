import {useTranslation} from 'react-i18next';

import {
  Button,
  EmptyState,
  ErrorState,
  NoResultsState,
  OfflineState,
  RowListSkeleton,
} from '../../../components';
import {useStoredDaysMessage, type Paging} from '../../../hooks/useServerPaging';
import {usePermission} from '../../../hooks/redux';
import {useAppNavigation} from '../../../navigation/useAppNavigation';
import type {ListControls} from '../useListControls';

/** Says why the list has no rows. It claims that there are no sales only once every day is read. */
export function EmptySaleList({controls, paging}: {controls: ListControls; paging: Paging}) {
  const {t} = useTranslation();
  const {navigate} = useAppNavigation();
  const storedDaysMessage = useStoredDaysMessage();
  const canSell = usePermission('canSell');

  if (paging.status === 'offline') {
    return <OfflineState message={storedDaysMessage} onRetry={paging.retry} />;
  }
  if (paging.status === 'failed') {
    return <ErrorState onRetry={paging.retry} />;
  }
  if (paging.status !== 'complete') {
    return <RowListSkeleton />;
  }
  if (controls.filter.search) {
    return (
      <EmptyState
        icon="magnify"
        title={t('common.noResults.title')}
        message={t('records.transactions.noMatch', {query: controls.filter.search})}>
        <Button
          variant="tinted"
          label={t('common.noResults.clear')}
          onPress={() => controls.applyView(controls.selection)}
        />
      </EmptyState>
    );
  }
  if (controls.kind !== 'all') {
    return <NoResultsState onClear={() => controls.applyView(controls.selection)} />;
  }
  return (
    <EmptyState
      icon="receipt-text-outline"
      title={t('records.transactions.empty.title')}
      message={t('records.transactions.empty.message')}>
      {canSell && <Button label={t('records.startSelling')} onPress={() => navigate('Cashier')} />}
    </EmptyState>
  );
}
