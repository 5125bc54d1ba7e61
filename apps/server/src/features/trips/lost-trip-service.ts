// A trip is lost to a driver when it is cancelled or reassigned. A driver who is offline keeps working on it.

import type { TripEventType } from '@fleet/domain/trip-state';
import type { Actor } from '../../actor.ts';
import { ApplicationError, createNotFoundError } from '../../application-error.ts';
import type { Transaction } from '../../database/database.ts';
import type { Dependencies } from '../../dependencies.ts';
import { raiseAlert } from '../alerts/alert-service.ts';
import { listDriverOfferOutcomes } from '../dispatch/offer-queries.ts';
import { getDriver, lockDriverRow } from '../drivers/driver-queries.ts';
import { lockTrip, type TripRow } from './trip-queries.ts';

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

export class LostTripError extends ApplicationError {}

export function hasLostTrip(trip: TripRow, driverId: string): boolean {
  return trip.state === 'cancelled' || trip.driverId !== driverId;
}

/** Throws a `LostTripError` with the reason. To a driver who never had an offer, the trip does not exist. */
export async function checkTripNotLost(transaction: Transaction, trip: TripRow, driverId: string): Promise<void> {
  if (!hasLostTrip(trip, driverId)) return;
  const lastOutcome = (await listDriverOfferOutcomes(transaction, trip, driverId)).at(-1);
  if (lastOutcome === undefined) throw createNotFoundError('tripId', trip.id);
  if (trip.driverId === driverId) throw new LostTripError('trip_cancelled', `tripId=${trip.id} is cancelled`);
  const errorCode = lastOutcome === 'expired' ? 'offer_expired' : 'trip_reassigned';
  throw new LostTripError(errorCode, `driverId=${driverId} no longer holds tripId=${trip.id}`);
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

/** Only a pickup or a delivery, by a driver who had accepted the trip, raises an alert. */
export async function raiseRefusedEventAlert(
  dependencies: Dependencies,
  { orgId, userId: driverId }: Actor,
  tripId: string,
  type: TripEventType,
): Promise<void> {
  if (type !== 'picked_up' && type !== 'delivered') return;
  await dependencies.database.transaction().execute(async (transaction) => {
    const trip = await lockTrip(transaction, { orgId, id: tripId });
    const offerOutcomes = await listDriverOfferOutcomes(transaction, trip, driverId);
    if (offerOutcomes.at(-1) !== 'accepted') return;
    // Account deletion takes the same lock, so the alert cannot keep a deleted driver's name.
    await lockDriverRow(transaction, { orgId, driverId });
    await raiseLostTripAlert(dependencies, transaction, trip, driverId, type);
  });
}
