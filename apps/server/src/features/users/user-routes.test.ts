import { createInvitation, sendLogin } from '@fleet/dev/testing/auth-requests';
import { startTestServer } from '@fleet/dev/testing/test-server';
import { createTrip } from '@fleet/dev/testing/trip-factories';
import { createAdmin, createDriver, createUser, type TestUser } from '@fleet/dev/testing/user-factories';
import { describe, expect, it } from 'vitest';
import { deactivateUser } from './user-service.ts';

const testServer = await startTestServer();
const { sendRequest } = testServer;

const LAST_ADMIN = { statusCode: 409, body: { errorCode: 'last_admin' } };

async function createOrganisation() {
  const admin = await createAdmin(testServer);
  const manager = await createUser(testServer, admin.orgId, 'manager', { name: 'Bruno Paz' });
  const driver = await createDriver(testServer, admin.orgId, { isOnShift: true, phone: '099 123 456' });
  return { admin, manager, driver };
}

function sendDeactivation(actor: TestUser, user: TestUser) {
  return sendRequest(actor, 'POST', `/users/${user.userId}/deactivate`);
}

describe('GET /users', () => {
  it("lists the organisation's admins and managers by name", async () => {
    const { admin } = await createOrganisation();
    await createAdmin(testServer);

    const response = await sendRequest(admin, 'GET', '/users');

    expect(response.body).toMatchObject({ items: [{ name: 'Bruno Paz' }, { name: 'Elena Duarte' }] });
  });
});

describe('PATCH /users/:id', () => {
  it("lets a manager change a driver's name and clear the phone", async () => {
    const { manager, driver } = await createOrganisation();

    const response = await sendRequest(manager, 'PATCH', `/users/${driver.userId}`, { name: 'Camila R.', phone: '' });

    expect(response.body).toMatchObject({ name: 'Camila R.', phone: null });
  });

  it("refuses a manager's edit of an admin", async () => {
    const { admin, manager } = await createOrganisation();

    expect(await sendRequest(manager, 'PATCH', `/users/${admin.userId}`, { name: 'X' })).toMatchObject({
      statusCode: 403,
    });
  });

  it("refuses a manager's own promotion", async () => {
    const { manager } = await createOrganisation();

    expect(await sendRequest(manager, 'PATCH', `/users/${manager.userId}`, { role: 'admin' })).toMatchObject({
      statusCode: 403,
    });
  });

  it("applies a promotion to the user's current session", async () => {
    const { admin, manager } = await createOrganisation();

    await sendRequest(admin, 'PATCH', `/users/${manager.userId}`, { role: 'admin' });

    expect(await sendRequest(manager, 'GET', '/users')).toMatchObject({ statusCode: 200 });
  });

  it("refuses to change a driver's role", async () => {
    const { admin, driver } = await createOrganisation();

    expect(await sendRequest(admin, 'PATCH', `/users/${driver.userId}`, { role: 'manager' })).toMatchObject({
      statusCode: 400,
    });
  });

  it('refuses to demote the last admin', async () => {
    const admin = await createAdmin(testServer);

    expect(await sendRequest(admin, 'PATCH', `/users/${admin.userId}`, { role: 'manager' })).toMatchObject(LAST_ADMIN);
  });
});

describe('POST /users/:id/deactivate', () => {
  it("ends the user's requests at once", async () => {
    const { admin, manager } = await createOrganisation();
    await sendRequest(manager, 'GET', '/me');

    await sendDeactivation(admin, manager);

    expect(await sendRequest(manager, 'GET', '/me')).toMatchObject({ statusCode: 401 });
  });

  it("ends a driver's shift", async () => {
    const { admin, driver } = await createOrganisation();

    await sendDeactivation(admin, driver);

    const response = await sendRequest(admin, 'GET', `/drivers/${driver.userId}`);
    expect(response.body).toMatchObject({ active: false, status: 'offline' });
  });

  it.each([
    ['assigned', 'unassigned'],
    ['at_pickup', 'unassigned'],
    ['picked_up', 'failed'],
  ] as const)("moves the driver's %s trip to %s with an alert", async (state, expectedState) => {
    const { admin, driver } = await createOrganisation();
    const trip = await createTrip(testServer, admin, { driver, state });

    await sendDeactivation(admin, driver);

    expect((await sendRequest(admin, 'GET', `/trips/${trip.id}`)).body).toMatchObject({ state: expectedState });
    expect((await sendRequest(admin, 'GET', '/alerts')).body).toMatchObject({ items: [{ refId: trip.id }] });
  });

  it('refuses the last admin, even when another admin is invited', async () => {
    const admin = await createAdmin(testServer);
    await createInvitation(testServer, admin, { role: 'admin' });

    expect(await sendDeactivation(admin, admin)).toMatchObject(LAST_ADMIN);
  });

  it('leaves one admin when two deactivate each other concurrently', async () => {
    const first = await createAdmin(testServer);
    const second = await createUser(testServer, first.orgId, 'admin');

    const results = await Promise.allSettled([
      deactivateUser(testServer, first, second.userId),
      deactivateUser(testServer, second, first.userId),
    ]);

    expect(results.map((result) => result.status).toSorted()).toEqual(['fulfilled', 'rejected']);
  });
});

describe('POST /users/:id/reactivate', () => {
  it('allows a new sign-in', async () => {
    const { admin, driver } = await createOrganisation();
    await sendDeactivation(admin, driver);

    await sendRequest(admin, 'POST', `/users/${driver.userId}/reactivate`);

    expect(await sendLogin(testServer, driver.email)).toMatchObject({ statusCode: 200 });
  });

  it('does not restore the old session', async () => {
    const { admin, driver } = await createOrganisation();
    await sendDeactivation(admin, driver);

    await sendRequest(admin, 'POST', `/users/${driver.userId}/reactivate`);

    expect(await sendRequest(driver, 'GET', '/me')).toMatchObject({ statusCode: 401 });
  });
});
