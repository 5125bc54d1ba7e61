import type { GeocodeResult } from '@fleet/contract/geocoding';
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useDebounce } from 'use-debounce';
import { unwrap } from '../../api/unwrap';
import { useApi } from '../../session/session-hooks';

const SEARCH_DELAY_MS = 120;

export interface AddressSearch {
  query: UseQueryResult<GeocodeResult[]>;
  /** False while `query` still holds the results of an earlier text. */
  isCurrent: boolean;
}

/** An empty `text` lists the organisation's most used addresses. */
export function useAddressSearch(text: string, isEnabled: boolean): AddressSearch {
  const api = useApi();
  const [searchedText] = useDebounce(text.trim(), SEARCH_DELAY_MS);
  const query = useQuery({
    // Not under `trip`: a refetch on every trip change would reorder the list during a touch.
    queryKey: ['address', searchedText],
    queryFn: ({ signal }) => unwrap(api.GET('/geocode', { params: { query: { query: searchedText } }, signal })),
    select: (page) => page.items,
    enabled: isEnabled,
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
  return { query, isCurrent: searchedText === text.trim() && query.isSuccess && !query.isPlaceholderData };
}
