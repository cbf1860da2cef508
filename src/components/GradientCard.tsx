import {useId} from 'react';
import {StyleSheet, View, type ViewProps} from 'react-native';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';

import {useTheme} from '../context/ThemeContext';
import {RADII} from '../theme';

/** An indigo card. Its text uses `onPrimary` and `onPrimarySecondary`. */
export function GradientCard({children, style, ...viewProps}: ViewProps) {
  const {colors} = useTheme();
  const gradientId = useId();
  return (
    <View {...viewProps} style={[styles.card, {backgroundColor: colors.primary}, style]}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        {/* Android caches the path of a shape with percentage sizes, even when the card resizes. */}
        <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
          <Defs>
            <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
              <Stop offset="0" stopColor={colors.primary} />
              <Stop offset="1" stopColor={colors.primaryDeep} />
            </LinearGradient>
          </Defs>
          <Rect width={100} height={100} fill={`url(#${gradientId})`} />
        </Svg>
      </View>
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {padding: 20, borderRadius: RADII.card, overflow: 'hidden'},
  content: {gap: 2},
});
