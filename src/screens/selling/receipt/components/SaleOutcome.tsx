import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {AmountText, AppText, Column, Icon} from '../../../../components';
import {useStyles} from '../../../../context/ThemeContext';
import {useLayout} from '../../../../hooks/useLayout';
import {useMoney} from '../../../../hooks/useMoney';
import {calculateChange} from '../../../../models/sale';
import type {Sale} from '../../../../models/types';
import {RADII, type Colors} from '../../../../theme';
import {PopIn} from '../../components/PopIn';

/** The check mark, and the one figure that the cashier needs next. */
export function SaleOutcome({sale}: {sale: Sale}) {
  const {t} = useTranslation();
  const styles = useStyles(createStyles);
  const {isShort} = useLayout();
  const {formatMoney} = useMoney();

  function getFigure(): {label: string; amount: number} {
    const change = calculateChange(sale);
    const debt = sale.transactions.find(({method}) => method === 'receivable');
    if (change > 0) {
      return {label: t('selling.receipt.changeToGive'), amount: change};
    }
    if (debt) {
      return {label: t('selling.receipt.owedBy', {name: debt.customerName}), amount: debt.amount};
    }
    const isAllCash = sale.transactions.every(({method}) => method === 'cash');
    return {
      label: t(isAllCash ? 'selling.receipt.paidExactly' : 'selling.receipt.recorded'),
      amount: sale.total,
    };
  }

  const {label, amount} = getFigure();
  return (
    <Column
      accessible
      align="center"
      aria-label={`${label}: ${formatMoney(amount)}`}
      aria-live="polite"
      style={styles.outcome}>
      <PopIn style={[styles.check, isShort && styles.shortCheck]}>
        <Icon name="check-bold" size={isShort ? 26 : 34} color="success" />
      </PopIn>
      <AppText variant="label" align="center" numberOfLines={2}>
        {label}
      </AppText>
      <AmountText variant="display" align="center">
        {formatMoney(amount)}
      </AmountText>
    </Column>
  );
}

const createStyles = (colors: Colors) =>
  StyleSheet.create({
    outcome: {paddingTop: 10},
    check: {
      width: 60,
      height: 60,
      alignItems: 'center',
      justifyContent: 'center',
      marginBottom: 10,
      borderRadius: RADII.pill,
      backgroundColor: colors.successTint,
    },
    shortCheck: {width: 44, height: 44},
  });
