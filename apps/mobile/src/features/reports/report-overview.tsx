import type { SummaryReport } from '@fleet/contract/reports';
import { formatLocalDate } from '@fleet/domain/calendar';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { joinDetails } from '../../format/text';
import { useFormat } from '../../format/use-format';
import { BarChart } from '../../ui/bar-chart';
import { Card } from '../../ui/card';
import { useLayoutSize } from '../../ui/layout-size';
import { Skeleton, SkeletonGroup } from '../../ui/skeleton';
import { Column, Row } from '../../ui/stack';
import { Text } from '../../ui/text';
import { createStyles } from '../../ui/theme';
import { radii, spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import { getAxisDatePattern } from './periods';
import { FEES_METRIC, groupIntoBuckets, METRICS, type Metric } from './report-metrics';

const CHART_HEIGHT = 150;
const DAYS_PER_YEAR = 366;

/** The period's totals. The selected one is charted by day. */
export function ReportOverview({ report }: { report: SummaryReport }): ReactElement {
  const styles = useStyles();
  const format = useFormat();
  const layoutSize = useLayoutSize();
  const [selectedMetric, setSelectedMetric] = useState(FEES_METRIC);
  const hasChart = report.days.length > 1;

  return (
    <Column gap="md">
      <View role="radiogroup" aria-label="Figure to chart" style={styles.tiles}>
        {METRICS.map((metric) => {
          const isSelected = metric === selectedMetric;
          const value = metric.getValue([report]);
          return (
            <Touchable
              key={metric.label}
              role="radio"
              aria-checked={isSelected}
              aria-label={`${metric.label}: ${metric.formatValue(value, format)}`}
              disabled={!hasChart}
              onPress={() => setSelectedMetric(metric)}
              style={[
                styles.tile,
                layoutSize === 'compact' && styles.compactTile,
                isSelected && hasChart && styles.selectedTile,
              ]}
            >
              <Text variant="secondary" weight="medium" color={isSelected && hasChart ? 'info' : 'textMuted'}>
                {metric.label}
              </Text>
              <Text
                variant={layoutSize === 'expanded' ? 'heading' : 'subheading'}
                color={value !== null && value < 0 ? 'danger' : 'text'}
              >
                {metric.formatValue(value, format)}
              </Text>
            </Touchable>
          );
        })}
      </View>
      {hasChart && <MetricChart metric={selectedMetric} days={report.days} />}
    </Column>
  );
}

function MetricChart({ metric, days }: { metric: Metric; days: SummaryReport['days'] }): ReactElement {
  const format = useFormat();
  const [selectedKey, setSelectedKey] = useState<string>();
  const buckets = groupIntoBuckets(days);
  const axisPattern = days.length > DAYS_PER_YEAR ? 'MMM YYYY' : getAxisDatePattern(days.length);

  const bars = buckets.map((bucket) => {
    const dates = bucket.map((day) => day.date);
    const startDate = dates[0] ?? format.today;
    const value = metric.getValue(bucket);
    return {
      key: startDate,
      value: value ?? 0,
      label: formatLocalDate(startDate, axisPattern),
      accessibilityLabel: joinDetails(
        format.formatDateRange({ startDate, endDate: dates.at(-1) ?? startDate }),
        metric.formatValue(value, format),
      ),
    };
  });
  const highlightedBar = bars.find((bar) => bar.key === selectedKey) ?? bars.at(-1);
  const title = buckets.length === days.length ? `${metric.label} by day` : `${metric.label} over time`;

  return (
    <Card>
      <Column gap="lg">
        <Row isWrapping justify="space-between" gap="sm">
          <Text role="heading" weight="semibold">
            {title}
          </Text>
          <Text variant="secondary" weight="semibold" color="info">
            {highlightedBar?.accessibilityLabel}
          </Text>
        </Row>
        <BarChart
          label={title}
          bars={bars}
          height={CHART_HEIGHT}
          highlightedKey={highlightedBar?.key}
          onBarPress={setSelectedKey}
        />
      </Column>
    </Card>
  );
}

export function ReportOverviewSkeleton(): ReactElement {
  const styles = useStyles();
  return (
    <SkeletonGroup style={styles.skeleton}>
      <View style={styles.tiles}>
        {METRICS.map(({ label }) => (
          <View key={label} style={[styles.tile, styles.skeleton]}>
            <Skeleton width={56} height={12} />
            <Skeleton width={96} height={22} />
          </View>
        ))}
      </View>
      <Card>
        <Skeleton height={CHART_HEIGHT + 56} radius={radii.control} />
      </Card>
    </SkeletonGroup>
  );
}

const useStyles = createStyles(({ colors }) => ({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  tile: {
    flexGrow: 1,
    minWidth: 112,
    gap: 2,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  compactTile: { minWidth: '48%' },
  selectedTile: { borderColor: colors.info, backgroundColor: colors.surfaceSelected },
  skeleton: { gap: spacing.md },
}));
