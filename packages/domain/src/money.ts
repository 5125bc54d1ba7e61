import currencyCodes from 'currency-codes';
import { memoize } from 'es-toolkit';
import { SYMBOL_BY_CURRENCY } from './currency-symbols.ts';

export interface Currency {
  code: string;
  name: string;
}

export function isCurrency(code: string): boolean {
  return currencyCodes.code(code)?.code === code;
}

export function listCurrencies(): Currency[] {
  return currencyCodes.data.map(({ code, currency }) => ({ code, name: currency }));
}

/** The ISO 4217 exponent: 0 for JPY, 2 for USD, 3 for KWD. */
export function getCurrencyExponent(currency: string): number {
  const record = currencyCodes.code(currency);
  if (!record) throw new RangeError(`currency=${currency} is not an ISO 4217 code`);
  return record.digits;
}

/**
 * Parses a non-negative amount without digit grouping; the decimal separator is a point or a comma.
 * Returns `undefined` for any other text, and for more decimals than the currency has.
 */
export function parseMoney(text: string, currency: string): number | undefined {
  const exponent = getCurrencyExponent(currency);
  const [, whole = '', fraction = ''] = /^(\d{0,12})(?:[.,](\d*))?$/.exec(text.trim()) ?? [];
  if (whole + fraction === '' || fraction.length > exponent) return undefined;
  return Number(whole + fraction.padEnd(exponent, '0'));
}

/** Without symbol or grouping, for example `1500.00`. The inverse of `parseMoney`. */
export function formatDecimalAmount(amountMinor: number, currency: string): string {
  const exponent = getCurrencyExponent(currency);
  return (amountMinor / 10 ** exponent).toFixed(exponent);
}

export function getCurrencySymbol(currency: string): string {
  return SYMBOL_BY_CURRENCY[currency] ?? currency;
}

// Hermes creates a native formatter for each instance, which is too slow to do for every table cell.
const getNumberFormat = memoize(
  (exponent: number) =>
    new Intl.NumberFormat('en-US', { minimumFractionDigits: exponent, maximumFractionDigits: exponent }),
);

/** For example `$ 15,250.00`. Passes the ISO exponent because `Intl` uses another for some currencies. */
export function formatMoney(amountMinor: number, currency: string): string {
  const exponent = getCurrencyExponent(currency);
  const formatter = getNumberFormat(exponent);
  const sign = amountMinor < 0 ? '−' : '';
  return `${sign}${getCurrencySymbol(currency)}\u00a0${formatter.format(Math.abs(amountMinor) / 10 ** exponent)}`;
}
