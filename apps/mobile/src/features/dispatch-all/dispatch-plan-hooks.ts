import {
  MAX_DISPATCH_BATCH_SIZE,
  type DispatchBatchResult,
  type DispatchPair,
  type DispatchPlan,
} from '@fleet/contract/dispatch-plans';
import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { chunk } from 'es-toolkit';
import { unwrap } from '../../api/unwrap';
import { useApi } from '../../session/session-hooks';
import { CURRENT_TRIPS_QUERY_KEY } from '../trips/trip-cache';

/** Changes only on `refetch`: the manager confirms exactly the pairs that are on the screen. */
export function useDispatchPlanQuery(): UseQueryResult<DispatchPlan> {
  const api = useApi();
  return useQuery({
    queryKey: ['dispatch-plan'],
    queryFn: () => unwrap(api.POST('/dispatch/plan', { body: {} })),
    staleTime: Infinity,
    gcTime: 0,
  });
}

export function useDispatchBatchMutation(): UseMutationResult<DispatchBatchResult, Error, DispatchPair[]> {
  const api = useApi();
  const queryClient = useQueryClient();

  async function dispatchPairs(pairs: DispatchPair[]): Promise<DispatchBatchResult> {
    const results: DispatchBatchResult[] = [];
    for (const batch of chunk(pairs, MAX_DISPATCH_BATCH_SIZE)) {
      const assignments = batch.map(({ tripId, driverId }) => ({ tripId, driverId }));
      results.push(await unwrap(api.POST('/dispatch/batch', { body: { assignments } })));
    }
    return {
      dispatchedTripIds: results.flatMap(({ dispatchedTripIds }) => dispatchedTripIds),
      failures: results.flatMap(({ failures }) => failures),
    };
  }

  return useMutation({
    mutationFn: dispatchPairs,
    // Awaited, so that the Dashboard never shows the dispatched trips as unassigned.
    onSettled: () => queryClient.invalidateQueries({ queryKey: CURRENT_TRIPS_QUERY_KEY }),
  });
}
