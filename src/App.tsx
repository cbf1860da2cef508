import {initialWindowMetrics, SafeAreaProvider} from 'react-native-safe-area-context';

import {AppRoot} from './AppRoot';
import type {AppRuntime} from './runtime/appRuntime';
import type {Services} from './services/types';

export function App({services, runtime}: {services: Services; runtime: AppRuntime}) {
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <AppRoot services={services} runtime={runtime} />
    </SafeAreaProvider>
  );
}
