import { KNOWN_ADDRESSES } from '@fleet/dev/fakes/fake-geocoder';
import { createPushToken } from '@fleet/dev/testing/alert-factories';
import { countStatusCodes } from '@fleet/dev/testing/auth-requests';
import { createDocument } from '@fleet/dev/testing/document-factories';
import { createAvailableDriver, createFleetWithTrip } from '@fleet/dev/testing/fleet-factories';
import { startTestServer } from '@fleet/dev/testing/test-server';
import { createTrip } from '@fleet/dev/testing/trip-factories';
import { sendTripEvent } from '@fleet/dev/testing/trip-requests';
import { createAdmin, createDriver } from '@fleet/dev/testing/user-factories';
import { MINUTE_MS } from '@fleet/domain/time';
import { describe, expect, it } from 'vitest';

const testServer = await startTestServer();
const { sendRequest, clock, runDueJobs, pushSender } = testServer;

function dispatchTrip(admin, trip, driver?) {
  return sendRequest(admin, 'POST', '/dispatch', { tripId: trip.id, driverId: driver?.userId });
}

async function getTrip(admin, trip) {
  return (await sendRequest(admin, 'GET', `/trips/${trip.id}`)).body;
}

function createRecords(recordCount, createRecord) {
  return Promise.all(Array.from({ length: recordCount }, createRecord));
}

describe('POST /dispatch', () => {
  it('offers the trip to the nearest driver for 3 minutes', async () => {
    const { admin, driver, trip } = await createFleetWithTrip(testServer);
    await createAvailableDriver(testServer, admin.orgId, { position: KNOWN_ADDRESSES.farDriver });

    expect((await dispatchTrip(admin, trip)).body).toMatchObject({
      state: 'assigned',
      driverId: driver.userId,
      offerExpiresAt: '2027-01-11T13:03:00.000Z',
      events: [{}, { type: 'assigned', driverName: driver.name, isAutoDispatch: true }],
    });
  });

  it('sends the driver an audible push', async () => {
    const { admin, driver, trip } = await createFleetWithTrip(testServer);
    const token = await createPushToken(testServer, driver);

    await dispatchTrip(admin, trip, driver);
    await runDueJobs();

    expect(pushSender.listMessages(token)).toMatchObject([{ channelId: 'offers', data: { refId: trip.id } }]);
  });

  it('reports that no driver is available', async () => {
    const admin = await createAdmin(testServer);

    expect((await dispatchTrip(admin, await createTrip(testServer, admin))).body.errorCode).toBe('no_driver_available');
  });

  it('rejects a driver who is off shift', async () => {
    const { admin, trip } = await createFleetWithTrip(testServer);

    const response = await dispatchTrip(admin, trip, await createDriver(testServer, admin.orgId));

    expect(response).toMatchObject({ statusCode: 409, body: { errorCode: 'driver_not_eligible' } });
  });

  it('rejects a driver whose license has expired', async () => {
    const { admin, driver, trip } = await createFleetWithTrip(testServer);
    await createDocument(testServer, admin, { ownerId: driver.userId, expiresOn: '2027-01-10' });

    expect((await dispatchTrip(admin, trip, driver)).body.errorCode).toBe('driver_not_eligible');
  });

  it("is a 404 for another organisation's driver", async () => {
    const { admin, trip } = await createFleetWithTrip(testServer);
    const { driver } = await createFleetWithTrip(testServer);

    expect((await dispatchTrip(admin, trip, driver)).statusCode).toBe(404);
  });

  it('lets exactly one of 20 concurrent dispatches of one trip succeed', async () => {
    const { admin, trip } = await createFleetWithTrip(testServer);
    const drivers = await createRecords(20, () => createAvailableDriver(testServer, admin.orgId));

    const responses = await Promise.all(drivers.map((driver) => dispatchTrip(admin, trip, driver)));

    expect(countStatusCodes(responses)).toEqual({ 200: 1, 409: 19 });
  });

  it('lets exactly one of 20 concurrent dispatches to one driver succeed', async () => {
    const { admin, driver } = await createFleetWithTrip(testServer);
    const trips = await createRecords(20, () => createTrip(testServer, admin));

    const responses = await Promise.all(trips.map((trip) => dispatchTrip(admin, trip, driver)));

    expect(countStatusCodes(responses)).toEqual({ 200: 1, 409: 19 });
  });

  it('takes the next driver when a concurrent Auto wins the best one', async () => {
    const admin = await createAdmin(testServer);
    const trips = await createRecords(20, () => createTrip(testServer, admin));
    await createRecords(20, () => createAvailableDriver(testServer, admin.orgId));

    const responses = await Promise.all(trips.map((trip) => dispatchTrip(admin, trip)));

    expect(countStatusCodes(responses)).toEqual({ 200: 20 });
  });
});

describe('the offer timeout', () => {
  it('returns the trip to unassigned', async () => {
    const { admin, trip } = await createFleetWithTrip(testServer);
    await dispatchTrip(admin, trip);

    await clock.advance(3 * MINUTE_MS);
    await runDueJobs();

    expect(await getTrip(admin, trip)).toMatchObject({
      state: 'unassigned',
      events: [{}, {}, { type: 'offer_expired', actorId: null }],
    });
  });

  it('raises an alert', async () => {
    const { admin, trip } = await createFleetWithTrip(testServer);
    await dispatchTrip(admin, trip);

    await clock.advance(3 * MINUTE_MS);
    await runDueJobs();

    expect((await sendRequest(admin, 'GET', '/alerts')).body.items).toMatchObject([
      { kind: 'driver_issue', refId: trip.id },
    ]);
  });

  it('makes Auto move on to the next driver', async () => {
    const { admin, trip } = await createFleetWithTrip(testServer);
    const farDriver = await createAvailableDriver(testServer, admin.orgId, { position: KNOWN_ADDRESSES.farDriver });
    await dispatchTrip(admin, trip);

    await clock.advance(3 * MINUTE_MS);
    await runDueJobs();

    expect((await dispatchTrip(admin, trip)).body.driverId).toBe(farDriver.userId);
  });

  it('leaves a later offer to the same driver pending', async () => {
    const { admin, driver, trip } = await createFleetWithTrip(testServer);
    await dispatchTrip(admin, trip);
    await clock.advance(2 * MINUTE_MS);
    await sendTripEvent(testServer, driver, trip, 'declined');
    await dispatchTrip(admin, trip);

    await clock.advance(2 * MINUTE_MS);
    await runDueJobs();

    expect(await getTrip(admin, trip)).toMatchObject({ state: 'assigned', offerExpiresAt: '2027-01-11T13:05:00.000Z' });
  });

  it('rejects acceptance at the deadline before the job has run', async () => {
    const { driver, trip } = await createFleetWithTrip(testServer, { state: 'assigned' });
    await clock.advance(3 * MINUTE_MS);

    expect((await sendTripEvent(testServer, driver, trip, 'accepted')).body.errorCode).toBe('offer_expired');
  });
});

describe('POST /trips/{id}/reassign', () => {
  it('offers the trip to the next driver', async () => {
    const { admin, trip } = await createFleetWithTrip(testServer, { state: 'at_pickup' });
    const nextDriver = await createAvailableDriver(testServer, admin.orgId);

    const response = await sendRequest(admin, 'POST', `/trips/${trip.id}/reassign`, { driverId: nextDriver.userId });

    expect(response.body).toMatchObject({ id: trip.id, state: 'assigned', driverId: nextDriver.userId });
  });

  it('frees the previous driver', async () => {
    const { admin, driver, trip } = await createFleetWithTrip(testServer, { state: 'at_pickup' });
    const nextDriver = await createAvailableDriver(testServer, admin.orgId);

    await sendRequest(admin, 'POST', `/trips/${trip.id}/reassign`, { driverId: nextDriver.userId });

    expect((await sendRequest(admin, 'GET', `/drivers/${driver.userId}`)).body.status).toBe('available');
  });

  it("after pickup, cancels the trip and offers a linked one from the driver's position", async () => {
    const { admin, trip } = await createFleetWithTrip(testServer, { state: 'picked_up' });
    await createAvailableDriver(testServer, admin.orgId);

    const response = await sendRequest(admin, 'POST', `/trips/${trip.id}/reassign`, {});

    const { lat, lng } = KNOWN_ADDRESSES.nearDriver;
    expect(response.body).toMatchObject({ state: 'assigned', previousTripId: trip.id, pickupLat: lat, pickupLng: lng });
    expect(await getTrip(admin, trip)).toMatchObject({ state: 'cancelled', nextTripId: response.body.id });
  });

  it.each(['accepted', 'picked_up'])('tells the previous driver of a trip in state %s', async (state) => {
    const { admin, driver, trip } = await createFleetWithTrip(testServer, { state });
    await createAvailableDriver(testServer, admin.orgId);
    const token = await createPushToken(testServer, driver);

    await sendRequest(admin, 'POST', `/trips/${trip.id}/reassign`, {});
    await runDueJobs();

    expect(pushSender.listMessages(token)).toMatchObject([{ title: 'T-000001 was reassigned' }]);
  });

  it('leaves the trip with its driver when nobody else is eligible', async () => {
    const { admin, driver, trip } = await createFleetWithTrip(testServer, { state: 'picked_up' });

    await sendRequest(admin, 'POST', `/trips/${trip.id}/reassign`, { driverId: driver.userId });

    expect(await getTrip(admin, trip)).toMatchObject({ state: 'picked_up', nextTripId: null });
  });

  it("is a 404 for another organisation's trip", async () => {
    const { trip } = await createFleetWithTrip(testServer, { state: 'accepted' });

    expect(
      (await sendRequest(await createAdmin(testServer), 'POST', `/trips/${trip.id}/reassign`, {})).statusCode,
    ).toBe(404);
  });
});
