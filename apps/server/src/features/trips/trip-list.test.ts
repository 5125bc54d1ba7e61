import { createAvailableDriver, createFleetWithTrip } from '@fleet/dev/testing/fleet-factories';
import { createProof } from '@fleet/dev/testing/proof-factories';
import { startTestServer } from '@fleet/dev/testing/test-server';
import { buildTripFields, createTrip } from '@fleet/dev/testing/trip-factories';
import { createAdmin } from '@fleet/dev/testing/user-factories';
import { expect, it } from 'vitest';

const testServer = await startTestServer();
const { sendRequest } = testServer;

async function listRefs(user, query = {}) {
  const response = await sendRequest(user, 'GET', `/trips?${new URLSearchParams(query)}`);
  return response.body.items.map(({ ref }) => ref);
}

it('lists the latest pickup window first', async () => {
  const { admin } = await createFleetWithTrip(testServer, { windowStart: '2027-01-12T10:00:00Z' });
  await createTrip(testServer, admin, { windowStart: '2027-01-11T10:00:00Z' });

  expect(await listRefs(admin)).toEqual(['T-000001', 'T-000002']);
});

it('continues after the cursor among trips with equal windows', async () => {
  const { admin } = await createFleetWithTrip(testServer);
  await createTrip(testServer, admin);
  await createTrip(testServer, admin);
  const firstPage = await sendRequest(admin, 'GET', '/trips?limit=2');

  const secondPage = await sendRequest(admin, 'GET', `/trips?limit=2&cursor=${firstPage.body.nextCursor}`);

  expect(secondPage.body).toMatchObject({ items: [{ ref: 'T-000001' }], nextCursor: null });
});

it.each(['T-000002', '000002', 't-2', 'panaderia', 'NUÑEZ panad', 'lodzka 7', '7'])(
  'finds a trip by "%s"',
  async (search) => {
    const { admin } = await createFleetWithTrip(testServer);
    await createTrip(testServer, admin, { customerName: 'Panadería Núñez', dropoffAddress: 'Łódzka 7' });

    expect(await listRefs(admin, { search })).toEqual(['T-000002']);
  },
);

it('tells apart words that differ only after the indexed prefix', async () => {
  const { admin } = await createFleetWithTrip(testServer, { customerName: 'Transportes Sur' });
  await createTrip(testServer, admin, { customerName: 'Transpetrol' });

  expect(await listRefs(admin, { search: 'transport' })).toEqual(['T-000001']);
});

it('continues a search after the cursor', async () => {
  const { admin } = await createFleetWithTrip(testServer, { customerName: 'Librería Sur' });
  await createTrip(testServer, admin, { customerName: 'Librería Norte' });
  await createTrip(testServer, admin, { customerName: 'Taller Norte' });
  const firstPage = await sendRequest(admin, 'GET', '/trips?search=libreria&limit=1');

  const refs = await listRefs(admin, { search: 'libreria', limit: 1, cursor: firstPage.body.nextCursor });

  expect([firstPage.body.items[0].ref, ...refs]).toEqual(['T-000002', 'T-000001']);
});

it('does not treat % or _ as a wildcard', async () => {
  const { admin } = await createFleetWithTrip(testServer);

  expect(await listRefs(admin, { search: 'f%cia f_rmacia' })).toEqual([]);
});

it('finds an edited trip by its new customer', async () => {
  const { admin, trip } = await createFleetWithTrip(testServer);
  await sendRequest(admin, 'PUT', `/trips/${trip.id}`, buildTripFields({ customerName: 'Librería Sur' }));

  expect(await listRefs(admin, { search: 'libreria' })).toEqual([trip.ref]);
});

it("filters by dates in the organisation's time zone", async () => {
  const { admin } = await createFleetWithTrip(testServer, { windowStart: '2027-01-11T02:59:00Z' });
  await createTrip(testServer, admin, { windowStart: '2027-01-11T03:00:00Z' });

  expect(await listRefs(admin, { startDate: '2027-01-10', endDate: '2027-01-10' })).toEqual(['T-000001']);
});

it.each([
  [{ scope: 'current' }, ['T-000001']],
  [{ scope: 'recent' }, ['T-000002']],
  [{ states: 'unassigned,failed' }, ['T-000001', 'T-000003']],
  [{ hasUnreviewedProof: 'true' }, ['T-000002']],
])('filters by %o', async (query, expectedRefs) => {
  const { admin, driver } = await createFleetWithTrip(testServer);
  await createProof(testServer, await createTrip(testServer, admin, { driver, state: 'delivered' }));
  await createTrip(testServer, admin, { driver, state: 'failed', endedAt: '2027-01-10T12:59:00Z' });

  expect(await listRefs(admin, query)).toEqual(expectedRefs);
});

it("lists only a driver's own trips, whatever driverId they ask for", async () => {
  const { admin, driver } = await createFleetWithTrip(testServer, { state: 'accepted' });
  const otherDriver = await createAvailableDriver(testServer, admin.orgId);

  expect(await listRefs(otherDriver, { driverId: driver.userId })).toEqual([]);
});

it("omits another organisation's trips", async () => {
  const { trip } = await createFleetWithTrip(testServer);

  expect(await listRefs(await createAdmin(testServer), { ids: trip.id })).toEqual([]);
});
