import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {isOfflineError} from '../i18n/translateError';
import {Banner} from './Banner';
import {Button} from './Button';
import {SkeletonList} from './Skeleton';

/** The part of an RTK Query infinite query that the footer uses. */
interface PagedQuery {
  error?: unknown;
  hasNextPage: boolean;
  isLoading: boolean;
  isFetchingNextPage: boolean;
  fetchNextPage(): unknown;
  refetch(): unknown;
}

interface PagingFooterProps {
  query: PagedQuery;
  offlineMessage?: string;
}

/** Ends a list that is paged from the server: a skeleton, the failure with Retry, or Show older. */
export function PagingFooter({query, offlineMessage}: PagingFooterProps) {
  const {t} = useTranslation();
  const {error, hasNextPage, isLoading, isFetchingNextPage, fetchNextPage, refetch} = query;

  function renderContent() {
    if (isLoading || isFetchingNextPage) {
      return <SkeletonList rowCount={1} />;
    }
    const retry = {label: t('common.retry'), onPress: hasNextPage ? fetchNextPage : refetch};
    if (isOfflineError(error)) {
      return (
        <Banner
          icon="cloud-off-outline"
          message={offlineMessage ?? t('products.paging.offline')}
          action={retry}
        />
      );
    }
    if (error) {
      return <Banner tone="danger" message={t('common.error.message')} action={retry} />;
    }
    return (
      hasNextPage && (
        <Button
          variant="tinted"
          size="small"
          label={t('products.paging.showOlder')}
          onPress={fetchNextPage}
        />
      )
    );
  }

  return <View style={styles.footer}>{renderContent()}</View>;
}

const styles = StyleSheet.create({
  footer: {paddingTop: 12},
});
