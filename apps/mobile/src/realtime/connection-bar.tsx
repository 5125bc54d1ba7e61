import CloudOff from 'lucide-react-native/icons/cloud-off';
import { use, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '../ui/icon';
import { ConsumedInsetsContext, useContentInsets } from '../ui/insets';
import { Text } from '../ui/text';
import { createStyles } from '../ui/theme';
import { spacing } from '../ui/tokens';
import { useIsOnline } from './use-is-online';

/** Shows the "Offline" bar above `children`. */
export function ConnectionBar({ children }: { children?: ReactNode }): ReactElement {
  const styles = useStyles();
  const isOffline = !useIsOnline();
  const insets = useContentInsets();
  const consumedInsets = use(ConsumedInsetsContext);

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
}));
