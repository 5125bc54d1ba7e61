import { createDriverDevice, listBodies, restartServices } from '../../testing/driver-device';
import { createErrorResponse } from '../../testing/fake-api';
import { buildOwnTrip, buildShift } from '../../testing/shift-factories';

const EVENTS = 'POST /trips/{id}/events';

it('restores the trip with its unsent steps after a restart', async () => {
  const trip = buildOwnTrip('accepted');
  const { platform, driver } = await createDriverDevice({ openTrip: trip });
  platform.setOnline(false);

  driver.tripActions.recordStep(trip, 'at_pickup');
  driver.tripActions.recordStep(trip, 'picked_up');

  expect(restartServices(platform).driver.shift.findActiveTrip().state).toBe('picked_up');
});

it('records a repeated step once', async () => {
  const trip = buildOwnTrip('accepted');
  const { api, driver } = await createDriverDevice({ openTrip: trip });

  driver.tripActions.recordStep(trip, 'at_pickup');
  driver.tripActions.recordStep(trip, 'at_pickup');
  await driver.sendQueued();

  expect(api.listRequests(EVENTS)).toHaveLength(1);
});

it('sends a step with the time and position of the action', async () => {
  const trip = buildOwnTrip('accepted');
  const { platform, api, driver } = await createDriverDevice(
    { openTrip: trip },
    { position: { lat: -34.9, lng: -56.2 } },
  );
  platform.setOnline(false);
  driver.tripActions.recordStep(trip, 'at_pickup');
  await jest.advanceTimersByTimeAsync(3_600_000);
  platform.setOnline(true);

  await driver.sendQueued();

  expect(listBodies(api, EVENTS)).toMatchObject([{ at: '2027-01-11T13:00:00.000Z', lat: -34.9, lng: -56.2 }]);
});

it('discards a response that is older than an acknowledged step', async () => {
  const trip = buildOwnTrip('accepted');
  const { api, driver } = await createDriverDevice({ openTrip: trip });
  const staleResponse = Promise.withResolvers();
  const responses = [staleResponse.promise, buildShift({ openTrip: buildOwnTrip('at_pickup', { version: 2 }) })];
  api.setHandlers({ 'GET /shift': () => responses.shift() });
  const refresh = driver.shift.refresh();
  driver.tripActions.recordStep(trip, 'at_pickup');
  await driver.sendQueued();

  staleResponse.resolve(buildShift({ openTrip: trip }));
  await refresh;

  expect(driver.shift.findActiveTrip().state).toBe('at_pickup');
});

it('remembers how far the driver got with a trip that was cancelled while offline', async () => {
  const trip = buildOwnTrip('at_pickup');
  const { api, driver } = await createDriverDevice({ openTrip: trip });
  api.setHandlers({ [EVENTS]: createErrorResponse(409, 'trip_cancelled'), 'GET /shift': buildShift() });

  driver.tripActions.recordStep(trip, 'picked_up');
  await driver.sendQueued();

  expect(driver.shift.store.getState().withdrawnTrip).toMatchObject({ id: trip.id, state: 'picked_up' });
});

it('uploads the proof draft of a trip that is withdrawn during capture', async () => {
  const trip = buildOwnTrip('at_dropoff');
  const { platform, api, driver } = await createDriverDevice({ openTrip: trip });
  const { file } = await platform.imagePicker.pickImage('camera');
  driver.proofDrafts.updateDraft(trip, { photos: [{ ...driver.tripActions.createCapture('photo'), file }] });
  api.setHandlers({ 'GET /shift': buildShift() });

  await driver.shift.refresh();
  await driver.sendQueued();
  await driver.outbox.sender.run();

  expect(listBodies(api, 'POST /uploads')).toMatchObject([{ tripId: trip.id, kind: 'photo' }]);
});

it("deletes the customer's details at sign-out", async () => {
  const { platform, services } = await createDriverDevice({ openTrip: buildOwnTrip('accepted') });

  await services.session.signOut();

  expect(restartServices(platform).driver.shift.store.getState().shift).toBeNull();
});
