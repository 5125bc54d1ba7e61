import type { Resource } from '@fleet/contract/realtime';
import { SECOND_MS } from '@fleet/domain/time';
import type { Query, QueryClient } from '@tanstack/react-query';
import { delay, noop } from 'es-toolkit';

/** Bounds the request rate of a busy fleet: changes that arrive within this interval share one refetch. */
export const MIN_REFETCH_INTERVAL_MS = SECOND_MS;
const MAX_REFETCHED_ID_COUNT = 100;

/** Refetches the queries of one resource after its records change. */
export interface ChangeQueue {
  /** An empty `ids` means any record. */
  enqueue: (ids: readonly string[]) => void;
}

async function refreshQuery(queryClient: QueryClient, query: Query, ids: string[] | 'all'): Promise<void> {
  // A response that is in flight may predate the change, so it has to arrive first.
  await query.promise?.catch(noop);

  const invalidate = (): Promise<void> => queryClient.invalidateQueries({ queryKey: query.queryKey, exact: true });
  const refetchRecords = query.meta?.refetchRecords;
  const isCurrent = query.isActive() && query.state.status === 'success' && !query.state.isInvalidated;
  if (!refetchRecords || !isCurrent || ids === 'all') return invalidate();
  return refetchRecords(ids).catch(invalidate);
}

export function createChangeQueue(queryClient: QueryClient, resource: Resource): ChangeQueue {
  const changedIds = new Set<string>();
  let isAnyRecordChanged = false;
  let isDraining = false;

  async function drainQueue(): Promise<void> {
    isDraining = true;
    while (isAnyRecordChanged || changedIds.size > 0) {
      const ids = isAnyRecordChanged || changedIds.size > MAX_REFETCHED_ID_COUNT ? 'all' : [...changedIds];
      changedIds.clear();
      isAnyRecordChanged = false;
      const queries = queryClient.getQueryCache().findAll({ queryKey: [resource] });
      const refreshes = queries.map((query) => refreshQuery(queryClient, query, ids));
      await Promise.all([...refreshes, delay(MIN_REFETCH_INTERVAL_MS)]);
    }
    isDraining = false;
  }

  return {
    enqueue: (ids) => {
      ids.forEach((id) => changedIds.add(id));
      isAnyRecordChanged ||= ids.length === 0;
      if (!isDraining) void drainQueue();
    },
  };
}
