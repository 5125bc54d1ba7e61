import type { Coordinates } from '@fleet/domain/geo';
import type { ComponentType, ReactElement, ReactNode, Ref } from 'react';

/** Apple Maps skips a marker animation that is shorter than this. */
export const MARKER_ANIMATION_MS = 1000;

/** The distance between the dots of a dotted line, in line widths. */
export const DOT_SPACING = 2.2;

export interface MapCamera {
  center: Coordinates;
  /** The world is `512 * 2 ** zoom` points wide: 11 shows a city and 15 a few streets. */
  zoom: number;
}

export interface MapBounds {
  west: number;
  south: number;
  east: number;
  north: number;
}

export interface MapViewport extends MapCamera {
  bounds: MapBounds;
}

export interface MapPadding {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

export const NO_PADDING: MapPadding = { top: 0, right: 0, bottom: 0, left: 0 };

export interface MapViewHandle {
  setCamera: (camera: MapCamera, options: { isAnimated: boolean }) => void;
}

/** A north-up map that fills its parent. The camera's centre is the centre of the whole view. */
export interface MapViewProps {
  ref?: Ref<MapViewHandle>;
  initialCamera: MapCamera;
  /** The covered edges, which the map's legal notice stays clear of. */
  padding: MapPadding;
  colorScheme: 'light' | 'dark';
  /** Called when `setCamera` can be used. */
  onReady: () => void;
  /** Called when the map has given up loading its tiles. */
  onLoadFailure: () => void;
  onPress: (coordinates: Coordinates) => void;
  onGestureStart: () => void;
  /** Called when the camera comes to rest. */
  onCameraChange: (camera: MapCamera) => void;
  children?: ReactNode;
}

export interface MapMarkerProps {
  coordinates: Coordinates;
  accessibilityLabel: string;
  /** Must change whenever `children` looks different, because Android draws a marker from a cached bitmap. */
  appearanceKey: string;
  zIndex?: number;
  /** Whether the marker animates to new coordinates. */
  isAnimated?: boolean;
  onPress?: () => void;
  /** Makes the marker draggable. */
  onDragEnd?: (coordinates: Coordinates) => void;
  /** Centred on `coordinates`. Android clips whatever overflows its root view. */
  children: ReactElement;
}

export interface MapLineProps {
  coordinates: Coordinates[];
  color: string;
  width: number;
  isDotted?: boolean;
}

export interface MapProvider {
  View: ComponentType<MapViewProps>;
  Marker: ComponentType<MapMarkerProps>;
  Line: ComponentType<MapLineProps>;
}
