import type { Session } from '@fleet/contract/auth';

interface Position {
  lat: number;
  lng: number;
}

type LocationPermissionResult = 'precise' | 'approximate' | 'denied' | 'blocked';
type NotificationPermissionResult = 'granted' | 'denied' | 'blocked';

/** The state of the fake device. A test assigns `window.previewOptions` before the page loads. */
export interface PreviewOptions {
  /** Defaults to `EXPO_PUBLIC_API_URL`. */
  apiUrl?: string;
  /** Origin of the fake Expo push API. Defaults to `EXPO_PUBLIC_PUSH_URL`. */
  pushUrl?: string;
  /** The server of street routes. Defaults to `EXPO_PUBLIC_ROUTE_URL`. Empty makes the device drive straight. */
  routeUrl?: string;
  /** Signs this session in when the tab first loads. */
  initialSession?: Session;
  /** Parks the device at this position. Without it, the device drives toward the driver's next stop. */
  position?: Position;
  /** The user's answer to the location prompt. Defaults to `precise`. */
  locationPermission?: LocationPermissionResult;
  areLocationServicesEnabled?: boolean;
  /** The user's answer to the notification prompt. Defaults to `granted`. */
  notificationPermission?: NotificationPermissionResult;
  cameraPermission?: 'granted' | 'denied';
  /** `false` imitates an Android build without a Google Maps key. */
  hasStreetMap?: boolean;
  /** The system text size as a multiple of the default. */
  fontScale?: number;
}

/** Changes the fake device while the app runs. */
export interface PreviewControls {
  /** Cuts the app's network. Unlike the browser's offline mode, the page can still reload, and the mode persists. */
  setAirplaneMode: (isEnabled: boolean) => void;
  /** Parks the device at `position` and emits a fix. */
  setPosition: (position: Position) => void;
  setLocationPermission: (permission: LocationPermissionResult) => void;
  setLocationServicesEnabled: (areEnabled: boolean) => void;
  /** Stops tracking, as the system does when it needs the resources. */
  interruptTracking: () => void;
  /** The URLs that the app handed to other apps, oldest first. */
  listOpenedUrls: () => string[];
  listSharedTexts: () => string[];
}

declare global {
  interface Window {
    previewOptions?: PreviewOptions;
    previewControls: PreviewControls;
  }
}
