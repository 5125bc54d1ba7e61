import { errorSchema, type ErrorCode } from '@fleet/contract/errors';
import { z } from 'zod';
import { readJsonColumn } from '../database/json-row';
import { runInTransaction } from '../database/transaction';
import type { LocalDatabase } from '../platform/storage';
import { outboxItemSchema, type OutboxItem } from './outbox-item';

export interface OutboxEntry {
  item: OutboxItem;
  /** Why the server refused the item. Null while it is waiting to be sent. */
  rejectionCode: ErrorCode | null;
}

const rejectionRowSchema = z.object({ rejection_code: errorSchema.shape.errorCode.nullable() });

/** Oldest first. */
export function listEntries(database: LocalDatabase, ownerId: string): OutboxEntry[] {
  const rows = database.query('SELECT json, rejection_code FROM outbox_entries WHERE owner_id = ? ORDER BY sequence', [
    ownerId,
  ]);
  return rows.map((row) => ({
    item: outboxItemSchema.parse(readJsonColumn(row)),
    rejectionCode: rejectionRowSchema.parse(row).rejection_code,
  }));
}

/** Inserts all items or none. An invalid item throws here, because a stored one would make the outbox unreadable. */
export function insertEntries(database: LocalDatabase, ownerId: string, items: OutboxItem[]): void {
  runInTransaction(database, () => {
    for (const item of items) {
      database.query('INSERT INTO outbox_entries (id, owner_id, json) VALUES (?, ?, ?) ON CONFLICT (id) DO NOTHING', [
        item.id,
        ownerId,
        JSON.stringify(outboxItemSchema.parse(item)),
      ]);
    }
  });
}

export function setRejectionCode(database: LocalDatabase, id: string, rejectionCode: ErrorCode | null): void {
  database.query('UPDATE outbox_entries SET rejection_code = ? WHERE id = ?', [rejectionCode, id]);
}

export function deleteEntry(database: LocalDatabase, id: string): void {
  database.query('DELETE FROM outbox_entries WHERE id = ?', [id]);
}
