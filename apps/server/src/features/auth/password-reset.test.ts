import { HOUR_MS } from '@fleet/domain/time';
import {
  createEmail,
  createInvitation,
  sendConcurrently,
  sendLogin,
  sendRedeemCode,
} from '@fleet/dev/testing/auth-requests';
import { startTestServer } from '@fleet/dev/testing/test-server';
import { createAdmin } from '@fleet/dev/testing/user-factories';
import { expect, it } from 'vitest';
import { createResetCode, sendResetEmail } from './password-reset-service.ts';

const testServer = await startTestServer();
const { clock, emailSender, runDueJobs, sendRequest } = testServer;

const NEW_PASSWORD = 'a brand new password';

async function requestReset(email: string) {
  const response = await sendRequest(null, 'POST', '/auth/forgot-password', { email });
  await runDueJobs();
  return response;
}

async function resetPassword(email: string) {
  await requestReset(email);
  const oneTimeCode = /\d{8}/.exec(emailSender.listEmails(email).at(-1)?.text ?? '')?.[0] ?? '';
  return sendRedeemCode(testServer, email, oneTimeCode, NEW_PASSWORD);
}

it('answers a known and an unknown address identically', async () => {
  const admin = await createAdmin(testServer);

  const responses = [await requestReset(admin.email), await requestReset(createEmail())];

  expect(responses.map(({ statusCode, body }) => [statusCode, body])).toEqual([
    [202, {}],
    [202, {}],
  ]);
});

it('replaces the password with the e-mailed code', async () => {
  const admin = await createAdmin(testServer);

  await resetPassword(admin.email);

  expect(await sendLogin(testServer, admin.email, NEW_PASSWORD)).toMatchObject({ statusCode: 200 });
  expect(await sendLogin(testServer, admin.email)).toMatchObject({ statusCode: 401 });
});

it("revokes the user's sessions when the code is redeemed", async () => {
  const admin = await createAdmin(testServer);

  await resetPassword(admin.email);

  expect(await sendRequest(admin, 'GET', '/me')).toMatchObject({ statusCode: 401 });
});

it('ends a lockout when the code is redeemed', async () => {
  const admin = await createAdmin(testServer);
  await sendConcurrently(5, () => sendLogin(testServer, admin.email, 'wrong password'));

  await resetPassword(admin.email);

  expect(await sendLogin(testServer, admin.email, NEW_PASSWORD)).toMatchObject({ statusCode: 200 });
});

it('sends at most 3 codes an hour', async () => {
  const admin = await createAdmin(testServer);

  await sendConcurrently(6, () => requestReset(admin.email));

  expect(emailSender.listEmails(admin.email)).toHaveLength(3);
});

it('sends a code again an hour later', async () => {
  const admin = await createAdmin(testServer);
  await sendConcurrently(3, () => requestReset(admin.email));
  await clock.advance(HOUR_MS);

  await requestReset(admin.email);

  expect(emailSender.listEmails(admin.email)).toHaveLength(4);
});

it('sends nothing to an unknown address', async () => {
  const email = createEmail();

  await requestReset(email);

  expect(emailSender.listEmails(email)).toEqual([]);
});

it('does not replace the code of an unredeemed invitation', async () => {
  const { user, oneTimeCode } = await createInvitation(testServer, await createAdmin(testServer));

  await requestReset(user.email);

  expect(await sendRedeemCode(testServer, user.email, oneTimeCode)).toMatchObject({ statusCode: 200 });
});

it("keeps an operator's code valid when a later e-mail fails", async () => {
  const { email } = await createAdmin(testServer);
  const oneTimeCode = await createResetCode(testServer, email);
  const dependencies = { ...testServer, emailSender: { send: () => Promise.reject(new Error('SMTP is down')) } };

  await expect(sendResetEmail(dependencies, { email })).rejects.toThrow('SMTP is down');

  expect(await sendRedeemCode(testServer, email, oneTimeCode)).toMatchObject({ statusCode: 200 });
});
