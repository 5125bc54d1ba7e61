import { formatAge, formatCountdown, formatDuration, formatMinutes } from './durations';

it.each([
  [-5000, '0 s'],
  [59_999, '59 s'],
  [17 * 60_000, '17 min'],
  [120 * 60_000, '2 h'],
  [125 * 60_000, '2 h 5 min'],
  [25 * 3_600_000, '1 day'],
])('formats a duration of %d ms as %s', (durationMs, expected) => {
  expect(formatDuration(durationMs)).toBe(expected);
});

it('never estimates less than a minute', () => {
  expect(formatMinutes(0.1)).toBe('1 min');
});

it.each([
  ['2027-01-11T13:00:02Z', 'Just now'],
  ['2027-01-11T12:59:57Z', '3 s ago'],
  ['2027-01-11T10:55:00Z', '2 h ago'],
])('formats the age of %s at 13:00 as %s', (instant, expected) => {
  expect(formatAge(instant, '2027-01-11T13:00:00Z')).toBe(expected);
});

it.each([
  [158_000, '2:38'],
  [1, '0:01'],
  [-1, '0:00'],
])('formats a countdown of %d ms as %s', (remainingMs, expected) => {
  expect(formatCountdown(remainingMs)).toBe(expected);
});
