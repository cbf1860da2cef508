import {useEffect, type ReactNode} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import {MOTION_DURATION_MS} from '../../../theme';

const INITIAL_SCALE = 0.6;

/** Scales its content up when it mounts. A new `key` plays the animation again. */
export function PopIn({children, style}: {children: ReactNode; style?: StyleProp<ViewStyle>}) {
  const scale = useSharedValue(INITIAL_SCALE);
  const scaleStyle = useAnimatedStyle(() => ({transform: [{scale: scale.get()}]}));

  useEffect(() => {
    scale.set(withTiming(1, {duration: MOTION_DURATION_MS, easing: Easing.out(Easing.back(2))}));
  }, [scale]);

  return <Animated.View style={[style, scaleStyle]}>{children}</Animated.View>;
}
