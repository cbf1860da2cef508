import type {Clock} from './types';

export const systemClock: Clock = {
  getTimeMs: () => Date.now(),
  // Subtracting from 0 avoids the -0 that negation gives in UTC.
  getUtcOffsetMinutes: () => 0 - new Date().getTimezoneOffset(),
  schedule(callback, delayMs) {
    const timer = setTimeout(callback, delayMs);
    return () => clearTimeout(timer);
  },
};
