import { startTestServer } from '@fleet/dev/testing/test-server';
import { createAdmin, createDriver, type TestUser } from '@fleet/dev/testing/user-factories';
import { addMilliseconds, MINUTE_MS } from '@fleet/domain/time';
import { beforeEach, expect, it } from 'vitest';
import { raiseStaleLocationAlerts } from './stale-location-service.ts';

const testServer = await startTestServer();
const { database, clock, sendRequest } = testServer;

const POSITION = { lat: -34.9, lng: -56.16 };

let admin: TestUser;

beforeEach(async () => {
  await database.deleteFrom('staleLocationScans').execute();
  await raiseStaleLocationAlerts(testServer);
  admin = await createAdmin(testServer);
});

/** Runs the job once a minute, as its schedule does. */
async function scanForMinutes(minuteCount: number) {
  for (let minute = 0; minute < minuteCount; minute += 1) {
    await clock.advance(MINUTE_MS);
    await raiseStaleLocationAlerts(testServer);
  }
}

function createTrackedDriver() {
  return createDriver(testServer, admin.orgId, { isOnShift: true, position: POSITION });
}

function sendPing(driver: TestUser, ageMs = 0) {
  const recordedAt = addMilliseconds(clock.now(), -ageMs).toISOString();
  return sendRequest(driver, 'POST', '/pings', { pings: [{ ...POSITION, accuracyM: 8, recordedAt }] });
}

function listAlerts() {
  return database.selectFrom('alerts').selectAll().where('orgId', '=', admin.orgId).execute();
}

it('raises an alert after 5 minutes without a fix', async () => {
  const driver = await createTrackedDriver();

  await scanForMinutes(5);

  expect(await listAlerts()).toMatchObject([
    { kind: 'stale_location', refId: driver.userId, title: 'No location from Camila Rossi' },
  ]);
});

it('counts from the start of the shift when the last fix is older', async () => {
  const position = { ...POSITION, fixAt: '2027-01-10T20:00:00.000Z' };
  await createDriver(testServer, admin.orgId, { isOnShift: true, position });

  await scanForMinutes(4);

  expect(await listAlerts()).toEqual([]);
});

it('raises an alert for a driver who has never sent a fix', async () => {
  await createDriver(testServer, admin.orgId, { isOnShift: true });

  await scanForMinutes(5);

  expect(await listAlerts()).toHaveLength(1);
});

it('ignores a driver who is off shift', async () => {
  await createDriver(testServer, admin.orgId, { position: POSITION });

  await scanForMinutes(6);

  expect(await listAlerts()).toEqual([]);
});

it('raises one alert when two runs overlap', async () => {
  await createTrackedDriver();
  await scanForMinutes(4);
  await clock.advance(MINUTE_MS);

  await Promise.all([raiseStaleLocationAlerts(testServer), raiseStaleLocationAlerts(testServer)]);

  expect(await listAlerts()).toHaveLength(1);
});

it('raises no second alert while a backlog of old fixes arrives', async () => {
  const driver = await createTrackedDriver();
  await scanForMinutes(10);

  await sendPing(driver, 8 * MINUTE_MS);
  await scanForMinutes(1);

  expect(await listAlerts()).toHaveLength(1);
});

it('raises another alert when the location is lost again', async () => {
  const driver = await createTrackedDriver();
  await scanForMinutes(6);

  await sendPing(driver);
  await scanForMinutes(5);

  expect(await listAlerts()).toHaveLength(2);
});

it('alerts only for the drivers who do not reconnect after a server outage', async () => {
  const reconnectingDriver = await createTrackedDriver();
  const staleDriver = await createTrackedDriver();
  await clock.advance(30 * MINUTE_MS);

  await scanForMinutes(2);
  await sendPing(reconnectingDriver);
  await scanForMinutes(1);

  expect(await listAlerts()).toMatchObject([{ refId: staleDriver.userId }]);
});
