import type { LocalDate } from '@fleet/domain/calendar';
import { useState, type ReactElement } from 'react';
import { formatNumber } from '../../format/text';
import { Skeleton } from '../../ui/skeleton';
import { StatGroup } from '../../ui/stat-group';
import { radii } from '../../ui/tokens';
import { EarningsSummary, EarningsSummarySkeleton } from '../earnings/earnings-summary';
import { QueryErrorState } from '../query-errors/query-error';
import { formatAverageMinutes, formatRate } from '../reports/report-format';
import { useDriverPerformanceQuery, useRecentDateRange } from '../reports/report-hooks';

export function DriverPerformance({ driverId, dayCount }: { driverId: string; dayCount: number }): ReactElement {
  const performanceQuery = useDriverPerformanceQuery(driverId, useRecentDateRange(dayCount));
  const [selectedDate, setSelectedDate] = useState<LocalDate>();

  if (performanceQuery.isPending) {
    return (
      <>
        <Skeleton height={63} radius={radii.control} />
        <EarningsSummarySkeleton hasChart={dayCount > 1} />
      </>
    );
  }
  if (performanceQuery.isLoadingError) {
    return <QueryErrorState title="Couldn't load the figures" query={performanceQuery} />;
  }

  const performance = performanceQuery.data;
  return (
    <>
      <StatGroup
        stats={[
          { label: 'Trips', value: formatNumber(performance.tripCount) },
          { label: 'On time', value: formatRate(performance.onTimeRate) },
          { label: 'Avg. delivery', value: formatAverageMinutes(performance.averageDeliveryMinutes) },
          { label: 'Failed', value: formatNumber(performance.failedCount) },
        ]}
      />
      <EarningsSummary
        caption={dayCount === 1 ? 'Earnings today' : `Earnings, last ${dayCount} days`}
        performance={performance}
        amountVariant="title"
        selectedDate={selectedDate}
        onSelectDate={setSelectedDate}
      />
    </>
  );
}
