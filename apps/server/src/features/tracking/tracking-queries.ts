import type { Database } from '../../database/database.ts';
import type { TripKey } from '../trips/trip-queries.ts';

export async function findTrackingToken(database: Database, { orgId, id }: TripKey): Promise<string | undefined> {
  const link = await database
    .selectFrom('trackingLinks')
    .select('token')
    .where('orgId', '=', orgId)
    .where('tripId', '=', id)
    .executeTakeFirst();
  return link?.token;
}

export function findTrackedTripKey(database: Database, token: string): Promise<TripKey | undefined> {
  return database
    .selectFrom('trackingLinks')
    .innerJoin('organisations', 'organisations.id', 'trackingLinks.orgId')
    .select(['orgId', 'tripId as id'])
    .where('token', '=', token)
    .where('organisations.deletedAt', 'is', null)
    .executeTakeFirst();
}

/** Keeps the token that the trip already has. */
export async function insertTrackingLink(database: Database, { orgId, id }: TripKey, token: string): Promise<void> {
  await database
    .insertInto('trackingLinks')
    .values({ orgId, tripId: id, token })
    .onConflict((conflict) => conflict.column('tripId').doNothing())
    .execute();
}

export async function deleteTrackingLink(database: Database, { orgId, id }: TripKey): Promise<void> {
  await database.deleteFrom('trackingLinks').where('orgId', '=', orgId).where('tripId', '=', id).execute();
}

/** The customer's link follows the goods to the trip that continues this one. */
export async function moveTrackingLink(database: Database, { orgId, id }: TripKey, nextTripId: string): Promise<void> {
  await database
    .updateTable('trackingLinks')
    .set({ tripId: nextTripId })
    .where('orgId', '=', orgId)
    .where('tripId', '=', id)
    .execute();
}
