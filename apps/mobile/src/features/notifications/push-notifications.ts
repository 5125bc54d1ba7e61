import { useNotificationTaps } from './use-notification-taps';
import { usePushRegistration } from './use-push-registration';

/** Mounted while a user is signed in. */
export function PushNotifications(): null {
  usePushRegistration();
  useNotificationTaps();
  return null;
}
