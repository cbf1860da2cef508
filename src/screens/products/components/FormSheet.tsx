import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {Button, ConfirmSheet, DiscardChangesSheet, IconButton, Sheet} from '../../../components';

interface FormSheetProps {
  title: string;
  submitLabel: string;
  hasChanges: boolean;
  isBusy?: boolean;
  /** Adds a remove button, which asks first. */
  removal?: {label: string; title: string; message: string; onConfirm(): unknown};
  onSubmit(): void;
  onClose(): void;
  children: ReactNode;
}

/** A sheet for a short form, open while it is mounted. It asks before it discards changes. */
export function FormSheet({
  title,
  submitLabel,
  hasChanges,
  isBusy,
  removal,
  onSubmit,
  onClose,
  children,
}: FormSheetProps) {
  const {t} = useTranslation();
  const [confirmation, setConfirmation] = useState<'discard' | 'remove'>();
  const requestClose = () => (hasChanges ? setConfirmation('discard') : onClose());
  const closeConfirmation = () => setConfirmation(undefined);

  return (
    <Sheet
      isOpen
      title={title}
      onClose={requestClose}
      actions={
        <>
          {removal && (
            <IconButton
              variant="dangerTinted"
              icon="trash-can-outline"
              label={removal.label}
              onPress={() => setConfirmation('remove')}
            />
          )}
          <IconButton icon="close" label={t('common.close')} onPress={requestClose} />
        </>
      }
      footer={<Button label={submitLabel} isBusy={isBusy} onPress={onSubmit} />}>
      {children}
      <DiscardChangesSheet
        isOpen={confirmation === 'discard'}
        onDiscard={onClose}
        onClose={closeConfirmation}
      />
      {removal && (
        <ConfirmSheet
          isOpen={confirmation === 'remove'}
          title={removal.title}
          message={removal.message}
          confirmLabel={t('common.remove')}
          onConfirm={removal.onConfirm}
          onClose={closeConfirmation}
        />
      )}
    </Sheet>
  );
}
