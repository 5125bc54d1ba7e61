import { setTimeout } from 'node:timers/promises';
import { Semaphore } from 'es-toolkit';
import { ApplicationError } from '../../application-error.ts';
import { createQueueFullError } from '../../bounded-queue.ts';
import type { Dependencies } from '../../dependencies.ts';
import { createPositionPublisher } from '../../realtime/position-publisher.ts';
import { insertPings, type PingRow } from './ping-queries.ts';

export const MAX_QUEUED_PING_COUNT = 10_000;
const RETRY_AFTER_SECONDS = 5;
// A statement has the fixed cost of many pings, so a batch waits briefly for more of them.
const COLLECTION_DELAY_MS = 2;
// PostgreSQL stores one batch while this process answers the requests of another.
const MAX_CONCURRENT_BATCH_COUNT = 2;

/** Group commit: the requests that arrive before a statement can start share that statement. */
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
  const semaphore = new Semaphore(MAX_CONCURRENT_BATCH_COUNT);
  let queuedBatch: Batch | undefined;
  let allBatchesSettled: Promise<void> = Promise.resolve();

  async function commitBatch(pings: PingRow[]): Promise<void> {
    await setTimeout(COLLECTION_DELAY_MS);
    await semaphore.acquire();
    // From here on, new pings start the next batch.
    queuedBatch = undefined;
    try {
      positionPublisher.publish(await insertPings(dependencies.database, pings));
    } catch (cause) {
      const options = { cause, retryAfterSeconds: RETRY_AFTER_SECONDS };
      throw new ApplicationError('service_unavailable', `cannot store batch of pingCount=${pings.length}`, options);
    } finally {
      semaphore.release();
    }
  }

  function queueBatch(): Batch {
    const pings: PingRow[] = [];
    const committed = commitBatch(pings);
    // Discards the results, which would otherwise nest without bound.
    allBatchesSettled = Promise.allSettled([allBatchesSettled, committed]).then(() => undefined);
    return { pings, committed };
  }

  return {
    async write(pings) {
      const batch = (queuedBatch ??= queueBatch());
      if (batch.pings.length + pings.length > MAX_QUEUED_PING_COUNT) {
        throw createQueueFullError('ping', batch.pings.length);
      }
      batch.pings.push(...pings);
      await batch.committed;
    },

    async close() {
      await allBatchesSettled;
      await positionPublisher.flush();
    },
  };
}
