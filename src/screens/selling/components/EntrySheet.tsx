import {useState} from 'react';

import {DiscardChangesSheet, Sheet, type SheetProps} from '../../../components';

interface EntrySheetProps extends Omit<SheetProps, 'isOpen'> {
  hasTypedText: boolean;
}

/** A sheet that is open while it is mounted, and asks before it discards typed text. */
export function EntrySheet({hasTypedText, onClose, children, ...sheetProps}: EntrySheetProps) {
  const [isAsking, setIsAsking] = useState(false);
  return (
    <Sheet {...sheetProps} isOpen onClose={hasTypedText ? () => setIsAsking(true) : onClose}>
      {children}
      <DiscardChangesSheet
        isOpen={isAsking}
        onDiscard={onClose}
        onClose={() => setIsAsking(false)}
      />
    </Sheet>
  );
}
