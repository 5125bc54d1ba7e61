import { shiftSchema } from '@fleet/contract/shifts';
import { tripSchema } from '@fleet/contract/trips';
import { z } from 'zod';
import { readJsonColumn } from '../database/json-row';
import type { LocalDatabase } from '../platform/storage';

const dayTotalsSchema = z.object({ date: z.string(), earningsMinor: z.number(), tripCount: z.number() });
export type DayTotals = z.infer<typeof dayTotalsSchema>;

const shiftStateSchema = z.object({
  /** The last state that the server reported. Null until the first response. */
  shift: shiftSchema.nullable(),
  /** A trip in progress that a manager cancelled or reassigned, until the driver has read the notice. */
  withdrawnTrip: tripSchema.nullable(),
  /** The totals that Home last loaded. Their `date` can be in the past. */
  dayTotals: dayTotalsSchema.nullable().default(null),
});
export type ShiftState = z.infer<typeof shiftStateSchema>;

export const EMPTY_SHIFT_STATE: ShiftState = { shift: null, withdrawnTrip: null, dayTotals: null };

const ownerRowSchema = z.object({ owner_id: z.string() });

/** A row from an app version with another format is ignored: the next refresh replaces it. */
export function readShiftState(database: LocalDatabase, ownerId: string): ShiftState {
  const [row] = database.query('SELECT json FROM shifts WHERE owner_id = ?', [ownerId]);
  return row ? shiftStateSchema.catch(EMPTY_SHIFT_STATE).parse(readJsonColumn(row)) : EMPTY_SHIFT_STATE;
}

export function writeShiftState(database: LocalDatabase, ownerId: string, state: ShiftState): void {
  database.query('REPLACE INTO shifts (owner_id, json) VALUES (?, ?)', [ownerId, JSON.stringify(state)]);
}

export function deleteShiftState(database: LocalDatabase, ownerId: string): void {
  database.query('DELETE FROM shifts WHERE owner_id = ?', [ownerId]);
}

/** Sign-out deletes the row, so its owner is the signed-in driver. */
export function findShiftOwnerId(database: LocalDatabase): string | undefined {
  const [row] = database.query('SELECT owner_id FROM shifts ORDER BY rowid DESC LIMIT 1');
  return ownerRowSchema.optional().parse(row)?.owner_id;
}
