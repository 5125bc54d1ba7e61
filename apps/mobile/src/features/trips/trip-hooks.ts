import type { paths } from '@fleet/contract/api-paths';
import type { TripPath } from '@fleet/contract/pings';
import type { CreateTripInput, Trip, TripDetail, TripEventInput, TripFields } from '@fleet/contract/trips';
import { MINUTE_MS, SECOND_MS } from '@fleet/domain/time';
import {
  keepPreviousData,
  skipToken,
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { unwrap } from '../../api/unwrap';
import { usePlatform } from '../../platform/platform-context';
import { fetchAllPages, MAX_PAGE_SIZE } from '../../realtime/live-lists';
import { useApi } from '../../session/session-hooks';
import {
  cacheCurrentTrips,
  cacheTrip,
  CURRENT_TRIPS_QUERY_KEY,
  getTripQueryKey,
  TRIP_LISTS_QUERY_KEY,
} from './trip-cache';

const LIVE_PATH_REFETCH_INTERVAL_MS = 10 * SECOND_MS;
/** The signed links of a trip's proofs expire after 15 minutes. */
const DETAIL_REFETCH_INTERVAL_MS = 10 * MINUTE_MS;

export type TripListFilters = Omit<NonNullable<paths['/trips']['get']['parameters']['query']>, 'cursor'>;

type TripMutation<Input> = UseMutationResult<TripDetail, Error, Input>;

/** Stays pending while `tripId` is absent. */
export function useTripQuery(tripId: string | null | undefined): UseQueryResult<TripDetail> {
  const api = useApi();
  return useQuery({
    queryKey: getTripQueryKey(tripId),
    queryFn: tripId ? () => unwrap(api.GET('/trips/{id}', { params: { path: { id: tripId } } })) : skipToken,
    refetchInterval: DETAIL_REFETCH_INTERVAL_MS,
  });
}

/** `isLive` polls the path of a trip in progress, because a ping is not a change of the trip. */
export function useTripPathQuery(tripId: string | null | undefined, { isLive = false } = {}): UseQueryResult<TripPath> {
  const api = useApi();
  return useQuery({
    queryKey: ['trip', 'path', tripId],
    queryFn: tripId ? () => unwrap(api.GET('/trips/{id}/path', { params: { path: { id: tripId } } })) : skipToken,
    refetchInterval: isLive && LIVE_PATH_REFETCH_INTERVAL_MS,
  });
}

/** The trips of every loaded page. The previous rows stay while new `filters` load. */
export function useTripListQuery(filters: TripListFilters): UseInfiniteQueryResult<Trip[]> {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: [...TRIP_LISTS_QUERY_KEY, filters],
    queryFn: ({ pageParam }) =>
      unwrap(api.GET('/trips', { params: { query: { ...filters, cursor: pageParam || undefined } } })),
    initialPageParam: '',
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.items),
    placeholderData: keepPreviousData,
  });
}

/** Every trip that has not ended. */
export function useCurrentTripsQuery(): UseQueryResult<Trip[]> {
  const api = useApi();
  const queryClient = useQueryClient();

  function fetchTrips(ids?: string[]): Promise<Trip[]> {
    const query = { scope: 'current', ids: ids?.join(','), limit: MAX_PAGE_SIZE } as const;
    return fetchAllPages((cursor) => unwrap(api.GET('/trips', { params: { query: { ...query, cursor } } })));
  }

  return useQuery({
    queryKey: CURRENT_TRIPS_QUERY_KEY,
    queryFn: () => fetchTrips(),
    // Change events keep the list current, so a component that mounts does not download it again.
    staleTime: Infinity,
    meta: { refetchRecords: async (ids) => cacheCurrentTrips(queryClient, ids, await fetchTrips(ids)) },
  });
}

export function useTripMutation<Input>(
  mutationFn: (input: Input) => Promise<TripDetail>,
  { isErrorHandled = false } = {},
): TripMutation<Input> {
  const queryClient = useQueryClient();
  return useMutation({ mutationFn, onSuccess: (trip) => cacheTrip(queryClient, trip), meta: { isErrorHandled } });
}

export function useCreateTripMutation(): TripMutation<CreateTripInput> {
  const api = useApi();
  return useTripMutation((body) => unwrap(api.POST('/trips', { body })));
}

export function useUpdateTripMutation(): TripMutation<{ tripId: string; fields: TripFields }> {
  const api = useApi();
  return useTripMutation(({ tripId, fields }) =>
    unwrap(api.PUT('/trips/{id}', { params: { path: { id: tripId } }, body: fields })),
  );
}

/** Cancels a trip or flags an issue on it. The caller shows the error. */
export function useTripEventMutation(): TripMutation<{ tripId: string } & Pick<TripEventInput, 'type' | 'note'>> {
  const api = useApi();
  const { createId } = usePlatform();
  return useTripMutation(
    ({ tripId, type, note }) =>
      unwrap(
        api.POST('/trips/{id}/events', { params: { path: { id: tripId } }, body: { id: createId(), type, note } }),
      ),
    { isErrorHandled: true },
  );
}

export function useReviewProofsMutation(): TripMutation<{ tripId: string; proofIds: string[] }> {
  const api = useApi();
  return useTripMutation(({ tripId, proofIds }) =>
    unwrap(api.POST('/trips/{id}/review', { params: { path: { id: tripId } }, body: { proofIds } })),
  );
}

/** The input is the trip's id. */
export function useDeleteTripMutation(): UseMutationResult<unknown, Error, string> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (id) => unwrap(api.DELETE('/trips/{id}', { params: { path: { id } } })),
    onSuccess: (_, id) => {
      cacheCurrentTrips(queryClient, [id], []);
      void queryClient.invalidateQueries({ queryKey: TRIP_LISTS_QUERY_KEY });
    },
  });
}
