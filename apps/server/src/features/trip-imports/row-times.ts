import { timestampSchema } from '@fleet/contract/common';
import { formatInstant, getLocalDate, toInstant, type LocalDate } from '@fleet/domain/calendar';
import type { Reading } from './cell.ts';
import type { DateTimeParts } from './parse-date-time.ts';
import { addError, takeValue, type RowCells, type RowContext, type RowDraft } from './row-draft.ts';

export const TIME_FIELDS = ['date', 'windowStart', 'windowEnd', 'deliverBy'] as const;

/** The parts that a cell lacks come from `rowDate`, then from `defaultInstant`. */
function resolveInstant(
  parts: DateTimeParts | undefined,
  rowDate: LocalDate | undefined,
  defaultInstant: string | null | undefined,
  timeZone: string,
): Reading<string | undefined> {
  if (!parts && !(rowDate && defaultInstant)) return { value: defaultInstant ?? undefined };
  const date = parts?.date ?? rowDate ?? (defaultInstant ? getLocalDate(defaultInstant, timeZone) : undefined);
  const time = parts?.time ?? (defaultInstant ? formatInstant(defaultInstant, timeZone, 'HH:mm') : undefined);
  if (!date) return { problem: 'The time has no date' };
  if (!time) return { problem: 'The date has no time' };

  const value = parts?.instant ?? toInstant(date, time, timeZone).toJSON();
  return timestampSchema.safeParse(value).success ? { value } : { problem: `${date} is out of range` };
}

/** Sets the pickup window and `deliverBy`, from cells in the organisation's time zone. */
export function readTimes(draft: RowDraft, cells: RowCells, context: RowContext): void {
  const { defaults, timeZone, today, parseDateTime } = context;
  const errorCount = draft.errors.length;
  const [dateParts, startParts, endParts, deliverByParts] = TIME_FIELDS.map((field) => {
    const cell = cells[field];
    const errorField = field === 'date' ? 'windowStart' : field;
    return cell === undefined ? undefined : takeValue(draft, errorField, parseDateTime(String(cell)));
  });
  if (dateParts && !dateParts.date) addError(draft, 'windowStart', 'The date column has no date');
  if (draft.errors.length > errorCount) return;

  const rowDate = startParts?.date ?? dateParts?.date ?? endParts?.date;
  // Databases export a plain date with the time 00:00.
  const timedDateParts = dateParts?.time && dateParts.time !== '00:00' ? dateParts : undefined;
  const defaultDate = defaults.windowStart ? getLocalDate(defaults.windowStart, timeZone) : today;
  draft.schedule = { date: rowDate ?? defaultDate, startTime: (startParts ?? timedDateParts)?.time };

  const start = resolveInstant(startParts ?? timedDateParts, rowDate, defaults.windowStart, timeZone);
  const end = resolveInstant(endParts ?? startParts?.end, rowDate, defaults.windowEnd, timeZone);
  if ('problem' in start) return addError(draft, 'windowStart', start.problem, { isMissing: true });
  if ('problem' in end) return addError(draft, 'windowEnd', end.problem, { isMissing: true });

  draft.trip.windowStart = start.value;
  draft.trip.windowEnd = end.value;
  if (!start.value || !end.value) {
    const message = start.value ? 'The window has no end' : 'No window';
    return addError(draft, 'windowStart', message, { isMissing: true });
  }
  const deliverBy = resolveInstant(deliverByParts, getLocalDate(start.value, timeZone), defaults.deliverBy, timeZone);
  draft.trip.deliverBy = takeValue(draft, 'deliverBy', deliverBy);
}
