import {useEffect, useState} from 'react';
import {initialWindowMetrics, SafeAreaProvider} from 'react-native-safe-area-context';

import {AppRoot} from './AppRoot';
import {createAppRuntime} from './runtime/appRuntime';
import type {Services} from './services/types';

export function App({services}: {services: Services}) {
  const [runtime] = useState(() => createAppRuntime(services));

  useEffect(() => {
    void runtime.start();
    return () => {
      void runtime.stop();
    };
  }, [runtime]);

  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <AppRoot services={services} runtime={runtime} />
    </SafeAreaProvider>
  );
}
