import {useState} from 'react';

import {useAction} from '../../hooks/useAction';
import {PIN_LENGTH} from '../../models/pin';

/** Collects keypad digits. The last one calls `onComplete`, and the entry is then emptied. */
export function usePinEntry(onComplete: (pin: string) => unknown) {
  const {runAction} = useAction();
  const [pin, setPin] = useState('');
  const clearPin = () => setPin('');

  function appendDigit(digit: string) {
    const nextPin = pin + digit;
    if (nextPin.length <= PIN_LENGTH) {
      setPin(nextPin);
    }
    if (nextPin.length === PIN_LENGTH) {
      void runAction(() => onComplete(nextPin)).then(clearPin);
    }
  }

  return {
    digitCount: pin.length,
    clearPin,
    keypadProps: {
      onKey: appendDigit,
      onBackspace: () => setPin(pin.slice(0, -1)),
      onClear: clearPin,
    },
  };
}
