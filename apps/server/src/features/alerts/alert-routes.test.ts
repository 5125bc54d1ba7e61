import { alertSchema } from '@fleet/contract/alerts';
import { createPageSchema } from '@fleet/contract/common';
import { createAlert } from '@fleet/dev/testing/alert-factories';
import { startTestServer } from '@fleet/dev/testing/test-server';
import { createAdmin, createDriver, createUser, type TestUser } from '@fleet/dev/testing/user-factories';
import { beforeEach, describe, expect, it } from 'vitest';

const testServer = await startTestServer();
const { sendRequest } = testServer;

let admin: TestUser;

beforeEach(async () => {
  admin = await createAdmin(testServer);
});

async function listAlerts(user: TestUser, queryString = '') {
  return createPageSchema(alertSchema).parse((await sendRequest(user, 'GET', `/alerts?${queryString}`)).body);
}

async function getUnreadCount(user: TestUser) {
  return (await sendRequest(user, 'GET', '/alerts/unread-count')).body;
}

describe('list', () => {
  it('pages through alerts of equal time, newest first', async () => {
    await createAlert(testServer, admin.orgId, { title: 'First' });
    await createAlert(testServer, admin.orgId, { title: 'Second' });
    await createAlert(testServer, admin.orgId, { title: 'Third' });

    const firstPage = await listAlerts(admin, 'limit=2');
    const secondPage = await listAlerts(admin, `limit=2&cursor=${firstPage.nextCursor}`);

    expect(firstPage.items).toMatchObject([{ title: 'Third' }, { title: 'Second' }]);
    expect(secondPage).toMatchObject({ items: [{ title: 'First' }], nextCursor: null });
  });

  it('refuses a malformed cursor', async () => {
    const response = await sendRequest(admin, 'GET', '/alerts?cursor=abc');

    expect(response).toMatchObject({ statusCode: 400, body: { errorCode: 'invalid_request' } });
  });

  it('leaves routine trip events out of the alerts that need attention', async () => {
    await createAlert(testServer, admin.orgId, { kind: 'trip_event', title: 'Delivered' });
    await createAlert(testServer, admin.orgId, { kind: 'trip_event', title: 'Failed', needsAttention: true });
    await createAlert(testServer, admin.orgId, { kind: 'late_trip', title: 'Late' });

    const { items } = await listAlerts(admin, 'filter=needs_attention');

    expect(items).toMatchObject([{ title: 'Late' }, { title: 'Failed' }]);
  });

  it('holds one alert per deduplication key', async () => {
    await createAlert(testServer, admin.orgId, { deduplicationKey: 'late' });
    await createAlert(testServer, admin.orgId, { deduplicationKey: 'late' });

    expect((await listAlerts(admin)).items).toHaveLength(1);
  });

  it("omits another organisation's alerts", async () => {
    await createAlert(testServer, admin.orgId);

    expect((await listAlerts(await createAdmin(testServer))).items).toEqual([]);
  });

  it('refuses a driver', async () => {
    const response = await sendRequest(await createDriver(testServer, admin.orgId), 'GET', '/alerts');

    expect(response.statusCode).toBe(403);
  });
});

describe('read state', () => {
  async function createListedAlert() {
    await createAlert(testServer, admin.orgId);
    return alertSchema.parse((await listAlerts(admin)).items[0]);
  }

  it('marks one alert read for the caller only', async () => {
    const manager = await createUser(testServer, admin.orgId, 'manager');
    const alert = await createListedAlert();

    await sendRequest(admin, 'POST', `/alerts/${alert.id}/read`);

    expect((await listAlerts(admin)).items).toMatchObject([{ isRead: true }]);
    expect(await getUnreadCount(admin)).toEqual({ unreadCount: 0 });
    expect(await getUnreadCount(manager)).toEqual({ unreadCount: 1 });
  });

  it("answers 404 for another organisation's alert", async () => {
    const alert = await createListedAlert();

    const response = await sendRequest(await createAdmin(testServer), 'POST', `/alerts/${alert.id}/read`);

    expect(response.statusCode).toBe(404);
  });

  it('leaves an alert that is raised after "Mark all read" unread', async () => {
    await createAlert(testServer, admin.orgId);
    await sendRequest(admin, 'POST', '/alerts/read-all');

    await createAlert(testServer, admin.orgId);

    expect((await listAlerts(admin)).items).toMatchObject([{ isRead: false }, { isRead: true }]);
    expect(await getUnreadCount(admin)).toEqual({ unreadCount: 1 });
  });

  it('lists but does not count a kind that the user switched off', async () => {
    await testServer.database
      .updateTable('users')
      .set({ alertsTripEvents: false })
      .where('id', '=', admin.userId)
      .execute();
    await createAlert(testServer, admin.orgId, { kind: 'late_trip' });
    await createAlert(testServer, admin.orgId, { kind: 'stale_location' });

    expect((await listAlerts(admin)).items).toHaveLength(2);
    expect(await getUnreadCount(admin)).toEqual({ unreadCount: 1 });
  });
});
