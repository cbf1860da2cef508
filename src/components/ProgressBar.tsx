import {StyleSheet, View} from 'react-native';

import {useTheme} from '../context/ThemeContext';
import {RADII, type ColorName} from '../theme';

interface ProgressBarProps {
  /** Clamped to [0, 1]. */
  fraction: number;
  /** The accessible name. Omit it when the text beside the bar has the same figure. */
  label?: string;
  color?: ColorName;
}

export function ProgressBar({fraction, label, color}: ProgressBarProps) {
  const {colors, scheme} = useTheme();
  const percent = Math.round(Math.min(Math.max(fraction || 0, 0), 1) * 100);
  const fillColor = colors[color ?? (scheme === 'dark' ? 'primaryText' : 'primary')];
  return (
    <View
      accessible
      role="progressbar"
      aria-hidden={label === undefined}
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, {backgroundColor: colors.surfaceRaised}]}>
      <View style={[styles.bar, {width: `${percent}%`, backgroundColor: fillColor}]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {height: 6, borderRadius: RADII.pill},
});
