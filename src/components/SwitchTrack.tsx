import {StyleSheet, View} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';

import {useStyles} from '../context/ThemeContext';
import {MOTION_DURATION_MS, RADII, type Colors} from '../theme';

const THUMB_TRAVEL = 20;

/** Only draws a switch. Its parent is the touch target, and has the role and the state. */
export function SwitchTrack({isOn}: {isOn: boolean}) {
  const styles = useStyles(createStyles);
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{translateX: withTiming(isOn ? THUMB_TRAVEL : 0, {duration: MOTION_DURATION_MS})}],
  }));

  return (
    <View style={[styles.track, isOn && styles.trackOn]}>
      <Animated.View style={[styles.thumb, thumbStyle]} />
    </View>
  );
}

const createStyles = (colors: Colors) =>
  StyleSheet.create({
    track: {width: 50, padding: 3, borderRadius: RADII.pill, backgroundColor: colors.borderStrong},
    trackOn: {backgroundColor: colors.primary},
    thumb: {width: 24, height: 24, borderRadius: RADII.pill, backgroundColor: colors.onPrimary},
  });
