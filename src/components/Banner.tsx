import {StyleSheet, type StyleProp, type ViewStyle} from 'react-native';

import {useTheme} from '../context/ThemeContext';
import {RADII, TONES, type Tone} from '../theme';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {Row} from './Stack';
import {Touchable} from './Touchable';

const DEFAULT_ICONS: Record<Tone, IconName> = {
  neutral: 'information-outline',
  primary: 'information-outline',
  success: 'check-circle-outline',
  warning: 'alert-outline',
  danger: 'alert-circle-outline',
};

interface BannerProps {
  message: string;
  tone?: Tone;
  icon?: IconName;
  action?: {label: string; onPress(): void};
  style?: StyleProp<ViewStyle>;
}

export function Banner({message, tone = 'warning', icon, action, style}: BannerProps) {
  const {colors} = useTheme();
  const {foreground, background} = TONES[tone];
  return (
    <Row
      gap={8}
      aria-live="polite"
      style={[styles.banner, {backgroundColor: colors[background]}, style]}>
      <Icon name={icon ?? DEFAULT_ICONS[tone]} size={18} color={foreground} />
      <AppText variant="secondaryStrong" color={foreground} style={styles.message}>
        {message}
      </AppText>
      {action && (
        <Touchable hitSlop={4} onPress={() => action.onPress()} style={styles.action}>
          <AppText variant="secondaryStrong" color={foreground} style={styles.actionLabel}>
            {action.label}
          </AppText>
        </Touchable>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: {paddingHorizontal: 12, borderRadius: RADII.square},
  message: {flex: 1, paddingVertical: 10},
  action: {
    minHeight: 40,
    minWidth: 40,
    maxWidth: '40%',
    alignItems: 'center',
    justifyContent: 'center',
  },
  actionLabel: {textDecorationLine: 'underline'},
});
