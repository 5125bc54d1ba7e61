import { createTextSchema, timestampSchema, type Page } from '@fleet/contract/common';
import type { ReviewQueue, Trip, TripListQuery } from '@fleet/contract/trips';
import { addDays, toInstant } from '@fleet/domain/calendar';
import { addMilliseconds, DAY_MS } from '@fleet/domain/time';
import { z } from 'zod';
import type { Actor } from '../../actor.ts';
import type { Database } from '../../database/database.ts';
import { parseCursor, toPage } from '../../database/pagination.ts';
import type { Dependencies } from '../../dependencies.ts';
import { getOrganisation } from '../organisations/organisation-queries.ts';
import { listTripRows, listUnreviewedTripRows, type TripFilter } from './trip-list-queries.ts';
import { parseTripSearch } from './trip-search.ts';
import { redactTrip } from './trip-visibility.ts';

const REVIEW_QUEUE_LIMIT = 200;

const sortKeySchema = z.object({ windowStart: timestampSchema, ref: createTextSchema(20) });

async function getWindowStartBounds(
  database: Database,
  orgId: string,
  { startDate, endDate }: TripListQuery,
): Promise<Pick<TripFilter, 'minWindowStart' | 'maxWindowStart'>> {
  if (!startDate && !endDate) return {};
  const { timeZone } = await getOrganisation(database, orgId);
  return {
    minWindowStart: startDate && toInstant(startDate, '00:00', timeZone).toISOString(),
    maxWindowStart: endDate && toInstant(addDays(endDate, 1), '00:00', timeZone).toISOString(),
  };
}

export async function listTrips(
  { database, clock }: Dependencies,
  actor: Actor,
  query: TripListQuery,
): Promise<Page<Trip>> {
  const { scope, cursor, limit } = query;
  const rows = await listTripRows(database, actor.orgId, {
    ids: query.ids,
    states: query.states,
    driverId: actor.role === 'driver' ? actor.userId : query.driverId,
    isCurrent: scope === 'current',
    endedAfter: scope === 'recent' ? addMilliseconds(clock.now(), -DAY_MS).toISOString() : undefined,
    ...(await getWindowStartBounds(database, actor.orgId, query)),
    hasUnreviewedProof: query.hasUnreviewedProof,
    search: parseTripSearch(query.search ?? ''),
    after: parseCursor(cursor, sortKeySchema),
    limit: limit + 1,
  });
  const trips = rows.map((trip) => redactTrip(actor, trip));
  return toPage(trips, limit, ({ windowStart, ref }) => ({ windowStart, ref }));
}

export async function getReviewQueue({ database }: Dependencies, actor: Actor): Promise<ReviewQueue> {
  const rows = await listUnreviewedTripRows(database, actor.orgId, REVIEW_QUEUE_LIMIT + 1);
  return { items: rows.slice(0, REVIEW_QUEUE_LIMIT), hasMore: rows.length > REVIEW_QUEUE_LIMIT };
}
