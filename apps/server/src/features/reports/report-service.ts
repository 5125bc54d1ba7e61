import type { CustomerReport, DriverReport, SummaryReport } from '@fleet/contract/reports';
import { listDates, toInstant, toInstantRange, type DateRange, type LocalDate } from '@fleet/domain/calendar';
import { getRevenue, sumTripTotals, type TripTotals } from '@fleet/domain/performance';
import type { Actor } from '../../actor.ts';
import type { Database } from '../../database/database.ts';
import type { Dependencies } from '../../dependencies.ts';
import { getOrganisation } from '../organisations/organisation-queries.ts';
import { listTotalsByCustomer, listTotalsByDay, listTotalsByDriver, type ReportScope } from './report-queries.ts';

const MAX_LISTED_CUSTOMER_COUNT = 500;

export interface ReportPeriod extends ReportScope, DateRange {
  timeZone: string;
  currency: string;
}

export async function getReportPeriod(
  database: Database,
  orgId: string,
  { startDate, endDate }: DateRange,
): Promise<ReportPeriod> {
  const { timeZone, currency } = await getOrganisation(database, orgId);
  return { orgId, timeZone, currency, startDate, endDate, ...toInstantRange({ startDate, endDate }, timeZone) };
}

/** One item for every date of `period`, including dates without trips. */
export async function listDailyTotals(
  database: Database,
  period: ReportPeriod,
): Promise<(TripTotals & { date: LocalDate })[]> {
  const dates = listDates(period);
  const dayStarts = dates.map((date) => toInstant(date, '00:00', period.timeZone));
  const rows = await listTotalsByDay(database, period, dayStarts);
  const totalsByDayIndex = new Map(rows.map((row) => [row.dayIndex, row]));
  return dates.map((date, dayIndex) => ({ date, ...(totalsByDayIndex.get(dayIndex) ?? sumTripTotals([])) }));
}

export async function getSummaryReport(
  { database }: Dependencies,
  actor: Actor,
  range: DateRange,
): Promise<SummaryReport> {
  const days = await listDailyTotals(database, await getReportPeriod(database, actor.orgId, range));
  return { ...getRevenue(sumTripTotals(days)), days: days.map((day) => ({ date: day.date, ...getRevenue(day) })) };
}

export async function getDriverReport(
  { database }: Dependencies,
  actor: Actor,
  range: DateRange,
): Promise<DriverReport> {
  const rows = await listTotalsByDriver(database, await getReportPeriod(database, actor.orgId, range));
  return {
    items: rows.map((row) => ({ driverId: row.driverId, name: row.name, active: row.active, ...getRevenue(row) })),
  };
}

export async function getCustomerReport(
  { database }: Dependencies,
  actor: Actor,
  range: DateRange,
): Promise<CustomerReport> {
  const period = await getReportPeriod(database, actor.orgId, range);
  const rows = await listTotalsByCustomer(database, period, MAX_LISTED_CUSTOMER_COUNT);
  return {
    items: rows.map((row) => ({ name: row.name, ...getRevenue(row) })),
    customerCount: rows[0]?.customerCount ?? 0,
  };
}
