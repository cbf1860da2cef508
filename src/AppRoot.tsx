import type {NavigationContainerRef, ParamListBase} from '@react-navigation/native';
import {useEffect, useState, useSyncExternalStore, type Ref} from 'react';
import {I18nextProvider} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';

import {ErrorBoundary, ToastHost} from './components';
import {RuntimeContext} from './context/RuntimeContext';
import {ServicesContext} from './context/ServicesContext';
import {ThemeProvider} from './context/ThemeContext';
import {createI18n, toLanguage} from './i18n';
import {RootNavigator} from './navigation/RootNavigator';
import type {AppRuntime} from './runtime/appRuntime';
import type {Services} from './services/types';

interface AppRootProps {
  services: Services;
  runtime: AppRuntime;
  navigationRef?: Ref<NavigationContainerRef<ParamListBase>>;
}

/** The whole interface. The caller starts `runtime` and provides the safe-area insets. */
export function AppRoot({services, runtime, navigationRef}: AppRootProps) {
  const {preferences} = useSyncExternalStore(runtime.subscribe, runtime.getSnapshot);
  const language = preferences.language ?? toLanguage(services.device.getLocale());
  const [i18n] = useState(() => createI18n(language));

  useEffect(() => {
    if (i18n.language !== language) {
      void i18n.changeLanguage(language);
    }
  }, [i18n, language]);

  return (
    <GestureHandlerRootView style={styles.root}>
      <ServicesContext value={services}>
        <RuntimeContext value={runtime}>
          <I18nextProvider i18n={i18n}>
            <ThemeProvider preference={preferences.theme ?? 'system'}>
              <ErrorBoundary>
                <RootNavigator navigationRef={navigationRef} />
              </ErrorBoundary>
              <ToastHost />
            </ThemeProvider>
          </I18nextProvider>
        </RuntimeContext>
      </ServicesContext>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: {flex: 1},
});
