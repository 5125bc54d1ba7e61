import { formatLocalDate, getLocalDate } from '@fleet/domain/calendar';
import {
  describeExpiry,
  DOCUMENT_TYPE_LABELS,
  findNextThresholdDate,
  findReachedThreshold,
} from '@fleet/domain/document-expiry';
import { addMilliseconds, DAY_MS } from '@fleet/domain/time';
import type { Transaction } from '../../database/database.ts';
import type { Dependencies } from '../../dependencies.ts';
import { raiseAlert } from '../alerts/alert-service.ts';
import { getLocalToday } from '../organisations/organisation-queries.ts';
import { notifyOwner, publishDocumentChange } from './document-owner-service.ts';
import { findDocumentRow, listAlertDueDocumentRows, type DocumentRow } from './document-queries.ts';
import { lockDocumentRow, updateDocumentRow, type DocumentKey } from './document-write-queries.ts';

/** Raises the alert of the latest threshold reached, once per document and expiry date, and schedules the next one. */
async function evaluateExpiry(
  dependencies: Dependencies,
  transaction: Transaction,
  document: DocumentRow,
): Promise<void> {
  const { id, orgId, expiresOn, ownerName, type } = document;
  const today = await getLocalToday(transaction, orgId, dependencies.clock.now());
  await updateDocumentRow(transaction, document, { nextAlertOn: findNextThresholdDate(expiresOn, today) ?? null });
  const threshold = findReachedThreshold(expiresOn, today);
  if (threshold === undefined) return;

  const summary = `${DOCUMENT_TYPE_LABELS[type]} ${describeExpiry(expiresOn, today)}`;
  const isNewAlert = await raiseAlert(dependencies, transaction, {
    orgId,
    kind: threshold === 0 ? 'doc_expired' : 'doc_expiring',
    refType: 'document',
    refId: id,
    title: `${ownerName}: ${summary}`,
    body: `Valid until ${formatLocalDate(expiresOn, 'D MMM YYYY')}`,
    deduplicationKey: `document-expiry:${id}:${expiresOn}:${threshold}`,
  });
  if (!isNewAlert) return;
  await notifyOwner(dependencies, transaction, document, { title: summary, body: 'Upload the renewed document.' });
}

/** Evaluates the expiry of the document as it is now stored, and publishes it. Does nothing for a deleted document. */
export async function refreshDocument(
  dependencies: Dependencies,
  transaction: Transaction,
  { orgId, id }: DocumentKey,
): Promise<void> {
  const document = await findDocumentRow(transaction, orgId, id);
  if (!document) return;
  if (document.approvalStatus === 'current') await evaluateExpiry(dependencies, transaction, document);
  await publishDocumentChange(transaction, document);
}

/** Catches up after downtime with one alert per document, for the latest threshold reached. */
export async function raiseDocumentExpiryAlerts(dependencies: Dependencies): Promise<void> {
  const { database, clock } = dependencies;
  const now = clock.now();
  // No time zone is more than a day ahead of UTC.
  const candidates = await listAlertDueDocumentRows(database, getLocalDate(addMilliseconds(now, DAY_MS), 'UTC'));
  const dueDocuments = candidates.filter(({ nextAlertOn, timeZone }) => nextAlertOn <= getLocalDate(now, timeZone));

  for (const document of dueDocuments) {
    await database.transaction().execute(async (transaction) => {
      await lockDocumentRow(transaction, document);
      await refreshDocument(dependencies, transaction, document);
    });
  }
}
