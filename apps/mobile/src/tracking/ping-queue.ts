import { MAX_PING_BATCH_SIZE, pingBatchResultSchema, type Ping } from '@fleet/contract/pings';
import { SECOND_MS } from '@fleet/domain/time';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { ApiClient } from '../api/api-client';
import { hasErrorCode } from '../api/api-error';
import { unwrapValidated } from '../api/unwrap';
import { createRetryWorker, type RetryWorker } from '../outbox/retry-worker';
import type { LocalDatabase } from '../platform/storage';
import { countPings, deleteDensestPing, deletePings, insertPing, listOldestPings } from './ping-queries';

export const MAX_QUEUED_PING_COUNT = 2000;
const THINNING_RESOLUTION_MS = 5 * SECOND_MS;

/** One driver's durable queue of pings. It is separate from the outbox, so that a slow photo never delays a ping. */
export interface PingQueue {
  store: StoreApi<{ count: number }>;
  sender: RetryWorker;
  /** The ping is durable when this returns. A full queue is thinned, so that the path keeps its whole span. */
  enqueue: (ping: Ping) => void;
}

export function createPingQueue(database: LocalDatabase, api: ApiClient, ownerId: string): PingQueue {
  const store = createStore(() => ({ count: countPings(database, ownerId) }));

  async function sendOldestBatch(): Promise<void> {
    const pings = listOldestPings(database, ownerId, MAX_PING_BATCH_SIZE);
    try {
      // The response lists rejected pings. They are deleted with the rest, because a retry has the same result.
      await unwrapValidated(api.POST('/pings', { body: { pings } }), pingBatchResultSchema);
    } catch (error) {
      if (!hasErrorCode(error, 'invalid_request')) throw error;
    }
    deletePings(database, ownerId, pings);
    store.setState({ count: countPings(database, ownerId) });
  }

  return {
    store,

    sender: createRetryWorker(async () => {
      while (store.getState().count > 0) await sendOldestBatch();
    }),

    enqueue(ping) {
      insertPing(database, ownerId, ping);
      if (countPings(database, ownerId) > MAX_QUEUED_PING_COUNT) {
        deleteDensestPing(database, ownerId, THINNING_RESOLUTION_MS);
      }
      store.setState({ count: countPings(database, ownerId) });
    },
  };
}
