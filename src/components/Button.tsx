import {ActivityIndicator, StyleSheet} from 'react-native';

import {useTheme} from '../context/ThemeContext';
import {BUTTON_HEIGHT, MIN_TOUCH_SIZE, RADII, type ColorName} from '../theme';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {Touchable, type TouchableProps} from './Touchable';

interface ButtonColors {
  foreground: ColorName;
  background?: ColorName;
}

export const BUTTON_VARIANTS = {
  primary: {foreground: 'onPrimary', background: 'primary'},
  tinted: {foreground: 'primaryText', background: 'primaryTint'},
  neutral: {foreground: 'text', background: 'surfaceRaised'},
  danger: {foreground: 'onPrimary', background: 'dangerFill'},
  dangerTinted: {foreground: 'danger', background: 'dangerTint'},
  overlay: {foreground: 'onPrimary', background: 'overlay'},
  text: {foreground: 'primaryText'},
  dangerText: {foreground: 'danger'},
} satisfies Record<string, ButtonColors>;

export type ButtonVariant = keyof typeof BUTTON_VARIANTS;

export interface ButtonProps extends Pick<TouchableProps, 'style' | 'testID' | 'aria-label'> {
  label: string;
  onPress(): void;
  variant?: ButtonVariant;
  size?: 'regular' | 'small';
  icon?: IconName;
  trailingIcon?: IconName;
  flex?: number;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  trailingIcon,
  flex,
  isDisabled = false,
  isBusy = false,
  style,
  ...touchableProps
}: ButtonProps) {
  const {colors} = useTheme();
  const enabledColors: ButtonColors = BUTTON_VARIANTS[variant];
  const foreground = isDisabled ? 'textSecondary' : enabledColors.foreground;
  const background = enabledColors.background && (isDisabled ? 'border' : enabledColors.background);

  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      {...touchableProps}
      style={[
        styles.button,
        size === 'small' && styles.small,
        background ? {backgroundColor: colors[background]} : styles.borderless,
        {flex},
        style,
      ]}>
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors[foreground]} />
      ) : (
        icon && <Icon name={icon} size={20} color={foreground} />
      )}
      <AppText
        variant={size === 'small' ? 'control' : 'button'}
        color={foreground}
        align="center"
        numberOfLines={2}>
        {label}
      </AppText>
      {trailingIcon && <Icon name={trailingIcon} size={20} color={foreground} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: BUTTON_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 14,
    paddingVertical: 4,
    borderRadius: RADII.button,
  },
  small: {minHeight: MIN_TOUCH_SIZE, gap: 6, borderRadius: RADII.square},
  borderless: {minWidth: MIN_TOUCH_SIZE, paddingHorizontal: 4},
});
