import { pingSchema, type Ping } from '@fleet/contract/pings';
import { toEpochMs } from '@fleet/domain/time';
import { z } from 'zod';
import { readJsonColumn } from '../database/json-row';
import type { LocalDatabase } from '../platform/storage';

const countRowSchema = z.object({ count: z.int() });

export function insertPing(database: LocalDatabase, ownerId: string, ping: Ping): void {
  database.query('INSERT INTO queued_pings (owner_id, recorded_at_ms, json) VALUES (?, ?, ?) ON CONFLICT DO NOTHING', [
    ownerId,
    toEpochMs(ping.recordedAt),
    JSON.stringify(pingSchema.parse(ping)),
  ]);
}

export function countPings(database: LocalDatabase, ownerId: string): number {
  const [row] = database.query('SELECT count(*) AS count FROM queued_pings WHERE owner_id = ?', [ownerId]);
  return countRowSchema.parse(row).count;
}

export function listOldestPings(database: LocalDatabase, ownerId: string, limit: number): Ping[] {
  const rows = database.query('SELECT json FROM queued_pings WHERE owner_id = ? ORDER BY recorded_at_ms LIMIT ?', [
    ownerId,
    limit,
  ]);
  return rows.map((row) => readJsonColumn<Ping>(row));
}

export function deletePings(database: LocalDatabase, ownerId: string, pings: Ping[]): void {
  database.query('DELETE FROM queued_pings WHERE owner_id = ? AND recorded_at_ms IN (SELECT value FROM json_each(?))', [
    ownerId,
    JSON.stringify(pings.map(({ recordedAt }) => toEpochMs(recordedAt))),
  ]);
}

/**
 * Deletes the ping whose removal leaves the shortest gap, and of equal ones the oldest. Gaps are compared in multiples
 * of `gapResolutionMs`. The first and the last ping are kept.
 */
export function deleteDensestPing(database: LocalDatabase, ownerId: string, gapResolutionMs: number): void {
  database.query(
    `DELETE FROM queued_pings WHERE rowid = (
       SELECT ping_rowid FROM (
         SELECT rowid AS ping_rowid, recorded_at_ms,
                lead(recorded_at_ms) OVER timeline - lag(recorded_at_ms) OVER timeline AS gap_ms
         FROM queued_pings WHERE owner_id = ?
         WINDOW timeline AS (ORDER BY recorded_at_ms)
       )
       WHERE gap_ms IS NOT NULL
       ORDER BY round(CAST(gap_ms AS REAL) / ?), recorded_at_ms
       LIMIT 1
     )`,
    [ownerId, gapResolutionMs],
  );
}
