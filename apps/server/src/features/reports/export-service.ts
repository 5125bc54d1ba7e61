import { Readable } from 'node:stream';
import { formatInstant, type DateRange } from '@fleet/domain/calendar';
import { formatDecimalAmount } from '@fleet/domain/money';
import { stringify } from 'csv-stringify';
import { capitalize } from 'es-toolkit';
import type { Actor } from '../../actor.ts';
import type { Database } from '../../database/database.ts';
import type { Dependencies } from '../../dependencies.ts';
import { listEndedTrips, type EndedTrip } from './ended-trip-queries.ts';
import { listTotalsByDriver } from './report-queries.ts';
import { getReportPeriod, type ReportPeriod } from './report-service.ts';

const BATCH_SIZE = 1000;

type CsvRecord = (string | number | null)[];

const PAY_COLUMNS = ['Driver', 'E-mail', 'From', 'To', 'Delivered', 'On time', 'Failed', 'Pay', 'Currency'];
const TRIP_COLUMNS = [
  'Reference',
  'Outcome',
  'Customer',
  'Pickup',
  'Drop-off',
  'Driver',
  'Vehicle',
  'Picked up',
  'Ended',
  'On time',
  'Fee',
  'Driver pay',
  'Currency',
];

/** The byte order mark makes spreadsheets read UTF-8, and `escape_formulas` keeps users' text from running as a formula. */
function toCsvStream(columns: string[], records: Iterable<CsvRecord> | AsyncIterable<CsvRecord>): Readable {
  return Readable.from(records).compose(
    stringify({
      header: true,
      columns,
      bom: true,
      escape_formulas: true,
      record_delimiter: 'windows',
      quoted_match: /[\r\n;\t]/,
    }),
  );
}

export async function exportPay({ database }: Dependencies, actor: Actor, range: DateRange): Promise<Readable> {
  const period = await getReportPeriod(database, actor.orgId, range);
  const drivers = await listTotalsByDriver(database, period);
  const records = drivers.map((driver) => [
    driver.name,
    driver.email,
    period.startDate,
    period.endDate,
    driver.tripCount,
    driver.onTimeCount,
    driver.failedCount,
    formatDecimalAmount(driver.earningsMinor, period.currency),
    period.currency,
  ]);
  return toCsvStream(PAY_COLUMNS, records);
}

/** Only a delivered trip has amounts, so that the columns add up to the report's totals. */
function toTripRecord(trip: EndedTrip, { timeZone, currency }: ReportPeriod): CsvRecord {
  const formatTime = (instant: string): string => formatInstant(instant, timeZone, 'YYYY-MM-DD HH:mm');
  const deliveryCells = [
    trip.isOnTime ? 'Yes' : 'No',
    formatDecimalAmount(trip.feeMinor, currency),
    formatDecimalAmount(trip.driverPayMinor, currency),
    currency,
  ];
  return [
    trip.ref,
    capitalize(trip.state),
    trip.customerName,
    trip.pickupAddress,
    trip.dropoffAddress,
    trip.driverName,
    trip.plate,
    trip.pickedUpAt && formatTime(trip.pickedUpAt),
    formatTime(trip.endedAt),
    ...deliveryCells.map((cell) => (trip.state === 'delivered' ? cell : null)),
  ];
}

/** Reads one batch per query, so a slow download holds no database connection. */
async function* generateTripRecords(database: Database, period: ReportPeriod): AsyncGenerator<CsvRecord> {
  let trips: EndedTrip[] = [];
  do {
    trips = await listEndedTrips(database, period, { before: trips.at(-1), limit: BATCH_SIZE });
    yield* trips.map((trip) => toTripRecord(trip, period));
  } while (trips.length === BATCH_SIZE);
}

export async function exportTrips({ database }: Dependencies, actor: Actor, range: DateRange): Promise<Readable> {
  const period = await getReportPeriod(database, actor.orgId, range);
  return toCsvStream(TRIP_COLUMNS, generateTripRecords(database, period));
}
