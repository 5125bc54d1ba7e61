import { once } from 'node:events';
import { serverMessageSchema, type ServerMessage } from '@fleet/contract/realtime';
import type { Actor } from '@fleet/server/actor';
import { signAccessToken } from '@fleet/server/features/auth/access-token';
import { expect, onTestFinished, vi } from 'vitest';
import type { TestServer } from './test-server.ts';

const MESSAGE_TIMEOUT_MS = 10_000;

export interface TestSocket {
  /** Every message received so far, in order. */
  messages: ServerMessage[];
  send(text: string): void;
  /** Resolves once a message that matches `expected` has arrived. */
  waitForMessage(expected: object): Promise<void>;
  /** Resolves to the close code. */
  closed: Promise<number>;
}

/** Opens an unauthenticated socket, which is closed when the test ends. */
export async function openSocket({ server }: Pick<TestServer, 'server'>): Promise<TestSocket> {
  if (!server.server.listening) await server.listen({ host: '127.0.0.1', port: 0 });
  const socket = new WebSocket(`${server.listeningOrigin}/ws`);
  onTestFinished(() => socket.close());
  const messages: ServerMessage[] = [];
  socket.onmessage = ({ data }) => messages.push(serverMessageSchema.parse(JSON.parse(String(data))));
  const closed = new Promise<number>((resolve) => socket.addEventListener('close', ({ code }) => resolve(code)));
  await once(socket, 'open');
  return {
    messages,
    send: (text) => socket.send(text),
    waitForMessage: (expected) =>
      vi.waitFor(() => expect(messages).toContainEqual(expect.objectContaining(expected)), MESSAGE_TIMEOUT_MS),
    closed,
  };
}

/** Resolves once the socket is subscribed. `messages` starts empty. */
export async function subscribeSocket(testServer: TestServer, actor: Actor): Promise<TestSocket> {
  const socket = await openSocket(testServer);
  socket.send(JSON.stringify({ accessToken: await signAccessToken(testServer, actor.sessionId) }));
  await socket.waitForMessage({ type: 'ready' });
  socket.messages.length = 0;
  return socket;
}
