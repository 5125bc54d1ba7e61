import NetInfo from '@react-native-community/netinfo';
import * as ExpoHaptics from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { Linking, Platform } from 'react-native';
import { getBatteryLevel } from 'react-native-device-info';
import { battery, createConnectivity, haptics, keepAwake, links } from './device';

jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn(), addEventListener: jest.fn() }));
jest.mock('react-native-device-info', () => ({ getBatteryLevel: jest.fn() }));
jest.mock('expo-crypto', () => ({ randomUUID: () => 'tag' }));
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(async () => {}),
}));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
}));

function emitNetworkState(state) {
  jest.mocked(NetInfo.addEventListener).mock.lastCall[0](state);
}

describe('connectivity', () => {
  it('reports the loss of the network once', () => {
    const listener = jest.fn();
    createConnectivity().subscribe(listener);

    emitNetworkState({ isConnected: false });
    emitNetworkState({ isConnected: false });

    expect(listener.mock.calls).toEqual([[false]]);
  });

  it('is online while the network state is unknown', () => {
    const connectivity = createConnectivity();

    emitNetworkState({ isConnected: null });

    expect(connectivity.isOnline()).toBe(true);
  });
});

it.each([
  [0.42, 0.42],
  [-1, null],
])('reports the battery level %d as %s', async (nativeLevel, expectedLevel) => {
  jest.mocked(getBatteryLevel).mockResolvedValue(nativeLevel);

  expect(await battery.getLevel()).toBe(expectedLevel);
});

it('plays the system feedback for success', () => {
  haptics.play('success');

  expect(ExpoHaptics.notificationAsync).toHaveBeenCalledWith(ExpoHaptics.NotificationFeedbackType.Success);
});

it('releases the wake lock that it acquired', () => {
  const deactivate = keepAwake.activate();

  deactivate();

  expect(jest.mocked(deactivateKeepAwake).mock.calls).toEqual([jest.mocked(activateKeepAwakeAsync).mock.lastCall]);
});

describe('links', () => {
  it("opens directions in the platform's maps app", async () => {
    jest.mocked(Linking.openURL).mockResolvedValue(undefined);

    await links.openDirections({ lat: -34.9, lng: -56.2 });

    expect(Linking.openURL).toHaveBeenLastCalledWith(
      Platform.select({ ios: 'https://maps.apple.com/?daddr=-34.9,-56.2&dirflg=d', android: 'geo:0,0?q=-34.9,-56.2' }),
    );
  });

  it('resolves with false when no app handles the URL', async () => {
    jest.mocked(Linking.openURL).mockRejectedValue(new Error('No activity found'));

    expect(await links.openUrl('tel:+59899123456')).toBe(false);
  });
});
