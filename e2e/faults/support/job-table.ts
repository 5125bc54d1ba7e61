import type { Database } from '@fleet/server/database/database';
import { sql } from 'kysely';
import { waitUntil } from './wait-until.ts';

// A production process runs on the system clock, so these tests move a job's start time instead.

export async function makeJobsDue(database: Database, queueName: string): Promise<void> {
  await sql`update pgboss.job set start_after = now() where name = ${queueName}`.execute(database);
}

/** Runs a scheduled job without waiting for its schedule. */
export async function insertJob(database: Database, queueName: string): Promise<void> {
  await sql`insert into pgboss.job (name) values (${queueName})`.execute(database);
}

export async function listJobStates(database: Database, queueName: string): Promise<string[]> {
  const query = sql<{ state: string }>`select state from pgboss.job where name = ${queueName}`;
  return (await query.execute(database)).rows.map(({ state }) => state);
}

/** Resolves once every job of the queue has completed. */
export async function waitForJobs(database: Database, queueName: string): Promise<void> {
  await waitUntil(async () => (await listJobStates(database, queueName)).every((state) => state === 'completed'));
}
