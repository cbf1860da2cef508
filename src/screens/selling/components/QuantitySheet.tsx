import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {Button, Column, IconButton, Keypad, Row, TextField} from '../../../components';
import {useAction} from '../../../hooks/useAction';
import {useKeypadEntry} from '../../../hooks/useKeypadEntry';
import {useLayout} from '../../../hooks/useLayout';
import {useMoney} from '../../../hooks/useMoney';
import {MAX_QUANTITY_THOUSANDTHS} from '../../../models/limits';
import {calculateLineTotal} from '../../../models/money';
import {findQuantityError, isMeasured, THOUSANDTHS_PER_UNIT} from '../../../models/quantity';
import type {Line} from '../../../models/types';
import {useNoteField} from '../useNoteField';
import {EntrySheet} from './EntrySheet';
import {KeypadDisplay} from './KeypadDisplay';

/** The keypad takes one digit past the limit, so that the limit is explained, not silent. */
const MAX_TYPED_THOUSANDTHS = 99_999_999;

interface QuantitySheetProps {
  /** A line without a quantity is being added. */
  line: Pick<Line, 'name' | 'unitPrice' | 'unitLabel' | 'note'> & {quantityThousandths?: number};
  onSubmit(values: Pick<Line, 'quantityThousandths' | 'note'>): Promise<unknown>;
  onRemove?(): void;
  onClose(): void;
}

/** Takes a line's quantity on the keypad, and its note. */
export function QuantitySheet({line, onSubmit, onRemove, onClose}: QuantitySheetProps) {
  const {t} = useTranslation();
  const {isShort} = useLayout();
  const {moneyFormat, formatMoney, formatQuantity} = useMoney();
  const {runAction, isBusy} = useAction();
  const noteField = useNoteField(line.note);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const {unitLabel, unitPrice} = line;
  const hasDecimals = isMeasured(unitLabel);
  const stepThousandths = hasDecimals ? 1 : THOUSANDTHS_PER_UNIT;
  const entry = useKeypadEntry({
    digitCount: hasDecimals ? 3 : 0,
    locale: moneyFormat.locale,
    maxValue: MAX_TYPED_THOUSANDTHS / stepThousandths,
    initialValue: (line.quantityThousandths ?? 0) / stepThousandths,
  });
  const quantityThousandths = entry.value * stepThousandths;
  const quantityError = findQuantityError(quantityThousandths, unitLabel);
  const lineTotal = formatMoney(calculateLineTotal(unitPrice, quantityThousandths));

  function getErrorMessage() {
    if (quantityError === 'tooLarge') {
      return t('errors.field.maximum', {maximum: formatQuantity(MAX_QUANTITY_THOUSANDTHS)});
    }
    return quantityError && wasSubmitted ? t(`errors.number.${quantityError}`) : undefined;
  }

  function submitQuantity() {
    setWasSubmitted(true);
    if (!quantityError && noteField.isValid) {
      void runAction(() => onSubmit({quantityThousandths, note: noteField.note}));
    }
  }

  return (
    <EntrySheet
      title={line.name}
      subtitle={hasDecimals ? `${formatMoney(unitPrice)}/${unitLabel}` : formatMoney(unitPrice)}
      hasTypedText={noteField.isEdited}
      onClose={onClose}
      footer={
        <Row gap={8}>
          {onRemove && (
            <IconButton
              icon="trash-can-outline"
              variant="dangerTinted"
              label={t('common.remove')}
              onPress={onRemove}
            />
          )}
          <Button
            flex={1}
            label={
              line.quantityThousandths
                ? t('common.save')
                : t('selling.cashier.addFor', {amount: lineTotal})
            }
            isBusy={isBusy}
            onPress={submitQuantity}
          />
        </Row>
      }>
      <Column gap={isShort ? 6 : 12}>
        <TextField {...noteField.fieldProps} />
        <KeypadDisplay
          entry={{
            label: t('selling.cart.quantity'),
            value: hasDecimals ? `${entry.text} ${unitLabel}` : entry.text,
          }}
          result={{label: t('selling.cart.lineTotal'), value: lineTotal, color: 'primaryText'}}
          error={getErrorMessage()}
        />
        <Keypad {...entry.keypadProps} />
      </Column>
    </EntrySheet>
  );
}
