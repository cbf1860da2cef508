import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {MAX_NOTE_LENGTH} from '../models/limits';
import {AppText} from './AppText';
import {Button} from './Button';
import {Chip} from './Chip';
import {Sheet} from './Sheet';
import {Row} from './Stack';
import {TextField} from './TextField';

interface ConfirmSheetProps {
  isOpen: boolean;
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  reason?: 'required' | 'optional';
  /** Reasons that one tap fills in. */
  reasonSuggestions?: string[];
  /** Receives the trimmed reason. The button is busy until it settles, and the sheet stays open. */
  onConfirm(reason: string): unknown;
  onClose(): void;
  children?: ReactNode;
}

export function ConfirmSheet({isOpen, ...props}: ConfirmSheetProps) {
  return isOpen ? <OpenConfirmSheet {...props} /> : null;
}

function OpenConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = true,
  reason,
  reasonSuggestions,
  onConfirm,
  onClose,
  children,
}: Omit<ConfirmSheetProps, 'isOpen'>) {
  const {t} = useTranslation();
  const [reasonText, setReasonText] = useState('');
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const [isBusy, setIsBusy] = useState(false);
  const isReasonMissing = reason === 'required' && reasonText.trim() === '';

  async function submitConfirmation() {
    setWasSubmitted(true);
    if (isReasonMissing) {
      return;
    }
    setIsBusy(true);
    try {
      await onConfirm(reasonText.trim());
    } finally {
      setIsBusy(false);
    }
  }

  return (
    <Sheet
      isOpen
      title={title}
      onClose={onClose}
      footer={
        <Row gap={8} align="stretch">
          <Button
            flex={1}
            variant="neutral"
            label={cancelLabel ?? t('common.cancel')}
            onPress={onClose}
          />
          <Button
            flex={1}
            variant={isDestructive ? 'danger' : 'primary'}
            label={confirmLabel}
            isBusy={isBusy}
            onPress={submitConfirmation}
          />
        </Row>
      }>
      {message ? <AppText color="textSecondary">{message}</AppText> : null}
      {children}
      {reason && (
        <TextField
          label={t(reason === 'required' ? 'common.reason' : 'common.optionalReason')}
          value={reasonText}
          onChangeText={setReasonText}
          maxLength={MAX_NOTE_LENGTH}
          error={wasSubmitted && isReasonMissing ? t('common.reasonRequired') : undefined}
        />
      )}
      {reasonSuggestions && (
        <Row isWrapping gap={8}>
          {reasonSuggestions.map(suggestion => (
            <Chip
              key={suggestion}
              variant="option"
              label={suggestion}
              isSelected={suggestion === reasonText}
              onPress={() => setReasonText(suggestion)}
            />
          ))}
        </Row>
      )}
    </Sheet>
  );
}
