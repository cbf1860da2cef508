import NetInfo from '@react-native-community/netinfo';
import type {AppLifecycle, NetworkMonitor} from '../types';

/** Call this once: configuring NetInfo removes its listeners. */
export function createNetworkMonitor(lifecycle: AppLifecycle): NetworkMonitor {
  // The default reachability test calls a Google server every minute.
  NetInfo.configure({reachabilityShouldRun: () => false});
  // iOS reports no network changes to an app in the background.
  lifecycle.subscribeToForeground(() => NetInfo.refresh());
  return {
    // `isConnected` is null until the system has answered, which does not mean offline.
    subscribe: listener => NetInfo.addEventListener(state => listener(state.isConnected !== false)),
  };
}
