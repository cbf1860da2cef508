import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {usePrintState} from '../hooks/usePrinting';
import {useAppNavigation} from '../navigation/useAppNavigation';
import {MIN_TOUCH_SIZE} from '../theme';
import {AppText} from './AppText';
import {Icon} from './Icon';
import {Touchable} from './Touchable';

const STATUS_APPEARANCES = {
  noPrinter: {icon: 'printer-off-outline', color: 'textSecondary'},
  ready: {icon: 'printer-outline', color: 'textSecondary'},
  printing: {icon: 'printer', color: 'primaryText'},
  failed: {icon: 'printer-alert', color: 'danger'},
} as const;

/** One line that says what Print will do, or is doing. It opens the printer settings. */
export function PrinterStatus() {
  const {t} = useTranslation();
  const {navigate} = useAppNavigation();
  const {settings, pendingJobCount, failure} = usePrintState();
  if (!settings) {
    return null;
  }

  const idleStatus = failure ? 'failed' : 'ready';
  const printerStatus = pendingJobCount > 0 ? 'printing' : idleStatus;
  const status = settings.printer ? printerStatus : 'noPrinter';
  const {icon, color} = STATUS_APPEARANCES[status];
  return (
    <Touchable
      accessibilityHint={t('printing.status.openSettings')}
      onPress={() => navigate('PrinterSettings')}
      style={styles.status}>
      <Icon name={icon} size={16} color={color} />
      <AppText aria-live="polite" variant="secondary" color={color}>
        {t(`printing.status.${status}`, {name: settings.printer?.name})}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  status: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
  },
});
