import {useState} from 'react';
import {StyleSheet, useWindowDimensions, View, type StyleProp, type ViewStyle} from 'react-native';

import {MAX_FONT_SCALE, TEXT_VARIANTS} from '../theme';
import {AppText, type AppTextProps} from './AppText';

interface AmountTextProps extends Omit<AppTextProps, 'children' | 'style'> {
  children: string;
  style?: StyleProp<ViewStyle>;
}

/** Returns an upper estimate of the width of `text` in the extra-bold font. */
function estimateWidthEm(text: string): number {
  return [...text].reduce(
    (widthEm, character) => widthEm + (/[.,\s1]/.test(character) ? 0.42 : 0.7),
    0,
  );
}

/** One line that shrinks to fit. It takes its width from its parent: in a row, give it `flex`. */
export function AmountText({children, variant = 'amount', style, ...textProps}: AmountTextProps) {
  const [availableWidth, setAvailableWidth] = useState(0);
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const {fontSize} = TEXT_VARIANTS[variant];
  const fittedFontSize = availableWidth / (estimateWidthEm(children) * fontScale);
  const isTooWide = availableWidth > 0 && fittedFontSize < fontSize;

  return (
    <View
      style={[styles.container, style]}
      onLayout={event => setAvailableWidth(event.nativeEvent.layout.width)}>
      <AppText
        {...textProps}
        variant={variant}
        numberOfLines={1}
        style={isTooWide && [styles.shrunk, {fontSize: fittedFontSize}]}>
        {children}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {alignSelf: 'stretch', justifyContent: 'center'},
  shrunk: {letterSpacing: -0.2},
});
