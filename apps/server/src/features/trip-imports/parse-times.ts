import { timestampSchema } from '@fleet/contract/common';
import { formatInstant, getLocalDate, toInstant, type LocalDate } from '@fleet/domain/calendar';
import type { ParseResult } from './cell.ts';
import type { CellByField } from './map-row.ts';
import type { ParseContext } from './parse-context.ts';
import type { DateTimeParts } from './parse-date-time.ts';
import { createInvalidPart, createMissingPart, createUnparsedPart, mergeParts, type TripPart } from './parsed-trip.ts';

export const TIME_FIELDS = ['date', 'windowStart', 'windowEnd', 'deliverBy'] as const;

type PartsByField = Partial<Record<(typeof TIME_FIELDS)[number], DateTimeParts>>;

/** What the time cells of a row state, whichever column holds it. */
interface StatedTimes {
  date?: LocalDate;
  start?: DateTimeParts;
  end?: DateTimeParts;
  deliverBy?: DateTimeParts;
}

/** The row's day, and its start time if the file states one. */
export interface Schedule {
  date: LocalDate;
  startTime: string | undefined;
}

function parseTimeCells(
  cells: CellByField,
  context: ParseContext,
): { partsByField: PartsByField; invalidParts: TripPart[] } {
  const partsByField: PartsByField = {};
  const invalidParts: TripPart[] = [];
  for (const field of TIME_FIELDS) {
    if (cells[field] === undefined) continue;
    const result = context.parseDateTime(String(cells[field]));
    if ('value' in result) partsByField[field] = result.value;
    else invalidParts.push(createUnparsedPart(field, result));
  }
  if (partsByField.date && !partsByField.date.date) {
    invalidParts.push(createInvalidPart('date', 'The date column has no date'));
  }
  return { partsByField, invalidParts };
}

function getStatedTimes({ date, windowStart, windowEnd, deliverBy }: PartsByField): StatedTimes {
  // Databases export a plain date with the time 00:00.
  const dateWithTime = date?.time && date.time !== '00:00' ? date : undefined;
  return {
    date: windowStart?.date ?? date?.date ?? windowEnd?.date,
    start: windowStart ?? dateWithTime,
    end: windowEnd ?? windowStart?.end,
    deliverBy,
  };
}

/** The parts that a cell lacks come from `rowDate`, then from `defaultInstant`. */
function resolveInstant(
  parts: DateTimeParts | undefined,
  rowDate: LocalDate | undefined,
  defaultInstant: string | null | undefined,
  timeZone: string,
): ParseResult<string | undefined> {
  if (!parts && !(rowDate && defaultInstant)) return { value: defaultInstant ?? undefined };
  const date = parts?.date ?? rowDate ?? (defaultInstant ? getLocalDate(defaultInstant, timeZone) : undefined);
  const time = parts?.time ?? (defaultInstant ? formatInstant(defaultInstant, timeZone, 'HH:mm') : undefined);
  if (!date) return { problem: 'The time has no date' };
  if (!time) return { problem: 'The date has no time' };

  const value = parts?.instant ?? toInstant(date, time, timeZone).toJSON();
  return timestampSchema.safeParse(value).success ? { value } : { problem: `${date} is out of range` };
}

function resolveTimes(times: StatedTimes, { defaults, timeZone }: ParseContext): TripPart {
  const start = resolveInstant(times.start, times.date, defaults.windowStart, timeZone);
  const end = resolveInstant(times.end, times.date, defaults.windowEnd, timeZone);
  if ('problem' in start) return createMissingPart('windowStart', start.problem);
  if ('problem' in end) return createMissingPart('windowEnd', end.problem);

  const values = { windowStart: start.value, windowEnd: end.value };
  if (!start.value) return { values, ...createMissingPart('windowStart', 'No window') };
  if (!end.value) return { values, ...createMissingPart('windowStart', 'The window has no end') };

  const deliverBy = resolveInstant(times.deliverBy, getLocalDate(start.value, timeZone), defaults.deliverBy, timeZone);
  if ('problem' in deliverBy) return { values, ...createInvalidPart('deliverBy', deliverBy.problem) };
  return { values: { ...values, deliverBy: deliverBy.value } };
}

/** The pickup window and `deliverBy`, in the organisation's time zone. A row with an invalid time cell has no `schedule`. */
export function parseTimes(cells: CellByField, context: ParseContext): TripPart & { schedule?: Schedule } {
  const { partsByField, invalidParts } = parseTimeCells(cells, context);
  if (invalidParts.length > 0) return mergeParts(...invalidParts);

  const { defaults, timeZone, today } = context;
  const times = getStatedTimes(partsByField);
  const date = times.date ?? (defaults.windowStart ? getLocalDate(defaults.windowStart, timeZone) : today);
  return { ...resolveTimes(times, context), schedule: { date, startTime: times.start?.time } };
}
