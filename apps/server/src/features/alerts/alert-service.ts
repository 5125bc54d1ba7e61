import type { AlertKind, RecordReference } from '@fleet/contract/alerts';
import type { Transaction } from '../../database/database.ts';
import type { Dependencies } from '../../dependencies.ts';
import { publishChange } from '../../realtime/publish-change.ts';
import { enqueueManagerPush } from '../push/push-service.ts';
import { deleteAlertRows, insertAlert } from './alert-queries.ts';

export interface NewAlert extends RecordReference {
  orgId: string;
  kind: AlertKind;
  /** Also the text of the push message, so it must not contain customer details. */
  title: string;
  /** Shown only in the app. */
  body?: string | null;
  /** For a trip alert whose title names a driver: that driver, and the name as the title has it. */
  driverId?: string | null;
  driverName?: string | null;
  /** Identifies the occurrence within the organisation. */
  deduplicationKey: string;
  /** Defaults to true for every kind except `trip_event`. */
  needsAttention?: boolean;
}

const PUSH_TITLE_BY_KIND: Record<AlertKind, string> = {
  trip_event: 'Trip update',
  late_trip: 'Late trip',
  driver_issue: 'Driver issue',
  stale_location: 'Location lost',
  doc_expiring: 'Document expiring',
  doc_expired: 'Document expiry',
};

/**
 * Stores the alert and enqueues its push message; both commit with `transaction`.
 * Resolves to false, and does nothing, when `deduplicationKey` was used before.
 */
export async function raiseAlert(
  dependencies: Dependencies,
  transaction: Transaction,
  alert: NewAlert,
): Promise<boolean> {
  const { orgId, kind, refType, refId, title, needsAttention = kind !== 'trip_event' } = alert;
  const createdAt = dependencies.clock.now().toISOString();
  const alertId = await insertAlert(transaction, { ...alert, needsAttention, createdAt });
  if (!alertId) return false;

  await publishChange(transaction, { orgId, resource: 'alert', ids: [alertId] });
  const content = { orgId, refType, refId, title: PUSH_TITLE_BY_KIND[kind], body: title };
  await enqueueManagerPush(dependencies, transaction, kind, content);
  return true;
}

/** For records that are deleted, so that no alert opens a missing record. */
export async function deleteRecordAlerts(transaction: Transaction, orgId: string, refIds: string[]): Promise<void> {
  await deleteAlertRows(transaction, orgId, refIds);
  await publishChange(transaction, { orgId, resource: 'alert', ids: [] });
}
