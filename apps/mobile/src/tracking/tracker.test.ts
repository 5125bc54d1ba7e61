import { MINUTE_MS } from '@fleet/domain/time';
import { createDriverDevice } from '../../testing/driver-device';
import { OFF_SHIFT } from '../../testing/shift-factories';

it('records a fix as soon as the shift starts', async () => {
  const { driver } = await createDriverDevice(OFF_SHIFT);

  await driver.shift.start();
  await jest.advanceTimersByTimeAsync(0);

  expect(driver.pingQueue.store.getState().count).toBe(1);
});

it('stops tracking when the shift ends', async () => {
  const { platform, driver } = await createDriverDevice();

  await driver.shift.end();
  await jest.advanceTimersByTimeAsync(0);

  expect(platform.device.isTracking).toBe(false);
});

it('stops tracking at sign-out', async () => {
  const { platform, services } = await createDriverDevice();

  await services.session.signOut();
  await jest.advanceTimersByTimeAsync(0);

  expect(platform.device.isTracking).toBe(false);
});

it('restarts tracking that the system stopped', async () => {
  const { platform, driver } = await createDriverDevice();
  platform.device.isTracking = false;

  await driver.tracker.reconcile();

  expect(platform.device.isTracking).toBe(true);
});

it('renews an existing registration once the permission is granted again', async () => {
  const { platform, driver } = await createDriverDevice({}, { isTracking: true, locationPermission: 'blocked' });
  const startTracking = jest.spyOn(platform.location, 'startTracking');
  platform.device.locationPermission = 'precise';

  await driver.tracker.reconcile();

  expect(startTracking).toHaveBeenCalledTimes(1);
});

it.each([
  [{ locationPermission: 'denied' }, 'permission_required'],
  [{ locationPermission: 'blocked' }, 'permission_blocked'],
  [{ locationPermission: 'approximate' }, 'approximate'],
  [{ areLocationServicesEnabled: false }, 'services_off'],
])('reports %j as %s', async (deviceState, expectedProblem) => {
  const { driver } = await createDriverDevice({}, deviceState);

  expect(driver.tracker.store.getState().problem).toBe(expectedProblem);
});

it('reports tracking as stopped when it cannot be started', async () => {
  const { platform, driver } = await createDriverDevice();
  platform.device.isTracking = false;
  jest.spyOn(platform.location, 'startTracking').mockRejectedValue(new Error('the app is in the background'));

  await driver.tracker.reconcile();

  expect(driver.tracker.store.getState().problem).toBe('stopped');
});

it('reports tracking as stopped after 2 minutes without a fix', async () => {
  const { platform, driver } = await createDriverDevice();
  jest.spyOn(platform.location, 'getCurrentFix').mockRejectedValue(new Error('location unknown'));
  jest.advanceTimersByTime(2 * MINUTE_MS);

  await driver.tracker.reconcile();

  expect(driver.tracker.store.getState().problem).toBe('stopped');
});

it('keeps the newest fix when a cached one arrives after it', async () => {
  const { platform, driver } = await createDriverDevice({}, { position: { lat: -34.9, lng: -56.2 } });

  await platform.location.emitFix({ lat: -34.8, timestampMs: Date.now() - MINUTE_MS });

  expect(driver.tracker.findRecentFix()).toMatchObject({ lat: -34.9 });
});

it('does not take an old fix for a recent one after the clock is set back', async () => {
  const { driver } = await createDriverDevice();

  jest.setSystemTime(Date.now() - 60 * MINUTE_MS);

  expect(driver.tracker.findRecentFix()).toBeUndefined();
});
