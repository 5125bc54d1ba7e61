import { randomUUID } from 'node:crypto';
import type { DocumentDetail, DocumentFields, DocumentInput } from '@fleet/contract/documents';
import { DOCUMENT_TYPE_LABELS } from '@fleet/domain/document-expiry';
import { difference, uniq } from 'es-toolkit';
import type { Actor } from '../../actor.ts';
import { ApplicationError, createNotFoundError } from '../../application-error.ts';
import type { Transaction } from '../../database/database.ts';
import type { Dependencies } from '../../dependencies.ts';
import { deleteRecordAlerts } from '../alerts/alert-service.ts';
import { checkOwnUploads } from '../uploads/document-upload-service.ts';
import { approvePendingDocument, makeDocumentCurrent, restoreReplacedDocument } from './document-approval-service.ts';
import { refreshDocument } from './document-expiry-service.ts';
import { canAccessOwner, lockOwner, notifyOwner, publishDocumentChange } from './document-owner-service.ts';
import { findDocumentRow, type DocumentRow } from './document-queries.ts';
import { getAccessibleDocumentRow, getDocument } from './document-read-service.ts';
import { deleteDocumentRow, insertDocument, updateDocumentRow } from './document-write-queries.ts';

/** Reads the document again once it holds the owner's lock. */
async function lockEditableDocument(transaction: Transaction, actor: Actor, id: string): Promise<DocumentRow> {
  await lockOwner(transaction, actor.orgId, await getAccessibleDocumentRow(transaction, actor, id));
  const document = await getAccessibleDocumentRow(transaction, actor, id);
  if (actor.role === 'driver' && document.approvalStatus !== 'pending') {
    throw new ApplicationError('document_approved', `documentId=${id} is approved, so only a manager can change it`);
  }
  return document;
}

/** A manager's document is approved at once. Repeating an `id` returns the stored document. */
export async function createDocument(
  dependencies: Dependencies,
  actor: Actor,
  { id = randomUUID(), ...input }: DocumentInput,
): Promise<DocumentDetail> {
  const { orgId, userId } = actor;
  if (!canAccessOwner(actor, input)) throw createNotFoundError('ownerId', input.ownerId);
  const fileKeys = uniq(input.fileKeys);
  const createdAt = dependencies.clock.now().toISOString();

  await dependencies.database.transaction().execute(async (transaction) => {
    await lockOwner(transaction, orgId, input);
    await checkOwnUploads(transaction, actor, input.ownerId, fileKeys);
    const isNew = await insertDocument(transaction, { ...input, id, orgId, fileKeys, createdBy: userId, createdAt });
    const document = await findDocumentRow(transaction, orgId, id);
    if (document?.createdBy !== userId || document.ownerId !== input.ownerId) {
      throw new ApplicationError('id_conflict', `documentId=${id} belongs to another document`);
    }
    if (!isNew) return;

    if (actor.role !== 'driver') await makeDocumentCurrent(dependencies, transaction, document);
    await refreshDocument(dependencies, transaction, document);
  });
  return getDocument(dependencies, actor, id);
}

/**
 * A manager's save approves a pending document. An approved document with a new type becomes the current one of that
 * type. Any other correction leaves a replaced document in the history.
 */
export async function updateDocument(
  dependencies: Dependencies,
  actor: Actor,
  id: string,
  fields: DocumentFields,
): Promise<DocumentDetail> {
  const columns = { ...fields, issuedOn: fields.issuedOn ?? null, fileKeys: uniq(fields.fileKeys) };

  await dependencies.database.transaction().execute(async (transaction) => {
    const previous = await lockEditableDocument(transaction, actor, id);
    await checkOwnUploads(transaction, actor, previous.ownerId, difference(columns.fileKeys, previous.fileKeys));
    const document = { ...previous, ...columns };
    const hasNewType = document.type !== previous.type;
    await updateDocumentRow(transaction, document, hasNewType ? { ...columns, isCurrent: false } : columns);

    if (previous.approvalStatus === 'pending') {
      if (actor.role !== 'driver') await approvePendingDocument(dependencies, transaction, document);
    } else if (hasNewType) {
      await makeDocumentCurrent(dependencies, transaction, document);
      await restoreReplacedDocument(dependencies, transaction, previous);
    }
    await refreshDocument(dependencies, transaction, document);
  });
  return getDocument(dependencies, actor, id);
}

/** Changes nothing when the document is already approved. */
export async function approveDocument(dependencies: Dependencies, actor: Actor, id: string): Promise<DocumentDetail> {
  await dependencies.database.transaction().execute(async (transaction) => {
    const document = await lockEditableDocument(transaction, actor, id);
    if (document.approvalStatus !== 'pending') return;
    await approvePendingDocument(dependencies, transaction, document);
    await refreshDocument(dependencies, transaction, document);
  });
  return getDocument(dependencies, actor, id);
}

/** A manager rejects a driver's upload by deleting it. The orphan upload job removes the files. */
export function deleteDocument(dependencies: Dependencies, actor: Actor, id: string): Promise<void> {
  return dependencies.database.transaction().execute(async (transaction) => {
    const document = await lockEditableDocument(transaction, actor, id);
    await deleteDocumentRow(transaction, document);
    await deleteRecordAlerts(transaction, actor.orgId, [id]);
    await restoreReplacedDocument(dependencies, transaction, document);
    if (document.approvalStatus === 'pending' && actor.role !== 'driver') {
      await notifyOwner(dependencies, transaction, document, {
        title: `${DOCUMENT_TYPE_LABELS[document.type]} not approved`,
        body: 'Check the details and photos, and upload it again.',
      });
    }
    await publishDocumentChange(transaction, document);
  });
}
