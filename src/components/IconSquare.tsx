import {StyleSheet, View} from 'react-native';

import {useTheme} from '../context/ThemeContext';
import {TONES, type Tone} from '../theme';
import {Icon, type IconName} from './Icon';

interface IconSquareProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconSquare({icon, tone = 'primary', size = 44}: IconSquareProps) {
  const {colors} = useTheme();
  const {foreground, background} = TONES[tone];
  return (
    <View
      style={[
        styles.square,
        {width: size, height: size, borderRadius: size * 0.32, backgroundColor: colors[background]},
      ]}>
      <Icon name={icon} size={size / 2} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  square: {alignItems: 'center', justifyContent: 'center'},
});
