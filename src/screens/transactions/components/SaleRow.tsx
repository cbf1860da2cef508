import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {AppText, Column, Row, Touchable} from '../../../components';
import {useLayout} from '../../../hooks/useLayout';
import {useMoney} from '../../../hooks/useMoney';
import {useDateFormat} from '../../../i18n/useDateFormat';
import {formatOrderNumber} from '../../../models/order';
import {sumTransactions, type SaleEntry} from '../../../models/sale';
import type {PaymentMethod} from '../../../models/types';
import {useAppNavigation} from '../../../navigation/useAppNavigation';
import {SaleBadges, SaleIcon} from './SaleMarks';

interface SaleRowProps {
  entry: SaleEntry;
  /** Shows only this method's part of a split payment, so that the rows add up to the day's total. */
  method?: PaymentMethod;
}

export const SaleRow = memo(function SaleRowContent({entry, method}: SaleRowProps) {
  const {t} = useTranslation();
  const {navigate} = useAppNavigation();
  const {formatMoney} = useMoney();
  const {formatTime} = useDateFormat();
  const {isNarrow} = useLayout();
  const amount = method ? sumTransactions(entry, method) : entry.total;
  const customerName = entry.transactions.find(
    transaction => transaction.customerName,
  )?.customerName;
  const items =
    entry.lineCount > 1 ? `${entry.firstLineName} +${entry.lineCount - 1}` : entry.firstLineName;
  const description = [
    formatTime(entry.paidAt, entry.utcOffsetMinutes),
    customerName
      ? t('records.transactions.paysLater', {name: customerName})
      : (entry.name ?? items),
  ].join(' · ');

  return (
    <Touchable onPress={() => navigate('SaleDetail', {saleId: entry.id})} style={styles.row}>
      <SaleIcon entry={entry} size={isNarrow ? 36 : 44} />
      <Column flex={1} gap={2}>
        <Row isWrapping gap={0} justify="space-between" style={styles.line}>
          <AppText variant="bodyStrong">
            {t('common.orderNumber', {number: formatOrderNumber(entry)})}
          </AppText>
          <AppText
            variant="bodyStrong"
            color={entry.isVoided ? 'textSecondary' : 'text'}
            style={entry.isVoided && styles.voided}>
            {formatMoney(amount)}
          </AppText>
        </Row>
        <Row align="flex-start" justify="space-between" gap={8}>
          <AppText variant="secondary" numberOfLines={1}>
            {description}
          </AppText>
          <Column gap={4} align="flex-end">
            {amount !== entry.total && (
              <AppText variant="secondary">
                {t('records.transactions.ofTotal', {amount: formatMoney(entry.total)})}
              </AppText>
            )}
            <SaleBadges entry={entry} />
          </Column>
        </Row>
      </Column>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 16,
    paddingVertical: 12,
  },
  line: {columnGap: 12},
  voided: {textDecorationLine: 'line-through'},
});
