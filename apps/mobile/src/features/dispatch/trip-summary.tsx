import type { Trip } from '@fleet/contract/trips';
import { hasGoodsOnBoard } from '@fleet/domain/trip-state';
import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useFormat } from '../../format/use-format';
import { Banner } from '../../ui/banner';
import { Column, Divider } from '../../ui/stack';
import { StatGroup } from '../../ui/stat-group';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/tokens';
import { useIsPanelWide, usePanelLayout } from '../trips/panel-layout';
import { TripStopRows } from '../trips/trip-stop-rows';

function TripFacts({ trip }: { trip: Trip }): ReactElement {
  const { formatMoney } = useFormat();
  const stats = compact([
    trip.feeMinor !== undefined && { label: 'Fee', value: formatMoney(trip.feeMinor) },
    { label: 'Driver pay', value: formatMoney(trip.driverPayMinor) },
  ]);
  return (
    <Column gap="md" style={styles.section}>
      <StatGroup stats={stats} />
      {trip.notes ? (
        <Text variant="secondary" color="textMuted" maxLineCount={3}>
          {trip.notes}
        </Text>
      ) : null}
    </Column>
  );
}

/** The trip's stops and its current driver. A phone omits the stops, which would push the drivers out of its sheet. */
export function TripSummary({ trip }: { trip: Trip }): ReactElement {
  const isSheet = usePanelLayout() === 'sheet';
  const isWide = useIsPanelWide();
  const hasGoods = hasGoodsOnBoard(trip.state);
  return (
    <Column>
      {!isSheet && <TripStopRows trip={trip} style={styles.section} />}
      {trip.driverName !== null && (
        <Banner
          tone={hasGoods ? 'warning' : 'info'}
          title={`${trip.driverName} has ${hasGoods ? 'the goods' : 'this trip'}`}
          message="Both drivers are told when you reassign."
          style={styles.section}
        />
      )}
      {isWide ? <TripFacts trip={trip} /> : <Divider />}
    </Column>
  );
}

const styles = StyleSheet.create({ section: { marginHorizontal: spacing.xl, marginBottom: spacing.lg } });
