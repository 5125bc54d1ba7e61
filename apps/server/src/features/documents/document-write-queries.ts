import type { DocumentFields, DocumentOwner } from '@fleet/contract/documents';
import type { DocumentType } from '@fleet/domain/document-expiry';
import type { Updateable } from 'kysely';
import type { Database, Transaction } from '../../database/database.ts';
import type { Documents } from '../../database/generated/tables.d.ts';

export interface DocumentKey {
  orgId: string;
  id: string;
}

/** The documents that replace each other. */
interface DocumentSeries extends DocumentOwner {
  orgId: string;
  type: DocumentType;
}

type NewDocument = DocumentKey & DocumentOwner & DocumentFields & { createdBy: string; createdAt: string };

/** Resolves to false when the id exists. */
export async function insertDocument(
  database: Database,
  { ownerType, ownerId, ...document }: NewDocument,
): Promise<boolean> {
  const row = await database
    .insertInto('documents')
    .values({ ...document, ...(ownerType === 'driver' ? { driverId: ownerId } : { vehicleId: ownerId }) })
    .onConflict((conflict) => conflict.column('id').doNothing())
    .returning('id')
    .executeTakeFirst();
  return row !== undefined;
}

export async function lockDocumentRow(transaction: Transaction, { orgId, id }: DocumentKey): Promise<void> {
  await transaction
    .selectFrom('documents')
    .select('id')
    .where('orgId', '=', orgId)
    .where('id', '=', id)
    .forNoKeyUpdate()
    .execute();
}

export async function updateDocumentRow(
  database: Database,
  { orgId, id }: DocumentKey,
  changes: Updateable<Documents>,
): Promise<void> {
  await database.updateTable('documents').set(changes).where('orgId', '=', orgId).where('id', '=', id).execute();
}

export async function deleteDocumentRow(database: Database, { orgId, id }: DocumentKey): Promise<void> {
  await database.deleteFrom('documents').where('orgId', '=', orgId).where('id', '=', id).execute();
}

export async function clearCurrentDocument(database: Database, series: DocumentSeries): Promise<void> {
  await database
    .updateTable('documents')
    .set({ isCurrent: false })
    .where('orgId', '=', series.orgId)
    .where(`${series.ownerType}Id`, '=', series.ownerId)
    .where('type', '=', series.type)
    .execute();
}

export async function findLastApprovedDocumentId(
  database: Database,
  series: DocumentSeries,
): Promise<string | undefined> {
  const row = await database
    .selectFrom('documents')
    .select('id')
    .where('orgId', '=', series.orgId)
    .where(`${series.ownerType}Id`, '=', series.ownerId)
    .where('type', '=', series.type)
    .where('approvedAt', 'is not', null)
    .orderBy('approvedAt', 'desc')
    .limit(1)
    .executeTakeFirst();
  return row?.id;
}

/** Resolves to the ids of the deleted documents. */
export async function deleteDriverDocuments(database: Database, orgId: string, driverId: string): Promise<string[]> {
  const rows = await database
    .deleteFrom('documents')
    .where('orgId', '=', orgId)
    .where('driverId', '=', driverId)
    .returning('id')
    .execute();
  return rows.map(({ id }) => id);
}
