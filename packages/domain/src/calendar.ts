// The only module that reads time zone data. The data of Node, Hermes and PostgreSQL differ,
// so the server and the app both compute local dates here.
import moment from 'moment-timezone/moment-timezone.js';
import { TIME_ZONE_DATA } from '../generated/time-zones.ts';
import type { Instant } from './time.ts';

moment.tz.load(TIME_ZONE_DATA);

/** A calendar date as `YYYY-MM-DD`. */
export type LocalDate = string;

/** Both dates are inclusive. */
export interface DateRange {
  startDate: LocalDate;
  endDate: LocalDate;
}

/** `start` is inclusive and `end` is exclusive. */
export interface InstantRange {
  start: Date;
  end: Date;
}

const LOCAL_DATE_FORMAT = 'YYYY-MM-DD';

/** Requires the IANA spelling. Moment alone also accepts `america_chicago`. */
export function isTimeZone(name: string): boolean {
  return moment.tz.zone(name)?.name === name;
}

export function listTimeZones(): string[] {
  return moment.tz.names();
}

export function getLocalDate(instant: Instant, timeZone: string): LocalDate {
  return formatInstant(instant, timeZone, LOCAL_DATE_FORMAT);
}

/** `pattern` uses Moment's format tokens, for example `HH:mm`. */
export function formatInstant(instant: Instant, timeZone: string, pattern: string): string {
  return moment.tz(new Date(instant), timeZone).format(pattern);
}

/** `pattern` uses Moment's format tokens, for example `D MMM YYYY`. */
export function formatLocalDate(date: LocalDate, pattern: string): string {
  return moment.utc(date).format(pattern);
}

/** `time` is `HH:mm` or `HH:mm:ss`. A time skipped by a daylight saving transition moves forward. */
export function toInstant(date: LocalDate, time: string, timeZone: string): Date {
  return moment.tz(`${date}T${time}`, timeZone).toDate();
}

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return moment.utc(date).add(dayCount, 'days').format(LOCAL_DATE_FORMAT);
}

/** Negative when `endDate` is before `startDate`. */
export function countDaysBetween(startDate: LocalDate, endDate: LocalDate): number {
  return moment.utc(endDate).diff(moment.utc(startDate), 'days');
}

export function listDates({ startDate, endDate }: DateRange): LocalDate[] {
  const dayCount = countDaysBetween(startDate, endDate) + 1;
  return Array.from({ length: dayCount }, (_, index) => addDays(startDate, index));
}

/** The last `dayCount` local dates, including today. */
export function getRecentDateRange(dayCount: number, now: Instant, timeZone: string): DateRange {
  const endDate = getLocalDate(now, timeZone);
  return { startDate: addDays(endDate, 1 - dayCount), endDate };
}

/** From the local midnight that starts `startDate` to the local midnight that ends `endDate`. */
export function toInstantRange({ startDate, endDate }: DateRange, timeZone: string): InstantRange {
  return { start: toInstant(startDate, '00:00', timeZone), end: toInstant(addDays(endDate, 1), '00:00', timeZone) };
}
