// The dev entry point: the real server with fake push and e-mail, demo data, Metro, the preview and the simulator.
import { parseArgs, styleText } from 'node:util';
import { prepareDatabase, startApplication } from '@fleet/server/application';
import type { Dependencies } from '@fleet/server/dependencies';
import { createSetupCode } from '@fleet/server/features/organisations/setup-code-service';
import { createProductionDependencies } from '@fleet/server/production-dependencies';
import closeWithGrace from 'close-with-grace';
import getPort from 'get-port';
import { allowPreviewOrigin } from './allow-preview-origin.ts';
import { DatabaseUnreachableError } from './database-admin.ts';
import { DEMO_ADMIN, DEMO_DRIVER } from './demo/demo-fleet.ts';
import { loadRoadNetwork, type RoadNetwork } from './demo/road-network.ts';
import { seedDemo } from './demo/seed-demo.ts';
import { startRouteServer } from './demo/simulator/route-server.ts';
import { startSimulator } from './demo/simulator/simulator.ts';
import { createDevDatabaseIfAbsent, deleteDevData, getDevConfig } from './dev-environment.ts';
import { createFakeEmailSender } from './fakes/fake-email-sender.ts';
import { startFakeExpoApi } from './fakes/fake-expo-api.ts';
import { buildPreviewBundle, startMetro } from './metro.ts';

const METRO_PORT = 8081;
const PREVIEW_PORT = 8082;

const { values: options } = parseArgs({ options: { lan: { type: 'boolean' }, reset: { type: 'boolean' } } });
const shutdown = new AbortController();

function printSummary(addresses: { previewUrl: string; apiUrl: string; metroPort: number }, setupCode: string): void {
  console.log(`
  ${styleText('bold', 'Fleet Dispatch Manager is running.')} Press Ctrl-C to stop it.

  Preview     ${styleText('cyan', addresses.previewUrl)}  (each tab has its own sign-in)
  API         ${addresses.apiUrl}
  Metro       port ${addresses.metroPort}${options.lan ? '' : '  (for a phone on this network: npm run dev -- --lan)'}

  Manager     ${DEMO_ADMIN.email}   ${DEMO_ADMIN.password}
  Driver      ${DEMO_DRIVER.email}  ${DEMO_DRIVER.password}
  Setup code  ${setupCode}  (creates an organisation of your own)
`);
}

/** A person can change the demo's accounts, or delete its organisation. The server is still useful then. */
function warnAboutDemo(error: unknown): void {
  console.warn(`The demo fleet is not running (${String(error)}). npm run dev -- --reset restores it.`);
}

async function startServer(dependencies: Dependencies, roadNetwork: RoadNetwork, apiUrl: string): Promise<void> {
  await prepareDatabase(dependencies);
  await seedDemo(dependencies, roadNetwork).catch(warnAboutDemo);

  const application = await startApplication(dependencies, allowPreviewOrigin);
  await application.server.listen({ host: dependencies.config.HOST, port: dependencies.config.PORT });
  await startSimulator(apiUrl, roadNetwork, shutdown.signal).catch(warnAboutDemo);
}

async function startDev(): Promise<void> {
  if (options.reset) await deleteDevData();
  await createDevDatabaseIfAbsent();
  const config = await getDevConfig(options.lan ?? false);
  const apiUrl = `http://localhost:${config.PORT}`;
  const expoApi = await startFakeExpoApi();
  const roadNetwork = await loadRoadNetwork();
  const dependencies: Dependencies = {
    ...createProductionDependencies(config),
    pushSender: expoApi.pushSender,
    emailSender: createFakeEmailSender(({ to, subject, text }) =>
      console.log(`E-mail to ${to}: ${subject}\n${text}\n`),
    ),
  };

  console.log('Building the preview and seeding the demo fleet. The first start takes a few minutes.');
  const [metroPort, previewPort] = [await getPort({ port: METRO_PORT }), await getPort({ port: PREVIEW_PORT })];
  const previewUrl = `http://localhost:${previewPort}`;
  const appEnvironment = { EXPO_PUBLIC_API_URL: apiUrl };
  const previewEnvironment = {
    ...appEnvironment,
    EXPO_PUBLIC_PUSH_URL: expoApi.url,
    EXPO_PUBLIC_ROUTE_URL: await startRouteServer(roadNetwork),
  };
  startMetro('apps/mobile', ['--dev-client', '--port', String(metroPort)], appEnvironment, shutdown.signal);
  startMetro('dev/preview', ['--web', '--port', String(previewPort)], previewEnvironment, shutdown.signal);

  await Promise.all([startServer(dependencies, roadNetwork, apiUrl), buildPreviewBundle(previewUrl)]);
  printSummary({ previewUrl, apiUrl, metroPort }, await createSetupCode(dependencies));
}

// Exits without waiting for the seed, requests or jobs: whatever the server has acknowledged is committed.
closeWithGrace(async ({ err }) => {
  if (err) console.error(err instanceof DatabaseUnreachableError ? err.message : err);
  shutdown.abort();
});
await startDev();
