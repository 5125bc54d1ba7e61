import type { NotificationPermission, Notifications } from '@fleet/mobile/platform/notifications';
import type { PreviewOptions } from '../preview-globals';
import { dismissSystemBanner } from './system-banner';

export function createNotifications(options: PreviewOptions): Notifications {
  const permission: NotificationPermission = options.notificationPermission ?? 'granted';
  return {
    getPermission: async () => permission,
    requestPermission: async () => permission,
    getPushToken: async () => 'ExponentPushToken[preview]',
    subscribeToTaps: () => () => undefined,
    dismissAll: async () => dismissSystemBanner(),
  };
}
