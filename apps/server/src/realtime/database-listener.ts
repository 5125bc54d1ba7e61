import { once } from 'node:events';
import { setTimeout as delay } from 'node:timers/promises';
import { SECOND_MS } from '@fleet/domain/time';
import pg from 'pg';
import type { Dependencies } from '../dependencies.ts';

export const LISTENER_APPLICATION_NAME = 'fleet-realtime';

const RECONNECT_DELAY_MS = SECOND_MS;
const PROBE_INTERVAL_MS = 10 * SECOND_MS;
const RESPONSE_TIMEOUT_MS = 5 * SECOND_MS;

interface ListenerOptions {
  handlerByChannel: Record<string, (payload: string) => void>;
  /** Notifications that were sent before this call may have been missed. */
  onListening(): void;
}

export interface DatabaseListener {
  stop(): Promise<void>;
}

/** Holds one LISTEN connection and replaces it when it fails. Resolves after the first attempt to connect. */
export async function startDatabaseListener(
  { config, logger }: Dependencies,
  { handlerByChannel, onListening }: ListenerOptions,
): Promise<DatabaseListener> {
  const stopController = new AbortController();
  const { signal } = stopController;
  const firstAttempt: PromiseWithResolvers<void> = Promise.withResolvers();

  function handleNotification({ channel, payload = '' }: pg.Notification): void {
    try {
      handlerByChannel[channel]?.(payload);
    } catch (error) {
      logger.error({ err: error, channel }, 'handling a notification failed');
    }
  }

  async function listenUntilDisconnected(): Promise<void> {
    const client = new pg.Client({
      connectionString: config.DATABASE_URL,
      application_name: LISTENER_APPLICATION_NAME,
      connectionTimeoutMillis: RESPONSE_TIMEOUT_MS,
      query_timeout: RESPONSE_TIMEOUT_MS,
    });
    client.on('notification', handleNotification);
    client.on('error', (error) => logger.warn({ err: error }, 'LISTEN connection failed'));
    // An idle connection does not notice that its peer is gone, so a query probes it.
    const probeTimer = setInterval(() => void client.query('select 1').catch(() => client.end()), PROBE_INTERVAL_MS);
    try {
      await client.connect();
      for (const channel of Object.keys(handlerByChannel)) await client.query(`listen ${channel}`);
      onListening();
      firstAttempt.resolve();
      await once(client, 'end', { signal });
    } finally {
      clearInterval(probeTimer);
      await client.end();
    }
  }

  async function listenUntilStopped(): Promise<void> {
    while (!signal.aborted) {
      await listenUntilDisconnected().catch((error: unknown) => {
        if (!signal.aborted) logger.warn({ err: error }, 'reconnecting the LISTEN connection');
      });
      firstAttempt.resolve();
      // Rejects only when the listener is stopped, which ends the loop.
      await delay(RECONNECT_DELAY_MS, undefined, { signal }).catch(() => undefined);
    }
  }

  const stopped = listenUntilStopped();
  await firstAttempt.promise;
  return {
    async stop() {
      stopController.abort();
      await stopped;
    },
  };
}
