import { DAY_MS, SECOND_MS } from '@fleet/domain/time';
import { fromKysely, PgBoss, type Clock as JobClock, type QueueOptions, type SendOptions } from 'pg-boss';
import type { Logger } from 'pino';
import type { z } from 'zod';
import { FAILURE_DETECTION_OPTIONS } from '../database/connection-pool.ts';
import type { Database } from '../database/database.ts';

export interface Queue<Payload extends object> {
  name: string;
  payloadSchema: z.ZodType<Payload>;
  options?: QueueOptions;
}

/** For a job whose duration grows with the history. By default, a job fails after 15 minutes. */
export const LONG_JOB_OPTIONS: QueueOptions = { expireInSeconds: DAY_MS / SECOND_MS };

export function createJobQueue(databaseUrl: string, logger: Logger, clock?: JobClock): PgBoss {
  const jobQueue = new PgBoss({
    ...FAILURE_DETECTION_OPTIONS,
    connectionString: databaseUrl,
    max: 4,
    useListenNotify: true,
    ...(clock && { clock }),
  });
  jobQueue.on('error', (error) => logger.error({ err: error }, 'job queue failed'));
  return jobQueue;
}

/** When `database` is a transaction, the job commits or rolls back with it. */
export async function enqueueJob<Payload extends object>(
  jobQueue: PgBoss,
  database: Database,
  queue: Queue<Payload>,
  payload: Payload,
  options: Pick<SendOptions, 'startAfter' | 'priority'> = {},
): Promise<void> {
  await jobQueue.send(queue.name, payload, { ...options, db: fromKysely(database.withoutPlugins()) });
}
