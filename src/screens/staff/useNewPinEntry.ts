import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {usePinEntry} from './usePinEntry';

/** Asks for a new PIN twice, and calls `onChoose` once both entries are the same. */
export function useNewPinEntry(onChoose: (pin: string) => unknown) {
  const {t} = useTranslation();
  const [firstPin, setFirstPin] = useState<string>();
  const [hasMismatch, setHasMismatch] = useState(false);

  const {digitCount, keypadProps} = usePinEntry(async pin => {
    if (firstPin === undefined) {
      setFirstPin(pin);
      setHasMismatch(false);
    } else if (pin === firstPin) {
      await onChoose(pin);
    } else {
      setFirstPin(undefined);
      setHasMismatch(true);
    }
  });

  return {
    keypadProps,
    promptProps: {
      title: t(firstPin ? 'staff.pin.repeat' : 'staff.pin.choose'),
      digitCount,
      error: hasMismatch ? t('staff.pin.mismatch') : undefined,
    },
  };
}
