import { idSchema, timestampSchema, type Page } from '@fleet/contract/common';
import type { DriverPerformance, Earning, EarningsQuery } from '@fleet/contract/reports';
import type { DateRange } from '@fleet/domain/calendar';
import { getDistanceM } from '@fleet/domain/geo';
import { getPerformance, sumTripTotals } from '@fleet/domain/performance';
import { getStopCoordinates } from '@fleet/domain/trip-stops';
import { z } from 'zod';
import type { Actor } from '../../actor.ts';
import { createNotFoundError } from '../../application-error.ts';
import type { Database } from '../../database/database.ts';
import { parseCursor, toPage } from '../../database/pagination.ts';
import type { Dependencies } from '../../dependencies.ts';
import { getDriver } from '../drivers/driver-queries.ts';
import { listEndedTrips, type EndedTrip } from './ended-trip-queries.ts';
import { getReportPeriod, listDailyTotals, type ReportPeriod } from './report-service.ts';

const earningKeySchema = z.object({ exactEndedAt: timestampSchema.regex(/\+00:00$/), id: idSchema });

/** A driver may ask only about themselves. */
async function getDriverPeriod(
  database: Database,
  actor: Actor,
  driverId: string,
  range: DateRange,
): Promise<ReportPeriod> {
  if (actor.role === 'driver' && actor.userId !== driverId) {
    throw createNotFoundError('driverId', driverId);
  }
  await getDriver(database, { orgId: actor.orgId, driverId });
  return { ...(await getReportPeriod(database, actor.orgId, range)), driverId };
}

export async function getDriverPerformance(
  { database }: Dependencies,
  actor: Actor,
  driverId: string,
  range: DateRange,
): Promise<DriverPerformance> {
  const days = await listDailyTotals(database, await getDriverPeriod(database, actor, driverId, range));
  return {
    ...getPerformance(sumTripTotals(days)),
    days: days.map((day) => ({ date: day.date, ...getPerformance(day) })),
  };
}

function toEarning(trip: EndedTrip): Earning {
  const { id, ref, customerName, endedAt, driverPayMinor } = trip;
  const distanceM = getDistanceM(getStopCoordinates(trip, 'pickup'), getStopCoordinates(trip, 'dropoff'));
  return { tripId: id, ref, customerName, deliveredAt: endedAt, distanceKm: distanceM / 1000, driverPayMinor };
}

export async function listDriverEarnings(
  { database }: Dependencies,
  actor: Actor,
  driverId: string,
  query: EarningsQuery,
): Promise<Page<Earning>> {
  const period = await getDriverPeriod(database, actor, driverId, query);
  const before = parseCursor(query.cursor, earningKeySchema);
  const trips = await listEndedTrips(database, period, { state: 'delivered', before, limit: query.limit + 1 });
  const { items, nextCursor } = toPage(trips, query.limit, ({ exactEndedAt, id }) => ({ exactEndedAt, id }));
  return { items: items.map(toEarning), nextCursor };
}
