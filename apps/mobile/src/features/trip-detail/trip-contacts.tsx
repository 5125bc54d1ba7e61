import type { Trip } from '@fleet/contract/trips';
import { isFixStale } from '@fleet/domain/driver-status';
import { getElapsedMs, SECOND_MS } from '@fleet/domain/time';
import { isOpenState } from '@fleet/domain/trip-state';
import Phone from 'lucide-react-native/icons/phone';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { formatAge, formatCountdown } from '../../format/durations';
import { useFormat } from '../../format/use-format';
import { useDriverPosition } from '../../realtime/position-hooks';
import { useNow } from '../../session/use-now';
import { Avatar } from '../../ui/avatar';
import { Button, IconButton } from '../../ui/button';
import { useIsTextLarge } from '../../ui/font-scale';
import { IconTile } from '../../ui/icon';
import { RowContent } from '../../ui/list-row';
import { Column } from '../../ui/stack';
import { useDriver } from '../drivers/driver-hooks';
import { DRIVER_STATUS_TONES } from '../drivers/driver-labels';
import { useCallPhone } from '../drivers/use-call-phone';
import { TRIP_STATE_LABELS } from '../trips/trip-labels';
import { getLiveTiming } from '../trips/trip-urgency';
import { DetailSection } from './detail-section';

function CallButton({ name, phone }: { name: string; phone: string | null | undefined }): ReactElement | null {
  const callPhone = useCallPhone();
  const isTextLarge = useIsTextLarge();
  if (!phone) return null;

  const label = `Call ${name}`;
  const buttonProps = { icon: Phone, onPress: () => callPhone(phone) };
  if (!isTextLarge) return <IconButton label={label} {...buttonProps} />;
  return <Button variant="secondary" size="small" label="Call" accessibilityLabel={label} {...buttonProps} />;
}

function useDriverProgress(trip: Trip): string {
  const { formatDateTime } = useFormat();
  const now = useNow(SECOND_MS);
  const position = useDriverPosition(trip.driverId);
  if (trip.offerExpiresAt) return `${formatCountdown(getElapsedMs(now, trip.offerExpiresAt))} left to accept`;
  if (!position) return 'No location yet';
  if (isFixStale(position.fixAt, now)) return `Last seen ${formatAge(position.fixAt, now)}`;

  const { arrivalAt } = getLiveTiming(trip, position, now);
  const isDriving = trip.state === 'accepted' || trip.state === 'picked_up';
  return isDriving && arrivalAt ? `Arrives around ${formatDateTime(arrivalAt)}` : TRIP_STATE_LABELS[trip.state];
}

/** For an open trip. */
export function LiveDriverRow({ trip, driverName }: { trip: Trip; driverName: string }): ReactElement {
  const driver = useDriver(trip.driverId);
  const progress = useDriverProgress(trip);
  const issueReason = driver?.issueReason;
  return (
    <RowContent
      leading={<Avatar name={driverName} tone={DRIVER_STATUS_TONES[driver?.status ?? 'on_trip']} />}
      title={driverName}
      subtitle={issueReason ? `Issue: ${issueReason}` : progress}
      subtitleColor={issueReason ? 'danger' : 'textMuted'}
      trailing={<CallButton name={driverName} phone={driver?.phone} />}
    />
  );
}

/** The customer, the notes and, once the trip has ended, its driver. */
export function TripContacts({ trip }: { trip: Trip }): ReactElement {
  const { customerName, customerPhone, driverName, notes } = trip;
  const driver = useDriver(trip.driverId);
  return (
    <DetailSection title="Details">
      <Column gap="md">
        <RowContent
          leading={<IconTile icon={UserRound} />}
          title={customerName}
          maxLineCount={0}
          subtitle={customerPhone ?? 'No phone number'}
          trailing={<CallButton name={customerName} phone={customerPhone} />}
        />
        {driverName !== null && !isOpenState(trip.state) && (
          <RowContent
            leading={<Avatar name={driverName} />}
            title={driverName}
            subtitle="Driver"
            trailing={<CallButton name={driverName} phone={driver?.phone} />}
          />
        )}
        {notes !== null && (
          <RowContent leading={<IconTile icon={StickyNote} />} title="Notes" subtitle={notes} maxLineCount={0} />
        )}
      </Column>
    </DetailSection>
  );
}
