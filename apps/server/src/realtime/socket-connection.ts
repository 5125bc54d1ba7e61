import { clientMessageSchema, HEARTBEAT_INTERVAL_MS, UNAUTHENTICATED_CLOSE_CODE } from '@fleet/contract/realtime';
import { attempt } from 'es-toolkit';
import type { RawData, WebSocket } from 'ws';
import type { Dependencies } from '../dependencies.ts';
import { verifyAccessToken } from '../features/auth/access-token.ts';
import { listActors } from '../features/auth/actor-queries.ts';
import { sendMessage, type SocketHub, type Subscription } from './socket-hub.ts';

const POLICY_VIOLATION_CLOSE_CODE = 1008;
const TRY_AGAIN_LATER_CLOSE_CODE = 1013;
const MAX_MESSAGES_PER_HEARTBEAT = 10;

async function authenticateMessage(
  dependencies: Dependencies,
  data: RawData,
): Promise<Omit<Subscription, 'socket'> | undefined> {
  const [, message] = attempt(() => clientMessageSchema.parse(Buffer.isBuffer(data) && JSON.parse(data.toString())));
  const claims = message && (await verifyAccessToken(dependencies, message.accessToken));
  if (!claims) return undefined;
  const [actor] = await listActors(dependencies.database, [claims.sessionId]);
  return actor && { actor, tokenExpiresAt: claims.expiresAt };
}

/** Runs one socket's protocol: authentication by message, token renewal and heartbeats. */
export function handleConnection(dependencies: Dependencies, hub: SocketHub, socket: WebSocket): void {
  let sessionId: string | undefined;
  let isAwaitingPong = false;
  let messageCount = 0;

  async function handleMessage(data: RawData): Promise<void> {
    messageCount += 1;
    if (messageCount > MAX_MESSAGES_PER_HEARTBEAT) return socket.close(POLICY_VIOLATION_CLOSE_CODE);
    const credentials = await authenticateMessage(dependencies, data);
    if (!credentials) return socket.close(UNAUTHENTICATED_CLOSE_CODE);
    if (socket.readyState !== socket.OPEN) return;

    hub.subscribe({ socket, ...credentials });
    const isTokenRenewal = credentials.actor.sessionId === sessionId;
    sessionId = credentials.actor.sessionId;
    if (!isTokenRenewal) sendMessage([socket], { type: 'ready' });
  }

  /** The ping lets the server detect a lost connection. The message does so for the client, which cannot see pings. */
  function sendHeartbeat(): void {
    if (isAwaitingPong) return socket.terminate();
    isAwaitingPong = true;
    messageCount = 0;
    if (sessionId === undefined) return socket.close(UNAUTHENTICATED_CLOSE_CODE);
    socket.ping();
    sendMessage([socket], { type: 'heartbeat' });
  }

  const heartbeatTimer = setInterval(sendHeartbeat, HEARTBEAT_INTERVAL_MS);
  socket.on('pong', () => {
    isAwaitingPong = false;
  });
  socket.on('message', (data) => {
    handleMessage(data).catch((error: unknown) => {
      dependencies.logger.error({ err: error }, 'authenticating a socket failed');
      socket.close(TRY_AGAIN_LATER_CLOSE_CODE);
    });
  });
  socket.on('close', () => {
    clearInterval(heartbeatTimer);
    hub.unsubscribe(socket);
  });
}
