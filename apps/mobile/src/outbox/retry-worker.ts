import { SECOND_MS } from '@fleet/domain/time';
import { ApiError } from '../api/api-error';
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

interface Backoff {
  failureCount: number;
  startMs: number;
  endMs: number;
}

function startBackoff(failureCount: number): Backoff {
  const startMs = Date.now();
  return { failureCount, startMs, endMs: startMs + getBackoffDelayMs(failureCount, BACKOFF_LIMITS) };
}

/** Comparing with `startMs` ends the backoff when the device clock is set back. */
function isBackoffActive({ startMs, endMs }: Backoff): boolean {
  return Date.now() >= startMs && Date.now() < endMs;
}

/** Every failure is retried, because `task` sends work that exists only on this device. */
export function createRetryWorker(task: () => Promise<void>): RetryWorker {
  let currentRun: Promise<boolean> | undefined;
  let backoff: Backoff | undefined;

  async function runTask(): Promise<boolean> {
    try {
      await task();
      backoff = undefined;
      return true;
    } catch (error) {
      backoff = startBackoff((backoff?.failureCount ?? 0) + 1);
      // A failed request is routine. Any other error is a fault of the device or of the app.
      if (!(error instanceof ApiError)) console.error(`task failed: failureCount=${backoff.failureCount}`, error);
      return false;
    }
  }

  function run(): Promise<boolean> {
    currentRun ??= runTask().finally(() => (currentRun = undefined));
    return currentRun;
  }

  async function runIfDue(): Promise<void> {
    if (currentRun || (backoff && isBackoffActive(backoff))) return;
    await run();
  }

  return { run, runIfDue };
}
