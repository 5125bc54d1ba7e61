import CloudOff from 'lucide-react-native/icons/cloud-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { use, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '../ui/icon';
import { ConsumedInsetsContext, useContentInsets } from '../ui/insets';
import { useLayoutSize } from '../ui/layout-size';
import { Text } from '../ui/text';
import { createStyles } from '../ui/theme';
import { radii, shadows, sizes, spacing } from '../ui/tokens';
import { useConnectionStatus } from './realtime-provider';

const BOTTOM_TABS_CLEARANCE = 56;
const MAP_ATTRIBUTION_CLEARANCE = 32;

/** Shows the "Offline" bar above `children`, or the "Reconnecting" pill over them. */
export function ConnectionBar({ children }: { children?: ReactNode }): ReactElement {
  const styles = useStyles();
  const status = useConnectionStatus();
  const insets = useContentInsets();
  const consumedInsets = use(ConsumedInsetsContext);
  const isCompact = useLayoutSize() === 'compact';
  const pillOffset = insets.bottom + (isCompact ? BOTTOM_TABS_CLEARANCE : MAP_ATTRIBUTION_CLEARANCE);
  const isOffline = status === 'offline';

  return (
    <View style={styles.container}>
      {isOffline && (
        <View role="status" aria-live="polite" style={[styles.bar, { paddingTop: insets.top + spacing.sm }]}>
          <Icon icon={CloudOff} size={16} color="warning" />
          <Text variant="secondary" weight="semibold" color="warning">
            Offline
          </Text>
          <Text variant="secondary" style={styles.explanation}>
            Showing what was last known.
          </Text>
        </View>
      )}
      <ConsumedInsetsContext value={isOffline ? { ...consumedInsets, top: true } : consumedInsets}>
        {children}
      </ConsumedInsetsContext>
      {status === 'reconnecting' && (
        <View style={[styles.pillRow, { left: isCompact ? 0 : sizes.rail, bottom: pillOffset }]}>
          <View role="status" aria-live="polite" style={styles.pill}>
            <Icon icon={RefreshCw} size={12} color="warning" />
            <Text variant="caption" weight="semibold" color="warning">
              Reconnecting
            </Text>
          </View>
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  container: { flex: 1 },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
    backgroundColor: colors.warningTint,
  },
  explanation: { flexShrink: 1 },
  pillRow: { position: 'absolute', right: 0, alignItems: 'center', pointerEvents: 'none' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.full,
    backgroundColor: colors.warningTint,
    boxShadow: shadows.raised,
  },
}));
