import { HEARTBEAT_INTERVAL_MS, UNAUTHENTICATED_CLOSE_CODE } from '@fleet/contract/realtime';
import { startTestServer } from '@fleet/dev/testing/test-server';
import { openSocket, subscribeSocket } from '@fleet/dev/testing/test-socket';
import { createAdmin } from '@fleet/dev/testing/user-factories';
import { afterEach, beforeEach, expect, it, vi } from 'vitest';

const ABNORMAL_CLOSE_CODE = 1006;

const testServer = await startTestServer();
await testServer.server.ready();

beforeEach(() => void vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] }));
afterEach(() => void vi.useRealTimers());

it('sends a heartbeat on an idle socket', async () => {
  const socket = await subscribeSocket(testServer, await createAdmin(testServer));

  vi.advanceTimersByTime(HEARTBEAT_INTERVAL_MS);

  await socket.waitForMessage({ type: 'heartbeat' });
});

it('closes a socket that has not authenticated by the first heartbeat', async () => {
  const socket = await openSocket(testServer);

  vi.advanceTimersByTime(HEARTBEAT_INTERVAL_MS);

  expect(await socket.closed).toBe(UNAUTHENTICATED_CLOSE_CODE);
});

it('terminates a socket that has not answered by the next heartbeat', async () => {
  const socket = await subscribeSocket(testServer, await createAdmin(testServer));

  // Both intervals elapse synchronously, so the pong cannot arrive between them.
  vi.advanceTimersByTime(2 * HEARTBEAT_INTERVAL_MS);

  expect(await socket.closed).toBe(ABNORMAL_CLOSE_CODE);
});
