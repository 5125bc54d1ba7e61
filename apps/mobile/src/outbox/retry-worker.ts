import { SECOND_MS } from '@fleet/domain/time';
import { getBackoffDelayMs } from '../api/backoff';

export const MAX_RETRY_DELAY_MS = 30 * SECOND_MS;
const BACKOFF_LIMITS = { firstDelayMs: 2 * SECOND_MS, maxDelayMs: MAX_RETRY_DELAY_MS };

/** Runs one task at a time. It has no timers, which Android suspends in the background: callers poll `runIfDue`. */
export interface RetryWorker {
  /** Ignores the backoff. Resolves with whether the task succeeded. */
  run: () => Promise<boolean>;
  /** Does nothing while the task is running or during the backoff that follows a failure. */
  runIfDue: () => Promise<void>;
}

export function createRetryWorker(task: () => Promise<void>): RetryWorker {
  let currentRun: Promise<boolean> | undefined;
  let failureCount = 0;
  let backoff = { startMs: 0, endMs: 0 };

  async function runTask(): Promise<boolean> {
    try {
      await task();
      failureCount = 0;
      backoff = { startMs: 0, endMs: 0 };
      return true;
    } catch {
      failureCount += 1;
      backoff = { startMs: Date.now(), endMs: Date.now() + getBackoffDelayMs(failureCount, BACKOFF_LIMITS) };
      return false;
    }
  }

  function run(): Promise<boolean> {
    currentRun ??= runTask().finally(() => (currentRun = undefined));
    return currentRun;
  }

  return {
    run,
    async runIfDue() {
      // Comparing with `startMs` ends the backoff when the device clock is set back.
      const isBackingOff = Date.now() >= backoff.startMs && Date.now() < backoff.endMs;
      if (!currentRun && !isBackingOff) await run();
    },
  };
}
