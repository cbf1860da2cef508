import {useEffect, useMemo, useSyncExternalStore} from 'react';
import {useWindowDimensions} from 'react-native';
import {SafeAreaFrameContext, SafeAreaInsetsContext} from 'react-native-safe-area-context';

import {AppRoot} from '../../src/AppRoot';
import {Icon} from '../../src/components';
import {ThemeProvider, useTheme} from '../../src/context/ThemeContext';
import {ShareSheetDialog} from '../standIns/browser/ShareSheetDialog';
import type {PreviewHandle} from './previewHandle';

const NOTCHED_MIN_HEIGHT = 700;
const NOTCHED_INSETS = {top: 44, bottom: 24, left: 0, right: 0};
const PLAIN_INSETS = {top: 20, bottom: 0, left: 0, right: 0};

function StatusBar({height, isOffline}: {height: number; isOffline: boolean}) {
  const style = {height, color: useTheme().colors.text};
  return (
    <div aria-hidden className="status-bar" style={style}>
      {new Date().toTimeString().slice(0, 5)}
      <span>
        <Icon name={isOffline ? 'airplane' : 'wifi'} size={16} />{' '}
        <Icon name="battery-80" size={16} />
      </span>
    </div>
  );
}

/** The app, filling the window, under a simulated status bar and with simulated insets. */
export function Phone({handle}: {handle: PreviewHandle}) {
  const {services, runtime, navigationRef, switches} = handle;
  const {preferences} = useSyncExternalStore(runtime.subscribe, runtime.getSnapshot);
  const {isOffline, isTextLarge} = useSyncExternalStore(switches.subscribe, switches.getState);
  const {width, height} = useWindowDimensions();
  const frame = useMemo(() => ({x: 0, y: 0, width, height}), [width, height]);
  const insets = height >= NOTCHED_MIN_HEIGHT ? NOTCHED_INSETS : PLAIN_INSETS;

  useEffect(() => {
    document.body.classList.toggle('large-text', isTextLarge);
  }, [isTextLarge]);

  return (
    <SafeAreaFrameContext value={frame}>
      <SafeAreaInsetsContext value={insets}>
        <AppRoot services={services} runtime={runtime} navigationRef={navigationRef} />
        <ThemeProvider preference={preferences.theme ?? 'system'}>
          <StatusBar height={insets.top} isOffline={isOffline} />
        </ThemeProvider>
        <ShareSheetDialog shareSheet={services.shareSheet} />
      </SafeAreaInsetsContext>
    </SafeAreaFrameContext>
  );
}
