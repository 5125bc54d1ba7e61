import type { Shift } from '@fleet/contract/shifts';
import { useSelector } from '@xstate/react';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { useDriverServices } from '../../driver/driver-hooks';
import { useFormat } from '../../format/use-format';
import { Card } from '../../ui/card';
import { Skeleton } from '../../ui/skeleton';
import { Column } from '../../ui/stack';
import { Switch } from '../../ui/switch';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import { radii, spacing } from '../../ui/tokens';
import type { ShiftActor } from './use-shift-actor';

export function ShiftCard({ shift, actor }: { shift: Shift; actor: ShiftActor }): ReactElement {
  const { colors } = useTheme();
  const { formatDateTime } = useFormat();
  const isBusy = useSelector(actor, (snapshot) => snapshot.hasTag('busy'));
  const hasTrackingProblem = useStore(useDriverServices().tracker.store, ({ problem }) => problem !== undefined);
  const { shiftStartedAt } = shift;
  const isSharing = shiftStartedAt !== null && !hasTrackingProblem;

  return (
    <Card variant="floating" style={styles.card}>
      <Column flex={1}>
        <Text variant="subheading">{shiftStartedAt ? "You're on shift" : "You're off shift"}</Text>
        <Text variant="secondary" color="textMuted">
          {isSharing ? `Sharing location since ${formatDateTime(shiftStartedAt)}` : "Your location isn't being shared"}
        </Text>
      </Column>
      {isBusy && <ActivityIndicator aria-label="Saving" color={colors.textMuted} />}
      <Switch
        label="On shift"
        value={shiftStartedAt !== null}
        isDisabled={isBusy}
        onChange={(isOnShift) => actor.send({ type: isOnShift ? 'start' : 'end' })}
      />
    </Card>
  );
}

export function ShiftCardSkeleton(): ReactElement {
  return (
    <Card variant="floating" style={styles.card}>
      <Column flex={1} gap="sm">
        <Skeleton width={120} height={16} />
        <Skeleton width={180} height={12} />
      </Column>
      <Skeleton width={52} height={32} radius={radii.full} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, minHeight: 64, paddingVertical: 10 },
});
