import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {AppText, Column, ProgressBar, Row} from '../../../components';
import {useMoney} from '../../../hooks/useMoney';
import {findEarliestDueDate, getBalance, isOverdue} from '../../../models/receivable';
import type {Receivable} from '../../../models/types';
import {sumBy} from '../../../utils/collections';
import {useReceivableText} from '../useReceivableText';

interface BalanceSummaryProps {
  title: string;
  leading?: ReactNode;
  /** Open debts. */
  receivables: Receivable[];
  today: string;
}

/** What is left of the debts, when it is due, and how much is repaid. */
export function BalanceSummary({title, leading, receivables, today}: BalanceSummaryProps) {
  const {t} = useTranslation();
  const {formatMoney} = useMoney();
  const {describeDueDate} = useReceivableText(today);
  const amount = sumBy(receivables, receivable => receivable.amount);
  const balance = sumBy(receivables, getBalance);
  const hasOverdue = receivables.some(receivable => isOverdue(receivable, today));

  return (
    <>
      <Row>
        {leading}
        <Row flex={1} gap={4} isWrapping justify="space-between">
          <Column gap={1} style={styles.description}>
            <AppText variant="bodyStrong" numberOfLines={2}>
              {title}
            </AppText>
            <AppText
              variant={hasOverdue ? 'secondaryStrong' : 'secondary'}
              color={hasOverdue ? 'danger' : undefined}>
              {describeDueDate(findEarliestDueDate(receivables))}
            </AppText>
          </Column>
          <Column align="flex-end" style={styles.amounts}>
            <AppText variant="section">{formatMoney(balance)}</AppText>
            <AppText variant="secondary">
              {t('receivables.ofAmount', {amount: formatMoney(amount)})}
            </AppText>
          </Column>
        </Row>
      </Row>
      <ProgressBar fraction={(amount - balance) / amount} />
    </>
  );
}

const styles = StyleSheet.create({
  description: {flexGrow: 1, flexBasis: 96, paddingRight: 4},
  amounts: {marginLeft: 'auto'},
});
