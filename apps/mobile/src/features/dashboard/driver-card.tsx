import type { Driver } from '@fleet/contract/drivers';
import type { Trip } from '@fleet/contract/trips';
import { isFixStale } from '@fleet/domain/driver-status';
import { SECOND_MS } from '@fleet/domain/time';
import { router } from 'expo-router';
import Phone from 'lucide-react-native/icons/phone';
import User from 'lucide-react-native/icons/user';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { formatAge } from '../../format/durations';
import { useFormat } from '../../format/use-format';
import { useDriverPosition } from '../../realtime/position-hooks';
import { useNow } from '../../session/use-now';
import { Avatar } from '../../ui/avatar';
import { Button, IconButton } from '../../ui/button';
import { Card } from '../../ui/card';
import { useFontScale } from '../../ui/font-scale';
import { RowContent } from '../../ui/list-row';
import { Row } from '../../ui/stack';
import { StatGroup, type Stat } from '../../ui/stat-group';
import { spacing } from '../../ui/tokens';
import { DRIVER_STATUS_TONES, formatVehicle } from '../drivers/driver-labels';
import { DriverStatusBadge } from '../drivers/driver-status-badge';
import { IssueBanner } from '../drivers/issue-banner';
import { useCallPhone } from '../drivers/use-call-phone';
import { NO_VALUE } from '../reports/report-format';
import { openTripDetail } from '../trips/panel-navigation';
import { TRIP_STATE_LABELS } from '../trips/trip-labels';
import { findCurrentStopKind } from '../trips/trip-scene';
import { formatArrival, getLiveTiming, PUNCTUALITY_COLORS } from '../trips/trip-urgency';

const MAX_CARD_WIDTH = 380;

interface DriverCardProps {
  driver: Driver;
  /** The trip that is offered to the driver or in progress. */
  trip: Trip | undefined;
  onClose: () => void;
}

function LiveStats({ driver, trip }: Omit<DriverCardProps, 'onClose'>): ReactElement {
  const format = useFormat();
  const now = useNow(SECOND_MS);
  const position = useDriverPosition(driver.id);
  const isStale = isFixStale(position?.fixAt ?? null, now);
  const speedKmh = isStale ? null : (position?.speedKmh ?? null);
  const battery = position?.battery ?? null;
  const timing = trip && getLiveTiming(trip, position, now);

  const stats: Stat[] = [
    {
      label: 'Last seen',
      value: position ? formatAge(position.fixAt, now) : 'Never',
      color: isStale && driver.shiftStartedAt ? 'warning' : 'text',
    },
    { label: 'Speed', value: speedKmh === null ? NO_VALUE : format.formatSpeed(speedKmh) },
    trip && timing
      ? {
          label: findCurrentStopKind(trip) ? TRIP_STATE_LABELS[trip.state] : 'Arrives',
          value: formatArrival(timing, now, format) ?? NO_VALUE,
          color: PUNCTUALITY_COLORS[timing.punctuality],
        }
      : { label: 'Battery', value: battery === null ? NO_VALUE : `${battery}%` },
  ];
  return <StatGroup stats={stats} />;
}

export function DriverCard({ driver, trip, onClose }: DriverCardProps): ReactElement {
  const maxWidth = MAX_CARD_WIDTH * Math.max(1, useFontScale());
  const callPhone = useCallPhone();
  const { phone } = driver;
  const openProfile = (): void => router.navigate({ pathname: '/drivers', params: { id: driver.id } });

  return (
    <Card variant="floating" role="region" aria-label="Driver card" style={[styles.card, { maxWidth }]}>
      <RowContent
        leading={<Avatar name={driver.name} tone={DRIVER_STATUS_TONES[driver.status]} size={44} />}
        title={driver.name}
        subtitle={formatVehicle(driver)}
        trailing={
          <Row>
            <DriverStatusBadge driver={driver} />
            <IconButton variant="plain" size="small" icon={X} label="Close" onPress={onClose} style={styles.close} />
          </Row>
        }
      />
      {driver.issueReason !== null && <IssueBanner driverId={driver.id} reason={driver.issueReason} />}
      <LiveStats driver={driver} trip={trip} />
      <Row gap="sm">
        {trip ? (
          <Button label={`Open trip ${trip.ref}`} onPress={() => openTripDetail(trip.id)} style={styles.mainAction} />
        ) : (
          <Button
            variant="secondary"
            icon={User}
            label="View profile"
            onPress={openProfile}
            style={styles.mainAction}
          />
        )}
        {phone !== null && <IconButton icon={Phone} label={`Call ${driver.name}`} onPress={() => callPhone(phone)} />}
        {trip && <IconButton icon={User} label="View profile" onPress={openProfile} />}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  close: { marginRight: -spacing.sm },
  mainAction: { flex: 1 },
});
