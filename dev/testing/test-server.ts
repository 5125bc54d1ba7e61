import type { Actor } from '@fleet/server/actor';
import { startApplication } from '@fleet/server/application';
import { signAccessToken } from '@fleet/server/features/auth/access-token';
import type { Server } from '@fleet/server/http/server';
import type { InjectOptions, LightMyRequestResponse } from 'fastify';
import { afterAll, beforeEach } from 'vitest';
import { createFakeClock } from '../fakes/fake-clock.ts';
import type { DatabaseTemplate } from './test-database.ts';
import { createTestDependencies, type TestDependencies } from './test-dependencies.ts';

/** 10:00 on Monday in Montevideo. Every test starts at this time. */
export const TEST_START_TIME = '2027-01-11T13:00:00.000Z';

export interface TestResponse {
  statusCode: number;
  headers: LightMyRequestResponse['headers'];
  /** Parsed JSON, or a Buffer for any other content type. */
  body: unknown;
}

export interface TestServer extends TestDependencies {
  server: Server;
  /** Sends an anonymous request when `actor` is null. `body` is a JSON value or a FormData. */
  sendRequest(
    actor: Actor | null,
    method: InjectOptions['method'],
    url: string,
    body?: InjectOptions['body'],
  ): Promise<TestResponse>;
  /** Runs the queued jobs that are due at the fake clock's time. Tests call scheduled jobs directly. */
  runDueJobs(): Promise<void>;
}

/** Starts the application on its own database for one test file. Call it at the top level of the file. */
export async function startTestServer(
  environment?: NodeJS.ProcessEnv,
  template?: DatabaseTemplate,
): Promise<TestServer> {
  const dependencies = await createTestDependencies(createFakeClock(TEST_START_TIME), { environment, template });
  const application = await startApplication(dependencies);

  beforeEach(() => dependencies.clock.setTime(TEST_START_TIME));
  afterAll(async () => {
    await application.stop();
    await dependencies.deleteData();
  });

  return {
    ...dependencies,
    server: application.server,
    async sendRequest(actor, method, url, body) {
      const headers = actor ? { authorization: `Bearer ${await signAccessToken(dependencies, actor.sessionId)}` } : {};
      const response = await application.server.inject({ method, url, headers, body });
      const isJson = String(response.headers['content-type']).startsWith('application/json');
      return {
        statusCode: response.statusCode,
        headers: response.headers,
        body: isJson ? response.json() : response.rawPayload,
      };
    },
    async runDueJobs() {
      await dependencies.jobQueue.drain();
    },
  };
}
