import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {useContext, type ReactNode} from 'react';
import {ScrollView, StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {useStyles} from '../context/ThemeContext';
import {useBottomPadding} from '../hooks/useBottomPadding';
import {MAX_CONTENT_WIDTH, SCREEN_MARGIN, type Colors} from '../theme';
import {KeyboardSafeArea} from './KeyboardSafeArea';

interface ScreenProps {
  header?: ReactNode;
  children: ReactNode;
  /** The main actions, which stay at the bottom and above the keyboard. */
  footer?: ReactNode;
  /** Drawn over the content: a floating button or the cart bar. */
  overlay?: ReactNode;
  /** Pass false when the content is its own list. The content then has no padding. */
  isScrollable?: boolean;
  /** Uses the whole width of a tablet. */
  isFullWidth?: boolean;
  contentStyle?: StyleProp<ViewStyle>;
}

export function Screen({
  header,
  children,
  footer,
  overlay,
  isScrollable = true,
  isFullWidth = false,
  contentStyle,
}: ScreenProps) {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const bottomPadding = useBottomPadding();
  const footerPadding = isAboveTabBar ? 12 : bottomPadding;
  const contentInset = footer || isAboveTabBar ? 0 : insets.bottom;

  return (
    <KeyboardSafeArea style={styles.screen}>
      <View
        style={[
          styles.fill,
          {paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right},
        ]}>
        <View style={[styles.fill, !isFullWidth && styles.centered]}>
          {header}
          <View style={[styles.fill, {marginBottom: contentInset}]}>
            {isScrollable ? (
              <ScrollView
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={[styles.content, contentStyle]}>
                {children}
              </ScrollView>
            ) : (
              <View style={[styles.fill, contentStyle]}>{children}</View>
            )}
            {overlay}
          </View>
          {footer ? (
            <View style={[styles.footer, {paddingBottom: footerPadding}]}>{footer}</View>
          ) : null}
        </View>
      </View>
    </KeyboardSafeArea>
  );
}

const createStyles = (colors: Colors) =>
  StyleSheet.create({
    screen: {flex: 1, backgroundColor: colors.background},
    fill: {flex: 1},
    centered: {width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center'},
    content: {
      flexGrow: 1,
      gap: 12,
      paddingHorizontal: SCREEN_MARGIN,
      paddingTop: 4,
      paddingBottom: SCREEN_MARGIN,
    },
    footer: {gap: 8, paddingHorizontal: SCREEN_MARGIN, paddingTop: 8},
  });
