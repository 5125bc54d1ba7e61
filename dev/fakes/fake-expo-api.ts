import { randomUUID } from 'node:crypto';
import { createGunzip } from 'node:zlib';
import cors from '@fastify/cors';
import type { PushSender } from '@fleet/server/adapters/push-sender';
import { createExpoPushSender } from '@fleet/server/adapters/expo-push-sender';
import Fastify from 'fastify';
import { Pool } from 'undici';
import { z } from 'zod';

const MAX_MESSAGES_PER_REQUEST = 100;
const UNREGISTERED_ERROR = { status: 'error', message: 'not registered', details: { error: 'DeviceNotRegistered' } };

const messageSchema = z.looseObject({ to: z.string() });
type ExpoMessage = z.infer<typeof messageSchema>;

const sendBodySchema = z.array(messageSchema).max(MAX_MESSAGES_PER_REQUEST);
const receiptsBodySchema = z.object({ ids: z.array(z.string()) });
const pollQuerySchema = z.object({ to: z.string(), after: z.coerce.number().default(0) });

type Availability = 'available' | 'failing' | 'unresponsive';

/**
 * The two routes of Expo's push API, on loopback.
 * `GET /messages?to=&after=` adds what a device would receive: its messages, from index `after` on.
 */
export interface FakeExpoApi {
  url: string;
  /** The production sender, connected to this server. */
  pushSender: PushSender;
  listMessages(token: string): ExpoMessage[];
  /** Later tickets for this token, and the receipts of its earlier tickets, report `DeviceNotRegistered`. */
  unregisterDevice(token: string): void;
  setAvailability(availability: Availability): void;
  stop(): Promise<void>;
}

export async function startFakeExpoApi({
  port = 0,
  timeoutMs,
}: { port?: number; timeoutMs?: number } = {}): Promise<FakeExpoApi> {
  const messageByTicketId = new Map<string, ExpoMessage>();
  const unregisteredTokens = new Set<string | undefined>();
  let availability: Availability = 'available';

  function listMessages(token: string): ExpoMessage[] {
    return [...messageByTicketId.values()].filter(({ to }) => to === token);
  }

  function createTicket(message: ExpoMessage): object {
    if (unregisteredTokens.has(message.to)) return UNREGISTERED_ERROR;
    const id = randomUUID();
    messageByTicketId.set(id, message);
    return { status: 'ok', id };
  }

  function getReceipt(ticketId: string): object {
    return unregisteredTokens.has(messageByTicketId.get(ticketId)?.to) ? UNREGISTERED_ERROR : { status: 'ok' };
  }

  const server = Fastify({ forceCloseConnections: true });
  await server.register(cors);
  server.addHook('onRequest', (_request, reply, done) => {
    if (availability === 'failing') reply.status(503).send('Service Unavailable');
    if (availability === 'available') done();
  });
  server.addHook('preParsing', async (request, _reply, payload) => {
    if (request.headers['content-encoding'] !== 'gzip') return payload;
    const receivedEncodedLength = Number(request.headers['content-length']);
    return Object.assign(payload.pipe(createGunzip()), { receivedEncodedLength });
  });
  server.post('/--/api/v2/push/send', ({ body }) => ({ data: sendBodySchema.parse(body).map(createTicket) }));
  server.post('/--/api/v2/push/getReceipts', ({ body }) => ({
    data: Object.fromEntries(receiptsBodySchema.parse(body).ids.map((id) => [id, getReceipt(id)])),
  }));
  server.get('/messages', ({ query }) => {
    const { to, after } = pollQuerySchema.parse(query);
    return { messages: listMessages(to).slice(after) };
  });

  const url = await server.listen({ host: '127.0.0.1', port });
  // A pool connects to its own origin, whatever the origin of the request.
  const dispatcher = new Pool(url);

  return {
    url,
    pushSender: createExpoPushSender(undefined, { dispatcher, timeoutMs }),
    listMessages,
    unregisterDevice: (token) => void unregisteredTokens.add(token),
    setAvailability(nextAvailability) {
      availability = nextAvailability;
    },
    async stop() {
      await dispatcher.destroy();
      await server.close();
    },
  };
}
