import { Socket } from 'node:net';
import { SECOND_MS } from '@fleet/domain/time';
import pg from 'pg';

export const SILENCE_TIMEOUT_MS = 5 * SECOND_MS;
const PROBE_TIMEOUT_MS = 5 * SECOND_MS;

/** Asks on a new connection. False when the backend is gone, waits for its client, or the server does not answer. */
async function isBackendExecuting({ connectionString }: pg.ClientConfig, processId: number): Promise<boolean> {
  const probe = new pg.Client({
    connectionString,
    connectionTimeoutMillis: PROBE_TIMEOUT_MS,
    query_timeout: PROBE_TIMEOUT_MS,
  });
  // `connect` or `query` rejects with the same error.
  probe.on('error', () => undefined);
  try {
    await probe.connect();
    const { rowCount } = await probe.query(
      "select from pg_stat_activity where pid = $1 and wait_event_type is distinct from 'Client'",
      [processId],
    );
    return rowCount === 1;
  } catch {
    return false;
  } finally {
    void probe.end();
  }
}

/**
 * Fails its query when the connection stops responding, as it does in a network partition or a failover.
 * A query timeout cannot tell that from a slow statement, such as a migration.
 */
export class MonitoredClient extends pg.Client {
  /** The backend's process id, which pg sets on connecting. */
  declare readonly processID: number;

  constructor(config: pg.ClientConfig = {}) {
    super(config);
    this.once('connect', () => {
      const { stream } = this.connection;
      if (stream instanceof Socket) this.monitorSocket(stream, config);
    });
  }

  private monitorSocket(socket: Socket, config: pg.ClientConfig): void {
    let answeredByteCount = socket.bytesWritten;
    this.on('drain', () => {
      answeredByteCount = socket.bytesWritten;
    });

    const handleSilence = async (): Promise<void> => {
      const { bytesRead, bytesWritten } = socket;
      if (bytesWritten === answeredByteCount) return;
      const isAlive = (await isBackendExecuting(config, this.processID)) || socket.bytesRead > bytesRead;
      if (isAlive) socket.setTimeout(SILENCE_TIMEOUT_MS);
      else socket.destroy(new Error(`Connection terminated: no response from processId=${this.processID}`));
    };
    socket.setTimeout(SILENCE_TIMEOUT_MS).on('timeout', () => void handleSilence());
  }
}
