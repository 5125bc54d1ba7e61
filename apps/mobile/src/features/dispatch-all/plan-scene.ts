import type { PlannedAssignment } from '@fleet/contract/dispatch-plans';
import { getEtaMinutes } from '@fleet/domain/geo';
import { uniqBy } from 'es-toolkit';
import { formatMinutes } from '../../format/durations';
import type { MapScene, SceneStop } from '../map/map-scene';

/** Each pair mounts two markers, and the map allows 300. */
const MAX_DRAWN_PAIR_COUNT = 100;
/** More labels than this would cover each other. */
const MAX_LABELLED_PAIR_COUNT = 12;

export function getPlanScene(assignments: PlannedAssignment[]): MapScene {
  const pairs = assignments.slice(0, MAX_DRAWN_PAIR_COUNT).map((assignment) => ({
    ...assignment,
    pickup: { lat: assignment.pickupLat, lng: assignment.pickupLng },
  }));
  const stops = pairs.map(({ tripId, pickup }): SceneStop => ({ id: tripId, kind: 'pickup', coordinates: pickup }));
  const hasLabels = pairs.length <= MAX_LABELLED_PAIR_COUNT;

  return {
    cameraKey: 'dispatch-all',
    stops: uniqBy(stops, ({ coordinates }) => `${coordinates.lat} ${coordinates.lng}`),
    lines: pairs.map(({ tripId, driverId, pickup }) => ({
      id: tripId,
      kind: 'estimate',
      color: 'success',
      points: [pickup],
      driverId,
    })),
    drivers: pairs.map(({ driverId, distanceKm }) => ({
      driverId,
      label: hasLabels ? formatMinutes(getEtaMinutes(distanceKm * 1000)) : undefined,
    })),
  };
}
