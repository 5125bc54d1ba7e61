import { HEARTBEAT_INTERVAL_MS, UNAUTHENTICATED_CLOSE_CODE } from '@fleet/contract/realtime';
import { FakeSocket } from '../../testing/fake-socket';
import { createSocketClient, READ_TIMEOUT_MS } from './socket-client';

const FIRST_RECONNECT_DELAY_MS = 500;

async function connectClient() {
  jest.useFakeTimers();
  const sockets: FakeSocket[] = [];
  const messages: unknown[] = [];
  const credentials = { accessToken: 'first-token' };
  const client = createSocketClient({
    createSocket: () => {
      const socket = new FakeSocket();
      sockets.push(socket);
      return socket;
    },
    getAccessToken: () => Promise.resolve(credentials.accessToken),
    refreshAccessToken: () => Promise.resolve((credentials.accessToken = 'refreshed-token')),
    onMessage: (message) => messages.push(message),
    onDisconnect: () => undefined,
  });
  client.connect();
  await openSocket(sockets[0]);
  sockets[0].receive({ type: 'ready' });
  return { client, sockets, messages, credentials };
}

async function openSocket(socket: FakeSocket) {
  socket.open();
  await jest.advanceTimersByTimeAsync(0);
}

it('sends the access token as its first message', async () => {
  const { sockets } = await connectClient();

  expect(sockets[0].sentMessages).toEqual([{ accessToken: 'first-token' }]);
});

it('replaces a socket that goes silent', async () => {
  const { sockets } = await connectClient();

  await jest.advanceTimersByTimeAsync(READ_TIMEOUT_MS + FIRST_RECONNECT_DELAY_MS);

  expect(sockets.map(({ readyState }) => readyState)).toEqual([sockets[0].CLOSED, sockets[0].CONNECTING]);
});

it('keeps a socket that receives heartbeats', async () => {
  const { sockets } = await connectClient();
  setInterval(() => sockets[0].receive({ type: 'heartbeat' }), HEARTBEAT_INTERVAL_MS);

  await jest.advanceTimersByTimeAsync(3 * READ_TIMEOUT_MS);

  expect(sockets).toHaveLength(1);
});

it('keeps trying while no connection opens', async () => {
  const { sockets } = await connectClient();
  sockets[0].close(1006);

  await jest.advanceTimersByTimeAsync(25_000);

  expect(sockets).toHaveLength(4);
});

it('reconnects with a refreshed token after the server rejects one', async () => {
  const { sockets } = await connectClient();

  sockets[0].close(UNAUTHENTICATED_CLOSE_CODE);
  await jest.advanceTimersByTimeAsync(FIRST_RECONNECT_DELAY_MS);
  await openSocket(sockets[1]);

  expect(sockets[1].sentMessages).toEqual([{ accessToken: 'refreshed-token' }]);
});

it('sends a rotated token on the open socket', async () => {
  const { sockets, credentials } = await connectClient();
  credentials.accessToken = 'rotated-token';

  sockets[0].receive({ type: 'heartbeat' });
  await jest.advanceTimersByTimeAsync(0);

  expect(sockets[0].sentMessages).toEqual([{ accessToken: 'first-token' }, { accessToken: 'rotated-token' }]);
});

it('ignores a message that it does not know', async () => {
  const { sockets, messages } = await connectClient();

  sockets[0].onmessage?.(new MessageEvent('message', { data: '<html>' }));

  expect(messages).toEqual([{ type: 'ready' }]);
});

it('stays closed after disconnect', async () => {
  const { client, sockets } = await connectClient();

  client.disconnect();
  await jest.advanceTimersByTimeAsync(3 * READ_TIMEOUT_MS);

  expect(sockets.map(({ readyState }) => readyState)).toEqual([sockets[0].CLOSED]);
});
