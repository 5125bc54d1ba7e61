import { randomUUID } from 'node:crypto';
import { startFakeExpoApi } from '@fleet/dev/fakes/fake-expo-api';
import { afterAll, afterEach, expect, it } from 'vitest';
import type { PushMessage } from './push-sender.ts';

const expoApi = await startFakeExpoApi({ timeoutMs: 2000 });
const { pushSender } = expoApi;

afterEach(() => expoApi.setAvailability('available'));
afterAll(() => expoApi.stop());

function buildMessage(overrides: Partial<PushMessage> = {}): PushMessage {
  return {
    to: `ExponentPushToken[${randomUUID()}]`,
    title: 'Trip update',
    body: 'T-000001 was picked up',
    data: { refType: 'trip', refId: randomUUID() },
    channelId: 'updates',
    ...overrides,
  };
}

it('sends the text and the record reference', async () => {
  const message = buildMessage();

  await pushSender.send([message]);

  expect(expoApi.listMessages(message.to)).toMatchObject([
    { title: message.title, body: message.body, data: message.data },
  ]);
});

it('sends an offer with sound, high priority and a time to live', async () => {
  const offer = buildMessage({ channelId: 'offers', ttlSeconds: 170 });

  await pushSender.send([offer]);

  expect(expoApi.listMessages(offer.to)).toMatchObject([
    { channelId: 'offers', sound: 'default', priority: 'high', ttl: 170 },
  ]);
});

it('returns the tickets of several chunks in message order', async () => {
  const unregistered = buildMessage();
  expoApi.unregisterDevice(unregistered.to);
  const messages = Array.from({ length: 250 }, () => buildMessage()).with(170, unregistered);

  const tickets = await pushSender.send(messages);

  expect(tickets.map(({ status }) => status)).toEqual(Array(250).fill('accepted').with(170, 'unregistered'));
});

it('lists the tickets whose receipts report an unregistered device', async () => {
  const unregistered = buildMessage();
  const tickets = await pushSender.send([buildMessage(), unregistered]);
  const ticketIds = tickets.filter((ticket) => ticket.status === 'accepted').map(({ ticketId }) => ticketId);
  expoApi.unregisterDevice(unregistered.to);

  expect(await pushSender.listUnregisteredTicketIds(ticketIds)).toEqual([ticketIds[1]]);
});

it('throws when the service answers with an error status', async () => {
  expoApi.setAvailability('failing');

  await expect(pushSender.send([buildMessage()])).rejects.toMatchObject({ statusCode: 503 });
});

it('throws when the service does not answer within the timeout', async () => {
  expoApi.setAvailability('unresponsive');

  await expect(pushSender.send([buildMessage()])).rejects.toMatchObject({ cause: { code: 'UND_ERR_HEADERS_TIMEOUT' } });
});
