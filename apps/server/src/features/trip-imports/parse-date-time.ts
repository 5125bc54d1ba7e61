import type { ImportDefaults, ImportPreview } from '@fleet/contract/trip-imports';
import type { LocalDate } from '@fleet/domain/calendar';
import { en, type ParsedComponents, type ParsedResult } from 'chrono-node';
import { quoteCell, type Reading } from './cell.ts';

const MAX_TEXT_LENGTH = 60;
const PARSER_BY_DATE_ORDER = { day_first: en.GB, month_first: en.casual };

type DateOrder = NonNullable<ImportDefaults['dateOrder']>;

/** The parts that a cell states. */
export interface DateTimeParts {
  date?: LocalDate;
  /** `HH:mm`. */
  time?: string;
  /** Present when the cell states its own UTC offset. */
  instant?: string;
  /** The second half of a range such as "10:00-12:00". */
  end?: DateTimeParts;
}

function formatComponents(components: ParsedComponents, names: Parameters<ParsedComponents['get']>[0][]): string[] {
  return names.map((name) => String(components.get(name)).padStart(2, '0'));
}

function toParts(components: ParsedComponents): DateTimeParts {
  const hasDate = components.isCertain('day') && components.isCertain('month');
  const hasTime = components.isCertain('hour');
  return {
    date: hasDate ? formatComponents(components, ['year', 'month', 'day']).join('-') : undefined,
    time: hasTime ? formatComponents(components, ['hour', 'minute']).join(':') : undefined,
    instant: hasDate && hasTime && components.isCertain('timezoneOffset') ? components.date().toISOString() : undefined,
  };
}

/** Rewrites the spellings that the parser lacks: "20270112", "10h30" and "2:30 p. m.". */
function normalizeSpelling(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/^(20\d\d)(\d\d)(\d\d)\b/, '$1-$2-$3')
    .replace(/\b(\d{1,2})h(\d\d)\b/gi, '$1:$2')
    .replace(/\b([ap])\. ?m\.?/gi, '$1m');
}

function parseWholeText(text: string, today: LocalDate, dateOrder: DateOrder): ParsedResult | undefined {
  if (text.length > MAX_TEXT_LENGTH) return undefined;
  const normalizedText = normalizeSpelling(text);
  // Supplies the year of a date without one. Its local fields are `today` in any server time zone.
  const reference = new Date(`${today}T12:00`);
  const [result] = PARSER_BY_DATE_ORDER[dateOrder].parse(normalizedText, reference);
  return result?.text === normalizedText ? result : undefined;
}

/** Both readings of a date such as "03/04". */
export function findAmbiguousDate(text: string, today: LocalDate): ImportPreview['ambiguousDate'] {
  const [dayFirst, monthFirst] = (['day_first', 'month_first'] as const).map((dateOrder) => {
    const result = parseWholeText(text, today, dateOrder);
    return result && toParts(result.start).date;
  });
  return dayFirst && monthFirst && dayFirst !== monthFirst ? { text, dayFirst, monthFirst } : null;
}

export function parseDateTime(text: string, today: LocalDate, dateOrder?: DateOrder): Reading<DateTimeParts> {
  if (!dateOrder && findAmbiguousDate(text, today)) return { problem: `${quoteCell(text)} can mean two dates` };
  const result = parseWholeText(text, today, dateOrder ?? 'day_first');
  const value = result && { ...toParts(result.start), end: result.end ? toParts(result.end) : undefined };
  if (!value?.date && !value?.time)
    return { problem: `${quoteCell(text)} isn't a date or time such as ${today} 14:30` };
  return { value };
}
