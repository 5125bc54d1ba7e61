import { defineTask } from 'expo-task-manager';
import { createDriverDevice, listBodies } from './testing/driver-device';
import { FAKE_API_URL } from './testing/fake-api';
import { buildOwnTrip } from './testing/shift-factories';
import { TEST_TRIP_ID } from './testing/trip-factories';

/** What an earlier run of the app left on the device. */
let mockStorage;

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-secure-store', () => ({ getItemAsync: (key) => mockStorage.secureStorage.getItem(key) }));
jest.mock('expo-sqlite/kv-store', () => ({ Storage: mockStorage.keyValueStore }));
jest.mock('expo-sqlite', () => ({
  openDatabaseSync: () => ({ execSync: mockStorage.database.execute, getAllSync: mockStorage.database.query }),
}));
jest.mock('expo-notifications', () => ({ setNotificationHandler: jest.fn() }));
jest.mock('@react-native-community/netinfo', () => require('@react-native-community/netinfo/jest/netinfo-mock'));
jest.mock('react-native-device-info', () => ({ getBatteryLevel: async () => 0.5 }));
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock('react-native-maps', () => ({}));
// `App` uses Metro's `require.context`, and a start for a location update never renders it.
jest.mock('./src/root/app', () => ({}));

it('sends a background fix from the production entry without rendering', async () => {
  const { platform, api, driver } = await createDriverDevice({ openTrip: buildOwnTrip('picked_up') });
  await driver.sendQueued();
  mockStorage = platform;
  process.env.EXPO_PUBLIC_API_URL = FAKE_API_URL;
  jest.spyOn(globalThis, 'fetch').mockImplementation(api.fetch);
  const coords = { latitude: -34.91, longitude: -56.17, accuracy: 8, heading: 90, speed: 10 };

  require('./index');
  const [, runTask] = jest.mocked(defineTask).mock.lastCall;
  await runTask({ data: { locations: [{ coords, timestamp: Date.now() + 5000.25 }] }, error: null });

  expect(listBodies(api, 'POST /pings').at(-1).pings).toEqual([
    {
      lat: -34.91,
      lng: -56.17,
      accuracyM: 8,
      recordedAt: '2027-01-11T13:00:05.000Z',
      tripId: TEST_TRIP_ID,
      heading: 90,
      speedKmh: 36,
      battery: 50,
    },
  ]);
});
