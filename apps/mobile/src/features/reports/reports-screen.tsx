import type { DateRange } from '@fleet/domain/calendar';
import { useState, type ReactElement } from 'react';
import { useFormat } from '../../format/use-format';
import { useIsWindowShort, useLayoutSize } from '../../ui/layout-size';
import { Screen, ScreenHeader, ScreenToolbar } from '../../ui/screen';
import { SegmentedControl } from '../../ui/segmented-control';
import { DateRangeSheet } from './date-range-sheet';
import { ExportButton } from './export-button';
import { DAY_COUNT_BY_PERIOD, PERIOD_OPTIONS, type RecentPeriod } from './periods';
import { ReportContent } from './report-content';
import { useRecentDateRange } from './report-hooks';

const OPTIONS = [...PERIOD_OPTIONS, { value: 'custom', label: 'Custom' }] as const;

export function ReportsScreen(): ReactElement {
  const { formatDateRange } = useFormat();
  const isWindowShort = useIsWindowShort();
  const hasToolbar = useLayoutSize() === 'compact' && !isWindowShort;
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
      style={hasToolbar && { flex: 1 }}
    />
  );

  return (
    <Screen>
      <ScreenHeader
        title="Reports"
        subtitle={formatDateRange(range)}
        actions={
          <>
            {!hasToolbar && periodControl}
            <ExportButton range={range} />
          </>
        }
      />
      {hasToolbar && <ScreenToolbar>{periodControl}</ScreenToolbar>}
      <ReportContent range={range} onChooseDates={() => setIsChoosingDates(true)} />
      {isChoosingDates && (
        <DateRangeSheet initialRange={range} onChange={setCustomRange} onClose={() => setIsChoosingDates(false)} />
      )}
    </Screen>
  );
}
