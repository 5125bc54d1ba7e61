import { MAX_PLANNED_TRIP_COUNT } from '@fleet/contract/dispatch-plans';
import type { Trip } from '@fleet/contract/trips';
import { sql } from 'kysely';
import type { Database } from '../../database/database.ts';

export interface PlanTripRow extends Pick<Trip, 'id' | 'ref' | 'state' | 'customerName' | 'pickupLat' | 'pickupLng'> {
  /** The drivers who declined this trip or let its offer expire. */
  previouslyOfferedDriverIds: string[];
}

/** Either the given trips in any state, or the unassigned trips whose window opens by the given time. */
export type PlanTripFilter = { ids: string[] } | { opensBy: Date };

/** Earliest pickup deadline first. */
export function listPlanTrips(database: Database, orgId: string, filter: PlanTripFilter): Promise<PlanTripRow[]> {
  const query = database
    .selectFrom('trips')
    .select(['id', 'ref', 'state', 'customerName', 'pickupLat', 'pickupLng'])
    .select(
      sql<string[]>`array(
        select driver_id from trip_offers where trip_id = trips.id and outcome in ('declined', 'expired')
      )`.as('previouslyOfferedDriverIds'),
    )
    .where('orgId', '=', orgId)
    .orderBy('windowEnd')
    .orderBy('ref')
    .limit(MAX_PLANNED_TRIP_COUNT);

  if ('ids' in filter) return query.where(sql<boolean>`id = any(${filter.ids})`).execute();
  return (
    query
      // Implied by the state, and stated so that the index of unfinished trips applies.
      .where('endedAt', 'is', null)
      .where('state', '=', 'unassigned')
      .where('windowStart', '<=', filter.opensBy.toISOString())
      .execute()
  );
}
