import type { Ping } from '@fleet/contract/pings';
import { startTestServer, TEST_START_TIME } from '@fleet/dev/testing/test-server';
import { createAdmin, createDriver, type TestUser } from '@fleet/dev/testing/user-factories';
import { addMilliseconds, DAY_MS, SECOND_MS } from '@fleet/domain/time';
import { beforeEach, describe, expect, it } from 'vitest';
import { deleteExpiredPings } from './ping-deletion-service.ts';
import { recordPings } from './ping-service.ts';
import { createPingWriter, MAX_QUEUED_PING_COUNT } from './ping-writer.ts';

const testServer = await startTestServer({ PING_RETENTION_DAYS: '7' });
const { database, clock, sendRequest } = testServer;

let admin: TestUser;
let driver: TestUser;

beforeEach(async () => {
  admin = await createAdmin(testServer);
  driver = await createDriver(testServer, admin.orgId, { isOnShift: true });
});

function buildPing(ageSeconds: number, overrides: Partial<Ping> = {}): Ping {
  const recordedAt = addMilliseconds(TEST_START_TIME, -ageSeconds * SECOND_MS).toISOString();
  return { lat: -34.9, lng: -56.16, accuracyM: 8, recordedAt, ...overrides };
}

function sendPings(...pings: object[]) {
  return sendRequest(driver, 'POST', '/pings', { pings });
}

async function readDriver() {
  return (await sendRequest(admin, 'GET', `/drivers/${driver.userId}`)).body;
}

function listStoredPings() {
  return database.selectFrom('locationPings').selectAll().where('orgId', '=', admin.orgId).execute();
}

describe('position', () => {
  it('moves to the newest ping of a batch', async () => {
    await sendPings(buildPing(0, { lat: -34.8, heading: 90, speedKmh: 38, battery: 80 }), buildPing(5));

    expect(await readDriver()).toMatchObject({
      lat: -34.8,
      heading: 90,
      speedKmh: 38,
      battery: 80,
      fixAt: TEST_START_TIME,
    });
  });

  it('stays at 09:59 when a ping from 09:50 arrives later', async () => {
    await sendPings(buildPing(60, { lat: -34.8 }));

    await sendPings(buildPing(600));

    expect(await readDriver()).toMatchObject({ lat: -34.8, fixAt: '2027-01-11T12:59:00.000Z' });
    expect(await listStoredPings()).toHaveLength(2);
  });

  it('moves on the ping after one dated 2035', async () => {
    await sendPings(buildPing(0, { recordedAt: '2035-01-01T00:00:00Z' }));

    await sendPings(buildPing(0, { lat: -34.8 }));

    expect(await readDriver()).toMatchObject({ lat: -34.8, fixAt: TEST_START_TIME });
  });

  it('is never dated later than the time of receipt', async () => {
    await sendPings(buildPing(-90));

    expect(await readDriver()).toMatchObject({ fixAt: TEST_START_TIME });
  });

  it('has a null speed after a ping with speed -1', async () => {
    await sendPings(buildPing(0, { speedKmh: -1 }));

    expect(await readDriver()).toMatchObject({ lat: -34.9, speedKmh: null });
  });

  it('leaves an off-shift driver offline', async () => {
    driver = await createDriver(testServer, admin.orgId);

    await sendPings(buildPing(0));

    expect(await readDriver()).toMatchObject({ status: 'offline' });
  });
});

describe('batch', () => {
  it('stores the valid pings around one with latitude 91', async () => {
    const response = await sendPings(buildPing(10), buildPing(5, { lat: 91 }), buildPing(0));

    expect(response.body).toEqual({ acceptedCount: 2, rejected: [{ index: 1, errorCode: 'invalid_coordinates' }] });
    expect(await listStoredPings()).toHaveLength(2);
  });

  it('rejects a malformed ping on its own', async () => {
    const response = await sendPings({ ...buildPing(5), lat: null }, buildPing(0));

    expect(response.body).toEqual({ acceptedCount: 1, rejected: [{ index: 0, errorCode: 'invalid_ping' }] });
  });

  it('stores values of extreme magnitude', async () => {
    const response = await sendPings(
      buildPing(0, { lat: 5e-324, accuracyM: 1e-300, heading: 1e-300, speedKmh: 1e300 }),
    );

    expect(response.body).toEqual({ acceptedCount: 1, rejected: [] });
  });

  it('acknowledges a repeated ping and stores it once', async () => {
    await sendPings(buildPing(0));

    const response = await sendPings(buildPing(0), buildPing(0, { recordedAt: '2027-01-11T10:00:00-03:00' }));

    expect(response.body).toEqual({ acceptedCount: 2, rejected: [] });
    expect(await listStoredPings()).toHaveLength(1);
  });

  it('refuses more than 500 pings', async () => {
    const response = await sendPings(...Array.from({ length: 501 }, (_, index) => buildPing(index)));

    expect(response.statusCode).toBe(400);
  });

  it('refuses a manager', async () => {
    const response = await sendRequest(admin, 'POST', '/pings', { pings: [buildPing(0)] });

    expect(response.statusCode).toBe(403);
  });
});

describe('group commit', () => {
  it('has stored every concurrent request when it answers', async () => {
    await Promise.all(Array.from({ length: 100 }, (_, index) => sendPings(buildPing(index))));

    expect(await listStoredPings()).toHaveLength(100);
  });

  it('stores the rest of a batch when one of its users no longer exists', async () => {
    const deletedDriver = await createDriver(testServer, admin.orgId);
    await database.deleteFrom('users').where('id', '=', deletedDriver.userId).execute();
    const pingWriter = createPingWriter(testServer);

    await Promise.all(
      [deletedDriver, driver].map((actor) => recordPings(testServer, pingWriter, actor, [buildPing(0)])),
    );
    await pingWriter.close();

    expect(await listStoredPings()).toMatchObject([{ driverId: driver.userId }]);
  });

  it('does not wait for an organisation that is being deleted', async () => {
    const { orgId } = await createAdmin(testServer);
    const deletedDriver = await createDriver(testServer, orgId);

    await database.transaction().execute(async (transaction) => {
      await transaction.deleteFrom('organisations').where('id', '=', orgId).execute();
      await sendRequest(deletedDriver, 'POST', '/pings', { pings: [buildPing(0)] });
      await sendPings(buildPing(0));
    });

    expect(await listStoredPings()).toHaveLength(1);
  });

  it('refuses pings with a retry delay while the queue is full', async () => {
    const pingWriter = createPingWriter(testServer);
    const queued = recordPings(testServer, pingWriter, driver, Array(MAX_QUEUED_PING_COUNT).fill(buildPing(0)));

    const refused = recordPings(testServer, pingWriter, driver, [buildPing(5)]);

    await expect(refused).rejects.toMatchObject({ errorCode: 'service_unavailable', retryAfterSeconds: 5 });
    await queued;
    await pingWriter.close();
  });
});

describe('retention', () => {
  it('deletes only the pings older than PING_RETENTION_DAYS', async () => {
    await sendPings(buildPing(1), buildPing(0));
    await clock.advance(7 * DAY_MS);

    await deleteExpiredPings(testServer);

    expect(await listStoredPings()).toMatchObject([{ recordedAt: TEST_START_TIME }]);
  });

  it('keeps every ping when PING_RETENTION_DAYS is unset', async () => {
    await sendPings(buildPing(0));
    await clock.advance(400 * DAY_MS);

    await deleteExpiredPings({ ...testServer, config: { ...testServer.config, PING_RETENTION_DAYS: undefined } });

    expect(await listStoredPings()).toHaveLength(1);
  });
});
