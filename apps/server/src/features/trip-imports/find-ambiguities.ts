import type { ImportField, ImportPreview } from '@fleet/contract/trip-imports';
import { uniq } from 'es-toolkit';
import type { Cell } from './cell.ts';
import type { MappedRow } from './map-row.ts';
import { findAmbiguousAmount } from './parse-amount.ts';
import type { ParseContext } from './parse-context.ts';
import { findAmbiguousDate } from './parse-date-time.ts';
import { AMOUNT_FIELDS } from './parse-details.ts';
import { TIME_FIELDS } from './parse-times.ts';

function listDistinctCells(rows: MappedRow[], fields: readonly ImportField[]): Cell[] {
  return uniq(rows.flatMap(({ cells }) => fields.flatMap((field) => cells[field] ?? [])));
}

/** The first date that needs `defaults.dateOrder`. */
export function findFirstAmbiguousDate(rows: MappedRow[], context: ParseContext): ImportPreview['ambiguousDate'] {
  for (const text of listDistinctCells(rows, TIME_FIELDS).map(String)) {
    if ('value' in context.parseDateTime(text)) continue;
    const ambiguousDate = findAmbiguousDate(text, context.today);
    if (ambiguousDate) return ambiguousDate;
  }
  return null;
}

/** The first amount that needs `defaults.decimalSeparator`. */
export function findFirstAmbiguousAmount(
  rows: MappedRow[],
  { defaults, currency }: ParseContext,
): ImportPreview['ambiguousAmount'] {
  if (defaults.decimalSeparator) return null;
  const amounts = listDistinctCells(rows, AMOUNT_FIELDS).map((cell) => findAmbiguousAmount(cell, currency));
  return amounts.find(Boolean) ?? null;
}
