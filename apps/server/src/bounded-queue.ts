import { Semaphore } from 'es-toolkit';
import { ApplicationError } from './application-error.ts';

const RETRY_AFTER_SECONDS = 5;

interface BoundedQueueOptions {
  name: string;
  concurrency: number;
  maxQueuedCount: number;
}

export interface BoundedQueue {
  /** Rejects with `service_unavailable` while the queue is full. */
  run<Result>(task: () => Promise<Result>): Promise<Result>;
}

export function createQueueFullError(queueName: string, queuedCount: number): ApplicationError {
  return new ApplicationError('service_unavailable', `${queueName} queue is full: queuedCount=${queuedCount}`, {
    retryAfterSeconds: RETRY_AFTER_SECONDS,
  });
}

/** Runs `concurrency` tasks at a time, in order of arrival. */
export function createBoundedQueue({ name, concurrency, maxQueuedCount }: BoundedQueueOptions): BoundedQueue {
  const semaphore = new Semaphore(concurrency);
  let unfinishedCount = 0;

  return {
    async run(task) {
      if (unfinishedCount >= concurrency + maxQueuedCount) throw createQueueFullError(name, maxQueuedCount);
      unfinishedCount += 1;
      await semaphore.acquire();
      try {
        return await task();
      } finally {
        unfinishedCount -= 1;
        semaphore.release();
      }
    },
  };
}
