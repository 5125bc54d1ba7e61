import type { Shift } from '@fleet/contract/shifts';
import type { Trip } from '@fleet/contract/trips';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useStore } from 'zustand';
import type { OutboxEntry } from '../outbox/outbox-queries';
import { useServices } from '../services/services-context';
import { useAccount } from '../session/session-hooks';
import type { ValidFix } from '../tracking/ping-recorder';
import type { DriverServices } from './driver-services';
import { findLocalTrip } from './local-trip';

export function useDriverServices(): DriverServices {
  return useServices().getDriverServices(useAccount().user.id);
}

/** The waiting and the rejected entries, oldest first. */
export function useOutboxEntries(): OutboxEntry[] {
  return useStore(useDriverServices().outbox.store, (state) => state.entries);
}

/** Null until the first response after sign-in. */
export function useShift(): Shift | null {
  return useStore(useDriverServices().shift.store, (state) => state.shift);
}

/** The open trip, including the steps that are still in the outbox. */
export function useLocalTrip(): Trip | undefined {
  return findLocalTrip(useShift(), useOutboxEntries());
}

export function useOwnFix(): ValidFix | undefined {
  return useStore(useDriverServices().tracker.store, (state) => state.fix);
}

/** Refreshes the shift store whenever `resource` changes. The query itself holds only the status of the request. */
export function useShiftRefreshQuery(resource: 'driver' | 'trip'): UseQueryResult<null> {
  const { shift } = useDriverServices();
  return useQuery({ queryKey: [resource, 'own-shift'], queryFn: () => shift.refresh().then(() => null) });
}
