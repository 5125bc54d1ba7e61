import { QueryClient } from '@tanstack/react-query';
import { fetchAllPages, patchList } from './live-lists';

it('follows the cursor to the last page', async () => {
  const firstPage = { items: [1, 2], nextCursor: 'next' };
  const lastPage = { items: [3], nextCursor: null };

  const items = await fetchAllPages((cursor) => Promise.resolve(cursor === 'next' ? lastPage : firstPage));

  expect(items).toEqual([1, 2, 3]);
});

it('keeps an invalidated list invalidated after a patch', async () => {
  const queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  queryClient.setQueryData(['trip'], [1]);
  await queryClient.invalidateQueries();

  patchList<number>(queryClient, ['trip'], (records) => [...records, 2]);

  expect(queryClient.getQueryState(['trip'])).toMatchObject({ data: [1, 2], isInvalidated: true });
});
