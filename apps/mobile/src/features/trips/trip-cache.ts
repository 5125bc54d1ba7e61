import type { Trip, TripDetail } from '@fleet/contract/trips';
import type { QueryClient } from '@tanstack/react-query';
import { mergeRecords, patchList } from '../../realtime/live-lists';

export const CURRENT_TRIPS_QUERY_KEY = ['trip', 'current'];
export const TRIP_LISTS_QUERY_KEY = ['trip', 'list'];

export function getTripQueryKey(tripId: string | null | undefined): unknown[] {
  return ['trip', 'detail', tripId];
}

/** Applies a refetch of `ids` to the cached unfinished trips. A cached trip with a higher version is kept. */
export function cacheCurrentTrips(queryClient: QueryClient, ids: string[], trips: Trip[]): void {
  patchList<Trip>(queryClient, CURRENT_TRIPS_QUERY_KEY, (cachedTrips) => {
    const newestTrips = trips.map(
      (trip) => cachedTrips.find(({ id, version }) => id === trip.id && version > trip.version) ?? trip,
    );
    const unfinishedTrips = newestTrips.filter(({ endedAt }) => endedAt === null);
    return mergeRecords(cachedTrips, ids, unfinishedTrips);
  });
}

/** Shows the result of a write at once, without waiting for its change event. */
export function cacheTrip(queryClient: QueryClient, trip: TripDetail): void {
  queryClient.setQueryData<TripDetail>(getTripQueryKey(trip.id), (cachedTrip) =>
    cachedTrip && cachedTrip.version > trip.version ? cachedTrip : trip,
  );
  cacheCurrentTrips(queryClient, [trip.id], [trip]);
  void queryClient.invalidateQueries({ queryKey: TRIP_LISTS_QUERY_KEY });
}
