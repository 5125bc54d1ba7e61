import { createFormatter } from './formatter';

const ORGANISATION = { timeZone: 'America/Montevideo', currency: 'USD', distanceUnit: 'km' } as const;
const format = createFormatter(ORGANISATION, '2027-01-11');

it.each([
  ['2027-01-11T13:31:00Z', '10:31'],
  ['2027-01-11T02:30:00Z', 'Yesterday 23:30'],
  ['2027-01-08T13:31:00Z', '8 Jan 10:31'],
  ['2026-12-28T13:31:00Z', '28 Dec 2026 10:31'],
])("formats %s in the organisation's time zone as %s", (instant, expected) => {
  expect(format.formatDateTime(instant)).toBe(expected);
});

it.each([
  ['2027-01-11T13:00:00Z', '2027-01-11T13:35:00Z', '10:00–10:35'],
  ['2027-01-12T13:00:00Z', '2027-01-12T13:35:00Z', 'Tomorrow 10:00–10:35'],
  ['2027-01-12T02:00:00Z', '2027-01-12T04:00:00Z', '23:00 – Tomorrow 01:00'],
])('formats the window from %s to %s as %s', (start, end, expected) => {
  expect(format.formatTimeRange(start, end)).toBe(expected);
});

it.each([
  ['2027-01-11', '11 Jan'],
  ['2027-01-05', '5–11 Jan'],
  ['2026-12-13', '13 Dec 2026 – 11 Jan 2027'],
])('formats the dates from %s to today as %s', (startDate, expected) => {
  expect(format.formatDateRange({ startDate, endDate: '2027-01-11' })).toBe(expected);
});

it('names the year once in a date range within a past year', () => {
  expect(format.formatDateRange({ startDate: '2026-10-01', endDate: '2026-12-31' })).toBe('1 Oct – 31 Dec 2026');
});

it.each([
  ['km', 120, '120 m'],
  ['km', 999.6, '1.0 km'],
  ['km', 1_234_000, '1,234 km'],
  ['mi', 100, '328 ft'],
  ['mi', 3300, '2.1 mi'],
] as const)('formats a distance in %s: %d m is %s', (distanceUnit, distanceM, expected) => {
  expect(createFormatter({ ...ORGANISATION, distanceUnit }, '2027-01-11').formatDistance(distanceM)).toBe(expected);
});

it('formats a speed in miles per hour', () => {
  expect(createFormatter({ ...ORGANISATION, distanceUnit: 'mi' }, '2027-01-11').formatSpeed(80)).toBe('50 mph');
});
