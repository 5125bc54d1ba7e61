import { useQuery, useQueryClient } from '@tanstack/react-query';
import type { NotificationPermission } from '../../platform/notifications';
import { usePlatform } from '../../platform/platform-context';

const PERMISSION_QUERY_KEY = ['notification-permission'];

interface NotificationPermissionState {
  /** `undefined` while it is being read. */
  permission: NotificationPermission | undefined;
  isDenied: boolean;
  /** Shows the system prompt, or opens the system settings once the prompt is no longer available. */
  enable: () => Promise<void>;
}

/** The permission is read again when the app returns to the foreground, for instance from the system settings. */
export function useNotificationPermission(): NotificationPermissionState {
  const { notifications, links } = usePlatform();
  const queryClient = useQueryClient();
  const { data: permission } = useQuery({ queryKey: PERMISSION_QUERY_KEY, queryFn: notifications.getPermission });

  async function enable(): Promise<void> {
    if (permission === 'blocked') return links.openSettings();
    queryClient.setQueryData(PERMISSION_QUERY_KEY, await notifications.requestPermission());
  }

  return { permission, isDenied: permission === 'denied' || permission === 'blocked', enable };
}
