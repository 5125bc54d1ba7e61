import type { HapticFeedback } from '../src/platform/device';
import type { LocalFile, PickResult } from '../src/platform/files';
import type { LocationFix, LocationFixHandler, LocationPermission, LocationService } from '../src/platform/location';
import type { NotificationPermission, Notifications } from '../src/platform/notifications';
import type { FakeSocket } from './fake-socket';

export const FAKE_PUSH_TOKEN = 'ExponentPushToken[test]';

/** The state behind the fake platform. A test sets it to arrange and reads it to assert. */
export interface DeviceState {
  isOnline: boolean;
  locationPermission: LocationPermission;
  /** What an `undetermined` or `denied` permission becomes when it is requested. */
  locationPromptAnswer: LocationPermission;
  areLocationServicesEnabled: boolean;
  isTracking: boolean;
  position: { lat: number; lng: number };
  notificationPermission: NotificationPermission;
  notificationPromptAnswer: NotificationPermission;
  hasPushToken: boolean;
  /** The `data` of a tapped notification that no listener has received yet. */
  pendingTapData: unknown;
  /** Overrides the new file that the image and file pickers return. */
  pickResult: PickResult | undefined;
  isScreenKeptAwake: boolean;
  files: Map<string, LocalFile>;
  sockets: FakeSocket[];
  openedUrls: string[];
  sharedTexts: string[];
  sharedDownloads: { url: string; fileName: string }[];
  playedHaptics: HapticFeedback[];
}

export function createDeviceState(overrides: Partial<DeviceState>): DeviceState {
  return {
    isOnline: true,
    locationPermission: 'precise',
    locationPromptAnswer: 'precise',
    areLocationServicesEnabled: true,
    isTracking: false,
    position: { lat: -34.9057, lng: -56.18617 },
    notificationPermission: 'granted',
    notificationPromptAnswer: 'granted',
    hasPushToken: false,
    pendingTapData: undefined,
    pickResult: undefined,
    isScreenKeptAwake: false,
    files: new Map(),
    sockets: [],
    openedUrls: [],
    sharedTexts: [],
    sharedDownloads: [],
    playedHaptics: [],
    ...overrides,
  };
}

function canPrompt(permission: LocationPermission | NotificationPermission): boolean {
  return permission === 'undetermined' || permission === 'denied';
}

export function createFakeLocation(
  device: DeviceState,
): LocationService & { emitFix: (overrides?: Partial<LocationFix>) => Promise<void> } {
  let fixHandler: LocationFixHandler | undefined;

  function createFix(): LocationFix {
    return { ...device.position, accuracyM: 8, heading: 90, speedMps: 10, timestampMs: Date.now(), isMocked: false };
  }

  return {
    getPermission: async () => device.locationPermission,
    async requestPermission() {
      if (canPrompt(device.locationPermission)) device.locationPermission = device.locationPromptAnswer;
      return device.locationPermission;
    },
    areServicesEnabled: async () => device.areLocationServicesEnabled,
    async getCurrentFix() {
      if (!device.areLocationServicesEnabled) throw new Error('no fix: areLocationServicesEnabled=false');
      return createFix();
    },
    setFixHandler: (handler) => void (fixHandler = handler),
    startTracking: async () => void (device.isTracking = true),
    stopTracking: async () => void (device.isTracking = false),
    isTracking: async () => device.isTracking,
    emitFix: async (overrides) => fixHandler?.([{ ...createFix(), ...overrides }]),
  };
}

export function createFakeNotifications(device: DeviceState): Notifications & { tap: (data: unknown) => void } {
  let tapListener: ((data: unknown) => void) | undefined;

  function tap(data: unknown): void {
    device.pendingTapData = tapListener ? undefined : data;
    tapListener?.(data);
  }

  return {
    getPermission: async () => device.notificationPermission,
    async requestPermission() {
      if (canPrompt(device.notificationPermission)) device.notificationPermission = device.notificationPromptAnswer;
      return device.notificationPermission;
    },
    async getPushToken() {
      if (!device.isOnline) throw new Error('no push token: isOnline=false');
      device.hasPushToken = true;
      return FAKE_PUSH_TOKEN;
    },
    subscribeToTaps(listener) {
      tapListener = listener;
      if (device.pendingTapData !== undefined) tap(device.pendingTapData);
      return () => void (tapListener = undefined);
    },
    unregister: async () => void (device.hasPushToken = false),
    tap,
  };
}
