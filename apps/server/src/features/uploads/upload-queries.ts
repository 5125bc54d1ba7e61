import { sql, type Insertable, type Selectable } from 'kysely';
import type { Database, Transaction } from '../../database/database.ts';
import type { Uploads } from '../../database/generated/tables.d.ts';

export type UploadRow = Selectable<Uploads>;
export type NewUploadRow = Insertable<Uploads>;

/** Resolves to false when the id exists. Waits for a concurrent transaction that inserts the same id. */
export async function insertUpload(database: Database, upload: NewUploadRow): Promise<boolean> {
  const row = await database
    .insertInto('uploads')
    .values(upload)
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  return row !== undefined;
}

/** The orphan upload job skips these rows until `transaction` ends. */
export function lockUploads(transaction: Transaction, orgId: string, fileKeys: string[]): Promise<UploadRow[]> {
  return transaction
    .selectFrom('uploads')
    .selectAll()
    .where('orgId', '=', orgId)
    .where(sql<boolean>`file_key = any(${fileKeys})`)
    .forKeyShare()
    .execute();
}

/** Returns the file keys of the deleted rows. */
export async function deleteOwnerUploadRows(database: Database, orgId: string, ownerId: string): Promise<string[]> {
  const rows = await database
    .deleteFrom('uploads')
    .where('orgId', '=', orgId)
    .where('ownerId', '=', ownerId)
    .returning('fileKey')
    .execute();
  return rows.map(({ fileKey }) => fileKey);
}

/** Deletes the document uploads that no document refers to, in every organisation, and returns their file keys. */
export async function deleteOrphanUploadRows(transaction: Transaction, createdBefore: Date): Promise<string[]> {
  const isUnreferenced = sql<boolean>`not exists (
    select from (select unnest(file_keys) as file_key from documents) as used where used.file_key = uploads.file_key
  )`;
  const lockedRows = await transaction
    .selectFrom('uploads')
    .select('id')
    .where('ownerId', 'is not', null)
    .where('createdAt', '<', createdBefore.toISOString())
    .where(isUnreferenced)
    .forUpdate()
    .skipLocked()
    .execute();
  // The snapshot of a second statement includes the documents that were saved before the locks were taken.
  const deletedRows = await transaction
    .deleteFrom('uploads')
    .where(sql<boolean>`id = any(${lockedRows.map(({ id }) => id)})`)
    .where(isUnreferenced)
    .returning('fileKey')
    .execute();
  return deletedRows.map(({ fileKey }) => fileKey);
}
