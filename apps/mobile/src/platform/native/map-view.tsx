import { SECOND_MS } from '@fleet/domain/time';
import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState, type ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import NativeMapView, {
  type Details,
  type MapPressEvent,
  type MapViewProps as NativeMapViewProps,
  type Region,
} from 'react-native-maps';
import type { MapViewProps } from '../map';
import type { MapSize } from '../map-projection';
import { toCamera, toCoordinates, toRegion } from './map-region';

const CAMERA_ANIMATION_MS = 400;
const TILE_LOAD_TIMEOUT_MS = 15 * SECOND_MS;

/** A muted, north-up map without the platform's own controls. */
const STATIC_PROPS: NativeMapViewProps = {
  mapType: Platform.OS === 'ios' ? 'mutedStandard' : 'standard',
  customMapStyle: [
    { featureType: 'poi', elementType: 'labels', stylers: [{ visibility: 'off' }] },
    { featureType: 'transit', stylers: [{ visibility: 'off' }] },
  ],
  showsPointsOfInterests: false,
  rotateEnabled: false,
  pitchEnabled: false,
  toolbarEnabled: false,
  moveOnMarkerPress: false,
  style: StyleSheet.absoluteFill,
};

/**
 * Calls `onTimeout` unless the returned function reports loaded tiles in time. Neither map reports a failure, and only
 * Google's reports success, so iOS has no timeout.
 */
function useTileTimeout(onTimeout: () => void): () => void {
  const [isLoading, setIsLoading] = useState(Platform.OS === 'android');
  const handleTimeout = useEffectEvent(onTimeout);

  useEffect(() => {
    if (!isLoading) return;
    const timer = setTimeout(() => handleTimeout(), TILE_LOAD_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isLoading]);

  return () => setIsLoading(false);
}

function MeasuredMapView({ ref, size, padding, children, ...props }: MapViewProps & { size: MapSize }): ReactElement {
  const { initialCamera, colorScheme, onReady, onLoadFailure, onPress, onGestureStart, onCameraChange } = props;
  const mapRef = useRef<NativeMapView>(null);
  const [initialRegion] = useState(() => toRegion(initialCamera, size, padding));
  // Android accepts neither padding nor camera calls before `onMapReady`.
  const [isReady, setIsReady] = useState(false);
  const reportTilesLoaded = useTileTimeout(onLoadFailure);

  useImperativeHandle(ref, () => ({
    setCamera(camera, { isAnimated }) {
      if (!isReady) return;
      mapRef.current?.animateToRegion(toRegion(camera, size, padding), isAnimated ? CAMERA_ANIMATION_MS : 0);
    },
  }));

  // From an effect, so that the padding is applied before `onReady` sets the camera.
  const reportReady = useEffectEvent(onReady);
  useEffect(() => {
    if (isReady) reportReady();
  }, [isReady]);

  function handlePress({ nativeEvent: { action, coordinate } }: MapPressEvent): void {
    if (action !== 'marker-press') onPress(toCoordinates(coordinate));
  }

  function handleRegionChangeStart(_region: Region, { isGesture }: Details): void {
    if (isGesture) onGestureStart();
  }

  function handleRegionChangeComplete(region: Region): void {
    if (isReady) onCameraChange(toCamera(region, size, padding));
  }

  return (
    <NativeMapView
      {...STATIC_PROPS}
      ref={mapRef}
      initialRegion={initialRegion}
      mapPadding={isReady ? padding : undefined}
      userInterfaceStyle={colorScheme}
      onMapReady={() => setIsReady(true)}
      onMapLoaded={reportTilesLoaded}
      onPress={handlePress}
      onPanDrag={() => onGestureStart()}
      onRegionChangeStart={handleRegionChangeStart}
      onRegionChangeComplete={handleRegionChangeComplete}
    >
      {children}
    </NativeMapView>
  );
}

/** Mounts the native map once its size is known, because a region depends on it. */
export function MapView(props: MapViewProps): ReactElement {
  const [size, setSize] = useState<MapSize>();

  return (
    <View style={StyleSheet.absoluteFill} onLayout={(event) => setSize(event.nativeEvent.layout)}>
      {/* Android reads the colour scheme only when the map is created. */}
      {size && <MeasuredMapView key={props.colorScheme} {...props} size={size} />}
    </View>
  );
}
