import { createTestDatabase } from '@fleet/dev/testing/test-database';
import { range } from 'es-toolkit';
import { sql } from 'kysely';
import { afterAll, expect, it } from 'vitest';
import { pingDatabase } from '../features/health/health-queries.ts';
import { createLogger } from '../logger.ts';
import { MAX_WAITING_QUERY_COUNT } from './connection-pool.ts';
import { createDatabase } from './database.ts';
import { SILENCE_TIMEOUT_MS } from './monitored-client.ts';

const testDatabase = await createTestDatabase();
const database = createDatabase(testDatabase.url, createLogger('error'));

afterAll(async () => {
  await database.destroy();
  await testDatabase.drop();
});

it('refuses the queries beyond its wait queue', async () => {
  const results = await Promise.allSettled(range(2 * MAX_WAITING_QUERY_COUNT).map(() => pingDatabase(database)));

  expect(results.at(-1)).toMatchObject({ reason: { message: 'database queue is full: queuedCount=500' } });
});

it('lets a statement run for longer than the silence timeout', async () => {
  const duration = `${SILENCE_TIMEOUT_MS + 2000} milliseconds`;

  const { rows } = await sql`select pg_sleep_for(${duration})`.execute(database);

  expect(rows).toHaveLength(1);
});
