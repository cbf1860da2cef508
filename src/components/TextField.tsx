import {useImperativeHandle, useRef, useState, type ReactNode, type Ref} from 'react';
import {StyleSheet, TextInput, type TextInputProps} from 'react-native';

import {useTheme} from '../context/ThemeContext';
import {FIELD_HEIGHT, FONTS, MAX_FONT_SCALE} from '../theme';
import {AppText} from './AppText';
import {Field, type FieldProps} from './Field';
import {Icon, type IconName} from './Icon';
import {useAutoFocus} from './useAutoFocus';

export interface TextFieldProps extends FieldProps, TextInputProps {
  ref?: Ref<TextInput>;
  icon?: IconName;
  prefix?: string;
  suffix?: string;
  trailing?: ReactNode;
  counter?: string;
}

export function TextField({
  ref,
  autoFocus,
  label,
  isLabelHidden,
  error,
  hint,
  flex,
  counter,
  icon,
  prefix,
  suffix,
  trailing,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: TextFieldProps) {
  const {colors, scheme} = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const inputRef = useRef<TextInput>(null);
  const isFocusedOnMount = useAutoFocus(inputRef, autoFocus);

  useImperativeHandle(ref, () => inputRef.current as TextInput, []);
  return (
    <Field
      {...{label, isLabelHidden, error, hint, flex, counter, isFocused}}
      isDisabled={inputProps.readOnly}>
      {icon && <Icon name={icon} size={20} color="textSecondary" />}
      {prefix ? (
        <AppText color="textSecondary" style={styles.affix}>
          {prefix}
        </AppText>
      ) : null}
      <TextInput
        ref={inputRef}
        autoFocus={isFocusedOnMount}
        aria-label={label}
        keyboardAppearance={scheme}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.primaryText}
        {...inputProps}
        onFocus={event => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={event => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          {color: colors.text},
          style,
        ]}
      />
      {suffix ? (
        <AppText variant="secondaryStrong" color="textSecondary" style={styles.affix}>
          {suffix}
        </AppText>
      ) : null}
      {trailing}
    </Field>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: FIELD_HEIGHT - 2,
    padding: 0,
    fontFamily: FONTS.medium,
    fontSize: 15,
  },
  multiline: {minHeight: 96, paddingVertical: 14, textAlignVertical: 'top'},
  affix: {flexShrink: 0},
});
