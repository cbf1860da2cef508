import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {Banner, ConfirmSheet, ListRow} from '../../../components';
import {useRuntime} from '../../../context/RuntimeContext';
import {selectAccount} from '../../../features/session/selectors';
import {selectSyncStatus} from '../../../features/sync/selectors';
import {useAppSelector} from '../../../hooks/redux';
import {useAction} from '../../../hooks/useAction';

export function SignOutRow() {
  const {t} = useTranslation();
  const runtime = useRuntime();
  const {runAction} = useAction();
  const {email} = useAppSelector(selectAccount);
  const {waitingRowCount, rejectedRowCount} = useAppSelector(selectSyncStatus);
  const unsyncedCount = waitingRowCount + rejectedRowCount;
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <ListRow
        icon="logout"
        tone="neutral"
        title={t('settings.signOut.title')}
        subtitle={email}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        title={t('settings.signOut.confirmTitle')}
        message={t('settings.signOut.message', {email})}
        confirmLabel={t('settings.signOut.title')}
        onConfirm={() => runAction(() => runtime.signOut())}
        onClose={() => setIsConfirming(false)}>
        {unsyncedCount > 0 ? (
          <Banner message={t('settings.signOut.unsynced', {count: unsyncedCount})} />
        ) : (
          <Banner tone="success" message={t('common.sync.synced')} />
        )}
      </ConfirmSheet>
    </>
  );
}
