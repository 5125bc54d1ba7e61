import type { Trip } from '@fleet/contract/trips';
import { getDistanceM } from '@fleet/domain/geo';
import { getStopCoordinates } from '@fleet/domain/trip-stops';
import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { useFormat } from '../../format/use-format';
import { IconTile } from '../../ui/icon';
import { RowContent, useJoinedDetails } from '../../ui/list-row';
import { Column } from '../../ui/stack';
import { STOP_ICONS } from './trip-labels';

interface TripStopRowsProps {
  trip: Trip;
  /** Replaces the pickup window. */
  pickupDetail?: string;
  /** Replaces the delivery deadline and the distance. */
  dropoffDetail?: string;
  style?: StyleProp<ViewStyle>;
}

export function TripStopRows({ trip, pickupDetail, dropoffDetail, style }: TripStopRowsProps): ReactElement {
  const { formatTimeRange, formatDateTime, formatDistance } = useFormat();
  const distanceM = getDistanceM(getStopCoordinates(trip, 'pickup'), getStopCoordinates(trip, 'dropoff'));
  const deadline = trip.deliverBy ? `Deliver by ${formatDateTime(trip.deliverBy)}` : 'Drop off';
  const defaultDropoffDetail = useJoinedDetails(deadline, formatDistance(distanceM));

  return (
    <Column gap="md" style={style}>
      <RowContent
        leading={<IconTile icon={STOP_ICONS.pickup} />}
        title={trip.pickupAddress}
        maxLineCount={0}
        subtitle={pickupDetail ?? `Pick up ${formatTimeRange(trip.windowStart, trip.windowEnd)}`}
      />
      <RowContent
        leading={<IconTile icon={STOP_ICONS.dropoff} />}
        title={trip.dropoffAddress}
        maxLineCount={0}
        subtitle={dropoffDetail ?? defaultDropoffDetail}
      />
    </Column>
  );
}
