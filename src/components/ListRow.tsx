import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import type {Tone} from '../theme';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {IconSquare} from './IconSquare';
import {Column} from './Stack';
import {Touchable, type TouchableProps} from './Touchable';

export interface ListRowProps extends Pick<
  TouchableProps,
  'style' | 'testID' | 'role' | 'aria-label' | 'aria-checked' | 'disabled' | 'onLongPress'
> {
  title: string;
  subtitle?: ReactNode;
  icon?: IconName;
  tone?: Tone;
  leading?: ReactNode;
  value?: string;
  trailing?: ReactNode;
  /** Defaults to true for a pressable row without `trailing`. */
  hasChevron?: boolean;
  onPress?(): void;
}

export function ListRow({
  title,
  subtitle,
  icon,
  tone,
  leading,
  value,
  trailing,
  onPress,
  hasChevron = onPress !== undefined && !trailing,
  style,
  ...touchableProps
}: ListRowProps) {
  const content = (
    <>
      {icon ? <IconSquare icon={icon} tone={tone} size={40} /> : leading}
      <Column flex={1} gap={1}>
        <AppText variant="bodyStrong" numberOfLines={2}>
          {title}
        </AppText>
        {typeof subtitle === 'string' && subtitle ? (
          <AppText variant="secondary" numberOfLines={3}>
            {subtitle}
          </AppText>
        ) : (
          subtitle || null
        )}
      </Column>
      {value ? (
        <AppText variant="secondary" align="right" numberOfLines={2} style={styles.value}>
          {value}
        </AppText>
      ) : null}
      {trailing}
      {hasChevron && <Icon name="chevron-right" size={20} color="textSecondary" />}
    </>
  );

  return onPress ? (
    <Touchable {...touchableProps} onPress={() => onPress()} style={[styles.row, style]}>
      {content}
    </Touchable>
  ) : (
    <View testID={touchableProps.testID} style={[styles.row, style]}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 16,
    paddingVertical: 12,
  },
  value: {maxWidth: '45%'},
});
