import type { Trip } from '@fleet/contract/trips';
import { getElapsedMs, SECOND_MS } from '@fleet/domain/time';
import { router } from 'expo-router';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { formatCountdown } from '../../format/durations';
import { useFormat } from '../../format/use-format';
import { useIsOnline } from '../../realtime/use-is-online';
import { useNow } from '../../session/use-now';
import { Avatar } from '../../ui/avatar';
import { Badge } from '../../ui/badge';
import { Button } from '../../ui/button';
import { Row } from '../../ui/stack';
import { Text } from '../../ui/text';
import { createStyles } from '../../ui/theme';
import { spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import { TRIP_STATE_LABELS } from '../trips/trip-labels';
import { TripProgressBar } from '../trips/trip-progress-bar';
import { TripStateBadge } from '../trips/trip-state-badge';
import { findUrgencyBadge, formatArrival, type TripWithTiming } from './trip-urgency';

function openTrip(trip: Trip): void {
  router.push(`/dashboard/trips/${trip.id}`);
}

interface TimedRowProps extends TripWithTiming {
  now: Date;
}

export function UnassignedTripRow({ trip, timing, now, isFirst }: TimedRowProps & { isFirst: boolean }): ReactElement {
  const styles = useStyles();
  const isOnline = useIsOnline();
  const { formatTimeRange } = useFormat();
  const badge = findUrgencyBadge({ trip, timing }, now) ?? {
    label: `Pick up ${formatTimeRange(trip.windowStart, trip.windowEnd)}`,
  };

  // The button is a sibling of the row's touchable, because a screen reader cannot reach nested controls.
  return (
    <Row style={[styles.divider, styles.rowWithButton]}>
      <Touchable onPress={() => openTrip(trip)} style={[styles.row, styles.unassignedDetails]}>
        <Text weight="semibold" numberOfLines={1}>
          {trip.customerName}
        </Text>
        <Text variant="secondary" color="textMuted" numberOfLines={1}>
          {trip.pickupAddress} → {trip.dropoffAddress}
        </Text>
        <Badge icon={Clock} {...badge} style={styles.deadlineBadge} />
      </Touchable>
      <Button
        size="small"
        variant={isFirst ? 'primary' : 'secondary'}
        label="Dispatch"
        accessibilityLabel={`Dispatch ${trip.ref}`}
        isDisabled={!isOnline}
        onPress={() => router.push(`/dashboard/trips/${trip.id}/dispatch`)}
      />
    </Row>
  );
}

interface DriverTripRowProps {
  trip: Trip;
  detail: string;
  /** At the end of the first line. */
  status: ReactNode;
  /** At the end of the second line. */
  progress: ReactNode;
  isSelected?: boolean;
}

function DriverTripRow({ trip, detail, status, progress, isSelected = false }: DriverTripRowProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      feedback="highlight"
      onPress={() => openTrip(trip)}
      style={[styles.row, styles.divider, isSelected && styles.selected]}
    >
      <Row gap="sm" style={styles.line}>
        <Text weight="semibold" numberOfLines={1} style={styles.shrinking}>
          {trip.customerName}
        </Text>
        <Text variant="secondary" color="textMuted" numberOfLines={1} style={styles.reference}>
          {trip.ref}
        </Text>
        {status}
      </Row>
      <Row gap="sm" style={styles.line}>
        {trip.driverName !== null && (
          <Avatar name={trip.driverName} tone={trip.endedAt ? 'neutral' : 'info'} size={24} />
        )}
        <View style={styles.detail}>
          <Text variant="secondary" color="textMuted" numberOfLines={1} style={styles.shrinking}>
            {trip.driverName ?? 'No driver'}
          </Text>
          <Text variant="secondary" color="textMuted" numberOfLines={1} style={styles.fixed}>
            {`\u00a0· ${detail}`}
          </Text>
        </View>
        {progress}
      </Row>
    </Touchable>
  );
}

function OfferCountdown({ expiresAt }: { expiresAt: string }): ReactElement {
  const now = useNow(SECOND_MS);
  return (
    <Text variant="secondary" weight="medium" color="info" isTabular>
      {formatCountdown(getElapsedMs(now, expiresAt))} to accept
    </Text>
  );
}

export function ActiveTripRow({
  trip,
  timing,
  now,
  isSelected,
}: TimedRowProps & { isSelected: boolean }): ReactElement {
  const format = useFormat();
  const badge = findUrgencyBadge({ trip, timing }, now);
  const arrival = (
    <Text variant="secondary" isTabular>
      {formatArrival(timing, now, format)}
    </Text>
  );

  return (
    <DriverTripRow
      trip={trip}
      detail={TRIP_STATE_LABELS[trip.state]}
      status={badge ? <Badge {...badge} /> : arrival}
      progress={
        trip.offerExpiresAt ? (
          <OfferCountdown expiresAt={trip.offerExpiresAt} />
        ) : (
          <TripProgressBar state={trip.state} />
        )
      }
      isSelected={isSelected}
    />
  );
}

export function RecentTripRow({ trip }: { trip: Trip }): ReactElement {
  const { formatDateTime } = useFormat();
  const reviewPrompt = trip.hasUnreviewedProof && (
    <Text variant="caption" weight="semibold" color={trip.hasFlaggedProof ? 'warning' : 'info'}>
      {trip.hasFlaggedProof ? 'Proof flagged' : 'New proof'}
    </Text>
  );

  return (
    <DriverTripRow
      trip={trip}
      detail={formatDateTime(trip.endedAt ?? trip.createdAt)}
      status={<TripStateBadge state={trip.state} />}
      progress={reviewPrompt}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { gap: 2, paddingHorizontal: spacing.xl, paddingVertical: spacing.md },
  divider: { borderBottomWidth: 1, borderBottomColor: colors.border },
  selected: { backgroundColor: colors.surfaceSelected },
  rowWithButton: { paddingRight: spacing.xl },
  unassignedDetails: { flex: 1, paddingRight: spacing.md },
  deadlineBadge: { marginTop: 3 },
  line: { minHeight: 24 },
  shrinking: { flexShrink: 1 },
  fixed: { flexShrink: 0 },
  reference: { flexGrow: 1, flexShrink: 0 },
  detail: { flex: 1, flexDirection: 'row', overflow: 'hidden' },
}));
