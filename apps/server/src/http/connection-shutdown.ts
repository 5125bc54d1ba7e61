import type { Socket } from 'node:net';
import type { Server } from './server.ts';

const IDLE_CHECK_INTERVAL_MS = 100;

/**
 * Makes `server.close()` wait only for the requests in progress. By default it also waits for the keep-alive timeout
 * after each of them, for a connection that has sent no request yet, and for each WebSocket's closing handshake.
 */
export function registerConnectionShutdown(server: Server): void {
  const httpServer = server.server;
  const sockets = new Set<Socket>();
  httpServer.on('connection', (socket) => {
    sockets.add(socket);
    socket.once('close', () => sockets.delete(socket));
  });

  server.addHook('preClose', async () => {
    // The WebSocket plugin has sent the close frames. A phone without signal never answers one.
    for (const webSocket of server.websocketServer.clients) webSocket.terminate();
    for (const socket of sockets) {
      if (socket.bytesRead === 0) socket.destroy();
    }
    const idleCheckTimer = setInterval(() => httpServer.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
    httpServer.once('close', () => clearInterval(idleCheckTimer));
  });
}
