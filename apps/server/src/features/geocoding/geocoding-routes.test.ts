import { KNOWN_ADDRESSES } from '@fleet/dev/fakes/fake-geocoder';
import { startTestServer } from '@fleet/dev/testing/test-server';
import { buildTripFields } from '@fleet/dev/testing/trip-factories';
import { createAdmin, createDriver, type TestUser } from '@fleet/dev/testing/user-factories';
import { expect, it } from 'vitest';
import { saveTripAddresses, updateTripAddresses } from './saved-address-service.ts';

const testServer = await startTestServer();
const { database, clock, sendRequest } = testServer;
const { dropoff } = KNOWN_ADDRESSES;

function sendSearchRequest(actor: TestUser, query: string) {
  return sendRequest(actor, 'GET', `/geocode?query=${encodeURIComponent(query)}`);
}

async function saveTrip(admin: TestUser, overrides = {}) {
  const trip = buildTripFields({ dropoffAddress: 'Depósito Norte 12', customerName: 'Clínica Sur', ...overrides });
  await saveTripAddresses(database, admin.orgId, [trip], clock.now());
  return trip;
}

it("returns the geocoder's results", async () => {
  const response = await sendSearchRequest(await createAdmin(testServer), 'brasil');

  expect(response).toMatchObject({ statusCode: 200, body: { items: [{ ...dropoff, precision: 'address' }] } });
});

it.each(['-34.9057, -56.1862', '-34,9057; -56,1862', '34.9057° S, 56.1862° W'])(
  'reads the coordinates %s',
  async (query) => {
    const response = await sendSearchRequest(await createAdmin(testServer), query);

    expect(response.body).toMatchObject({ items: [{ lat: -34.9057, lng: -56.1862 }] });
  },
);

it('finds nothing for coordinates out of range', async () => {
  const response = await sendSearchRequest(await createAdmin(testServer), '91.5, 10.5');

  expect(response.body).toMatchObject({ items: [] });
});

it.each(['deposito nor', 'depsito norte', 'clinica'])('finds a saved address by %s', async (query) => {
  const admin = await createAdmin(testServer);
  await saveTrip(admin);

  const response = await sendSearchRequest(admin, query);

  expect(response.body).toMatchObject({
    items: [{ label: 'Depósito Norte 12', usage: { useCount: 1, customerName: 'Clínica Sur' } }],
  });
});

it("replaces the geocoder's position by the corrected pin", async () => {
  const admin = await createAdmin(testServer);
  await saveTrip(admin, { dropoffAddress: dropoff.label, dropoffLat: -34.911, dropoffLng: -56.153 });

  const response = await sendSearchRequest(admin, 'Brasil');

  expect(response.body).toMatchObject({ items: [{ label: dropoff.label, lat: -34.911, lng: -56.153 }] });
});

it('lists the most used address first for an empty query', async () => {
  const admin = await createAdmin(testServer);
  await saveTrip(admin, { pickupAddress: 'Muelle 1' });
  await saveTrip(admin, { pickupAddress: 'Muelle 2' });

  const response = await sendSearchRequest(admin, '');

  expect(response.body).toMatchObject({ items: [{ label: 'Depósito Norte 12', usage: { useCount: 2 } }, {}, {}] });
});

it('counts no use for an edit', async () => {
  const admin = await createAdmin(testServer);
  const trip = await saveTrip(admin);
  await updateTripAddresses(database, admin.orgId, [trip], clock.now());

  const response = await sendSearchRequest(admin, 'deposito');

  expect(response.body).toMatchObject({ items: [{ usage: { useCount: 1 } }] });
});

it("hides another organisation's addresses", async () => {
  await saveTrip(await createAdmin(testServer));

  const response = await sendSearchRequest(await createAdmin(testServer), 'Depósito Norte 12');

  expect(response.body).toMatchObject({ items: [] });
});

it('refuses a driver', async () => {
  const { orgId } = await createAdmin(testServer);

  const response = await sendSearchRequest(await createDriver(testServer, orgId), 'brasil');

  expect(response.statusCode).toBe(403);
});

it('rejects a query of more than 200 characters', async () => {
  const response = await sendSearchRequest(await createAdmin(testServer), 'a'.repeat(201));

  expect(response.statusCode).toBe(400);
});
