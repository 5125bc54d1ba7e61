import { expect, it } from 'vitest';
import { getLocalDate, getRecentDateRange, isTimeZone, listDates, toInstantRange } from './calendar.ts';
import { getElapsedMs, HOUR_MS } from './time.ts';

it('assigns an instant to the date of the given time zone', () => {
  expect(getLocalDate('2027-01-11T02:30:00Z', 'America/Sao_Paulo')).toBe('2027-01-10');
});

it.each([
  ['2027-03-14', 23],
  ['2027-11-07', 25],
])('gives %s in Chicago %i hours', (date, expectedHours) => {
  const { start, end } = toInstantRange({ startDate: date, endDate: date }, 'America/Chicago');

  expect(getElapsedMs(start, end)).toBe(expectedHours * HOUR_MS);
});

it('starts a day at 01:00 when a transition skips midnight', () => {
  const { start } = toInstantRange({ startDate: '2026-09-06', endDate: '2026-09-06' }, 'America/Santiago');

  expect(start.toISOString()).toBe('2026-09-06T04:00:00.000Z');
});

it('includes today in the last 7 days', () => {
  const range = getRecentDateRange(7, '2027-01-03T12:00:00Z', 'America/Montevideo');

  expect(range).toEqual({ startDate: '2026-12-28', endDate: '2027-01-03' });
});

it('lists both ends of a date range', () => {
  expect(listDates({ startDate: '2028-02-28', endDate: '2028-03-01' })).toEqual([
    '2028-02-28',
    '2028-02-29',
    '2028-03-01',
  ]);
});

it.each([
  ['America/Chicago', true],
  ['Asia/Calcutta', true],
  ['UTC', true],
  ['america_chicago', false],
])('reports whether %s is a time zone', (name, expected) => {
  expect(isTimeZone(name)).toBe(expected);
});
