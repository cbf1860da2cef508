import {StyleSheet} from 'react-native';

import {useMoney} from '../hooks/useMoney';
import type {Line} from '../models/types';
import {AppText} from './AppText';
import {Column, Row} from './Stack';

/** The lines of a past sale or order, read-only. */
export function SoldLineList({lines}: {lines: Line[]}) {
  const {formatMoney, formatQuantity} = useMoney();

  function describeLine(line: Line): string {
    const price = `${formatQuantity(line.quantityThousandths, line.unitLabel)} × ${formatMoney(line.unitPrice)}`;
    return [price, line.modifierNames?.join(', '), line.note].filter(Boolean).join(' · ');
  }

  return (
    <Column gap={12}>
      {lines.map(line => (
        <Column key={line.id} gap={1}>
          <Row align="flex-start" justify="space-between">
            <AppText variant="bodyStrong">
              {line.variantName ? `${line.name}, ${line.variantName}` : line.name}
            </AppText>
            <AppText variant="bodyStrong" style={styles.total}>
              {formatMoney(line.lineTotal)}
            </AppText>
          </Row>
          <AppText variant="secondary">{describeLine(line)}</AppText>
        </Column>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  total: {flexShrink: 0},
});
