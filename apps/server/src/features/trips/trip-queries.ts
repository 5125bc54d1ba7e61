import type { Trip } from '@fleet/contract/trips';
import { OPEN_TRIP_STATES } from '@fleet/domain/trip-state';
import { chunk } from 'es-toolkit';
import { sql, type Insertable, type SelectQueryBuilder, type Updateable } from 'kysely';
import { createNotFoundError } from '../../application-error.ts';
import type { Database, Transaction } from '../../database/database.ts';
import type { DB, Trips } from '../../database/generated/tables.d.ts';
import type { DriverKey } from '../drivers/driver-queries.ts';

export type TripKey = Pick<TripRow, 'orgId' | 'id'>;
export type TripRow = Required<Trip> & { orgId: string };
export type NewTripRow = Insertable<Trips>;
export type TripChanges = Omit<Updateable<Trips>, keyof TripKey | 'version'>;

// A statement is limited to 65,535 parameters.
const INSERT_CHUNK_SIZE = 1000;

/** Uses subqueries, not joins, so that PostgreSQL evaluates them only for the rows of a page. */
export function selectTrips(database: Database, orgId: string): SelectQueryBuilder<DB, 'trips', TripRow> {
  return database
    .selectFrom('trips')
    .selectAll('trips')
    .select((eb) => [
      eb.selectFrom('users').select('name').whereRef('users.id', '=', 'trips.driverId').as('driverName'),
      eb
        .selectFrom('trips as previous')
        .select('previous.ref')
        .whereRef('previous.id', '=', 'trips.previousTripId')
        .as('previousTripRef'),
      eb
        .selectFrom('tripOffers')
        .select('expiresAt')
        .whereRef('tripOffers.tripId', '=', 'trips.id')
        .where('outcome', 'is', null)
        .as('offerExpiresAt'),
    ])
    .where('trips.orgId', '=', orgId);
}

export function findTrip(database: Database, { orgId, id }: TripKey): Promise<TripRow | undefined> {
  return selectTrips(database, orgId).where('id', '=', id).executeTakeFirst();
}

export async function getTrip(database: Database, tripKey: TripKey): Promise<TripRow> {
  const trip = await findTrip(database, tripKey);
  if (!trip) throw createNotFoundError('tripId', tripKey.id);
  return trip;
}

/** Every change to a trip, its offers, events and proofs holds this lock. Take it before any driver lock. */
export async function lockTripRow(transaction: Transaction, { orgId, id }: TripKey): Promise<void> {
  await transaction
    .selectFrom('trips')
    .select('id')
    .where('orgId', '=', orgId)
    .where('id', '=', id)
    .forNoKeyUpdate()
    .execute();
}

/** Reads in a second statement, whose snapshot includes the changes of the previous lock holder. */
export async function lockTrip(transaction: Transaction, tripKey: TripKey): Promise<TripRow> {
  await lockTripRow(transaction, tripKey);
  return getTrip(transaction, tripKey);
}

export function findOpenTrip(database: Database, { orgId, driverId }: DriverKey): Promise<TripRow | undefined> {
  return selectTrips(database, orgId)
    .where('driverId', '=', driverId)
    .where('state', 'in', OPEN_TRIP_STATES)
    .executeTakeFirst();
}

export function findNextTrip(
  database: Database,
  { orgId, id }: TripKey,
): Promise<Pick<TripRow, 'id' | 'ref'> | undefined> {
  return database
    .selectFrom('trips')
    .select(['id', 'ref'])
    .where('orgId', '=', orgId)
    .where('previousTripId', '=', id)
    .orderBy('createdAt', 'desc')
    .executeTakeFirst();
}

/** Reserves `count` consecutive reference numbers and returns the first. */
export async function reserveTripNumbers(database: Database, orgId: string, count: number): Promise<number> {
  const { lastNumber } = await database
    .insertInto('tripCounters')
    .values({ orgId, lastNumber: count })
    .onConflict((conflict) =>
      conflict.column('orgId').doUpdateSet({ lastNumber: sql`trip_counters.last_number + ${count}` }),
    )
    .returning('lastNumber')
    .executeTakeFirstOrThrow();
  return lastNumber - count + 1;
}

/** Skips the rows whose id exists, and returns the ids of the others. */
export async function insertTripRows(database: Database, rows: NewTripRow[]): Promise<string[]> {
  const insertedIds: string[] = [];
  for (const rowChunk of chunk(rows, INSERT_CHUNK_SIZE)) {
    const insertedRows = await database
      .insertInto('trips')
      .values(rowChunk)
      .onConflict((conflict) => conflict.column('id').doNothing())
      .returning('id')
      .execute();
    insertedIds.push(...insertedRows.map(({ id }) => id));
  }
  return insertedIds;
}

/** Increments the version. */
export async function updateTripRow(database: Database, { orgId, id }: TripKey, changes: TripChanges): Promise<void> {
  await database
    .updateTable('trips')
    .set({ ...changes, version: sql`version + 1` })
    .where('orgId', '=', orgId)
    .where('id', '=', id)
    .execute();
}

export async function deleteTripRow(database: Database, { orgId, id }: TripKey): Promise<void> {
  await database.deleteFrom('trips').where('orgId', '=', orgId).where('id', '=', id).execute();
}
