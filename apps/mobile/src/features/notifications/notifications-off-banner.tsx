import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { useAccount } from '../../session/session-hooks';
import { Banner } from '../../ui/banner';
import { useNotificationPermission } from './use-notification-permission';

/** Renders nothing unless the notification permission is denied. */
export function NotificationsOffBanner({ style }: { style?: StyleProp<ViewStyle> }): ReactElement | null {
  const isDriver = useAccount().user.role === 'driver';
  const { permission, isDenied, enable } = useNotificationPermission();
  if (!isDenied) return null;
  return (
    <Banner
      tone="warning"
      icon={BellOff}
      title="Notifications are off"
      message={isDriver ? "Your phone won't ring for a new trip." : "You'll see alerts only while the app is open."}
      action={{ label: permission === 'blocked' ? 'Open settings' : 'Turn on', onPress: () => void enable() }}
      style={style}
    />
  );
}
