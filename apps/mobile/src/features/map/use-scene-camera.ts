import type { DriverPosition } from '@fleet/contract/realtime';
import type { Coordinates } from '@fleet/domain/geo';
import { useEffect, useEffectEvent, useState, type RefObject } from 'react';
import type { MapPadding } from '../../platform/map';
import type { MapSurfaceHandle } from '../map-surface/map-surface';

const CLUSTER_MAX_ZOOM = 18;

/** `automatic` follows the scene. `gesture` lasts while the user moves the map, and `manual` from then on. */
type CameraMode = 'automatic' | 'gesture' | 'manual';

interface CameraTarget {
  /** A new value fits the points again, even in `manual` mode. */
  key: string;
  points: Coordinates[];
  maxZoom: number | undefined;
  /** The edges that a fit keeps free. */
  padding: MapPadding;
  /** The height that is hidden across the map's whole width. */
  coveredHeight: number;
  /** Stays above `padding.bottom`, so that the card of a selected driver does not cover the pin. */
  selectedPosition: DriverPosition | undefined;
}

interface SceneCamera {
  fitScene: () => void;
  zoomTo: (points: Coordinates[]) => void;
  handleGestureStart: () => void;
  handleCameraIdle: () => void;
}

/**
 * Fits the target when its key, its number of points or the covered height changes. The camera never moves during a
 * gesture, and after one it stays where the user left it until the next key.
 */
export function useSceneCamera(surfaceRef: RefObject<MapSurfaceHandle | null>, target: CameraTarget): SceneCamera {
  const { key, points, maxZoom, padding, coveredHeight, selectedPosition } = target;
  const [mode, setMode] = useState<CameraMode>('automatic');
  const [previousKey, setPreviousKey] = useState(key);
  if (key !== previousKey) {
    setPreviousKey(key);
    if (mode === 'manual') setMode('automatic');
  }

  function fitTarget(): void {
    surfaceRef.current?.fitCoordinates(points, { maxZoom, padding });
  }

  const followTarget = useEffectEvent(() => {
    if (mode === 'automatic') fitTarget();
  });
  useEffect(() => followTarget(), [key, points.length, coveredHeight]);

  const revealSelection = useEffectEvent(() => {
    const surface = surfaceRef.current;
    if (!surface || !selectedPosition) return;
    const overlap = surface.getBottomOverlap(selectedPosition, padding.bottom);
    if (overlap > 0 && mode === 'automatic') fitTarget();
    if (overlap > 0 && mode === 'manual') surface.panDown(overlap);
  });
  useEffect(() => revealSelection(), [selectedPosition?.driverId, padding.bottom]);

  return {
    fitScene: () => {
      setMode('automatic');
      fitTarget();
    },
    zoomTo: (clusterPoints) => {
      setMode('manual');
      surfaceRef.current?.fitCoordinates(clusterPoints, { maxZoom: CLUSTER_MAX_ZOOM, padding });
    },
    handleGestureStart: () => setMode('gesture'),
    handleCameraIdle: () => setMode((current) => (current === 'gesture' ? 'manual' : current)),
  };
}
