import {useTranslation} from 'react-i18next';

import {Button, NotPermittedState, Screen, StackHeader, TabHeader} from '../components';
import {useAppNavigation} from './useAppNavigation';

/** `isTab` is for a position that may open no tab at all. */
export function NotPermittedScreen({isTab = false}: {isTab?: boolean}) {
  const {t} = useTranslation();
  const {navigate} = useAppNavigation();
  return (
    <Screen header={isTab ? <TabHeader title={t('signIn.appName')} /> : <StackHeader />}>
      <NotPermittedState>
        <Button
          variant="tinted"
          icon="account-switch-outline"
          label={t('common.switchEmployee')}
          onPress={() => navigate('EmployeeSwitch')}
        />
      </NotPermittedState>
    </Screen>
  );
}
