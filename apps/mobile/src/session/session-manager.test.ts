import { MINUTE_MS } from '@fleet/domain/time';
import { listBodies } from '../../testing/driver-device';
import { createErrorResponse } from '../../testing/fake-api';
import { createFakePlatform } from '../../testing/fake-platform';
import { createMemoryStore } from '../../testing/memory-store';
import { buildSession, TEST_USER_ID } from '../../testing/session-factories';
import { unwrap } from '../api/unwrap';
import { createServices } from '../services/create-services';

const REFRESHED_SESSION = { ...buildSession(), accessToken: 'access-token-2', refreshToken: 'refresh-token-2' };

async function signIn() {
  const platform = createFakePlatform();
  platform.api.setHandlers({ 'POST /auth/refresh': REFRESHED_SESSION, 'POST /auth/logout': null });
  const services = createServices(platform);
  await services.session.signIn(buildSession());
  return { platform, ...services };
}

function rejectKeychainAccess() {
  return Promise.reject(new Error('the keychain is locked'));
}

it('restores the session after a restart without a network', async () => {
  const { platform } = await signIn();
  platform.setOnline(false);
  const { session } = createServices(platform);

  await session.load();

  expect(session.store.getState().account.user.id).toBe(TEST_USER_ID);
});

it('starts signed out after a reinstall that kept the keychain', async () => {
  const { platform } = await signIn();
  const { session } = createServices({ ...platform, keyValueStore: createMemoryStore() });

  await session.load();

  expect(session.store.getState()).toMatchObject({ isLoaded: true, account: null });
});

it('signs nobody out while the keychain is locked', async () => {
  const { platform } = await signIn();
  jest.spyOn(platform.secureStorage, 'getItem').mockImplementationOnce(rejectKeychainAccess);
  const { session } = createServices(platform);

  await expect(session.load()).rejects.toThrow('the keychain is locked');

  expect(await session.getAccessToken()).toBe('access-token');
});

it('repeats a request with a new token after a 401', async () => {
  const { platform, api } = await signIn();
  const responses = [createErrorResponse(401, 'unauthenticated'), { status: 'ok' }];
  platform.api.setHandlers({ 'GET /health': () => responses.shift() });

  expect(await unwrap(api.GET('/health'))).toEqual({ status: 'ok' });
});

it('shares one refresh among concurrent callers', async () => {
  const { platform, session } = await signIn();

  const tokens = await Promise.all([
    session.refreshAccessToken('access-token'),
    session.refreshAccessToken('access-token'),
  ]);

  expect(tokens).toEqual(['access-token-2', 'access-token-2']);
  expect(platform.api.listRequests('POST /auth/refresh')).toHaveLength(1);
});

it('replaces an access token before it expires', async () => {
  jest.useFakeTimers();
  const { session } = await signIn();

  jest.advanceTimersByTime(13 * MINUTE_MS);

  expect(await session.getAccessToken()).toBe('access-token-2');
});

it('keeps using the stored refresh token when its successor cannot be stored', async () => {
  const { platform, session } = await signIn();
  jest.spyOn(platform.secureStorage, 'setItem').mockImplementation(rejectKeychainAccess);

  await session.refreshAccessToken(await session.refreshAccessToken('access-token'));

  expect(listBodies(platform.api, 'POST /auth/refresh')).toEqual([
    { refreshToken: 'refresh-token' },
    { refreshToken: 'refresh-token' },
  ]);
});

it('signs out when the server rejects the refresh token', async () => {
  const { platform, session } = await signIn();
  platform.api.setHandlers({ 'POST /auth/refresh': createErrorResponse(401, 'invalid_refresh_token') });

  await expect(session.refreshAccessToken('access-token')).rejects.toThrow();

  expect(session.store.getState()).toMatchObject({ account: null, wasRevoked: true });
});

it.each([
  ['a server fault', createErrorResponse(500, 'internal_error')],
  ['a rate limit', createErrorResponse(429, 'rate_limited')],
  ["a proxy's 401", new Response('Unauthorized', { status: 401 })],
])('stays signed in when a refresh meets %s', async (_name, response) => {
  const { platform, session } = await signIn();
  platform.api.setHandlers({ 'POST /auth/refresh': response });

  await expect(session.refreshAccessToken('access-token')).rejects.toThrow();

  expect(await session.getAccessToken()).toBe('access-token');
});

it('stays signed out when a refresh completes after the sign-out', async () => {
  const { platform, session } = await signIn();
  const refresh = session.refreshAccessToken('access-token');

  await session.signOut();

  await expect(refresh).rejects.toMatchObject({ errorCode: 'unauthenticated' });
  expect(await createServices(platform).session.getAccessToken()).toBeUndefined();
});

it('signs out without a network', async () => {
  const { platform, session } = await signIn();
  platform.setOnline(false);

  await session.signOut();

  expect(await createServices(platform).session.getAccessToken()).toBeUndefined();
});
