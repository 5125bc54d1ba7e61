import { constants } from 'node:fs';
import { access, mkdir } from 'node:fs/promises';
import { SECOND_MS } from '@fleet/domain/time';
import closeWithGrace from 'close-with-grace';
import { startApplication } from './application.ts';
import { ConfigError, parseConfig } from './config.ts';
import type { Dependencies } from './dependencies.ts';
import { exitWithError } from './exit-with-error.ts';
import { checkHealth } from './features/health/health-service.ts';
import { createFirstSetupCode } from './features/organisations/setup-code-service.ts';
import { createProductionDependencies } from './production-dependencies.ts';

const SHUTDOWN_TIMEOUT_MS = 20 * SECOND_MS;

async function checkResources(dependencies: Dependencies): Promise<void> {
  await checkHealth(dependencies).catch((cause: unknown) => {
    throw new ConfigError('Cannot use DATABASE_URL', { cause });
  });
  try {
    await mkdir(dependencies.config.STORAGE_DIRECTORY, { recursive: true });
    await access(dependencies.config.STORAGE_DIRECTORY, constants.W_OK);
  } catch (cause) {
    throw new ConfigError('Cannot write to STORAGE_DIRECTORY', { cause });
  }
}

async function startServer(): Promise<void> {
  const dependencies = createProductionDependencies(parseConfig(process.env));
  const { config, logger } = dependencies;
  await checkResources(dependencies);

  const application = await startApplication(dependencies);
  closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS, logger }, async ({ signal, err }) => {
    if (err) logger.fatal({ err }, 'stopping after an uncaught error');
    else logger.info({ signal }, 'stopping');
    await application.stop();
  });

  // Printed outside the structured log, which holds no secrets.
  const setupCode = await createFirstSetupCode(dependencies);
  if (setupCode) console.error(`No organisation exists yet. Create one in the app with the setup code ${setupCode}`);
  if (!config.SMTP_URL) logger.warn('SMTP_URL is not set, so invitation and reset codes are not e-mailed');

  await application.server.listen({ host: config.HOST, port: config.PORT });
}

await startServer().catch(exitWithError);
