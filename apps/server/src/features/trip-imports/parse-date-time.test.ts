import { expect, it } from 'vitest';
import { parseDateTime } from './parse-date-time.ts';

const TODAY = '2027-01-11';

it.each([
  '2027-01-13',
  '2027/1/13',
  '20270113',
  '13/01/2027',
  '1/13/27',
  '13.01.2027',
  '13-Jan-27',
  'Jan 13, 2027',
  '13/01',
  '13-01-2027',
  '13. 1. 2027',
  '13.01.2027.',
  '13.1.2027 г.',
  '2027. 01. 13.',
  '2027.01.13',
  '2027年1月13日',
])('reads the date %s', (text) => {
  expect(parseDateTime(text, TODAY)).toEqual({ value: { date: '2027-01-13' } });
});

it.each([
  '14:30',
  '14:30:00',
  '2:30 PM',
  '2:30 p. m.',
  '14h30',
  '14.30',
  '14.30.00',
  '2:30:00\u202fPM',
  '下午 02:30:00',
  '오후 2:30',
  '14:30:00.000000000',
])('reads the time %s', (text) => {
  expect(parseDateTime(text, TODAY)).toEqual({ value: { time: '14:30' } });
});

it.each(['2027-01-13T14:30:00', '13.01.2027 14:30', '1/13/2027 2:30:00 PM', '2027/1/13 14:30', '13.1.2027 14.30'])(
  'reads the local date and time %s',
  (text) => {
    expect(parseDateTime(text, TODAY)).toEqual({ value: { date: '2027-01-13', time: '14:30' } });
  },
);

it.each(['9.00', '9:00', '09.00.00'])('reads the morning time %s', (text) => {
  expect(parseDateTime(text, TODAY)).toEqual({ value: { time: '09:00' } });
});

it('reads a range of times', () => {
  expect(parseDateTime('10:00–12:00', TODAY)).toEqual({ value: { time: '10:00', end: { time: '12:00' } } });
});

it('keeps a stated UTC offset', () => {
  expect(parseDateTime('2027-01-13T10:00+02:00', TODAY)).toMatchObject({
    value: { instant: '2027-01-13T08:00:00.000Z' },
  });
});

it('does not guess the order of day and month', () => {
  expect(parseDateTime('03/04', TODAY)).toEqual({ problem: expect.stringContaining('two dates'), isAmbiguous: true });
});

it.each([
  ['day_first', '2027-04-03'],
  ['month_first', '2027-03-04'],
])('reads 03/04 as %s', (dateOrder, date) => {
  expect(parseDateTime('03/04', TODAY, dateOrder)).toEqual({ value: { date } });
});

it.each(['31/02/2027', '25:00', '09.10', 'soon', '10', 'after 10:00 please', 'morning'])('rejects %s', (text) => {
  expect(parseDateTime(text, TODAY)).toEqual({ problem: expect.stringContaining("isn't a date or time") });
});
