import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {useStyles} from '../context/ThemeContext';
import {FIELD_HEIGHT, RADII, type Colors} from '../theme';
import {AppText} from './AppText';
import {Column, Row} from './Stack';

export interface FieldProps {
  label: string;
  /** Keeps `label` as the accessible name only. */
  isLabelHidden?: boolean;
  error?: string;
  hint?: string;
  flex?: number;
}

interface FieldFrameProps extends FieldProps {
  isFocused?: boolean;
  isDisabled?: boolean;
  counter?: string;
  children: ReactNode;
}

/** The label, the box and the message that every kind of field shares. */
export function Field({
  label,
  isLabelHidden,
  error,
  hint,
  flex,
  isFocused,
  isDisabled,
  counter,
  children,
}: FieldFrameProps) {
  const styles = useStyles(createStyles);
  return (
    <Column gap={6} flex={flex}>
      {!isLabelHidden && <AppText variant="label">{label}</AppText>}
      <View
        style={[
          styles.box,
          isFocused && styles.focused,
          Boolean(error) && styles.invalid,
          isDisabled && styles.disabled,
        ]}>
        {children}
      </View>
      {error || hint || counter ? (
        <Row align="flex-start">
          <Column flex={1}>
            {error ? <FieldError message={error} /> : <AppText variant="secondary">{hint}</AppText>}
          </Column>
          {counter ? <AppText variant="secondary">{counter}</AppText> : null}
        </Row>
      ) : null}
    </Column>
  );
}

export function FieldError({message}: {message: string}) {
  return (
    <AppText role="alert" aria-live="polite" variant="secondaryStrong" color="danger">
      {message}
    </AppText>
  );
}

const createStyles = (colors: Colors) =>
  StyleSheet.create({
    box: {
      minHeight: FIELD_HEIGHT,
      flexDirection: 'row',
      alignItems: 'center',
      gap: 8,
      paddingHorizontal: 14,
      borderWidth: 1,
      borderRadius: RADII.field,
      borderColor: colors.borderStrong,
      backgroundColor: colors.surface,
    },
    focused: {borderColor: colors.primaryText, boxShadow: `0 0 0 1px ${colors.primaryText}`},
    invalid: {borderColor: colors.danger, boxShadow: `0 0 0 1px ${colors.danger}`},
    disabled: {borderColor: colors.border, backgroundColor: colors.surfaceRaised},
  });
