import {StyleSheet} from 'react-native';

import {useTheme} from '../context/ThemeContext';
import {RADII} from '../theme';
import {BUTTON_VARIANTS, type ButtonVariant} from './Button';
import {Icon, type IconName} from './Icon';
import {Touchable} from './Touchable';

interface IconButtonProps {
  icon: IconName;
  /** The accessible name. */
  label: string;
  onPress(): void;
  variant?: ButtonVariant;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'neutral',
  isDisabled,
}: IconButtonProps) {
  const {colors} = useTheme();
  const variantColors = BUTTON_VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      hitSlop={2}
      onPress={() => onPress()}
      style={[
        styles.button,
        'background' in variantColors && {backgroundColor: colors[variantColors.background]},
        isDisabled && styles.disabled,
      ]}>
      <Icon name={icon} color={variantColors.foreground} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.square,
  },
  disabled: {opacity: 0.4},
});
