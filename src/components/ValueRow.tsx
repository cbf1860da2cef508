import {StyleSheet} from 'react-native';

import type {ColorName} from '../theme';
import {AppText} from './AppText';
import {Row} from './Stack';

interface ValueRowProps {
  label: string;
  value: string;
  color?: ColorName;
  isTotal?: boolean;
}

/** A label and its figure, as in a list of totals. The figure is never truncated. */
export function ValueRow({label, value, color, isTotal = false}: ValueRowProps) {
  return (
    <Row justify="space-between">
      <AppText variant={isTotal ? 'section' : 'body'} color={isTotal ? 'text' : 'textSecondary'}>
        {label}
      </AppText>
      <AppText
        variant={isTotal ? 'title' : 'bodyStrong'}
        color={color}
        align="right"
        style={styles.value}>
        {value}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  value: {flexShrink: 0, maxWidth: '75%'},
});
