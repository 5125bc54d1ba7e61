import { CamelCasePlugin, Kysely, PostgresDialect, type Transaction as KyselyTransaction } from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';
import { createConnectionPool } from './connection-pool.ts';
import type { DB } from './generated/tables.d.ts';

/** A connection pool or a transaction. Queries accept either. */
export type Database = Kysely<DB>;
export type Transaction = KyselyTransaction<DB>;

const POOL_SIZE = 10;
const SESSION_SETTINGS = [
  // In other zones, historical timestamps have offsets with seconds, which `Date` cannot parse.
  'timezone=UTC',
  // The default assumes spinning disks and prefers a sequential scan to a few hundred index lookups.
  'random_page_cost=1.1',
  // Compiling a query takes longer than any of this server's queries runs.
  'jit=off',
];

/** Rows carry the API's representations: ISO 8601 timestamps, `YYYY-MM-DD` dates and numbers. */
function createTypeParsers(): pg.TypeOverrides {
  const { DATE, INT8, NUMERIC, TIMESTAMPTZ } = pg.types.builtins;
  const parsers = new pg.TypeOverrides();
  parsers.setTypeParser(TIMESTAMPTZ, (text) => new Date(text).toISOString());
  parsers.setTypeParser(DATE, (text) => text);
  parsers.setTypeParser(INT8, Number);
  parsers.setTypeParser(NUMERIC, Number);
  return parsers;
}

export function createDatabase(databaseUrl: string, logger: Logger): Database {
  const poolConfig = {
    connectionString: databaseUrl,
    max: POOL_SIZE,
    options: SESSION_SETTINGS.map((setting) => `-c ${setting}`).join(' '),
    types: createTypeParsers(),
  };
  return new Kysely<DB>({
    dialect: new PostgresDialect({ pool: createConnectionPool(poolConfig, logger) }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
}

export function isUniqueViolation(error: unknown, constraintName: string): boolean {
  return error instanceof pg.DatabaseError && error.code === '23505' && error.constraint === constraintName;
}
