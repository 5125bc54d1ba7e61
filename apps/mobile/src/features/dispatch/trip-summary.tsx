import type { Trip } from '@fleet/contract/trips';
import { hasGoodsOnBoard } from '@fleet/domain/trip-state';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Banner } from '../../ui/banner';
import { useLayoutSize } from '../../ui/layout-size';
import { Column, Divider } from '../../ui/stack';
import { spacing } from '../../ui/tokens';
import { TripStopRows } from '../trips/trip-stop-rows';

/** The trip's stops and its current driver. A phone omits the stops, which would push the drivers out of its sheet. */
export function TripSummary({ trip }: { trip: Trip }): ReactElement {
  const isCompact = useLayoutSize() === 'compact';
  const hasGoods = hasGoodsOnBoard(trip.state);
  return (
    <Column>
      {!isCompact && <TripStopRows trip={trip} style={styles.section} />}
      {trip.driverName !== null && (
        <Banner
          tone={hasGoods ? 'warning' : 'info'}
          title={`${trip.driverName} has ${hasGoods ? 'the goods' : 'this trip'}`}
          message="Both drivers are told when you reassign the trip."
          style={styles.section}
        />
      )}
      <Divider />
    </Column>
  );
}

const styles = StyleSheet.create({ section: { marginHorizontal: spacing.xl, marginBottom: spacing.lg } });
