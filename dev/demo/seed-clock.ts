import type { Dependencies } from '@fleet/server/dependencies';

/** The same dependencies with the clock stopped at `time`, so that a service writes a record of the past. */
export function withTime(dependencies: Dependencies, time: Date): Dependencies {
  return { ...dependencies, clock: { now: () => time } };
}
