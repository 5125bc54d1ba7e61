import type { Vehicle, VehicleFields } from '@fleet/contract/vehicles';
import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { unwrap } from '../../api/unwrap';
import { fetchAllPages, MAX_PAGE_SIZE, mergeRecords } from '../../realtime/live-lists';
import { useApi } from '../../session/session-hooks';
import { showSuccessToast } from '../../ui/toast';

const VEHICLES_QUERY_KEY = ['vehicle', 'list'];

/** Every vehicle, including retired ones. */
export function useVehiclesQuery(): UseQueryResult<Vehicle[]> {
  const api = useApi();
  return useQuery({
    queryKey: VEHICLES_QUERY_KEY,
    queryFn: () =>
      fetchAllPages((cursor) => unwrap(api.GET('/vehicles', { params: { query: { cursor, limit: MAX_PAGE_SIZE } } }))),
  });
}

/** Adds a vehicle when `id` is undefined. */
export function useSaveVehicleMutation(id: string | undefined): UseMutationResult<Vehicle, Error, VehicleFields> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body) =>
      id
        ? unwrap(api.PUT('/vehicles/{id}', { params: { path: { id } }, body }))
        : unwrap(api.POST('/vehicles', { body })),
    onSuccess: (vehicle) =>
      queryClient.setQueryData<Vehicle[]>(
        VEHICLES_QUERY_KEY,
        (cached) => cached && mergeRecords(cached, [], [vehicle]),
      ),
    meta: { isErrorHandled: true },
  });
}

interface VehicleAssignment {
  driverId: string;
  /** Null removes the assignment. */
  vehicleId: string | null;
}

export function useAssignVehicleMutation(): UseMutationResult<unknown, Error, VehicleAssignment> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: ({ driverId, vehicleId }: VehicleAssignment) =>
      unwrap(api.PUT('/drivers/{id}/vehicle', { params: { path: { id: driverId } }, body: { vehicleId } })),
    onSuccess: ({ name, vehiclePlate }) => {
      showSuccessToast(vehiclePlate ? `${name} now drives ${vehiclePlate}` : `${name} has no vehicle now`);
      void queryClient.invalidateQueries({ queryKey: ['vehicle'] });
      void queryClient.invalidateQueries({ queryKey: ['driver', 'list'] });
    },
  });
}
