import type { DateRange } from '@fleet/domain/calendar';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import { useState, type ReactElement } from 'react';

import { useFormat } from '../../format/use-format';
import { TableSkeleton } from '../../ui/data-table';
import { EmptyState } from '../../ui/empty-state';
import { useLayoutSize } from '../../ui/layout-size';
import { Screen, ScreenHeader, ScreenToolbar, useScreenGutter } from '../../ui/screen';
import { SegmentedControl } from '../../ui/segmented-control';
import { Column } from '../../ui/stack';
import { spacing } from '../../ui/tokens';
import { QueryErrorState } from '../query-errors/query-error';
import { DateRangeSheet } from './date-range-sheet';
import { ExportButton } from './export-button';
import { DAY_COUNT_BY_PERIOD, PERIOD_OPTIONS, type RecentPeriod } from './periods';
import { useRecentDateRange, useSummaryReportQuery } from './report-hooks';
import { ReportOverview, ReportOverviewSkeleton } from './report-overview';
import { ReportTable } from './report-table';

const OPTIONS = [...PERIOD_OPTIONS, { value: 'custom', label: 'Custom' }] as const;

export function ReportsScreen(): ReactElement {
  const { formatDateRange } = useFormat();
  const isCompact = useLayoutSize() === 'compact';
  const [recentPeriod, setRecentPeriod] = useState<RecentPeriod>('month');
  const [customRange, setCustomRange] = useState<DateRange>();
  const [isChoosingDates, setIsChoosingDates] = useState(false);
  const recentRange = useRecentDateRange(DAY_COUNT_BY_PERIOD[recentPeriod]);
  const range = customRange ?? recentRange;

  function selectPeriod(period: RecentPeriod | 'custom'): void {
    if (period === 'custom') {
      setIsChoosingDates(true);
      return;
    }
    setRecentPeriod(period);
    setCustomRange(undefined);
  }

  const periodControl = (
    <SegmentedControl
      label="Period"
      options={OPTIONS}
      value={customRange ? 'custom' : recentPeriod}
      onChange={selectPeriod}
      style={isCompact && { flex: 1 }}
    />
  );

  return (
    <Screen>
      <ScreenHeader
        title="Reports"
        subtitle={formatDateRange(range)}
        actions={
          <>
            {!isCompact && periodControl}
            <ExportButton range={range} />
          </>
        }
      />
      {isCompact && <ScreenToolbar>{periodControl}</ScreenToolbar>}
      <Report range={range} onChooseDates={() => setIsChoosingDates(true)} />
      {isChoosingDates && (
        <DateRangeSheet initialRange={range} onChange={setCustomRange} onClose={() => setIsChoosingDates(false)} />
      )}
    </Screen>
  );
}

function Report({ range, onChooseDates }: { range: DateRange; onChooseDates: () => void }): ReactElement {
  const gutter = useScreenGutter();
  const summaryQuery = useSummaryReportQuery(range);

  if (summaryQuery.isPending) {
    return (
      <Column flex={1} style={{ overflow: 'hidden' }}>
        <Column style={{ paddingHorizontal: gutter, paddingBottom: spacing.xl }}>
          <ReportOverviewSkeleton />
        </Column>
        <TableSkeleton hasAvatar={false} />
      </Column>
    );
  }
  if (summaryQuery.isLoadingError) {
    return <QueryErrorState title="Couldn't load the report" query={summaryQuery} />;
  }
  if (summaryQuery.data.tripCount + summaryQuery.data.failedCount === 0) {
    return (
      <EmptyState
        icon={ChartColumn}
        title="No deliveries in this period"
        message="Fees, driver pay and on-time rates appear here as trips are delivered."
        action={{ label: 'Choose other dates', variant: 'outline', onPress: onChooseDates }}
      />
    );
  }
  return (
    <ReportTable
      range={range}
      overview={<ReportOverview report={summaryQuery.data} />}
      onRefresh={summaryQuery.refetch}
    />
  );
}
