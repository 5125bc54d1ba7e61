import type { Driver } from '@fleet/contract/drivers';
import type { Trip } from '@fleet/contract/trips';
import type { DriverStatus } from '@fleet/domain/driver-status';
import type { Coordinates } from '@fleet/domain/geo';
import { SECOND_MS } from '@fleet/domain/time';
import { getStopCoordinates } from '@fleet/domain/trip-stops';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatCount } from '../../format/text';
import { usePositionSnapshot } from '../../realtime/position-hooks';
import type { PositionsByDriverId } from '../../realtime/position-store';
import { IconButton } from '../../ui/button';
import { spacing } from '../../ui/tokens';
import { useDriversQuery } from '../drivers/driver-hooks';
import { useHomeLocation } from '../map/use-home-location';
import { useMapScene } from '../map/use-map-scene';
import { openTripDetail } from '../trips/panel-navigation';
import { useCurrentTripsQuery, useTripPathQuery } from '../trips/trip-hooks';
import { listTripLines, listTripStops } from '../trips/trip-scene';
import { DriverCard } from './driver-card';
import { FleetNotice } from './fleet-notice';
import { FleetSearchSheet } from './fleet-search-sheet';
import { StatusFilterBar } from './status-filter-bar';

const CAMERA_POSITION_INTERVAL_MS = 5 * SECOND_MS;
const FLEET_MAX_ZOOM = 14;
const CITY_ZOOM = 11.5;

interface FleetSceneProps {
  selectedDriverId: string | undefined;
  onSelectDriver: (driverId: string | undefined) => void;
}

type CameraTarget = [subject: string, points: Coordinates[]];

/** Drivers on shift have priority, because one who ended a shift far away would zoom the map out for everyone. */
function getCameraTarget(drivers: Driver[], trips: Trip[], positions: PositionsByDriverId): CameraTarget {
  const listPositions = (group: Driver[]): Coordinates[] => group.flatMap(({ id }) => positions.get(id) ?? []);
  const targets: CameraTarget[] = [
    ['drivers on shift', listPositions(drivers.filter(({ shiftStartedAt }) => shiftStartedAt !== null))],
    ['all drivers', listPositions(drivers)],
    ['pickups', trips.map((trip) => getStopCoordinates(trip, 'pickup'))],
  ];
  return targets.find(([, points]) => points.length > 0) ?? ['nothing', []];
}

/** Puts the whole fleet on the Dashboard's map, and renders the search sheet while it is open. */
export function FleetScene({ selectedDriverId, onSelectDriver }: FleetSceneProps): ReactElement | null {
  const driversQuery = useDriversQuery();
  const trips = useCurrentTripsQuery().data ?? [];
  const positions = usePositionSnapshot(CAMERA_POSITION_INTERVAL_MS);
  const [statuses, setStatuses] = useState<DriverStatus[]>([]);
  const [search, setSearch] = useState<{ driverIds?: string[] }>();
  // Unlike a tapped pin, a driver who was chosen from a list can be anywhere, so the camera goes there.
  const [searchedDriverId, setSearchedDriverId] = useState<string>();

  const drivers = driversQuery.data?.filter(({ active, isInvitationPending }) => active && !isInvitationPending) ?? [];
  const shownDrivers = drivers.filter(({ status }) => statuses.length === 0 || statuses.includes(status));
  const selectedDriver = drivers.find(({ id }) => id === selectedDriverId);
  const selectedTrip = trips.find(({ driverId }) => driverId === selectedDriver?.id);
  const pathQuery = useTripPathQuery(selectedTrip?.id, { isLive: true });
  const isFollowingSearch = selectedDriver !== undefined && selectedDriver.id === searchedDriverId;
  const [fleetSubject, fleetPoints] = getCameraTarget(isFollowingSearch ? [selectedDriver] : drivers, trips, positions);
  const homeLocation = useHomeLocation({ isEnabled: fleetPoints.length === 0 });
  const isHomeShown = homeLocation !== undefined && fleetPoints.length === 0;

  const cameraSubject = isHomeShown ? 'home' : fleetSubject;

  function clearSelection(): void {
    setSearchedDriverId(undefined);
    onSelectDriver(undefined);
  }

  useMapScene({
    cameraKey: isFollowingSearch ? selectedDriver.id : cameraSubject,
    cameraPoints: isHomeShown ? [homeLocation] : fleetPoints,
    cameraMaxZoom: isHomeShown ? CITY_ZOOM : FLEET_MAX_ZOOM,
    isPending: cameraSubject === 'nothing' && !driversQuery.data,
    fleet: {
      driverIds: shownDrivers.map(({ id }) => id),
      onDriverPress: onSelectDriver,
      onStackPress: (driverIds) => setSearch({ driverIds }),
    },
    drivers: selectedDriver && [{ driverId: selectedDriver.id, isSelected: true }],
    stops: selectedTrip && listTripStops(selectedTrip),
    lines: selectedTrip && listTripLines(selectedTrip, pathQuery.data?.points),
    onPress: clearSelection,
    isPanelCollapsed: selectedDriver !== undefined,
    topOverlay:
      drivers.length === 0 ? (
        <FleetNotice />
      ) : (
        <View style={styles.topRow}>
          <StatusFilterBar drivers={drivers} selectedStatuses={statuses} onChange={setStatuses} />
          <IconButton variant="floating" icon={Search} label="Search" onPress={() => setSearch({})} />
        </View>
      ),
    bottomOverlay: selectedDriver && (
      <DriverCard driver={selectedDriver} trip={selectedTrip} onClose={clearSelection} />
    ),
  });

  if (!search) return null;
  const { driverIds } = search;
  return (
    <FleetSearchSheet
      title={driverIds ? `${formatCount(driverIds.length, 'driver')} here` : 'Search'}
      drivers={driverIds ? drivers.filter(({ id }) => driverIds.includes(id)) : drivers}
      trips={driverIds ? [] : trips}
      onDriverPress={(driverId) => {
        setSearch(undefined);
        setSearchedDriverId(driverId);
        onSelectDriver(driverId);
      }}
      onTripPress={(tripId) => {
        setSearch(undefined);
        openTripDetail(tripId);
      }}
      onClose={() => setSearch(undefined)}
    />
  );
}

const styles = StyleSheet.create({
  topRow: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
});
