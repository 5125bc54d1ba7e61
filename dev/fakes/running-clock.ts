import { setTimeout } from 'node:timers/promises';
import { toEpochMs, type Instant } from '@fleet/domain/time';
import { Mutex } from 'es-toolkit';
import { TestClock } from 'pg-boss';
import type { FakeClock } from './fake-clock.ts';

const JOB_CLOCK_UPDATE_INTERVAL_MS = 250;

export interface RunningClock extends FakeClock {
  /** Keeps the job queue's clock in step until the returned function is called. */
  driveJobClock(): () => Promise<void>;
}

/** A fake clock that runs at real speed between jumps, for tests with a browser. */
export function createRunningClock(start: Instant): RunningClock {
  const jobClock = new TestClock(start);
  const jobClockMutex = new Mutex();
  let offsetMs = toEpochMs(start) - Date.now();
  const now = (): Date => new Date(Date.now() + offsetMs);

  async function updateJobClock(): Promise<void> {
    await jobClockMutex.acquire();
    try {
      await jobClock.setTime(now());
      await jobClock.tick(0);
    } finally {
      jobClockMutex.release();
    }
  }

  function advance(durationMs: number): Promise<void> {
    offsetMs += durationMs;
    return updateJobClock();
  }

  function driveJobClock(): () => Promise<void> {
    let isRunning = true;
    async function runLoop(): Promise<void> {
      while (isRunning) {
        await updateJobClock();
        await setTimeout(JOB_CLOCK_UPDATE_INTERVAL_MS);
      }
    }
    const loop = runLoop();
    return () => {
      isRunning = false;
      return loop;
    };
  }

  return { jobClock, now, advance, driveJobClock, setTime: (instant) => advance(toEpochMs(instant) - now().getTime()) };
}
