import { ApplicationError } from '../../application-error.ts';
import type { Dependencies } from '../../dependencies.ts';
import { createPositionPublisher } from '../../realtime/position-publisher.ts';
import { insertPings, type PingRow } from './ping-queries.ts';

export const MAX_QUEUED_PING_COUNT = 10_000;
const RETRY_AFTER_SECONDS = 5;

/** Group commit: the requests that arrive while one statement runs share the next statement. */
export interface PingWriter {
  /** Resolves after the pings are committed. */
  write(pings: PingRow[]): Promise<void>;
  close(): Promise<void>;
}

interface Batch {
  pings: PingRow[];
  committed: Promise<void>;
}

export function createPingWriter(dependencies: Dependencies): PingWriter {
  const positionPublisher = createPositionPublisher(dependencies);
  let queuedBatch: Batch | undefined;
  let lastBatchSettled = Promise.resolve();

  async function commit(pings: PingRow[]): Promise<void> {
    // From here on, new pings start the next batch.
    queuedBatch = undefined;
    try {
      positionPublisher.publish(await insertPings(dependencies.database, pings));
    } catch (cause) {
      const options = { cause, retryAfterSeconds: RETRY_AFTER_SECONDS };
      throw new ApplicationError('service_unavailable', `cannot store batch of pingCount=${pings.length}`, options);
    }
  }

  function queueBatch(): Batch {
    const pings: PingRow[] = [];
    const committed = lastBatchSettled.then(() => commit(pings));
    // The requests of a failed batch receive its error. The next batch runs regardless.
    lastBatchSettled = committed.catch(() => undefined);
    return { pings, committed };
  }

  return {
    async write(pings) {
      const batch = (queuedBatch ??= queueBatch());
      if (batch.pings.length + pings.length > MAX_QUEUED_PING_COUNT) {
        const message = `ping queue is full: queuedCount=${batch.pings.length}`;
        throw new ApplicationError('service_unavailable', message, { retryAfterSeconds: RETRY_AFTER_SECONDS });
      }
      batch.pings.push(...pings);
      await batch.committed;
    },

    async close() {
      await lastBatchSettled;
      await positionPublisher.flush();
    },
  };
}
