import { sessionSchema } from '@fleet/contract/auth';
import { DAY_MS, MINUTE_MS, SECOND_MS } from '@fleet/domain/time';
import { createPushToken } from '@fleet/dev/testing/alert-factories';
import { getStatusWithToken, logIn } from '@fleet/dev/testing/auth-requests';
import { startTestServer } from '@fleet/dev/testing/test-server';
import { createAdmin } from '@fleet/dev/testing/user-factories';
import { describe, expect, it } from 'vitest';
import { listPushTokens } from '../push/push-queries.ts';
import { signAccessToken } from './access-token.ts';
import { createAuthenticator } from './authenticator.ts';
import { deleteSession } from './session-queries.ts';
import { deleteExpiredCredentials } from './session-service.ts';

const testServer = await startTestServer();
const { clock, config, database, sendRequest } = testServer;

const REJECTED_REFRESH = { statusCode: 401, body: { errorCode: 'invalid_refresh_token' } };

async function createSession() {
  return logIn(testServer, (await createAdmin(testServer)).email);
}

function sendRefresh(refreshToken: string) {
  return sendRequest(null, 'POST', '/auth/refresh', { refreshToken });
}

async function refreshTokens(refreshToken: string) {
  return sessionSchema.parse((await sendRefresh(refreshToken)).body);
}

describe('access token', () => {
  it('expires after 15 minutes, also when it was verified before', async () => {
    const { accessToken } = await createSession();
    await getStatusWithToken(testServer, accessToken);

    await clock.advance(15 * MINUTE_MS);

    expect(await getStatusWithToken(testServer, accessToken)).toBe(401);
  });

  it('is rejected when signed with another secret', async () => {
    const admin = await createAdmin(testServer);
    const otherConfig = { ...config, TOKEN_SECRET: 'another-secret-of-at-least-32-characters' };

    const accessToken = await signAccessToken({ clock, config: otherConfig }, admin.sessionId);

    expect(await getStatusWithToken(testServer, accessToken)).toBe(401);
  });

  it('is rejected without a signature', async () => {
    const { accessToken } = await createSession();
    const header = Buffer.from('{"alg":"none"}').toString('base64url');

    expect(await getStatusWithToken(testServer, `${header}.${accessToken.split('.')[1]}.`)).toBe(401);
  });

  it('is not accepted as a refresh token', async () => {
    const { accessToken } = await createSession();

    expect(await sendRefresh(accessToken)).toMatchObject(REJECTED_REFRESH);
  });
});

describe('refresh token', () => {
  it('yields a working access token after the old one expired', async () => {
    const { refreshToken } = await createSession();
    await clock.advance(DAY_MS);

    const { accessToken } = await refreshTokens(refreshToken);

    expect(await getStatusWithToken(testServer, accessToken)).toBe(200);
  });

  it('stays valid while its successor is unused', async () => {
    const first = await createSession();
    await refreshTokens(first.refreshToken);

    const retried = await refreshTokens(first.refreshToken);

    expect(await sendRefresh(retried.refreshToken)).toMatchObject({ statusCode: 200 });
  });

  it('voids its unused successor when it is retried', async () => {
    const first = await createSession();
    const lost = await refreshTokens(first.refreshToken);

    await refreshTokens(first.refreshToken);

    expect(await sendRefresh(lost.refreshToken)).toMatchObject(REJECTED_REFRESH);
  });

  it('revokes the token family when it is reused after its successor', async () => {
    const first = await createSession();
    const second = await refreshTokens(first.refreshToken);
    const third = await refreshTokens(second.refreshToken);

    await sendRefresh(first.refreshToken);

    expect(await sendRefresh(third.refreshToken)).toMatchObject(REJECTED_REFRESH);
    expect(await getStatusWithToken(testServer, third.accessToken)).toBe(401);
  });

  it('expires after 60 days without use', async () => {
    const { refreshToken } = await createSession();

    await clock.advance(60 * DAY_MS);

    expect(await sendRefresh(refreshToken)).toMatchObject(REJECTED_REFRESH);
  });

  it('is not accepted as an access token', async () => {
    const { refreshToken } = await createSession();

    expect(await getStatusWithToken(testServer, refreshToken)).toBe(401);
  });
});

describe('POST /auth/logout', () => {
  it('revokes both tokens', async () => {
    const { accessToken, refreshToken } = await createSession();

    await sendRequest(null, 'POST', '/auth/logout', { refreshToken });

    expect(await getStatusWithToken(testServer, accessToken)).toBe(401);
    expect(await sendRefresh(refreshToken)).toMatchObject(REJECTED_REFRESH);
  });

  it("removes the device's push token", async () => {
    const { accessToken, refreshToken, user } = await createSession();
    await createPushToken(testServer, await createAuthenticator(testServer).authenticate(accessToken));

    await sendRequest(null, 'POST', '/auth/logout', { refreshToken });

    expect(await listPushTokens(database, user.orgId, [user.id])).toEqual([]);
  });

  it("leaves the user's other sessions working", async () => {
    const admin = await createAdmin(testServer);
    const { refreshToken } = await logIn(testServer, admin.email);

    await sendRequest(null, 'POST', '/auth/logout', { refreshToken });

    expect(await sendRequest(admin, 'GET', '/me')).toMatchObject({ statusCode: 200 });
  });
});

describe('deleteExpiredCredentials', () => {
  it('deletes an idle session and keeps a refreshed one', async () => {
    const admin = await createAdmin(testServer);
    const { refreshToken } = await logIn(testServer, admin.email);
    await clock.advance(59 * DAY_MS);
    const refreshed = await refreshTokens(refreshToken);
    await clock.advance(2 * DAY_MS);

    await deleteExpiredCredentials(testServer);

    expect(await sendRequest(admin, 'GET', '/me')).toMatchObject({ statusCode: 401 });
    expect(await sendRefresh(refreshed.refreshToken)).toMatchObject({ statusCode: 200 });
  });
});

describe('authenticator', () => {
  async function authenticateAdmin() {
    const admin = await createAdmin(testServer);
    const accessToken = await signAccessToken(testServer, admin.sessionId);
    const authenticator = createAuthenticator(testServer);
    await authenticator.authenticate(accessToken);
    return { admin, accessToken, authenticator };
  }

  it('caches the actor', async () => {
    const { admin, accessToken, authenticator } = await authenticateAdmin();

    expect(authenticator.findCachedActor(accessToken)).toMatchObject({ userId: admin.userId });
  });

  it('drops the cached actor after 4 seconds', async () => {
    const { accessToken, authenticator } = await authenticateAdmin();

    await clock.advance(4 * SECOND_MS);

    expect(authenticator.findCachedActor(accessToken)).toBeUndefined();
  });

  it('rejects a revoked session at once', async () => {
    const { admin, accessToken, authenticator } = await authenticateAdmin();

    await deleteSession(database, admin.sessionId);

    expect(await authenticator.authenticate(accessToken)).toBeUndefined();
  });

  it('gives each of two concurrent requests its own actor', async () => {
    const first = await authenticateAdmin();
    const second = await createAdmin(testServer);
    const accessTokens = [await signAccessToken(testServer, second.sessionId), first.accessToken];

    const actors = await Promise.all(accessTokens.map((accessToken) => first.authenticator.authenticate(accessToken)));

    expect(actors).toMatchObject([{ userId: second.userId }, { userId: first.admin.userId }]);
  });
});
