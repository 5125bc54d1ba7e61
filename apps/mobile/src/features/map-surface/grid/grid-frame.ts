import { getWorldSize, type MapSize, type WorldPoint } from '../../../platform/map-projection';

/** The camera and the view's size, in the form that worklets read on every frame of a gesture. */
export interface GridFrame extends MapSize {
  center: WorldPoint;
  zoom: number;
}

export interface ViewPoint {
  x: number;
  y: number;
}

/** A cell is between one and two times this wide, depending on the zoom. */
const MIN_CELL_SIZE = 64;

export function toViewPoint(frame: GridFrame, point: WorldPoint): ViewPoint {
  'worklet';
  const worldSize = getWorldSize(frame.zoom);
  return {
    x: (point.x - frame.center.x) * worldSize + frame.width / 2,
    y: (point.y - frame.center.y) * worldSize + frame.height / 2,
  };
}

/** Moves `point` by a distance in view points. */
export function offsetWorldPoint(frame: GridFrame, point: WorldPoint, offsetX: number, offsetY: number): WorldPoint {
  'worklet';
  const worldSize = getWorldSize(frame.zoom);
  return { x: point.x + offsetX / worldSize, y: point.y + offsetY / worldSize };
}

export function toWorldPoint(frame: GridFrame, { x, y }: ViewPoint): WorldPoint {
  'worklet';
  return offsetWorldPoint(frame, frame.center, x - frame.width / 2, y - frame.height / 2);
}

/** Changes the zoom and keeps the position under `focus` fixed. */
export function zoomFrame(frame: GridFrame, zoom: number, focus: ViewPoint): GridFrame {
  'worklet';
  const zoomedFrame = { ...frame, zoom };
  const offsetX = frame.width / 2 - focus.x;
  const offsetY = frame.height / 2 - focus.y;
  return { ...zoomedFrame, center: offsetWorldPoint(zoomedFrame, toWorldPoint(frame, focus), offsetX, offsetY) };
}

export function getGridPathData(frame: GridFrame): string {
  'worklet';
  const cellSize = MIN_CELL_SIZE * 2 ** (frame.zoom % 1);
  const origin = toViewPoint(frame, { x: 0, y: 0 });
  let pathData = 'M0 0';
  for (let x = origin.x % cellSize; x < frame.width; x += cellSize) pathData += `M${x.toFixed(1)} 0V${frame.height}`;
  for (let y = origin.y % cellSize; y < frame.height; y += cellSize) pathData += `M0 ${y.toFixed(1)}H${frame.width}`;
  return pathData;
}

export function getLinePathData(frame: GridFrame, points: WorldPoint[]): string {
  'worklet';
  const viewPoints = points.map((point) => toViewPoint(frame, point));
  return `M${viewPoints.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}`;
}
