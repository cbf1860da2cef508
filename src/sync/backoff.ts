import type {RandomSource} from '../services/types';

const INITIAL_DELAY_MS = 1000;
const MAX_DELAY_MS = 60_000;
const JITTER_FRACTION = 0.25;

/** Returns the delay after `failureCount` consecutive failures, less a random part. */
export function getRetryDelayMs(failureCount: number, random: RandomSource): number {
  const delayMs = Math.min(MAX_DELAY_MS, INITIAL_DELAY_MS * 2 ** (failureCount - 1));
  return delayMs * (1 - JITTER_FRACTION * random.getFraction());
}
