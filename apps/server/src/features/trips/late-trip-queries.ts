import { sql, type SelectQueryBuilder } from 'kysely';
import type { Database } from '../../database/database.ts';
import type { DB } from '../../database/generated/tables.d.ts';
import type { TripKey, TripRow } from './trip-queries.ts';

type LateTrip = Pick<TripRow, 'orgId' | 'id' | 'ref' | 'customerName'> & { deduplicationKey: string };

// Contains the deadline, so that a trip whose window was extended can become late again.
const DEDUPLICATION_KEY = sql<string>`'late-trip:' || trips.id || ':' || extract(epoch from trips.window_end)`;

/** The trips of every organisation that missed their pickup deadline and have had no alert since. */
function selectUnreportedLateTrips(database: Database, now: Date): SelectQueryBuilder<DB, 'trips', LateTrip> {
  return database
    .selectFrom('trips')
    .select(['orgId', 'id', 'ref', 'customerName', DEDUPLICATION_KEY.as('deduplicationKey')])
    .where('endedAt', 'is', null)
    .where('pickedUpAt', 'is', null)
    .where('windowEnd', '<', now.toISOString())
    .where('isReportedLate', '=', false);
}

export function listUnreportedLateTrips(database: Database, now: Date): Promise<LateTrip[]> {
  return selectUnreportedLateTrips(database, now).orderBy('windowEnd').execute();
}

export function findUnreportedLateTrip(
  database: Database,
  { orgId, id }: TripKey,
  now: Date,
): Promise<LateTrip | undefined> {
  return selectUnreportedLateTrips(database, now).where('orgId', '=', orgId).where('id', '=', id).executeTakeFirst();
}

export async function markTripReportedLate(database: Database, { orgId, id }: TripKey): Promise<void> {
  await database
    .updateTable('trips')
    .set({ isReportedLate: true })
    .where('orgId', '=', orgId)
    .where('id', '=', id)
    .execute();
}
