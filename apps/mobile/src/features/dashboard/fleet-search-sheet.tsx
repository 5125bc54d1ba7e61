import type { Driver } from '@fleet/contract/drivers';
import type { Trip } from '@fleet/contract/trips';
import { FlashList } from '@shopify/flash-list';
import { sortBy } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { formatCount, joinDetails, matchesSearch } from '../../format/text';
import { Avatar } from '../../ui/avatar';
import { NoResultsState } from '../../ui/empty-state';
import { IconTile } from '../../ui/icon';
import { ListRow } from '../../ui/list-row';
import { Sheet } from '../../ui/sheet';
import { SearchField } from '../../ui/text-field';
import { spacing } from '../../ui/tokens';
import { DRIVER_STATUS_ORDER, DRIVER_STATUS_TONES, formatVehicle } from '../drivers/driver-labels';
import { DriverStatusBadge } from '../drivers/driver-status-badge';
import { openTripDetail } from '../trips/panel-navigation';
import { STOP_ICONS } from '../trips/trip-labels';
import { TripStateBadge } from '../trips/trip-state-badge';

/** Every driver and open trip, or only the drivers of one cluster. */
export type SearchScope = { kind: 'fleet' } | { kind: 'cluster'; driverIds: string[] };

interface FleetSearchSheetProps {
  scope: SearchScope;
  drivers: Driver[];
  /** Listed only once there is a query. */
  trips: Trip[];
  onDriverPress: (driverId: string) => void;
  onClose: () => void;
}

function isTrip(match: Driver | Trip): match is Trip {
  return 'ref' in match;
}

function listMatches(query: string, drivers: Driver[], trips: Trip[]): (Driver | Trip)[] {
  const matchingDrivers = drivers.filter(({ name, vehiclePlate }) => matchesSearch(query, [name, vehiclePlate]));
  const matchingTrips = (query.trim() === '' ? [] : trips).filter((trip) =>
    matchesSearch(query, [trip.ref, trip.customerName, trip.pickupAddress, trip.dropoffAddress]),
  );
  return [
    ...sortBy(matchingDrivers, [(driver) => DRIVER_STATUS_ORDER.indexOf(driver.status), 'name']),
    ...sortBy(matchingTrips, ['ref']),
  ];
}

export function FleetSearchSheet({
  scope,
  drivers,
  trips,
  onDriverPress,
  onClose,
}: FleetSearchSheetProps): ReactElement {
  const [query, setQuery] = useState('');
  const clusterDrivers = scope.kind === 'cluster' && drivers.filter(({ id }) => scope.driverIds.includes(id));
  const title = clusterDrivers ? `${formatCount(clusterDrivers.length, 'driver')} here` : 'Search';
  const matches = clusterDrivers ? listMatches(query, clusterDrivers, []) : listMatches(query, drivers, trips);

  function openMatch(match: Driver | Trip): void {
    onClose();
    if (isTrip(match)) openTripDetail(match.id);
    else onDriverPress(match.id);
  }

  function renderItem({ item }: { item: Driver | Trip }): ReactElement {
    if (isTrip(item)) {
      return (
        <ListRow
          leading={<IconTile icon={STOP_ICONS.pickup} />}
          title={item.customerName}
          subtitle={joinDetails(item.ref, item.dropoffAddress)}
          trailing={<TripStateBadge state={item.state} />}
          onPress={() => openMatch(item)}
        />
      );
    }
    return (
      <ListRow
        leading={<Avatar name={item.name} tone={DRIVER_STATUS_TONES[item.status]} />}
        title={item.name}
        subtitle={formatVehicle(item)}
        trailing={<DriverStatusBadge driver={item} />}
        onPress={() => openMatch(item)}
      />
    );
  }

  return (
    <Sheet title={title} layout="list" onClose={onClose}>
      <SearchField
        label="Driver, plate, trip or address"
        autoFocus={scope.kind === 'fleet'}
        value={query}
        onChangeText={setQuery}
        style={styles.field}
      />
      {matches.length === 0 && query !== '' ? (
        <NoResultsState message="This searches drivers and open trips." onClear={() => setQuery('')} />
      ) : (
        <FlashList
          data={matches}
          renderItem={renderItem}
          keyExtractor={(item) => item.id}
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={{ disabled: true }}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ field: { marginHorizontal: spacing.xl, marginBottom: spacing.sm } });
