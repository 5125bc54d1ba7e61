import type { PlannedAssignment } from '@fleet/contract/dispatch-plans';
import { getEtaMinutes } from '@fleet/domain/geo';
import { uniqBy } from 'es-toolkit';
import { formatMinutes } from '../../format/durations';
import type { MapScene, SceneStop } from '../map/map-scene';

/** Each trip mounts up to two markers, and the map allows 300. */
const MAX_DRAWN_TRIP_COUNT = 100;
/** More labels than this would cover each other. */
const MAX_LABEL_COUNT = 12;

/** Trips that share a pickup share its marker. */
export function getPickupScene(trips: { pickupLat: number; pickupLng: number }[]): MapScene {
  const stops = trips.slice(0, MAX_DRAWN_TRIP_COUNT).map(({ pickupLat: lat, pickupLng: lng }): SceneStop => ({
    id: `${lat} ${lng}`,
    kind: 'pickup',
    coordinates: { lat, lng },
  }));
  return { cameraKey: 'dispatch-all', stops: uniqBy(stops, ({ id }) => id) };
}

export function getPlanScene(assignments: PlannedAssignment[]): MapScene {
  const pairs = assignments.slice(0, MAX_DRAWN_TRIP_COUNT);
  return {
    ...getPickupScene(pairs),
    lines: pairs.map(({ tripId, driverId, pickupLat, pickupLng }) => ({
      id: tripId,
      kind: 'estimate',
      color: 'success',
      points: [{ lat: pickupLat, lng: pickupLng }],
      driverId,
    })),
    drivers: pairs.map(({ driverId, distanceKm }) => ({
      driverId,
      label: pairs.length <= MAX_LABEL_COUNT ? formatMinutes(getEtaMinutes(distanceKm * 1000)) : undefined,
    })),
  };
}
