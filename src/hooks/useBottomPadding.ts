import {useEffect, useState} from 'react';
import {Keyboard} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

const MIN_BOTTOM_PADDING = 12;

/** Returns the padding that clears the home bar, which an open keyboard already covers. */
export function useBottomPadding(): number {
  const insets = useSafeAreaInsets();
  const [isKeyboardVisible, setIsKeyboardVisible] = useState(false);

  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener('keyboardDidShow', () => setIsKeyboardVisible(true)),
      Keyboard.addListener('keyboardDidHide', () => setIsKeyboardVisible(false)),
    ];
    return () => subscriptions.forEach(subscription => subscription.remove());
  }, []);

  return isKeyboardVisible ? MIN_BOTTOM_PADDING : Math.max(insets.bottom + 4, MIN_BOTTOM_PADDING);
}
