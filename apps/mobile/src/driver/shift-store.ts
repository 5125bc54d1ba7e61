import { driverPerformanceSchema } from '@fleet/contract/reports';
import { shiftSchema, type Shift } from '@fleet/contract/shifts';
import type { Trip } from '@fleet/contract/trips';
import type { LocalDate } from '@fleet/domain/calendar';
import { isInProgress, isOpenState } from '@fleet/domain/trip-state';
import { isEqual } from 'es-toolkit';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { ApiClient } from '../api/api-client';
import { unwrapValidated } from '../api/unwrap';
import type { OutboxEntry } from '../outbox/outbox-queries';
import type { LocalDatabase } from '../platform/storage';
import { findLocalTrip } from './local-trip';
import { deleteShiftState, EMPTY_SHIFT_STATE, readShiftState, writeShiftState, type ShiftState } from './shift-queries';

/** The driver's shift, open trip and day totals, persisted so that they are available after an offline start. */
export interface ShiftStore {
  store: StoreApi<ShiftState>;
  isOnShift: () => boolean;
  /** The trip that the driver has accepted and not yet ended, including the steps in the outbox. */
  findActiveTrip: () => Trip | undefined;
  refresh: () => Promise<void>;
  refreshDayTotals: (date: LocalDate) => Promise<void>;
  start: () => Promise<void>;
  end: () => Promise<void>;
  applyTrip: (trip: Trip) => void;
  applyIssue: (shift: Shift) => void;
  dismissWithdrawnTrip: () => void;
  clear: () => void;
}

interface ShiftStoreOptions {
  database: LocalDatabase;
  api: ApiClient;
  driverId: string;
  listOutboxEntries: () => OutboxEntry[];
}

export function createShiftStore({ database, api, driverId, listOutboxEntries }: ShiftStoreOptions): ShiftStore {
  const store = createStore(() => readShiftState(database, driverId));
  /** Counts changes, so that `refresh` can detect a response that may be older than the stored state. */
  let revision = 0;

  function saveState(changes: Partial<ShiftState>): void {
    const state = { ...store.getState(), ...changes };
    if (isEqual(state, store.getState())) return;
    revision += 1;
    writeShiftState(database, driverId, state);
    store.setState(state);
  }

  function findActiveTrip(): Trip | undefined {
    const trip = findLocalTrip(store.getState().shift, listOutboxEntries());
    return trip && isInProgress(trip.state) ? trip : undefined;
  }

  function saveShift(shift: Shift): void {
    const activeTrip = findActiveTrip();
    const isWithdrawn = activeTrip && activeTrip.id !== shift.openTrip?.id;
    saveState(isWithdrawn ? { shift, withdrawnTrip: activeTrip } : { shift });
  }

  /** A write's response can be older than the stored trip, so only the fields that the write changed are taken. */
  function saveShiftFields(fields: Partial<Shift>): void {
    const { shift } = store.getState();
    if (shift) saveShift({ ...shift, ...fields });
  }

  async function refresh(): Promise<void> {
    const revisionAtRequest = revision;
    const shift = await unwrapValidated(api.GET('/shift'), shiftSchema);
    if (revision !== revisionAtRequest) return refresh();
    saveShift(shift);
  }

  return {
    store,
    isOnShift: () => Boolean(store.getState().shift?.shiftStartedAt),
    findActiveTrip,
    refresh,

    async refreshDayTotals(date) {
      const params = { path: { id: driverId }, query: { startDate: date, endDate: date } };
      const request = api.GET('/drivers/{id}/performance', { params });
      const { earningsMinor, tripCount } = await unwrapValidated(request, driverPerformanceSchema);
      // A response that arrives after sign-out must not recreate the deleted row.
      if (store.getState().shift) saveState({ dayTotals: { date, earningsMinor, tripCount } });
    },

    async start() {
      const { shiftStartedAt } = await unwrapValidated(api.POST('/shift/start'), shiftSchema);
      saveShiftFields({ shiftStartedAt });
    },

    async end() {
      saveShift(await unwrapValidated(api.POST('/shift/end'), shiftSchema));
    },

    applyTrip(trip) {
      const storedTrip = store.getState().shift?.openTrip;
      if (storedTrip?.id !== trip.id || storedTrip.version > trip.version) return;
      saveShiftFields({ openTrip: isOpenState(trip.state) && trip.driverId === driverId ? trip : null });
    },

    applyIssue: ({ issueReason }) => saveShiftFields({ issueReason }),

    dismissWithdrawnTrip: () => saveState({ withdrawnTrip: null }),

    clear() {
      revision += 1;
      deleteShiftState(database, driverId);
      store.setState(EMPTY_SHIFT_STATE);
    },
  };
}
