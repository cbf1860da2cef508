import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {AmountText, AppText, Button, GradientCard, Row, showToast} from '../../../components';
import {useServices} from '../../../context/ServicesContext';
import {useAction} from '../../../hooks/useAction';

export function ReferralCodeCard({code}: {code: string}) {
  const {t} = useTranslation();
  const {clipboard, shareSheet} = useServices();
  const {runAction} = useAction();

  function copyCode() {
    clipboard.setText(code);
    showToast('success', t('account.referral.copied'));
  }

  return (
    <GradientCard>
      <AppText variant="label" color="onPrimarySecondary">
        {t('account.referral.ownCode')}
      </AppText>
      <AmountText variant="amount" color="onPrimary">
        {code}
      </AmountText>
      <AppText variant="secondary" color="onPrimarySecondary">
        {t('account.referral.explanation')}
      </AppText>
      <Row gap={8} align="stretch" style={styles.buttons}>
        <Button
          flex={1}
          size="small"
          variant="overlay"
          icon="content-copy"
          label={t('account.referral.copy')}
          onPress={copyCode}
        />
        <Button
          flex={1}
          size="small"
          variant="overlay"
          icon="share-variant-outline"
          label={t('common.share')}
          onPress={() =>
            runAction(() => shareSheet.shareText(t('account.referral.invite', {code})))
          }
        />
      </Row>
    </GradientCard>
  );
}

const styles = StyleSheet.create({
  buttons: {marginTop: 14},
});
