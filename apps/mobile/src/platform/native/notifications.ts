import * as ExpoNotifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { NotificationPermission, Notifications } from '../notifications';

/** Android shows the permission prompt only once a channel exists. The ids match the server's `channelId`. */
async function createChannels(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await ExpoNotifications.setNotificationChannelAsync('offers', {
    name: 'Trip offers',
    importance: ExpoNotifications.AndroidImportance.MAX,
    vibrationPattern: [0, 400, 200, 400],
  });
  await ExpoNotifications.setNotificationChannelAsync('updates', {
    name: 'Updates and alerts',
    importance: ExpoNotifications.AndroidImportance.HIGH,
  });
}

function toPermission(response: ExpoNotifications.NotificationPermissionsStatus): NotificationPermission {
  if (response.status === ExpoNotifications.PermissionStatus.GRANTED) return 'granted';
  if (response.status === ExpoNotifications.PermissionStatus.UNDETERMINED) return 'undetermined';
  // On Android, `granted` with the status `denied` means that notifications are switched off in the settings.
  return response.canAskAgain && !response.granted ? 'denied' : 'blocked';
}

export function createNotifications(): Notifications {
  // Without a handler, a notification that arrives in the foreground is not shown.
  ExpoNotifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    getPermission: async () => toPermission(await ExpoNotifications.getPermissionsAsync()),
    async requestPermission() {
      await createChannels();
      return toPermission(await ExpoNotifications.requestPermissionsAsync());
    },
    async getPushToken() {
      // Android 12 and earlier grant the permission without a request.
      await createChannels();
      return (await ExpoNotifications.getExpoPushTokenAsync()).data;
    },
    subscribeToTaps(listener) {
      function deliverTap(response: ExpoNotifications.NotificationResponse): void {
        ExpoNotifications.clearLastNotificationResponse();
        listener(response.notification.request.content.data);
      }

      const earlierTap = ExpoNotifications.getLastNotificationResponse();
      if (earlierTap) deliverTap(earlierTap);
      const subscription = ExpoNotifications.addNotificationResponseReceivedListener(deliverTap);
      return () => subscription.remove();
    },
    async unregister() {
      // The library would otherwise register the device again at the next start. `getPushToken` enables this again.
      await ExpoNotifications.setAutoServerRegistrationEnabledAsync(false);
      await ExpoNotifications.dismissAllNotificationsAsync();
      await ExpoNotifications.unregisterForNotificationsAsync();
    },
  };
}
