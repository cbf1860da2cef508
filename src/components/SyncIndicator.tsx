import {useTranslation} from 'react-i18next';
import type {StyleProp, ViewStyle} from 'react-native';

import {selectIsOffline, selectSyncStatus, type SyncPhase} from '../features/sync/selectors';
import {useAppSelector} from '../hooks/redux';
import type {ColorName} from '../theme';
import {AppText} from './AppText';
import {Banner} from './Banner';
import {Icon, type IconName} from './Icon';
import {Row} from './Stack';

const PHASE_ICONS: Record<SyncPhase, {icon: IconName; color: ColorName}> = {
  synced: {icon: 'cloud-check-outline', color: 'textSecondary'},
  syncing: {icon: 'cloud-sync-outline', color: 'textSecondary'},
  offline: {icon: 'cloud-off-outline', color: 'warning'},
  rejected: {icon: 'cloud-alert-outline', color: 'danger'},
};

/** The sync state as an icon and a sentence, or a single word with `isShort`. */
export function SyncIndicator({isShort = false}: {isShort?: boolean}) {
  const {t} = useTranslation();
  const {phase, waitingRowCount, rejectedRowCount} = useAppSelector(selectSyncStatus);
  const {icon, color} = PHASE_ICONS[phase];
  const offlineText =
    waitingRowCount > 0
      ? t('common.sync.waiting', {count: waitingRowCount})
      : t('common.sync.offline');
  const texts: Record<SyncPhase, string> = {
    synced: t(isShort ? 'common.sync.syncedShort' : 'common.sync.synced'),
    syncing: t('common.sync.syncing'),
    offline: isShort ? t('common.sync.offlineShort') : offlineText,
    rejected: t(isShort ? 'common.sync.rejectedShort' : 'common.sync.rejected', {
      count: rejectedRowCount,
    }),
  };
  return (
    <Row gap={isShort ? 4 : 8}>
      <Icon name={icon} size={isShort ? 14 : 18} color={color} />
      <AppText variant="secondary" color={color} numberOfLines={isShort ? 1 : 2}>
        {texts[phase]}
      </AppText>
    </Row>
  );
}

/** Draws nothing while the phone is online. */
export function OfflineBanner({style}: {style?: StyleProp<ViewStyle>}) {
  const {t} = useTranslation();
  const isOffline = useAppSelector(selectIsOffline);
  const count = useAppSelector(state => selectSyncStatus(state).waitingSaleCount);
  if (!isOffline) {
    return null;
  }
  const message = count > 0 ? t('common.sync.offlineSales', {count}) : t('common.sync.offline');
  return <Banner icon="cloud-off-outline" message={message} style={style} />;
}
