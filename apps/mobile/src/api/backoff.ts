import { random } from 'es-toolkit';

interface BackoffLimits {
  firstDelayMs: number;
  maxDelayMs: number;
}

/** Exponential, with jitter so that clients do not all retry at once after an outage. `failureCount` starts at 1. */
export function getBackoffDelayMs(failureCount: number, { firstDelayMs, maxDelayMs }: BackoffLimits): number {
  const delayMs = Math.min(maxDelayMs, firstDelayMs * 2 ** (failureCount - 1));
  return random(delayMs / 2, delayMs);
}
