import { formatMinutes } from '../../format/durations';

export const NO_VALUE = '–';

/** For example `97%`. Only a perfect rate reads `100%`. */
export function formatRate(rate: number | null): string {
  if (rate === null) return NO_VALUE;
  return `${rate === 1 ? 100 : Math.min(99, Math.round(rate * 100))}%`;
}

export function formatAverageMinutes(minuteCount: number | null): string {
  return minuteCount === null ? NO_VALUE : formatMinutes(minuteCount);
}
