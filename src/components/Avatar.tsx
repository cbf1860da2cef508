import {StyleSheet, View} from 'react-native';

import {useTheme} from '../context/ThemeContext';
import {FONTS, RADII, TONES} from '../theme';
import {AppText} from './AppText';

const AVATAR_TONES = {
  ...TONES,
  selected: {foreground: 'onPrimary', background: 'primary'},
  onPrimary: {foreground: 'primary', background: 'onPrimary'},
} as const;

interface AvatarProps {
  name: string;
  size?: number;
  tone?: keyof typeof AVATAR_TONES;
}

function abbreviateName(name: string): string {
  const words = name.trim().split(/\s+/);
  const characters = words.length > 1 ? words.map(word => [...word][0]) : [...name.trim()];
  return characters.slice(0, 2).join('').toUpperCase();
}

export function Avatar({name, size = 44, tone = 'primary'}: AvatarProps) {
  const {colors} = useTheme();
  const {foreground, background} = AVATAR_TONES[tone];
  return (
    <View
      aria-hidden
      style={[styles.circle, {width: size, height: size, backgroundColor: colors[background]}]}>
      <AppText
        allowFontScaling={false}
        color={foreground}
        style={[styles.initials, {fontSize: size * 0.34, lineHeight: size * 0.5}]}>
        {abbreviateName(name)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {alignItems: 'center', justifyContent: 'center', borderRadius: RADII.pill},
  initials: {fontFamily: FONTS.extraBold},
});
