import {useEffect, type RefObject} from 'react';
import {Platform, type TextInput} from 'react-native';

import {useIsInSheet} from './SheetWindow';

const WINDOW_FOCUS_DELAY_MS = 300;

/**
 * Returns the value for the input's `autoFocus` prop. Android opens no keyboard for an input whose
 * window lacks focus, as a new sheet's does, so there this hook focuses the input after a delay.
 */
export function useAutoFocus(inputRef: RefObject<TextInput | null>, autoFocus = false): boolean {
  const isDelayed = useIsInSheet() && autoFocus && Platform.OS === 'android';

  useEffect(() => {
    if (!isDelayed) {
      return undefined;
    }
    const timer = setTimeout(() => inputRef.current?.focus(), WINDOW_FOCUS_DELAY_MS);
    return () => clearTimeout(timer);
  }, [inputRef, isDelayed]);

  return autoFocus && !isDelayed;
}
