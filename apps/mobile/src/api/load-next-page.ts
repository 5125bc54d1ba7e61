import type { UseInfiniteQueryResult } from '@tanstack/react-query';

/** Does nothing after the last page, or while the next one is loading. */
export function loadNextPage(query: UseInfiniteQueryResult): void {
  if (query.hasNextPage && !query.isFetchingNextPage) void query.fetchNextPage();
}
