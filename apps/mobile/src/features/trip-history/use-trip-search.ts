import type { Trip } from '@fleet/contract/trips';
import type { DateRange } from '@fleet/domain/calendar';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { useDebounce } from 'use-debounce';
import { useTripListQuery, type TripListFilters } from '../trips/trip-hooks';

const SEARCH_DEBOUNCE_MS = 200;

export interface TripFilters {
  /** Comma-separated trip states. */
  states?: string;
  driverId?: string;
  dateRange?: DateRange;
  hasUnreviewedProof?: true;
}

export interface TripSearch {
  text: string;
  setText: (text: string) => void;
  filters: TripFilters;
  setFilters: (filters: TripFilters) => void;
  clearSearch: () => void;
  query: UseInfiniteQueryResult<Trip[]>;
  /** Changes with the parameters of `query`. */
  resultKey: string;
  /** The organisation has no trip at all, as opposed to none that matches. */
  hasNoTrips: boolean;
}

function toListFilters(
  { states, driverId, dateRange, hasUnreviewedProof }: TripFilters,
  text: string,
): TripListFilters {
  return {
    states,
    driverId,
    ...dateRange,
    hasUnreviewedProof: hasUnreviewedProof && 'true',
    search: text.trim() || undefined,
  };
}

export function useTripSearch(): TripSearch {
  const [text, setText] = useState('');
  const [filters, setFilters] = useState<TripFilters>({});
  const [debouncedText] = useDebounce(text, SEARCH_DEBOUNCE_MS);
  const listFilters = toListFilters(filters, debouncedText);
  const query = useTripListQuery(listFilters);
  const isFiltered = text !== '' || Object.values(listFilters).some(Boolean);

  function clearSearch(): void {
    setText('');
    setFilters({});
  }

  return {
    text,
    setText,
    filters,
    setFilters,
    clearSearch,
    query,
    resultKey: JSON.stringify(listFilters),
    hasNoTrips: query.data?.length === 0 && !query.isPlaceholderData && !isFiltered,
  };
}
