import {StyleSheet} from 'react-native';

import {AppText, Column, IconSquare, Row, Touchable} from '../../../components';
import {useMoney} from '../../../hooks/useMoney';
import {useDateFormat} from '../../../i18n/useDateFormat';
import type {DeletionLog} from '../../../models/types';
import {useLogAppearance} from '../useLogAppearance';

export function DeletionRow({log, onPress}: {log: DeletionLog; onPress(): void}) {
  const {formatMoney} = useMoney();
  const {formatTime} = useDateFormat();
  const {iconProps, title, action, employeeName} = useLogAppearance(log);
  const {at, utcOffsetMinutes, reason} = log.deletion;
  return (
    <Touchable onPress={() => onPress()} style={styles.row}>
      <IconSquare {...iconProps} />
      <Column flex={1} gap={2}>
        <Row isWrapping gap={0} justify="space-between" style={styles.line}>
          <AppText variant="bodyStrong" numberOfLines={2}>
            {title}
          </AppText>
          <AppText variant="bodyStrong" color="textSecondary">
            {formatMoney(log.amount)}
          </AppText>
        </Row>
        <AppText variant="secondary" numberOfLines={2}>
          {[action, formatTime(at, utcOffsetMinutes), employeeName].join(' · ')}
        </AppText>
        {reason ? (
          <AppText variant="secondary" color="text" numberOfLines={2}>
            “{reason}”
          </AppText>
        ) : null}
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: 12,
    paddingHorizontal: 16,
    paddingVertical: 12,
  },
  line: {columnGap: 12},
});
