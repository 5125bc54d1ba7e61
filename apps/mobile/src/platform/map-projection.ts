import type { Coordinates } from '@fleet/domain/geo';
import { clamp } from 'es-toolkit';
import type { MapBounds, MapCamera, MapPadding } from './map';

/** Web Mercator: a position in a square world whose sides run from 0 to 1, with the origin in the north-west. */
export interface WorldPoint {
  x: number;
  y: number;
}

export interface MapSize {
  width: number;
  height: number;
}

export const MIN_ZOOM = 1;
export const MAX_ZOOM = 19;
const WORLD_SIZE_AT_ZOOM_0 = 512;
const MAX_LATITUDE = 85.0511;

/** The width of the world in points. */
export function getWorldSize(zoom: number): number {
  'worklet';
  return WORLD_SIZE_AT_ZOOM_0 * 2 ** zoom;
}

export function projectCoordinates({ lat, lng }: Coordinates): WorldPoint {
  const latRadians = (clamp(lat, -MAX_LATITUDE, MAX_LATITUDE) * Math.PI) / 180;
  return { x: lng / 360 + 0.5, y: 0.5 - Math.asinh(Math.tan(latRadians)) / (2 * Math.PI) };
}

export function unprojectPoint({ x, y }: WorldPoint): Coordinates {
  return { lat: (Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) * 180) / Math.PI, lng: (x - 0.5) * 360 };
}

/** The coordinates that lie `offsetX` points right of and `offsetY` points below the camera's centre. */
export function getCoordinatesAtOffset(camera: MapCamera, offsetX: number, offsetY: number): Coordinates {
  const center = projectCoordinates(camera.center);
  const worldSize = getWorldSize(camera.zoom);
  return unprojectPoint({ x: center.x + offsetX / worldSize, y: center.y + offsetY / worldSize });
}

export function getCameraBounds(camera: MapCamera, size: MapSize): MapBounds {
  const northWest = getCoordinatesAtOffset(camera, -size.width / 2, -size.height / 2);
  const southEast = getCoordinatesAtOffset(camera, size.width / 2, size.height / 2);
  return { west: northWest.lng, north: northWest.lat, east: southEast.lng, south: southEast.lat };
}

/** The camera that shows `target.center` in the middle of the area that `padding` leaves uncovered. */
export function getPaddedCamera(target: MapCamera, padding: MapPadding): MapCamera {
  const offsetX = (padding.right - padding.left) / 2;
  const offsetY = (padding.bottom - padding.top) / 2;
  return { center: getCoordinatesAtOffset(target, offsetX, offsetY), zoom: target.zoom };
}

/** The closest camera, up to `maxZoom`, that shows every element of the non-empty `coordinates` inside `size`. */
export function getFittingCamera(coordinates: Coordinates[], size: MapSize, maxZoom: number): MapCamera {
  const points = coordinates.map(projectCoordinates);
  const min = points.reduce((a, b) => ({ x: Math.min(a.x, b.x), y: Math.min(a.y, b.y) }));
  const max = points.reduce((a, b) => ({ x: Math.max(a.x, b.x), y: Math.max(a.y, b.y) }));
  const worldSize = Math.min(size.width / (max.x - min.x), size.height / (max.y - min.y));
  return {
    center: unprojectPoint({ x: (min.x + max.x) / 2, y: (min.y + max.y) / 2 }),
    zoom: clamp(Math.log2(worldSize / WORLD_SIZE_AT_ZOOM_0), MIN_ZOOM, maxZoom),
  };
}
