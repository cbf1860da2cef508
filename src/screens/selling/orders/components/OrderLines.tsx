import {useRecyclingState} from '@shopify/flash-list';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {AppText, Button, Column} from '../../../../components';
import {useMoneyFormat} from '../../../../hooks/redux';
import {formatLineLabel} from '../../../../models/receipt/lineBlocks';
import type {Order} from '../../../../models/types';

const COLLAPSED_LINE_COUNT = 8;

export function OrderLines({order}: {order: Order}) {
  const {t} = useTranslation();
  const {locale} = useMoneyFormat();
  const [isExpanded, setIsExpanded] = useRecyclingState(false, [order.id]);
  const lines = isExpanded ? order.lines : order.lines.slice(0, COLLAPSED_LINE_COUNT);
  return (
    <Column gap={2} style={styles.lines}>
      {lines.map(line => {
        const details = [line.modifierNames?.join(', '), line.note].filter(Boolean).join(' · ');
        return (
          <View key={line.id}>
            <AppText>{formatLineLabel(line, locale)}</AppText>
            {details ? <AppText variant="secondary">{details}</AppText> : null}
          </View>
        );
      })}
      {lines.length < order.lines.length && (
        <Button
          variant="text"
          size="small"
          trailingIcon="chevron-down"
          label={t('selling.orders.showAllLines', {lineCount: order.lines.length})}
          onPress={() => setIsExpanded(true)}
          style={styles.expand}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  lines: {flexGrow: 1},
  expand: {alignSelf: 'flex-start', paddingHorizontal: 0},
});
