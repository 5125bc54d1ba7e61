// A trip is lost to a driver when it is cancelled or reassigned. A driver who is offline keeps working on it.

import type { TripEventType } from '@fleet/domain/trip-state';
import { ApplicationError, createNotFoundError } from '../../application-error.ts';
import type { Transaction } from '../../database/database.ts';
import type { Dependencies } from '../../dependencies.ts';
import { raiseAlert } from '../alerts/alert-service.ts';
import { listDriverOfferOutcomes } from '../dispatch/offer-queries.ts';
import { getDriver, lockDriverRow } from '../drivers/driver-queries.ts';
import type { TripRow } from './trip-queries.ts';

/** The proofs and the step of one delivery share a `stage`, and so raise one alert. */
const CONTENT_BY_ACTION = {
  picked_up: { stage: 'pickup', verb: 'picked up', body: 'The goods may be in their vehicle. Contact the driver.' },
  proof: {
    stage: 'delivery',
    verb: 'sent proof for',
    body: 'The goods may already have been delivered. Check the proof.',
  },
  delivered: {
    stage: 'delivery',
    verb: 'delivered',
    body: 'The goods may already have been delivered. Check the proof.',
  },
};

export function hasLostTrip(trip: TripRow, driverId: string): boolean {
  return trip.state === 'cancelled' || trip.driverId !== driverId;
}

/** Tells the managers that the goods of a lost trip have moved. */
export async function raiseLostTripAlert(
  dependencies: Dependencies,
  transaction: Transaction,
  trip: TripRow,
  driverId: string,
  action: keyof typeof CONTENT_BY_ACTION,
): Promise<void> {
  const { orgId } = trip;
  const { stage, verb, body } = CONTENT_BY_ACTION[action];
  const { name: driverName } = await getDriver(transaction, { orgId, driverId });
  await raiseAlert(dependencies, transaction, {
    orgId,
    kind: 'driver_issue',
    refType: 'trip',
    refId: trip.id,
    title: `${driverName} ${verb} ${trip.ref} after it was ${trip.driverId === driverId ? 'cancelled' : 'reassigned'}`,
    body,
    driverId,
    driverName,
    deduplicationKey: `lost-trip:${trip.id}:${driverId}:${stage}`,
  });
}

/**
 * Alerts the managers to a refused pickup or delivery, and returns the error that tells the driver why.
 * To a driver who never had an offer, the trip does not exist.
 */
export async function refuseLostTripEvent(
  dependencies: Dependencies,
  transaction: Transaction,
  trip: TripRow,
  driverId: string,
  type: TripEventType,
): Promise<ApplicationError> {
  const lastOutcome = (await listDriverOfferOutcomes(transaction, trip, driverId)).at(-1);
  if (lastOutcome === undefined) return createNotFoundError('tripId', trip.id);
  if (lastOutcome === 'accepted' && (type === 'picked_up' || type === 'delivered')) {
    // Account deletion takes the same lock, so the alert cannot keep a deleted driver's name.
    await lockDriverRow(transaction, { orgId: trip.orgId, driverId });
    await raiseLostTripAlert(dependencies, transaction, trip, driverId, type);
  }
  if (trip.driverId === driverId) return new ApplicationError('trip_cancelled', `tripId=${trip.id} is cancelled`);
  const errorCode = lastOutcome === 'expired' ? 'offer_expired' : 'trip_reassigned';
  return new ApplicationError(errorCode, `driverId=${driverId} no longer holds tripId=${trip.id}`);
}
