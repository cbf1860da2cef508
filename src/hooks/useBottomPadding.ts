import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {useKeyboardTop} from './useKeyboardTop';

const MIN_BOTTOM_PADDING = 12;

/** Returns the padding that clears the home bar, which an open keyboard already covers. */
export function useBottomPadding(): number {
  const insets = useSafeAreaInsets();
  const isKeyboardVisible = useKeyboardTop() !== undefined;
  return isKeyboardVisible ? MIN_BOTTOM_PADDING : Math.max(insets.bottom + 4, MIN_BOTTOM_PADDING);
}
