import {
  DefaultTheme,
  NavigationContainer,
  type NavigationContainerRef,
  type ParamListBase,
} from '@react-navigation/native';
import {useMemo, type Ref} from 'react';
import {StatusBar} from 'react-native';
import {Provider} from 'react-redux';

import {useRuntimeSnapshot} from '../context/RuntimeContext';
import {useTheme} from '../context/ThemeContext';
import {selectAccountStage} from '../features/session/selectors';
import {useAppSelector} from '../hooks/redux';
import {DownloadScreen} from '../screens/startup/DownloadScreen';
import {LaunchScreen} from '../screens/startup/LaunchScreen';
import {StorageFailureScreen} from '../screens/startup/StorageFailureScreen';
import {StoreSetupScreen} from '../screens/storeSetup/StoreSetupScreen';
import {SignInNavigator} from './SignInNavigator';
import {StoreNavigator} from './StoreNavigator';

const STAGE_COMPONENTS = {
  needsStore: StoreSetupScreen,
  downloading: DownloadScreen,
  ready: StoreNavigator,
};

function AccountStage() {
  const Stage = STAGE_COMPONENTS[useAppSelector(selectAccountStage)];
  return <Stage />;
}

function RuntimeStage() {
  const {status, account} = useRuntimeSnapshot();
  if (status === 'loading') {
    return <LaunchScreen />;
  }
  if (status === 'failed') {
    return <StorageFailureScreen />;
  }
  if (!account) {
    return <SignInNavigator />;
  }
  return (
    <Provider store={account.reduxStore}>
      <AccountStage />
    </Provider>
  );
}

export function RootNavigator({
  navigationRef,
}: {
  navigationRef?: Ref<NavigationContainerRef<ParamListBase>>;
}) {
  const {colors, scheme} = useTheme();
  const {account} = useRuntimeSnapshot();
  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: scheme === 'dark',
      colors: {
        ...DefaultTheme.colors,
        background: colors.background,
        card: colors.surface,
        border: colors.border,
      },
    }),
    [colors, scheme],
  );

  return (
    <NavigationContainer
      key={account?.id}
      ref={navigationRef}
      theme={navigationTheme}
      documentTitle={{enabled: false}}>
      <StatusBar barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'} />
      <RuntimeStage />
    </NavigationContainer>
  );
}
