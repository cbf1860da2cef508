import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {
  AppText,
  Button,
  Card,
  Column,
  IconSquare,
  PAYMENT_METHOD_ICONS,
} from '../../../../components';
import {selectStore} from '../../../../features/settings/selectors';
import {useAppSelector} from '../../../../hooks/redux';
import {useLayout} from '../../../../hooks/useLayout';
import {useMoney} from '../../../../hooks/useMoney';
import {useAppNavigation} from '../../../../navigation/useAppNavigation';
import {useCanOpen} from '../../../../navigation/useCanOpen';
import {QrButton} from './QrButton';

/** The app only records a transfer or an e-wallet payment, so the cashier must check it. */
export function CashlessPanel({method, amount}: {method: 'transfer' | 'ewallet'; amount: number}) {
  const {t} = useTranslation();
  const {isShort} = useLayout();
  const {formatMoney} = useMoney();
  const {navigate} = useAppNavigation();
  const canOpenSettings = useCanOpen()('StoreSettings');
  const hasQrPicture = useAppSelector(state => selectStore(state).qrPhotoId !== undefined);
  return (
    <Card style={styles.card}>
      <Column align="center" gap={6}>
        <IconSquare {...PAYMENT_METHOD_ICONS[method]} size={isShort ? 56 : 88} />
        <AppText role="heading" variant="section" align="center" style={styles.title}>
          {t('selling.payment.checkArrival', {amount: formatMoney(amount)})}
        </AppText>
        <AppText color="textSecondary" align="center">
          {t(`selling.payment.${method}Hint`)}
        </AppText>
      </Column>
      {method === 'ewallet' && <QrButton amount={amount} />}
      {method === 'ewallet' && !hasQrPicture && canOpenSettings && (
        <Button
          variant="text"
          icon="qrcode-plus"
          label={t('selling.payment.addQr')}
          onPress={() => navigate('StoreSettings')}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {flexGrow: 1, justifyContent: 'center', gap: 20},
  title: {marginTop: 10},
});
