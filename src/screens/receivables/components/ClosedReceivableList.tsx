import {FlashList} from '@shopify/flash-list';
import {useTranslation} from 'react-i18next';

import {
  Avatar,
  EmptyState,
  ErrorState,
  GroupItem,
  NoResultsState,
  RowListSkeleton,
} from '../../../components';
import {PagingFooter} from '../../../components/PagingFooter';
import {useAppNavigation} from '../../../navigation/useAppNavigation';
import {filterByCustomer, SHARED_LIST_PROPS, type ReceivableListProps} from '../receivableList';
import {useClosedReceivables} from '../useClosedReceivables';
import {useReceivableText} from '../useReceivableText';
import {ClosedReceivableRow} from './ClosedReceivableRow';

export function ClosedReceivableList({header, today, search, onClearSearch}: ReceivableListProps) {
  const {t} = useTranslation();
  const {navigate} = useAppNavigation();
  const {formatShortDate, formatOrderTitle} = useReceivableText(today);
  const closed = useClosedReceivables();
  const {storedQuery, paging, offlineMessage} = closed;
  const receivables = storedQuery.isError ? [] : filterByCustomer(closed.receivables, search);
  const isLoading =
    storedQuery.isLoading || (paging.status === 'loading' && receivables.length === 0);

  function renderEmptyState() {
    if (isLoading) {
      return <RowListSkeleton rowCount={4} />;
    }
    if (storedQuery.isError) {
      return <ErrorState onRetry={storedQuery.refetch} />;
    }
    return search ? (
      <NoResultsState query={search} onClear={onClearSearch} />
    ) : (
      <EmptyState
        icon="notebook-outline"
        title={t('receivables.emptyPaidTitle')}
        message={t('receivables.emptyPaidMessage')}
      />
    );
  }

  return (
    <FlashList
      {...SHARED_LIST_PROPS}
      data={receivables}
      keyExtractor={receivable => receivable.id}
      // A search that matches little would otherwise page through the whole history by itself.
      onEndReached={search === '' ? paging.loadMore : undefined}
      ListHeaderComponent={header}
      ListEmptyComponent={renderEmptyState()}
      ListFooterComponent={
        isLoading ? null : <PagingFooter paging={paging} offlineMessage={offlineMessage} />
      }
      renderItem={({item, index}) => (
        <GroupItem isFirst={index === 0} isLast={index === receivables.length - 1}>
          <ClosedReceivableRow
            receivable={item}
            title={item.customerName}
            caption={`${formatOrderTitle(item)} · ${formatShortDate(item.closedDate ?? item.businessDate)}`}
            leading={<Avatar name={item.customerName} size={40} tone="neutral" />}
            onPress={() => navigate('CustomerDebts', {customerName: item.customerName})}
          />
        </GroupItem>
      )}
    />
  );
}
