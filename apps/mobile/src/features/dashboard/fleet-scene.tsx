import type { DriverStatus } from '@fleet/domain/driver-status';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from '../../ui/button';
import { Row } from '../../ui/stack';
import { useMapScene } from '../map/use-map-scene';
import { useCurrentTripsQuery, useTripPathQuery } from '../trips/trip-hooks';
import { findCurrentStopKind, listTripLines, listTripStops } from '../trips/trip-scene';
import { DriverCard } from './driver-card';
import type { DriverSelection } from './fleet-camera';
import { FleetNotice } from './fleet-notice';
import { FleetSearchSheet, type SearchScope } from './fleet-search-sheet';
import { StatusFilterBar } from './status-filter-bar';
import { useFleetCamera } from './use-fleet-camera';
import { useFleetDrivers } from './use-fleet-drivers';

interface FleetSceneProps {
  selection: DriverSelection | undefined;
  onSelectionChange: (selection: DriverSelection | undefined) => void;
}

/** Puts the whole fleet on the Dashboard's map, and renders the search sheet while it is open. */
export function FleetScene({ selection, onSelectionChange }: FleetSceneProps): ReactElement | null {
  const drivers = useFleetDrivers() ?? [];
  const trips = useCurrentTripsQuery().data ?? [];
  const [statuses, setStatuses] = useState<DriverStatus[]>([]);
  const [searchScope, setSearchScope] = useState<SearchScope>();

  const shownDrivers = drivers.filter(({ status }) => statuses.length === 0 || statuses.includes(status));
  const selectedDriver = drivers.find(({ id }) => id === selection?.driverId);
  const selectedTrip = trips.find(({ driverId }) => driverId === selectedDriver?.id);
  const pathQuery = useTripPathQuery(selectedTrip?.id, { isLive: true });
  const camera = useFleetCamera(selection);
  const clearSelection = (): void => onSelectionChange(undefined);

  const toolbar = (
    <Row align="flex-start" justify="space-between" gap="sm" style={styles.toolbar}>
      <StatusFilterBar drivers={drivers} selectedStatuses={statuses} onChange={setStatuses} />
      <IconButton variant="floating" icon={Search} label="Search" onPress={() => setSearchScope({ kind: 'fleet' })} />
    </Row>
  );

  useMapScene({
    ...camera,
    fleet: {
      driverIds: shownDrivers.map(({ id }) => id),
      onDriverPress: (driverId) => onSelectionChange({ driverId, source: 'pin' }),
      onStackPress: (driverIds) => setSearchScope({ kind: 'cluster', driverIds }),
    },
    drivers: selectedDriver && [
      { driverId: selectedDriver.id, isSelected: true, stopKind: selectedTrip && findCurrentStopKind(selectedTrip) },
    ],
    stops: selectedTrip && listTripStops(selectedTrip),
    lines: selectedTrip && listTripLines(selectedTrip, pathQuery.data?.points),
    onPress: clearSelection,
    isPanelCollapsed: selectedDriver !== undefined,
    topOverlay: drivers.length === 0 ? <FleetNotice /> : toolbar,
    bottomOverlay: selectedDriver && (
      <DriverCard driver={selectedDriver} trip={selectedTrip} onClose={clearSelection} />
    ),
  });

  if (!searchScope) return null;
  return (
    <FleetSearchSheet
      scope={searchScope}
      drivers={drivers}
      trips={trips}
      onDriverPress={(driverId) => onSelectionChange({ driverId, source: 'search' })}
      onClose={() => setSearchScope(undefined)}
    />
  );
}

const styles = StyleSheet.create({ toolbar: { alignSelf: 'stretch', pointerEvents: 'box-none' } });
