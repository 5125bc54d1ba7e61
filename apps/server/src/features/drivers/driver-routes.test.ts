import { createPageSchema } from '@fleet/contract/common';
import { driverSchema } from '@fleet/contract/drivers';
import { startTestServer } from '@fleet/dev/testing/test-server';
import { createTrip } from '@fleet/dev/testing/trip-factories';
import { createAdmin, createDriver, type TestUser } from '@fleet/dev/testing/user-factories';
import { createVehicle } from '@fleet/dev/testing/vehicle-factories';
import { beforeEach, describe, expect, it } from 'vitest';

const testServer = await startTestServer();
const { sendRequest } = testServer;

let admin: TestUser;
let driver: TestUser;

beforeEach(async () => {
  admin = await createAdmin(testServer);
  driver = await createDriver(testServer, admin.orgId, { isOnShift: true });
});

async function listDrivers(queryString = '') {
  return createPageSchema(driverSchema).parse((await sendRequest(admin, 'GET', `/drivers?${queryString}`)).body);
}

describe('list', () => {
  it.each([
    ['assigned', 'available'],
    ['accepted', 'on_trip'],
  ] as const)('gives a driver whose trip is %s the status %s', async (state, status) => {
    const trip = await createTrip(testServer, admin, { driver, state });

    expect((await listDrivers()).items).toMatchObject([{ status, openTripId: trip.id }]);
  });

  it('pages through every driver once', async () => {
    const secondDriver = await createDriver(testServer, admin.orgId);

    const firstPage = await listDrivers('limit=1');
    const secondPage = await listDrivers(`limit=1&cursor=${firstPage.nextCursor}`);

    const ids = [...firstPage.items, ...secondPage.items].map(({ id }) => id);
    expect(ids).toEqual([driver.userId, secondDriver.userId].toSorted());
    expect(secondPage.nextCursor).toBeNull();
  });

  it("returns the requested ids, except another organisation's", async () => {
    await createDriver(testServer, admin.orgId);
    const foreignDriver = await createDriver(testServer, (await createAdmin(testServer)).orgId);

    const { items } = await listDrivers(`ids=${driver.userId},${foreignDriver.userId}`);

    expect(items).toMatchObject([{ id: driver.userId }]);
  });
});

describe('issue', () => {
  it('lets a manager flag an issue', async () => {
    const response = await sendRequest(admin, 'POST', `/drivers/${driver.userId}/issue`, { reason: 'Not answering' });

    expect(response.body).toMatchObject({ status: 'issue', issueReason: 'Not answering' });
  });

  it('refuses a driver who clears their own issue', async () => {
    const response = await sendRequest(driver, 'DELETE', `/drivers/${driver.userId}/issue`);

    expect(response.statusCode).toBe(403);
  });
});

describe('vehicle', () => {
  function assignVehicle(vehicleId: string | null) {
    return sendRequest(admin, 'PUT', `/drivers/${driver.userId}/vehicle`, { vehicleId });
  }

  it('assigns an active vehicle', async () => {
    const vehicle = await createVehicle(testServer, admin, { plate: 'SCA 1937' });

    expect((await assignVehicle(vehicle.id)).body).toMatchObject({ vehicleId: vehicle.id, vehiclePlate: 'SCA 1937' });
  });

  it('removes the assignment', async () => {
    await assignVehicle((await createVehicle(testServer, admin)).id);

    expect((await assignVehicle(null)).body).toMatchObject({ vehicleId: null });
  });

  it('refuses a vehicle in maintenance', async () => {
    const vehicle = await createVehicle(testServer, admin, { status: 'maintenance' });

    expect(await assignVehicle(vehicle.id)).toMatchObject({
      statusCode: 409,
      body: { errorCode: 'vehicle_not_active' },
    });
  });

  it("answers 404 for another organisation's vehicle", async () => {
    const vehicle = await createVehicle(testServer, await createAdmin(testServer));

    expect((await assignVehicle(vehicle.id)).statusCode).toBe(404);
  });
});

it.each([
  ['GET', '', undefined],
  ['POST', '/issue', { reason: 'Not answering' }],
  ['DELETE', '/issue', undefined],
  ['PUT', '/vehicle', { vehicleId: null }],
] as const)('answers 404 to %s /drivers/{id}%s from another organisation', async (method, path, body) => {
  const response = await sendRequest(await createAdmin(testServer), method, `/drivers/${driver.userId}${path}`, body);

  expect(response.statusCode).toBe(404);
});
