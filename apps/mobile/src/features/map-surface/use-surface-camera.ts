import { useRef, useState, type RefObject } from 'react';
import { useWindowDimensions, type LayoutChangeEvent } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import type { MapCamera, MapProvider, MapViewHandle, MapViewport } from '../../platform/map';
import { getCameraBounds, type MapSize } from '../../platform/map-projection';

/** An animation that starts further out would load the tiles of every zoom level on its way. */
const MIN_ANIMATED_ZOOM = 5;

type CameraRequest = (size: MapSize) => MapCamera;

interface SurfaceCameraOptions {
  /** The provider whose view is mounted. A new one is not ready until `handleReady`. */
  provider: MapProvider;
  initialCamera: MapCamera;
  onViewportChange: ((viewport: MapViewport) => void) | undefined;
}

interface SurfaceCamera {
  /** The camera when it was last idle. */
  camera: MapCamera;
  getSize: () => MapSize;
  requestCamera: (request: CameraRequest) => void;
  cancelRequest: () => void;
  handleReady: () => void;
  handleLayout: (event: LayoutChangeEvent) => void;
  handleCameraChange: (camera: MapCamera) => void;
}

/**
 * Keeps the last camera request, and applies it again when a view becomes ready or is resized.
 * Those three events arrive in any order, also within one commit, so their values are refs instead of state.
 */
export function useSurfaceCamera(
  viewRef: RefObject<MapViewHandle | null>,
  { provider, initialCamera, onViewportChange }: SurfaceCameraOptions,
): SurfaceCamera {
  const isMotionReduced = useReducedMotion();
  const [camera, setCamera] = useState(initialCamera);
  const requestRef = useRef<CameraRequest>(undefined);
  const readyProviderRef = useRef<MapProvider>(undefined);
  const sizeRef = useRef<MapSize>(useWindowDimensions());

  function handleCameraChange(nextCamera: MapCamera): void {
    setCamera(nextCamera);
    onViewportChange?.({ ...nextCamera, bounds: getCameraBounds(nextCamera, sizeRef.current) });
  }

  function syncView(): void {
    if (readyProviderRef.current !== provider) return;
    const requestedCamera = requestRef.current?.(sizeRef.current);
    handleCameraChange(requestedCamera ?? camera);
    if (requestedCamera) viewRef.current?.setCamera(requestedCamera, { isAnimated: false });
  }

  return {
    camera,
    getSize: () => sizeRef.current,
    requestCamera(request) {
      requestRef.current = request;
      if (readyProviderRef.current !== provider) return;
      const isAnimated = !isMotionReduced && camera.zoom >= MIN_ANIMATED_ZOOM;
      viewRef.current?.setCamera(request(sizeRef.current), { isAnimated });
    },
    cancelRequest() {
      requestRef.current = undefined;
    },
    handleReady() {
      readyProviderRef.current = provider;
      syncView();
    },
    handleLayout({ nativeEvent: { layout } }) {
      if (layout.width === 0 || layout.height === 0) return;
      sizeRef.current = layout;
      syncView();
    },
    handleCameraChange,
  };
}
