import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { location } from './location';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  getCurrentPositionAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(),
  hasStartedLocationUpdatesAsync: jest.fn(),
  startLocationUpdatesAsync: jest.fn(),
  stopLocationUpdatesAsync: jest.fn(),
}));

async function runTask(event) {
  const handler = jest.fn();
  location.setFixHandler(handler);
  await jest.mocked(defineTask).mock.lastCall[1](event);
  return handler;
}

it.each([
  [{ status: 'granted', granted: true, android: { accuracy: 'fine' } }, 'precise'],
  [{ status: 'granted', granted: true, android: { accuracy: 'coarse' } }, 'approximate'],
  [{ status: 'granted', granted: true, ios: { accuracy: 'full' } }, 'precise'],
  [{ status: 'granted', granted: true, ios: { accuracy: 'reduced' } }, 'approximate'],
  [{ status: 'undetermined', granted: false, canAskAgain: true }, 'undetermined'],
  [{ status: 'denied', granted: false, canAskAgain: true }, 'denied'],
  [{ status: 'denied', granted: false, canAskAgain: false }, 'blocked'],
])('reads %j as %s', async (response, expectedPermission) => {
  jest.mocked(Location.getForegroundPermissionsAsync).mockResolvedValue(response);

  expect(await location.getPermission()).toBe(expectedPermission);
});

it('tracks a parked driver every 5 s from a foreground service', async () => {
  await location.startTracking();

  expect(Location.startLocationUpdatesAsync).toHaveBeenCalledWith(
    expect.any(String),
    expect.objectContaining({
      timeInterval: 5000,
      distanceInterval: 0,
      pausesUpdatesAutomatically: false,
      foregroundService: expect.any(Object),
    }),
  );
});

it("requests a single fix without Android's settings dialog", async () => {
  jest.mocked(Location.getCurrentPositionAsync).mockResolvedValue({ coords: {}, timestamp: 1000 });

  await location.getCurrentFix();

  expect(jest.mocked(Location.getCurrentPositionAsync).mock.lastCall[0].mayShowUserSettingsDialog).toBe(false);
});

it('does not stop a task that is not registered', async () => {
  jest.mocked(Location.hasStartedLocationUpdatesAsync).mockResolvedValue(false);

  await location.stopTracking();

  expect(Location.stopLocationUpdatesAsync).not.toHaveBeenCalled();
});

it("passes the task's locations to the handler", async () => {
  const coords = { latitude: -34.9, longitude: -56.2, accuracy: 8, heading: -1, speed: 4 };

  const handler = await runTask({ data: { locations: [{ coords, timestamp: 1000.5, mocked: true }] }, error: null });

  expect(handler).toHaveBeenCalledWith([
    { lat: -34.9, lng: -56.2, accuracyM: 8, heading: -1, speedMps: 4, timestampMs: 1000.5, isMocked: true },
  ]);
});

it('ignores an error event of the task', async () => {
  const handler = await runTask({ data: null, error: { code: 0, message: 'location unknown' } });

  expect(handler).not.toHaveBeenCalled();
});
