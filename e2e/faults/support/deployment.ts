import { startFakeExpoApi, type FakeExpoApi } from '@fleet/dev/fakes/fake-expo-api';
import { createRunningClock } from '@fleet/dev/fakes/running-clock';
import { startServerProcess, type ServerProcess } from '@fleet/dev/testing/server-process';
import { hashTemplateSources } from '@fleet/dev/testing/test-database';
import { createTestDependencies, type TestDependencies } from '@fleet/dev/testing/test-dependencies';
import { createAdmin } from '@fleet/dev/testing/user-factories';
import type { Actor } from '@fleet/server/actor';
import { createDatabase } from '@fleet/server/database/database';
import { signAccessToken } from '@fleet/server/features/auth/access-token';
import { loadBundledGazetteer } from '@fleet/server/features/gazetteer/address-import-service';
import { createLogger } from '@fleet/server/logger';
import { getFixedPort } from './fixed-port.ts';
import { startTcpProxy, type TcpProxy } from './tcp-proxy.ts';

const POSTGRESQL_PORT = 5432;

export interface HttpResponse {
  statusCode: number;
  retryAfter: string | null;
  /** Parsed JSON, or `undefined` for any other content. */
  body: unknown;
}

export interface Instance extends ServerProcess {
  /** Sends an anonymous request when `actor` is null. `body` is a JSON value or a FormData. */
  sendRequest(actor: Actor | null, method: string, path: string, body?: object): Promise<HttpResponse>;
}

/** A database and a storage directory for production server processes. `database` bypasses the proxy. */
export interface Deployment extends TestDependencies {
  databaseProxy: TcpProxy;
  expoApi: FakeExpoApi;
  startInstance(environment?: NodeJS.ProcessEnv): Promise<Instance>;
  stop(): Promise<void>;
}

/** Without it, each new server would load the bundled addresses while a test runs. */
async function fillGazetteer(databaseUrl: string): Promise<void> {
  await using database = createDatabase(databaseUrl, createLogger('error'));
  await loadBundledGazetteer(database);
}

async function fetchResponse(url: URL, method: string, accessToken?: string, body?: object): Promise<HttpResponse> {
  const headers = new Headers(accessToken ? { authorization: `Bearer ${accessToken}` } : {});
  const isJsonBody = body !== undefined && !(body instanceof FormData);
  if (isJsonBody) headers.set('content-type', 'application/json');
  const response = await fetch(url, { method, headers, body: isJsonBody ? JSON.stringify(body) : body });
  const text = await response.text();
  return {
    statusCode: response.status,
    retryAfter: response.headers.get('retry-after'),
    body: response.headers.get('content-type')?.startsWith('application/json') ? JSON.parse(text) : undefined,
  };
}

export async function createDeployment(): Promise<Deployment> {
  const template = { name: `fleet_template_gazetteer_${await hashTemplateSources()}`, fill: fillGazetteer };
  const dependencies = await createTestDependencies(createRunningClock(new Date()), { template });
  // A server prints a setup code while no organisation exists.
  await createAdmin(dependencies);
  const databaseProxy = await startTcpProxy(dependencies.config.DATABASE_URL, POSTGRESQL_PORT);
  const expoApi = await startFakeExpoApi();
  const serverProcesses: ServerProcess[] = [];

  async function startInstance(environment: NodeJS.ProcessEnv = {}): Promise<Instance> {
    const serverProcess = await startServerProcess(dependencies.config, {
      DATABASE_URL: databaseProxy.url,
      EXPO_BASE_URL: expoApi.url,
      PORT: String(await getFixedPort()),
      ...environment,
    });
    serverProcesses.push(serverProcess);
    return {
      ...serverProcess,
      async sendRequest(actor, method, path, body) {
        const accessToken = actor ? await signAccessToken(dependencies, actor.sessionId) : undefined;
        return fetchResponse(new URL(path, serverProcess.url), method, accessToken, body);
      },
    };
  }

  return {
    ...dependencies,
    databaseProxy,
    expoApi,
    startInstance,
    async stop() {
      await Promise.all(serverProcesses.map((serverProcess) => serverProcess.stop('SIGKILL')));
      databaseProxy.refuseConnections();
      await expoApi.stop();
      await dependencies.database.destroy();
      await dependencies.deleteData();
    },
  };
}
