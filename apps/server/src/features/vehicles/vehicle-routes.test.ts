import { startTestServer } from '@fleet/dev/testing/test-server';
import { createAdmin, createDriver, createUser, type TestUser } from '@fleet/dev/testing/user-factories';
import { buildVehicleFields, createVehicle } from '@fleet/dev/testing/vehicle-factories';
import { beforeEach, expect, it } from 'vitest';

const testServer = await startTestServer();
const { sendRequest } = testServer;

let admin: TestUser;

beforeEach(async () => {
  admin = await createAdmin(testServer);
});

it('adds a vehicle', async () => {
  const response = await sendRequest(admin, 'POST', '/vehicles', buildVehicleFields());

  expect(response).toMatchObject({ statusCode: 201, body: { ...buildVehicleFields(), drivers: [] } });
});

it('refuses a plate that differs from another only in case and spaces', async () => {
  await createVehicle(testServer, admin, { plate: 'SCA 1937' });

  const response = await sendRequest(admin, 'POST', '/vehicles', buildVehicleFields({ plate: 'sca1937' }));

  expect(response).toMatchObject({ statusCode: 409, body: { errorCode: 'plate_in_use' } });
});

it("refuses an edit to another vehicle's plate", async () => {
  await createVehicle(testServer, admin, { plate: 'SCA 1937' });
  const vehicle = await createVehicle(testServer, admin, { plate: 'SBT 4821' });

  const response = await sendRequest(
    admin,
    'PUT',
    `/vehicles/${vehicle.id}`,
    buildVehicleFields({ plate: 'SCA 1937' }),
  );

  expect(response).toMatchObject({ statusCode: 409, body: { errorCode: 'plate_in_use' } });
});

it("accepts the plate of another organisation's vehicle", async () => {
  await createVehicle(testServer, await createAdmin(testServer));

  const response = await sendRequest(admin, 'POST', '/vehicles', buildVehicleFields());

  expect(response.statusCode).toBe(201);
});

it('refuses a manager who adds a vehicle', async () => {
  const manager = await createUser(testServer, admin.orgId, 'manager');

  const response = await sendRequest(manager, 'POST', '/vehicles', buildVehicleFields());

  expect(response.statusCode).toBe(403);
});

it("lists the organisation's vehicles with the drivers who share them", async () => {
  await createVehicle(testServer, await createAdmin(testServer));
  const vehicle = await createVehicle(testServer, admin);
  await createDriver(testServer, admin.orgId, { name: 'Mateo Silva', vehicleId: vehicle.id });
  await createDriver(testServer, admin.orgId, { name: 'Camila Rossi', vehicleId: vehicle.id });

  const response = await sendRequest(admin, 'GET', '/vehicles');

  expect(response.body).toMatchObject({ items: [{ drivers: [{ name: 'Camila Rossi' }, { name: 'Mateo Silva' }] }] });
});

it.each([
  ['maintenance', [{ name: 'Camila Rossi' }]],
  ['retired', []],
] as const)('leaves a vehicle that becomes %s with the drivers %j', async (status, drivers) => {
  const vehicle = await createVehicle(testServer, admin);
  await createDriver(testServer, admin.orgId, { vehicleId: vehicle.id });

  const response = await sendRequest(admin, 'PUT', `/vehicles/${vehicle.id}`, buildVehicleFields({ status }));

  expect(response.body).toMatchObject({ status, drivers });
});

it.each([
  ['GET', undefined],
  ['PUT', buildVehicleFields()],
] as const)("answers 404 to %s of another organisation's vehicle", async (method, body) => {
  const vehicle = await createVehicle(testServer, admin);

  const response = await sendRequest(await createAdmin(testServer), method, `/vehicles/${vehicle.id}`, body);

  expect(response.statusCode).toBe(404);
});
