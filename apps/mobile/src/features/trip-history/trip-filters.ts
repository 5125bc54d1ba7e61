import type { DateRange } from '@fleet/domain/calendar';
import type { TripListFilters } from '../trips/trip-hooks';

export interface TripFilters {
  /** Comma-separated trip states. */
  states?: string;
  driverId?: string;
  dateRange?: DateRange;
  hasUnreviewedProof?: true;
}

export function hasActiveFilter(filters: TripFilters): boolean {
  return Object.values(filters).some((value) => value !== undefined);
}

export function toListFilters(
  { states, driverId, dateRange, hasUnreviewedProof }: TripFilters,
  search: string,
): TripListFilters {
  return {
    states,
    driverId,
    ...dateRange,
    hasUnreviewedProof: hasUnreviewedProof && 'true',
    search: search.trim() || undefined,
  };
}
