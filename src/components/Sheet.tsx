import {useEffect, useRef, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, Pressable, ScrollView, StyleSheet, View, type ViewProps} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import Animated, {useAnimatedStyle, useSharedValue, withTiming} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {useStyles} from '../context/ThemeContext';
import {useBottomPadding} from '../hooks/useBottomPadding';
import {MOTION_DURATION_MS, RADII, SCREEN_MARGIN, type Colors} from '../theme';
import {Header, type HeaderProps} from './Header';
import {IconButton} from './IconButton';
import {KeyboardSafeArea} from './KeyboardSafeArea';
import {SheetWindow} from './SheetWindow';
import {ToastHost} from './ToastHost';

const ENTRY_OFFSET = 120;
const DISMISS_DRAG_DISTANCE = 48;

/** `actions` replaces the close button. */
export interface SheetProps extends Omit<HeaderProps, 'titleVariant'> {
  isOpen: boolean;
  /** Called for the close button, the backdrop, a downward swipe and Android's back button. */
  onClose(): void;
  children?: ReactNode;
  footer?: ReactNode;
  /** Pass false when the content is its own list. The content then has no padding. */
  isScrollable?: boolean;
}

/** iOS presents one modal from each parent, so a sheet over a sheet must be its child. */
export function Sheet({isOpen, ...contentProps}: SheetProps) {
  if (!isOpen) {
    return null;
  }
  return (
    <SheetWindow onBackPress={contentProps.onClose}>
      <SheetContent {...contentProps} />
    </SheetWindow>
  );
}

/** A `Modal` claims any touch that nothing inside it claims at the start, and then keeps its moves. */
function useDownwardSwipe(onSwipe: () => void): ViewProps {
  const startY = useRef(0);
  return {
    onStartShouldSetResponder: () => true,
    onResponderGrant({nativeEvent}) {
      startY.current = nativeEvent.pageY;
    },
    onResponderRelease({nativeEvent}) {
      if (nativeEvent.pageY - startY.current > DISMISS_DRAG_DISTANCE) {
        onSwipe();
      }
    },
  };
}

function SheetContent({
  onClose,
  children,
  footer,
  isScrollable = true,
  actions,
  ...headerProps
}: Omit<SheetProps, 'isOpen'>) {
  const {t} = useTranslation();
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const bottomPadding = useBottomPadding();
  const progress = useSharedValue(0);
  const backdropStyle = useAnimatedStyle(() => ({opacity: progress.get()}));
  const panelStyle = useAnimatedStyle(() => ({
    transform: [{translateY: (1 - progress.get()) * ENTRY_OFFSET}],
  }));
  const swipeHandlers = useDownwardSwipe(onClose);

  useEffect(() => {
    progress.set(withTiming(1, {duration: MOTION_DURATION_MS}));
  }, [progress]);

  // A keyboard that stayed open would type into the field behind the sheet.
  useEffect(() => {
    if (Keyboard.isVisible()) {
      Keyboard.dismiss();
    }
  }, []);

  return (
    <GestureHandlerRootView style={styles.fill}>
      <Animated.View
        aria-hidden
        style={[StyleSheet.absoluteFill, styles.backdrop, backdropStyle]}
      />
      <KeyboardSafeArea style={styles.fill}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={() => onClose()}
          style={[styles.dismissArea, {minHeight: insets.top + 12}]}
        />
        <Animated.View
          onAccessibilityEscape={onClose}
          style={[styles.panel, {paddingBottom: bottomPadding}, panelStyle]}>
          <View testID="sheet-header" {...swipeHandlers}>
            <View style={styles.handle} />
            <Header
              {...headerProps}
              actions={
                actions ?? <IconButton icon="close" label={t('common.close')} onPress={onClose} />
              }
            />
          </View>
          {isScrollable ? (
            <ScrollView
              keyboardShouldPersistTaps="handled"
              style={styles.body}
              contentContainerStyle={styles.content}>
              {children}
            </ScrollView>
          ) : (
            <View style={styles.body}>{children}</View>
          )}
          {footer ? <View style={styles.footer}>{footer}</View> : null}
        </Animated.View>
      </KeyboardSafeArea>
      <ToastHost isInSheet />
    </GestureHandlerRootView>
  );
}

const createStyles = (colors: Colors) =>
  StyleSheet.create({
    fill: {flex: 1},
    backdrop: {backgroundColor: colors.backdrop},
    dismissArea: {flex: 1},
    panel: {
      flexShrink: 1,
      width: '100%',
      maxWidth: 560,
      alignSelf: 'center',
      borderTopLeftRadius: RADII.sheet,
      borderTopRightRadius: RADII.sheet,
      backgroundColor: colors.surface,
    },
    handle: {
      width: 40,
      height: 5,
      alignSelf: 'center',
      marginTop: 10,
      borderRadius: RADII.pill,
      backgroundColor: colors.borderStrong,
    },
    body: {flexGrow: 0, flexShrink: 1},
    content: {gap: 12, paddingHorizontal: SCREEN_MARGIN, paddingTop: 4, paddingBottom: 8},
    footer: {gap: 8, paddingHorizontal: SCREEN_MARGIN, paddingTop: 8},
  });
