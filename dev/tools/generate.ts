// Writes the time zone rules, the database types and the API client types. With --check, fails when a file is stale.
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { generate, PostgresDialect } from 'kysely-codegen';
import openapiTypeScript, { astToString } from 'openapi-typescript';
import { startApplication } from '@fleet/server/application';
import { createFakeClock } from '../fakes/fake-clock.ts';
import { createTestDependencies } from '../testing/test-dependencies.ts';
import { createTimeZoneModule } from './time-zone-data.ts';

const REPOSITORY_DIRECTORY = path.join(import.meta.dirname, '../..');
const isCheck = process.argv.includes('--check');

async function writeOrCheckFile(relativePath: string, content: string): Promise<void> {
  const filePath = path.join(REPOSITORY_DIRECTORY, relativePath);
  if (!isCheck) {
    await mkdir(path.dirname(filePath), { recursive: true });
    await writeFile(filePath, content);
  } else if ((await readFile(filePath, 'utf8')) !== content) {
    console.error(`${relativePath} is out of date. Run npm run generate.`);
    process.exitCode = 1;
  }
}

await writeOrCheckFile('packages/domain/generated/time-zones.ts', createTimeZoneModule());

const dependencies = await createTestDependencies(createFakeClock(new Date()));
const application = await startApplication(dependencies);
try {
  const tableTypes = await generate({
    db: dependencies.database.withoutPlugins(),
    dialect: new PostgresDialect(),
    camelCase: true,
    includePattern: 'public.*',
    outFile: null,
    // Matches the type parsers of createDatabase.
    typeMapping: { timestamptz: 'string', date: 'string', int8: 'number', numeric: 'number' },
  });
  await writeOrCheckFile('apps/server/src/database/generated/tables.d.ts', tableTypes);

  const openApiDocument = await application.server.inject('/openapi.json');
  const apiTypes = await openapiTypeScript(openApiDocument.body, { defaultNonNullable: false });
  await writeOrCheckFile('packages/contract/generated/api-paths.d.ts', astToString(apiTypes));
} finally {
  await application.stop();
  await dependencies.deleteData();
}
