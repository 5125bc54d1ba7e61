import { QueryClient, QueryObserver } from '@tanstack/react-query';
import { delay } from 'es-toolkit';
import { createChangeQueue, MIN_REFETCH_INTERVAL_MS } from './change-queue';

const RESPONSE_DELAY_MS = 100;

/** Observes a query whose response holds the version that the server had when the request was sent. */
function observeQuery(refetchRecords?: (ids: string[]) => Promise<void>) {
  jest.useFakeTimers();
  const server = { version: 1, requestCount: 0 };
  const queryClient = new QueryClient();
  const observer = new QueryObserver(queryClient, {
    queryKey: ['trip', 'list'],
    queryFn: async () => {
      const { version } = server;
      server.requestCount++;
      await delay(RESPONSE_DELAY_MS);
      return version;
    },
    meta: { refetchRecords },
  });
  observer.subscribe(() => undefined);
  return { server, observer, changeQueue: createChangeQueue(queryClient, 'trip') };
}

it('fetches again when a change arrives during the first request', async () => {
  const { server, observer, changeQueue } = observeQuery();

  server.version = 2;
  changeQueue.enqueue(['first']);
  await jest.advanceTimersByTimeAsync(MIN_REFETCH_INTERVAL_MS);

  expect(observer.getCurrentResult().data).toBe(2);
});

it('refetches the changes that arrive within one interval together', async () => {
  const refetchedIds: string[][] = [];
  const { changeQueue } = observeQuery((ids) => Promise.resolve(void refetchedIds.push(ids)));

  changeQueue.enqueue(['first']);
  changeQueue.enqueue(['second']);
  changeQueue.enqueue(['third', 'second']);
  await jest.advanceTimersByTimeAsync(2 * MIN_REFETCH_INTERVAL_MS);

  expect(refetchedIds).toEqual([['first'], ['second', 'third']]);
});

it('refetches the whole list when the changed records cannot be fetched', async () => {
  const { server, changeQueue } = observeQuery(() => Promise.reject(new Error('request failed')));

  changeQueue.enqueue(['first']);
  await jest.advanceTimersByTimeAsync(MIN_REFETCH_INTERVAL_MS);

  expect(server.requestCount).toBe(2);
});
