import type { InstantRange } from '@fleet/domain/calendar';
import type { TripTotals } from '@fleet/domain/performance';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { Database } from '../../database/database.ts';
import type { DB } from '../../database/generated/tables.d.ts';

export interface ReportScope extends InstantRange {
  orgId: string;
  driverId?: string;
}

/** Holds for a delivered trip that met its deadline. */
export const IS_ON_TIME = sql<boolean>`delivered_at <= coalesce(deliver_by, window_end)`;

const TOTAL_COLUMNS = [
  sql<number>`count(*) filter (where state = 'delivered')`.as('tripCount'),
  sql<number>`count(*) filter (where ${IS_ON_TIME})`.as('onTimeCount'),
  sql<number>`count(*) filter (where state = 'failed')`.as('failedCount'),
  sql<number>`coalesce(extract(epoch from sum(delivered_at - picked_up_at)), 0)`.as('deliverySeconds'),
  sql<number>`coalesce(sum(fee_minor) filter (where state = 'delivered'), 0)`.as('feeMinor'),
  sql<number>`coalesce(sum(driver_pay_minor) filter (where state = 'delivered'), 0)`.as('earningsMinor'),
] as const;

/** A trip belongs to the period in which it ended. For a delivered trip, `endedAt` equals `deliveredAt`. */
export function selectEndedTrips(
  database: Database,
  { orgId, driverId, start, end }: ReportScope,
): SelectQueryBuilder<DB, 'trips', object> {
  const query = database
    .selectFrom('trips')
    .where('trips.orgId', '=', orgId)
    .where('trips.endedAt', '>=', start.toISOString())
    .where('trips.endedAt', '<', end.toISOString());
  return driverId === undefined ? query : query.where('trips.driverId', '=', driverId);
}

function selectTotals(database: Database, scope: ReportScope): SelectQueryBuilder<DB, 'trips', TripTotals> {
  return selectEndedTrips(database, scope).where('state', 'in', ['delivered', 'failed']).select(TOTAL_COLUMNS);
}

/** `dayStarts` is ascending. `dayIndex` is an index into it, and a day without trips has no row. */
export function listTotalsByDay(
  database: Database,
  scope: ReportScope,
  dayStarts: Date[],
): Promise<(TripTotals & { dayIndex: number })[]> {
  const thresholds = dayStarts.map((dayStart) => dayStart.toISOString());
  return selectTotals(database, scope)
    .select(sql<number>`width_bucket(ended_at, ${thresholds}::timestamptz[]) - 1`.as('dayIndex'))
    .groupBy('dayIndex')
    .execute();
}

/** Ordered by name. Includes deactivated drivers and deleted accounts. */
export function listTotalsByDriver(
  database: Database,
  scope: ReportScope,
): Promise<(TripTotals & { driverId: string; name: string; email: string | null; active: boolean })[]> {
  return database
    .selectFrom(selectTotals(database, scope).select('driverId').groupBy('driverId').as('totals'))
    .innerJoin('users', 'users.id', 'totals.driverId')
    .selectAll('totals')
    .select(['users.name', 'users.email', 'users.active'])
    .$narrowType<{ driverId: string }>()
    .orderBy('users.name')
    .execute();
}

/** The `limit` customers with the highest fees. Names that differ only in letter case are one customer. */
export function listTotalsByCustomer(
  database: Database,
  scope: ReportScope,
  limit: number,
): Promise<(TripTotals & { name: string; customerCount: number })[]> {
  return selectTotals(database, scope)
    .select([sql<string>`min(customer_name collate "C")`.as('name'), sql<number>`count(*) over ()`.as('customerCount')])
    .groupBy(sql`lower(customer_name) collate "C"`)
    .orderBy('feeMinor', 'desc')
    .orderBy('name')
    .limit(limit)
    .execute();
}
