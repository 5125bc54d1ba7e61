import { randomUUID } from 'node:crypto';
import { createInvitation, sendLogin } from '@fleet/dev/testing/auth-requests';
import { createDocument, createDocumentInput } from '@fleet/dev/testing/document-factories';
import { createFleetWithTrip } from '@fleet/dev/testing/fleet-factories';
import { interleaveOperations } from '@fleet/dev/testing/interleave';
import { startTestServer } from '@fleet/dev/testing/test-server';
import { buildTripFields } from '@fleet/dev/testing/trip-factories';
import { sendTripEvent } from '@fleet/dev/testing/trip-requests';
import { createAdmin, createDriver, TEST_PASSWORD } from '@fleet/dev/testing/user-factories';
import { DAY_MS, MINUTE_MS } from '@fleet/domain/time';
import { describe, expect, it } from 'vitest';
import { deleteAccount } from './features/account/account-deletion-service.ts';
import { redeemCode } from './features/auth/one-time-code-service.ts';
import { createResetCode } from './features/auth/password-reset-service.ts';
import { deleteSession } from './features/auth/session-queries.ts';
import { raiseDocumentExpiryAlerts } from './features/documents/document-expiry-service.ts';
import * as documentService from './features/documents/document-service.ts';
import { raiseStaleLocationAlerts } from './features/drivers/stale-location-service.ts';
import { cancelInvitation, inviteUser } from './features/invitations/invitation-service.ts';
import { endShift } from './features/shifts/shift-service.ts';
import { raiseLateTripAlerts } from './features/trips/late-trip-service.ts';
import { createTrip, deleteTrip, updateTrip } from './features/trips/trip-service.ts';
import { deleteOrphanUploads } from './features/uploads/upload-cleanup-service.ts';

const testServer = await startTestServer();
const { clock, database, sendRequest } = testServer;

async function listItems(user, url) {
  return (await sendRequest(user, 'GET', url)).body.items;
}

it('refuses a currency change during the creation of the first trip', async () => {
  const admin = await createAdmin(testServer);

  const response = await interleaveOperations(
    testServer,
    (dependencies) => createTrip(dependencies, admin, buildTripFields()),
    () => sendRequest(admin, 'PATCH', '/organisation', { currency: 'JPY' }),
  );

  expect(response.body).toMatchObject({ errorCode: 'currency_locked' });
});

describe('scheduled jobs', () => {
  it.each([
    ['deleted', deleteTrip],
    [
      'given a later window',
      (dependencies, admin, tripId) => updateTrip(dependencies, admin, tripId, buildTripFields()),
    ],
  ])('raise no alert for a late trip that is being %s', async (_name, changeTrip) => {
    const { admin, trip } = await createFleetWithTrip(testServer, { windowEnd: '2027-01-11T12:59:00Z' });

    await interleaveOperations(
      testServer,
      (dependencies) => changeTrip(dependencies, admin, trip.id),
      () => raiseLateTripAlerts(testServer),
    );

    expect(await listItems(admin, '/alerts')).toEqual([]);
  });

  it.each([
    ['ending the shift', endShift],
    ['deleting the account', (dependencies, driver) => deleteAccount(dependencies, driver, TEST_PASSWORD)],
  ])('raise no stale location alert for a driver who is %s', async (_name, changeDriver) => {
    const { admin, driver } = await createFleetWithTrip(testServer);
    await clock.advance(5 * MINUTE_MS);

    await interleaveOperations(
      testServer,
      (dependencies) => changeDriver(dependencies, driver),
      () => raiseStaleLocationAlerts(testServer),
    );

    expect(await listItems(admin, '/alerts')).toEqual([]);
  });

  it('continue with the next expiring document when an owner is being deleted', async () => {
    const { admin, driver } = await createFleetWithTrip(testServer);
    const otherDriver = await createDriver(testServer, admin.orgId);
    await createDocument(testServer, admin, { ownerId: driver.userId, expiresOn: '2027-02-11' });
    const document = await createDocument(testServer, admin, { ownerId: otherDriver.userId, expiresOn: '2027-02-12' });
    await clock.advance(2 * DAY_MS);

    await interleaveOperations(
      testServer,
      (dependencies) => deleteAccount(dependencies, driver, TEST_PASSWORD),
      () => raiseDocumentExpiryAlerts(testServer),
    );

    expect(await listItems(admin, '/alerts')).toMatchObject([{ refId: document.id }]);
  });
});

describe('an upload that was unused for 8 days', () => {
  async function createUnusedUpload() {
    const { admin, driver } = await createFleetWithTrip(testServer);
    const input = await createDocumentInput(testServer, admin, { id: randomUUID(), ownerId: driver.userId });
    await clock.advance(8 * DAY_MS);
    return { admin, input };
  }

  it('is kept when a document is being saved with it', async () => {
    const { admin, input } = await createUnusedUpload();

    await interleaveOperations(
      testServer,
      (dependencies) => documentService.createDocument(dependencies, admin, input),
      () => deleteOrphanUploads(testServer),
    );

    const [file] = (await sendRequest(admin, 'GET', `/documents/${input.id}`)).body.files;
    expect((await sendRequest(null, 'GET', file.url)).statusCode).toBe(200);
  });

  it('is refused for a document when it is being deleted', async () => {
    const { admin, input } = await createUnusedUpload();

    const response = await interleaveOperations(testServer, deleteOrphanUploads, () =>
      sendRequest(admin, 'POST', '/documents', input),
    );

    expect(response.body).toMatchObject({ fields: { fileKeys: 'Add the files again' } });
  });
});

describe("an invitee's new document", () => {
  async function createInvitee() {
    const admin = await createAdmin(testServer);
    const { user } = await createInvitation(testServer, admin);
    return { admin, user, input: await createDocumentInput(testServer, admin, { ownerId: user.id }) };
  }

  it('is refused while the invitation is being cancelled', async () => {
    const { admin, user, input } = await createInvitee();

    const response = await interleaveOperations(
      testServer,
      (dependencies) => cancelInvitation(dependencies, admin, user.id),
      () => sendRequest(admin, 'POST', '/documents', input),
    );

    expect(response.statusCode).toBe(404);
  });

  it('is refused while the address of the expired invitation is being reused', async () => {
    const { admin, user, input } = await createInvitee();
    await clock.advance(DAY_MS);

    const response = await interleaveOperations(
      testServer,
      (dependencies) => inviteUser(dependencies, admin, { name: user.name, email: user.email, role: 'manager' }),
      () => sendRequest(admin, 'POST', '/documents', input),
    );

    expect(response.statusCode).toBe(404);
  });
});

it('keeps the password of a reset during which the old password is used for a change', async () => {
  const admin = await createAdmin(testServer);
  const { email } = admin;
  const reset = { email, oneTimeCode: await createResetCode(testServer, email), password: 'password of the reset' };
  const change = { currentPassword: TEST_PASSWORD, newPassword: 'password of the change' };

  await interleaveOperations(
    testServer,
    (dependencies) => redeemCode(dependencies, reset),
    () => sendRequest(admin, 'POST', '/me/password', change),
  );

  expect((await sendLogin(testServer, email, reset.password)).statusCode).toBe(200);
});

it('answers 401 to a push token that is registered during sign-out', async () => {
  const admin = await createAdmin(testServer);

  const response = await interleaveOperations(
    testServer,
    (dependencies) => deleteSession(dependencies.database, admin.sessionId),
    () => sendRequest(admin, 'PUT', '/push-token', { token: 'ExponentPushToken[device]' }),
  );

  expect(response.statusCode).toBe(401);
});

it.each(['issue', 'delivered'])(
  "stores no driver's name for an event of type %s during account deletion",
  async (type) => {
    const { driver, trip } = await createFleetWithTrip(testServer, { state: 'cancelled' });

    await interleaveOperations(
      testServer,
      (dependencies) => deleteAccount(dependencies, driver, TEST_PASSWORD),
      () => sendTripEvent(testServer, driver, trip, type, { note: 'Flat tyre' }),
    );

    expect(await database.selectFrom('alerts').select('driverName').where('refId', '=', trip.id).execute()).toEqual([]);
  },
);
