import type { Telemetry } from '@fleet/domain/ping-filter';
import type { PathPoint } from '@fleet/domain/trip-path';
import { sql } from 'kysely';
import type { Database } from '../../database/database.ts';
import { deleteInBatches } from '../../database/delete-in-batches.ts';
import type { DriverKey } from '../drivers/driver-queries.ts';

export interface PingRow extends PathPoint, Telemetry {
  orgId: string;
  driverId: string;
  tripId: string | null;
  accuracyM: number;
  /** `recordedAt`, or the time of receipt when that is earlier. */
  fixAt: string;
}

/**
 * Stores the pings of any number of drivers in one statement and returns those that became a driver's position.
 * Rows are written in key order, so that concurrent batches cannot deadlock.
 */
export async function insertPings(database: Database, pings: PingRow[]): Promise<PingRow[]> {
  const { rows } = await sql<{ indexes: number[] | null }>`
    with received as (
      select distinct on ("driverId", "recordedAt") *
      from rows from (json_to_recordset(${JSON.stringify(pings)}) as (
        "orgId" uuid, "driverId" uuid, "tripId" uuid, lat float8, lng float8, "accuracyM" float8,
        "recordedAt" timestamptz, "fixAt" timestamptz, heading real, "speedKmh" real, battery smallint
      )) with ordinality
      -- Omits a user who was deactivated or deleted after authentication, so that the batch cannot fail.
      -- Only a deletion in progress conflicts with this lock, and waiting for it would delay every organisation.
      where (select true from users where id = "driverId" and active for key share skip locked)
      order by "driverId", "recordedAt"
    ),
    stored as (
      insert into location_pings (org_id, driver_id, recorded_at, lat, lng, accuracy_m, trip_id)
      select "orgId", "driverId", "recordedAt", lat, lng, "accuracyM", (
        select trip_id from trip_offers
        where trip_id = "tripId" and driver_id = "driverId" and (outcome is null or outcome = 'accepted')
        limit 1
      )
      from received
      on conflict do nothing
      returning driver_id as "driverId", recorded_at as "recordedAt"
    ),
    latest as (
      select distinct on ("driverId") * from received join stored using ("driverId", "recordedAt")
      order by "driverId", "recordedAt" desc
    ),
    moved as (
      insert into driver_positions (org_id, driver_id, lat, lng, heading, speed_kmh, battery, fix_at)
      select "orgId", "driverId", lat, lng, heading, "speedKmh", battery, "fixAt" from latest
      on conflict (driver_id) do update
        set (lat, lng, heading, speed_kmh, battery, fix_at) =
          (excluded.lat, excluded.lng, excluded.heading, excluded.speed_kmh, excluded.battery, excluded.fix_at)
        where excluded.fix_at >= driver_positions.fix_at
      returning driver_id
    )
    -- Indexes into the batch are cheaper to parse than the rows.
    select json_agg(ordinality - 1) as indexes from latest where "driverId" in (select driver_id from moved)
  `.execute(database);
  return (rows[0]?.indexes ?? []).flatMap((index) => pings[index] ?? []);
}

export function listTripPoints(
  database: Database,
  orgId: string,
  tripId: string,
  driverId: string,
): Promise<PathPoint[]> {
  return database
    .selectFrom('locationPings')
    .select(['lat', 'lng', 'recordedAt'])
    .where('orgId', '=', orgId)
    .where('tripId', '=', tripId)
    .where('driverId', '=', driverId)
    .orderBy('recordedAt')
    .execute();
}

export async function listAllDriverIds(database: Database): Promise<string[]> {
  const rows = await database.selectFrom('driverStates').select('driverId').execute();
  return rows.map(({ driverId }) => driverId);
}

export async function deletePingsBefore(database: Database, driverIds: string[], cutoff: Date): Promise<void> {
  await database
    .deleteFrom('locationPings')
    .where('driverId', 'in', driverIds)
    .where('recordedAt', '<', cutoff.toISOString())
    .execute();
}

export function deleteDriverPings(database: Database, { orgId, driverId }: DriverKey): Promise<void> {
  const pings = database.selectFrom('locationPings').where('orgId', '=', orgId).where('driverId', '=', driverId);
  return deleteInBatches(database, 'locationPings', pings.orderBy('recordedAt', 'desc'));
}
