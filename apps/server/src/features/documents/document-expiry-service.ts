import { formatLocalDate, getLocalDate, type LocalDate } from '@fleet/domain/calendar';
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
import { lockOwner, notifyOwner, publishDocumentChange } from './document-owner-service.ts';
import { findDocumentRow, listAlertDueDocumentRows, type DocumentRow } from './document-queries.ts';
import { updateDocumentRow } from './document-write-queries.ts';

/** Raises the alert of the latest threshold reached, once per document and expiry date, and schedules the next one. */
export async function evaluateExpiry(
  dependencies: Dependencies,
  transaction: Transaction,
  document: DocumentRow,
  today: LocalDate,
): Promise<void> {
  const { id, orgId, expiresOn, ownerName, type } = document;
  if (document.approvalStatus !== 'current') return;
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
  if (isNewAlert) await notifyOwner(dependencies, transaction, document, summary, 'Upload the renewed document.');
}

/** Catches up after downtime with one alert per document, for the latest threshold reached. */
export async function raiseDocumentExpiryAlerts(dependencies: Dependencies): Promise<void> {
  const { database, clock } = dependencies;
  const now = clock.now();
  // No time zone is more than a day ahead of UTC.
  const candidates = await listAlertDueDocumentRows(database, getLocalDate(addMilliseconds(now, DAY_MS), 'UTC'));

  for (const candidate of candidates) {
    const today = getLocalDate(now, candidate.timeZone);
    if (candidate.nextAlertOn > today) continue;
    await database.transaction().execute(async (transaction) => {
      await lockOwner(transaction, candidate.orgId, candidate);
      // The document may have been renewed or deleted since the scan.
      const document = await findDocumentRow(transaction, candidate.orgId, candidate.id);
      if (!document) return;
      await evaluateExpiry(dependencies, transaction, document, today);
      await publishDocumentChange(transaction, document);
    });
  }
}
