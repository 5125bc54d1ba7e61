import type { Trip } from '@fleet/contract/trips';
import { getDistanceM } from '@fleet/domain/geo';
import { getElapsedMs, MINUTE_MS } from '@fleet/domain/time';
import { getStopCoordinates } from '@fleet/domain/trip-stops';
import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { formatMinutes } from '../../format/durations';
import { useFormat } from '../../format/use-format';
import { StatGroup } from '../../ui/stat-group';
import { spacing } from '../../ui/tokens';
import { useTripPathQuery } from '../trips/trip-hooks';

const FLOATING_STAT_WIDTH = 105;

export function TripStats({ trip, isFloating = false }: { trip: Trip; isFloating?: boolean }): ReactElement {
  const { formatDistance, formatMoney } = useFormat();
  const drivenKm = useTripPathQuery(trip.id).data?.distanceKm;
  const { pickedUpAt, deliveredAt, endedAt, feeMinor } = trip;
  const straightDistanceM = getDistanceM(getStopCoordinates(trip, 'pickup'), getStopCoordinates(trip, 'dropoff'));

  const stats = compact([
    drivenKm
      ? { label: endedAt ? 'Driven' : 'Driven so far', value: formatDistance(drivenKm * 1000) }
      : { label: 'Straight line', value: formatDistance(straightDistanceM) },
    pickedUpAt &&
      deliveredAt && {
        label: 'Delivery time',
        value: formatMinutes(getElapsedMs(pickedUpAt, deliveredAt) / MINUTE_MS),
      },
    feeMinor !== undefined && { label: 'Fee', value: formatMoney(feeMinor) },
    { label: 'Driver pay', value: formatMoney(trip.driverPayMinor) },
  ]);
  if (!isFloating) return <StatGroup stats={stats} style={styles.inline} />;
  return (
    <StatGroup
      stats={stats}
      variant="floating"
      style={[styles.floating, { minWidth: stats.length * FLOATING_STAT_WIDTH }]}
    />
  );
}

const styles = StyleSheet.create({
  inline: { marginBottom: spacing.sm, paddingHorizontal: spacing.md },
  floating: { maxWidth: '100%' },
});
