import { once } from 'node:events';
import { serverMessageSchema, type ServerMessage } from '@fleet/contract/realtime';
import type { Actor } from '@fleet/server/actor';
import { signAccessToken } from '@fleet/server/features/auth/access-token';
import { isMatch } from 'es-toolkit/compat';
import { WebSocket } from 'ws';
import type { Deployment, Instance } from './deployment.ts';
import { waitUntil } from './wait-until.ts';

export interface SocketClient {
  socket: WebSocket;
  /** The messages after the first `ready`, in order. */
  messages: ServerMessage[];
  /** Resolves to the first message that matches `expected`. */
  waitForMessage(expected: object): Promise<ServerMessage>;
}

/** Resolves once the socket is subscribed. It closes with its server process. */
export async function connectSocket(deployment: Deployment, instance: Instance, actor: Actor): Promise<SocketClient> {
  const socket = new WebSocket(`${instance.url}/ws`);
  await once(socket, 'open');
  socket.send(JSON.stringify({ accessToken: await signAccessToken(deployment, actor.sessionId) }));
  await once(socket, 'message');

  const messages: ServerMessage[] = [];
  socket.on('message', (data) => messages.push(serverMessageSchema.parse(JSON.parse(String(data)))));
  return {
    socket,
    messages,
    waitForMessage: (expected) => waitUntil(() => messages.find((message) => isMatch(message, expected))),
  };
}
