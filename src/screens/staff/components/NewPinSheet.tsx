import {Keypad, Sheet} from '../../../components';
import {useNewPinEntry} from '../useNewPinEntry';
import {PinPrompt} from './PinPrompt';

interface NewPinSheetProps {
  title: string;
  hint: string;
  /** Called once the same PIN was entered twice. The sheet stays open. */
  onChoose(pin: string): unknown;
  onClose(): void;
}

/** It is open while it is mounted. */
export function NewPinSheet({title, hint, onChoose, onClose}: NewPinSheetProps) {
  const {promptProps, keypadProps} = useNewPinEntry(onChoose);
  return (
    <Sheet isOpen title={title} onClose={onClose} footer={<Keypad {...keypadProps} />}>
      <PinPrompt {...promptProps} hint={hint} />
    </Sheet>
  );
}
