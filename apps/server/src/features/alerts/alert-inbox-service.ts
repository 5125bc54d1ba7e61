import {
  ALERT_PREF_BY_KIND,
  alertKindSchema,
  type Alert,
  type AlertListQuery,
  type UnreadCount,
} from '@fleet/contract/alerts';
import { timestampSchema, type Page } from '@fleet/contract/common';
import { z } from 'zod';
import type { Actor } from '../../actor.ts';
import { createNotFoundError } from '../../application-error.ts';
import { parseCursor, toPage } from '../../database/pagination.ts';
import type { Dependencies } from '../../dependencies.ts';
import { publishChange } from '../../realtime/publish-change.ts';
import { getUser } from '../users/user-queries.ts';
import { addAlertReader, countUnreadAlerts, listAlertRows, upsertAlertReadMark } from './alert-queries.ts';

const sortKeySchema = z.object({
  createdAt: timestampSchema.transform((text) => new Date(text).toISOString()),
  sequenceNumber: z.int(),
});

export async function listAlerts(
  { database }: Dependencies,
  actor: Actor,
  { filter, cursor, limit }: AlertListQuery,
): Promise<Page<Alert>> {
  const after = parseCursor(cursor, sortKeySchema);
  const rows = await listAlertRows(database, actor, { filter, after, limit: limit + 1 });
  return toPage(rows, limit, ({ createdAt, sequenceNumber }) => ({ createdAt, sequenceNumber }));
}

export async function getUnreadCount({ database }: Dependencies, actor: Actor): Promise<UnreadCount> {
  const { alertPrefs } = await getUser(database, actor);
  const kinds = alertKindSchema.options.filter((kind) => alertPrefs[ALERT_PREF_BY_KIND[kind]]);
  return { unreadCount: await countUnreadAlerts(database, actor, kinds) };
}

export async function markAlertRead({ database }: Dependencies, actor: Actor, alertId: string): Promise<void> {
  await database.transaction().execute(async (transaction) => {
    const isFound = await addAlertReader(transaction, actor, alertId);
    if (!isFound) throw createNotFoundError('alertId', alertId);
    await publishChange(transaction, { orgId: actor.orgId, resource: 'alert', ids: [alertId] });
  });
}

export async function markAllAlertsRead({ database }: Dependencies, actor: Actor): Promise<void> {
  await database.transaction().execute(async (transaction) => {
    await upsertAlertReadMark(transaction, actor);
    await publishChange(transaction, { orgId: actor.orgId, resource: 'alert', ids: [] });
  });
}
