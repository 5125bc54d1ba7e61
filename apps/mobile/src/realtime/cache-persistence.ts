import { driverPositionSchema, resourceSchema } from '@fleet/contract/realtime';
import { SECOND_MS } from '@fleet/domain/time';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { Query, QueryClient } from '@tanstack/react-query';
import { persistQueryClient } from '@tanstack/react-query-persist-client';
import { noop, throttle } from 'es-toolkit';
import type { Platform } from '../platform/platform';
import type { KeyValueStore } from '../platform/storage';
import type { PositionStore } from './position-store';

const WRITE_INTERVAL_MS = 5 * SECOND_MS;

export interface Caches {
  queryClient: QueryClient;
  positionStore: PositionStore;
}

interface CachePersistence {
  stop: () => void;
  stopAndDelete: () => void;
}

/** Includes a query whose last refetch failed, because that is the data to show offline. */
function isPersistedQuery({ queryKey, state }: Query): boolean {
  return state.data !== undefined && resourceSchema.safeParse(queryKey[0]).success;
}

/** Restores the caches of `userId`, then stores them as they change. A failed read or write only loses that copy. */
export function startCachePersistence(
  { keyValueStore, appVersion }: Platform,
  { queryClient, positionStore }: Caches,
  userId: string,
): CachePersistence {
  const queriesKey = `queries.${userId}`;
  const positionsKey = `positions.${userId}`;
  const startedAtMs = Date.now();
  let isStopped = false;

  // Reads and throttled writes can complete after sign-out, when they must have no effect.
  const storage: KeyValueStore = {
    getItem: (key) => keyValueStore.getItem(key).then((value) => (isStopped ? null : value)),
    setItem: async (key, value) => (isStopped ? undefined : keyValueStore.setItem(key, value)),
    removeItem: keyValueStore.removeItem,
  };

  const [stopPersistingQueries, queriesRestored] = persistQueryClient({
    queryClient,
    persister: createAsyncStoragePersister({ storage, key: queriesKey, throttleTime: WRITE_INTERVAL_MS }),
    buster: appVersion,
    dehydrateOptions: { shouldDehydrateQuery: isPersistedQuery, shouldDehydrateMutation: () => false },
  });
  // Restored data has missed every change since it was stored, so a screen that uses it must refetch it.
  const isRestored = (query: Query): boolean => query.state.dataUpdatedAt < startedAtMs;
  queriesRestored.then(() => queryClient.invalidateQueries({ predicate: isRestored, refetchType: 'none' })).catch(noop);

  storage
    .getItem(positionsKey)
    .then((json) => positionStore.update(driverPositionSchema.array().parse(JSON.parse(json ?? '[]'))))
    .catch(noop);
  const writePositions = throttle(() => {
    storage.setItem(positionsKey, JSON.stringify([...positionStore.createSnapshot().values()])).catch(noop);
  }, WRITE_INTERVAL_MS);
  const stopPersistingPositions = positionStore.subscribe(writePositions);

  function stop(): void {
    isStopped = true;
    stopPersistingQueries();
    stopPersistingPositions();
    writePositions.cancel();
  }

  function stopAndDelete(): void {
    stop();
    Promise.all([storage.removeItem(queriesKey), storage.removeItem(positionsKey)]).catch(noop);
  }

  return { stop, stopAndDelete };
}
