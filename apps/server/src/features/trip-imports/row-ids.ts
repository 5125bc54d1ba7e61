import { v5 as createNameBasedId } from 'uuid';
import { normalizeText } from '../gazetteer/address-words.ts';
import type { Cell } from './cell.ts';
import type { RowCells, RowDraft } from './row-draft.ts';

/**
 * Identifies a row by what the file says and by its day. Other defaults are left out, so changing them flags the same rows,
 * and the same route can be imported again for another day. Unmapped cells, such as an order number, count.
 */
export function getRowKey({ trip, schedule }: RowDraft, cells: RowCells, unmappedCells: Cell[]): string {
  const texts = [cells.pickupAddress, cells.dropoffAddress, cells.customerName, cells.notes, ...unmappedCells];
  return JSON.stringify([
    texts.filter(Boolean).map((text) => normalizeText(String(text))),
    cells.dropoffAddress ? null : [trip.dropoffLat, trip.dropoffLng],
    schedule,
  ]);
}

/** Returns a function that gives each row key a trip id. Equal rows of one file are separate trips. */
export function createRowIdGenerator(orgId: string): (rowKey: string) => string {
  const countByRowKey = new Map<string, number>();
  return (rowKey) => {
    const count = (countByRowKey.get(rowKey) ?? 0) + 1;
    countByRowKey.set(rowKey, count);
    return createNameBasedId(`${count} ${rowKey}`, orgId);
  };
}
