import { emailSchema } from '@fleet/contract/common';
import { Command } from 'commander';
import { parseConfig } from './config.ts';
import { migrateDatabase } from './database/migrate.ts';
import type { Dependencies } from './dependencies.ts';
import { exitWithError } from './exit-with-error.ts';
import { createResetCode } from './features/auth/password-reset-service.ts';
import { importAddressFile } from './features/gazetteer/address-import-service.ts';
import { createSetupCode } from './features/organisations/setup-code-service.ts';
import { createProductionDependencies } from './production-dependencies.ts';

async function withDependencies(runCommand: (dependencies: Dependencies) => Promise<void>): Promise<void> {
  const dependencies = createProductionDependencies(parseConfig(process.env));
  try {
    await migrateDatabase(dependencies.database);
    await runCommand(dependencies);
  } finally {
    await dependencies.database.destroy();
  }
}

async function printSetupCode(dependencies: Dependencies): Promise<void> {
  console.log(await createSetupCode(dependencies));
}

async function printResetCode(dependencies: Dependencies, email: string): Promise<void> {
  const address = emailSchema.safeParse(email).data;
  const oneTimeCode = address && (await createResetCode(dependencies, address));
  if (!oneTimeCode) throw new Error(`No active user with a password has email=${email}`);
  console.log(oneTimeCode);
}

async function importAddresses({ database }: Dependencies, filePath: string): Promise<void> {
  const result = await importAddressFile(database, filePath, (rowCount) => console.error(`Read ${rowCount} rows`));
  if (result.skippedCount > 0) {
    console.log(`Skipped ${result.skippedCount} unusable rows, the first at row ${result.firstSkippedRowNumber}`);
  }
  console.log(`Imported ${result.importedCount} addresses`);
}

const program = new Command('npm run cli --').showHelpAfterError();

program
  .command('create-setup-code')
  .description('print a single-use code for creating an organisation')
  .action(() => withDependencies(printSetupCode));

program
  .command('create-reset-code <email>')
  .description('print a password reset code for a user')
  .action((email: string) => withDependencies((dependencies) => printResetCode(dependencies, email)));

program
  .command('import-addresses <file>')
  .description('load an OpenAddresses CSV or GeoJSON-lines file into the address search')
  .action((filePath: string) => withDependencies((dependencies) => importAddresses(dependencies, filePath)));

await program.parseAsync().catch(exitWithError);
