import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import path from 'node:path';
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

it('answers a missing Unix socket of the database with 503', async () => {
  const socketDirectory = path.join(import.meta.dirname, 'absent');
  const database = createDatabase(`postgres:///fleet?host=${socketDirectory}`, createLogger('silent'));

  const response = await callHandler(() => pingDatabase(database));

  expect(response.statusCode).toBe(503);
});

it.each([
  ['a full database disk', '53100'],
  ['a read-only database', '25006'],
  ['a deadlock', '40P01'],
])('answers %s with 503', async (_, code) => {
  const response = await callHandler(() => Promise.reject(Object.assign(new Error('cannot write'), { code })));

  expect(response.statusCode).toBe(503);
});

it('withholds the message of an unexpected error', async () => {
  const response = await callHandler(() => Promise.reject(new Error('column "password_hash" does not exist')));

  expect(response.json()).toEqual({ errorCode: 'internal_error', message: 'internal server error' });
});
