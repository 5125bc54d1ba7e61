import type { Coordinates } from '@fleet/domain/geo';
import {
  createContext,
  use,
  useImperativeHandle,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import { StyleSheet, useWindowDimensions, View, type LayoutChangeEvent } from 'react-native';
import {
  NO_PADDING,
  type MapCamera,
  type MapLineProps,
  type MapMarkerProps,
  type MapPadding,
  type MapProvider,
  type MapViewHandle,
  type MapViewport,
} from '../../platform/map';
import { usePlatform } from '../../platform/platform-context';
import { getCameraBounds, getFittingCamera, getPaddedCamera, type MapSize } from '../../platform/map-projection';
import { useTheme } from '../../ui/theme';
import { GridLine } from './grid/grid-line';
import { GridMapView } from './grid/grid-map-view';
import { GridMarker } from './grid/grid-marker';
import { useTileFailure } from './use-tile-failure';

export type MapLayer = 'streets' | 'grid';

interface CameraOptions {
  isAnimated?: boolean;
  /** Overrides the `padding` prop for this call. */
  padding?: MapPadding;
}

/** Both methods keep their target clear of `padding`, and can be called before the map is ready. */
export interface MapSurfaceHandle {
  /** Does nothing for an empty array. */
  fitCoordinates: (coordinates: Coordinates[], options?: CameraOptions & { maxZoom?: number }) => void;
  centerOn: (coordinates: Coordinates, options?: CameraOptions & { zoom?: number }) => void;
}

interface MapSurfaceProps {
  ref?: Ref<MapSurfaceHandle>;
  initialCamera: MapCamera;
  padding?: MapPadding;
  layer?: MapLayer;
  isInteractive?: boolean;
  onPress?: (coordinates: Coordinates) => void;
  onGestureStart?: () => void;
  /** Called once the map is ready, and whenever the camera comes to rest. */
  onViewportChange?: (viewport: MapViewport) => void;
  children?: ReactNode;
}

type CameraResolver = (size: MapSize) => MapCamera;

const DEFAULT_FIT_MAX_ZOOM = 15;
/** Keeps a whole pin visible at the edge of a fitted area. */
const FIT_MARGIN = 40;
const MIN_FIT_LENGTH = 48;

const GRID_MAP: MapProvider = { View: GridMapView, Marker: GridMarker, Line: GridLine };

const MapProviderContext = createContext(GRID_MAP);

/** Shows the platform's street map, or the grid when there is none, it fails to load, or `layer` asks for it. */
export function MapSurface({
  ref,
  initialCamera,
  padding = NO_PADDING,
  layer = 'streets',
  isInteractive = true,
  onPress,
  onGestureStart,
  onViewportChange,
  children,
}: MapSurfaceProps): ReactElement {
  const { streetMap } = usePlatform();
  const colorScheme = useTheme().isDark ? 'dark' : 'light';
  const windowSize = useWindowDimensions();
  const [camera, setCamera] = useState(initialCamera);
  const tileFailure = useTileFailure(layer === 'streets');
  const viewRef = useRef<MapViewHandle>(null);
  const readyProviderRef = useRef<MapProvider>(undefined);
  const sizeRef = useRef<MapSize>(windowSize);
  /** The last requested camera. It is resolved again after a resize, until a gesture replaces it. */
  const requestRef = useRef<CameraResolver>(undefined);
  const provider = layer === 'streets' && streetMap && !tileFailure.hasFailed ? streetMap : GRID_MAP;

  function applyRequest(isAnimated: boolean): void {
    if (readyProviderRef.current !== provider || !requestRef.current) return;
    viewRef.current?.setCamera(requestRef.current(sizeRef.current), { isAnimated });
  }

  function reportCamera(nextCamera: MapCamera): void {
    setCamera(nextCamera);
    onViewportChange?.({ ...nextCamera, bounds: getCameraBounds(nextCamera, sizeRef.current) });
  }

  function syncCamera(): void {
    if (readyProviderRef.current !== provider) return;
    reportCamera(requestRef.current?.(sizeRef.current) ?? camera);
    applyRequest(false);
  }

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (layout.width === 0 || layout.height === 0) return;
    sizeRef.current = layout;
    syncCamera();
  }

  useImperativeHandle(ref, () => ({
    fitCoordinates(coordinates, { isAnimated = true, maxZoom = DEFAULT_FIT_MAX_ZOOM, padding: inset = padding } = {}) {
      if (coordinates.length === 0) return;
      requestRef.current = (size) =>
        getPaddedCamera(getFittingCamera(coordinates, getFitArea(size, inset), maxZoom), inset);
      applyRequest(isAnimated);
    },
    centerOn(center, { isAnimated = true, zoom = camera.zoom, padding: inset = padding } = {}) {
      requestRef.current = () => getPaddedCamera({ center, zoom }, inset);
      applyRequest(isAnimated);
    },
  }));

  return (
    <View style={styles.surface} onLayout={handleLayout}>
      <MapProviderContext value={provider}>
        <provider.View
          ref={viewRef}
          initialCamera={camera}
          padding={padding}
          colorScheme={colorScheme}
          isInteractive={isInteractive}
          onReady={() => {
            readyProviderRef.current = provider;
            syncCamera();
          }}
          onLoadFailure={tileFailure.reportFailure}
          onPress={(coordinates) => onPress?.(coordinates)}
          onGestureStart={() => {
            requestRef.current = undefined;
            onGestureStart?.();
          }}
          onCameraChange={reportCamera}
        >
          {children}
        </provider.View>
      </MapProviderContext>
    </View>
  );
}

export function MapMarker(props: MapMarkerProps): ReactElement {
  const { Marker } = use(MapProviderContext);
  return <Marker {...props} />;
}

export function MapLine(props: MapLineProps): ReactElement | null {
  const { Line } = use(MapProviderContext);
  return props.coordinates.length < 2 ? null : <Line {...props} />;
}

function getFitArea(size: MapSize, padding: MapPadding): MapSize {
  return {
    width: Math.max(size.width - padding.left - padding.right - 2 * FIT_MARGIN, MIN_FIT_LENGTH),
    height: Math.max(size.height - padding.top - padding.bottom - 2 * FIT_MARGIN, MIN_FIT_LENGTH),
  };
}

const styles = StyleSheet.create({ surface: { flex: 1, overflow: 'hidden' } });
