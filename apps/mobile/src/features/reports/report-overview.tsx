import type { SummaryReport } from '@fleet/contract/reports';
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
import { FEES_METRIC, METRICS } from './report-metrics';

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

export function ReportOverviewSkeleton(): ReactElement {
  const styles = useStyles();
  const isCompact = useLayoutSize() === 'compact';
  return (
    <SkeletonGroup style={styles.skeleton}>
      <View style={styles.tiles}>
        {METRICS.map(({ label }) => (
          <View key={label} style={[styles.tile, isCompact && styles.compactTile, styles.skeleton]}>
            <Skeleton width={56} height={12} />
            <Skeleton width={96} height={22} />
          </View>
        ))}
      </View>
      <MetricChartSkeleton />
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
