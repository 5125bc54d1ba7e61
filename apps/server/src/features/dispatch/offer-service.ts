import { randomUUID } from 'node:crypto';
import { addMilliseconds, MINUTE_MS } from '@fleet/domain/time';
import { OFFER_TIMEOUT_MS } from '@fleet/domain/trip-state';
import { z } from 'zod';
import type { Transaction } from '../../database/database.ts';
import type { Dependencies } from '../../dependencies.ts';
import { enqueueJob, type Queue } from '../../jobs/job-queue.ts';
import { takeTripFromDriver } from '../trips/driver-trip-service.ts';
import { notifyTripDriver } from '../trips/trip-notification-service.ts';
import { getTrip, lockTripRow, type TripRow } from '../trips/trip-queries.ts';
import { applyTransition } from '../trips/trip-transition-service.ts';
import { insertOffer, isOfferPending } from './offer-queries.ts';

interface Assignment {
  actorId: string;
  driverId: string;
  isAutoDispatch: boolean;
}

const offerKeySchema = z.object({ orgId: z.string(), tripId: z.string(), offerId: z.string() });
type OfferKey = z.infer<typeof offerKeySchema>;

export const EXPIRE_OFFER_QUEUE: Queue<OfferKey> = { name: 'expire-offer', payloadSchema: offerKeySchema };

/** The caller holds the locks of the trip and the driver, and has checked the driver's eligibility. */
export async function offerTrip(
  dependencies: Dependencies,
  transaction: Transaction,
  trip: TripRow,
  { driverId, ...origin }: Assignment,
): Promise<void> {
  const { orgId, id: tripId } = trip;
  const offerId = randomUUID();
  const offeredAt = dependencies.clock.now().toISOString();
  const deadline = addMilliseconds(offeredAt, OFFER_TIMEOUT_MS);
  const expiresAt = deadline.toISOString();
  const type = trip.state === 'unassigned' ? 'assigned' : 'reassigned';

  await applyTransition(transaction, trip, { ...origin, type, at: offeredAt }, { driverId, vehicleId: null });
  await insertOffer(transaction, { id: offerId, orgId, tripId, driverId, offeredAt, expiresAt });
  const offerKey = { orgId, tripId, offerId };
  await enqueueJob(dependencies.jobQueue, transaction, EXPIRE_OFFER_QUEUE, offerKey, { startAfter: deadline });
  const body = `Accept ${trip.ref} within ${OFFER_TIMEOUT_MS / MINUTE_MS} minutes.`;
  const message = { title: 'New trip offer', body, offerExpiresAt: expiresAt };
  await notifyTripDriver(dependencies, transaction, { ...trip, driverId }, message);
}

/** Does nothing once this offer has an outcome, so it never affects a later offer of the same trip. */
export function expireOffer(dependencies: Dependencies, { orgId, tripId, offerId }: OfferKey): Promise<void> {
  const tripKey = { orgId, id: tripId };
  return dependencies.database.transaction().execute(async (transaction) => {
    await lockTripRow(transaction, tripKey);
    if (!(await isOfferPending(transaction, orgId, offerId))) return;
    await takeTripFromDriver(dependencies, transaction, await getTrip(transaction, tripKey), { type: 'offer_expired' });
  });
}
