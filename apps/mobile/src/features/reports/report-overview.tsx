import type { SummaryReport } from '@fleet/contract/reports';
import { chunk } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useFormat } from '../../format/use-format';
import { useLayoutSize } from '../../ui/layout-size';
import { Skeleton, SkeletonGroup } from '../../ui/skeleton';
import { Column } from '../../ui/stack';
import { Text } from '../../ui/text';
import { createStyles } from '../../ui/theme';
import { radii, spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import { MetricChart, MetricChartSkeleton } from './metric-chart';
import { FEES_METRIC, METRICS, type Metric } from './report-metrics';

const TILES_PER_GROUP = 3;

/** The period's totals. The selected one is charted by day. */
export function ReportOverview({ report }: { report: SummaryReport }): ReactElement {
  const styles = useStyles();
  const format = useFormat();
  const isExpanded = useLayoutSize() === 'expanded';
  const [selectedMetric, setSelectedMetric] = useState(FEES_METRIC);
  const hasChart = report.days.length > 1;

  function renderTile(metric: Metric): ReactElement {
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
        style={[styles.tile, isSelected && hasChart && styles.selectedTile]}
      >
        <Text variant="secondary" weight="medium" color={isSelected && hasChart ? 'info' : 'textMuted'}>
          {metric.label}
        </Text>
        <Text variant={isExpanded ? 'heading' : 'subheading'} color={value !== null && value < 0 ? 'danger' : 'text'}>
          {metric.formatValue(value, format)}
        </Text>
      </Touchable>
    );
  }

  return (
    <Column gap="md">
      <View role="radiogroup" aria-label="Figure to chart">
        <TileGrid tiles={METRICS.map(renderTile)} />
      </View>
      {hasChart && <MetricChart metric={selectedMetric} days={report.days} />}
    </Column>
  );
}

export function ReportOverviewSkeleton(): ReactElement {
  const styles = useStyles();
  const tiles = METRICS.map(({ label }) => (
    <View key={label} style={[styles.tile, styles.skeleton]}>
      <Skeleton width={44} height={12} />
      <Skeleton width={64} height={22} />
    </View>
  ));
  return (
    <SkeletonGroup style={styles.skeleton}>
      <TileGrid tiles={tiles} />
      <MetricChartSkeleton />
    </SkeletonGroup>
  );
}

/** The tiles wrap in groups, so that the last one is not alone on its line. */
function TileGrid({ tiles }: { tiles: ReactElement[] }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.line}>
      {chunk(tiles, TILES_PER_GROUP).map((group, index) => (
        <View key={index} style={[styles.line, styles.group, { flexGrow: group.length }]}>
          {group}
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  line: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  group: { maxWidth: '100%' },
  tile: {
    flexGrow: 1,
    gap: 2,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selectedTile: { borderColor: colors.info, backgroundColor: colors.surfaceSelected },
  skeleton: { gap: spacing.md },
}));
