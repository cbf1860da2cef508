import {useTranslation} from 'react-i18next';

import type {Paging} from '../hooks/useServerPaging';
import {Banner} from './Banner';
import {Button} from './Button';
import {RowListSkeleton} from './Skeleton';

/** Ends a list that is paged from the server. `offlineMessage` says what the list then lacks. */
export function PagingFooter({paging, offlineMessage}: {paging: Paging; offlineMessage: string}) {
  const {t} = useTranslation();
  const retryAction = {label: t('common.retry'), onPress: paging.retry};
  switch (paging.status) {
    case 'loading':
      return <RowListSkeleton rowCount={2} />;
    case 'hasMore':
      return (
        <Button variant="text" label={t('records.paging.loadMore')} onPress={paging.loadMore} />
      );
    case 'offline':
      return <Banner icon="cloud-off-outline" message={offlineMessage} action={retryAction} />;
    case 'failed':
      return <Banner tone="danger" message={t('records.paging.failed')} action={retryAction} />;
    case 'complete':
      return null;
  }
}
