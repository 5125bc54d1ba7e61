import type { Trip } from '@fleet/contract/trips';
import { getElapsedMs, SECOND_MS } from '@fleet/domain/time';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { formatCountdown } from '../../format/durations';
import { useFormat } from '../../format/use-format';
import { useIsOnline } from '../../realtime/use-is-online';
import { useNow } from '../../session/use-now';
import { Avatar } from '../../ui/avatar';
import { Badge } from '../../ui/badge';
import { Button } from '../../ui/button';
import { useIsTextLarge } from '../../ui/font-scale';
import { Row } from '../../ui/stack';
import { Text } from '../../ui/text';
import { createStyles } from '../../ui/theme';
import { spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import { usePanelLayout } from '../trips/panel-layout';
import { openTripDetail, openTripDispatch } from '../trips/panel-navigation';
import { PickupSummary } from '../trips/pickup-summary';
import { TRIP_STATE_LABELS } from '../trips/trip-labels';
import { TripProgressBar } from '../trips/trip-progress-bar';
import { TripStateBadge } from '../trips/trip-state-badge';
import { findUrgencyBadge, formatArrival, type TripWithTiming } from '../trips/trip-urgency';
import { UnreviewedProofLabel } from '../trips/unreviewed-proof-label';

interface TimedRowProps extends TripWithTiming {
  now: Date;
}

export function UnassignedTripRow({ trip, timing, now, isFirst }: TimedRowProps & { isFirst: boolean }): ReactElement {
  const styles = useStyles();
  const isOnline = useIsOnline();
  const isTextLarge = useIsTextLarge();
  const isStacked = usePanelLayout() !== 'bottom' && isTextLarge;

  // The button is a sibling of the row's touchable, because a screen reader cannot reach nested controls.
  return (
    <View style={[styles.divider, !isStacked && styles.rowWithButton]}>
      <Touchable onPress={() => openTripDetail(trip.id)} style={[styles.row, !isStacked && styles.unassignedDetails]}>
        <Text weight="semibold" maxLineCount={1}>
          {trip.customerName}
        </Text>
        <PickupSummary trip={trip} timing={timing} now={now} />
      </Touchable>
      <Button
        size="small"
        variant={isFirst ? 'primary' : 'secondary'}
        label="Dispatch"
        accessibilityLabel={`Dispatch ${trip.ref}`}
        isDisabled={!isOnline}
        onPress={() => openTripDispatch(trip.id)}
        style={isStacked && styles.stackedButton}
      />
    </View>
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
  // At a large text size the reference and the status would leave no width for the names.
  const isWrapping = useIsTextLarge();
  return (
    <Touchable
      feedback="highlight"
      onPress={() => openTripDetail(trip.id)}
      style={[styles.row, styles.divider, isSelected && styles.selected]}
    >
      <Row gap="sm" isWrapping={isWrapping} style={styles.line}>
        <Text weight="semibold" maxLineCount={1} style={styles.shrinking}>
          {trip.customerName}
        </Text>
        <Text variant="secondary" color="textMuted" maxLineCount={1} style={styles.reference}>
          {trip.ref}
        </Text>
        {status}
      </Row>
      <Row gap="sm" isWrapping={isWrapping} style={styles.line}>
        {trip.driverName !== null && (
          <Avatar name={trip.driverName} tone={trip.endedAt ? 'neutral' : 'info'} size={24} />
        )}
        <View style={[styles.detail, isWrapping && styles.wrappedDetail]}>
          <Text variant="secondary" color="textMuted" maxLineCount={1} style={styles.shrinking}>
            {trip.driverName ?? 'No driver'}
          </Text>
          <Text variant="secondary" color="textMuted" maxLineCount={1} style={styles.fixed}>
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
  return (
    <DriverTripRow
      trip={trip}
      detail={formatDateTime(trip.endedAt ?? trip.createdAt)}
      status={<TripStateBadge state={trip.state} />}
      progress={<UnreviewedProofLabel trip={trip} />}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { gap: 2, paddingHorizontal: spacing.xl, paddingVertical: spacing.md },
  divider: { borderBottomWidth: 1, borderBottomColor: colors.border },
  selected: { backgroundColor: colors.surfaceSelected },
  rowWithButton: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.xl },
  stackedButton: { marginHorizontal: spacing.xl, marginBottom: spacing.md },
  unassignedDetails: { flex: 1, paddingRight: spacing.md },
  deadlineBadge: { marginTop: 3 },
  line: { minHeight: 24 },
  shrinking: { flexShrink: 1 },
  fixed: { flexShrink: 0 },
  reference: { flexGrow: 1, flexShrink: 0 },
  detail: { flex: 1, flexDirection: 'row', overflow: 'hidden' },
  wrappedDetail: { flexBasis: '80%', flexWrap: 'wrap' },
}));
