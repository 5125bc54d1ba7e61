import { once } from 'node:events';
import { connect, createServer, type Socket } from 'node:net';
import { getFixedPort } from './fixed-port.ts';

/** Forwards a loopback port to a server that the tests use, and simulates network faults between the two. */
export interface TcpProxy {
  /** The target's URL, with the proxy's address. */
  url: string;
  /** Resets every connection and refuses new ones, like a stopped server. */
  refuseConnections(): void;
  /** Discards the bytes of every connection and tells neither side, like a network partition. */
  dropTraffic(): void;
  /** Forwards new connections again. A connection whose traffic was dropped stays unresponsive. */
  restoreForwarding(): Promise<void>;
}

export async function startTcpProxy(targetUrl: string, defaultPort?: number): Promise<TcpProxy> {
  const target = new URL(targetUrl);
  const port = await getFixedPort();
  const sockets = new Set<Socket>();
  let isDroppingTraffic = false;

  function trackSocket(socket: Socket): Socket {
    sockets.add(socket);
    return socket.on('error', () => socket.destroy()).on('close', () => sockets.delete(socket));
  }

  function forwardBytes(source: Socket, destination: Socket): void {
    source.pipe(destination);
    source.on('error', () => source.readableFlowing && destination.destroy());
  }

  const server = createServer({ noDelay: true, allowHalfOpen: true }, (client) => {
    trackSocket(client);
    if (isDroppingTraffic) return;
    const address = { host: target.hostname, port: Number(target.port || defaultPort) };
    const upstream = trackSocket(connect({ ...address, noDelay: true, allowHalfOpen: true }));
    forwardBytes(client, upstream);
    forwardBytes(upstream, client);
  });

  async function restoreForwarding(): Promise<void> {
    isDroppingTraffic = false;
    if (!server.listening) await once(server.listen(port, '127.0.0.1'), 'listening');
  }

  await restoreForwarding();
  const url = new URL(target);
  url.host = `127.0.0.1:${port}`;
  return {
    url: url.href,
    refuseConnections() {
      server.close();
      for (const socket of sockets) socket.destroy();
    },
    dropTraffic() {
      isDroppingTraffic = true;
      for (const socket of sockets) socket.unpipe().pause();
    },
    restoreForwarding,
  };
}
