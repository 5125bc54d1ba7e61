import { createHash, randomUUID } from 'node:crypto';
import { glob, readFile } from 'node:fs/promises';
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

/** A database that is built once and then cloned. */
export interface DatabaseTemplate {
  /** Changes whenever the content changes. */
  name: string;
  /** Defaults to the latest migration. */
  lastMigrationName?: string;
  /** Adds content to the migrated database. */
  fill?: (databaseUrl: string) => Promise<void>;
}

/** A hash of the migrations and of the files that match `additionalPatterns`. */
export async function hashTemplateSources(...additionalPatterns: string[]): Promise<string> {
  const hash = createHash('sha256');
  const filePaths = await Array.fromAsync(glob([path.join(MIGRATIONS_DIRECTORY, '*'), ...additionalPatterns]));
  for (const filePath of filePaths.toSorted()) hash.update(await readFile(filePath));
  return hash.digest('hex').slice(0, 12);
}

/** Builds the template under a temporary name, so that an interrupted run leaves no incomplete template. */
async function createTemplate(client: pg.Client, { name, lastMigrationName, fill }: DatabaseTemplate): Promise<void> {
  const temporaryName = `${name}_incomplete`;
  const databaseUrl = getDatabaseUrl(temporaryName);
  await dropDatabase(client, temporaryName);
  await client.query(`create database ${temporaryName}`);

  const logger = createLogger('error');
  const database = createDatabase(databaseUrl, logger);
  await migrateDatabase(database, lastMigrationName).finally(() => database.destroy());
  const jobQueue = await createJobQueue(databaseUrl, logger).start();
  await jobQueue.stop();
  await fill?.(databaseUrl);

  await client.query(`alter database ${temporaryName} rename to ${name}`);
}

/** Clones `template`, by default a migrated, empty database. */
export async function createTestDatabase(template?: DatabaseTemplate): Promise<TestDatabase> {
  template ??= { name: `fleet_template_${await hashTemplateSources()}` };
  const databaseName = `fleet_test_${randomUUID().replaceAll('-', '')}`;

  await withAdminClient(async (client) => {
    await client.query('select pg_advisory_lock(hashtext($1))', [template.name]);
    if (!(await hasDatabase(client, template.name))) await createTemplate(client, template);
    await client.query('select pg_advisory_unlock(hashtext($1))', [template.name]);
    await client.query(`create database ${databaseName} template ${template.name}`);
  });

  return {
    url: getDatabaseUrl(databaseName),
    drop: () => withAdminClient((client) => dropDatabase(client, databaseName)),
  };
}
