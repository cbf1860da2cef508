import {StyleSheet} from 'react-native';

import {useTheme} from '../context/ThemeContext';
import {RADII, TONES, type Tone} from '../theme';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {Row} from './Stack';

export interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Badge({label, tone = 'primary', icon}: BadgeProps) {
  const {colors} = useTheme();
  const {foreground, background} = TONES[tone];
  return (
    <Row gap={4} style={[styles.badge, {backgroundColor: colors[background]}]}>
      {icon && <Icon name={icon} size={14} color={foreground} />}
      <AppText variant="caption" color={foreground} numberOfLines={1}>
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: {paddingHorizontal: 8, paddingVertical: 3, borderRadius: RADII.badge},
});
