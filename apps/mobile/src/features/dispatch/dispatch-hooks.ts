import type { Candidates } from '@fleet/contract/dispatch';
import type { Trip, TripDetail } from '@fleet/contract/trips';
import { SECOND_MS } from '@fleet/domain/time';
import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { unwrap } from '../../api/unwrap';
import { useApi } from '../../session/session-hooks';
import { cacheTrip, getTripQueryKey } from '../trips/trip-cache';

/** Drivers move without a change event, and the ranking moves with them. */
const RANKING_REFETCH_INTERVAL_MS = 10 * SECOND_MS;

function getCandidatesQueryKey(tripId: string): string[] {
  return ['driver', 'candidates', tripId];
}

export function useCandidatesQuery(tripId: string, { isEnabled }: { isEnabled: boolean }): UseQueryResult<Candidates> {
  const api = useApi();
  return useQuery({
    queryKey: getCandidatesQueryKey(tripId),
    queryFn: () => unwrap(api.GET('/trips/{id}/candidates', { params: { path: { id: tripId } } })),
    enabled: isEnabled,
    refetchInterval: RANKING_REFETCH_INTERVAL_MS,
    // A ranking from an earlier visit would be tapped before its refetch corrects it.
    gcTime: 0,
  });
}

/** Dispatches an unassigned trip and reassigns any other. Without `driverId`, the server picks the top-ranked driver. */
export function useAssignTripMutation(): UseMutationResult<TripDetail, Error, { trip: Trip; driverId?: string }> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: ({ trip, driverId }) =>
      trip.state === 'unassigned'
        ? unwrap(api.POST('/dispatch', { body: { tripId: trip.id, driverId } }))
        : unwrap(api.POST('/trips/{id}/reassign', { params: { path: { id: trip.id } }, body: { driverId } })),
    onSuccess: (assignedTrip) => cacheTrip(queryClient, assignedTrip),
    // A refusal means that the trip or the driver has changed since they were loaded.
    onError: (_error, { trip }) => {
      void queryClient.invalidateQueries({ queryKey: getCandidatesQueryKey(trip.id) });
      void queryClient.invalidateQueries({ queryKey: getTripQueryKey(trip.id) });
    },
  });
}
