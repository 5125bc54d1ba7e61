import type { TripDetail } from '@fleet/contract/trips';
import { getStopCoordinates } from '@fleet/domain/trip-stops';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../ui/card';
import type { MapScene } from '../map/map-scene';
import { SceneMap } from '../map/scene-map';

const MAP_MAX_ZOOM = 16;

/** The drop-off and, when that is elsewhere, the position at which the proof was taken. */
function getProofScene(trip: TripDetail): MapScene {
  const dropoff = getStopCoordinates(trip, 'dropoff');
  const { lat = null, lng = null } = trip.proofs.find(({ flags }) => flags.includes('far_from_dropoff')) ?? {};
  const scene: MapScene = {
    cameraKey: trip.id,
    cameraMaxZoom: MAP_MAX_ZOOM,
    stops: [{ id: 'dropoff', kind: 'dropoff', coordinates: dropoff, label: 'Drop-off' }],
  };
  if (lat === null || lng === null) return scene;
  const coordinates = { lat, lng };
  return {
    ...scene,
    pins: [
      {
        id: 'proof',
        name: trip.driverName ?? '',
        status: 'issue',
        label: 'Taken here',
        coordinates,
        isAnimated: false,
      },
    ],
    lines: [{ id: 'offset', kind: 'estimate', points: [coordinates, dropoff] }],
  };
}

export function ProofMap({ trip }: { trip: TripDetail }): ReactElement {
  return (
    <Card isFlush style={styles.map}>
      <SceneMap scene={getProofScene(trip)} hasControls={false} />
    </Card>
  );
}

const styles = StyleSheet.create({ map: { flexGrow: 1, overflow: 'hidden' } });
