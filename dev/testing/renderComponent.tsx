import {NavigationContainer} from '@react-navigation/native';
import {render} from '@testing-library/react-native';
import type {ReactNode} from 'react';
import {I18nextProvider} from 'react-i18next';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {Provider} from 'react-redux';

import {ToastHost} from '../../src/components';
import {ServicesContext} from '../../src/context/ServicesContext';
import {createI18n} from '../../src/i18n';
import {PHONE_METRICS, startTestApp, type TestApp} from './testApp';

/** Renders a shared component on its own, with an empty store behind it. */
export async function renderComponent(children: ReactNode): Promise<TestApp> {
  const app = await startTestApp();
  render(
    <SafeAreaProvider initialMetrics={PHONE_METRICS}>
      <GestureHandlerRootView>
        <ServicesContext value={app.services}>
          <I18nextProvider i18n={createI18n('en')}>
            <Provider store={app.account.reduxStore}>
              <NavigationContainer>{children}</NavigationContainer>
              <ToastHost />
            </Provider>
          </I18nextProvider>
        </ServicesContext>
      </GestureHandlerRootView>
    </SafeAreaProvider>,
  );
  return app;
}
