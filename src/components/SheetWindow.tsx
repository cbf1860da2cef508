import {createContext, useContext, type ReactNode} from 'react';
import {Modal, Platform, StyleSheet, View} from 'react-native';
import {FullWindowOverlay} from 'react-native-screens';

const IsInSheetContext = createContext(false);

export function useIsInSheet(): boolean {
  return useContext(IsInSheetContext);
}

interface SheetWindowProps {
  onBackPress(): void;
  children: ReactNode;
}

/**
 * Draws a sheet above everything else. When two nested `Modal`s unmount together, iOS dismisses
 * only the inner one, and the outer one stays and blocks every touch. A nested sheet is therefore
 * an overlay there. The overlay also covers system pickers, so a nested sheet must not open one.
 */
export function SheetWindow({onBackPress, children}: SheetWindowProps) {
  const isNested = useIsInSheet();

  if (isNested && Platform.OS === 'ios') {
    return (
      <FullWindowOverlay>
        {/* As in a `Modal`, a touch must not bubble to the views of the outer sheet. */}
        <View collapsable={false} onStartShouldSetResponder={() => true} style={styles.fill}>
          {children}
        </View>
      </FullWindowOverlay>
    );
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={() => onBackPress()}>
      <IsInSheetContext value>{children}</IsInSheetContext>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
});
