import { startTestServer } from '@fleet/dev/testing/test-server';
import { createTrip } from '@fleet/dev/testing/trip-factories';
import { sendTripEvent } from '@fleet/dev/testing/trip-requests';
import { createAdmin, createDriver, type TestUser } from '@fleet/dev/testing/user-factories';
import { describe, expect, it } from 'vitest';

const testServer = await startTestServer();
const { sendRequest } = testServer;

const KM_PER_DEGREE = 111.195;

function createDriverAt(admin: TestUser, northKm: number) {
  return createDriver(testServer, admin.orgId, {
    isOnShift: true,
    position: { lat: northKm / KM_PER_DEGREE, lng: 10 },
  });
}

function createTripAt(admin: TestUser, northKm: number, options = {}) {
  return createTrip(testServer, admin, { pickupLat: northKm / KM_PER_DEGREE, pickupLng: 10, ...options });
}

describe('POST /dispatch/plan', () => {
  it('pairs trips and drivers with the least total distance', async () => {
    const admin = await createAdmin(testServer);
    const [southDriver, northDriver] = [await createDriverAt(admin, 0), await createDriverAt(admin, 3)];
    const [southTrip, northTrip] = [await createTripAt(admin, 2), await createTripAt(admin, 5)];

    const response = await sendRequest(admin, 'POST', '/dispatch/plan', {});

    expect(response.body).toMatchObject({
      assignments: [
        { tripId: southTrip.id, driverId: southDriver.userId, distanceKm: 2, oneByOneDistanceKm: 1 },
        { tripId: northTrip.id, driverId: northDriver.userId, distanceKm: 2, oneByOneDistanceKm: 5 },
      ],
      unassignedTripIds: [],
    });
  });

  it('serves the earliest deadline first when drivers are scarce', async () => {
    const admin = await createAdmin(testServer);
    await createDriverAt(admin, 0);
    const nearTrip = await createTripAt(admin, 1, { windowEnd: '2027-01-11T14:00:00Z' });
    const urgentTrip = await createTripAt(admin, 9, { windowEnd: '2027-01-11T13:20:00Z' });

    const response = await sendRequest(admin, 'POST', '/dispatch/plan', {});

    expect(response.body).toMatchObject({ assignments: [{ tripId: urgentTrip.id }], unassignedTripIds: [nearTrip.id] });
  });

  it('leaves out a trip whose window opens in more than an hour', async () => {
    const admin = await createAdmin(testServer);
    await createDriverAt(admin, 0);
    await createTripAt(admin, 1, { windowStart: '2027-01-11T14:01:00Z' });

    const response = await sendRequest(admin, 'POST', '/dispatch/plan', {});

    expect(response.body).toEqual({ assignments: [], unassignedTripIds: [] });
  });

  it('plans only the trips in tripIds', async () => {
    const admin = await createAdmin(testServer);
    await createDriverAt(admin, 0);
    await createTripAt(admin, 1);
    const trip = await createTripAt(admin, 2);

    const response = await sendRequest(admin, 'POST', '/dispatch/plan', { tripIds: [trip.id] });

    expect(response.body).toMatchObject({ assignments: [{ tripId: trip.id }], unassignedTripIds: [] });
  });

  it('leaves out a driver who is not eligible', async () => {
    const admin = await createAdmin(testServer);
    await createDriver(testServer, admin.orgId, { isOnShift: true });
    const trip = await createTripAt(admin, 1);

    const response = await sendRequest(admin, 'POST', '/dispatch/plan', {});

    expect(response.body).toEqual({ assignments: [], unassignedTripIds: [trip.id] });
  });

  it('prefers a farther driver to one who declined the trip', async () => {
    const admin = await createAdmin(testServer);
    const [nearDriver, farDriver] = [await createDriverAt(admin, 1), await createDriverAt(admin, 8)];
    const trip = await createTripAt(admin, 0, { state: 'assigned', driver: nearDriver });
    await sendTripEvent(testServer, nearDriver, trip, 'declined');

    const response = await sendRequest(admin, 'POST', '/dispatch/plan', {});

    expect(response.body).toMatchObject({ assignments: [{ driverId: farDriver.userId, distanceKm: 8 }] });
  });

  it('leaves the trips unassigned', async () => {
    const admin = await createAdmin(testServer);
    await createDriverAt(admin, 0);
    const trip = await createTripAt(admin, 1);

    await sendRequest(admin, 'POST', '/dispatch/plan', {});

    expect((await sendRequest(admin, 'GET', `/trips/${trip.id}`)).body).toMatchObject({ state: 'unassigned' });
  });

  it("answers 404 for another organisation's trip", async () => {
    const trip = await createTripAt(await createAdmin(testServer), 1);

    const response = await sendRequest(await createAdmin(testServer), 'POST', '/dispatch/plan', { tripIds: [trip.id] });

    expect(response.statusCode).toBe(404);
  });
});

describe('POST /dispatch/batch', () => {
  it('reports a pair that became invalid and dispatches the rest', async () => {
    const admin = await createAdmin(testServer);
    const [driver, departedDriver] = [await createDriverAt(admin, 0), await createDriverAt(admin, 3)];
    const validPair = { tripId: (await createTripAt(admin, 1)).id, driverId: driver.userId };
    const invalidPair = { tripId: (await createTripAt(admin, 2)).id, driverId: departedDriver.userId };
    await sendRequest(departedDriver, 'POST', '/shift/end');

    const response = await sendRequest(admin, 'POST', '/dispatch/batch', { assignments: [invalidPair, validPair] });

    expect(response.body).toEqual({
      dispatchedTripIds: [validPair.tripId],
      failures: [{ ...invalidPair, errorCode: 'driver_not_eligible' }],
    });
  });

  it("reports another organisation's trip as not found", async () => {
    const owner = await createAdmin(testServer);
    const pair = { tripId: (await createTripAt(owner, 1)).id, driverId: (await createDriverAt(owner, 0)).userId };

    const response = await sendRequest(await createAdmin(testServer), 'POST', '/dispatch/batch', {
      assignments: [pair],
    });

    expect(response.body).toEqual({ dispatchedTripIds: [], failures: [{ ...pair, errorCode: 'not_found' }] });
  });
});
