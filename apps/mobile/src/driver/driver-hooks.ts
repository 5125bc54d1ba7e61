import type { Shift } from '@fleet/contract/shifts';
import type { Trip } from '@fleet/contract/trips';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { useOutboxEntries } from '../outbox/outbox-hooks';
import type { ValidFix } from '../tracking/ping-recorder';
import { useDriverServices } from './driver-context';
import { findLocalTrip } from './local-trip';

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
