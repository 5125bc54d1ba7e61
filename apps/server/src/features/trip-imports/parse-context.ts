import type { Organisation } from '@fleet/contract/organisations';
import type { ImportDefaults } from '@fleet/contract/trip-imports';
import { getLocalDate, type LocalDate } from '@fleet/domain/calendar';
import { memoize } from 'es-toolkit';
import type { ParseResult } from './cell.ts';
import { parseDateTime, type DateTimeParts } from './parse-date-time.ts';

/** What is equal for all rows of a file. */
export interface ParseContext {
  defaults: ImportDefaults;
  currency: string;
  timeZone: string;
  today: LocalDate;
  /** Memoized, because parsing is slow and the rows repeat their dates and times. */
  parseDateTime: (text: string) => ParseResult<DateTimeParts>;
}

export function createParseContext(
  { timeZone, currency }: Organisation,
  defaults: ImportDefaults,
  now: Date,
): ParseContext {
  const today = getLocalDate(now, timeZone);
  const parseText = memoize((text: string) => parseDateTime(text, today, defaults.dateOrder));
  return { defaults, currency, timeZone, today, parseDateTime: parseText };
}
