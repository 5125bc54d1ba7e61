import type { Insertable } from 'kysely';
import type { Database } from '../../database/database.ts';
import type { OfferOutcome, TripOffers } from '../../database/generated/tables.d.ts';
import type { TripKey } from '../trips/trip-queries.ts';

export async function insertOffer(database: Database, offer: Insertable<TripOffers>): Promise<void> {
  await database.insertInto('tripOffers').values(offer).execute();
}

export async function closePendingOffer(database: Database, trip: TripKey, outcome: OfferOutcome): Promise<void> {
  await database
    .updateTable('tripOffers')
    .set({ outcome })
    .where('orgId', '=', trip.orgId)
    .where('tripId', '=', trip.id)
    .where('outcome', 'is', null)
    .execute();
}

export async function isOfferPending(database: Database, orgId: string, offerId: string): Promise<boolean> {
  const offer = await database
    .selectFrom('tripOffers')
    .select('outcome')
    .where('orgId', '=', orgId)
    .where('id', '=', offerId)
    .executeTakeFirst();
  return offer?.outcome === null;
}

/** Oldest first. The outcome of a pending offer is null. */
export async function listDriverOfferOutcomes(
  database: Database,
  trip: TripKey,
  driverId: string,
): Promise<(OfferOutcome | null)[]> {
  const offers = await database
    .selectFrom('tripOffers')
    .select('outcome')
    .where('orgId', '=', trip.orgId)
    .where('tripId', '=', trip.id)
    .where('driverId', '=', driverId)
    .orderBy('offeredAt')
    .execute();
  return offers.map(({ outcome }) => outcome);
}
