import type { RecordReference } from '@fleet/contract/alerts';

export interface PushMessage {
  to: string;
  title: string;
  body: string;
  data: RecordReference;
  channelId: 'offers' | 'updates';
  ttlSeconds?: number;
}

export type PushTicket =
  { status: 'accepted'; ticketId: string } | { status: 'unregistered' } | { status: 'failed'; errorCode: string };

export interface PushSender {
  /** Returns one ticket per message, in order. Throws when the service is unreachable. */
  send(messages: PushMessage[]): Promise<PushTicket[]>;
  /** Returns the tickets whose receipts report that the device is no longer registered. */
  listUnregisteredTicketIds(ticketIds: string[]): Promise<string[]>;
}
