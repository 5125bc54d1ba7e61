import { invitationSchema } from '@fleet/contract/users';
import { DAY_MS } from '@fleet/domain/time';
import {
  countStatusCodes,
  createEmail,
  createInvitation,
  sendConcurrently,
  sendLogin,
  sendRedeemCode,
} from '@fleet/dev/testing/auth-requests';
import { createDocument } from '@fleet/dev/testing/document-factories';
import { startTestServer } from '@fleet/dev/testing/test-server';
import { createAdmin, createDriver } from '@fleet/dev/testing/user-factories';
import { describe, expect, it } from 'vitest';
import { inviteUser } from './invitation-service.ts';

const testServer = await startTestServer();
const { clock, database, emailSender, sendRequest } = testServer;

const INVALID_CODE = { statusCode: 400, body: { errorCode: 'invalid_code' } };

async function createInvitee() {
  const admin = await createAdmin(testServer);
  return { admin, ...(await createInvitation(testServer, admin)) };
}

function getWrongCode(oneTimeCode: string) {
  return oneTimeCode === '00000000' ? '11111111' : '00000000';
}

describe('POST /invite', () => {
  it('e-mails the 8-digit code that it returns', async () => {
    const { user, oneTimeCode } = await createInvitee();

    expect(oneTimeCode).toMatch(/^\d{8}$/);
    expect(emailSender.listEmails(user.email)).toMatchObject([{ text: expect.stringContaining(oneTimeCode) }]);
  });

  it('stores the code as an argon2id hash', async () => {
    const { user } = await createInvitee();

    const rows = await database.selectFrom('oneTimeCodes').selectAll().where('userId', '=', user.id).execute();

    expect(rows).toMatchObject([{ codeHash: expect.stringMatching(/^\$argon2id\$/) }]);
  });

  it('adds an invited driver to the fleet', async () => {
    const { admin, user } = await createInvitee();

    const response = await sendRequest(admin, 'GET', `/drivers/${user.id}`);

    expect(response.body).toMatchObject({ name: 'Mateo Silva', status: 'offline', isInvitationPending: true });
  });

  it('returns the code when the e-mail fails', async () => {
    const admin = await createAdmin(testServer);
    const dependencies = { ...testServer, emailSender: { send: () => Promise.reject(new Error('SMTP is down')) } };

    const invitation = await inviteUser(dependencies, admin, { name: 'Mateo', email: createEmail(), role: 'driver' });

    expect(invitation).toMatchObject({ isEmailSent: false, oneTimeCode: expect.stringMatching(/^\d{8}$/) });
  });

  it('refuses an address that another organisation uses', async () => {
    const admin = await createAdmin(testServer);
    const { email } = await createAdmin(testServer);

    const response = await sendRequest(admin, 'POST', '/invite', {
      name: 'Mateo',
      email: email.toUpperCase(),
      role: 'driver',
    });

    expect(response).toMatchObject({ statusCode: 409, body: { errorCode: 'email_in_use' } });
  });

  it('accepts one of 10 concurrent invitations to one address', async () => {
    const admin = await createAdmin(testServer);
    const body = { name: 'Mateo', email: createEmail(), role: 'driver' };

    const responses = await sendConcurrently(10, () => sendRequest(admin, 'POST', '/invite', body));

    expect(countStatusCodes(responses)).toEqual({ 201: 1, 409: 9 });
  });

  it('gives the address of an expired invitation to another organisation', async () => {
    const { user } = await createInvitee();
    const otherAdmin = await createAdmin(testServer);
    await clock.advance(DAY_MS);

    const invitation = await createInvitation(testServer, otherAdmin, { email: user.email });

    expect(invitation.user).toMatchObject({ orgId: otherAdmin.orgId, email: user.email });
  });

  it('keeps the user when the same organisation repeats an expired invitation', async () => {
    const { admin, user } = await createInvitee();
    await clock.advance(DAY_MS);

    const invitation = await createInvitation(testServer, admin, { email: user.email });

    expect(invitation.user.id).toBe(user.id);
  });
});

describe('POST /auth/redeem-code', () => {
  it('signs the user in', async () => {
    const { user, oneTimeCode } = await createInvitee();

    const response = await sendRedeemCode(testServer, user.email, oneTimeCode);

    expect(response.body).toMatchObject({ user: { id: user.id, isInvitationPending: false } });
  });

  it('sets a password that matches however its accents are composed', async () => {
    const { user, oneTimeCode } = await createInvitee();

    await sendRedeemCode(testServer, user.email, oneTimeCode, 'contraseña larga'.normalize('NFD'));

    expect(await sendLogin(testServer, user.email, 'contraseña larga')).toMatchObject({ statusCode: 200 });
  });

  it('accepts the code with a space between its halves', async () => {
    const { user, oneTimeCode } = await createInvitee();

    const response = await sendRedeemCode(testServer, user.email, `${oneTimeCode.slice(0, 4)} ${oneTimeCode.slice(4)}`);

    expect(response.statusCode).toBe(200);
  });

  it('accepts one of 5 concurrent uses of the code', async () => {
    const { user, oneTimeCode } = await createInvitee();

    const responses = await sendConcurrently(5, () => sendRedeemCode(testServer, user.email, oneTimeCode));

    expect(countStatusCodes(responses)).toEqual({ 200: 1, 400: 4 });
  });

  it("refuses the code with another invitee's address", async () => {
    const { admin, oneTimeCode } = await createInvitee();
    const other = await createInvitation(testServer, admin);

    expect(await sendRedeemCode(testServer, other.user.email, oneTimeCode)).toMatchObject(INVALID_CODE);
  });

  it('refuses the code after 24 hours', async () => {
    const { user, oneTimeCode } = await createInvitee();

    await clock.advance(DAY_MS);

    expect(await sendRedeemCode(testServer, user.email, oneTimeCode)).toMatchObject(INVALID_CODE);
  });

  it.each([
    [4, 200],
    [5, 400],
  ])('after %i wrong attempts, answers the correct code with %i', async (attemptCount, expectedStatus) => {
    const { user, oneTimeCode } = await createInvitee();
    await sendConcurrently(attemptCount, () => sendRedeemCode(testServer, user.email, getWrongCode(oneTimeCode)));

    const response = await sendRedeemCode(testServer, user.email, oneTimeCode);

    expect(response.statusCode).toBe(expectedStatus);
  });

  it('compares only 5 of 20 concurrent guesses with the code', async () => {
    const { user, oneTimeCode } = await createInvitee();

    await sendConcurrently(20, () => sendRedeemCode(testServer, user.email, getWrongCode(oneTimeCode)));

    const rows = await database.selectFrom('oneTimeCodes').selectAll().where('userId', '=', user.id).execute();
    expect(rows).toMatchObject([{ attemptCount: 5 }]);
  });

  it('refuses a password of 9 characters', async () => {
    const { user, oneTimeCode } = await createInvitee();

    const response = await sendRedeemCode(testServer, user.email, oneTimeCode, '123456789');

    expect(response).toMatchObject({ statusCode: 400, body: { fields: { password: 'Use at least 10 characters' } } });
  });

  it('refuses the code of a deactivated invitee', async () => {
    const { admin, user, oneTimeCode } = await createInvitee();

    await sendRequest(admin, 'POST', `/users/${user.id}/deactivate`);

    expect(await sendRedeemCode(testServer, user.email, oneTimeCode)).toMatchObject(INVALID_CODE);
  });
});

describe('/users/:id/invitation', () => {
  it('replaces the code on resending', async () => {
    const { admin, user, oneTimeCode } = await createInvitee();

    const resent = invitationSchema.parse((await sendRequest(admin, 'POST', `/users/${user.id}/invitation`)).body);

    expect(await sendRedeemCode(testServer, user.email, oneTimeCode)).toMatchObject(INVALID_CODE);
    expect(await sendRedeemCode(testServer, user.email, resent.oneTimeCode)).toMatchObject({ statusCode: 200 });
  });

  it('voids the code on cancelling', async () => {
    const { admin, user, oneTimeCode } = await createInvitee();

    await sendRequest(admin, 'DELETE', `/users/${user.id}/invitation`);

    expect(await sendRedeemCode(testServer, user.email, oneTimeCode)).toMatchObject(INVALID_CODE);
  });

  it("deletes the invitee's documents on cancelling", async () => {
    const { admin, user } = await createInvitee();
    await createDocument(testServer, admin, { ownerId: user.id });

    await sendRequest(admin, 'DELETE', `/users/${user.id}/invitation`);

    expect((await sendRequest(admin, 'GET', '/documents')).body).toMatchObject({ items: [] });
  });

  it('releases the address on cancelling', async () => {
    const { admin, user } = await createInvitee();

    await sendRequest(admin, 'DELETE', `/users/${user.id}/invitation`);

    expect((await createInvitation(testServer, admin, { email: user.email })).user.email).toBe(user.email);
  });

  it.each(['POST', 'DELETE'] as const)('refuses %s for a user who has a password', async (method) => {
    const admin = await createAdmin(testServer);
    const driver = await createDriver(testServer, admin.orgId);

    const response = await sendRequest(admin, method, `/users/${driver.userId}/invitation`);

    expect(response).toMatchObject({ statusCode: 409, body: { errorCode: 'invitation_redeemed' } });
  });

  it.each(['POST', 'DELETE'] as const)('answers %s from another organisation with 404', async (method) => {
    const { user } = await createInvitee();

    const response = await sendRequest(await createAdmin(testServer), method, `/users/${user.id}/invitation`);

    expect(response.statusCode).toBe(404);
  });
});
