import type { ImportRow, ImportTripsInput } from '@fleet/contract/trip-imports';
import { tripFieldsSchema, type TripFields } from '@fleet/contract/trips';
import type { Coordinates } from '@fleet/domain/geo';
import { getStopCoordinates, STOP_KINDS } from '@fleet/domain/trip-stops';

export type RowStatus = 'ready' | 'problem' | 'imported' | 'excluded';

/** What the manager decided for a row: a corrected trip, or its exclusion. An `id` imports the row again. */
export type RowDecision = (TripFields & { id?: string }) | 'excluded';
export type RowDecisions = Partial<Record<number, RowDecision>>;

export interface ReviewedRow extends ImportRow {
  status: RowStatus;
}

type StopCorrections = Map<string, Coordinates & { address: string }>;

/** The stop that the manager chose for each address text that had no position. */
function collectStopCorrections(rows: ImportRow[], decisions: RowDecisions): StopCorrections {
  const corrections: StopCorrections = new Map();
  for (const { rowNumber, trip } of rows) {
    const decision = decisions[rowNumber];
    if (!decision || decision === 'excluded') continue;
    for (const kind of STOP_KINDS) {
      const text = trip[`${kind}Address`];
      if (!text || trip[`${kind}Lat`] !== undefined) continue;
      corrections.set(text, { address: decision[`${kind}Address`], ...getStopCoordinates(decision, kind) });
    }
  }
  return corrections;
}

function applyStopCorrections(row: ImportRow, corrections: StopCorrections): ImportRow {
  const trip = { ...row.trip };
  let { errors } = row;
  for (const kind of STOP_KINDS) {
    const correction = corrections.get(trip[`${kind}Address`] ?? '');
    if (!correction || trip[`${kind}Lat`] !== undefined) continue;
    trip[`${kind}Address`] = correction.address;
    trip[`${kind}Lat`] = correction.lat;
    trip[`${kind}Lng`] = correction.lng;
    errors = errors.filter(({ field }) => field !== `${kind}Address`);
  }
  if (errors === row.errors) return row;

  // The server compares the times only of a trip that has both positions.
  const [issue] = errors.length === 0 ? (tripFieldsSchema.safeParse(trip).error?.issues ?? []) : [];
  return { ...row, trip, errors: issue ? [{ field: 'windowEnd', message: issue.message, isMissing: false }] : errors };
}

/** Applies the manager's decisions. A corrected address also corrects the other rows that have the same text. */
export function reviewRows(rows: ImportRow[], decisions: RowDecisions): ReviewedRow[] {
  const corrections = collectStopCorrections(rows, decisions);
  return rows.map((row): ReviewedRow => {
    const decision = decisions[row.rowNumber];
    if (decision === 'excluded') return { ...row, status: 'excluded' };
    if (decision) {
      const trip = {
        ...decision,
        id: decision.id ?? row.trip.id,
        customerPhone: decision.customerPhone ?? undefined,
        notes: decision.notes ?? undefined,
      };
      return { ...row, trip, errors: [], status: 'ready' };
    }
    if (row.isImported) return { ...row, errors: [], status: 'imported' };
    const correctedRow = applyStopCorrections(row, corrections);
    return { ...correctedRow, status: correctedRow.errors.length === 0 ? 'ready' : 'problem' };
  });
}

export function listProblemRows(rows: ReviewedRow[]): ReviewedRow[] {
  return rows.filter(({ status }) => status === 'problem');
}

export function listReadyTrips(rows: ReviewedRow[]): ImportTripsInput['trips'] {
  return rows
    .filter(({ status }) => status === 'ready')
    .map(({ trip }) => ({ ...tripFieldsSchema.parse(trip), id: trip.id }));
}

/** The first row with a problem after `rowNumber`, or else before it. */
export function findNextProblemRow(rows: ReviewedRow[], rowNumber: number): ReviewedRow | undefined {
  const problemRows = listProblemRows(rows).filter((row) => row.rowNumber !== rowNumber);
  return problemRows.find((row) => row.rowNumber > rowNumber) ?? problemRows[0];
}
