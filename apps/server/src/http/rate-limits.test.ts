import { countStatusCodes, logIn, sendConcurrently } from '@fleet/dev/testing/auth-requests';
import { startTestServer } from '@fleet/dev/testing/test-server';
import { createAdmin, createUser, TEST_PASSWORD } from '@fleet/dev/testing/user-factories';
import { beforeEach, expect, it, vi } from 'vitest';
import { MAX_CREDENTIAL_REQUESTS_PER_MINUTE, MAX_REQUESTS_PER_MINUTE } from './rate-limits.ts';

const testServer = await startTestServer();
const { server, sendRequest } = testServer;

// The limiter reads the system time. Freezing it keeps a slow run inside one window.
beforeEach(() => {
  vi.useFakeTimers({ toFake: ['Date'] });
  return () => vi.useRealTimers();
});

function sendLogin(remoteAddress: string, body: object = {}) {
  return server.inject({ method: 'POST', url: '/auth/login', remoteAddress, body });
}

it('limits one user and not a colleague on the same network', async () => {
  const admin = await createAdmin(testServer);
  const manager = await createUser(testServer, admin.orgId, 'manager');
  const headers = { authorization: `Bearer ${(await logIn(testServer, admin.email)).accessToken}` };
  await sendConcurrently(MAX_REQUESTS_PER_MINUTE, () => server.inject({ url: '/trips/invalid-id', headers }));

  const responses = [await sendRequest(admin, 'GET', '/me'), await sendRequest(manager, 'GET', '/me')];

  expect(responses).toMatchObject([
    { statusCode: 429, headers: { 'retry-after': '60' }, body: { errorCode: 'rate_limited' } },
    { statusCode: 200 },
  ]);
});

it('limits the failed sign-ins of one network address', async () => {
  const responses = await sendConcurrently(MAX_CREDENTIAL_REQUESTS_PER_MINUTE + 1, () => sendLogin('127.0.0.2'));

  expect(countStatusCodes(responses)).toEqual({ 400: MAX_CREDENTIAL_REQUESTS_PER_MINUTE, 429: 1 });
});

it('does not count successful sign-ins', async () => {
  const credentials = { email: (await createAdmin(testServer)).email, password: TEST_PASSWORD };
  await sendConcurrently(MAX_CREDENTIAL_REQUESTS_PER_MINUTE - 1, () => sendLogin('127.0.0.3'));

  const responses = [await sendLogin('127.0.0.3', credentials), await sendLogin('127.0.0.3', credentials)];

  expect(countStatusCodes(responses)).toEqual({ 200: 2 });
});

it('ignores X-Forwarded-For from a client that is not a trusted proxy', async () => {
  await sendConcurrently(MAX_CREDENTIAL_REQUESTS_PER_MINUTE, () => sendLogin('127.0.0.4'));
  const headers = { 'x-forwarded-for': '127.0.0.5' };

  const response = await server.inject({ method: 'POST', url: '/auth/login', remoteAddress: '127.0.0.4', headers });

  expect(response.statusCode).toBe(429);
});
