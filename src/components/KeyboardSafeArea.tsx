import {useState} from 'react';
import {View, type ViewProps} from 'react-native';

import {useKeyboardTop} from '../hooks/useKeyboardTop';

/**
 * Pads its bottom by the height that the keyboard covers. It must start at the top of the window.
 * `KeyboardAvoidingView` ignores a keyboard that was already open when it mounted.
 */
export function KeyboardSafeArea({style, children}: Pick<ViewProps, 'style' | 'children'>) {
  const keyboardTop = useKeyboardTop();
  const [height, setHeight] = useState(0);
  const paddingBottom = keyboardTop === undefined ? 0 : Math.max(height - keyboardTop, 0);

  return (
    <View
      testID="keyboard-safe-area"
      onLayout={event => setHeight(event.nativeEvent.layout.height)}
      style={[style, {paddingBottom}]}>
      {children}
    </View>
  );
}
