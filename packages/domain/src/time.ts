export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** A point in time: a `Date` or an ISO 8601 timestamp with an offset. */
export type Instant = Date | string;

export function toEpochMs(instant: Instant): number {
  return new Date(instant).getTime();
}

/** Negative when `end` is before `start`. */
export function getElapsedMs(start: Instant, end: Instant): number {
  return toEpochMs(end) - toEpochMs(start);
}

export function addMilliseconds(instant: Instant, durationMs: number): Date {
  return new Date(toEpochMs(instant) + durationMs);
}
