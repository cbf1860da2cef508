import {useState} from 'react';

import {Button, Sheet, TextField} from '../../src/components';
import type {DatePickerProps} from '../../src/services/types';

/** Stands in for the system date picker, in the preview and in Jest. The date is typed. */
export function DatePickerSheet({
  date,
  minimumDate,
  maximumDate,
  onSelect,
  onCancel,
}: DatePickerProps) {
  const [text, setText] = useState(date);
  const isDate = /^\d{4}-\d{2}-\d{2}$/.test(text) && !Number.isNaN(Date.parse(text));
  const isSelectable = isDate && text >= (minimumDate ?? text) && text <= (maximumDate ?? text);
  return (
    <Sheet
      isOpen
      title="Date picker"
      subtitle="A phone shows its own calendar here"
      onClose={onCancel}
      footer={
        <Button label="Use this date" isDisabled={!isSelectable} onPress={() => onSelect(text)} />
      }>
      <TextField label="YYYY-MM-DD" value={text} onChangeText={setText} autoFocus />
    </Sheet>
  );
}
