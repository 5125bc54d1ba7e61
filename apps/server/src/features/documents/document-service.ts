import { randomUUID } from 'node:crypto';
import type { DocumentDetail, DocumentFields, DocumentInput, DocumentOwner } from '@fleet/contract/documents';
import type { LocalDate } from '@fleet/domain/calendar';
import { DOCUMENT_TYPE_LABELS } from '@fleet/domain/document-expiry';
import { difference, uniq } from 'es-toolkit';
import type { Actor } from '../../actor.ts';
import { ApplicationError, createNotFoundError } from '../../application-error.ts';
import type { Transaction } from '../../database/database.ts';
import type { Dependencies } from '../../dependencies.ts';
import { deleteRecordAlerts } from '../alerts/alert-service.ts';
import { listUploads } from '../uploads/upload-queries.ts';
import { evaluateExpiry } from './document-expiry-service.ts';
import { canAccessOwner, lockOwner, notifyOwner, publishDocumentChange } from './document-owner-service.ts';
import { findDocumentRow, type DocumentRow } from './document-queries.ts';
import { getAccessibleDocumentRow, getDocument, getLocalToday } from './document-read-service.ts';
import {
  clearCurrentDocument,
  deleteDocumentRow,
  findLastApprovedDocumentId,
  insertDocument,
  updateDocumentRow,
} from './document-write-queries.ts';

/** What each step of one change needs. */
interface DocumentChange {
  dependencies: Dependencies;
  transaction: Transaction;
  actor: Actor;
  today: LocalDate;
}

async function runDocumentChange(
  dependencies: Dependencies,
  actor: Actor,
  apply: (change: DocumentChange) => Promise<void>,
): Promise<void> {
  const today = await getLocalToday(dependencies, actor.orgId);
  await dependencies.database
    .transaction()
    .execute((transaction) => apply({ dependencies, transaction, actor, today }));
}

async function lockEditableDocument({ transaction, actor }: DocumentChange, id: string): Promise<DocumentRow> {
  await lockOwner(transaction, actor.orgId, await getAccessibleDocumentRow(transaction, actor, id));
  const document = await getAccessibleDocumentRow(transaction, actor, id);
  if (actor.role === 'driver' && document.approvalStatus !== 'pending') {
    throw new ApplicationError('document_approved', `documentId=${id} is approved, so only a manager can change it`);
  }
  return document;
}

async function checkOwnUploads(
  { transaction, actor }: DocumentChange,
  { ownerId }: DocumentOwner,
  fileKeys: string[],
): Promise<void> {
  if (fileKeys.length === 0) return;
  const uploads = await listUploads(transaction, actor.orgId, fileKeys);
  const ownUploads = uploads.filter((upload) => upload.uploadedBy === actor.userId && upload.ownerId === ownerId);
  const unknownKeys = difference(
    fileKeys,
    ownUploads.map(({ fileKey }) => fileKey),
  );
  if (unknownKeys.length > 0) {
    const message = `fileKeys=${unknownKeys.join(',')} were not uploaded by the caller for ownerId=${ownerId}`;
    throw new ApplicationError('invalid_request', message, { fields: { fileKeys: 'Add the files again' } });
  }
}

/** Approves the document, which replaces the owner's current one of the same type. */
async function makeCurrent({ dependencies, transaction }: DocumentChange, document: DocumentRow): Promise<void> {
  if (document.type !== 'other') await clearCurrentDocument(transaction, document);
  const approvedAt = dependencies.clock.now().toISOString();
  await updateDocumentRow(transaction, document, { approvedAt, isCurrent: true });
}

function notifyApproval({ dependencies, transaction }: DocumentChange, document: DocumentRow): Promise<void> {
  const title = `${DOCUMENT_TYPE_LABELS[document.type]} approved`;
  return notifyOwner(dependencies, transaction, document, title, 'Your upload is now on file.');
}

/** Evaluates the saved document's expiry and publishes it. */
async function completeSave({ dependencies, transaction, actor, today }: DocumentChange, id: string): Promise<void> {
  const document = await getAccessibleDocumentRow(transaction, actor, id);
  await evaluateExpiry(dependencies, transaction, document, today);
  await publishDocumentChange(transaction, document);
}

/** After `removed` is deleted or gets another type, the document that it replaced is current again. */
async function restoreReplacedDocument(change: DocumentChange, removed: DocumentRow): Promise<void> {
  if (removed.approvalStatus !== 'current' || removed.type === 'other') return;
  const id = await findLastApprovedDocumentId(change.transaction, removed);
  if (!id) return;
  await updateDocumentRow(change.transaction, { orgId: removed.orgId, id }, { isCurrent: true });
  await completeSave(change, id);
}

/** A manager's document is approved at once. Repeating an `id` returns the stored document. */
export async function createDocument(
  dependencies: Dependencies,
  actor: Actor,
  { id = randomUUID(), ...input }: DocumentInput,
): Promise<DocumentDetail> {
  const { orgId, userId } = actor;
  if (!canAccessOwner(actor, input)) throw createNotFoundError('ownerId', input.ownerId);

  await runDocumentChange(dependencies, actor, async (change) => {
    const { transaction } = change;
    await lockOwner(transaction, orgId, input);
    await checkOwnUploads(change, input, input.fileKeys);
    const createdAt = dependencies.clock.now().toISOString();
    const fileKeys = uniq(input.fileKeys);
    const isNew = await insertDocument(transaction, { ...input, id, orgId, fileKeys, createdBy: userId, createdAt });
    const document = await findDocumentRow(transaction, orgId, id);
    if (document?.createdBy !== userId || document.ownerId !== input.ownerId) {
      throw new ApplicationError('id_conflict', `documentId=${id} belongs to another document`);
    }
    if (!isNew) return;
    if (actor.role !== 'driver') await makeCurrent(change, document);
    await completeSave(change, id);
  });
  return getDocument(dependencies, actor, id);
}

/** A manager's save approves a pending document. A correction to a replaced document leaves it in the history. */
export async function updateDocument(
  dependencies: Dependencies,
  actor: Actor,
  id: string,
  fields: DocumentFields,
): Promise<DocumentDetail> {
  await runDocumentChange(dependencies, actor, async (change) => {
    const previous = await lockEditableDocument(change, id);
    await checkOwnUploads(change, previous, difference(fields.fileKeys, previous.fileKeys));
    const hasNewType = fields.type !== previous.type;
    await updateDocumentRow(change.transaction, previous, {
      ...fields,
      issuedOn: fields.issuedOn ?? null,
      fileKeys: uniq(fields.fileKeys),
      isCurrent: previous.approvalStatus === 'current' && !hasNewType,
    });
    const document = { ...previous, type: fields.type };
    const isApproval = actor.role !== 'driver' && previous.approvalStatus === 'pending';
    if (isApproval || (actor.role !== 'driver' && hasNewType)) await makeCurrent(change, document);
    if (isApproval) await notifyApproval(change, document);
    if (hasNewType) await restoreReplacedDocument(change, previous);
    await completeSave(change, id);
  });
  return getDocument(dependencies, actor, id);
}

/** Changes nothing when the document is already approved. */
export async function approveDocument(dependencies: Dependencies, actor: Actor, id: string): Promise<DocumentDetail> {
  await runDocumentChange(dependencies, actor, async (change) => {
    const document = await lockEditableDocument(change, id);
    if (document.approvalStatus !== 'pending') return;
    await makeCurrent(change, document);
    await notifyApproval(change, document);
    await completeSave(change, id);
  });
  return getDocument(dependencies, actor, id);
}

/** A manager rejects a driver's upload by deleting it. The orphan upload job removes the files. */
export function deleteDocument(dependencies: Dependencies, actor: Actor, id: string): Promise<void> {
  return runDocumentChange(dependencies, actor, async (change) => {
    const { transaction } = change;
    const document = await lockEditableDocument(change, id);
    await deleteDocumentRow(transaction, document);
    await deleteRecordAlerts(transaction, actor.orgId, [id]);
    await restoreReplacedDocument(change, document);
    if (document.approvalStatus === 'pending' && actor.role !== 'driver') {
      const title = `${DOCUMENT_TYPE_LABELS[document.type]} not approved`;
      await notifyOwner(
        dependencies,
        transaction,
        document,
        title,
        'Check the details and photos, and upload it again.',
      );
    }
    await publishDocumentChange(transaction, document);
  });
}
