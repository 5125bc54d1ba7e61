import { ALERT_PREF_BY_KIND, type AlertKind, type RecordReference } from '@fleet/contract/alerts';
import type { Actor } from '../../actor.ts';
import { ApplicationError } from '../../application-error.ts';
import type { Transaction } from '../../database/database.ts';
import type { Dependencies } from '../../dependencies.ts';
import { enqueueJob } from '../../jobs/job-queue.ts';
import { lockSession } from '../auth/session-queries.ts';
import { deleteSessionPushToken, listPushTokens, listSubscribedManagerIds, upsertPushToken } from './push-queries.ts';
import { SEND_PUSH_QUEUE } from './push-queues.ts';

/** The text appears on lock screens, so it must not contain customer details. */
interface PushContent extends RecordReference {
  orgId: string;
  title: string;
  body: string;
}

interface DriverPush extends PushContent {
  driverId: string;
  /** Marks the message as an offer: it is audible, and is discarded at this time. */
  offerExpiresAt?: string;
}

const OFFER_JOB_PRIORITY = 1;

/** The message is sent after `transaction` commits. */
export async function enqueueDriverPush(
  { jobQueue }: Dependencies,
  transaction: Transaction,
  { driverId, ...content }: DriverPush,
): Promise<void> {
  const userIds = [driverId];
  const tokens = await listPushTokens(transaction, content.orgId, userIds);
  if (tokens.length === 0) return;
  const priority = content.offerExpiresAt ? OFFER_JOB_PRIORITY : 0;
  await enqueueJob(jobQueue, transaction, SEND_PUSH_QUEUE, { ...content, userIds }, { priority });
}

/** The message is sent after `transaction` commits, to the managers who have `alertKind` switched on. */
export async function enqueueManagerPush(
  { jobQueue }: Dependencies,
  transaction: Transaction,
  alertKind: AlertKind,
  content: PushContent,
): Promise<void> {
  const userIds = await listSubscribedManagerIds(transaction, content.orgId, ALERT_PREF_BY_KIND[alertKind]);
  if (userIds.length > 0) await enqueueJob(jobQueue, transaction, SEND_PUSH_QUEUE, { ...content, userIds });
}

/** A session is one device, so the token replaces the session's previous one. */
export async function registerPushToken({ database }: Dependencies, actor: Actor, token: string): Promise<void> {
  await database.transaction().execute(async (transaction) => {
    const session = await lockSession(transaction, actor.sessionId);
    if (!session) throw new ApplicationError('unauthenticated', `sessionId=${actor.sessionId} has ended`);
    await deleteSessionPushToken(transaction, actor.sessionId);
    await upsertPushToken(transaction, actor, token);
  });
}

export async function unregisterPushToken({ database }: Dependencies, actor: Actor): Promise<void> {
  await deleteSessionPushToken(database, actor.sessionId);
}
