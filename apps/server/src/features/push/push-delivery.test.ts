import { randomUUID } from 'node:crypto';
import { startFakeExpoApi } from '@fleet/dev/fakes/fake-expo-api';
import { createAlert, createPushToken } from '@fleet/dev/testing/alert-factories';
import { startTestServer } from '@fleet/dev/testing/test-server';
import { createAdmin, createDriver, createUser, type TestUser } from '@fleet/dev/testing/user-factories';
import { addMilliseconds, HOUR_MS, MINUTE_MS } from '@fleet/domain/time';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import { listPushTokens } from './push-queries.ts';
import { enqueueDriverPush } from './push-service.ts';

const testServer = await startTestServer({ LOG_LEVEL: 'silent' });
const { database, clock, sendRequest, runDueJobs } = testServer;
const expoApi = await startFakeExpoApi();
// The job workers hold this object, so they send through the production adapter.
Object.assign(testServer.pushSender, expoApi.pushSender);
afterAll(() => expoApi.stop());

let admin: TestUser;
let token: string;

beforeEach(async () => {
  expoApi.setAvailability('available');
  admin = await createAdmin(testServer);
  token = await createPushToken(testServer, admin);
});

async function deliverAlert(overrides?: Parameters<typeof createAlert>[2]) {
  await createAlert(testServer, admin.orgId, overrides);
  await runDueJobs();
}

describe('alerts', () => {
  it("sends the alert's title and record, without its body", async () => {
    const refId = randomUUID();

    await deliverAlert({ kind: 'trip_event', refId, title: 'T-000007 was picked up', body: 'Farmacia del Centro' });

    expect(expoApi.listMessages(token)).toMatchObject([
      { title: 'Trip update', body: 'T-000007 was picked up', data: { refType: 'trip', refId } },
    ]);
  });

  it('sends nothing for a kind that the manager switched off', async () => {
    await database.updateTable('users').set({ alertsDriverIssues: false }).where('id', '=', admin.userId).execute();

    await deliverAlert({ kind: 'stale_location' });

    expect(expoApi.listMessages(token)).toEqual([]);
  });

  it('sends nothing to drivers', async () => {
    const driverToken = await createPushToken(testServer, await createDriver(testServer, admin.orgId));

    await deliverAlert();

    expect(expoApi.listMessages(driverToken)).toEqual([]);
  });

  it('sends nothing to a deactivated manager', async () => {
    await database.updateTable('users').set({ active: false }).where('id', '=', admin.userId).execute();

    await deliverAlert();

    expect(expoApi.listMessages(token)).toEqual([]);
  });

  it('sends the message once the push service is back', async () => {
    expoApi.setAvailability('failing');
    await deliverAlert();
    expoApi.setAvailability('available');

    await clock.advance(MINUTE_MS);
    await runDueJobs();

    expect(expoApi.listMessages(token)).toHaveLength(1);
  });
});

describe('offers', () => {
  async function enqueueOffer() {
    const driver = await createDriver(testServer, admin.orgId);
    const driverToken = await createPushToken(testServer, driver);
    await enqueueDriverPush(testServer, database, {
      orgId: admin.orgId,
      driverId: driver.userId,
      refType: 'trip',
      refId: randomUUID(),
      title: 'New trip',
      body: 'Accept within 3 minutes',
      offerExpiresAt: addMilliseconds(clock.now(), 3 * MINUTE_MS).toISOString(),
    });
    await runDueJobs();
    return driverToken;
  }

  it('lets an offer live for the time that is left', async () => {
    const driverToken = await enqueueOffer();

    expect(expoApi.listMessages(driverToken)).toMatchObject([{ channelId: 'offers', ttl: 180 }]);
  });

  it('discards an offer that expired while the push service was down', async () => {
    expoApi.setAvailability('failing');
    const driverToken = await enqueueOffer();
    await clock.advance(HOUR_MS);
    expoApi.setAvailability('available');

    await runDueJobs();

    expect(expoApi.listMessages(driverToken)).toEqual([]);
  });
});

describe('tokens', () => {
  it("sends nothing of the first user's after a second user registers the device", async () => {
    await sendRequest(await createAdmin(testServer), 'PUT', '/push-token', { token });

    await deliverAlert();

    expect(expoApi.listMessages(token)).toEqual([]);
  });

  it("replaces the session's previous token", async () => {
    const newToken = await createPushToken(testServer, admin);

    expect(await listPushTokens(database, admin.orgId, [admin.userId])).toEqual([newToken]);
  });

  it("removes only the caller's token", async () => {
    const manager = await createUser(testServer, admin.orgId, 'manager');
    await createPushToken(testServer, manager);

    await sendRequest(manager, 'DELETE', '/push-token');

    expect(await listPushTokens(database, admin.orgId, [admin.userId, manager.userId])).toEqual([token]);
  });

  it('refuses text that is not an Expo push token', async () => {
    const response = await sendRequest(admin, 'PUT', '/push-token', { token: 'abc' });

    expect(response.statusCode).toBe(400);
  });

  it('clears a token that its ticket reports as unregistered', async () => {
    expoApi.unregisterDevice(token);

    await deliverAlert();

    expect(await listPushTokens(database, admin.orgId, [admin.userId])).toEqual([]);
  });

  it('clears a token that its receipt reports as unregistered 15 minutes later', async () => {
    await deliverAlert();
    expoApi.unregisterDevice(token);

    await clock.advance(15 * MINUTE_MS);
    await runDueJobs();

    expect(await listPushTokens(database, admin.orgId, [admin.userId])).toEqual([]);
  });
});
