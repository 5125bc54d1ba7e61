import { range } from 'es-toolkit';
import { buildRevenue } from '../../../testing/report-factories';
import { createFormatter } from '../../format/formatter';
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

  expect(METRICS.onTime.getValue(days)).toBe(0.75);
});

it.each([
  ['trips', { failedCount: 2 }, '2 failed'],
  ['onTime', { tripCount: 3, onTimeRate: 2 / 3 }, '1 late'],
  ['fees', { tripCount: 3, feeMinor: 1000 }, '$\u00a03.33 per trip'],
  ['fees', { tripCount: 0, feeMinor: 0 }, '–'],
  ['margin', { feeMinor: 1000, marginMinor: 400 }, '40% of fees'],
  ['margin', { feeMinor: 0, marginMinor: 0 }, '–'],
  ['margin', { feeMinor: 0, marginMinor: -400 }, 'Pay exceeds fees'],
])('formats the detail of metric=%s for total=%j as %s', (metricName, total, expectedText) => {
  const format = createFormatter({ timeZone: 'UTC', currency: 'USD', distanceUnit: 'km' }, '2027-01-11');

  expect(METRICS[metricName].formatDetail(buildRevenue(total), format)).toBe(expectedText);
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
