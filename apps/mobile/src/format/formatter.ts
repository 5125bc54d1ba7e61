import type { Organisation } from '@fleet/contract/organisations';
import {
  countDaysBetween,
  formatInstant,
  formatLocalDate,
  getLocalDate,
  type DateRange,
  type LocalDate,
} from '@fleet/domain/calendar';
import { formatDistance, formatSpeed } from '@fleet/domain/distance-format';
import { formatMoney } from '@fleet/domain/money';
import type { Instant } from '@fleet/domain/time';

/** Formats values in the organisation's time zone, currency and distance unit. */
export interface Formatter {
  today: LocalDate;
  /** `10:31`. */
  formatTime: (instant: Instant) => string;
  /** `10:31` today, otherwise `Yesterday 10:31` or `8 Jan 10:31`. */
  formatDateTime: (instant: Instant) => string;
  /** `10:00–10:35`, with the day in front when it is not today. */
  formatTimeRange: (start: Instant, end: Instant) => string;
  /** `8 Jan`, with the year when it is not the current one. */
  formatDate: (date: LocalDate) => string;
  /** `Today`, `Yesterday`, `Tomorrow` or the date. */
  formatDay: (date: LocalDate) => string;
  /** `6–12 Jan` or `28 Dec 2026 – 3 Jan 2027`. */
  formatDateRange: (range: DateRange) => string;
  /** `120 m`, `3.3 km` or `2.1 mi`. */
  formatDistance: (distanceM: number) => string;
  formatSpeed: (speedKmh: number) => string;
  formatMoney: (amountMinor: number) => string;
}

const DAY_NAME_BY_OFFSET: Partial<Record<number, string>> = { [-1]: 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

export function createFormatter(
  { timeZone, currency, distanceUnit }: Pick<Organisation, 'timeZone' | 'currency' | 'distanceUnit'>,
  today: LocalDate,
): Formatter {
  function formatTime(instant: Instant): string {
    return formatInstant(instant, timeZone, 'HH:mm');
  }

  function formatDate(date: LocalDate): string {
    const isCurrentYear = formatLocalDate(date, 'YYYY') === formatLocalDate(today, 'YYYY');
    return formatLocalDate(date, isCurrentYear ? 'D MMM' : 'D MMM YYYY');
  }

  function formatDay(date: LocalDate): string {
    return DAY_NAME_BY_OFFSET[countDaysBetween(today, date)] ?? formatDate(date);
  }

  function formatDateTime(instant: Instant): string {
    const date = getLocalDate(instant, timeZone);
    return date === today ? formatTime(instant) : `${formatDay(date)} ${formatTime(instant)}`;
  }

  function formatTimeRange(start: Instant, end: Instant): string {
    const endDate = getLocalDate(end, timeZone);
    if (getLocalDate(start, timeZone) === endDate) return `${formatDateTime(start)}–${formatTime(end)}`;
    return `${formatDateTime(start)} – ${formatDay(endDate)} ${formatTime(end)}`;
  }

  function formatDateRange({ startDate, endDate }: DateRange): string {
    if (startDate === endDate) return formatDate(endDate);
    const isSameMonth = formatLocalDate(startDate, 'YYYY-MM') === formatLocalDate(endDate, 'YYYY-MM');
    if (isSameMonth) return `${formatLocalDate(startDate, 'D')}–${formatDate(endDate)}`;
    const isSameYear = formatLocalDate(startDate, 'YYYY') === formatLocalDate(endDate, 'YYYY');
    if (isSameYear) return `${formatLocalDate(startDate, 'D MMM')} – ${formatDate(endDate)}`;
    return `${formatLocalDate(startDate, 'D MMM YYYY')} – ${formatLocalDate(endDate, 'D MMM YYYY')}`;
  }

  return {
    today,
    formatTime,
    formatDateTime,
    formatTimeRange,
    formatDate,
    formatDay,
    formatDateRange,
    formatDistance: (distanceM) => formatDistance(distanceM, distanceUnit),
    formatSpeed: (speedKmh) => formatSpeed(speedKmh, distanceUnit),
    formatMoney: (amountMinor) => formatMoney(amountMinor, currency),
  };
}
