import type { ReviewQueue } from '@fleet/contract/trips';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { unwrap } from '../../api/unwrap';
import { useApi } from '../../session/session-hooks';
import { TRIP_LISTS_QUERY_KEY } from '../trips/trip-cache';

export function useReviewQueueQuery(): UseQueryResult<ReviewQueue> {
  const api = useApi();
  return useQuery({
    queryKey: [...TRIP_LISTS_QUERY_KEY, 'review-queue'],
    queryFn: () => unwrap(api.GET('/review-queue')),
  });
}
