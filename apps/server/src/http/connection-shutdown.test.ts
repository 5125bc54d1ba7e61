import { once } from 'node:events';
import { connect } from 'node:net';
import { text } from 'node:stream/consumers';
import websocket from '@fastify/websocket';
import { HOUR_MS } from '@fleet/domain/time';
import Fastify from 'fastify';
import { expect, it, onTestFinished, vi } from 'vitest';
import { WebSocket } from 'ws';
import { registerConnectionShutdown } from './connection-shutdown.ts';

/** No timeout of this server closes a connection during a test. `GET /` responds when `responseBody` resolves. */
async function startServer(responseBody = Promise.resolve('')) {
  const server = Fastify({ keepAliveTimeout: HOUR_MS, http: { headersTimeout: 0 } });
  await server.register(websocket, { options: { closeTimeout: HOUR_MS } });
  registerConnectionShutdown(server);
  server.get('/', () => responseBody);
  server.get('/ws', { websocket: true }, () => undefined);
  await server.listen({ host: '127.0.0.1', port: 0 });
  return server;
}

async function openConnection(server) {
  const socket = connect(server.server.address().port, '127.0.0.1');
  await once(server.server, 'connection');
  return socket;
}

it('closes a keep-alive connection after answering its request in progress', async () => {
  const responseBody = Promise.withResolvers<string>();
  const server = await startServer(responseBody.promise);
  const socket = await openConnection(server);
  socket.write('GET / HTTP/1.1\r\nHost: localhost\r\n\r\n');
  await once(server.server, 'request');

  const closed = server.close();
  await vi.waitUntil(() => !server.server.listening);
  responseBody.resolve('complete');
  await closed;

  expect(await text(socket)).toMatch(/^HTTP\/1.1 200 OK.*complete$/s);
});

it('closes a connection that has sent no request', async () => {
  const server = await startServer();
  const socket = await openConnection(server);

  await server.close();

  expect(await text(socket)).toBe('');
});

it('closes a WebSocket whose client does not answer the close frame', async () => {
  const server = await startServer();
  const client = new WebSocket(`${server.listeningOrigin}/ws`);
  onTestFinished(() => client.terminate());
  await once(client, 'open');
  client.pause();

  await expect(server.close()).resolves.toBeUndefined();
});
