import type { TripState } from '@fleet/domain/trip-state';
import { sql } from 'kysely';
import type { Database } from '../../database/database.ts';
import { IS_ON_TIME, selectEndedTrips, type ReportScope } from './report-queries.ts';

interface EndedTripKey {
  /** Has microseconds, which a `Date` would drop. */
  exactEndedAt: string;
  id: string;
}

export interface EndedTrip extends EndedTripKey {
  ref: string;
  state: TripState;
  customerName: string;
  pickupAddress: string;
  pickupLat: number;
  pickupLng: number;
  dropoffAddress: string;
  dropoffLat: number;
  dropoffLng: number;
  driverName: string | null;
  plate: string | null;
  pickedUpAt: string | null;
  endedAt: string;
  isOnTime: boolean | null;
  feeMinor: number;
  driverPayMinor: number;
}

interface EndedTripFilter {
  state?: TripState;
  before: EndedTripKey | undefined;
  limit: number;
}

/** Newest first. */
export function listEndedTrips(
  database: Database,
  scope: ReportScope,
  { state, before, limit }: EndedTripFilter,
): Promise<EndedTrip[]> {
  let query = selectEndedTrips(database, scope);
  if (state) query = query.where('state', '=', state);
  if (before) query = query.where(sql<boolean>`(ended_at, trips.id) < (${before.exactEndedAt}, ${before.id})`);

  return query
    .leftJoin('users', 'users.id', 'trips.driverId')
    .leftJoin('vehicles', 'vehicles.id', 'trips.vehicleId')
    .select(['trips.id', 'ref', 'state', 'customerName', 'pickedUpAt', 'endedAt', 'feeMinor', 'driverPayMinor'])
    .select(['pickupAddress', 'pickupLat', 'pickupLng', 'dropoffAddress', 'dropoffLat', 'dropoffLng'])
    .select(['users.name as driverName', 'vehicles.plate', IS_ON_TIME.as('isOnTime')])
    .select(sql<string>`to_json(ended_at)`.as('exactEndedAt'))
    .$narrowType<{ endedAt: string }>()
    .orderBy('endedAt', 'desc')
    .orderBy('trips.id', 'desc')
    .limit(limit)
    .execute();
}
