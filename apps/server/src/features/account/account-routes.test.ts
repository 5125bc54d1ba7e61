import { randomUUID } from 'node:crypto';
import {
  createInvitation,
  getStatusWithToken,
  logIn,
  sendConcurrently,
  sendLogin,
} from '@fleet/dev/testing/auth-requests';
import { createPhoto } from '@fleet/dev/testing/image-factories';
import { startTestServer, TEST_START_TIME } from '@fleet/dev/testing/test-server';
import { createTrip } from '@fleet/dev/testing/trip-factories';
import { sendTripEvent } from '@fleet/dev/testing/trip-requests';
import { createAdmin, createDriver, TEST_PASSWORD, type TestUser } from '@fleet/dev/testing/user-factories';
import { sql } from 'kysely';
import { describe, expect, it } from 'vitest';
import { DELETION_BATCH_SIZE } from '../../database/delete-in-batches.ts';
import { uploadDocumentFile } from '../uploads/document-upload-service.ts';

const testServer = await startTestServer();
const { database, fileStorage, runDueJobs, sendRequest } = testServer;

const NEW_PASSWORD = 'a brand new password';

function sendPasswordChange(user: TestUser, currentPassword = TEST_PASSWORD) {
  return sendRequest(user, 'POST', '/me/password', { currentPassword, newPassword: NEW_PASSWORD });
}

function sendDeletion(user: TestUser, password = TEST_PASSWORD) {
  return sendRequest(user, 'POST', '/me/deletion', { password });
}

async function createFleet() {
  const admin = await createAdmin(testServer);
  return { admin, driver: await createDriver(testServer, admin.orgId, { isOnShift: true, phone: '099 123 456' }) };
}

describe('PATCH /me', () => {
  it('changes one alert toggle and leaves the other fields', async () => {
    const { driver } = await createFleet();

    const response = await sendRequest(driver, 'PATCH', '/me', { alertPrefs: { documents: false } });

    expect(response.body).toMatchObject({
      user: { phone: '099 123 456', alertPrefs: { tripEvents: true, driverIssues: true, documents: false } },
    });
  });

  it.each([{ role: 'admin' }, { orgId: randomUUID() }, { active: true }])('refuses %o', async (body) => {
    const { driver } = await createFleet();

    expect(await sendRequest(driver, 'PATCH', '/me', body)).toMatchObject({ statusCode: 400 });
  });
});

describe('POST /me/password', () => {
  it('replaces the password', async () => {
    const admin = await createAdmin(testServer);

    await sendPasswordChange(admin);

    expect(await sendLogin(testServer, admin.email, NEW_PASSWORD)).toMatchObject({ statusCode: 200 });
  });

  it('revokes the other sessions', async () => {
    const admin = await createAdmin(testServer);
    const otherSession = await logIn(testServer, admin.email);

    await sendPasswordChange(admin);

    expect(await getStatusWithToken(testServer, otherSession.accessToken)).toBe(401);
  });

  it('keeps the current session', async () => {
    const admin = await createAdmin(testServer);

    await sendPasswordChange(admin);

    expect(await sendRequest(admin, 'GET', '/me')).toMatchObject({ statusCode: 200 });
  });

  it('counts wrong current passwords toward the lockout', async () => {
    const admin = await createAdmin(testServer);

    await sendConcurrently(5, () => sendPasswordChange(admin, 'wrong password'));

    expect(await sendPasswordChange(admin)).toMatchObject({ body: { errorCode: 'account_locked' } });
  });
});

describe('POST /me/deletion', () => {
  it('erases the personal fields', async () => {
    const { driver } = await createFleet();

    await sendDeletion(driver);

    const rows = await database.selectFrom('users').selectAll().where('id', '=', driver.userId).execute();
    expect(rows).toMatchObject([{ name: 'Deleted user', email: null, phone: null, passwordHash: null }]);
  });

  it('ends the session', async () => {
    const { driver } = await createFleet();

    await sendDeletion(driver);

    expect(await sendRequest(driver, 'GET', '/me')).toMatchObject({ statusCode: 401 });
  });

  it('releases the address', async () => {
    const { admin, driver } = await createFleet();

    await sendDeletion(driver);

    expect((await createInvitation(testServer, admin, { email: driver.email })).user.id).not.toBe(driver.userId);
  });

  it('erases the location history', async () => {
    const { driver } = await createFleet();
    const pings = [{ lat: -34.9, lng: -56.16, accuracyM: 5, recordedAt: TEST_START_TIME }];
    await sendRequest(driver, 'POST', '/pings', { pings });
    const pingQuery = database.selectFrom('locationPings').selectAll().where('driverId', '=', driver.userId);
    expect(await pingQuery.execute()).toHaveLength(1);

    await sendDeletion(driver);
    await runDueJobs();

    expect(await pingQuery.execute()).toEqual([]);
  });

  it("erases a location history of several batches, and no other driver's", async () => {
    const { admin, driver } = await createFleet();
    const otherDriver = await createDriver(testServer, admin.orgId);
    await sql`
      insert into location_pings (org_id, driver_id, recorded_at, lat, lng, accuracy_m)
      select org_id, driver_id, to_timestamp(index), -34.9, -56.16, 5
      from driver_states, generate_series(0, ${DELETION_BATCH_SIZE}) as index where org_id = ${admin.orgId}
    `.execute(database);

    await sendDeletion(driver);
    await runDueJobs();

    const pingQuery = database.selectFrom('locationPings').select('driverId').where('orgId', '=', admin.orgId);
    expect(await pingQuery.distinct().execute()).toEqual([{ driverId: otherDriver.userId }]);
  });

  it('erases the documents with their files', async () => {
    const { admin, driver } = await createFleet();
    const owner = { ownerType: 'driver', ownerId: driver.userId } as const;
    const { fileKey } = await uploadDocumentFile(
      testServer,
      admin,
      { id: randomUUID(), ...owner },
      await createPhoto(),
    );
    const document = { ...owner, type: 'driver_license', number: 'L-1', expiresOn: '2027-01-15', fileKeys: [fileKey] };
    await sendRequest(admin, 'POST', '/documents', document);
    const documentQuery = database.selectFrom('documents').selectAll().where('driverId', '=', driver.userId);
    expect(await documentQuery.execute()).toHaveLength(1);

    await sendDeletion(driver);
    await runDueJobs();

    expect(await documentQuery.execute()).toEqual([]);
    expect(await fileStorage.openReadStream(fileKey)).toBeUndefined();
  });

  it('keeps trips and pay under "Deleted user"', async () => {
    const { admin, driver } = await createFleet();
    const trip = await createTrip(testServer, admin, { driver, state: 'delivered', driverPayMinor: 1500 });

    await sendDeletion(driver);

    const response = await sendRequest(admin, 'GET', `/trips/${trip.id}`);
    expect(response.body).toMatchObject({ driverName: 'Deleted user', driverPayMinor: 1500 });
  });

  it('keeps the alerts of their trips under "Deleted user"', async () => {
    const { admin, driver } = await createFleet();
    const trip = await createTrip(testServer, admin, { driver, state: 'assigned' });
    await sendTripEvent(testServer, driver, trip, 'declined');
    await sendRequest(driver, 'PATCH', '/me', { name: 'Camila Duarte' });

    await sendDeletion(driver);

    const response = await sendRequest(admin, 'GET', '/alerts');
    expect(response.body).toMatchObject({ items: [{ title: 'Deleted user declined T-000001' }] });
  });

  it('erases the alerts about the driver', async () => {
    const { admin, driver } = await createFleet();
    await sendRequest(driver, 'POST', '/shift/issues', { reason: 'Flat tyre' });

    await sendDeletion(driver);

    expect((await sendRequest(admin, 'GET', '/alerts')).body).toMatchObject({ items: [] });
  });

  it('is refused during an open trip', async () => {
    const { admin, driver } = await createFleet();
    await createTrip(testServer, admin, { driver, state: 'accepted' });

    expect(await sendDeletion(driver)).toMatchObject({ statusCode: 409, body: { errorCode: 'trip_in_progress' } });
  });

  it('is refused for the last admin', async () => {
    const admin = await createAdmin(testServer);

    expect(await sendDeletion(admin)).toMatchObject({ statusCode: 409, body: { errorCode: 'last_admin' } });
  });

  it('is refused with a wrong password', async () => {
    const { driver } = await createFleet();

    expect(await sendDeletion(driver, 'wrong password')).toMatchObject({ body: { errorCode: 'invalid_password' } });
  });
});
