import type { Driver } from '@fleet/contract/drivers';
import type { Trip } from '@fleet/contract/trips';
import type { Coordinates } from '@fleet/domain/geo';
import { SECOND_MS } from '@fleet/domain/time';
import { getStopCoordinates } from '@fleet/domain/trip-stops';
import { usePositionSnapshot } from '../../realtime/position-hooks';
import type { MapScene } from '../map/map-scene';
import { useHomeLocation } from '../map/use-home-location';
import { usePanelLayout } from '../trips/panel-layout';
import { listTripStops } from '../trips/trip-scene';

const POSITION_INTERVAL_MS = 5 * SECOND_MS;
const FLEET_MAX_ZOOM = 14;
const CITY_ZOOM = 11.5;

export interface DriverSelection {
  driverId: string;
  source: 'pin' | 'search';
}

type FleetCamera = Pick<MapScene, 'cameraKey' | 'cameraPoints' | 'cameraMaxZoom'>;

/** Frames the first subject that has a position, or else the organisation's city. */
export function useFleetCamera(
  drivers: Driver[],
  trips: Trip[],
  selection: DriverSelection | undefined,
): FleetCamera | undefined {
  const positions = usePositionSnapshot(POSITION_INTERVAL_MS);
  const hasFullHeightMap = usePanelLayout() === 'side';
  const listPositions = (group: Driver[]): Coordinates[] => group.flatMap(({ id }) => positions.get(id) ?? []);
  const selectedStops = trips.filter(({ driverId }) => driverId === selection?.driverId).flatMap(listTripStops);
  const selectedPoints = [
    ...listPositions(drivers.filter(({ id }) => id === selection?.driverId)),
    ...selectedStops.map(({ coordinates }) => coordinates),
  ];
  const subject = [
    // Unlike a tapped pin, a driver from the search can be outside the viewport.
    { key: `driver ${selection?.driverId}`, points: selection?.source === 'search' ? selectedPoints : [] },
    // Before all drivers, because one who ended a shift far away would zoom the map out for everyone.
    { key: 'drivers on shift', points: listPositions(drivers.filter(({ shiftStartedAt }) => shiftStartedAt !== null)) },
    { key: 'all drivers', points: listPositions(drivers) },
    { key: 'pickups', points: trips.map((trip) => getStopCoordinates(trip, 'pickup')) },
  ].find(({ points }) => points.length > 0);
  const homeLocation = useHomeLocation({ isEnabled: !subject });

  if (!subject) return homeLocation && { cameraKey: 'city', cameraPoints: [homeLocation], cameraMaxZoom: CITY_ZOOM };
  // Above a sheet, the driver's card leaves room for the trip but not for the whole fleet.
  const cameraPoints = selectedStops.length > 0 && !hasFullHeightMap ? selectedPoints : subject.points;
  return { cameraKey: subject.key, cameraPoints, cameraMaxZoom: FLEET_MAX_ZOOM };
}
