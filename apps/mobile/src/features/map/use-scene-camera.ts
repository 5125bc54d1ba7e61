import type { Coordinates } from '@fleet/domain/geo';
import { useEffect, useEffectEvent, useRef, type RefObject } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { NO_PADDING, type MapPadding, type MapViewport } from '../../platform/map';
import { getCoordinatesAtOffset, getWorldSize, projectCoordinates } from '../../platform/map-projection';
import { usePositionStore } from '../../realtime/position-hooks';
import type { PositionStore } from '../../realtime/position-store';
import type { MapSurfaceHandle } from '../map-surface/map-surface';
import type { MapScene } from './map-scene';

const CLUSTER_MAX_ZOOM = 18;
const SELECTED_PIN_MARGIN = 40;

interface SceneCameraOptions {
  viewport: MapViewport | undefined;
  /** The edges that a fit keeps free. */
  fitPadding: MapPadding;
  /** A change fits the scene again. */
  coveredHeight: number;
}

interface SceneCamera {
  fitScene: () => void;
  zoomTo: (points: Coordinates[]) => void;
  handleGestureStart: () => void;
  handleCameraIdle: () => void;
}

function listScenePoints(scene: MapScene, positionStore: PositionStore): Coordinates[] {
  if (scene.cameraPoints) return scene.cameraPoints;
  const { stops = [], pins = [], lines = [], drivers = [] } = scene;
  return [
    ...[...stops, ...pins].map(({ coordinates }) => coordinates),
    ...lines.flatMap(({ points }) => points),
    ...drivers.flatMap(({ driverId }) => positionStore.findPosition(driverId) ?? []),
  ];
}

function getHeightAboveBottomEdge(point: Coordinates, { bounds, zoom }: MapViewport): number {
  const bottomEdge = projectCoordinates({ lat: bounds.south, lng: point.lng });
  return (bottomEdge.y - projectCoordinates(point).y) * getWorldSize(zoom);
}

/**
 * Fits the scene when its `cameraKey`, its number of points or the covered area changes. The camera never moves
 * during a gesture, and after one it stays where the user left it until the next `cameraKey`.
 */
export function useSceneCamera(
  surfaceRef: RefObject<MapSurfaceHandle | null>,
  scene: MapScene,
  { viewport, fitPadding, coveredHeight }: SceneCameraOptions,
): SceneCamera {
  const positionStore = usePositionStore();
  const isMotionReduced = useReducedMotion();
  const stateRef = useRef({
    cameraKey: scene.cameraKey,
    hasFitted: false,
    isGestureActive: false,
    isMovedByUser: false,
  });
  const pointCount = listScenePoints(scene, positionStore).length;

  function fitPoints(points: Coordinates[], maxZoom: number | undefined): void {
    const isAnimated = stateRef.current.hasFitted && !isMotionReduced;
    surfaceRef.current?.fitCoordinates(points, { isAnimated, maxZoom, padding: fitPadding });
    stateRef.current.hasFitted = true;
  }

  function fitScene(): void {
    stateRef.current.isMovedByUser = false;
    fitPoints(listScenePoints(scene, positionStore), scene.cameraMaxZoom);
  }

  const fitUnlessMovedByUser = useEffectEvent(() => {
    if (!stateRef.current.isMovedByUser) fitScene();
  });

  useEffect(() => {
    // Effects also run when a hidden tab is shown again, which must not undo the user's pan.
    if (stateRef.current.cameraKey === scene.cameraKey) return;
    stateRef.current.cameraKey = scene.cameraKey;
    stateRef.current.isMovedByUser = stateRef.current.isGestureActive;
  }, [scene.cameraKey]);

  useEffect(() => {
    if (pointCount > 0) fitUnlessMovedByUser();
  }, [scene.cameraKey, pointCount, coveredHeight]);

  // The card that opens for a selected driver must not cover that driver's pin.
  const selectedDriverId = scene.bottomOverlay
    ? scene.drivers?.find(({ isSelected }) => isSelected)?.driverId
    : undefined;
  const revealDriver = useEffectEvent((driverId: string) => {
    const position = positionStore.findPosition(driverId);
    if (!position || !viewport || stateRef.current.isGestureActive) return;
    const overlap = fitPadding.bottom + SELECTED_PIN_MARGIN - getHeightAboveBottomEdge(position, viewport);
    if (overlap <= 0) return;
    if (!stateRef.current.isMovedByUser) return fitScene();
    const center = getCoordinatesAtOffset(viewport, 0, overlap);
    surfaceRef.current?.centerOn(center, { isAnimated: !isMotionReduced, padding: NO_PADDING });
  });

  useEffect(() => {
    if (selectedDriverId) revealDriver(selectedDriverId);
  }, [selectedDriverId, fitPadding.bottom]);

  return {
    fitScene,
    zoomTo: (points) => {
      stateRef.current.isMovedByUser = true;
      fitPoints(points, CLUSTER_MAX_ZOOM);
    },
    handleGestureStart: () => {
      stateRef.current.isGestureActive = true;
      stateRef.current.isMovedByUser = true;
    },
    handleCameraIdle: () => {
      stateRef.current.isGestureActive = false;
    },
  };
}
