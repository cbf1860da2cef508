import {useEffect, useRef} from 'react';
import {useTranslation} from 'react-i18next';

import {showToast} from '../components';
import {selectSyncStatus} from '../features/sync/selectors';
import {useAppSelector} from '../hooks/redux';

/** Shows a toast each time that the server refuses more Outbox rows. */
export function useRejectionToast(): void {
  const {t} = useTranslation();
  const rejectedCount = useAppSelector(state => selectSyncStatus(state).rejectedRowCount);
  const previousCount = useRef(rejectedCount);

  useEffect(() => {
    if (rejectedCount > previousCount.current) {
      showToast(
        'error',
        t('common.sync.rejected', {count: rejectedCount}),
        t('common.sync.rejectedHint'),
      );
    }
    previousCount.current = rejectedCount;
  }, [rejectedCount, t]);
}
