import type { Trip } from '@fleet/contract/trips';
import { getDistanceM } from '@fleet/domain/geo';
import { getNextStopKind, getStopCoordinates } from '@fleet/domain/trip-stops';
import { getTripTiming } from '@fleet/domain/trip-timing';
import { upperFirst } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useOwnFix } from '../../driver/driver-hooks';
import { joinDetails } from '../../format/text';
import { useFormat } from '../../format/use-format';
import { useNow } from '../../session/use-now';
import { useIsTextLarge } from '../../ui/font-scale';
import { Column, Row } from '../../ui/stack';
import { Text } from '../../ui/text';
import { TRIP_STATE_LABELS } from '../trips/trip-labels';
import { TripProgressBar } from '../trips/trip-progress-bar';

const MAX_TITLE_ADDRESS_LENGTH = 40;

/** The next stop's address, distance and deadline. */
export function NextStopSummary({ trip, hasReference = true }: { trip: Trip; hasReference?: boolean }): ReactElement {
  const { formatDistance, formatDateTime } = useFormat();
  const fix = useOwnFix();
  const isTextLarge = useIsTextLarge();
  const isLate = getTripTiming(trip, fix ?? null, useNow()).punctuality === 'late';
  const stopKind = getNextStopKind(trip.state);
  const [address, deadline] =
    stopKind === 'pickup' ? [trip.pickupAddress, trip.windowEnd] : [trip.dropoffAddress, trip.deliverBy];
  const isDriving = trip.state === 'accepted' || trip.state === 'picked_up';
  const statusText = joinDetails(
    TRIP_STATE_LABELS[trip.state],
    isDriving && fix && formatDistance(getDistanceM(fix, getStopCoordinates(trip, stopKind))),
  );
  const deadlineText = deadline && `${isLate ? 'late, due' : 'by'} ${formatDateTime(deadline)}`;

  return (
    <Column gap="xs">
      <Row gap="md" justify="space-between">
        <Text
          variant="secondary"
          weight="semibold"
          color={isLate ? 'danger' : 'textMuted'}
          style={isTextLarge ? styles.largeStatus : styles.status}
        >
          {isTextLarge && deadlineText
            ? `${statusText}\n${upperFirst(deadlineText)}`
            : joinDetails(statusText, deadlineText)}
        </Text>
        {!isTextLarge && <TripProgressBar state={trip.state} />}
      </Row>
      <Text role="heading" variant={isTextLarge || address.length > MAX_TITLE_ADDRESS_LENGTH ? 'heading' : 'title'}>
        {address}
      </Text>
      <Text color="textMuted">{joinDetails(trip.customerName, hasReference && trip.ref)}</Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  // The progress bar shrinks before the status wraps.
  status: { maxWidth: '80%' },
  largeStatus: { flex: 1 },
});
