import { DAY_MS } from '@fleet/domain/time';
import { countStatusCodes, createEmail, sendConcurrently, sendLogin } from '@fleet/dev/testing/auth-requests';
import { createFleetWithTrip } from '@fleet/dev/testing/fleet-factories';
import { createProof } from '@fleet/dev/testing/proof-factories';
import { startTestServer } from '@fleet/dev/testing/test-server';
import { createTrip } from '@fleet/dev/testing/trip-factories';
import { createAdmin, createDriver, createUser, TEST_PASSWORD, type TestUser } from '@fleet/dev/testing/user-factories';
import { describe, expect, it } from 'vitest';
import { DELETE_RECORDS_QUEUE, deleteOrganisation } from './organisation-deletion-service.ts';
import { createFirstSetupCode, createSetupCode } from './setup-code-service.ts';

const testServer = await startTestServer();
const { clock, database, fileStorage, jobQueue, runDueJobs, sendRequest } = testServer;

function sendCreation(setupCode: string, email = createEmail(), fields = {}) {
  return sendRequest(null, 'POST', '/organisations', {
    setupCode,
    name: 'North Haul',
    timeZone: 'America/Chicago',
    currency: 'USD',
    admin: { name: 'Elena Duarte', email, password: TEST_PASSWORD },
    ...fields,
  });
}

function sendDeletion(admin: TestUser, fields = {}) {
  return sendRequest(admin, 'POST', '/organisation/deletion', {
    name: 'North Haul',
    password: TEST_PASSWORD,
    ...fields,
  });
}

describe('POST /organisations', () => {
  it('creates the organisation and signs its admin in', async () => {
    const response = await sendCreation(await createSetupCode(testServer));

    expect(response).toMatchObject({
      statusCode: 201,
      body: { user: { role: 'admin' }, organisation: { name: 'North Haul', timeZone: 'America/Chicago' } },
    });
  });

  it('ignores the case and separators of the setup code', async () => {
    const setupCode = await createSetupCode(testServer);

    const response = await sendCreation(setupCode.toLowerCase().replaceAll('-', ' '));

    expect(response.statusCode).toBe(201);
  });

  it('accepts one of 5 concurrent uses of a setup code', async () => {
    const setupCode = await createSetupCode(testServer);

    const responses = await sendConcurrently(5, () => sendCreation(setupCode));

    expect(countStatusCodes(responses)).toEqual({ 201: 1, 400: 4 });
  });

  it('refuses a setup code after 7 days', async () => {
    const setupCode = await createSetupCode(testServer);
    await clock.advance(7 * DAY_MS);

    expect(await sendCreation(setupCode)).toMatchObject({ statusCode: 400, body: { errorCode: 'invalid_setup_code' } });
  });

  it('keeps the setup code usable after refusing an address in use', async () => {
    const setupCode = await createSetupCode(testServer);
    const { email } = await createAdmin(testServer);

    const responses = [await sendCreation(setupCode, email), await sendCreation(setupCode)];

    expect(responses).toMatchObject([{ statusCode: 409 }, { statusCode: 201 }]);
  });

  it('names an unknown time zone and currency', async () => {
    const fields = { timeZone: 'Mars/Olympus', currency: 'ZZZ' };

    const response = await sendCreation(await createSetupCode(testServer), createEmail(), fields);

    expect(response.body).toMatchObject({ fields: { timeZone: 'Choose a time zone', currency: 'Choose a currency' } });
  });

  it('issues no start-up code once an organisation exists', async () => {
    await createAdmin(testServer);

    expect(await createFirstSetupCode(testServer)).toBeUndefined();
  });
});

describe('PATCH /organisation', () => {
  it("changes the settings of the admin's organisation only", async () => {
    const admin = await createAdmin(testServer);
    const otherAdmin = await createAdmin(testServer);
    const changes = { name: 'South Haul', timeZone: 'Asia/Tokyo', currency: 'JPY', distanceUnit: 'mi' };

    await sendRequest(admin, 'PATCH', '/organisation', changes);

    expect((await sendRequest(admin, 'GET', '/organisation')).body).toMatchObject(changes);
    expect((await sendRequest(otherAdmin, 'GET', '/organisation')).body).toMatchObject({ name: 'North Haul' });
  });

  it.each([
    ['EUR', 409],
    ['USD', 200],
  ])('with trips in USD, answers currency=%s with %i', async (currency, expectedStatus) => {
    const admin = await createAdmin(testServer, { currency: 'USD' });
    await createTrip(testServer, admin);

    const response = await sendRequest(admin, 'PATCH', '/organisation', { currency });

    expect(response.statusCode).toBe(expectedStatus);
  });
});

describe('POST /organisation/deletion', () => {
  it('deletes an organisation that has trips and proofs, with its users', async () => {
    const admin = await createAdmin(testServer);
    const driver = await createDriver(testServer, admin.orgId);
    await createProof(testServer, await createTrip(testServer, admin, { driver, state: 'delivered' }), {
      kind: 'photo',
    });

    const response = await sendDeletion(admin);

    expect(response.statusCode).toBe(204);
    expect(await sendLogin(testServer, driver.email)).toMatchObject({ statusCode: 401 });
  });

  describe('before its rows are deleted', () => {
    function deleteWithoutRecordsJob(admin: TestUser) {
      const send = (name, ...rest) => (name === DELETE_RECORDS_QUEUE.name ? null : jobQueue.send(name, ...rest));
      return deleteOrganisation({ ...testServer, jobQueue: { send } }, admin, {
        name: 'North Haul',
        password: TEST_PASSWORD,
      });
    }

    it("ends its users' sessions", async () => {
      const admin = await createAdmin(testServer);
      const driver = await createDriver(testServer, admin.orgId);

      await deleteWithoutRecordsJob(admin);

      expect(await sendRequest(driver, 'GET', '/me')).toMatchObject({ statusCode: 401 });
    });

    it('ends its tracking links', async () => {
      const { admin, trip } = await createFleetWithTrip(testServer);
      const { trackingUrl } = (await sendRequest(admin, 'POST', `/trips/${trip.id}/tracking-link`)).body;

      await deleteWithoutRecordsJob(admin);

      expect((await sendRequest(null, 'GET', trackingUrl)).statusCode).toBe(404);
    });

    it('ends its file links', async () => {
      const { admin, trip } = await createFleetWithTrip(testServer, { state: 'delivered' });
      await createProof(testServer, trip);
      const [proof] = (await sendRequest(admin, 'GET', `/trips/${trip.id}`)).body.proofs;

      await deleteWithoutRecordsJob(admin);
      await runDueJobs();

      expect((await sendRequest(null, 'GET', proof.url)).statusCode).toBe(404);
    });
  });

  it('deletes its rows, including linked trips', async () => {
    const { admin, trip } = await createFleetWithTrip(testServer, { state: 'failed' });
    await createProof(testServer, trip);
    await createTrip(testServer, admin, { previousTripId: trip.id });

    await sendDeletion(admin);
    await runDueJobs();

    expect(await database.selectFrom('organisations').select('id').where('id', '=', admin.orgId).execute()).toEqual([]);
  });

  it("keeps another organisation's trips and proofs", async () => {
    const { admin: otherAdmin, trip } = await createFleetWithTrip(testServer, { state: 'delivered' });
    const proof = await createProof(testServer, trip);

    await sendDeletion(await createAdmin(testServer));
    await runDueJobs();

    expect((await sendRequest(otherAdmin, 'GET', `/trips/${trip.id}`)).body).toMatchObject({ proofs: [proof] });
  });

  it('removes its files and keeps those of another organisation', async () => {
    const admin = await createAdmin(testServer);
    const fileKey = `org/${admin.orgId}/trip/photo.jpg`;
    const otherFileKey = `org/${(await createAdmin(testServer)).orgId}/trip/photo.jpg`;
    await fileStorage.write(fileKey, Buffer.from('own'));
    await fileStorage.write(otherFileKey, Buffer.from('other'));

    await sendDeletion(admin);
    await runDueJobs();

    expect(await fileStorage.openReadStream(fileKey)).toBeUndefined();
    expect(await (await fileStorage.openReadStream(otherFileKey))?.toArray()).toEqual([Buffer.from('other')]);
  });

  it.each([
    [{ name: 'North' }, 'invalid_request'],
    [{ password: 'wrong password' }, 'invalid_password'],
  ])('refuses %o with %s', async (fields, errorCode) => {
    const response = await sendDeletion(await createAdmin(testServer), fields);

    expect(response).toMatchObject({ statusCode: 400, body: { errorCode } });
  });

  it('is refused while another admin is active', async () => {
    const admin = await createAdmin(testServer);
    await createUser(testServer, admin.orgId, 'admin');

    expect(await sendDeletion(admin)).toMatchObject({ statusCode: 403 });
  });
});
