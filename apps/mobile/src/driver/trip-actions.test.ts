import { createDriverDevice, listBodies } from '../../testing/driver-device';
import { createErrorResponse } from '../../testing/fake-api';
import { buildOwnTrip, buildShift } from '../../testing/shift-factories';

const EVENTS = 'POST /trips/{id}/events';
const DRAWING = { pathData: 'M0 0L90 40', width: 350, height: 200 };

async function addPhoto({ platform, driver }, trip) {
  const { file } = await platform.imagePicker.pickImage('camera');
  driver.tripActions.addPhoto(trip, file, 'camera');
}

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

it('uploads the proof draft of a trip that is withdrawn during capture', async () => {
  const trip = buildOwnTrip('at_dropoff');
  const { platform, api, driver } = await createDriverDevice({ openTrip: trip });
  await addPhoto({ platform, driver }, trip);
  api.setHandlers({ 'GET /shift': buildShift() });

  await driver.shift.refresh();
  await driver.sendQueued();
  await driver.outbox.sender.run();

  expect(listBodies(api, 'POST /uploads')).toMatchObject([{ tripId: trip.id, kind: 'photo' }]);
});

it("uploads a photo that is added while a withdrawn trip's signature is being encoded", async () => {
  const trip = buildOwnTrip('at_dropoff');
  const { platform, api, driver } = await createDriverDevice({ openTrip: trip });
  driver.tripActions.setSignature(trip, DRAWING);
  api.setHandlers({ 'GET /shift': buildShift() });
  await driver.shift.refresh();
  const signatureFile = await platform.signatureEncoder.encode(DRAWING);
  const encoding = Promise.withResolvers();
  jest.spyOn(platform.signatureEncoder, 'encode').mockReturnValue(encoding.promise);
  const submission = driver.tripActions.submitAbandonedDrafts();

  await addPhoto({ platform, driver }, trip);
  encoding.resolve(signatureFile);
  await submission;
  await driver.sendQueued();

  expect(listBodies(api, 'POST /uploads')).toMatchObject([{ kind: 'photo' }, { kind: 'signature' }]);
});

it('sends the delivery again with the rejected photo that it was missing', async () => {
  const trip = buildOwnTrip('at_dropoff');
  const { platform, api, driver } = await createDriverDevice({ openTrip: trip });
  api.setHandlers({
    'POST /uploads': createErrorResponse(413, 'payload_too_large'),
    [EVENTS]: createErrorResponse(409, 'photo_required'),
  });
  await addPhoto({ platform, driver }, trip);
  await driver.tripActions.endTrip(trip, 'delivered');
  await driver.sendQueued();
  api.setHandlers({ 'POST /uploads': { fileKey: 'file-key' }, [EVENTS]: buildOwnTrip('delivered', { version: 2 }) });

  driver.outbox.retry(driver.outbox.store.getState().entries[0].item);
  await driver.sendQueued();

  expect(driver.shift.store.getState().shift.openTrip).toBeNull();
});
