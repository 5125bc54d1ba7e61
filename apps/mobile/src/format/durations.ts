import { DAY_MS, getElapsedMs, HOUR_MS, MINUTE_MS, SECOND_MS, type Instant } from '@fleet/domain/time';
import { formatCount } from './text';

/** For example `14 s`, `17 min`, `2 h 5 min` or `3 days`. Rounds down; a negative duration is `0 s`. */
export function formatDuration(durationMs: number): string {
  if (durationMs < MINUTE_MS) return `${Math.max(0, Math.floor(durationMs / SECOND_MS))} s`;
  if (durationMs < HOUR_MS) return `${Math.floor(durationMs / MINUTE_MS)} min`;
  if (durationMs >= DAY_MS) return formatCount(Math.floor(durationMs / DAY_MS), 'day');

  const hourCount = Math.floor(durationMs / HOUR_MS);
  const minuteCount = Math.floor((durationMs % HOUR_MS) / MINUTE_MS);
  return minuteCount === 0 ? `${hourCount} h` : `${hourCount} h ${minuteCount} min`;
}

/** For estimates and deadlines: rounds to whole minutes, with a minimum of `1 min`. */
export function formatMinutes(minuteCount: number): string {
  return formatDuration(Math.max(1, Math.round(minuteCount)) * MINUTE_MS);
}

/** For example `3 s ago` or `2 h ago`. */
export function formatAge(instant: Instant, now: Instant): string {
  const ageMs = getElapsedMs(instant, now);
  if (ageMs < SECOND_MS) return 'Just now';
  return `${formatDuration(ageMs < HOUR_MS ? ageMs : ageMs - (ageMs % HOUR_MS))} ago`;
}

/** For example `2:38`. Rounds up, so `0:00` appears only once the time has run out. */
export function formatCountdown(remainingMs: number): string {
  const secondCount = Math.max(0, Math.ceil(remainingMs / SECOND_MS));
  return `${Math.floor(secondCount / 60)}:${String(secondCount % 60).padStart(2, '0')}`;
}
