import { range } from 'es-toolkit';
import { buildRevenue } from '../../../testing/report-factories';
import { formatRate } from './report-format';
import { groupIntoBuckets, METRICS } from './report-metrics';

it.each([
  [62, 62],
  [63, 9],
  [366, 53],
  [3660, 41],
])('groups %d days into %d buckets', (dayCount, expectedCount) => {
  expect(groupIntoBuckets(range(dayCount))).toHaveLength(expectedCount);
});

it('weights the on-time rate of several days by their trip counts', () => {
  const days = [buildRevenue({ tripCount: 3, onTimeRate: 1 }), buildRevenue({ tripCount: 1, onTimeRate: 0 })];

  expect(METRICS.find(({ label }) => label === 'On time')?.getValue(days)).toBe(0.75);
});

it.each([
  [null, '–'],
  [0, '0%'],
  [0.974, '97%'],
  [0.999, '99%'],
  [1, '100%'],
])('formats rate=%s as %s', (rate, expectedText) => {
  expect(formatRate(rate)).toBe(expectedText);
});
