import { sumBy } from 'es-toolkit';

/** Sums over a set of ended trips. Only delivered trips add to the counts of time and money. */
export interface TripTotals {
  tripCount: number;
  onTimeCount: number;
  failedCount: number;
  /** From pickup to delivery. */
  deliverySeconds: number;
  feeMinor: number;
  earningsMinor: number;
}

export interface Performance {
  tripCount: number;
  onTimeRate: number | null;
  averageDeliveryMinutes: number | null;
  failedCount: number;
  earningsMinor: number;
}

export interface Revenue extends Performance {
  feeMinor: number;
  marginMinor: number;
}

export function sumTripTotals(totals: readonly TripTotals[]): TripTotals {
  return {
    tripCount: sumBy(totals, (item) => item.tripCount),
    onTimeCount: sumBy(totals, (item) => item.onTimeCount),
    failedCount: sumBy(totals, (item) => item.failedCount),
    deliverySeconds: sumBy(totals, (item) => item.deliverySeconds),
    feeMinor: sumBy(totals, (item) => item.feeMinor),
    earningsMinor: sumBy(totals, (item) => item.earningsMinor),
  };
}

/** The figures that a driver may see. The rate and the average are null without a delivered trip. */
export function getPerformance({
  tripCount,
  onTimeCount,
  deliverySeconds,
  failedCount,
  earningsMinor,
}: TripTotals): Performance {
  return {
    tripCount,
    onTimeRate: tripCount === 0 ? null : onTimeCount / tripCount,
    averageDeliveryMinutes: tripCount === 0 ? null : deliverySeconds / 60 / tripCount,
    failedCount,
    earningsMinor,
  };
}

export function getRevenue(totals: TripTotals): Revenue {
  return { ...getPerformance(totals), feeMinor: totals.feeMinor, marginMinor: totals.feeMinor - totals.earningsMinor };
}
