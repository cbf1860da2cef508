import {useTranslation} from 'react-i18next';

import {
  AnotherAccountButton,
  EmptyState,
  OfflineState,
  Screen,
  RowListSkeleton,
} from '../../components';
import {selectIsOffline} from '../../features/sync/selectors';
import {syncNow} from '../../features/sync/thunks';
import {useAppDispatch, useAppSelector} from '../../hooks/redux';
import {useAction} from '../../hooks/useAction';

/** Shown until the first pull is complete. */
export function DownloadScreen() {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const isOffline = useAppSelector(selectIsOffline);
  const {runAction, isBusy} = useAction();
  return (
    <Screen footer={<AnotherAccountButton />}>
      {isOffline && !isBusy ? (
        <OfflineState
          message={t('common.startup.downloadOffline')}
          onRetry={() => runAction(() => dispatch(syncNow()))}
        />
      ) : (
        <EmptyState
          title={t('common.startup.downloadingTitle')}
          message={t('common.startup.downloadingMessage')}>
          <RowListSkeleton rowCount={2} />
        </EmptyState>
      )}
    </Screen>
  );
}
