import { KNOWN_ADDRESSES } from '@fleet/dev/fakes/fake-geocoder';
import { createDocument } from '@fleet/dev/testing/document-factories';
import { createAvailableDriver, createFleetWithTrip } from '@fleet/dev/testing/fleet-factories';
import { startTestServer } from '@fleet/dev/testing/test-server';
import { createTrip } from '@fleet/dev/testing/trip-factories';
import { sendTripEvent } from '@fleet/dev/testing/trip-requests';
import { createAdmin, createDriver } from '@fleet/dev/testing/user-factories';
import { createVehicle } from '@fleet/dev/testing/vehicle-factories';
import { MINUTE_MS } from '@fleet/domain/time';
import { expect, it } from 'vitest';

const testServer = await startTestServer();
const { sendRequest, clock } = testServer;

async function getCandidates(admin, trip) {
  return (await sendRequest(admin, 'GET', `/trips/${trip.id}/candidates`)).body;
}

function createApprovedDocument(admin, driver, type, expiresOn) {
  return createDocument(testServer, admin, { ownerId: driver.userId, type, expiresOn });
}

it('ranks by distance and estimates the arrival at 30 km/h', async () => {
  const admin = await createAdmin(testServer);
  const farDriver = await createAvailableDriver(testServer, admin.orgId, { position: KNOWN_ADDRESSES.farDriver });
  const nearDriver = await createAvailableDriver(testServer, admin.orgId);

  const { eligible } = await getCandidates(admin, await createTrip(testServer, admin));

  expect(eligible).toMatchObject([
    { driverId: nearDriver.userId, distanceKm: 2.004, etaMinutes: expect.closeTo(4.008) },
    { driverId: farDriver.userId, distanceKm: 7.994 },
  ]);
});

it("breaks a tie with today's trip count", async () => {
  const { admin, driver, trip } = await createFleetWithTrip(testServer);
  const driverWithFewerTrips = await createAvailableDriver(testServer, admin.orgId);
  await createTrip(testServer, admin, { driver, state: 'delivered' });
  await createTrip(testServer, admin, {
    driver: driverWithFewerTrips,
    state: 'delivered',
    deliveredAt: '2027-01-11T02:59:00Z',
  });

  expect((await getCandidates(admin, trip)).eligible).toMatchObject([
    { driverId: driverWithFewerTrips.userId, tripCountToday: 0 },
    { driverId: driver.userId, tripCountToday: 1 },
  ]);
});

it('lists the nearest 50 of a larger fleet', async () => {
  const { admin, driver, trip } = await createFleetWithTrip(testServer);
  const farOptions = { position: KNOWN_ADDRESSES.farDriver };
  await Promise.all(Array.from({ length: 55 }, () => createAvailableDriver(testServer, admin.orgId, farOptions)));

  const { eligible } = await getCandidates(admin, trip);

  expect(eligible).toHaveLength(50);
  expect(eligible[0].driverId).toBe(driver.userId);
});

it('finds an eligible driver behind 300 nearer ineligible ones', async () => {
  const admin = await createAdmin(testServer);
  const farDriver = await createAvailableDriver(testServer, admin.orgId, { position: KNOWN_ADDRESSES.farDriver });
  await Promise.all(
    Array.from({ length: 300 }, () => createAvailableDriver(testServer, admin.orgId, { isOnShift: false })),
  );

  const { eligible } = await getCandidates(admin, await createTrip(testServer, admin));

  expect(eligible).toMatchObject([{ driverId: farDriver.userId }]);
});

it('ranks a driver who declined the trip last', async () => {
  const { admin, driver, trip } = await createFleetWithTrip(testServer, { state: 'assigned' });
  await createAvailableDriver(testServer, admin.orgId, { position: KNOWN_ADDRESSES.farDriver });
  await sendTripEvent(testServer, driver, trip, 'declined');

  expect((await getCandidates(admin, trip)).eligible).toMatchObject([
    { previousOfferOutcome: null },
    { driverId: driver.userId, previousOfferOutcome: 'declined' },
  ]);
});

it.each([
  ['assigned', 'offer_pending'],
  ['picked_up', 'on_trip'],
])('lists the driver of a trip in state %s as %s', async (state, reason) => {
  const { admin } = await createFleetWithTrip(testServer, { state });

  expect(await getCandidates(admin, await createTrip(testServer, admin))).toMatchObject({
    eligible: [],
    ineligible: [{ reason }],
  });
});

it('lists a driver with an open issue as ineligible', async () => {
  const admin = await createAdmin(testServer);
  await createAvailableDriver(testServer, admin.orgId, { issueReason: 'Flat tyre' });

  expect((await getCandidates(admin, await createTrip(testServer, admin))).ineligible).toMatchObject([
    { reason: 'issue' },
  ]);
});

it('lists a driver whose fix is 5 minutes old as ineligible', async () => {
  const { admin, trip } = await createFleetWithTrip(testServer);
  await clock.advance(5 * MINUTE_MS);

  expect((await getCandidates(admin, trip)).ineligible).toMatchObject([{ reason: 'stale_location' }]);
});

it('lists a driver with an expired license even off shift', async () => {
  const admin = await createAdmin(testServer);
  await createApprovedDocument(admin, await createDriver(testServer, admin.orgId), 'driver_license', '2027-01-10');

  const { ineligible } = await getCandidates(admin, await createTrip(testServer, admin));

  expect(ineligible).toMatchObject([{ reason: 'license_expired', licenseExpiresOn: '2027-01-10' }]);
});

it('accepts a license on its last day', async () => {
  const { admin, driver, trip } = await createFleetWithTrip(testServer);
  await createApprovedDocument(admin, driver, 'driver_license', '2027-01-11');

  expect((await getCandidates(admin, trip)).eligible).toMatchObject([{ warnings: [] }]);
});

it('warns of a missing license and expired insurance', async () => {
  const { admin, driver, trip } = await createFleetWithTrip(testServer);
  await createApprovedDocument(admin, driver, 'insurance', '2027-01-10');

  expect((await getCandidates(admin, trip)).eligible).toMatchObject([
    { warnings: ['license_missing', 'insurance_expired'] },
  ]);
});

it("warns of the vehicle's expired insurance", async () => {
  const admin = await createAdmin(testServer);
  const { id: vehicleId } = await createVehicle(testServer, admin);
  await createAvailableDriver(testServer, admin.orgId, { vehicleId });
  const insurance = { ownerType: 'vehicle', ownerId: vehicleId, type: 'insurance', expiresOn: '2027-01-10' };
  await createDocument(testServer, admin, insurance);

  const { eligible } = await getCandidates(admin, await createTrip(testServer, admin));

  expect(eligible[0].warnings).toContain('insurance_expired');
});

it("omits off-shift drivers and other organisations' drivers", async () => {
  await createFleetWithTrip(testServer);
  const admin = await createAdmin(testServer);
  await createAvailableDriver(testServer, admin.orgId, { isOnShift: false });

  expect(await getCandidates(admin, await createTrip(testServer, admin))).toEqual({ eligible: [], ineligible: [] });
});

it("is a 404 for another organisation's trip", async () => {
  const { trip } = await createFleetWithTrip(testServer);

  expect(await getCandidates(await createAdmin(testServer), trip)).toMatchObject({ errorCode: 'not_found' });
});

it('ranks a driver whose latitude is the smallest positive number', async () => {
  const admin = await createAdmin(testServer);
  await createAvailableDriver(testServer, admin.orgId, { position: { lat: Number.MIN_VALUE, lng: 10 } });
  const trip = await createTrip(testServer, admin, { pickupLat: 0, pickupLng: 10 });

  expect(await getCandidates(admin, trip)).toMatchObject({ eligible: [{ distanceKm: 0 }] });
});
