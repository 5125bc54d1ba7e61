import NetInfo from '@react-native-community/netinfo';
import { noop } from 'es-toolkit';
import { randomUUID } from 'expo-crypto';
import * as ExpoHaptics from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { Linking, Platform } from 'react-native';
import { getBatteryLevel } from 'react-native-device-info';
import { createStore } from 'zustand/vanilla';
import type { Battery, Connectivity, HapticFeedback, Haptics, KeepAwake, Links } from '../device';

/** Uses `isConnected`, because `isInternetReachable` is false on a network that reaches only the fleet's server. */
export function createConnectivity(): Connectivity {
  const store = createStore(() => true);
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener(({ isConnected }) => store.setState(isConnected !== false));
  return { isOnline: store.getState, subscribe: (listener) => store.subscribe((isOnline) => listener(isOnline)) };
}

export const battery: Battery = {
  async getLevel() {
    const level = await getBatteryLevel();
    return level < 0 ? null : level;
  },
};

const HAPTIC_PLAYERS: Record<HapticFeedback, () => Promise<void>> = {
  selection: () => ExpoHaptics.selectionAsync(),
  impact: () => ExpoHaptics.impactAsync(ExpoHaptics.ImpactFeedbackStyle.Medium),
  success: () => ExpoHaptics.notificationAsync(ExpoHaptics.NotificationFeedbackType.Success),
  warning: () => ExpoHaptics.notificationAsync(ExpoHaptics.NotificationFeedbackType.Warning),
  error: () => ExpoHaptics.notificationAsync(ExpoHaptics.NotificationFeedbackType.Error),
};

export const haptics: Haptics = { play: (feedback) => void HAPTIC_PLAYERS[feedback]().catch(noop) };

export const keepAwake: KeepAwake = {
  activate() {
    const tag = randomUUID();
    // Both calls reject on Android while the app has no activity, and then there is no screen to keep on.
    activateKeepAwakeAsync(tag).catch(noop);
    return () => void deactivateKeepAwake(tag).catch(noop);
  },
};

function openUrl(url: string): Promise<boolean> {
  return Linking.openURL(url).then(
    () => true,
    () => false,
  );
}

export const links: Links = {
  openUrl,
  // A `geo:` URL lets an Android user choose among the installed navigation apps.
  openDirections: ({ lat, lng }) =>
    openUrl(Platform.OS === 'ios' ? `https://maps.apple.com/?daddr=${lat},${lng}&dirflg=d` : `geo:0,0?q=${lat},${lng}`),
  openSettings: () => Linking.openSettings(),
};
