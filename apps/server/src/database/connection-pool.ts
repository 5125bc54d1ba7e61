import { SECOND_MS } from '@fleet/domain/time';
import type { PostgresPool } from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';
import { createQueueFullError } from '../bounded-queue.ts';
import { MonitoredClient } from './monitored-client.ts';

export const MAX_WAITING_QUERY_COUNT = 500;

/** For every pool, including the job queue's. */
export const FAILURE_DETECTION_OPTIONS = {
  Client: MonitoredClient,
  // Also limits the wait for a free connection.
  connectionTimeoutMillis: 5 * SECOND_MS,
  // PostgreSQL releases the locks of a process that it can no longer reach.
  idle_in_transaction_session_timeout: 20 * SECOND_MS,
} satisfies pg.PoolConfig;

/** A pool that survives lost connections, and refuses a query while `MAX_WAITING_QUERY_COUNT` others wait. */
export function createConnectionPool(config: pg.PoolConfig, logger: Logger): PostgresPool {
  const pool = new pg.Pool({ ...config, ...FAILURE_DETECTION_OPTIONS });
  // An `error` event without a listener would terminate the process.
  pool.on('error', (error) => logger.warn({ err: error }, 'idle database connection failed'));
  pool.on('connect', (client) => {
    client.on('error', (error) => logger.warn({ err: error }, 'database connection failed'));
  });

  return {
    options: pool.options,
    async connect() {
      if (pool.waitingCount >= MAX_WAITING_QUERY_COUNT) throw createQueueFullError('database', pool.waitingCount);
      return pool.connect();
    },
    end: () => pool.end(),
  };
}
