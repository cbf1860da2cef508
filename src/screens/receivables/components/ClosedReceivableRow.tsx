import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {AppText, Badge, Column, ListRow, type ListRowProps} from '../../../components';
import {useMoney} from '../../../hooks/useMoney';
import {getAmountOwedBack} from '../../../models/receivable';
import type {Receivable} from '../../../models/types';

interface ClosedReceivableRowProps extends Pick<
  ListRowProps,
  'title' | 'leading' | 'style' | 'onPress'
> {
  receivable: Receivable;
  caption: string;
}

/** A paid or voided debt, with what the stall owes back for it. */
export function ClosedReceivableRow({receivable, caption, ...rowProps}: ClosedReceivableRowProps) {
  const {t} = useTranslation();
  const {formatMoney} = useMoney();
  const isVoided = receivable.status === 'cancelled';
  const amountOwedBack = getAmountOwedBack(receivable);

  return (
    <ListRow
      {...rowProps}
      subtitle={
        <>
          <AppText variant="secondary">{caption}</AppText>
          {amountOwedBack > 0 && (
            <AppText variant="secondaryStrong" color="warning">
              {t('receivables.owedBack', {amount: formatMoney(amountOwedBack)})}
            </AppText>
          )}
        </>
      }
      trailing={
        <Column gap={2} align="flex-end">
          <AppText variant="bodyStrong" style={isVoided && styles.voided}>
            {formatMoney(receivable.amount)}
          </AppText>
          {isVoided ? (
            <Badge tone="danger" label={t('receivables.voided')} />
          ) : (
            <Badge tone="success" icon="check" label={t('receivables.paid')} />
          )}
        </Column>
      }
    />
  );
}

const styles = StyleSheet.create({
  voided: {textDecorationLine: 'line-through'},
});
