import {StyleSheet} from 'react-native';

import {FONTS} from '../theme';
import {TextField, type TextFieldProps} from './TextField';

export const CODE_LENGTH = 6;

interface CodeFieldProps extends Pick<TextFieldProps, 'label' | 'error' | 'onSubmitEditing'> {
  value: string;
  /** Receives digits only, so a pasted `123 456` works. */
  onChangeText(code: string): void;
}

/** The field for a code that was sent by email. */
export function CodeField({onChangeText, ...fieldProps}: CodeFieldProps) {
  return (
    <TextField
      {...fieldProps}
      autoFocus
      autoComplete="one-time-code"
      inputMode="numeric"
      onChangeText={text => onChangeText(text.replace(/\D/g, '').slice(0, CODE_LENGTH))}
      style={styles.input}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: 64,
    fontFamily: FONTS.extraBold,
    fontSize: 28,
    letterSpacing: 10,
    textAlign: 'center',
  },
});
