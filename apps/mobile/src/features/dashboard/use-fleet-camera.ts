import { SECOND_MS } from '@fleet/domain/time';
import { usePositionSnapshot } from '../../realtime/position-hooks';
import type { MapScene } from '../map/map-scene';
import { useHomeLocation } from '../map/use-home-location';
import { usePanelLayout } from '../trips/panel-layout';
import { useCurrentTripsQuery } from '../trips/trip-hooks';
import { findFleetCamera, type DriverSelection } from './fleet-camera';
import { useFleetDrivers } from './use-fleet-drivers';

const POSITION_INTERVAL_MS = 5 * SECOND_MS;
const FLEET_MAX_ZOOM = 14;
const CITY_ZOOM = 11.5;

/** A scene without content that frames the fleet, or else the organisation's city. */
export function useFleetCamera(selection?: DriverSelection): MapScene {
  const drivers = useFleetDrivers();
  const trips = useCurrentTripsQuery().data ?? [];
  const positions = usePositionSnapshot(POSITION_INTERVAL_MS);
  const hasFullHeightMap = usePanelLayout() === 'side';
  const camera = findFleetCamera({ drivers: drivers ?? [], trips, positions }, { selection, hasFullHeightMap });
  const homeLocation = useHomeLocation({ isEnabled: !camera });

  if (camera) return { ...camera, cameraMaxZoom: FLEET_MAX_ZOOM };
  if (homeLocation) return { cameraKey: 'city', cameraPoints: [homeLocation], cameraMaxZoom: CITY_ZOOM };
  return { cameraKey: 'world', isPending: !drivers };
}
