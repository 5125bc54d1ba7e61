import { sql } from 'kysely';
import type { Database } from '../../database/database.ts';
import type { DriverKey } from './driver-queries.ts';

export interface StaleLocationScan {
  scannedAt: string;
  outageEndedAt: string | null;
}

export interface StaleDriver extends DriverKey {
  name: string;
  /** The last fix, or the start of the shift when that is later. */
  lastSeenAt: string;
}

export function findLastScan(database: Database): Promise<StaleLocationScan | undefined> {
  return database.selectFrom('staleLocationScans').select(['scannedAt', 'outageEndedAt']).executeTakeFirst();
}

export async function upsertScan(database: Database, scan: StaleLocationScan): Promise<void> {
  await database
    .insertInto('staleLocationScans')
    .values(scan)
    .onConflict((conflict) => conflict.column('isOnlyRow').doUpdateSet(scan))
    .execute();
}

/** The on-shift drivers of every organisation who were last seen by `cutoff`, and after their last stale alert. */
export function listNewlyStaleDrivers(database: Database, cutoff: Date): Promise<StaleDriver[]> {
  const lastSeenAt = sql<string>`greatest(driver_positions.fix_at, driver_states.shift_started_at)`;
  return database
    .selectFrom('driverStates')
    .innerJoin('users', 'users.id', 'driverStates.driverId')
    .leftJoin('driverPositions', 'driverPositions.driverId', 'driverStates.driverId')
    .select(['driverStates.orgId', 'driverStates.driverId', 'users.name', lastSeenAt.as('lastSeenAt')])
    .where('driverStates.shiftStartedAt', 'is not', null)
    .where(lastSeenAt, '<=', cutoff.toISOString())
    .where((eb) => eb.or([eb('staleAlertedAt', 'is', null), eb('staleAlertedAt', '<=', lastSeenAt)]))
    .execute();
}
