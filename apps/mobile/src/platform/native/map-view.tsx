import { SECOND_MS } from '@fleet/domain/time';
import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState, type ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import NativeMapView, { type MapPressEvent } from 'react-native-maps';
import type { MapViewProps } from '../map';
import type { MapSize } from '../map-projection';
import { toCamera, toRegion } from './map-region';

const CAMERA_ANIMATION_MS = 400;
const TILE_LOAD_TIMEOUT_MS = 15 * SECOND_MS;
const MUTED_GOOGLE_STYLE = [
  { featureType: 'poi', elementType: 'labels', stylers: [{ visibility: 'off' }] },
  { featureType: 'transit', stylers: [{ visibility: 'off' }] },
];

export function MapView(props: MapViewProps): ReactElement {
  const [size, setSize] = useState<MapSize>();

  return (
    <View style={StyleSheet.absoluteFill} onLayout={(event) => setSize(event.nativeEvent.layout)}>
      {/* Android reads the colour scheme only when the map is created. */}
      {size && <MeasuredMapView key={props.colorScheme} {...props} size={size} />}
    </View>
  );
}

function MeasuredMapView({ ref, size, padding, children, ...props }: MapViewProps & { size: MapSize }): ReactElement {
  const mapRef = useRef<NativeMapView>(null);
  const [initialRegion] = useState(() => toRegion(props.initialCamera, size, padding));
  const [isReady, setIsReady] = useState(false);
  // Neither map reports a tile failure, and only Google's reports success.
  const [isAwaitingTiles, setIsAwaitingTiles] = useState(Platform.OS === 'android');
  const handleReady = useEffectEvent(() => props.onReady());
  const handleTileTimeout = useEffectEvent(() => props.onLoadFailure());

  useImperativeHandle(ref, () => ({
    setCamera(camera, { isAnimated }) {
      if (isReady)
        mapRef.current?.animateToRegion(toRegion(camera, size, padding), isAnimated ? CAMERA_ANIMATION_MS : 0);
    },
  }));

  useEffect(() => {
    if (isReady) handleReady();
  }, [isReady]);

  useEffect(() => {
    if (!isAwaitingTiles) return;
    const timer = setTimeout(() => handleTileTimeout(), TILE_LOAD_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isAwaitingTiles]);

  function handlePress({ nativeEvent: { action, coordinate } }: MapPressEvent): void {
    if (action !== 'marker-press') props.onPress({ lat: coordinate.latitude, lng: coordinate.longitude });
  }

  return (
    <NativeMapView
      ref={mapRef}
      style={StyleSheet.absoluteFill}
      initialRegion={initialRegion}
      mapPadding={isReady ? padding : undefined}
      mapType={Platform.OS === 'ios' ? 'mutedStandard' : 'standard'}
      customMapStyle={MUTED_GOOGLE_STYLE}
      userInterfaceStyle={props.colorScheme}
      scrollEnabled={props.isInteractive}
      zoomEnabled={props.isInteractive}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      showsPointsOfInterests={false}
      onMapReady={() => setIsReady(true)}
      onMapLoaded={() => setIsAwaitingTiles(false)}
      onPress={handlePress}
      onPanDrag={() => props.onGestureStart()}
      onRegionChangeStart={(_region, { isGesture }) => isGesture && props.onGestureStart()}
      onRegionChangeComplete={(region) => isReady && props.onCameraChange(toCamera(region, size, padding))}
    >
      {children}
    </NativeMapView>
  );
}
