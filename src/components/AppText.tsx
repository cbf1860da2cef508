import {StyleSheet, Text, type TextProps} from 'react-native';

import {useTheme} from '../context/ThemeContext';
import {MAX_FONT_SCALE, TEXT_VARIANTS, type ColorName, type TextVariant} from '../theme';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
}

export function AppText({variant = 'body', color, align, style, ...textProps}: AppTextProps) {
  const {colors} = useTheme();
  const defaultColor = variant === 'secondary' || variant === 'label' ? 'textSecondary' : 'text';
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...textProps}
      style={[
        styles.text,
        TEXT_VARIANTS[variant],
        {color: colors[color ?? defaultColor], textAlign: align},
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  text: {flexShrink: 1, includeFontPadding: false},
});
