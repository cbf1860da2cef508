import {useEffect, useReducer} from 'react';

import {useServices} from '../context/ServicesContext';
import {selectToday} from '../features/settings/selectors';
import {MS_PER_MINUTE} from '../utils/time';
import {useAppSelector} from './redux';

/** Returns the current time, and renders again each minute and on return to the foreground. */
export function useTimeMs(): number {
  const {clock, lifecycle} = useServices();
  const [tickCount, recordTick] = useReducer((count: number) => count + 1, 0);

  useEffect(
    () => clock.schedule(recordTick, MS_PER_MINUTE - (clock.getTimeMs() % MS_PER_MINUTE)),
    [clock, tickCount],
  );
  useEffect(() => lifecycle.subscribeToForeground(recordTick), [lifecycle]);

  return clock.getTimeMs();
}

/** Returns the current business date, and follows it past the start of a new day. */
export function useToday(): string {
  const {clock} = useServices();
  useTimeMs();
  return useAppSelector(state => selectToday(state, clock));
}
