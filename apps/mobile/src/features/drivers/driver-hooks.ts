import type { Driver } from '@fleet/contract/drivers';
import type { DriverPosition } from '@fleet/contract/realtime';
import {
  useMutation,
  useQuery,
  useQueryClient,
  type QueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { unwrap } from '../../api/unwrap';
import { fetchAllPages, MAX_PAGE_SIZE, mergeRecords, patchList } from '../../realtime/live-lists';
import { usePositionStore } from '../../realtime/position-hooks';
import { useApi } from '../../session/session-hooks';

const DRIVERS_QUERY_KEY = ['driver', 'list'];

function listPositions(drivers: Driver[]): DriverPosition[] {
  return drivers.flatMap(({ id, lat, lng, heading, speedKmh, battery, fixAt }) =>
    lat === null || lng === null || fixAt === null
      ? []
      : [{ driverId: id, lat, lng, heading, speedKmh, battery, fixAt }],
  );
}

function cacheDrivers(queryClient: QueryClient, ids: string[], drivers: Driver[]): void {
  patchList<Driver>(queryClient, DRIVERS_QUERY_KEY, (cached) => mergeRecords(cached, ids, drivers));
}

/** Every driver, including deactivated ones. For a live position, use `useDriverPosition`. */
export function useDriversQuery(): UseQueryResult<Driver[]> {
  const api = useApi();
  const queryClient = useQueryClient();
  const positionStore = usePositionStore();

  async function fetchDrivers(ids?: string[]): Promise<Driver[]> {
    const drivers = await fetchAllPages((cursor) =>
      unwrap(api.GET('/drivers', { params: { query: { ids: ids?.join(','), cursor, limit: MAX_PAGE_SIZE } } })),
    );
    positionStore.update(listPositions(drivers));
    return drivers;
  }

  return useQuery({
    queryKey: DRIVERS_QUERY_KEY,
    queryFn: () => fetchDrivers(),
    // Change events keep the list current, so a component that mounts does not download it again.
    staleTime: Infinity,
    meta: { refetchRecords: async (ids) => cacheDrivers(queryClient, ids, await fetchDrivers(ids)) },
  });
}

export function useDriver(driverId: string | null | undefined): Driver | undefined {
  const { data: drivers } = useDriversQuery();
  return drivers?.find(({ id }) => id === driverId);
}

function useDriverMutation<Input>(
  mutationFn: (input: Input) => Promise<Driver>,
  { isErrorHandled = false } = {},
): UseMutationResult<Driver, Error, Input> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess: (driver) => cacheDrivers(queryClient, [driver.id], [driver]),
    meta: { isErrorHandled },
  });
}

/** The caller shows the error. */
export function useFlagIssueMutation(): UseMutationResult<Driver, Error, { driverId: string; reason: string }> {
  const api = useApi();
  return useDriverMutation(
    ({ driverId, reason }) =>
      unwrap(api.POST('/drivers/{id}/issue', { params: { path: { id: driverId } }, body: { reason } })),
    { isErrorHandled: true },
  );
}

/** The input is the driver's id. */
export function useClearIssueMutation(): UseMutationResult<Driver, Error, string> {
  const api = useApi();
  return useDriverMutation((id) => unwrap(api.DELETE('/drivers/{id}/issue', { params: { path: { id } } })));
}

/** The input is the driver's id. */
export function useEndDriverShiftMutation(): UseMutationResult<Driver, Error, string> {
  const api = useApi();
  return useDriverMutation((id) => unwrap(api.POST('/drivers/{id}/end-shift', { params: { path: { id } } })));
}
