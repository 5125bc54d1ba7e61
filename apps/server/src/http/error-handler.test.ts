import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import Fastify from 'fastify';
import { expect, it, onTestFinished } from 'vitest';
import { createDatabase } from '../database/database.ts';
import { pingDatabase } from '../features/health/health-queries.ts';
import { createLogger } from '../logger.ts';
import { handleError } from './error-handler.ts';

function callHandler(handler: () => Promise<unknown>) {
  return Fastify().setErrorHandler(handleError).get('/', handler).inject('/');
}

it('answers a lost database connection with 503 and Retry-After', async () => {
  const closingServer = createServer((socket) => socket.destroy()).listen(0, '127.0.0.1');
  onTestFinished(() => void closingServer.close());
  await once(closingServer, 'listening');
  const { port } = closingServer.address() as AddressInfo;
  const database = createDatabase(`postgres://127.0.0.1:${port}/fleet`, createLogger('silent'));

  const response = await callHandler(() => pingDatabase(database));

  expect(response).toMatchObject({ statusCode: 503, headers: { 'retry-after': '5' } });
});

it('withholds the message of an unexpected error', async () => {
  const response = await callHandler(() => Promise.reject(new Error('column "password_hash" does not exist')));

  expect(response.json()).toEqual({ errorCode: 'internal_error', message: 'internal server error' });
});
