import type { Coordinates } from '@fleet/domain/geo';
import { useQuery } from '@tanstack/react-query';
import { unwrap } from '../../api/unwrap';
import { useAccount, useApi } from '../../session/session-hooks';

/** The city that names the organisation's time zone: where the map opens before the fleet has any position. */
export function useHomeLocation({ isEnabled }: { isEnabled: boolean }): Coordinates | undefined {
  const api = useApi();
  const { timeZone } = useAccount().organisation;
  const cityName = timeZone.slice(timeZone.lastIndexOf('/') + 1).replaceAll('_', ' ');

  return useQuery({
    queryKey: ['home-location', cityName],
    queryFn: () => unwrap(api.GET('/geocode', { params: { query: { query: cityName } } })),
    select: ({ items }) => items.find(({ precision }) => precision === 'locality'),
    // A zone such as `UTC` has no region, and names no city.
    enabled: isEnabled && timeZone.includes('/') && !timeZone.startsWith('Etc/'),
    staleTime: Infinity,
  }).data;
}
