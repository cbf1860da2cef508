import {useEffect, useState} from 'react';
import {Keyboard, type KeyboardEvent} from 'react-native';

function getKeyboardTop(): number | undefined {
  return Keyboard.isVisible() ? Keyboard.metrics()?.screenY : undefined;
}

/** Returns the window coordinate of the keyboard's top edge, or undefined while it is hidden. */
export function useKeyboardTop(): number | undefined {
  const [keyboardTop, setKeyboardTop] = useState(getKeyboardTop);

  useEffect(() => {
    function recordShown(event: KeyboardEvent) {
      Keyboard.scheduleLayoutAnimation(event);
      setKeyboardTop(event.endCoordinates.screenY);
    }
    const recordHidden = () => setKeyboardTop(undefined);

    // Only iOS sends the `Will` events.
    const subscriptions = [
      Keyboard.addListener('keyboardWillShow', recordShown),
      Keyboard.addListener('keyboardDidShow', event =>
        setKeyboardTop(event.endCoordinates.screenY),
      ),
      Keyboard.addListener('keyboardWillHide', recordHidden),
      Keyboard.addListener('keyboardDidHide', recordHidden),
    ];
    return () => subscriptions.forEach(subscription => subscription.remove());
  }, []);

  // With the "Prefer Cross-Fade Transitions" setting, iOS reports a `screenY` of 0.
  return keyboardTop === 0 ? undefined : keyboardTop;
}
