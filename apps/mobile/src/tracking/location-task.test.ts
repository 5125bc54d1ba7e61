import { HOUR_MS, MINUTE_MS } from '@fleet/domain/time';
import { createDriverDevice, listBodies, restartServices } from '../../testing/driver-device';
import { neverRespond } from '../../testing/fake-api';
import { buildOwnTrip, buildShift, OFF_SHIFT } from '../../testing/shift-factories';
import { TEST_TRIP_ID } from '../../testing/trip-factories';

function listSentPings(api) {
  return listBodies(api, 'POST /pings').flatMap(({ pings }) => pings);
}

async function emitFixes(platform, { count, intervalMs }) {
  for (let index = 0; index < count; index++) {
    jest.advanceTimersByTime(intervalMs);
    await platform.location.emitFix();
  }
}

/** A device whose first ping, from the start of tracking, has been sent and left out of `listNewPings`. */
async function createTrackingDevice(shift = {}) {
  const device = await createDriverDevice(shift);
  await device.driver.sendQueued();
  return { ...device, listNewPings: () => listSentPings(device.api).slice(1) };
}

it.each([
  ['on shift', 1000, 4, null],
  ['on shift', 4990, 20, null],
  ['on a trip', 1000, 12, buildOwnTrip('accepted')],
  ['on a trip', 4990, 60, buildOwnTrip('accepted')],
])('%s, reduces 60 fixes that are %d ms apart to %d pings', async (_name, intervalMs, expectedCount, openTrip) => {
  const { platform, listNewPings } = await createTrackingDevice({ openTrip });

  await emitFixes(platform, { count: 60, intervalMs });

  expect(listNewPings()).toHaveLength(expectedCount);
});

it('sends the trip, heading, speed and battery level', async () => {
  const { platform, listNewPings } = await createTrackingDevice({ openTrip: buildOwnTrip('picked_up') });

  await emitFixes(platform, { count: 1, intervalMs: 5000 });

  expect(listNewPings()).toMatchObject([{ tripId: TEST_TRIP_ID, heading: 90, speedKmh: 36, battery: 80 }]);
});

it('sends null for a speed and heading of -1', async () => {
  const { platform, listNewPings } = await createTrackingDevice();
  jest.advanceTimersByTime(15_000);

  await platform.location.emitFix({ speedMps: -1, heading: -1 });

  expect(listNewPings()).toMatchObject([{ heading: null, speedKmh: null }]);
});

it.each([101, -1, null])('drops a fix with accuracyM=%s', async (accuracyM) => {
  const { platform, listNewPings } = await createTrackingDevice();
  jest.advanceTimersByTime(15_000);

  await platform.location.emitFix({ accuracyM });

  expect(listNewPings()).toEqual([]);
});

it('drops a cached fix from before the shift', async () => {
  const { platform, listNewPings } = await createTrackingDevice();

  await platform.location.emitFix({ timestampMs: Date.now() - 5 * HOUR_MS });

  expect(listNewPings()).toEqual([]);
});

it('queues a fix while the keychain is locked', async () => {
  const { platform } = await createTrackingDevice();
  jest.spyOn(platform.secureStorage, 'getItem').mockRejectedValue(new Error('the keychain is locked'));
  const { driver } = restartServices(platform);

  await platform.location.emitFix();

  expect(driver.pingQueue.store.getState().count).toBe(1);
});

it("ends within Android's 15 s when the server does not answer", async () => {
  const { platform, api } = await createTrackingDevice();
  api.setHandlers({ 'POST /pings': neverRespond });
  jest.advanceTimersByTime(15_000);

  const task = platform.location.emitFix();
  await jest.advanceTimersByTimeAsync(14_000);

  await expect(task).resolves.toBeUndefined();
});

it('stops tracking within a minute after a manager ends the shift', async () => {
  const { platform, api } = await createTrackingDevice();
  await platform.location.emitFix();
  api.setHandlers({ 'GET /shift': buildShift(OFF_SHIFT) });

  await emitFixes(platform, { count: 1, intervalMs: MINUTE_MS });
  await jest.advanceTimersByTimeAsync(0);

  expect(platform.device.isTracking).toBe(false);
});

it('stops a registration that outlived its shift', async () => {
  const { platform } = await createDriverDevice(OFF_SHIFT);
  platform.device.isTracking = true;

  await platform.location.emitFix();

  expect(platform.device.isTracking).toBe(false);
});

it.each([
  ["the device's clock", 0],
  ["the satellites' clock", -10 * MINUTE_MS],
])('dates a fix from %s correctly on a phone that is 10 minutes fast', async (_name, fixOffsetMs) => {
  const { platform, services, listNewPings } = await createTrackingDevice();
  jest.setSystemTime(new Date('2027-01-11T13:11:00.000Z'));
  const serverTimeMs = Date.parse('2027-01-11T13:01:00.000Z');
  await services.clock.addSample({ serverTimeMs, sentAtMs: Date.now(), receivedAtMs: Date.now() });

  await platform.location.emitFix({ timestampMs: Date.now() + fixOffsetMs });

  expect(listNewPings()).toMatchObject([{ recordedAt: '2027-01-11T13:01:00.000Z' }]);
});

it('keeps tracking when an app update cannot read the stored shift', async () => {
  const { platform } = await createTrackingDevice();
  platform.database.execute(`UPDATE shifts SET json = '{"format":"older"}'`);
  restartServices(platform);
  platform.setOnline(false);

  await platform.location.emitFix();

  expect(platform.device.isTracking).toBe(true);
});
