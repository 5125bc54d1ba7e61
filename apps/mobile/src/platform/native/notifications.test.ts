import * as ExpoNotifications from 'expo-notifications';
import { Platform } from 'react-native';
import { createNotifications } from './notifications';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { MAX: 7, HIGH: 6 },
  PermissionStatus: jest.requireActual('expo').PermissionStatus,
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getExpoPushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  setAutoServerRegistrationEnabledAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
  unregisterForNotificationsAsync: jest.fn(),
}));

const native = jest.mocked(ExpoNotifications);
const TAP_DATA = { refType: 'trip', refId: 'trip-id' };
const TAP = { notification: { request: { content: { data: TAP_DATA } } } };

beforeEach(() => jest.resetAllMocks());

it.each([
  [{ status: 'granted', granted: true, canAskAgain: true }, 'granted'],
  [{ status: 'undetermined', granted: false, canAskAgain: true }, 'undetermined'],
  [{ status: 'denied', granted: false, canAskAgain: true }, 'denied'],
  [{ status: 'denied', granted: true, canAskAgain: true }, 'blocked'],
  [{ status: 'denied', granted: false, canAskAgain: false }, 'blocked'],
])('reads %j as %s', async (response, expectedPermission) => {
  native.getPermissionsAsync.mockResolvedValue(response);

  expect(await createNotifications().getPermission()).toBe(expectedPermission);
});

it('creates the Android channels before it requests a token', async () => {
  native.getExpoPushTokenAsync.mockRejectedValue(new Error('No "projectId" found'));

  await expect(createNotifications().getPushToken()).rejects.toThrow('projectId');

  expect(native.setNotificationChannelAsync.mock.calls.map(([channelId]) => channelId)).toEqual(
    Platform.select({ android: ['offers', 'updates'], ios: [] }),
  );
});

it('does not register again by itself after unregistering', async () => {
  await createNotifications().unregister();

  expect(native.setAutoServerRegistrationEnabledAsync).toHaveBeenCalledWith(false);
});

it('shows a notification that arrives in the foreground', async () => {
  createNotifications();

  const behavior = await native.setNotificationHandler.mock.lastCall[0].handleNotification();

  expect(behavior).toMatchObject({ shouldShowBanner: true, shouldPlaySound: true });
});

it('delivers the tap that launched the app only to the first subscriber', () => {
  native.getLastNotificationResponse.mockReturnValue(TAP);
  native.clearLastNotificationResponse.mockImplementation(() =>
    native.getLastNotificationResponse.mockReturnValue(null),
  );
  const listener = jest.fn();

  createNotifications().subscribeToTaps(listener);
  createNotifications().subscribeToTaps(listener);

  expect(listener.mock.calls).toEqual([[TAP_DATA]]);
});

it('delivers a tap while the app runs', () => {
  const listener = jest.fn();
  createNotifications().subscribeToTaps(listener);

  native.addNotificationResponseReceivedListener.mock.lastCall[0](TAP);

  expect(listener).toHaveBeenCalledWith(TAP_DATA);
});
