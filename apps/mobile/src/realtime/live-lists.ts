import type { Page } from '@fleet/contract/common';
import type { QueryClient, QueryKey } from '@tanstack/react-query';

/** The largest page that the API returns. */
export const MAX_PAGE_SIZE = 1000;

export async function fetchAllPages<Item>(
  fetchPage: (cursor: string | undefined) => Promise<Page<Item>>,
): Promise<Item[]> {
  const items: Item[] = [];
  let cursor: string | undefined;
  do {
    const page = await fetchPage(cursor);
    items.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return items;
}

/** Applies a refetch of `refetchedIds` to a list. An id that `refetchedRecords` lacks no longer belongs in it. */
export function mergeRecords<Item extends { id: string }>(
  records: readonly Item[],
  refetchedIds: readonly string[],
  refetchedRecords: readonly Item[],
): Item[] {
  const recordsById = new Map(records.map((record) => [record.id, record]));
  const existingIds = new Set(refetchedRecords.map(({ id }) => id));
  refetchedIds.filter((id) => !existingIds.has(id)).forEach((id) => recordsById.delete(id));
  refetchedRecords.forEach((record) => recordsById.set(record.id, record));
  return [...recordsById.values()];
}

/** Updates a cached list, if there is one. A list that was out of date stays so, which `setQueryData` alone would forget. */
export function patchList<Item>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  update: (records: Item[]) => Item[],
): void {
  const wasInvalidated = queryClient.getQueryState(queryKey)?.isInvalidated;
  queryClient.setQueryData<Item[]>(queryKey, (records) => records && update(records));
  if (wasInvalidated) void queryClient.invalidateQueries({ queryKey, exact: true, refetchType: 'none' });
}
