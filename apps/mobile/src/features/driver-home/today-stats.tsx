import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { useDriverServices } from '../../driver/driver-hooks';
import { formatNumber } from '../../format/text';
import { useFormat } from '../../format/use-format';
import { StatGroup, type Stat } from '../../ui/stat-group';

/** Refreshes the stored totals whenever a trip changes. The query itself holds only the status of the request. */
export function useTodayTotalsRefreshQuery(): UseQueryResult<null> {
  const { shift } = useDriverServices();
  const { today } = useFormat();
  return useQuery({
    queryKey: ['trip', 'own-totals', today],
    queryFn: () => shift.refreshDayTotals(today).then(() => null),
  });
}

export function TodayStats({ vehiclePlate }: { vehiclePlate: string | null }): ReactElement {
  const { formatMoney, today } = useFormat();
  const { isPending } = useTodayTotalsRefreshQuery();
  const dayTotals = useStore(useDriverServices().shift.store, (state) => state.dayTotals);
  const totalStats: Stat[] =
    dayTotals?.date === today
      ? [
          { label: 'Earned today', value: formatMoney(dayTotals.earningsMinor) },
          { label: 'Trips', value: formatNumber(dayTotals.tripCount) },
        ]
      : [{ label: 'Earned today', value: isPending ? 'Loading…' : 'Not available', color: 'textMuted' }];

  return <StatGroup stats={[...totalStats, { label: 'Vehicle', value: vehiclePlate ?? 'None' }]} />;
}
