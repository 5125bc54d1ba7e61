import { difference } from 'es-toolkit';
import MapIcon from 'lucide-react-native/icons/map';
import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { NO_PADDING, type MapCamera, type MapPadding, type MapViewport } from '../../platform/map';
import { usePositionStore } from '../../realtime/position-hooks';
import { useLayoutSize } from '../../ui/layout-size';
import { MapSurface, type MapLayer, type MapSurfaceHandle } from '../map-surface/map-surface';
import { FleetLayer, SceneDriverLayer } from './driver-layers';
import { DriverMarker } from './driver-marker';
import { MapControls } from './map-controls';
import { MapPlaceholder } from './map-placeholder';
import type { MapScene } from './map-scene';
import { SceneLines } from './scene-lines';
import { LEGAL_NOTICE_HEIGHT, SceneOverlays } from './scene-overlays';
import { findSelectedPosition, listCameraPoints } from './scene-points';
import { StopMarker } from './stop-marker';
import { useSceneCamera } from './use-scene-camera';

const WORLD_CAMERA: MapCamera = { center: { lat: 20, lng: 0 }, zoom: 1 };

/** The space that a fit keeps free, in addition to the surface's own margin. */
const TOP_OVERLAY_HEIGHT = 64;
const CONTROLS_WIDTH = 60;
const WIDE_MAP_MARGIN = 24;
const PIN_LABEL_CLEARANCE = 10;

interface SceneMapProps {
  scene: MapScene;
  /** The edges that something else covers, such as the status bar or a sheet. */
  padding?: MapPadding;
  hasControls?: boolean;
}

/** Fills its parent with a map of `scene`. */
export function SceneMap({ scene, padding = NO_PADDING, hasControls = true }: SceneMapProps): ReactElement {
  const { stops = [], lines = [], pins = [], drivers = [], fleet, topOverlay, bottomOverlay } = scene;
  const positionStore = usePositionStore();
  const surfaceRef = useRef<MapSurfaceHandle>(null);
  const [layer, setLayer] = useState<MapLayer>('streets');
  const [viewport, setViewport] = useState<MapViewport>();
  const [bottomOverlayHeight, setBottomOverlayHeight] = useState(0);
  const [hasArea, setHasArea] = useState(!scene.isPending);
  if (!hasArea && !scene.isPending) setHasArea(true);
  const isNarrow = useLayoutSize() === 'compact';
  const bottomOverlayInset = bottomOverlay ? bottomOverlayHeight + LEGAL_NOTICE_HEIGHT + PIN_LABEL_CLEARANCE : 0;
  const margin = isNarrow ? 0 : WIDE_MAP_MARGIN;
  const camera = useSceneCamera(surfaceRef, {
    key: scene.cameraKey,
    points: listCameraPoints(scene, positionStore),
    maxZoom: scene.cameraMaxZoom,
    selectedPosition: findSelectedPosition(scene, positionStore),
    padding: {
      top: padding.top + (topOverlay ? TOP_OVERLAY_HEIGHT : margin),
      right: padding.right + margin + (hasControls ? CONTROLS_WIDTH : 0),
      bottom: padding.bottom + Math.max(bottomOverlayInset, LEGAL_NOTICE_HEIGHT),
      left: padding.left + margin,
    },
    // On a wide map the bottom overlay covers only a corner, so it moves the camera only to keep stops visible.
    coveredHeight: padding.top + padding.bottom + (isNarrow || stops.length > 0 ? bottomOverlayInset : 0),
  });
  const unclusteredDriverIds = drivers.map(({ driverId }) => driverId);

  return (
    <View style={styles.container}>
      <MapSurface
        ref={surfaceRef}
        initialCamera={WORLD_CAMERA}
        padding={padding}
        layer={layer}
        onPress={scene.onPress}
        onGestureStart={camera.handleGestureStart}
        onViewportChange={(nextViewport) => {
          camera.handleCameraIdle();
          setViewport(nextViewport);
        }}
      >
        <SceneLines lines={lines} />
        {stops.map((stop) => (
          <StopMarker key={stop.id} stop={stop} />
        ))}
        {fleet && viewport && (
          <FleetLayer
            {...fleet}
            driverIds={difference(fleet.driverIds, unclusteredDriverIds)}
            viewport={viewport}
            onZoomRequest={camera.zoomTo}
          />
        )}
        {drivers.length > 0 && <SceneDriverLayer drivers={drivers} />}
        {pins.map(({ id, ...pin }) => (
          <DriverMarker key={id} {...pin} />
        ))}
      </MapSurface>
      {!hasArea && <MapPlaceholder icon={MapIcon} padding={padding} />}
      <SceneOverlays
        padding={padding}
        isNarrow={isNarrow}
        top={topOverlay}
        bottom={bottomOverlay}
        controls={
          hasControls && hasArea && <MapControls layer={layer} onLayerChange={setLayer} onFit={camera.fitScene} />
        }
        onBottomHeightChange={setBottomOverlayHeight}
      />
    </View>
  );
}

const styles = StyleSheet.create({ container: { flex: 1 } });
