// Stored trips have these ids. After a change to their derivation, imported rows would no longer be recognised.
import { v5 as createNameBasedId } from 'uuid';
import { normalizeText } from '../gazetteer/address-words.ts';
import { UNCALCULATED_FORMULA } from './cell.ts';
import type { MappedRow } from './map-row.ts';
import type { Schedule } from './parse-times.ts';
import type { ParsedTrip } from './parsed-trip.ts';

/**
 * Identifies a row by what the file says and by its day. Other defaults are left out, so changing them flags the same rows,
 * and the same route can be imported again for another day. Unmapped cells, such as an order number, count.
 */
export function getRowKey(
  { cells, unmappedCells }: MappedRow,
  { values }: ParsedTrip,
  schedule: Schedule | undefined,
): string {
  const storedCells = unmappedCells.filter((cell) => cell !== UNCALCULATED_FORMULA);
  const texts = [cells.pickupAddress, cells.dropoffAddress, cells.customerName, cells.notes, ...storedCells];
  return JSON.stringify([
    texts.filter(Boolean).map((text) => normalizeText(String(text))),
    cells.dropoffAddress ? null : [values.dropoffLat, values.dropoffLng],
    schedule,
  ]);
}

/** Derives a trip id from each row's key. Equal rows of one file are separate trips. */
export function addTripIds<Row extends { key: string }>(rows: Row[], orgId: string): (Row & { tripId: string })[] {
  const countByKey = new Map<string, number>();
  return rows.map((row) => {
    const count = (countByKey.get(row.key) ?? 0) + 1;
    countByKey.set(row.key, count);
    return { ...row, tripId: createNameBasedId(`${count} ${row.key}`, orgId) };
  });
}
