import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';

import {useLayout} from '../hooks/useLayout';
import type {ColorName} from '../theme';
import {AmountText} from './AmountText';
import {AppText} from './AppText';
import {Card} from './Card';
import {Column} from './Stack';

interface KeypadDisplayProps {
  picture: ReactNode;
  label: string;
  value: string;
  color?: ColorName;
  /** The effect of the typed value. */
  children: ReactNode;
}

/** Shows the number typed on a `Keypad` in the free height. A short screen omits `picture` and `label`. */
export function KeypadDisplay({picture, label, value, color, children}: KeypadDisplayProps) {
  const {isShort} = useLayout();
  return (
    <Card style={[styles.card, isShort && styles.shortCard]}>
      {!isShort && picture}
      <Column aria-live="polite" style={styles.value}>
        {!isShort && (
          <AppText variant="label" align="center">
            {label}
          </AppText>
        )}
        <AmountText variant={isShort ? 'amount' : 'display'} align="center" color={color}>
          {value}
        </AmountText>
      </Column>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 8},
  shortCard: {gap: 0, paddingVertical: 6, paddingHorizontal: 8},
  value: {alignSelf: 'stretch'},
});
