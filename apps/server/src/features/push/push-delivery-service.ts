import { addMilliseconds, getElapsedMs, MINUTE_MS, SECOND_MS } from '@fleet/domain/time';
import type { PushMessage } from '../../adapters/push-sender.ts';
import type { Dependencies } from '../../dependencies.ts';
import { enqueueJob } from '../../jobs/job-queue.ts';
import { deletePushTokens, listPushTokens } from './push-queries.ts';
import { CHECK_PUSH_RECEIPTS_QUEUE, type PushPayload, type ReceiptPayload } from './push-queues.ts';

const RECEIPT_DELAY_MS = 15 * MINUTE_MS;

/** Returns `undefined` for an offer that has expired. */
function buildMessageContent(payload: PushPayload, now: Date): Omit<PushMessage, 'to'> | undefined {
  const { title, body, refType, refId, offerExpiresAt } = payload;
  const content = { title, body, data: { refType, refId } };
  if (!offerExpiresAt) return { ...content, channelId: 'updates' };
  const ttlSeconds = Math.ceil(getElapsedMs(now, offerExpiresAt) / SECOND_MS);
  return ttlSeconds > 0 ? { ...content, channelId: 'offers', ttlSeconds } : undefined;
}

/** Throws when the push service is unreachable, so that the job is retried. */
export async function sendPush(dependencies: Dependencies, payload: PushPayload): Promise<void> {
  const { database, clock, jobQueue, logger, pushSender } = dependencies;
  const content = buildMessageContent(payload, clock.now());
  const tokens = await listPushTokens(database, payload.orgId, payload.userIds);
  if (!content || tokens.length === 0) return;

  const results = await pushSender.send(tokens.map((to) => ({ ...content, to })));
  const errorCodes = results.flatMap((result) => (result.status === 'failed' ? [result.errorCode] : []));
  if (errorCodes.length > 0) logger.warn({ errorCodes }, 'push service rejected messages');

  const unregisteredTokens = tokens.filter((_, index) => results[index]?.status === 'unregistered');
  await deletePushTokens(database, unregisteredTokens);

  const tickets = tokens.flatMap((token, index) => {
    const result = results[index];
    return result?.status === 'accepted' ? [{ token, ticketId: result.ticketId }] : [];
  });
  if (tickets.length === 0) return;
  const startAfter = addMilliseconds(clock.now(), RECEIPT_DELAY_MS);
  await enqueueJob(jobQueue, database, CHECK_PUSH_RECEIPTS_QUEUE, { tickets }, { startAfter });
}

export async function checkPushReceipts(
  { database, pushSender }: Dependencies,
  { tickets }: ReceiptPayload,
): Promise<void> {
  const unregisteredTicketIds = await pushSender.listUnregisteredTicketIds(tickets.map(({ ticketId }) => ticketId));
  const tokens = tickets.filter(({ ticketId }) => unregisteredTicketIds.includes(ticketId)).map(({ token }) => token);
  await deletePushTokens(database, tokens);
}
