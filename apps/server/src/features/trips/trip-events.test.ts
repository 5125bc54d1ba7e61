import { randomUUID } from 'node:crypto';
import { createAvailableDriver, createFleetWithTrip } from '@fleet/dev/testing/fleet-factories';
import { createProof, createProofForm } from '@fleet/dev/testing/proof-factories';
import { startTestServer, TEST_START_TIME } from '@fleet/dev/testing/test-server';
import { createTrip } from '@fleet/dev/testing/trip-factories';
import { sendTripEvent } from '@fleet/dev/testing/trip-requests';
import { createAdmin } from '@fleet/dev/testing/user-factories';
import { MINUTE_MS } from '@fleet/domain/time';
import { describe, expect, it } from 'vitest';

const testServer = await startTestServer();
const { sendRequest, clock } = testServer;

async function getBody(user, url) {
  return (await sendRequest(user, 'GET', url)).body;
}

describe('transitions', () => {
  it.each([
    ['assigned', 'accepted', 'accepted', 'on_trip'],
    ['assigned', 'declined', 'unassigned', 'available'],
    ['accepted', 'at_pickup', 'at_pickup', 'on_trip'],
    ['at_pickup', 'picked_up', 'picked_up', 'on_trip'],
    ['picked_up', 'at_dropoff', 'at_dropoff', 'on_trip'],
    ['assigned', 'failed', 'failed', 'available'],
    ['picked_up', 'failed', 'failed', 'available'],
  ])('from %s, %s leaves the trip %s and the driver %s', async (state, type, expectedState, expectedStatus) => {
    const { admin, driver, trip } = await createFleetWithTrip(testServer, { state });

    const response = await sendTripEvent(testServer, driver, trip, type, { note: 'Reason' });

    expect(response.body.state).toBe(expectedState);
    expect(await getBody(admin, `/drivers/${driver.userId}`)).toMatchObject({ status: expectedStatus });
  });

  it('rejects an invalid transition and writes nothing', async () => {
    const { admin, driver, trip } = await createFleetWithTrip(testServer, { state: 'accepted' });
    const tripBefore = await getBody(admin, `/trips/${trip.id}`);

    const response = await sendTripEvent(testServer, driver, trip, 'picked_up');

    expect(response).toMatchObject({ statusCode: 409, body: { errorCode: 'invalid_transition' } });
    expect(await getBody(admin, `/trips/${trip.id}`)).toEqual(tripBefore);
    expect(await getBody(admin, '/alerts')).toMatchObject({ items: [] });
  });

  it.each(['delivered', 'failed', 'cancelled'])('rejects the cancellation of a trip that is %s', async (state) => {
    const { admin, trip } = await createFleetWithTrip(testServer, { state });

    expect((await sendTripEvent(testServer, admin, trip, 'cancelled')).body.errorCode).toBe('invalid_transition');
  });

  it('changes nothing when an id is repeated', async () => {
    const { driver, trip } = await createFleetWithTrip(testServer, { state: 'at_pickup' });
    const id = randomUUID();
    const firstResponse = await sendTripEvent(testServer, driver, trip, 'picked_up', { id });

    expect((await sendTripEvent(testServer, driver, trip, 'picked_up', { id })).body).toEqual(firstResponse.body);
  });

  it('acknowledges a repeated decline without revealing the next driver', async () => {
    const { admin, driver, trip } = await createFleetWithTrip(testServer, { state: 'assigned' });
    const id = randomUUID();
    await sendTripEvent(testServer, driver, trip, 'declined', { id });
    await createAvailableDriver(testServer, admin.orgId);
    await sendRequest(admin, 'POST', '/dispatch', { tripId: trip.id });

    const response = await sendTripEvent(testServer, driver, trip, 'declined', { id });

    expect(response.body).toMatchObject({ state: 'assigned', driverId: null, driverName: null, customerPhone: null });
  });

  it("rejects the id of another trip's event", async () => {
    const { admin, trip } = await createFleetWithTrip(testServer);
    const id = randomUUID();
    await sendTripEvent(testServer, admin, await createTrip(testServer, admin), 'cancelled', { id });

    expect((await sendTripEvent(testServer, admin, trip, 'cancelled', { id })).body).toMatchObject({
      errorCode: 'id_conflict',
    });
  });

  it('requires a reason to fail a trip', async () => {
    const { driver, trip } = await createFleetWithTrip(testServer, { state: 'accepted' });

    expect((await sendTripEvent(testServer, driver, trip, 'failed')).body).toMatchObject({
      fields: { note: 'Give a reason' },
    });
  });

  it("copies the driver's vehicle to the trip on acceptance", async () => {
    const { admin, driver, trip } = await createFleetWithTrip(testServer, { state: 'assigned' });
    const vehicleFields = { plate: 'SCA 1937', makeModel: 'Fiat Fiorino', capacityKg: 650, status: 'active' };
    const vehicleId = (await sendRequest(admin, 'POST', '/vehicles', vehicleFields)).body.id;
    await sendRequest(admin, 'PUT', `/drivers/${driver.userId}/vehicle`, { vehicleId });

    expect((await sendTripEvent(testServer, driver, trip, 'accepted')).body.vehicleId).toBe(vehicleId);
  });

  it('raises an alert for a pickup', async () => {
    const { admin, driver, trip } = await createFleetWithTrip(testServer, { state: 'at_pickup' });

    await sendTripEvent(testServer, driver, trip, 'picked_up');

    expect(await getBody(admin, '/alerts')).toMatchObject({
      items: [{ kind: 'trip_event', refId: trip.id, title: 'Camila Rossi picked up T-000001' }],
    });
  });

  it('leaves the state as it is for an issue', async () => {
    const { admin, trip } = await createFleetWithTrip(testServer, { state: 'picked_up' });

    const response = await sendTripEvent(testServer, admin, trip, 'issue', { note: 'Flat tyre' });

    expect(response.body.state).toBe('picked_up');
  });

  it('lets the trip continue while the driver has an open issue', async () => {
    const { driver, trip } = await createFleetWithTrip(testServer, { state: 'picked_up' });
    await sendTripEvent(testServer, driver, trip, 'issue', { note: 'Flat tyre' });

    expect((await sendTripEvent(testServer, driver, trip, 'at_dropoff')).body.state).toBe('at_dropoff');
  });

  it('flags the driver for an issue', async () => {
    const { admin, driver, trip } = await createFleetWithTrip(testServer, { state: 'picked_up' });

    await sendTripEvent(testServer, admin, trip, 'issue', { note: 'Flat tyre' });

    expect(await getBody(admin, `/drivers/${driver.userId}`)).toMatchObject({
      status: 'issue',
      issueReason: 'Flat tyre',
    });
  });
});

describe('the time of a step', () => {
  it.each([
    ['keeps an earlier time', '2027-01-11T13:04:00.000Z', '2027-01-11T13:04:00.000Z'],
    ['is not before the previous transition', '2027-01-11T12:00:00.000Z', TEST_START_TIME],
    ['is not after receipt', '2035-01-01T00:00:00.000Z', '2027-01-11T13:10:00.000Z'],
  ])('%s', async (_name, at, expectedAt) => {
    const { driver, trip } = await createFleetWithTrip(testServer, { state: 'at_pickup' });
    await clock.advance(10 * MINUTE_MS);

    expect((await sendTripEvent(testServer, driver, trip, 'picked_up', { at })).body.pickedUpAt).toBe(expectedAt);
  });
});

describe('delivery', () => {
  it('succeeds with every required proof', async () => {
    const { driver, trip } = await createFleetWithTrip(testServer, { state: 'at_dropoff', proofRequired: 'both' });
    await createProof(testServer, trip, { kind: 'photo' });
    await createProof(testServer, trip, { kind: 'signature' });

    expect((await sendTripEvent(testServer, driver, trip, 'delivered')).body).toMatchObject({
      state: 'delivered',
      deliveredAt: TEST_START_TIME,
    });
  });

  it('names the missing proof', async () => {
    const { driver, trip } = await createFleetWithTrip(testServer, { state: 'at_dropoff', proofRequired: 'both' });
    await createProof(testServer, trip, { kind: 'photo' });

    expect(await sendTripEvent(testServer, driver, trip, 'delivered')).toMatchObject({
      statusCode: 409,
      body: { errorCode: 'signature_required' },
    });
  });

  it("does not count another trip's proof", async () => {
    const { admin, driver, trip } = await createFleetWithTrip(testServer, { state: 'at_dropoff' });
    await createProof(testServer, await createTrip(testServer, admin, { driver, state: 'delivered' }));

    expect((await sendTripEvent(testServer, driver, trip, 'delivered')).body).toMatchObject({
      errorCode: 'photo_required',
    });
  });

  it("does not count the previous driver's proof", async () => {
    const { admin, driver, trip } = await createFleetWithTrip(testServer, { state: 'accepted' });
    const nextDriver = await createAvailableDriver(testServer, admin.orgId);
    await sendRequest(driver, 'POST', '/uploads', await createProofForm(trip.id));
    await sendRequest(admin, 'POST', `/trips/${trip.id}/reassign`, {});
    await sendTripEvent(testServer, nextDriver, trip, 'accepted');
    await sendTripEvent(testServer, nextDriver, trip, 'at_pickup');
    await sendTripEvent(testServer, nextDriver, trip, 'picked_up');
    await sendTripEvent(testServer, nextDriver, trip, 'at_dropoff');

    expect((await sendTripEvent(testServer, nextDriver, trip, 'delivered')).body).toMatchObject({
      errorCode: 'photo_required',
    });
  });
});

describe('access', () => {
  it('tells the driver that the trip was cancelled', async () => {
    const { admin, driver, trip } = await createFleetWithTrip(testServer, { state: 'accepted' });
    await sendTripEvent(testServer, admin, trip, 'cancelled');

    expect((await sendTripEvent(testServer, driver, trip, 'at_pickup')).body).toMatchObject({
      errorCode: 'trip_cancelled',
    });
  });

  it('tells the driver that the trip was reassigned', async () => {
    const { admin, driver, trip } = await createFleetWithTrip(testServer, { state: 'accepted' });
    await createAvailableDriver(testServer, admin.orgId);
    await sendRequest(admin, 'POST', `/trips/${trip.id}/reassign`, {});

    expect((await sendTripEvent(testServer, driver, trip, 'at_pickup')).body).toMatchObject({
      errorCode: 'trip_reassigned',
    });
  });

  it.each([
    ['admin', 'failed'],
    ['driver', 'cancelled'],
  ])('forbids the %s to record %s', async (role, type) => {
    const fleet = await createFleetWithTrip(testServer, { state: 'accepted' });

    expect((await sendTripEvent(testServer, fleet[role], fleet.trip, type, { note: 'Reason' })).statusCode).toBe(403);
  });

  it('is a 404 for a driver who never had the trip', async () => {
    const { admin, trip } = await createFleetWithTrip(testServer, { state: 'accepted' });

    expect(
      (await sendTripEvent(testServer, await createAvailableDriver(testServer, admin.orgId), trip, 'at_pickup'))
        .statusCode,
    ).toBe(404);
  });

  it('is a 404 for another organisation', async () => {
    const { trip } = await createFleetWithTrip(testServer);

    expect((await sendTripEvent(testServer, await createAdmin(testServer), trip, 'cancelled')).statusCode).toBe(404);
  });
});
