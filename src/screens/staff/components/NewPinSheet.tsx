import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {Keypad, Sheet} from '../../../components';
import {usePinEntry} from '../usePinEntry';
import {PinPrompt} from './PinPrompt';

interface NewPinSheetProps {
  title: string;
  hint: string;
  /** Called once the same PIN was entered twice. The sheet stays open. */
  onChoose(pin: string): unknown;
  onClose(): void;
}

/** Asks for a new PIN twice. It is open while it is mounted. */
export function NewPinSheet({title, hint, onChoose, onClose}: NewPinSheetProps) {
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

  return (
    <Sheet isOpen title={title} onClose={onClose} footer={<Keypad {...keypadProps} />}>
      <PinPrompt
        title={t(firstPin ? 'staff.pin.repeat' : 'staff.pin.choose')}
        digitCount={digitCount}
        hint={hint}
        error={hasMismatch ? t('staff.pin.mismatch') : undefined}
      />
    </Sheet>
  );
}
