import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {AppText, Button, Card, Column, Icon, IconButton, Row} from '../../components';
import {useStyles} from '../../context/ThemeContext';
import {usePrinting, usePrintService, usePrintState} from '../../hooks/usePrinting';
import {type Colors, SCREEN_MARGIN, SHADOWS} from '../../theme';

/** Floats over any screen. Its height must leave the first row of product tiles tappable. */
export function PrintFailureNotice() {
  const {t} = useTranslation();
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const {dismissFailure} = usePrintService();
  const {failure} = usePrintState();
  const {print, shareAsPdf} = usePrinting();

  // The next account to sign in must not be offered this one's receipt.
  useEffect(() => dismissFailure, [dismissFailure]);

  if (!failure) {
    return null;
  }
  const {receipt, cause} = failure;

  function resolveFailure(action: typeof print) {
    dismissFailure();
    action(receipt);
  }

  return (
    <View style={[styles.overlay, {top: insets.top}]}>
      <Card style={styles.card}>
        <Row accessible role="alert" aria-live="polite" gap={8}>
          <Icon name="printer-alert" color="danger" />
          <Column flex={1}>
            <AppText variant="bodyStrong" numberOfLines={1}>
              {t('printing.failure.title', {name: receipt.name})}
            </AppText>
            <AppText variant="secondary">{t(`printing.failure.${cause}`)}</AppText>
          </Column>
        </Row>
        <Row gap={8}>
          <Button
            flex={1}
            size="small"
            variant="tinted"
            label={t('printing.failure.sharePdf')}
            onPress={() => resolveFailure(shareAsPdf)}
          />
          <Button
            flex={1}
            size="small"
            label={t('printing.failure.printAgain')}
            onPress={() => resolveFailure(print)}
          />
          <IconButton icon="close" label={t('common.close')} onPress={dismissFailure} />
        </Row>
      </Card>
    </View>
  );
}

const createStyles = (colors: Colors) =>
  StyleSheet.create({
    overlay: {
      position: 'absolute',
      left: SCREEN_MARGIN,
      right: SCREEN_MARGIN,
      alignItems: 'center',
      pointerEvents: 'box-none',
    },
    card: {
      width: '100%',
      maxWidth: 448,
      gap: 6,
      padding: 8,
      borderColor: colors.danger,
      boxShadow: SHADOWS.floating,
    },
  });
