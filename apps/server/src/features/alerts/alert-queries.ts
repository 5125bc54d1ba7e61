import { MAX_UNREAD_COUNT, type Alert, type AlertKind, type AlertListQuery } from '@fleet/contract/alerts';
import { sql, type Insertable } from 'kysely';
import type { Actor } from '../../actor.ts';
import type { Database } from '../../database/database.ts';
import type { Alerts } from '../../database/generated/tables.d.ts';

// Bounds the unread count's cost for a user who has switched off the most frequent kind.
const MAX_SCANNED_ALERT_COUNT = 10_000;

export interface AlertSortKey {
  createdAt: string;
  sequenceNumber: number;
}

/** Resolves to the new id, or to `undefined` when the deduplication key exists. */
export async function insertAlert(database: Database, alert: Insertable<Alerts>): Promise<string | undefined> {
  const row = await database
    .insertInto('alerts')
    .values(alert)
    .onConflict((conflict) => conflict.columns(['orgId', 'deduplicationKey']).doNothing())
    .returning('id')
    .executeTakeFirst();
  return row?.id;
}

function selectLastReadSequenceNumber(userId: string) {
  return sql<number>`coalesce((select last_read_sequence_number from alert_read_marks where user_id = ${userId}), 0)`;
}

/** Newest first. */
export function listAlertRows(
  database: Database,
  { orgId, userId }: Actor,
  { filter, limit, after }: Pick<AlertListQuery, 'filter' | 'limit'> & { after: AlertSortKey | undefined },
): Promise<(Alert & AlertSortKey)[]> {
  const isRead = sql<boolean>`sequence_number <= ${selectLastReadSequenceNumber(userId)} or ${userId} = any(read_by)`;
  let query = database
    .selectFrom('alerts')
    .select(['id', 'kind', 'refType', 'refId', 'title', 'body', 'needsAttention', 'createdAt', 'sequenceNumber'])
    .select(isRead.as('isRead'))
    .where('orgId', '=', orgId);
  if (filter === 'needs_attention') query = query.where('needsAttention', '=', true);
  if (after) {
    query = query.where(sql<boolean>`(created_at, sequence_number) < (${after.createdAt}, ${after.sequenceNumber})`);
  }
  return query.orderBy('createdAt', 'desc').orderBy('sequenceNumber', 'desc').limit(limit).execute();
}

export async function countUnreadAlerts(
  database: Database,
  { orgId, userId }: Actor,
  kinds: AlertKind[],
): Promise<number> {
  const recentAlerts = database
    .selectFrom('alerts')
    .select(['kind', 'readBy'])
    .where('orgId', '=', orgId)
    .where('sequenceNumber', '>', selectLastReadSequenceNumber(userId))
    .orderBy('sequenceNumber', 'desc')
    .limit(MAX_SCANNED_ALERT_COUNT);
  const rows = await database
    .selectFrom(recentAlerts.as('recentAlerts'))
    .select('kind')
    .where(sql<boolean>`kind = any(${kinds}) and ${userId} <> all(read_by)`)
    .limit(MAX_UNREAD_COUNT)
    .execute();
  return rows.length;
}

/** Resolves to false when the organisation has no such alert. */
export async function addAlertReader(database: Database, { orgId, userId }: Actor, alertId: string): Promise<boolean> {
  const { numUpdatedRows } = await database
    .updateTable('alerts')
    .set({ readBy: sql`array_append(array_remove(read_by, ${userId}), ${userId})` })
    .where('orgId', '=', orgId)
    .where('id', '=', alertId)
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0;
}

export async function upsertAlertReadMark(database: Database, { orgId, userId }: Actor): Promise<void> {
  const lastReadSequenceNumber = sql<number>`(select coalesce(max(sequence_number), 0) from alerts where org_id = ${orgId})`;
  await database
    .insertInto('alertReadMarks')
    .values({ orgId, userId, lastReadSequenceNumber })
    .onConflict((conflict) => conflict.column('userId').doUpdateSet({ lastReadSequenceNumber }))
    .execute();
}

export async function deleteAlertRows(database: Database, orgId: string, refIds: string[]): Promise<void> {
  await database
    .deleteFrom('alerts')
    .where('orgId', '=', orgId)
    .where(sql<boolean>`ref_id = any(${refIds})`)
    .execute();
}

export async function replaceAlertDriverName(
  database: Database,
  orgId: string,
  driverId: string,
  driverName: string,
): Promise<void> {
  await database
    .updateTable('alerts')
    .set({ title: sql`replace(title, driver_name, ${driverName})`, driverName })
    .where('orgId', '=', orgId)
    .where('driverId', '=', driverId)
    .execute();
}
