import type { SummaryReport } from '@fleet/contract/reports';
import { chunk } from 'es-toolkit';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useFormat } from '../../format/use-format';
import { useIsTextLarge } from '../../ui/font-scale';
import { useLayoutSize } from '../../ui/layout-size';
import { Skeleton, SkeletonGroup } from '../../ui/skeleton';
import { Text } from '../../ui/text';
import { createStyles } from '../../ui/theme';
import { radii, spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import { MetricChart, MetricChartSkeleton } from './metric-chart';
import { NO_VALUE } from './report-format';
import { METRICS, type Metric } from './report-metrics';

const TILE_METRICS: Metric[] = Object.values(METRICS);
const TILES_PER_GROUP = 3;

interface ReportOverviewProps {
  report: SummaryReport;
  chartedMetric: Metric;
  onChartedMetricChange: (metric: Metric) => void;
}

/** The period's totals and, for a period of several days, the chart of one of them. */
export function ReportOverview({ report, chartedMetric, onChartedMetricChange }: ReportOverviewProps): ReactElement {
  const styles = useStyles();
  const format = useFormat();
  const isExpanded = useLayoutSize() === 'expanded';
  const hasChart = report.days.length > 1;

  function renderTile(metric: Metric): ReactElement {
    const isCharted = hasChart && metric === chartedMetric;
    const value = metric.getValue([report]);
    const valueText = metric.formatValue(value, format);
    const detail = metric.formatDetail(report, format);
    return (
      <Touchable
        role="radio"
        aria-checked={isCharted}
        aria-label={`${metric.label}: ${valueText}`}
        accessibilityHint={detail}
        disabled={!hasChart}
        onPress={() => onChartedMetricChange(metric)}
        style={[styles.tile, isCharted && styles.chartedTile]}
      >
        <Text variant="secondary" weight="medium" color={isCharted ? 'info' : 'textMuted'}>
          {metric.label}
        </Text>
        <Text variant={isExpanded ? 'heading' : 'subheading'} color={value !== null && value < 0 ? 'danger' : 'text'}>
          {valueText}
        </Text>
        <Text variant="caption" color="textMuted">
          {detail}
        </Text>
      </Touchable>
    );
  }

  return (
    <View style={styles.overview}>
      <View role="radiogroup" aria-label="Figure to chart">
        <MetricGrid renderTile={renderTile} />
      </View>
      {hasChart && <MetricChart metric={chartedMetric} days={report.days} />}
    </View>
  );
}

export function ReportOverviewSkeleton(): ReactElement {
  const styles = useStyles();
  return (
    <SkeletonGroup style={styles.overview}>
      <MetricGrid
        renderTile={() => (
          <View style={[styles.tile, styles.skeletonTile]}>
            <Skeleton width={44} height={12} />
            <Skeleton width={72} height={20} />
            <Skeleton width={56} height={10} />
          </View>
        )}
      />
      <MetricChartSkeleton />
    </SkeletonGroup>
  );
}

/** The tiles of a period with nothing to chart. Without `report`, each shows `NO_VALUE`. */
export function EmptyReportOverview({ report }: { report: SummaryReport | undefined }): ReactElement {
  const styles = useStyles();
  const format = useFormat();
  return (
    <View style={styles.line}>
      {TILE_METRICS.map((metric) => (
        <View key={metric.label} style={[styles.tile, styles.emptyTile]}>
          <Text variant="secondary" weight="medium" color="textMuted">
            {metric.label}
          </Text>
          <Text variant="heading" color="textMuted">
            {report ? metric.formatValue(metric.getValue([report]), format) : NO_VALUE}
          </Text>
        </View>
      ))}
    </View>
  );
}

function MetricGrid({ renderTile }: { renderTile: (metric: Metric) => ReactElement }): ReactElement {
  const styles = useStyles();
  const isExpanded = useLayoutSize() === 'expanded';
  const isTextLarge = useIsTextLarge();
  // Tiles that need several lines wrap in groups, so that the last one is not alone on its line.
  const groups = isExpanded && !isTextLarge ? [TILE_METRICS] : chunk(TILE_METRICS, TILES_PER_GROUP);
  return (
    <View style={styles.line}>
      {groups.map((metrics, index) => (
        <View key={index} style={[styles.line, styles.group, { flexGrow: metrics.length }]}>
          {metrics.map((metric) => (
            <View key={metric.label} style={[styles.cell, isExpanded && styles.expandedCell]}>
              {renderTile(metric)}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  overview: { gap: spacing.md },
  line: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  group: { maxWidth: '100%' },
  cell: { flexGrow: 1, maxWidth: '100%' },
  expandedCell: { minWidth: 176 },
  tile: {
    gap: 2,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  chartedTile: { borderColor: colors.info, backgroundColor: colors.surfaceSelected },
  emptyTile: { flex: 1 },
  skeletonTile: { gap: spacing.sm, paddingVertical: spacing.lg },
}));
