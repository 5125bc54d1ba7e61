import type { ImportDefaults, ImportPreview } from '@fleet/contract/trip-imports';
import type { LocalDate } from '@fleet/domain/calendar';
import { en, type ParsedComponents, type ParsedResult } from 'chrono-node';
import { quoteCell, type ParseResult } from './cell.ts';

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

const MERIDIEM_BY_PREFIX: Record<string, string> = {
  上午: 'am',
  下午: 'pm',
  午前: 'am',
  午後: 'pm',
  오전: 'am',
  오후: 'pm',
};

/** Rewrites the spellings that the parser lacks, most of which are a spreadsheet's formats in some locale. */
function normalizeSpelling(text: string): string {
  return (
    text
      .normalize('NFKC')
      // "20270113", "2027. 01. 13." and "2027年1月13日"
      .replace(/^(20\d\d)(\d\d)(\d\d)\b/, '$1-$2-$3')
      .replace(/^(20\d\d)[.年년] ?(\d\d?)[.月월] ?(\d\d?)[.日일]?/, '$1/$2/$3')
      // "13. 1. 2027", "13.01.2027." and "13.01.2027 г."
      .replace(/^(\d\d?)\. ?(\d\d?)\. ?(20\d\d)(\.| г\.)?/, '$1.$2.$3')
      // "09.10.00" and "14.30", but not "09.10", which can be a day and a month
      .replace(/(?<=^| )(\d\d?)\.(\d\d)\.00$/, '$1:$2')
      .replace(/(?<=^| )(\d\d?)\.(00|1[3-9]|[2-5]\d)$/, '$1:$2')
      // "09:00:00.000", "下午 2:30", "10h30" and "2:30 p. m."
      .replace(/(:\d\d:\d\d)\.\d+/, '$1')
      .replace(
        /(上午|下午|午前|午後|오전|오후) ?([\d:]+)/,
        (_, prefix: string, time: string) => `${time} ${MERIDIEM_BY_PREFIX[prefix]}`,
      )
      .replace(/\b(\d{1,2})h(\d\d)\b/gi, '$1:$2')
      .replace(/\b([ap])\. ?m\.?/gi, '$1m')
  );
}

function parseWholeText(text: string, today: LocalDate, dateOrder: DateOrder): ParsedResult | undefined {
  if (text.length > MAX_TEXT_LENGTH) return undefined;
  const normalizedText = normalizeSpelling(text);
  // Supplies the year of a date without one. Its local fields are `today` in any server time zone.
  const reference = new Date(`${today}T12:00`);
  const [result] = PARSER_BY_DATE_ORDER[dateOrder].parse(normalizedText, reference);
  return result?.text === normalizedText ? result : undefined;
}

/** Both interpretations of a date such as "03/04". */
export function findAmbiguousDate(text: string, today: LocalDate): ImportPreview['ambiguousDate'] {
  const [dayFirst, monthFirst] = (['day_first', 'month_first'] as const).map((dateOrder) => {
    const result = parseWholeText(text, today, dateOrder);
    return result && toParts(result.start).date;
  });
  return dayFirst && monthFirst && dayFirst !== monthFirst ? { text, dayFirst, monthFirst } : null;
}

export function parseDateTime(text: string, today: LocalDate, dateOrder?: DateOrder): ParseResult<DateTimeParts> {
  if (!dateOrder && findAmbiguousDate(text, today)) {
    return { problem: `${quoteCell(text)} can mean two dates`, isAmbiguous: true };
  }
  const result = parseWholeText(text, today, dateOrder ?? 'day_first');
  const value = result && { ...toParts(result.start), end: result.end ? toParts(result.end) : undefined };
  if (!value?.date && !value?.time) {
    return { problem: `${quoteCell(text)} isn't a date or time such as ${today} 14:30` };
  }
  return { value };
}
