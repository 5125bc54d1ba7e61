import type { DriverPosition } from '@fleet/contract/realtime';
import type { Trip } from '@fleet/contract/trips';
import { isFixStale } from '@fleet/domain/driver-status';
import { getElapsedMs, MINUTE_MS, toEpochMs } from '@fleet/domain/time';
import { getTripTiming, type Punctuality, type TripTiming } from '@fleet/domain/trip-timing';
import { sortBy } from 'es-toolkit';
import { formatMinutes } from '../../format/durations';
import type { Formatter } from '../../format/formatter';
import type { PositionsByDriverId } from '../../realtime/position-store';
import type { ColorName, Tone } from '../../ui/tokens';

export interface TripWithTiming {
  trip: Trip;
  timing: TripTiming;
}

export const PUNCTUALITY_COLORS: Record<Punctuality, ColorName> = {
  late: 'danger',
  at_risk: 'warning',
  on_schedule: 'text',
};

const PUNCTUALITY_RANKS: Record<Punctuality, number> = { late: 0, at_risk: 1, on_schedule: 2 };

/** A stale `position` yields no arrival time. */
export function getLiveTiming(trip: Trip, position: DriverPosition | undefined, now: Date): TripTiming {
  return getTripTiming(trip, position && !isFixStale(position.fixAt, now) ? position : null, now);
}

/** Late trips first, then those at risk. Deadlines break ties, because arrival estimates would reorder rows on every fix. */
export function sortByUrgency(trips: Trip[], positions: PositionsByDriverId, now: Date): TripWithTiming[] {
  const tripsWithTiming = trips.map((trip) => {
    const position = trip.driverId === null ? undefined : positions.get(trip.driverId);
    return { trip, timing: getLiveTiming(trip, position, now) };
  });
  return sortBy(tripsWithTiming, [
    ({ timing }) => PUNCTUALITY_RANKS[timing.punctuality],
    ({ trip }) => toEpochMs(trip.windowEnd),
    ({ trip }) => trip.ref,
  ]);
}

export function formatArrival({ arrivalAt }: TripTiming, now: Date, format: Formatter): string | undefined {
  if (!arrivalAt) return undefined;
  return getElapsedMs(now, arrivalAt) < MINUTE_MS / 2 ? 'Now' : format.formatDateTime(arrivalAt);
}

/** Returns `undefined` for a trip that is on schedule. */
export function findUrgencyBadge(
  { trip, timing: { punctuality, deadline } }: TripWithTiming,
  now: Date,
): { label: string; tone: Tone } | undefined {
  if (punctuality === 'on_schedule' || deadline === null) return undefined;
  const minutes = formatMinutes(Math.abs(getElapsedMs(now, deadline)) / MINUTE_MS);
  if (punctuality === 'late') return { label: `${minutes} late`, tone: 'danger' };
  if (trip.state !== 'unassigned') return { label: 'At risk', tone: 'warning' };
  return { label: `${deadline === trip.windowEnd ? 'Pick up' : 'Deliver'} in ${minutes}`, tone: 'warning' };
}
