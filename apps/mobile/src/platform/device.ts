export type Unsubscribe = () => void;

export interface Connectivity {
  /** Whether the device has a network. The server can still be unreachable. */
  isOnline: () => boolean;
  subscribe: (listener: (isOnline: boolean) => void) => Unsubscribe;
}

export interface Battery {
  /** Resolves with a fraction from 0 to 1, or `null` when the level is unknown. */
  getLevel: () => Promise<number | null>;
}

export type HapticFeedback = 'selection' | 'impact' | 'success' | 'warning' | 'error';

export interface Haptics {
  play: (feedback: HapticFeedback) => void;
}

export interface KeepAwake {
  /** Keeps the screen on until the returned function is called. */
  activate: () => () => void;
}

export interface Links {
  /** Opens an `https:`, `tel:` or `mailto:` URL. Resolves with `false` when no app handles it. */
  openUrl: (url: string) => Promise<boolean>;
  /** Opens driving directions in the device's maps app. Resolves with `false` when there is none. */
  openDirections: (destination: { lat: number; lng: number }) => Promise<boolean>;
  /** Opens this app's page in the system settings. */
  openSettings: () => Promise<void>;
}
