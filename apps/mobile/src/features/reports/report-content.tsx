import type { SummaryReport } from '@fleet/contract/reports';
import type { DateRange } from '@fleet/domain/calendar';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import { useState, type ReactElement } from 'react';
import { Card } from '../../ui/card';
import { EmptyState } from '../../ui/empty-state';
import { useIsTextLarge } from '../../ui/font-scale';
import { useLayoutSize } from '../../ui/layout-size';
import { useScreenGutter } from '../../ui/screen';
import { Column } from '../../ui/stack';
import { QueryErrorState } from '../query-errors/query-error';
import { useSummaryReportQuery } from './report-hooks';
import { METRICS } from './report-metrics';
import { EmptyReportOverview, ReportOverview, ReportOverviewSkeleton } from './report-overview';
import { ReportTable, ReportTableSkeleton, type Breakdown } from './report-table';

export function ReportContent({ range, onChooseDates }: { range: DateRange; onChooseDates: () => void }): ReactElement {
  const summaryQuery = useSummaryReportQuery(range);
  // Held here, because the overview and the table unmount while another period loads.
  const [chartedMetric, setChartedMetric] = useState(METRICS.fees);
  const [breakdown, setBreakdown] = useState<Breakdown>('driver');

  if (summaryQuery.isPending) return <ReportTableSkeleton overview={<ReportOverviewSkeleton />} />;
  if (summaryQuery.isLoadingError) {
    return (
      <EmptyReportLayout>
        <QueryErrorState title="Couldn't load the report" query={summaryQuery} />
      </EmptyReportLayout>
    );
  }
  const report = summaryQuery.data;
  if (report.tripCount + report.failedCount === 0) {
    return (
      <EmptyReportLayout report={report}>
        <EmptyState
          icon={ChartColumn}
          title="No deliveries in this period"
          message="Fees, driver pay and on-time rates appear here as trips are delivered."
          action={{ label: 'Choose other dates', variant: 'outline', onPress: onChooseDates }}
        />
      </EmptyReportLayout>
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

/** On a tablet, keeps the report's tiles and shows `children` in a card below them. */
function EmptyReportLayout({ report, children }: { report?: SummaryReport; children: ReactElement }): ReactElement {
  const gutter = useScreenGutter();
  const isTextLarge = useIsTextLarge();
  const isCompact = useLayoutSize() === 'compact';

  if (isCompact) return children;
  return (
    <Column flex={1} gap="md" style={{ paddingHorizontal: gutter, paddingBottom: gutter }}>
      {!isTextLarge && <EmptyReportOverview report={report} />}
      <Card style={{ flex: 1 }}>{children}</Card>
    </Column>
  );
}
