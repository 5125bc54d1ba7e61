import { randomUUID } from 'node:crypto';
import { createAvailableDriver, createFleetWithTrip } from '@fleet/dev/testing/fleet-factories';
import { createProof } from '@fleet/dev/testing/proof-factories';
import { startTestServer } from '@fleet/dev/testing/test-server';
import { buildTripFields } from '@fleet/dev/testing/trip-factories';
import { createAdmin } from '@fleet/dev/testing/user-factories';
import { describe, expect, it } from 'vitest';

const testServer = await startTestServer();
const { sendRequest } = testServer;

describe('POST /trips', () => {
  it('creates an unassigned trip with a reference and a created event', async () => {
    const admin = await createAdmin(testServer);

    const response = await sendRequest(admin, 'POST', '/trips', buildTripFields());

    expect(response).toMatchObject({
      statusCode: 201,
      body: { ...buildTripFields(), ref: 'T-000001', state: 'unassigned', events: [{ type: 'created' }] },
    });
  });

  it('creates one trip for concurrent requests with the same id', async () => {
    const admin = await createAdmin(testServer);
    const input = { ...buildTripFields(), id: randomUUID() };

    const responses = await Promise.all([1, 2, 3].map(() => sendRequest(admin, 'POST', '/trips', input)));

    expect(responses).toMatchObject(Array(3).fill({ body: { ref: 'T-000001', events: [{ type: 'created' }] } }));
  });

  it("rejects the id of another organisation's trip", async () => {
    const { trip } = await createFleetWithTrip(testServer);

    const response = await sendRequest(await createAdmin(testServer), 'POST', '/trips', {
      ...buildTripFields(),
      id: trip.id,
    });

    expect(response).toMatchObject({ statusCode: 409, body: { errorCode: 'id_conflict' } });
  });

  it('does not reuse the reference of a deleted trip', async () => {
    const { admin, trip } = await createFleetWithTrip(testServer);
    await sendRequest(admin, 'DELETE', `/trips/${trip.id}`);

    const response = await sendRequest(admin, 'POST', '/trips', buildTripFields());

    expect(response.body).toMatchObject({ ref: 'T-000002' });
  });

  it.each([
    ['windowEnd', { windowStart: '2027-01-11T14:00:00Z', windowEnd: '2027-01-11T14:00:00Z' }],
    ['feeMinor', { feeMinor: -1 }],
    ['pickupLat', { pickupLat: 91 }],
  ])('names an invalid %s', async (field, overrides) => {
    const response = await sendRequest(await createAdmin(testServer), 'POST', '/trips', buildTripFields(overrides));

    expect(response).toMatchObject({ statusCode: 400, body: { fields: { [field]: expect.any(String) } } });
  });

  it('links a second attempt to the failed trip', async () => {
    const { admin, trip } = await createFleetWithTrip(testServer, { state: 'failed' });

    await sendRequest(admin, 'POST', '/trips', { ...buildTripFields(), previousTripId: trip.id });

    expect((await sendRequest(admin, 'GET', `/trips/${trip.id}`)).body).toMatchObject({ nextTripRef: 'T-000002' });
  });

  it('rejects a second attempt at a trip that has not ended', async () => {
    const { admin, trip } = await createFleetWithTrip(testServer);

    const response = await sendRequest(admin, 'POST', '/trips', { ...buildTripFields(), previousTripId: trip.id });

    expect(response).toMatchObject({ statusCode: 409, body: { errorCode: 'invalid_transition' } });
  });
});

describe('GET /trips/{id}', () => {
  it('omits the fee for a driver', async () => {
    const { driver, trip } = await createFleetWithTrip(testServer, { state: 'accepted' });

    const response = await sendRequest(driver, 'GET', `/trips/${trip.id}`);

    expect(response.body).toMatchObject({ driverPayMinor: 25_000, customerPhone: trip.customerPhone });
    expect(response.body).not.toHaveProperty('feeMinor');
  });

  it("hides the customer's phone number from the driver after the trip ends", async () => {
    const { driver, trip } = await createFleetWithTrip(testServer, { state: 'delivered' });

    expect((await sendRequest(driver, 'GET', `/trips/${trip.id}`)).body).toMatchObject({ customerPhone: null });
  });

  it("hides the previous driver's name, events and proofs from the next driver", async () => {
    const { admin, driver, trip } = await createFleetWithTrip(testServer, { state: 'at_pickup' });
    const nextDriver = await createAvailableDriver(testServer, admin.orgId, { name: 'Mateo Silva' });
    await createProof(testServer, trip);
    await sendRequest(admin, 'POST', `/trips/${trip.id}/reassign`, {});

    const response = await sendRequest(nextDriver, 'GET', `/trips/${trip.id}`);

    expect(response.body).toMatchObject({ events: [{ type: 'created' }, { type: 'reassigned' }], proofs: [] });
    expect(JSON.stringify(response.body)).not.toContain(driver.name);
  });

  it("is a 404 for another driver's trip", async () => {
    const { admin, trip } = await createFleetWithTrip(testServer, { state: 'accepted' });
    const otherDriver = await createAvailableDriver(testServer, admin.orgId);

    expect((await sendRequest(otherDriver, 'GET', `/trips/${trip.id}`)).statusCode).toBe(404);
  });
});

describe('PUT /trips/{id}', () => {
  it('records which fields changed', async () => {
    const { admin, trip } = await createFleetWithTrip(testServer);

    const response = await sendRequest(
      admin,
      'PUT',
      `/trips/${trip.id}`,
      buildTripFields({ dropoffLat: -34.9, notes: 'Ring' }),
    );

    expect(response.body).toMatchObject({
      notes: 'Ring',
      events: [{}, { type: 'edited', note: 'Changed: drop-off, notes' }],
    });
  });

  it('records nothing when the same time is written with another offset', async () => {
    const { admin, trip } = await createFleetWithTrip(testServer);
    const fields = buildTripFields({ windowStart: '2027-01-11T10:00:00-03:00' });

    const response = await sendRequest(admin, 'PUT', `/trips/${trip.id}`, fields);

    expect(response.body).toMatchObject({ version: trip.version, events: [{ type: 'created' }] });
  });

  it('rejects a trip that has ended', async () => {
    const { admin, trip } = await createFleetWithTrip(testServer, { state: 'delivered' });

    const response = await sendRequest(admin, 'PUT', `/trips/${trip.id}`, buildTripFields());

    expect(response).toMatchObject({ statusCode: 409, body: { errorCode: 'trip_not_editable' } });
  });
});

describe('DELETE /trips/{id}', () => {
  it('deletes an unassigned trip', async () => {
    const { admin, trip } = await createFleetWithTrip(testServer);

    await sendRequest(admin, 'DELETE', `/trips/${trip.id}`);

    expect((await sendRequest(admin, 'GET', `/trips/${trip.id}`)).statusCode).toBe(404);
  });

  it('rejects an assigned trip', async () => {
    const { admin, trip } = await createFleetWithTrip(testServer, { state: 'assigned' });

    expect((await sendRequest(admin, 'DELETE', `/trips/${trip.id}`)).body).toMatchObject({
      errorCode: 'trip_not_deletable',
    });
  });

  it('rejects an unassigned trip that has a proof', async () => {
    const { admin, driver, trip } = await createFleetWithTrip(testServer, { state: 'accepted' });
    await createProof(testServer, trip);
    await sendRequest(admin, 'POST', `/users/${driver.userId}/deactivate`);

    const response = await sendRequest(admin, 'DELETE', `/trips/${trip.id}`);

    expect(response.body).toMatchObject({
      errorCode: 'trip_not_deletable',
      message: expect.stringContaining('unassigned'),
    });
  });
});

it.each([
  ['GET', undefined],
  ['PUT', buildTripFields()],
  ['DELETE', undefined],
] as const)("answers %s of another organisation's trip with 404", async (method, body) => {
  const { trip } = await createFleetWithTrip(testServer);

  expect((await sendRequest(await createAdmin(testServer), method, `/trips/${trip.id}`, body)).statusCode).toBe(404);
});
