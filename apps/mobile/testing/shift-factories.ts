import type { Shift } from '@fleet/contract/shifts';
import type { Trip, TripDetail, TripEventInput } from '@fleet/contract/trips';
import { findNextState, isOpenState } from '@fleet/domain/trip-state';
import type { ApiHandlers, RecordedRequest } from './fake-api';
import { buildSession, TEST_USER_ID } from './session-factories';
import { buildTrip } from './trip-factories';

/** 07:58 on the test day. */
const SHIFT_STARTED_AT = '2027-01-11T10:58:00.000Z';

export const OFF_SHIFT = { status: 'offline', shiftStartedAt: null } as const;

/** The signed-in driver, on shift without a trip. */
export function buildShift(overrides: Partial<Shift> = {}): Shift {
  return {
    status: 'available',
    shiftStartedAt: SHIFT_STARTED_AT,
    issueReason: null,
    vehiclePlate: 'SCA 1937',
    vehicleMakeModel: 'Renault Kangoo',
    openTrip: null,
    ...overrides,
  };
}

/** A trip of the signed-in driver. */
export function buildOwnTrip(state: Trip['state'], overrides: Partial<TripDetail> = {}): TripDetail {
  return buildTrip({ state, driverId: TEST_USER_ID, ...overrides });
}

/** Handlers for the driver's routes that keep the shift and its trip consistent between requests. */
export function createShiftHandlers(overrides: Partial<Shift> = {}): ApiHandlers {
  let shift = buildShift(overrides);

  function updateShift(changes: Partial<Shift>): Shift {
    shift = { ...shift, ...changes };
    return shift;
  }

  function recordEvent({ body }: RecordedRequest): Trip {
    const { type } = body as TripEventInput;
    const { openTrip } = shift;
    if (!openTrip) throw new Error(`type=${type} was sent without an open trip`);
    const trip = {
      ...openTrip,
      state: findNextState(openTrip.state, type) ?? openTrip.state,
      version: openTrip.version + 1,
    };
    updateShift({ openTrip: isOpenState(trip.state) ? trip : null });
    return trip;
  }

  return {
    'POST /auth/refresh': buildSession({ role: 'driver' }),
    'GET /shift': () => shift,
    'POST /shift/start': () => updateShift({ status: 'available', shiftStartedAt: new Date().toISOString() }),
    'POST /shift/end': () => updateShift(OFF_SHIFT),
    'POST /shift/issues': ({ body }: RecordedRequest) =>
      updateShift({ issueReason: (body as { reason: string }).reason }),
    'POST /trips/{id}/events': recordEvent,
    'POST /uploads': { fileKey: 'file-key' },
    'POST /pings': { acceptedCount: 1, rejected: [] },
  };
}
