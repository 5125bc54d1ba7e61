import { randomUUID } from 'node:crypto';
import type { TripFields } from '@fleet/contract/trips';
import type { Coordinates } from '@fleet/domain/geo';
import { addMilliseconds, getElapsedMs, MINUTE_MS } from '@fleet/domain/time';
import { pick } from 'es-toolkit';
import type { Actor } from '../../actor.ts';
import type { Transaction } from '../../database/database.ts';
import type { Dependencies } from '../../dependencies.ts';
import { moveTrackingLink } from '../tracking/tracking-queries.ts';
import { getTrip, type TripRow } from '../trips/trip-queries.ts';
import { insertUnassignedTrips } from '../trips/trip-service.ts';
import { applyTransition } from '../trips/trip-transition-service.ts';
import { getGoodsPosition } from './candidate-service.ts';

const HANDOVER_WINDOW_MS = 30 * MINUTE_MS;

function buildHandoverFields(trip: TripRow, handoverPoint: Coordinates, now: Date): TripFields {
  return {
    ...pick(trip, ['dropoffAddress', 'dropoffLat', 'dropoffLng', 'customerName', 'customerPhone', 'notes']),
    ...pick(trip, ['proofRequired', 'feeMinor', 'driverPayMinor']),
    pickupAddress: `Handover point of ${trip.ref}`,
    pickupLat: handoverPoint.lat,
    pickupLng: handoverPoint.lng,
    windowStart: now.toISOString(),
    windowEnd: addMilliseconds(now, HANDOVER_WINDOW_MS).toISOString(),
    deliverBy: trip.deliverBy && getElapsedMs(now, trip.deliverBy) > 0 ? trip.deliverBy : null,
  };
}

/** Cancels `trip`, whose goods are in its driver's vehicle, and returns a linked trip that collects them there. */
export async function createHandoverTrip(
  dependencies: Dependencies,
  transaction: Transaction,
  actor: Actor,
  trip: TripRow,
): Promise<TripRow> {
  const now = dependencies.clock.now();
  const id = randomUUID();
  const fields = buildHandoverFields(trip, await getGoodsPosition(transaction, trip), now);
  await insertUnassignedTrips(dependencies, transaction, actor, [{ ...fields, id, previousTripId: trip.id }]);
  await moveTrackingLink(transaction, trip, id);

  const note = 'Reassigned after pickup';
  await applyTransition(transaction, trip, { type: 'cancelled', actorId: actor.userId, note, at: now.toISOString() });
  return getTrip(transaction, { orgId: trip.orgId, id });
}
