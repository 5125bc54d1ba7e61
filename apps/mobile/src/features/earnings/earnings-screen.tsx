import type { LocalDate } from '@fleet/domain/calendar';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { formatCount, joinDetails } from '../../format/text';
import { useFormat } from '../../format/use-format';
import { useIsOnline } from '../../realtime/use-is-online';
import { useAccount } from '../../session/session-hooks';
import { Banner } from '../../ui/banner';
import { Card } from '../../ui/card';
import { Screen, ScreenHeader, ScreenToolbar } from '../../ui/screen';
import { SegmentedControl } from '../../ui/segmented-control';
import { Column, Row } from '../../ui/stack';
import { spacing } from '../../ui/tokens';
import { useIsPhoneLandscape } from '../driver-shell/use-is-phone-landscape';
import { QueryErrorState } from '../query-errors/query-error';
import { DAY_COUNT_BY_PERIOD, PERIOD_OPTIONS, type RecentPeriod } from '../reports/periods';
import { useDriverPerformanceQuery, useRecentDateRange } from '../reports/report-hooks';
import { EarningList, MIN_CARD_HEIGHT } from './earning-list';
import { EarningsSummary, EarningsSummarySkeleton } from './earnings-summary';

export function EarningsScreen(): ReactElement {
  const [period, setPeriod] = useState<RecentPeriod>('week');
  const isLandscape = useIsPhoneLandscape();
  const periodControl = (
    <SegmentedControl
      label="Period"
      options={PERIOD_OPTIONS}
      value={period}
      onChange={setPeriod}
      style={isLandscape ? styles.headerControl : styles.toolbarControl}
    />
  );

  return (
    <Screen>
      <ScreenHeader title="Earnings" actions={isLandscape && periodControl} />
      {!isLandscape && <ScreenToolbar>{periodControl}</ScreenToolbar>}
      <PeriodEarnings key={period} dayCount={DAY_COUNT_BY_PERIOD[period]} />
    </Screen>
  );
}

function PeriodEarnings({ dayCount }: { dayCount: number }): ReactElement {
  const { formatDateRange } = useFormat();
  const isOnline = useIsOnline();
  const isLandscape = useIsPhoneLandscape();
  const range = useRecentDateRange(dayCount);
  const performanceQuery = useDriverPerformanceQuery(useAccount().user.id, range);
  const [selectedDate, setSelectedDate] = useState<LocalDate>();

  if (performanceQuery.isLoadingError) {
    return <QueryErrorState title="Couldn't load your earnings" query={performanceQuery} />;
  }

  const performance = performanceQuery.data;
  const summary = (
    <Column gap="md" style={styles.summary}>
      {!isOnline && <Banner tone="warning" icon={CloudOff} title="No signal. New trips may be missing." />}
      <Card style={isLandscape && performance?.tripCount === 0 && styles.emptyLandscapeCard}>
        {performance ? (
          <EarningsSummary
            caption={joinDetails(formatDateRange(range), formatCount(performance.tripCount, 'trip'))}
            performance={performance}
            amountVariant="display"
            keepsEmptyChart={isLandscape}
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
    <Row flex={1} align="stretch">
      {isLandscape && (
        <ScrollView tabIndex={0} style={styles.summaryColumn}>
          {summary}
        </ScrollView>
      )}
      <Column flex={1}>
        <EarningList
          range={selectedDate ? { startDate: selectedDate, endDate: selectedDate } : range}
          days={performance?.days ?? []}
          header={isLandscape ? undefined : summary}
          onRefresh={performanceQuery.refetch}
        />
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  headerControl: { minWidth: 300 },
  toolbarControl: { flex: 1 },
  summary: { paddingBottom: spacing.lg },
  emptyLandscapeCard: { minHeight: MIN_CARD_HEIGHT, justifyContent: 'center' },
  summaryColumn: { flex: 1, marginLeft: spacing.lg },
});
