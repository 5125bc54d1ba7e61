import { MINUTE_MS } from '@fleet/domain/time';
import { Piscina } from 'piscina';
import { createQueueFullError } from '../../bounded-queue.ts';
import type { Match, MatchingProblem } from './matching.ts';

const MAX_QUEUED_PROBLEM_COUNT = 8;

/** Runs `matchTrips` on a worker thread, because a large problem would block every other request. */
export interface MatchingPool {
  matchTrips: (problem: MatchingProblem) => Promise<Match[]>;
  close: () => Promise<void>;
}

export function createMatchingPool(): MatchingPool {
  const pool = new Piscina<MatchingProblem, Match[]>({
    filename: new URL('matching.ts', import.meta.url).href,
    name: 'matchTrips',
    minThreads: 0,
    maxThreads: 1,
    idleTimeout: MINUTE_MS,
  });

  return {
    matchTrips: (problem) => {
      if (pool.queueSize < MAX_QUEUED_PROBLEM_COUNT) return pool.run(problem);
      throw createQueueFullError('matching', pool.queueSize);
    },
    close: () => pool.destroy(),
  };
}
