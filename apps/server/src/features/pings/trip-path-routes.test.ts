import { startTestServer } from '@fleet/dev/testing/test-server';
import { createTrip } from '@fleet/dev/testing/trip-factories';
import { createAdmin, createDriver, type TestUser } from '@fleet/dev/testing/user-factories';
import { beforeEach, expect, it } from 'vitest';

const testServer = await startTestServer();
const { database, sendRequest } = testServer;

let admin: TestUser;
let driver: TestUser;
let tripId: string;

beforeEach(async () => {
  admin = await createAdmin(testServer);
  driver = await createDriver(testServer, admin.orgId, { isOnShift: true });
  tripId = (await createTrip(testServer, admin, { driver, state: 'picked_up' })).id;
});

function sendPing(sender: TestUser, time: string, lat: number) {
  const ping = { lat, lng: -56.16, accuracyM: 8, recordedAt: `2027-01-11T${time}Z`, tripId };
  return sendRequest(sender, 'POST', '/pings', { pings: [ping] });
}

function requestPath(user: TestUser) {
  return sendRequest(user, 'GET', `/trips/${tripId}/path`);
}

it('orders the points by recording time, not by arrival', async () => {
  await sendPing(driver, '12:59:00', -34.91);
  await sendPing(driver, '12:57:00', -34.9);

  expect((await requestPath(admin)).body).toMatchObject({
    points: [{ lat: -34.9 }, { lat: -34.91 }],
    distanceKm: 1.112,
  });
});

it('leaves an isolated jump out of the path and the distance', async () => {
  await sendPing(driver, '12:59:00', -34.9);
  await sendPing(driver, '12:59:05', -35.5);
  await sendPing(driver, '12:59:10', -34.901);

  expect((await requestPath(admin)).body).toMatchObject({
    points: [{ lat: -34.9 }, { lat: -34.901 }],
    distanceKm: 0.111,
  });
});

it('stores a ping without its trip when the driver never held that trip', async () => {
  const otherDriver = await createDriver(testServer, admin.orgId, { isOnShift: true });

  await sendPing(otherDriver, '12:59:00', -34.9);

  const pings = await database.selectFrom('locationPings').select('tripId').where('orgId', '=', admin.orgId).execute();
  expect(pings).toEqual([{ tripId: null }]);
});

it("returns the path to the trip's driver", async () => {
  expect(await requestPath(driver)).toMatchObject({ statusCode: 200, body: { points: [], distanceKm: 0 } });
});

it('answers 404 to another driver', async () => {
  expect((await requestPath(await createDriver(testServer, admin.orgId))).statusCode).toBe(404);
});

it('answers 404 to another organisation', async () => {
  expect((await requestPath(await createAdmin(testServer))).statusCode).toBe(404);
});
