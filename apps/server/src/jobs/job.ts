import type { QueueOptions } from 'pg-boss';
import type { Dependencies } from '../dependencies.ts';
import type { Queue } from './job-queue.ts';

/** A job can run more than once, so `run` must be idempotent. */
export interface Job {
  queueName: string;
  queueOptions?: QueueOptions;
  cron?: string;
  run(dependencies: Dependencies, payload: unknown): Promise<void>;
}

// Without a heartbeat, the job of a killed process would stay active for 15 minutes.
const DEFAULT_QUEUE_OPTIONS: QueueOptions = { heartbeatSeconds: 30, retryLimit: 10, retryDelay: 2, retryBackoff: true };
const WORKER_CONCURRENCY = 4;

export function defineJob<Payload extends object>(
  queue: Queue<Payload>,
  handler: (dependencies: Dependencies, payload: Payload) => Promise<void>,
): Job {
  return {
    queueName: queue.name,
    queueOptions: queue.options,
    run: (dependencies, payload) => handler(dependencies, queue.payloadSchema.parse(payload)),
  };
}

/** A failed run is not retried: the next scheduled run does its work. */
export function defineScheduledJob(
  queueName: string,
  cron: string,
  handler: (dependencies: Dependencies) => Promise<void>,
): Job {
  return { queueName, cron, queueOptions: { retryLimit: 0 }, run: handler };
}

export async function createQueues({ jobQueue }: Dependencies, jobs: Job[]): Promise<void> {
  for (const { queueName, queueOptions } of jobs) {
    await jobQueue.createQueue(queueName, { ...DEFAULT_QUEUE_OPTIONS, ...queueOptions, notify: true });
  }
}

export async function startWorkers(dependencies: Dependencies, jobs: Job[]): Promise<void> {
  const { jobQueue, logger } = dependencies;
  for (const job of jobs) {
    // A delayed job sends no notification when it becomes due, so workers also poll.
    const localConcurrency = job.cron ? 1 : WORKER_CONCURRENCY;
    const options = { notifyPollingIntervalSeconds: 2, burstWhenBatchFull: true, localConcurrency };
    await jobQueue.work(job.queueName, options, async (batch) => {
      try {
        for (const { data } of batch) await job.run(dependencies, data);
      } catch (error) {
        logger.error({ err: error, queueName: job.queueName }, 'job failed');
        throw error;
      }
    });
    if (job.cron) await jobQueue.schedule(job.queueName, job.cron);
  }
}
