import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import { networkInterfaces } from 'node:os';
import path from 'node:path';
import { parseConfig, type Config } from '@fleet/server/config';
import pg from 'pg';
import { dropDatabase, getConfiguredDatabaseUrl, hasDatabase, withAdminClient } from './database-admin.ts';

const DATA_DIRECTORY = path.join(import.meta.dirname, '../.data/dev');
const DEFAULT_API_PORT = '3000';

function getDatabaseName(): string {
  return decodeURIComponent(new URL(getConfiguredDatabaseUrl()).pathname.slice(1));
}

export async function createDevDatabaseIfAbsent(): Promise<void> {
  await withAdminClient(async (client) => {
    if (await hasDatabase(client, getDatabaseName())) return;
    await client.query(`create database ${pg.escapeIdentifier(getDatabaseName())}`);
  });
}

export async function deleteDevData(): Promise<void> {
  await withAdminClient((client) => dropDatabase(client, getDatabaseName()));
  await rm(DATA_DIRECTORY, { recursive: true, force: true });
}

/** Stored, so that a restart signs nobody out. */
async function getTokenSecret(): Promise<string> {
  const filePath = path.join(DATA_DIRECTORY, 'token-secret');
  await mkdir(DATA_DIRECTORY, { recursive: true });
  if (!existsSync(filePath)) await writeFile(filePath, randomBytes(32).toString('hex'), { mode: 0o600 });
  return readFile(filePath, 'utf8');
}

function getLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  const lanAddress = addresses.find((address) => address?.family === 'IPv4' && !address.internal);
  if (!lanAddress) throw new Error('--lan needs a network interface with an IPv4 address');
  return lanAddress.address;
}

/** The demo's passwords are public, so the API listens on loopback unless `isLanEnabled`. */
export async function getDevConfig(isLanEnabled: boolean): Promise<Config> {
  const databaseUrl = getConfiguredDatabaseUrl();
  const port = process.env.PORT ?? DEFAULT_API_PORT;
  return parseConfig({
    DATABASE_URL: databaseUrl,
    TOKEN_SECRET: await getTokenSecret(),
    STORAGE_DIRECTORY: path.join(DATA_DIRECTORY, 'files'),
    PUBLIC_URL: `http://${isLanEnabled ? getLanAddress() : 'localhost'}:${port}`,
    HOST: isLanEnabled ? '0.0.0.0' : 'localhost',
    PORT: port,
    LOG_LEVEL: process.env.LOG_LEVEL ?? 'warn',
  });
}
