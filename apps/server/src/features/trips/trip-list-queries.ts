import { isFinalState, type TripState } from '@fleet/domain/trip-state';
import { sql } from 'kysely';
import type { Database } from '../../database/database.ts';
import { selectTrips, type TripRow } from './trip-queries.ts';
import type { TripSearch } from './trip-search.ts';

export interface TripFilter {
  ids?: string[];
  states?: TripState[];
  driverId?: string;
  isCurrent?: boolean;
  endedAfter?: string;
  /** Inclusive. */
  minWindowStart?: string;
  /** Exclusive. */
  maxWindowStart?: string;
  hasUnreviewedProof?: boolean;
  search: TripSearch;
  after?: Pick<TripRow, 'windowStart' | 'ref'>;
  limit: number;
}

export function listTripRows(database: Database, orgId: string, filter: TripFilter): Promise<TripRow[]> {
  const { ids, states, driverId, endedAfter, minWindowStart, maxWindowStart, hasUnreviewedProof, after } = filter;
  let query = selectTrips(database, orgId);
  if (ids) query = query.where('id', 'in', ids);
  if (states) query = query.where('state', 'in', states);
  // For `states` the condition is redundant, but it selects the partial index of current trips.
  if (filter.isCurrent || (states && !states.some(isFinalState))) query = query.where('endedAt', 'is', null);
  if (driverId) query = query.where('driverId', '=', driverId);
  if (endedAfter) query = query.where('endedAt', '>', endedAfter);
  if (minWindowStart) query = query.where('windowStart', '>=', minWindowStart);
  if (maxWindowStart) query = query.where('windowStart', '<', maxWindowStart);
  if (hasUnreviewedProof !== undefined) query = query.where('hasUnreviewedProof', '=', hasUnreviewedProof);
  if (filter.search.ref) query = query.where('ref', '=', filter.search.ref);
  for (const pattern of filter.search.patterns) query = query.where('searchText', 'like', pattern);
  if (after) query = query.where(sql<boolean>`(window_start, ref) < (${after.windowStart}, ${after.ref})`);
  return query.orderBy('windowStart', 'desc').orderBy('ref', 'desc').limit(filter.limit).execute();
}

export function listUnreviewedTripRows(database: Database, orgId: string, limit: number): Promise<TripRow[]> {
  return selectTrips(database, orgId)
    .where('hasUnreviewedProof', '=', true)
    .orderBy('hasFlaggedProof', 'desc')
    .orderBy('windowStart', 'desc')
    .orderBy('ref', 'desc')
    .limit(limit)
    .execute();
}
