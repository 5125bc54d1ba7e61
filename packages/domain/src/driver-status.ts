import { getElapsedMs, MINUTE_MS, type Instant } from './time.ts';
import { isInProgress, type TripState } from './trip-state.ts';

export const DRIVER_STATUSES = ['offline', 'available', 'on_trip', 'issue'] as const;
export type DriverStatus = (typeof DRIVER_STATUSES)[number];

export const STALE_FIX_AGE_MS = 5 * MINUTE_MS;

export interface DriverStatusInput {
  hasOpenIssue: boolean;
  isOnShift: boolean;
  openTripState: TripState | null;
}

export function getDriverStatus({ hasOpenIssue, isOnShift, openTripState }: DriverStatusInput): DriverStatus {
  if (hasOpenIssue) return 'issue';
  if (!isOnShift) return 'offline';
  return openTripState !== null && isInProgress(openTripState) ? 'on_trip' : 'available';
}

/** Uses `openTripState`, not the driver status: a driver with status `issue` can still have a trip. */
export function canEndShift(openTripState: TripState): boolean {
  return !isInProgress(openTripState);
}

export function isFixStale(fixAt: Instant | null, now: Instant): boolean {
  return fixAt === null || getElapsedMs(fixAt, now) >= STALE_FIX_AGE_MS;
}
