import {StyleSheet} from 'react-native';

import type {ColorName} from '../theme';
import {AmountText} from './AmountText';
import {AppText} from './AppText';
import {Card} from './Card';

interface MetricCardProps {
  label: string;
  value: string;
  caption?: string;
  color?: ColorName;
  onPress?(): void;
}

/** A labelled figure. Cards in one `Row` share its width. */
export function MetricCard({label, value, caption, color, onPress}: MetricCardProps) {
  // Large text would break a long word in two.
  const isOneWord = !label.includes(' ');
  return (
    <Card onPress={onPress} style={styles.card}>
      <AppText
        variant="label"
        adjustsFontSizeToFit={isOneWord}
        numberOfLines={isOneWord ? 1 : undefined}>
        {label}
      </AppText>
      <AmountText variant="title" color={color}>
        {value}
      </AmountText>
      {caption ? <AppText variant="secondary">{caption}</AppText> : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {flex: 1, alignSelf: 'stretch', justifyContent: 'space-between', gap: 2},
});
