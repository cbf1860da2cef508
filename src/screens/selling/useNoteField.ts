import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useTextRules, type TextFieldProps} from '../../components';

/** Holds a line's note. `fieldProps` is for a `TextField`, and carries the error of a long note. */
export function useNoteField(initialNote = '') {
  const {t} = useTranslation();
  const textRules = useTextRules();
  const rule = useMemo(() => textRules.note(), [textRules]);
  const [note, setNote] = useState(initialNote);
  const error = rule.safeParse(note).error?.issues[0]?.message;
  const label = t('selling.cart.lineNote');
  const fieldProps: TextFieldProps = {
    label,
    placeholder: label,
    isLabelHidden: true,
    icon: 'pencil-outline',
    enterKeyHint: 'done',
    value: note,
    onChangeText: setNote,
    error,
  };
  return {note, isValid: error === undefined, isEdited: note !== initialNote, fieldProps};
}
