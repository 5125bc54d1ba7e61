import { SECOND_MS } from '@fleet/domain/time';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useDebounce } from 'use-debounce';
import { Badge } from '../ui/badge';
import { useConnectionStatus } from './realtime-provider';

/** The pill's row moves the layout, so a reconnection that is faster than this is not shown. */
export const RECONNECTING_PILL_DELAY_MS = 2 * SECOND_MS;

export function ReconnectingPill({ rowStyle }: { rowStyle: StyleProp<ViewStyle> }): ReactElement | null {
  const isReconnecting = useConnectionStatus() === 'reconnecting';
  const [wasReconnecting] = useDebounce(isReconnecting, RECONNECTING_PILL_DELAY_MS);
  if (!isReconnecting || !wasReconnecting) return null;
  return (
    <View role="status" aria-live="polite" style={[styles.row, rowStyle]}>
      <Badge tone="warning" icon={RefreshCw} label="Reconnecting" />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', paddingVertical: 6 },
});
