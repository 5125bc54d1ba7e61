import { SECOND_MS } from '@fleet/domain/time';
import type { Dependencies } from '../dependencies.ts';
import type { Server } from '../http/server.ts';
import { startDatabaseListener, type DatabaseListener } from './database-listener.ts';
import { POSITION_CHANNEL, type PositionBatch } from './position-publisher.ts';
import { CHANGE_CHANNEL, type Change } from './publish-change.ts';
import { handleConnection } from './socket-connection.ts';
import { createSocketHub } from './socket-hub.ts';
import { closeRevokedSockets } from './socket-revocation.ts';

// Leaves 2 s for the query within the 5 s in which a deactivation takes effect.
const REVOCATION_INTERVAL_MS = 3 * SECOND_MS;

export function registerSocketRoutes(server: Server, dependencies: Dependencies): void {
  const hub = createSocketHub();
  let listener: DatabaseListener | undefined;
  let revocationTimer: NodeJS.Timeout | undefined;

  server.addHook('onReady', async () => {
    listener = await startDatabaseListener(dependencies, {
      // Only this server writes to these channels, so the payloads are not validated.
      handlerByChannel: {
        [CHANGE_CHANNEL]: (payload) => hub.sendChange(JSON.parse(payload) as Change),
        [POSITION_CHANNEL]: (payload) => hub.sendPositions(JSON.parse(payload) as PositionBatch),
      },
      onListening: () => hub.sendToAll({ type: 'ready' }),
    });
    revocationTimer = setInterval(() => {
      closeRevokedSockets(dependencies, hub).catch((error: unknown) => {
        dependencies.logger.warn({ err: error }, 'checking socket sessions failed');
      });
    }, REVOCATION_INTERVAL_MS);
  });

  server.addHook('onClose', async () => {
    clearInterval(revocationTimer);
    await listener?.stop();
  });

  server.get(
    '/ws',
    {
      websocket: true,
      config: { isPublic: true },
      schema: { summary: 'Receive change events over a WebSocket. The first message carries the access token' },
    },
    (socket) => handleConnection(dependencies, hub, socket),
  );
}
