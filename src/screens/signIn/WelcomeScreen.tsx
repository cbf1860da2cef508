import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {AppText, AwningIllustration, Banner, Button, Column, Screen} from '../../components';
import {useRuntime, useRuntimeSnapshot} from '../../context/RuntimeContext';
import {useAction} from '../../hooks/useAction';
import {useIsOffline} from '../../hooks/useIsOffline';
import {useLayout} from '../../hooks/useLayout';
import {useLanguage} from '../../i18n/useLanguage';
import type {SignInScreenProps} from './routes';
import {useSignInMessages} from './useSignInMessages';

export function WelcomeScreen({navigation}: SignInScreenProps<'Welcome'>) {
  const {t} = useTranslation();
  const runtime = useRuntime();
  const {signOutCause} = useRuntimeSnapshot();
  const {isShort} = useLayout();
  const {runAction} = useAction();
  const {offlineMessage} = useSignInMessages();
  const isOffline = useIsOffline();
  const otherLanguage = useLanguage() === 'en' ? 'id' : 'en';

  return (
    <Screen
      footer={
        <>
          {signOutCause && signOutCause !== 'requested' && (
            <Banner tone="primary" message={t(`signIn.signedOut.${signOutCause}`)} />
          )}
          {isOffline && <Banner icon="cloud-off-outline" message={offlineMessage} />}
          <Button
            icon="email-outline"
            label={t('signIn.start')}
            onPress={() => navigation.navigate('Email')}
          />
          <AppText variant="secondary" align="center">
            {t('signIn.newHere')}
          </AppText>
        </>
      }>
      <Button
        variant="text"
        size="small"
        icon="translate"
        label={t('signIn.switchLanguage')}
        onPress={() => runAction(() => runtime.setPreferences({language: otherLanguage}))}
        style={styles.language}
      />
      <Column gap={isShort ? 12 : 32} align="center" justify="center" style={styles.hero}>
        <AwningIllustration width={isShort ? 132 : 210} />
        <Column gap={isShort ? 4 : 12}>
          <AppText role="heading" variant="display" align="center">
            {t('signIn.appName')}
          </AppText>
          <AppText color="textSecondary" align="center" style={!isShort && styles.tagline}>
            {t('signIn.tagline')}
          </AppText>
        </Column>
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  language: {alignSelf: 'flex-end'},
  hero: {flexGrow: 1},
  tagline: {paddingBottom: 32, fontSize: 17, lineHeight: 24},
});
