import { errorSchema } from '@fleet/contract/errors';
import { z } from 'zod';
import type { RejectionCode } from '../api/api-error';
import { readJsonColumn } from '../database/json-row';
import { runInTransaction } from '../database/transaction';
import type { LocalDatabase } from '../platform/storage';
import { outboxItemSchema, type OutboxItem } from './outbox-item';

export interface OutboxEntry {
  item: OutboxItem;
  /** Why the server refused the item. Null while it is waiting to be sent. */
  rejectionCode: RejectionCode | null;
}

const rejectionRowSchema = z.object({
  rejection_code: errorSchema.shape.errorCode.or(z.literal('unknown_rejection')).nullable().catch('unknown_rejection'),
});

/** Oldest first. */
export function listEntries(database: LocalDatabase, ownerId: string): OutboxEntry[] {
  const rows = database.query('SELECT json, rejection_code FROM outbox_entries WHERE owner_id = ? ORDER BY sequence', [
    ownerId,
  ]);
  return rows.map((row) => ({
    item: readJsonColumn<OutboxItem>(row),
    rejectionCode: rejectionRowSchema.parse(row).rejection_code,
  }));
}

/** Inserts all items, or throws and inserts none if one is invalid. */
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

export function setRejectionCode(database: LocalDatabase, id: string, rejectionCode: RejectionCode | null): void {
  database.query('UPDATE outbox_entries SET rejection_code = ? WHERE id = ?', [rejectionCode, id]);
}

export function deleteEntry(database: LocalDatabase, id: string): void {
  database.query('DELETE FROM outbox_entries WHERE id = ?', [id]);
}
