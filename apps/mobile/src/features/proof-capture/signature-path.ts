import { round, sumBy, windowed } from 'es-toolkit';

export interface Point {
  x: number;
  y: number;
}

function formatPoint({ x, y }: Point): string {
  return `${round(x, 1)} ${round(y, 1)}`;
}

function listSegments(points: Point[]): [from: Point, to: Point][] {
  return windowed(points, 2).flatMap<[Point, Point]>(([from, to]) => (from && to ? [[from, to]] : []));
}

export function getStrokeLength(points: Point[]): number {
  return sumBy(listSegments(points), ([from, to]) => Math.hypot(to.x - from.x, to.y - from.y));
}

/** SVG path data of a smooth curve through the midpoints of the touch samples. A single point becomes a dot. */
export function toPathData(points: Point[]): string {
  const [firstPoint] = points;
  const lastPoint = points.at(-1);
  if (!firstPoint || !lastPoint) return '';

  const curves = listSegments(points).map(([from, to]) => {
    const midpoint = { x: (from.x + to.x) / 2, y: (from.y + to.y) / 2 };
    return `Q${formatPoint(from)} ${formatPoint(midpoint)}`;
  });
  return `M${formatPoint(firstPoint)}${curves.join('')}L${formatPoint(lastPoint)}`;
}
