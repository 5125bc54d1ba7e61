import type { Coordinates } from '@fleet/domain/geo';
import { createContext, use, useImperativeHandle, useRef, type ReactElement, type ReactNode, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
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
import {
  getCoordinatesAtOffset,
  getFittingCamera,
  getPaddedCamera,
  getWorldSize,
  projectCoordinates,
  type MapSize,
} from '../../platform/map-projection';
import { useTheme } from '../../ui/theme';
import { GridLine } from './grid/grid-line';
import { GridMapView } from './grid/grid-map-view';
import { GridMarker } from './grid/grid-marker';
import { useSurfaceCamera } from './use-surface-camera';
import { useTileFailure } from './use-tile-failure';

export type MapLayer = 'streets' | 'grid';

export interface MapSurfaceHandle {
  /** Can be called before the map is ready. Does nothing for an empty array. `padding` defaults to the prop. */
  fitCoordinates: (coordinates: Coordinates[], options?: { maxZoom?: number; padding?: MapPadding }) => void;
  /** How far a pin at `coordinates` reaches into the lowest `height` points of the map. Negative when it is above them. */
  getBottomOverlap: (coordinates: Coordinates, height: number) => number;
  /** Moves the camera south by `distance` points. */
  panDown: (distance: number) => void;
}

interface MapSurfaceProps {
  ref?: Ref<MapSurfaceHandle>;
  initialCamera: MapCamera;
  padding?: MapPadding;
  layer?: MapLayer;
  onPress?: (coordinates: Coordinates) => void;
  onGestureStart?: () => void;
  /** Called once the map is ready, and whenever the camera comes to rest. */
  onViewportChange?: (viewport: MapViewport) => void;
  children?: ReactNode;
}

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
  onPress,
  onGestureStart,
  onViewportChange,
  children,
}: MapSurfaceProps): ReactElement {
  const { streetMap } = usePlatform();
  const colorScheme = useTheme().isDark ? 'dark' : 'light';
  const tileFailure = useTileFailure(layer === 'streets');
  const provider = layer === 'streets' && streetMap && !tileFailure.hasFailed ? streetMap : GRID_MAP;
  const viewRef = useRef<MapViewHandle>(null);
  const { camera, getSize, requestCamera, cancelRequest, handleReady, handleLayout, handleCameraChange } =
    useSurfaceCamera(viewRef, { provider, initialCamera, onViewportChange });

  useImperativeHandle(ref, () => ({
    fitCoordinates(coordinates, { maxZoom = DEFAULT_FIT_MAX_ZOOM, padding: inset = padding } = {}) {
      if (coordinates.length === 0) return;
      requestCamera((size) => getPaddedCamera(getFittingCamera(coordinates, getFitArea(size, inset), maxZoom), inset));
    },
    getBottomOverlap(coordinates, height) {
      const offsetY =
        (projectCoordinates(coordinates).y - projectCoordinates(camera.center).y) * getWorldSize(camera.zoom);
      return offsetY + FIT_MARGIN - (getSize().height / 2 - height);
    },
    panDown(distance) {
      requestCamera(() => ({ center: getCoordinatesAtOffset(camera, 0, distance), zoom: camera.zoom }));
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
          onReady={handleReady}
          onLoadFailure={tileFailure.reportFailure}
          onPress={(coordinates) => onPress?.(coordinates)}
          onGestureStart={() => {
            cancelRequest();
            onGestureStart?.();
          }}
          onCameraChange={handleCameraChange}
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
