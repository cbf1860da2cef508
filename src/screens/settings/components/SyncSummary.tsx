import {useTranslation} from 'react-i18next';

import {
  AppText,
  Card,
  Column,
  Divider,
  IconSquare,
  Row,
  ValueRow,
  type IconName,
} from '../../../components';
import {selectSyncStatus, type SyncPhase} from '../../../features/sync/selectors';
import {useAppSelector} from '../../../hooks/redux';
import {useDateFormat} from '../../../i18n/useDateFormat';
import type {Tone} from '../../../theme';

const PHASE_ICONS: Record<SyncPhase, {icon: IconName; tone: Tone}> = {
  synced: {icon: 'cloud-check-outline', tone: 'success'},
  syncing: {icon: 'cloud-sync-outline', tone: 'primary'},
  offline: {icon: 'cloud-off-outline', tone: 'warning'},
  rejected: {icon: 'cloud-alert-outline', tone: 'danger'},
};

export function SyncSummary() {
  const {t} = useTranslation();
  const {formatDateTime} = useDateFormat();
  const {phase, waitingRowCount, waitingSaleCount, rejectedRowCount, lastSyncedAt} =
    useAppSelector(selectSyncStatus);
  const waitingPhotoCount = useAppSelector(state => state.photos.uploadIds.length);
  return (
    <Card>
      <Row>
        <IconSquare {...PHASE_ICONS[phase]} size={56} />
        <Column flex={1} gap={2} aria-live="polite">
          <AppText role="heading" variant="section">
            {phase === 'rejected'
              ? t('common.sync.rejected', {count: rejectedRowCount})
              : t(`common.sync.${phase}`)}
          </AppText>
          <AppText variant="secondary">{t(`settings.sync.phases.${phase}`)}</AppText>
        </Column>
      </Row>
      <Divider />
      <ValueRow label={t('settings.sync.waitingSales')} value={String(waitingSaleCount)} />
      <ValueRow
        label={t('settings.sync.waitingChanges')}
        value={String(waitingRowCount - waitingSaleCount)}
      />
      {waitingPhotoCount > 0 && (
        <ValueRow label={t('settings.sync.waitingPhotos')} value={String(waitingPhotoCount)} />
      )}
      {lastSyncedAt ? (
        <ValueRow label={t('settings.sync.lastSync')} value={formatDateTime(lastSyncedAt)} />
      ) : null}
    </Card>
  );
}
