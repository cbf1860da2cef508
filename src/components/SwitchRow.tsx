import {StyleSheet, View} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';

import {useStyles} from '../context/ThemeContext';
import {MOTION_DURATION_MS, RADII, type Colors} from '../theme';
import {ListRow, type ListRowProps} from './ListRow';

const THUMB_TRAVEL = 20;

export interface SwitchRowProps extends Pick<
  ListRowProps,
  'title' | 'subtitle' | 'icon' | 'tone' | 'style'
> {
  value: boolean;
  onChange(value: boolean): void;
  isDisabled?: boolean;
}

/** A switch whose whole row is the touch target. */
export function SwitchRow({value, onChange, isDisabled, style, ...rowProps}: SwitchRowProps) {
  const styles = useStyles(createStyles);
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{translateX: withTiming(value ? THUMB_TRAVEL : 0, {duration: MOTION_DURATION_MS})}],
  }));

  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-label={rowProps.title}
      aria-checked={value}
      disabled={isDisabled}
      onPress={() => onChange(!value)}
      style={[isDisabled && styles.disabled, style]}
      trailing={
        <View style={[styles.track, value && styles.trackOn]}>
          <Animated.View style={[styles.thumb, thumbStyle]} />
        </View>
      }
    />
  );
}

const createStyles = (colors: Colors) =>
  StyleSheet.create({
    track: {width: 50, padding: 3, borderRadius: RADII.pill, backgroundColor: colors.borderStrong},
    trackOn: {backgroundColor: colors.primary},
    thumb: {width: 24, height: 24, borderRadius: RADII.pill, backgroundColor: colors.onPrimary},
    disabled: {opacity: 0.5},
  });
