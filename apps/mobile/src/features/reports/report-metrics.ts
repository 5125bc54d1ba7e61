import type { Revenue } from '@fleet/domain/performance';
import { chunk, sumBy } from 'es-toolkit';
import type { Formatter } from '../../format/formatter';
import { formatNumber } from '../../format/text';
import { formatRate } from './report-format';

const MAX_BAR_COUNT = 62;
const BUCKET_DAY_COUNTS = [1, 7, 28];
const LONGEST_BUCKET_DAY_COUNT = 91;

export interface Metric {
  label: string;
  /** Combines the figures of several days. */
  getValue: (days: Revenue[]) => number | null;
  formatValue: (value: number | null, format: Formatter) => string;
}

function createMoneyMetric(label: string, getAmountMinor: (day: Revenue) => number): Metric {
  return {
    label,
    getValue: (days) => sumBy(days, getAmountMinor),
    formatValue: (value, format) => format.formatMoney(value ?? 0),
  };
}

function countTrips(days: Revenue[]): number {
  return sumBy(days, (day) => day.tripCount);
}

function getOnTimeRate(days: Revenue[]): number | null {
  const tripCount = countTrips(days);
  return tripCount === 0 ? null : sumBy(days, (day) => (day.onTimeRate ?? 0) * day.tripCount) / tripCount;
}

export const FEES_METRIC = createMoneyMetric('Fees', (day) => day.feeMinor);

export const METRICS: Metric[] = [
  { label: 'Trips', getValue: countTrips, formatValue: (value) => formatNumber(value ?? 0) },
  { label: 'On time', getValue: getOnTimeRate, formatValue: formatRate },
  FEES_METRIC,
  createMoneyMetric('Driver pay', (day) => day.earningsMinor),
  createMoneyMetric('Margin', (day) => day.marginMinor),
];

/** Groups consecutive days into whole weeks when a bar per day would be too thin. */
export function groupIntoBuckets<Day>(days: Day[]): Day[][] {
  const dayCount = BUCKET_DAY_COUNTS.find((count) => days.length / count <= MAX_BAR_COUNT);
  return chunk(days, dayCount ?? LONGEST_BUCKET_DAY_COUNT);
}
