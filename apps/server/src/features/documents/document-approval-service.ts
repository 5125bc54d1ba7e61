// Which of an owner's documents is current. The caller of each function holds the owner's lock.

import { DOCUMENT_TYPE_LABELS } from '@fleet/domain/document-expiry';
import type { Transaction } from '../../database/database.ts';
import type { Dependencies } from '../../dependencies.ts';
import { refreshDocument } from './document-expiry-service.ts';
import { notifyOwner } from './document-owner-service.ts';
import type { DocumentRow } from './document-queries.ts';
import { clearCurrentDocument, findLastApprovedDocumentId, updateDocumentRow } from './document-write-queries.ts';

/** `document` replaces the owner's current one of the same type. */
export async function makeDocumentCurrent(
  { clock }: Dependencies,
  transaction: Transaction,
  document: DocumentRow,
): Promise<void> {
  if (document.type !== 'other') await clearCurrentDocument(transaction, document);
  await updateDocumentRow(transaction, document, { approvedAt: clock.now().toISOString(), isCurrent: true });
}

export async function approvePendingDocument(
  dependencies: Dependencies,
  transaction: Transaction,
  document: DocumentRow,
): Promise<void> {
  await makeDocumentCurrent(dependencies, transaction, document);
  await notifyOwner(dependencies, transaction, document, {
    title: `${DOCUMENT_TYPE_LABELS[document.type]} approved`,
    body: 'Your upload is now on file.',
  });
}

/** After `removed` is deleted or gets another type, the document that it replaced is current again. */
export async function restoreReplacedDocument(
  dependencies: Dependencies,
  transaction: Transaction,
  removed: DocumentRow,
): Promise<void> {
  if (removed.approvalStatus !== 'current' || removed.type === 'other') return;
  const id = await findLastApprovedDocumentId(transaction, removed);
  if (!id) return;
  const documentKey = { orgId: removed.orgId, id };
  await updateDocumentRow(transaction, documentKey, { isCurrent: true });
  await refreshDocument(dependencies, transaction, documentKey);
}
