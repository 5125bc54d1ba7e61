import { randomUUID } from 'node:crypto';
import type { PushMessage, PushSender } from '@fleet/server/adapters/push-sender';

export interface FakePushSender extends PushSender {
  listMessages(pushToken: string): PushMessage[];
}

export function createFakePushSender(): FakePushSender {
  const sentMessages: PushMessage[] = [];
  return {
    send(messages) {
      sentMessages.push(...messages);
      return Promise.resolve(messages.map(() => ({ status: 'accepted', ticketId: randomUUID() })));
    },
    listUnregisteredTicketIds: () => Promise.resolve([]),
    listMessages: (pushToken) => sentMessages.filter((message) => message.to === pushToken),
  };
}
