import type { LocalDate } from '@fleet/domain/calendar';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useState, type ReactElement } from 'react';
import { formatCount, joinDetails } from '../../format/text';
import { useFormat } from '../../format/use-format';
import { useIsOnline } from '../../realtime/use-is-online';
import { useAccount } from '../../session/session-hooks';
import { Banner } from '../../ui/banner';
import { Card } from '../../ui/card';
import { Screen, ScreenHeader, ScreenToolbar } from '../../ui/screen';
import { SegmentedControl } from '../../ui/segmented-control';
import { Column } from '../../ui/stack';
import { QueryErrorState } from '../query-errors/query-error';
import { DAY_COUNT_BY_PERIOD, PERIOD_OPTIONS, type RecentPeriod } from '../reports/periods';
import { useDriverPerformanceQuery, useRecentDateRange } from '../reports/report-hooks';
import { EarningList } from './earning-list';
import { EarningsSummary, EarningsSummarySkeleton } from './earnings-summary';

export function EarningsScreen(): ReactElement {
  const [period, setPeriod] = useState<RecentPeriod>('week');
  return (
    <Screen>
      <ScreenHeader title="Earnings" />
      <ScreenToolbar>
        <SegmentedControl
          label="Period"
          options={PERIOD_OPTIONS}
          value={period}
          onChange={setPeriod}
          style={{ flex: 1 }}
        />
      </ScreenToolbar>
      <PeriodEarnings key={period} dayCount={DAY_COUNT_BY_PERIOD[period]} />
    </Screen>
  );
}

function PeriodEarnings({ dayCount }: { dayCount: number }): ReactElement {
  const { formatDateRange } = useFormat();
  const isOnline = useIsOnline();
  const range = useRecentDateRange(dayCount);
  const performanceQuery = useDriverPerformanceQuery(useAccount().user.id, range);
  const [selectedDate, setSelectedDate] = useState<LocalDate>();

  if (performanceQuery.isLoadingError) {
    return <QueryErrorState title="Couldn't load your earnings" query={performanceQuery} />;
  }

  const performance = performanceQuery.data;
  const header = (
    <Column gap="md">
      {!isOnline && <Banner tone="warning" icon={CloudOff} title="No signal. New trips may be missing." />}
      <Card>
        {performance ? (
          <EarningsSummary
            caption={joinDetails(formatDateRange(range), formatCount(performance.tripCount, 'trip'))}
            performance={performance}
            amountVariant="display"
            selectedDate={selectedDate}
            onSelectDate={setSelectedDate}
          />
        ) : (
          <EarningsSummarySkeleton hasChart={dayCount > 1} />
        )}
      </Card>
    </Column>
  );
  return (
    <EarningList
      range={selectedDate ? { startDate: selectedDate, endDate: selectedDate } : range}
      days={performance?.days ?? []}
      header={header}
      onRefresh={performanceQuery.refetch}
    />
  );
}
