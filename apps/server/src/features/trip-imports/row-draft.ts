import type { ImportDefaults, ImportError, ImportField, ImportRow } from '@fleet/contract/trip-imports';
import type { TripFields } from '@fleet/contract/trips';
import type { LocalDate } from '@fleet/domain/calendar';
import type { Cell, Reading } from './cell.ts';
import type { DateTimeParts } from './parse-date-time.ts';

/** The non-empty cells of a row, by field. */
export type RowCells = Partial<Record<ImportField, Cell>>;

/** What is equal for all rows of a file. */
export interface RowContext {
  defaults: ImportDefaults;
  currency: string;
  timeZone: string;
  today: LocalDate;
  parseDateTime: (text: string) => Reading<DateTimeParts>;
}

/** A row while it is being read. Each step adds values or errors. */
export interface RowDraft extends Pick<ImportRow, 'errors' | 'suggestions'> {
  trip: Omit<ImportRow['trip'], 'id'>;
  /** The row's day, and its start time if the file states one. Absent while a time cell is unreadable. */
  schedule?: { date: LocalDate; startTime: string | undefined };
}

/** Keeps the first error of each field. */
export function addError(
  draft: RowDraft,
  field: ImportError['field'],
  message: string,
  { isMissing = false } = {},
): void {
  if (!draft.errors.some((error) => error.field === field)) draft.errors.push({ field, message, isMissing });
}

/** Returns the value, or records the problem and returns `undefined`. */
export function takeValue<Value>(draft: RowDraft, field: keyof TripFields, reading: Reading<Value>): Value | undefined {
  if ('value' in reading) return reading.value;
  addError(draft, field, reading.problem);
  return undefined;
}
