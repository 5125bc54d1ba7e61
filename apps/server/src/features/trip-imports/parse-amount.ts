import { MAX_AMOUNT_MINOR } from '@fleet/contract/common';
import type { ImportDefaults } from '@fleet/contract/trip-imports';
import { getCurrencySymbol, parseMoney } from '@fleet/domain/money';
import { memoize } from 'es-toolkit';
import { quoteCell, type Cell, type ParseResult } from './cell.ts';

type DecimalSeparator = NonNullable<ImportDefaults['decimalSeparator']>;

const AMOUNT_PATTERNS: Record<DecimalSeparator, RegExp> = {
  '.': /^(\d*|[1-9]\d{0,2}(?:[, '’]\d{2,3})*[, '’]\d{3})(?:\.(\d*))?$/,
  ',': /^(\d*|[1-9]\d{0,2}(?:[. '’]\d{3})+)(?:,(\d*))?$/,
};

const getSymbol = memoize(getCurrencySymbol);

/** Removes the organisation's own currency code or symbol. Any other makes the amount invalid. */
function stripCurrency(text: string, currency: string): string {
  const upperCaseText = text.normalize('NFKC').toUpperCase();
  return upperCaseText.replace(currency, '').replace(getSymbol(currency).toUpperCase(), '').trim();
}

function parseWithSeparator(text: string, separator: DecimalSeparator, currency: string): number | undefined {
  const [match, whole = '', fraction = ''] = AMOUNT_PATTERNS[separator].exec(text) ?? [];
  if (!match || whole + fraction === '') return undefined;
  return parseMoney(`${whole.replace(/\D/g, '') || '0'}.${fraction.replace(/0+$/, '')}`, currency);
}

function toMinorUnits(cell: Cell, currency: string, separator: DecimalSeparator | undefined): number | undefined {
  const text = stripCurrency(String(cell), currency);
  if (typeof cell === 'number') return parseWithSeparator(text, '.', currency);
  if (separator) return parseWithSeparator(text, separator, currency);
  return parseWithSeparator(text, '.', currency) ?? parseWithSeparator(text, ',', currency);
}

/** The digits of an amount such as "1,500", whose separator can mark thousands or decimals. */
export function findAmbiguousAmount(cell: Cell, currency: string): string | undefined {
  if (typeof cell === 'number') return undefined;
  return /^[1-9]\d{0,2}[.,]\d{3}$/.exec(stripCurrency(cell, currency))?.[0];
}

/** In minor units. `decimalSeparator` decides an ambiguous amount only. */
export function parseAmount(cell: Cell, currency: string, decimalSeparator?: DecimalSeparator): ParseResult<number> {
  const isAmbiguous = findAmbiguousAmount(cell, currency) !== undefined;
  if (isAmbiguous && !decimalSeparator) return { problem: `${quoteCell(cell)} can mean two amounts`, isAmbiguous };

  const value = toMinorUnits(cell, currency, isAmbiguous ? decimalSeparator : undefined);
  if (value !== undefined && value <= MAX_AMOUNT_MINOR) return { value };
  // The spreadsheet can display such a number rounded, so the message names the cause.
  const hasExtraDecimals = value === undefined && typeof cell === 'number' && cell % 1 > 0;
  const reason = hasExtraDecimals ? 'has too many decimals for' : "isn't an amount in";
  return { problem: `${quoteCell(cell)} ${reason} ${currency}` };
}
