import type { DateRange } from '@fleet/domain/calendar';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import { useState, type ReactElement } from 'react';
import { EmptyState } from '../../ui/empty-state';
import { QueryErrorState } from '../query-errors/query-error';
import { useSummaryReportQuery } from './report-hooks';
import { METRICS } from './report-metrics';
import { ReportOverview, ReportOverviewSkeleton } from './report-overview';
import { ReportTable, ReportTableSkeleton, type Breakdown } from './report-table';

export function ReportContent({ range, onChooseDates }: { range: DateRange; onChooseDates: () => void }): ReactElement {
  const summaryQuery = useSummaryReportQuery(range);
  // Held here, because the overview and the table unmount while another period loads.
  const [chartedMetric, setChartedMetric] = useState(METRICS.fees);
  const [breakdown, setBreakdown] = useState<Breakdown>('driver');

  if (summaryQuery.isPending) return <ReportTableSkeleton overview={<ReportOverviewSkeleton />} />;
  if (summaryQuery.isLoadingError) return <QueryErrorState title="Couldn't load the report" query={summaryQuery} />;
  const report = summaryQuery.data;
  if (report.tripCount + report.failedCount === 0) {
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
      totalFeeMinor={report.feeMinor}
      overview={
        <ReportOverview report={report} chartedMetric={chartedMetric} onChartedMetricChange={setChartedMetric} />
      }
      breakdown={breakdown}
      onBreakdownChange={setBreakdown}
      onRefresh={summaryQuery.refetch}
    />
  );
}
