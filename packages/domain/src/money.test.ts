import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { formatDecimalAmount, formatMoney, getCurrencyExponent, isCurrency, parseMoney } from './money.ts';

describe('formatMoney', () => {
  it.each([
    ['USD', '$\u00a035.00'],
    ['UYU', '$\u00a035.00'],
    ['JPY', '¥\u00a03,500'],
    ['KWD', 'KWD\u00a03.500'],
  ])('formats 3500 minor units of %s as %s', (currency, expected) => {
    expect(formatMoney(3500, currency)).toBe(expected);
  });

  it('uses the ISO exponent for a currency on which Intl disagrees', () => {
    expect(formatMoney(3500, 'IQD')).toBe('IQD\u00a03.500');
  });

  it('puts the minus sign before the symbol', () => {
    expect(formatMoney(-1250, 'USD')).toBe('−$\u00a012.50');
  });
});

describe('parseMoney', () => {
  it.each([
    ['30', 'USD', 3000],
    ['19.99', 'USD', 1999],
    ['19,9', 'USD', 1990],
    [' .5 ', 'USD', 50],
    ['1500', 'JPY', 1500],
    ['1.005', 'KWD', 1005],
  ])('parses "%s" in %s as %i', (text, currency, expected) => {
    expect(parseMoney(text, currency)).toBe(expected);
  });

  it.each(['', '.', '-1', '1e3', '1,500', '1.2.3', 'ten'])('rejects "%s" in USD', (text) => {
    expect(parseMoney(text, 'USD')).toBeUndefined();
  });

  it('is the inverse of formatDecimalAmount', () => {
    const property = fc.property(
      fc.integer({ min: 0, max: 999_999_999_999 }),
      fc.constantFrom('JPY', 'USD', 'KWD'),
      (amountMinor, currency) => {
        expect(parseMoney(formatDecimalAmount(amountMinor, currency), currency)).toBe(amountMinor);
      },
    );

    fc.assert(property, { seed: 1 });
  });
});

it('does not accept a lower-case currency code', () => {
  expect(isCurrency('usd')).toBe(false);
});

it('names an unknown currency in the error', () => {
  expect(() => getCurrencyExponent('ABC')).toThrow('currency=ABC');
});
