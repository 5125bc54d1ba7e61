import type { Driver } from '@fleet/contract/drivers';
import { useDriversQuery } from '../drivers/driver-hooks';

/** The drivers that the map can show, or `undefined` until they have loaded. */
export function useFleetDrivers(): Driver[] | undefined {
  return useDriversQuery().data?.filter(({ active, isInvitationPending }) => active && !isInvitationPending);
}
