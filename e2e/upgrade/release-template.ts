import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { hashTemplateSources, type DatabaseTemplate } from '@fleet/dev/testing/test-database';
import { createDatabase } from '@fleet/server/database/database';
import { createLogger } from '@fleet/server/logger';
import { sql } from 'kysely';

/** A database as release `version` left it: migrated up to `lastMigrationName`, with the rows of its `rows.sql`. */
export async function getReleaseTemplate(version: string, lastMigrationName: string): Promise<DatabaseTemplate> {
  const rowsPath = path.join(import.meta.dirname, `release-${version}`, 'rows.sql');
  return {
    name: `fleet_template_release_${await hashTemplateSources(rowsPath)}`,
    lastMigrationName,
    async fill(databaseUrl) {
      await using database = createDatabase(databaseUrl, createLogger('error'));
      await sql.raw(await readFile(rowsPath, 'utf8')).execute(database);
    },
  };
}
