import type { DriverPerformance } from '@fleet/contract/reports';
import { formatLocalDate, type LocalDate } from '@fleet/domain/calendar';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { formatCount, joinDetails } from '../../format/text';
import { useFormat } from '../../format/use-format';
import { BarChart } from '../../ui/bar-chart';
import { Button } from '../../ui/button';
import { Skeleton, SkeletonGroup } from '../../ui/skeleton';
import { Column, Row } from '../../ui/stack';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/tokens';
import { getAxisDatePattern } from '../reports/periods';

const CHART_HEIGHT = 120;
const SKELETON_BAR_HEIGHTS = [72, 96, CHART_HEIGHT, 56, 32, 104, 64];

interface EarningsSummaryProps {
  /** Describes the whole period. */
  caption: string;
  performance: DriverPerformance;
  amountVariant: 'display' | 'title';
  /** Keeps the chart in a period without trips. */
  keepsEmptyChart?: boolean;
  selectedDate: LocalDate | undefined;
  onSelectDate: (date: LocalDate | undefined) => void;
}

/** The earnings of a period with a bar per day. Pressing a bar shows that day, and pressing it again the period. */
export function EarningsSummary({
  caption,
  performance,
  amountVariant,
  keepsEmptyChart = false,
  selectedDate,
  onSelectDate,
}: EarningsSummaryProps): ReactElement {
  const { formatDay, formatMoney } = useFormat();
  const { days } = performance;
  const selectedDay = days.find((day) => day.date === selectedDate);
  const bars = days.map(({ date, earningsMinor }) => ({
    key: date,
    value: earningsMinor,
    label: formatLocalDate(date, getAxisDatePattern(days.length)),
    accessibilityLabel: `${formatDay(date)}: ${formatMoney(earningsMinor)}`,
  }));

  return (
    <Column gap="md">
      <Row gap="sm" align="flex-start">
        <Column flex={1}>
          <Text variant="secondary" weight="medium" color="textMuted">
            {selectedDay
              ? joinDetails(formatDay(selectedDay.date), formatCount(selectedDay.tripCount, 'trip'))
              : caption}
          </Text>
          <Text variant={amountVariant} numberOfLines={1} adjustsFontSizeToFit>
            {formatMoney((selectedDay ?? performance).earningsMinor)}
          </Text>
        </Column>
        {selectedDay && (
          <Button
            variant="link"
            size="small"
            label="All days"
            onPress={() => onSelectDate(undefined)}
            style={styles.allDaysButton}
          />
        )}
      </Row>
      {days.length > 1 && (performance.tripCount > 0 || keepsEmptyChart) && (
        <BarChart
          label="Earnings by day"
          bars={bars}
          height={CHART_HEIGHT}
          highlightedKey={(selectedDay ?? days.at(-1))?.date}
          onBarPress={(date) => onSelectDate(date === selectedDate ? undefined : date)}
        />
      )}
    </Column>
  );
}

export function EarningsSummarySkeleton({ hasChart }: { hasChart: boolean }): ReactElement {
  return (
    <SkeletonGroup style={styles.skeleton}>
      <Skeleton width={130} height={14} />
      <Skeleton width={190} height={34} />
      {hasChart && (
        <Row align="flex-end" justify="space-between" style={styles.skeletonChart}>
          {SKELETON_BAR_HEIGHTS.map((height) => (
            <Skeleton key={height} width="12%" height={height} />
          ))}
        </Row>
      )}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  allDaysButton: { alignItems: 'flex-start', paddingTop: 0 },
  skeleton: { gap: spacing.md },
  skeletonChart: { paddingBottom: spacing.xl },
});
