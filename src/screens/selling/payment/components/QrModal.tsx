import {useTranslation} from 'react-i18next';
import {Image, Modal, StyleSheet, View} from 'react-native';

import {AmountText, AppText, Button, Column, Screen} from '../../../../components';
import {useStyles} from '../../../../context/ThemeContext';
import {selectStore} from '../../../../features/settings/selectors';
import {useAppSelector} from '../../../../hooks/redux';
import {useMoney} from '../../../../hooks/useMoney';
import {LIGHT_COLORS, RADII, SCREEN_MARGIN, type Colors} from '../../../../theme';

interface QrModalProps {
  uri: string;
  amount: number;
  onClose(): void;
}

/** Faces the customer, so it has no control that records a payment. */
export function QrModal({uri, amount, onClose}: QrModalProps) {
  const {t} = useTranslation();
  const styles = useStyles(createStyles);
  const {formatMoney} = useMoney();
  const storeName = useAppSelector(state => selectStore(state).name);
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={() => onClose()}>
      <Screen
        isScrollable={false}
        contentStyle={styles.content}
        footer={<Button variant="neutral" label={t('common.close')} onPress={onClose} />}>
        <Column>
          <AppText role="heading" variant="section" align="center" numberOfLines={2}>
            {storeName}
          </AppText>
          <AmountText variant="display" align="center">
            {formatMoney(amount)}
          </AmountText>
        </Column>
        <View style={styles.frame}>
          <Image
            accessible
            aria-label={t('selling.payment.qrPicture')}
            source={{uri}}
            resizeMode="contain"
            style={styles.picture}
          />
        </View>
        <AppText color="textSecondary" align="center">
          {t('selling.payment.scanHint')}
        </AppText>
      </Screen>
    </Modal>
  );
}

const createStyles = (colors: Colors) =>
  StyleSheet.create({
    content: {gap: 12, padding: SCREEN_MARGIN, paddingBottom: 4},
    // Scanners need a white margin in the dark theme too.
    frame: {
      flex: 1,
      padding: 12,
      borderWidth: 1,
      borderRadius: RADII.card,
      borderColor: colors.border,
      backgroundColor: LIGHT_COLORS.surface,
    },
    picture: {flex: 1},
  });
