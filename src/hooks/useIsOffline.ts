import {useEffect, useState} from 'react';

import {useServices} from '../context/ServicesContext';

/** Returns true while the phone reports no connection. A connected phone can still fail a request. */
export function useIsOffline(): boolean {
  const {network} = useServices();
  const [isConnected, setIsConnected] = useState(true);
  useEffect(() => network.subscribe(setIsConnected), [network]);
  return !isConnected;
}
