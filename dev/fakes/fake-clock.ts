import { addMilliseconds, type Instant } from '@fleet/domain/time';
import type { Clock } from '@fleet/server/adapters/clock';
import { TestClock } from 'pg-boss';

/** One manually driven time source for the services and the job queue. */
export interface FakeClock extends Clock {
  jobClock: TestClock;
  setTime(instant: Instant): Promise<void>;
  advance(durationMs: number): Promise<void>;
}

export function createFakeClock(start: Instant): FakeClock {
  const jobClock = new TestClock(start);
  const now = (): Date => new Date(jobClock.now());
  const setTime = (instant: Instant): Promise<void> => jobClock.setTime(instant);
  return { jobClock, now, setTime, advance: (durationMs) => setTime(addMilliseconds(now(), durationMs)) };
}
