import { isFinalState, type TripState } from '@fleet/domain/trip-state';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { Database } from '../../database/database.ts';
import type { DB } from '../../database/generated/tables.d.ts';
import { selectTrips, type TripRow } from './trip-queries.ts';
import type { TripSearch } from './trip-search.ts';

// With a million trips, this scan costs about as much as reading every match of a word that is too rare for it.
const SCANNED_TRIP_COUNT = 10_000;
// The longest prefix that `list_word_prefixes` puts in the search index.
const MAX_INDEXED_PREFIX_LENGTH = 6;

type TripQuery = SelectQueryBuilder<DB, 'trips', TripRow>;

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

/** Applies every filter except the search words and the limit. */
function selectFilteredTrips(database: Database, orgId: string, filter: TripFilter): TripQuery {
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
  if (after) query = query.where(sql<boolean>`(window_start, ref) < (${after.windowStart}, ${after.ref})`);
  return query;
}

function selectLatest(query: TripQuery, limit: number): TripQuery {
  return query.orderBy('windowStart', 'desc').orderBy('ref', 'desc').limit(limit);
}

/** Up to `limit` ids of the latest rows of `source` that contain `words`. */
async function listMatchingIds(
  database: Database,
  source: TripQuery,
  words: string[],
  limit: number,
): Promise<string[]> {
  const patterns = words.map((word) => `% ${word}%`);
  // `offset 0` makes PostgreSQL plan the subquery on its own.
  const { rows } = await sql<{ id: string }>`
    select id from ${source.clearSelect().select(['id', 'windowStart', 'ref', 'searchText']).offset(0)} as source
    where search_text like all(${patterns})
    order by window_start desc, ref desc
    limit ${limit}`.execute(database);
  return rows.map(({ id }) => id);
}

/**
 * Frequent words fill the page from the latest trips, and for other words the index returns few rows.
 * Left to choose, the planner scans the whole history for frequent words that never occur together.
 */
async function searchTripIds(database: Database, query: TripQuery, words: string[], limit: number): Promise<string[]> {
  const latestIds = await listMatchingIds(database, selectLatest(query, SCANNED_TRIP_COUNT), words, limit);
  if (latestIds.length === limit) return latestIds;
  const prefixes = words.map((word) => word.slice(0, MAX_INDEXED_PREFIX_LENGTH));
  const indexedTrips = query.where(sql<boolean>`list_word_prefixes(search_text) @> ${prefixes}`);
  return listMatchingIds(database, indexedTrips, words, limit);
}

/** Latest pickup window first. */
export async function listTripRows(database: Database, orgId: string, filter: TripFilter): Promise<TripRow[]> {
  const { search, endedAfter, limit } = filter;
  const query = selectFilteredTrips(database, orgId, filter);
  if (search.words.length === 0 && !endedAfter) return selectLatest(query, limit).execute();
  // Recent trips are selected first and then sorted. In index order, their last page would scan the whole history.
  const ids = endedAfter
    ? await listMatchingIds(database, query, search.words, limit)
    : await searchTripIds(database, query, search.words, limit);
  // Filters again, because a trip can change between the statements.
  return selectLatest(query.where(sql<boolean>`id = any(${ids})`), limit).execute();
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
