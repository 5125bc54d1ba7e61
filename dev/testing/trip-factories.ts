import { randomUUID } from 'node:crypto';
import type { TripFields } from '@fleet/contract/trips';
import { addMilliseconds, HOUR_MS, MINUTE_MS, type Instant } from '@fleet/domain/time';
import { isFinalState, OFFER_TIMEOUT_MS, OPEN_TRIP_STATES, type TripState } from '@fleet/domain/trip-state';
import type { Actor } from '@fleet/server/actor';
import { insertOffer } from '@fleet/server/features/dispatch/offer-queries';
import { buildNewTripRow } from '@fleet/server/features/trips/trip-columns';
import { insertTripEvents, type NewTripEvent } from '@fleet/server/features/trips/trip-event-queries';
import {
  getTrip,
  insertTripRows,
  reserveTripNumbers,
  type NewTripRow,
  type TripRow,
} from '@fleet/server/features/trips/trip-queries';
import { KNOWN_ADDRESSES } from '../fakes/fake-geocoder.ts';
import type { FactoryDependencies } from './user-factories.ts';

export interface TripOptions extends Partial<NewTripRow> {
  /** Required for every state except `unassigned` and `cancelled`. */
  driver?: Actor;
}

const STEP_DURATION_MS = 4 * MINUTE_MS;

/** A valid body for `POST /trips`. The window opens at `now` and lasts an hour. */
export function buildTripFields(
  overrides: Partial<TripFields> = {},
  now: Instant = '2027-01-11T13:00:00Z',
): TripFields {
  const { pickup, dropoff } = KNOWN_ADDRESSES;
  const windowStart =
    overrides.windowStart ?? (overrides.windowEnd ? addMilliseconds(overrides.windowEnd, -HOUR_MS) : now);
  return {
    pickupAddress: pickup.label,
    pickupLat: pickup.lat,
    pickupLng: pickup.lng,
    dropoffAddress: dropoff.label,
    dropoffLat: dropoff.lat,
    dropoffLng: dropoff.lng,
    windowStart: new Date(windowStart).toISOString(),
    windowEnd: addMilliseconds(windowStart, HOUR_MS).toISOString(),
    customerName: 'Farmacia del Centro',
    customerPhone: '+598 99 123 456',
    proofRequired: 'photo',
    feeMinor: 42_000,
    driverPayMinor: 25_000,
    ...overrides,
  };
}

/** The event types that lead to `state`. A failed or cancelled trip ends after acceptance. */
function listEventTypes(state: TripState, hasDriver: boolean): NewTripEvent['type'][] {
  if (state === 'unassigned') return ['created'];
  if (state === 'cancelled' && !hasDriver) return ['created', 'cancelled'];
  if (!hasDriver) throw new Error(`a trip with state=${state} needs a driver`);
  if (state === 'failed' || state === 'cancelled') return ['created', 'assigned', 'accepted', state];
  const steps = [...OPEN_TRIP_STATES, 'delivered'] as const;
  return ['created', ...steps.slice(0, steps.indexOf(state) + 1)];
}

/**
 * Inserts a trip in any state, with its offer and its events 4 minutes apart. The last event is at `deliveredAt` or
 * `endedAt`, by default now. Enqueues no job: to test the offer timeout, dispatch through the API.
 */
export async function createTrip(
  { database, clock }: FactoryDependencies,
  manager: Actor,
  { driver, state = 'unassigned', id = randomUUID(), ...columns }: TripOptions = {},
): Promise<TripRow> {
  const { orgId } = manager;
  const driverId = driver?.userId ?? null;
  const lastEventAt = columns.deliveredAt ?? columns.endedAt ?? clock.now().toISOString();
  const events = listEventTypes(state, driverId !== null).map((type, index, types) => ({
    orgId,
    tripId: id,
    type,
    actorId: ['created', 'assigned', 'cancelled'].includes(type) ? manager.userId : driverId,
    driverId: type === 'created' ? null : driverId,
    note: type === 'failed' ? 'Nobody at the address' : null,
    at: addMilliseconds(lastEventAt, (index + 1 - types.length) * STEP_DURATION_MS).toISOString(),
  }));
  const findTime = (type: string): string | undefined => events.find((event) => event.type === type)?.at;

  const origin = { orgId, createdBy: manager.userId, createdAt: findTime('created') ?? lastEventAt };
  const fields = { ...buildTripFields(columns, lastEventAt), id };
  const row = buildNewTripRow(fields, await reserveTripNumbers(database, orgId, 1), origin);
  const times = {
    pickedUpAt: findTime('picked_up'),
    deliveredAt: findTime('delivered'),
    endedAt: isFinalState(state) ? lastEventAt : null,
  };
  await insertTripRows(database, [{ ...row, state, driverId, ...times, ...columns }]);
  await insertTripEvents(database, events);

  const offeredAt = findTime('assigned');
  if (driverId && offeredAt) {
    const expiresAt = addMilliseconds(offeredAt, OFFER_TIMEOUT_MS).toISOString();
    const outcome = state === 'assigned' ? null : 'accepted';
    await insertOffer(database, { orgId, tripId: id, driverId, offeredAt, expiresAt, outcome });
  }
  return getTrip(database, { orgId, id });
}
