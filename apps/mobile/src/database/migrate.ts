import { z } from 'zod';
import type { LocalDatabase } from '../platform/storage';
import { runInTransaction } from './transaction';

/** Append only: an installed app has already applied the earlier elements. */
const MIGRATIONS = [
  `CREATE TABLE outbox_entries (
     sequence INTEGER PRIMARY KEY AUTOINCREMENT,
     id TEXT NOT NULL UNIQUE,
     owner_id TEXT NOT NULL,
     json TEXT NOT NULL,
     rejection_code TEXT
   );
   CREATE TABLE queued_pings (
     owner_id TEXT NOT NULL,
     recorded_at_ms INTEGER NOT NULL,
     json TEXT NOT NULL,
     PRIMARY KEY (owner_id, recorded_at_ms)
   );
   CREATE TABLE shifts (owner_id TEXT PRIMARY KEY, json TEXT NOT NULL);
   CREATE TABLE proof_drafts (
     owner_id TEXT NOT NULL,
     trip_id TEXT NOT NULL,
     json TEXT NOT NULL,
     PRIMARY KEY (owner_id, trip_id)
   );`,
  'CREATE TABLE document_drafts (owner_id TEXT PRIMARY KEY, json TEXT NOT NULL);',
];

const versionRowSchema = z.object({ user_version: z.int() });

export function migrateDatabase(database: LocalDatabase): void {
  const { user_version: appliedCount } = versionRowSchema.parse(database.query('PRAGMA user_version')[0]);
  if (appliedCount >= MIGRATIONS.length) return;

  runInTransaction(database, () => {
    MIGRATIONS.slice(appliedCount).forEach((migration) => database.execute(migration));
    database.execute(`PRAGMA user_version = ${MIGRATIONS.length}`);
  });
}
