import type { SummaryReport } from '@fleet/contract/reports';
import { formatLocalDate } from '@fleet/domain/calendar';
import { useState, type ReactElement } from 'react';
import { joinDetails } from '../../format/text';
import { useFormat } from '../../format/use-format';
import { BarChart } from '../../ui/bar-chart';
import { Card } from '../../ui/card';
import { Skeleton } from '../../ui/skeleton';
import { Column, Row } from '../../ui/stack';
import { Text } from '../../ui/text';
import { radii } from '../../ui/tokens';
import { getAxisDatePattern } from './periods';
import { groupIntoBuckets, type Metric } from './report-metrics';

const CHART_HEIGHT = 150;
const DAYS_PER_YEAR = 366;
const ZERO_FRACTION_PATTERN = /\.0+$/;

export function MetricChart({ metric, days }: { metric: Metric; days: SummaryReport['days'] }): ReactElement {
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
      <Column gap="xl">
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
          formatValue={(value) => metric.formatValue(value, format).replace(ZERO_FRACTION_PATTERN, '')}
          onBarPress={setSelectedKey}
        />
      </Column>
    </Card>
  );
}

export function MetricChartSkeleton(): ReactElement {
  return (
    <Card>
      <Column gap="xl">
        <Skeleton width={96} height={20} />
        <Column gap="sm">
          <Skeleton height={CHART_HEIGHT} radius={radii.control} />
          <Skeleton width={44} height={12} />
        </Column>
      </Column>
    </Card>
  );
}
