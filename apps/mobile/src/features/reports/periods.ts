export type RecentPeriod = 'today' | 'week' | 'month';

export const DAY_COUNT_BY_PERIOD: Record<RecentPeriod, number> = { today: 1, week: 7, month: 30 };

export const PERIOD_OPTIONS: { value: RecentPeriod; label: string }[] = [
  { value: 'today', label: 'Today' },
  { value: 'week', label: '7 days' },
  { value: 'month', label: '30 days' },
];

/** A weekday is unambiguous only within one week. */
export function getAxisDatePattern(dayCount: number): string {
  return dayCount <= DAY_COUNT_BY_PERIOD.week ? 'ddd' : 'D MMM';
}
