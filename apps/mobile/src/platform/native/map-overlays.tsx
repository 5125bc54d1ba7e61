import { useEffect, useRef, useState, type ReactElement } from 'react';
import { PixelRatio, Platform, View } from 'react-native';
import { Marker, Polyline, type MapMarker as NativeMarker } from 'react-native-maps';
import { DOT_SPACING, MARKER_ANIMATION_MS, type MapLineProps, type MapMarkerProps } from '../map';
import { toCoordinates, toLatLng } from './map-region';

/** Google-only; Apple centres a marker by default. */
const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

export function MapMarker(props: MapMarkerProps): ReactElement {
  const { coordinates, accessibilityLabel, appearanceKey, zIndex, isAnimated, onPress, onDragEnd, children } = props;
  const { lat, lng } = coordinates;
  const markerRef = useRef<NativeMarker>(null);
  const [restingCoordinates, setRestingCoordinates] = useState(coordinates);
  const isAnimating = isAnimated === true && (lat !== restingCoordinates.lat || lng !== restingCoordinates.lng);

  // Apple Maps ignores an animation that overlaps another, so the `coordinate` prop is corrected after each one.
  useEffect(() => {
    if (!isAnimating) return;
    markerRef.current?.animateMarkerToCoordinate(toLatLng({ lat, lng }), MARKER_ANIMATION_MS);
    const timer = setTimeout(() => setRestingCoordinates({ lat, lng }), MARKER_ANIMATION_MS);
    return () => clearTimeout(timer);
  }, [isAnimating, lat, lng]);

  function redrawBitmap(): void {
    if (Platform.OS === 'android') markerRef.current?.redraw();
  }

  useEffect(redrawBitmap, [appearanceKey]);

  return (
    <Marker
      ref={markerRef}
      coordinate={toLatLng(isAnimating ? restingCoordinates : coordinates)}
      anchor={CENTER_ANCHOR}
      zIndex={zIndex}
      accessibilityLabel={accessibilityLabel}
      // While this is true, Android rasterises the view on every frame.
      tracksViewChanges={false}
      stopPropagation
      draggable={onDragEnd !== undefined}
      onPress={() => onPress?.()}
      onDragEnd={({ nativeEvent }) => onDragEnd?.(toCoordinates(nativeEvent.coordinate))}
    >
      <View collapsable={false} onLayout={redrawBitmap}>
        {children}
      </View>
    </Marker>
  );
}

export function MapLine({ coordinates, color, width, isDotted }: MapLineProps): ReactElement {
  // Android measures the gap between the dots' edges in pixels, and iOS between their centres in points.
  const gap = Platform.OS === 'android' ? width * (DOT_SPACING - 1) * PixelRatio.get() : width * DOT_SPACING;

  return (
    <Polyline
      coordinates={coordinates.map(toLatLng)}
      strokeColor={color}
      strokeWidth={width}
      lineCap="round"
      lineJoin="round"
      lineDashPattern={isDotted ? [0.1, gap] : undefined}
    />
  );
}
