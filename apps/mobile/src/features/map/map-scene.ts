import type { DriverStatus } from '@fleet/domain/driver-status';
import type { Coordinates } from '@fleet/domain/geo';
import type { StopKind } from '@fleet/domain/trip-stops';
import type { ReactNode } from 'react';

export interface SceneStop {
  id: string;
  kind: StopKind;
  coordinates: Coordinates;
  /** Shown under the pin. */
  label?: string;
  /** Makes the pin draggable. */
  onDragEnd?: (coordinates: Coordinates) => void;
}

export interface SceneLine {
  id: string;
  /** A `path` was recorded and is solid. An `estimate` is a straight line and is dotted. */
  kind: 'path' | 'estimate';
  points: Coordinates[];
  /** The default is `info` for a path and `text` for an estimate. */
  color?: 'text' | 'neutral' | 'info' | 'success';
  /** Joins the line to this driver's live position: the end of a path, or the start of an estimate. */
  driverId?: string;
}

interface PinOptions {
  /** Shown under the pin. */
  label?: string;
  isSelected?: boolean;
  /** The stop that the driver is at. The pin covers that stop's marker, so it repeats the marker on its corner. */
  stopKind?: StopKind;
  onPress?: () => void;
}

/** A driver at the live position. */
export interface SceneDriver extends PinOptions {
  driverId: string;
  /** Draws the pin grey, whatever the driver's status. */
  isMuted?: boolean;
}

/** A driver at a position that the caller supplies: a replay, or the signed-in driver's own fix. */
export interface ScenePin extends PinOptions {
  id: string;
  name: string;
  status: DriverStatus;
  coordinates: Coordinates;
  /** Degrees clockwise from north; null while stationary. */
  heading?: number | null;
  isStale?: boolean;
  /** Whether the pin animates to new coordinates. The default is true. */
  isAnimated?: boolean;
}

/** Drivers that are merged into clusters where their pins would overlap. */
export interface SceneFleet {
  driverIds: string[];
  onDriverPress: (driverId: string) => void;
  /** Called for a cluster that zooming cannot separate, such as drivers parked at one depot. */
  onStackPress: (driverIds: string[]) => void;
}

/** Everything that a map shows. */
export interface MapScene {
  /** Names what the scene is about. A new value fits the camera again, even after the user has moved it. */
  cameraKey: string;
  /** What the camera fits. The default is every stop, line, pin and driver of the scene. */
  cameraPoints?: Coordinates[];
  /** The closest zoom level of that fit. */
  cameraMaxZoom?: number;
  /** The data that decides the area has not loaded. A map that has shown no area yet stays blank. */
  isPending?: boolean;
  stops?: SceneStop[];
  lines?: SceneLine[];
  pins?: ScenePin[];
  drivers?: SceneDriver[];
  /** A driver who is also in `drivers` is drawn from there, and never clustered. */
  fleet?: SceneFleet;
  onPress?: (coordinates: Coordinates) => void;
  /** Lowers a panel that is over the map, so that the map can be used, for example to place a pin. */
  isPanelCollapsed?: boolean;
  /** Raises that panel to its full height, for example for a list of suggestions. */
  isPanelExpanded?: boolean;
  /** Rendered over the map, outside the panel's React tree: pass state through props, not context. */
  topOverlay?: ReactNode;
  bottomOverlay?: ReactNode;
}
