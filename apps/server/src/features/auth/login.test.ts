import { MINUTE_MS } from '@fleet/domain/time';
import {
  countStatusCodes,
  createEmail,
  getStatusWithToken,
  logIn,
  sendConcurrently,
  sendLogin,
} from '@fleet/dev/testing/auth-requests';
import { startTestServer } from '@fleet/dev/testing/test-server';
import { createAdmin, createDriver } from '@fleet/dev/testing/user-factories';
import { describe, expect, it } from 'vitest';

const testServer = await startTestServer();
const { clock } = testServer;

function sendWrongPasswords(email: string, attemptCount: number) {
  return sendConcurrently(attemptCount, () => sendLogin(testServer, email, 'wrong password'));
}

describe('POST /auth/login', () => {
  it('returns the user and the organisation', async () => {
    const admin = await createAdmin(testServer);

    const session = await logIn(testServer, admin.email);

    expect(session).toMatchObject({ user: { id: admin.userId, role: 'admin' }, organisation: { name: 'North Haul' } });
  });

  it('returns an access token that authenticates requests', async () => {
    const admin = await createAdmin(testServer);

    const { accessToken } = await logIn(testServer, admin.email);

    expect(await getStatusWithToken(testServer, accessToken)).toBe(200);
  });

  it('ignores the case and surrounding spaces of the address', async () => {
    const admin = await createAdmin(testServer);

    const response = await sendLogin(testServer, ` ${admin.email.toUpperCase()} `);

    expect(response.statusCode).toBe(200);
  });

  it('answers a wrong password and an unknown address identically', async () => {
    const admin = await createAdmin(testServer);

    const wrongPasswordResponse = await sendLogin(testServer, admin.email, 'wrong password');
    const unknownAddressResponse = await sendLogin(testServer, createEmail());

    expect(wrongPasswordResponse).toMatchObject({ statusCode: 401, body: { errorCode: 'invalid_credentials' } });
    expect(unknownAddressResponse.body).toEqual(wrongPasswordResponse.body);
  });

  it('tells a deactivated user with the correct password why sign-in is refused', async () => {
    const admin = await createAdmin(testServer);
    const driver = await createDriver(testServer, admin.orgId, { active: false });

    const response = await sendLogin(testServer, driver.email);

    expect(response).toMatchObject({ statusCode: 401, body: { errorCode: 'account_deactivated' } });
  });
});

describe('lockout', () => {
  it('refuses the correct password after 5 wrong ones', async () => {
    const admin = await createAdmin(testServer);
    await sendWrongPasswords(admin.email, 5);

    const response = await sendLogin(testServer, admin.email);

    expect(response).toMatchObject({
      statusCode: 429,
      headers: { 'retry-after': '900' },
      body: { errorCode: 'account_locked' },
    });
  });

  it('ends after 15 minutes, even with attempts during the lockout', async () => {
    const admin = await createAdmin(testServer);
    await sendWrongPasswords(admin.email, 5);
    await clock.advance(14 * MINUTE_MS);
    await sendWrongPasswords(admin.email, 1);
    await clock.advance(MINUTE_MS);

    const response = await sendLogin(testServer, admin.email);

    expect(response.statusCode).toBe(200);
  });

  it('counts from zero after a successful sign-in', async () => {
    const admin = await createAdmin(testServer);
    await sendWrongPasswords(admin.email, 4);
    await logIn(testServer, admin.email);
    await sendWrongPasswords(admin.email, 4);

    const response = await sendLogin(testServer, admin.email);

    expect(response.statusCode).toBe(200);
  });

  it('answers only 5 of 20 concurrent guesses', async () => {
    const admin = await createAdmin(testServer);

    const responses = await sendWrongPasswords(admin.email, 20);

    expect(countStatusCodes(responses)).toEqual({ 401: 5, 429: 15 });
  });

  it('applies to an unknown address too', async () => {
    const responses = await sendWrongPasswords(createEmail(), 6);

    expect(countStatusCodes(responses)).toEqual({ 401: 5, 429: 1 });
  });

  it('does not apply to concurrent sign-ins with the correct password', async () => {
    const admin = await createAdmin(testServer);

    const responses = await sendConcurrently(10, () => sendLogin(testServer, admin.email));

    expect(countStatusCodes(responses)).toEqual({ 200: 10 });
  });

  it('leaves existing sessions working', async () => {
    const admin = await createAdmin(testServer);
    await sendWrongPasswords(admin.email, 5);

    const response = await testServer.sendRequest(admin, 'GET', '/me');

    expect(response.statusCode).toBe(200);
  });
});
