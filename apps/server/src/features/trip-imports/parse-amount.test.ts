import { expect, it } from 'vitest';
import { parseAmount } from './parse-amount.ts';

it.each([
  ['30', 'USD', 3000],
  ['19.99', 'USD', 1999],
  ['19,99', 'USD', 1999],
  ['0.500', 'USD', 50],
  ['$1,234.50', 'USD', 123_450],
  ['1.234,50 €', 'EUR', 123_450],
  ['1\u00a0234,5', 'EUR', 123_450],
  ["CHF 1'500", 'CHF', 150_000],
  ['1,234,567', 'JPY', 1_234_567],
  ['1500.00', 'JPY', 1500],
  [1.234, 'KWD', 1234],
])('reads %s in %s as %i minor units', (cell, currency, value) => {
  expect(parseAmount(cell, currency)).toEqual({ value });
});

it.each(['-5', '(5)', '€5', '1,2,3', '0.999', '1e3', 'free', '$', '9'.repeat(13)])('rejects %s in USD', (cell) => {
  expect(parseAmount(cell, 'USD')).toEqual({ problem: expect.stringContaining("isn't an amount in USD") });
});

it('rejects a number with more decimals than the currency has', () => {
  expect(parseAmount(11.994, 'USD')).toEqual({ problem: '“11.994” has too many decimals for USD' });
});

it.each(['1,500', '1.500'])('does not guess %s', (cell) => {
  expect(parseAmount(cell, 'USD')).toEqual({ problem: expect.stringContaining('two amounts'), isAmbiguous: true });
});

it.each([
  ['.', 150_000],
  [',', 150],
])('reads 1,500 with the decimal separator %s', (separator, value) => {
  expect(parseAmount('1,500', 'USD', separator)).toEqual({ value });
});
