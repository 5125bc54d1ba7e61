import { SECOND_MS } from '@fleet/domain/time';
import { Expo, type ExpoPushMessage, type ExpoPushReceipt, type ExpoPushTicket } from 'expo-server-sdk';
import { Agent, type Dispatcher } from 'undici';
import type { PushMessage, PushSender, PushTicket } from './push-sender.ts';

interface ConnectionOptions {
  dispatcher?: Dispatcher;
  timeoutMs?: number;
}

const DEFAULT_TIMEOUT_MS = 10 * SECOND_MS;

function toExpoMessage({ ttlSeconds, ...message }: PushMessage): ExpoPushMessage {
  const isOffer = message.channelId === 'offers';
  return { ...message, ttl: ttlSeconds, priority: isOffer ? 'high' : 'default', sound: isOffer ? 'default' : null };
}

function isUnregistered(result: ExpoPushTicket | ExpoPushReceipt): boolean {
  return result.status === 'error' && result.details?.error === 'DeviceNotRegistered';
}

function toPushTicket(ticket: ExpoPushTicket): PushTicket {
  if (ticket.status === 'ok') return { status: 'accepted', ticketId: ticket.id };
  if (isUnregistered(ticket)) return { status: 'unregistered' };
  return { status: 'failed', errorCode: ticket.details?.error ?? 'Unknown' };
}

/** The SDK retries only status 429. Every other failure is thrown, and the job queue retries it. */
export function createExpoPushSender(
  accessToken?: string,
  { dispatcher = new Agent(), timeoutMs = DEFAULT_TIMEOUT_MS }: ConnectionOptions = {},
): PushSender {
  // The SDK sets no timeout of its own.
  const httpAgent = dispatcher.compose(
    (dispatch) => (options, handler) =>
      dispatch({ ...options, headersTimeout: timeoutMs, bodyTimeout: timeoutMs }, handler),
  );
  const expo = new Expo({ accessToken, httpAgent });

  return {
    async send(messages) {
      const chunks = expo.chunkPushNotifications(messages.map(toExpoMessage));
      const tickets = await Promise.all(chunks.map((chunk) => expo.sendPushNotificationsAsync(chunk)));
      return tickets.flat().map(toPushTicket);
    },

    async listUnregisteredTicketIds(ticketIds) {
      const chunks = expo.chunkPushNotificationReceiptIds(ticketIds);
      const responses = await Promise.all(chunks.map((chunk) => expo.getPushNotificationReceiptsAsync(chunk)));
      return responses
        .flatMap((receiptByTicketId) => Object.entries(receiptByTicketId))
        .filter(([, receipt]) => isUnregistered(receipt))
        .map(([ticketId]) => ticketId);
    },
  };
}
