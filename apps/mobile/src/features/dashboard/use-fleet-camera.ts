import type { Driver } from '@fleet/contract/drivers';
import type { Trip } from '@fleet/contract/trips';
import type { Coordinates } from '@fleet/domain/geo';
import { SECOND_MS } from '@fleet/domain/time';
import { getStopCoordinates } from '@fleet/domain/trip-stops';
import { usePositionSnapshot } from '../../realtime/position-hooks';
import type { MapScene } from '../map/map-scene';
import { useHomeLocation } from '../map/use-home-location';

const POSITION_INTERVAL_MS = 5 * SECOND_MS;
const FLEET_MAX_ZOOM = 14;
const CITY_ZOOM = 11.5;

type FleetCamera = Pick<MapScene, 'cameraKey' | 'cameraPoints' | 'cameraMaxZoom'>;

/** Frames the first subject that has a position, or else the organisation's city. */
export function useFleetCamera(
  drivers: Driver[],
  trips: Trip[],
  framedDriverId: string | undefined,
): FleetCamera | undefined {
  const positions = usePositionSnapshot(POSITION_INTERVAL_MS);
  const listPositions = (group: Driver[]): Coordinates[] => group.flatMap(({ id }) => positions.get(id) ?? []);
  const subject = [
    { key: `driver ${framedDriverId}`, points: listPositions(drivers.filter(({ id }) => id === framedDriverId)) },
    // Before all drivers, because one who ended a shift far away would zoom the map out for everyone.
    { key: 'drivers on shift', points: listPositions(drivers.filter(({ shiftStartedAt }) => shiftStartedAt !== null)) },
    { key: 'all drivers', points: listPositions(drivers) },
    { key: 'pickups', points: trips.map((trip) => getStopCoordinates(trip, 'pickup')) },
  ].find(({ points }) => points.length > 0);
  const homeLocation = useHomeLocation({ isEnabled: !subject });

  if (subject) return { cameraKey: subject.key, cameraPoints: subject.points, cameraMaxZoom: FLEET_MAX_ZOOM };
  return homeLocation && { cameraKey: 'city', cameraPoints: [homeLocation], cameraMaxZoom: CITY_ZOOM };
}
