import { existsSync } from 'node:fs';
import path from 'node:path';
import pg from 'pg';

const REPOSITORY_DIRECTORY = path.dirname(import.meta.dirname);

/** `DATABASE_URL` from the environment, then `.env`, then `.env.example`. */
export function getConfiguredDatabaseUrl(): string {
  for (const fileName of ['.env', '.env.example']) {
    const filePath = path.join(REPOSITORY_DIRECTORY, fileName);
    if (existsSync(filePath)) process.loadEnvFile(filePath);
  }
  if (!process.env.DATABASE_URL) throw new Error('DATABASE_URL is not set in the environment, .env or .env.example');
  return process.env.DATABASE_URL;
}

/** The URL of another database on the configured PostgreSQL server. */
export function getDatabaseUrl(databaseName: string): string {
  const url = new URL(getConfiguredDatabaseUrl());
  url.pathname = databaseName;
  return url.href;
}

export class DatabaseUnreachableError extends Error {}

/** Runs `callback` on a connection to the server's maintenance database. */
export async function withAdminClient<Result>(callback: (client: pg.Client) => Promise<Result>): Promise<Result> {
  const client = new pg.Client({ connectionString: getDatabaseUrl('postgres'), connectionTimeoutMillis: 10_000 });
  try {
    await client.connect();
  } catch (error) {
    const reason = error instanceof pg.DatabaseError ? error.message : 'no answer';
    throw new DatabaseUnreachableError(
      `Cannot connect to PostgreSQL at ${client.host}:${client.port} as user "${client.user}" (${reason}).\n` +
        'Start PostgreSQL 15 or later, or set DATABASE_URL in .env to a server on which you can create databases.',
    );
  }
  try {
    return await callback(client);
  } finally {
    await client.end();
  }
}

export async function hasDatabase(client: pg.Client, databaseName: string): Promise<boolean> {
  const { rowCount } = await client.query('select from pg_database where datname = $1', [databaseName]);
  return rowCount === 1;
}

export async function dropDatabase(client: pg.Client, databaseName: string): Promise<void> {
  await client.query(`drop database if exists ${pg.escapeIdentifier(databaseName)} with (force)`);
}
