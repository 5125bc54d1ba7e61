import { importFieldSchema } from '@fleet/contract/trip-imports';
import { isErrorCell, UNCALCULATED_FORMULA } from './cell.ts';
import type { CellByField, MappedRow } from './map-row.ts';
import type { ParseContext } from './parse-context.ts';
import { parseDetails } from './parse-details.ts';
import { parseStop } from './parse-stop.ts';
import { parseTimes } from './parse-times.ts';
import { createInvalidPart, mergeParts, validateTrip, type ParsedTrip, type TripPart } from './parsed-trip.ts';
import { getRowKey } from './row-ids.ts';

export interface ParsedRow {
  rowNumber: number;
  /** Equal for rows that describe the same trip. */
  key: string;
  trip: ParsedTrip;
}

function checkFormulas(cells: CellByField): TripPart[] {
  return importFieldSchema.options.flatMap((field) => {
    const cell = cells[field] ?? '';
    if (!isErrorCell(cell)) return [];
    const message =
      cell === UNCALCULATED_FORMULA
        ? 'The formula has no result. Recalculate the file in a spreadsheet and save it again'
        : `The formula shows the error ${cell}`;
    return createInvalidPart(field, message);
  });
}

function checkCellCount({ hasExtraCells }: MappedRow): TripPart {
  return hasExtraCells ? createInvalidPart('row', 'More cells than columns, so its values may be shifted') : {};
}

/** Parses every value of a row except the positions that need geocoding. */
export function parseRow(row: MappedRow, context: ParseContext): ParsedRow {
  const { rowNumber, cells } = row;
  const times = parseTimes(cells, context);
  const trip = mergeParts(
    ...checkFormulas(cells),
    parseStop('pickup', cells, context.defaults),
    parseStop('dropoff', cells, context.defaults),
    times,
    parseDetails(cells, context),
  );
  return {
    rowNumber,
    key: getRowKey(row, trip, times.schedule),
    trip: mergeParts(validateTrip(trip), checkCellCount(row)),
  };
}
