import { createAvailableDriver } from '@fleet/dev/testing/fleet-factories';
import { createProofForm } from '@fleet/dev/testing/proof-factories';
import { startTestServer } from '@fleet/dev/testing/test-server';
import { createTrip } from '@fleet/dev/testing/trip-factories';
import { sendTripEvent } from '@fleet/dev/testing/trip-requests';
import { createAdmin } from '@fleet/dev/testing/user-factories';
import { MINUTE_MS } from '@fleet/domain/time';
import { findNextState, isFinalState, isInProgress, isOpenState } from '@fleet/domain/trip-state';
import * as fc from 'fast-check';
import { expect, it } from 'vitest';

const testServer = await startTestServer();
const { sendRequest, clock, database } = testServer;

const NEXT_STEP_BY_STATE = {
  assigned: 'accepted',
  accepted: 'at_pickup',
  at_pickup: 'picked_up',
  picked_up: 'at_dropoff',
};

function sendEvent(user, trip, type) {
  return sendTripEvent(testServer, user, trip, type, { note: 'Reason' });
}

/** Each receives the admin, one driver and one trip. */
const COMMANDS = {
  auto: ({ admin, trip }) => sendRequest(admin, 'POST', '/dispatch', { tripId: trip.id }),
  dispatch: ({ admin, trip, driver }) =>
    sendRequest(admin, 'POST', '/dispatch', { tripId: trip.id, driverId: driver.userId }),
  reassign: ({ admin, trip }) => sendRequest(admin, 'POST', `/trips/${trip.id}/reassign`, {}),
  cancel: ({ admin, trip }) => sendEvent(admin, trip, 'cancelled'),
  decline: ({ driver, trip }) => sendEvent(driver, trip, 'declined'),
  fail: ({ driver, trip }) => sendEvent(driver, trip, 'failed'),
  deliver: ({ driver, trip }) => sendEvent(driver, trip, 'delivered'),
  upload: async ({ driver, trip }) => sendRequest(driver, 'POST', '/uploads', await createProofForm(trip.id)),
  endShift: ({ driver }) => sendRequest(driver, 'POST', '/shift/end'),
  startShift: ({ driver }) => sendRequest(driver, 'POST', '/shift/start'),
  deactivate: ({ admin, driver }) => sendRequest(admin, 'POST', `/users/${driver.userId}/deactivate`),
  async advanceTime({ admin }) {
    await clock.advance(2 * MINUTE_MS);
    await testServer.runDueJobs();
    return sendRequest(admin, 'GET', '/trips');
  },
  async takeNextStep({ driver }) {
    const response = await sendRequest(driver, 'GET', '/trips?scope=current');
    const trip = response.body.items?.[0];
    return trip ? sendEvent(driver, trip, NEXT_STEP_BY_STATE[trip.state] ?? 'delivered') : response;
  },
};

const commandArbitrary = fc.record({
  name: fc.oneof(fc.constant('takeNextStep'), fc.constantFrom(...Object.keys(COMMANDS))),
  driverIndex: fc.nat(2),
  tripIndex: fc.nat(2),
});
// The commands of one batch run concurrently.
const batchesArbitrary = fc.array(fc.array(commandArbitrary, { minLength: 1, maxLength: 4 }), {
  minLength: 6,
  maxLength: 12,
});

async function createFleet() {
  const admin = await createAdmin(testServer);
  const drivers = await Promise.all([0, 1, 2].map(() => createAvailableDriver(testServer, admin.orgId)));
  const trips = await Promise.all([
    createTrip(testServer, admin),
    createTrip(testServer, admin, { driver: drivers[1], state: 'assigned' }),
    createTrip(testServer, admin, { driver: drivers[2], state: 'picked_up' }),
  ]);
  return { admin, drivers, trips };
}

function replayEvents(events) {
  return events
    .filter(({ type }) => type !== 'created')
    .reduce((state, { type }) => state && findNextState(state, type), 'unassigned');
}

function expectTripInvariants(trip) {
  const hasOwnProof = trip.proofs.some(({ driverId }) => driverId === trip.driverId);
  expect(replayEvents(trip.events)).toBe(trip.state);
  expect(trip.offerExpiresAt !== null).toBe(trip.state === 'assigned');
  expect(trip.endedAt !== null).toBe(isFinalState(trip.state));
  expect(trip.state === 'cancelled' || (trip.driverId === null) === (trip.state === 'unassigned')).toBe(true);
  expect(trip.state !== 'delivered' || hasOwnProof).toBe(true);
}

function expectDriverInvariants(driver, trips) {
  const openTrips = trips.filter(({ driverId, state }) => driverId === driver.id && isOpenState(state));
  const maxOpenTripCount = driver.active && driver.shiftStartedAt !== null ? 1 : 0;
  expect(openTrips.length).toBeLessThanOrEqual(maxOpenTripCount);
  expect(driver.status === 'on_trip').toBe(openTrips.some(({ state }) => isInProgress(state)));
}

async function expectInvariants(admin) {
  const getBody = async (url) => (await sendRequest(admin, 'GET', url)).body;
  const tripKeys = await database.selectFrom('trips').select('id').where('orgId', '=', admin.orgId).execute();
  const trips = await Promise.all(tripKeys.map(({ id }) => getBody(`/trips/${id}`)));
  trips.forEach(expectTripInvariants);
  (await getBody('/drivers')).items.forEach((driver) => expectDriverInvariants(driver, trips));
}

it('keeps every trip and driver invariant under random concurrent commands', async () => {
  const property = fc.asyncProperty(batchesArbitrary, async (batches) => {
    const { admin, drivers, trips } = await createFleet();
    for (const batch of batches) {
      const responses = await Promise.all(
        batch.map(({ name, driverIndex, tripIndex }) =>
          COMMANDS[name]({ admin, driver: drivers[driverIndex], trip: trips[tripIndex] }),
        ),
      );
      expect(responses.filter(({ statusCode }) => statusCode >= 500 || statusCode === 429)).toEqual([]);
      await expectInvariants(admin);
    }
  });

  await fc.assert(property, { seed: 2027, numRuns: 25, endOnFailure: true });
});
