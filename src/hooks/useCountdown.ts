import {useEffect, useReducer} from 'react';

import {useServices} from '../context/ServicesContext';
import {MS_PER_SECOND} from '../utils/time';

/** Returns the whole seconds left until `endTimeMs`, and renders again as they pass. */
export function useCountdown(endTimeMs: number): number {
  const {clock} = useServices();
  const [tickCount, recordTick] = useReducer((count: number) => count + 1, 0);
  const remainingSeconds = Math.max(0, Math.ceil((endTimeMs - clock.getTimeMs()) / MS_PER_SECOND));
  const isRunning = remainingSeconds > 0;

  useEffect(
    () => (isRunning ? clock.schedule(recordTick, MS_PER_SECOND) : undefined),
    [clock, isRunning, tickCount],
  );

  return remainingSeconds;
}
