import { SECOND_MS } from '@fleet/domain/time';
import { router } from 'expo-router';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { useOutboxEntries } from '../../driver/driver-hooks';
import { formatCount } from '../../format/text';
import { listPendingItems } from '../../outbox/outbox';
import { useConnectionStatus } from '../../realtime/realtime-provider';
import { Banner } from '../../ui/banner';
import { shadows } from '../../ui/tokens';
import { useDelayedCondition } from './use-delayed-condition';

/** A step that is sent at once, or a socket that is replaced, does not flash a banner. */
const BANNER_DELAY_MS = 3 * SECOND_MS;

function openOutbox(): void {
  router.push('/driver/outbox');
}

/** Shows a lost connection or pending uploads. Renders nothing otherwise. */
export function SyncBanner({ style }: { style?: StyleProp<ViewStyle> }): ReactElement | null {
  const connectionStatus = useConnectionStatus();
  const pendingCount = listPendingItems(useOutboxEntries()).length;
  const isUploadSlow = useDelayedCondition(pendingCount > 0, BANNER_DELAY_MS);
  const isReconnectSlow = useDelayedCondition(connectionStatus === 'reconnecting', BANNER_DELAY_MS);
  const props = { style: [{ boxShadow: shadows.raised }, style], onPress: pendingCount > 0 ? openOutbox : undefined };

  if (connectionStatus === 'offline') {
    return <Banner tone="warning" icon={CloudOff} title="No signal. Progress is saved." {...props} />;
  }
  if (isReconnectSlow) {
    return <Banner tone="warning" icon={CloudOff} title="Reconnecting. Progress is saved." {...props} />;
  }
  if (isUploadSlow) {
    return <Banner icon={CloudUpload} title={`Uploading ${formatCount(pendingCount, 'item')}`} {...props} />;
  }
  return null;
}
