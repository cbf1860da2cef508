import {useEffect, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View, type DimensionValue} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import {useTheme} from '../context/ThemeContext';
import {RADII} from '../theme';
import {RowGroup} from './RowGroup';
import {Column, Row} from './Stack';

const PULSE_DURATION_MS = 800;

interface SkeletonProps {
  width?: DimensionValue;
  height?: number;
  radius?: number;
}

export function Skeleton({width = '100%', height = 12, radius = RADII.badge}: SkeletonProps) {
  const {colors} = useTheme();
  return <View style={{width, height, borderRadius: radius, backgroundColor: colors.border}} />;
}

/** Pulses the skeletons inside it, and announces them once as loading. */
export function SkeletonGroup({children}: {children: ReactNode}) {
  const {t} = useTranslation();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({opacity: opacity.get()}));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.55, {duration: PULSE_DURATION_MS}), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.group, pulseStyle]}>
      {children}
    </Animated.View>
  );
}

export function RowListSkeleton({rowCount = 5}: {rowCount?: number}) {
  return (
    <SkeletonGroup>
      <RowGroup>
        {Array.from({length: rowCount}, (_, index) => (
          <Row key={index} style={styles.row}>
            <Skeleton width={44} height={44} radius={RADII.square} />
            <Column flex={1} gap={8}>
              <Skeleton width={index % 2 === 0 ? '70%' : '55%'} />
              <Skeleton width="40%" height={10} />
            </Column>
            <Skeleton width={56} />
          </Row>
        ))}
      </RowGroup>
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  group: {gap: 12},
  row: {paddingHorizontal: 16, paddingVertical: 12},
});
