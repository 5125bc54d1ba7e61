import { createHash, randomUUID } from 'node:crypto';
import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { createDatabase } from '@fleet/server/database/database';
import { migrateDatabase, MIGRATIONS_DIRECTORY } from '@fleet/server/database/migrate';
import { createJobQueue } from '@fleet/server/jobs/job-queue';
import { createLogger } from '@fleet/server/logger';
import type pg from 'pg';
import { dropDatabase, getDatabaseUrl, hasDatabase, withAdminClient } from '../database-admin.ts';

export interface TestDatabase {
  url: string;
  drop(): Promise<void>;
}

/** Changes whenever a migration changes. */
export async function getMigrationsHash(): Promise<string> {
  const hash = createHash('sha256');
  for (const fileName of await readdir(MIGRATIONS_DIRECTORY)) {
    hash.update(await readFile(path.join(MIGRATIONS_DIRECTORY, fileName)));
  }
  return hash.digest('hex').slice(0, 12);
}

/** Builds the template under a temporary name, so that an interrupted run leaves no incomplete template. */
async function createTemplate(client: pg.Client, templateName: string): Promise<void> {
  const temporaryName = `${templateName}_incomplete`;
  await dropDatabase(client, temporaryName);
  await client.query(`create database ${temporaryName}`);

  const logger = createLogger('error');
  const database = createDatabase(getDatabaseUrl(temporaryName), logger);
  await migrateDatabase(database).finally(() => database.destroy());
  const jobQueue = await createJobQueue(getDatabaseUrl(temporaryName), logger).start();
  await jobQueue.stop();

  await client.query(`alter database ${temporaryName} rename to ${templateName}`);
}

/** Clones a migrated template database. */
export async function createTestDatabase(): Promise<TestDatabase> {
  const templateName = `fleet_template_${await getMigrationsHash()}`;
  const databaseName = `fleet_test_${randomUUID().replaceAll('-', '')}`;

  await withAdminClient(async (client) => {
    await client.query('select pg_advisory_lock(hashtext($1))', [templateName]);
    if (!(await hasDatabase(client, templateName))) await createTemplate(client, templateName);
    await client.query('select pg_advisory_unlock(hashtext($1))', [templateName]);
    await client.query(`create database ${databaseName} template ${templateName}`);
  });

  return {
    url: getDatabaseUrl(databaseName),
    drop: () => withAdminClient((client) => dropDatabase(client, databaseName)),
  };
}
