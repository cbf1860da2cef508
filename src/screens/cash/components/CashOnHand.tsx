import {useDrawerStatus} from '@react-navigation/drawer';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {AmountText, AppText, Touchable} from '../../../components';
import {useStyles} from '../../../context/ThemeContext';
import {useGetCashDayQuery} from '../../../features/cash/cashDayQuery';
import {usePermission} from '../../../hooks/redux';
import {useMoney} from '../../../hooks/useMoney';
import {useToday} from '../../../hooks/useToday';
import type {DrawerSummaryProps} from '../../../navigation/types';
import {RADII, type Colors} from '../../../theme';

export function CashOnHand({onOpenRoute}: DrawerSummaryProps) {
  const {t} = useTranslation();
  const styles = useStyles(createStyles);
  const {formatMoney} = useMoney();
  const canViewReports = usePermission('canViewReports');
  // A closed drawer must not read storage after every sale.
  const skip = useDrawerStatus() === 'closed' || !canViewReports;
  const {data: day} = useGetCashDayQuery(useToday(), {skip});
  if (!canViewReports) {
    return null;
  }
  return (
    <Touchable onPress={() => onOpenRoute('CashCount')} style={styles.row}>
      <AppText variant="control" color="onPrimary">
        {t('cash.inDrawer')}
      </AppText>
      <AmountText variant="section" color="onPrimary" align="right" style={styles.amount}>
        {day ? formatMoney(day.expectedAmount) : '…'}
      </AmountText>
    </Touchable>
  );
}

const createStyles = (colors: Colors) =>
  StyleSheet.create({
    row: {
      minHeight: 48,
      flexDirection: 'row',
      alignItems: 'center',
      gap: 12,
      paddingHorizontal: 14,
      borderRadius: RADII.field,
      backgroundColor: colors.overlay,
    },
    amount: {flex: 1},
  });
