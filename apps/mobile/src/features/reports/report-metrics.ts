import type { Revenue } from '@fleet/domain/performance';
import { chunk, sumBy } from 'es-toolkit';
import type { Formatter } from '../../format/formatter';
import { formatNumber } from '../../format/text';
import { formatRate, NO_VALUE } from './report-format';

const MAX_BAR_COUNT = 62;
const BUCKET_DAY_COUNTS = [1, 7, 28];
const LONGEST_BUCKET_DAY_COUNT = 91;

export interface Metric {
  label: string;
  /** Combines the figures of several days. */
  getValue: (days: Revenue[]) => number | null;
  formatValue: (value: number | null, format: Formatter) => string;
  /** A related figure, shown under the period's total. */
  formatDetail: (total: Revenue, format: Formatter) => string;
}

function createMoneyMetric(label: string, getAmountMinor: (revenue: Revenue) => number): Metric {
  return {
    label,
    getValue: (days) => sumBy(days, getAmountMinor),
    formatValue: (value, { formatMoney }) => formatMoney(value ?? 0),
    formatDetail: (total, { formatMoney }) =>
      total.tripCount === 0 ? NO_VALUE : `${formatMoney(Math.round(getAmountMinor(total) / total.tripCount))} per trip`,
  };
}

function countTrips(days: Revenue[]): number {
  return sumBy(days, (day) => day.tripCount);
}

function countOnTimeTrips({ onTimeRate, tripCount }: Revenue): number {
  return Math.round((onTimeRate ?? 0) * tripCount);
}

function getOnTimeRate(days: Revenue[]): number | null {
  const tripCount = countTrips(days);
  return tripCount === 0 ? null : sumBy(days, countOnTimeTrips) / tripCount;
}

function formatMarginDetail({ marginMinor, feeMinor }: Revenue): string {
  if (marginMinor < 0) return 'Pay exceeds fees';
  return feeMinor === 0 ? NO_VALUE : `${formatRate(marginMinor / feeMinor)} of fees`;
}

export const METRICS = {
  trips: {
    label: 'Trips',
    getValue: countTrips,
    formatValue: (value) => formatNumber(value ?? 0),
    formatDetail: ({ failedCount }) => `${formatNumber(failedCount)} failed`,
  },
  onTime: {
    label: 'On time',
    getValue: getOnTimeRate,
    formatValue: formatRate,
    formatDetail: (total) => `${formatNumber(total.tripCount - countOnTimeTrips(total))} late`,
  },
  fees: createMoneyMetric('Fees', ({ feeMinor }) => feeMinor),
  driverPay: createMoneyMetric('Driver pay', ({ earningsMinor }) => earningsMinor),
  margin: { ...createMoneyMetric('Margin', ({ marginMinor }) => marginMinor), formatDetail: formatMarginDetail },
} satisfies Record<string, Metric>;

/** Groups consecutive days into whole weeks when a bar per day would be too thin. */
export function groupIntoBuckets<Day>(days: Day[]): Day[][] {
  const dayCount = BUCKET_DAY_COUNTS.find((count) => days.length / count <= MAX_BAR_COUNT);
  return chunk(days, dayCount ?? LONGEST_BUCKET_DAY_COUNT);
}
