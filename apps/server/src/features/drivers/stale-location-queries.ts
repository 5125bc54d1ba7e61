import { STALE_FIX_AGE_MS } from '@fleet/domain/driver-status';
import { addMilliseconds } from '@fleet/domain/time';
import { sql } from 'kysely';
import type { Database } from '../../database/database.ts';
import type { DriverKey } from './driver-queries.ts';

export interface StaleLocationScan {
  scannedAt: string;
  outageEndedAt: string | null;
}

interface StaleDriver extends DriverKey {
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

/** The on-shift drivers of every organisation whose location has become stale since their last alert. */
function selectNewlyStaleDrivers(database: Database, now: Date) {
  const lastSeenAt = sql<string>`greatest(driver_positions.fix_at, driver_states.shift_started_at)`;
  return database
    .selectFrom('driverStates')
    .innerJoin('users', 'users.id', 'driverStates.driverId')
    .leftJoin('driverPositions', 'driverPositions.driverId', 'driverStates.driverId')
    .select(['driverStates.orgId', 'driverStates.driverId', 'users.name', lastSeenAt.as('lastSeenAt')])
    .where('driverStates.shiftStartedAt', 'is not', null)
    .where(lastSeenAt, '<=', addMilliseconds(now, -STALE_FIX_AGE_MS).toISOString())
    .where((eb) => eb.or([eb('staleAlertedAt', 'is', null), eb('staleAlertedAt', '<=', lastSeenAt)]));
}

export function listNewlyStaleDrivers(database: Database, now: Date): Promise<StaleDriver[]> {
  return selectNewlyStaleDrivers(database, now).execute();
}

export function findNewlyStaleDriver(
  database: Database,
  { orgId, driverId }: DriverKey,
  now: Date,
): Promise<StaleDriver | undefined> {
  return selectNewlyStaleDrivers(database, now)
    .where('driverStates.orgId', '=', orgId)
    .where('driverStates.driverId', '=', driverId)
    .executeTakeFirst();
}
