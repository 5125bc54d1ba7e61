import type { Unsubscribe } from './device';

/** `denied` can be requested again; `blocked` can only be changed in the system settings. */
export type NotificationPermission = 'undetermined' | 'denied' | 'blocked' | 'granted';

export interface Notifications {
  getPermission: () => Promise<NotificationPermission>;
  requestPermission: () => Promise<NotificationPermission>;
  /** Resolves with the Expo push token. Rejects without a network or an EAS project id. */
  getPushToken: () => Promise<string>;
  /**
   * Calls `listener` with the `data` of each notification that the user taps. A tap from before the subscription,
   * such as the one that launched the app, is delivered once.
   */
  subscribeToTaps: (listener: (data: unknown) => void) => Unsubscribe;
  /** Invalidates the push token and removes this app's notifications from the notification centre. */
  unregister: () => Promise<void>;
}
