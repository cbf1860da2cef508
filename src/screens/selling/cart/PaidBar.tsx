import {useTranslation} from 'react-i18next';
import {StyleSheet, type StyleProp, type ViewStyle} from 'react-native';

import {AmountText, AppText, Button, Column, Icon, Row} from '../../../components';
import {useStyles} from '../../../context/ThemeContext';
import {useMoney} from '../../../hooks/useMoney';
import {formatOrderNumber} from '../../../models/order';
import type {Sale} from '../../../models/types';
import {useAppNavigation} from '../../../navigation/useAppNavigation';
import {RADII, type Colors} from '../../../theme';
import {PopIn} from '../components/PopIn';

/** Confirms an exact-cash sale where the cart was, without holding up the next sale. */
export function PaidBar({sale, style}: {sale: Sale; style?: StyleProp<ViewStyle>}) {
  const {t} = useTranslation();
  const styles = useStyles(createStyles);
  const {formatMoney} = useMoney();
  const {navigate} = useAppNavigation();
  return (
    <Row gap={10} style={[styles.bar, style]}>
      <PopIn>
        <Icon name="check-circle" size={36} color="success" />
      </PopIn>
      <Column accessible role="alert" aria-live="polite" flex={1}>
        <AppText variant="secondaryStrong" color="success" numberOfLines={1}>
          {t('selling.cart.paidInCash', {number: formatOrderNumber(sale)})}
        </AppText>
        <AmountText variant="title">{formatMoney(sale.total)}</AmountText>
      </Column>
      <Button
        variant="neutral"
        size="small"
        label={t('selling.receipt.title')}
        onPress={() => navigate('Receipt', {saleId: sale.id})}
        style={styles.button}
      />
    </Row>
  );
}

const createStyles = (colors: Colors) =>
  StyleSheet.create({
    bar: {
      minHeight: 72,
      padding: 10,
      paddingLeft: 14,
      borderRadius: RADII.card,
      backgroundColor: colors.successTint,
    },
    button: {backgroundColor: colors.surface},
  });
