import { range } from 'es-toolkit';

// An isometric city for the sign-in illustration. Streets lie on whole grid coordinates, and (0, 0) is the centre.

export type GridPoint = readonly [x: number, y: number];

const HALF_CELL_WIDTH = 68;
const HALF_CELL_HEIGHT = 38;
const STREET_MARGIN = 0.17;
const BLOCK_SIZE = 1 - 2 * STREET_MARGIN;

const PARK_CELLS = new Set(['-1,0', '0,1', '1,-2', '-3,-2', '2,2', '-4,-5', '3,0']);
const BUILDING_HEIGHTS = [10, 22, 6, 14, 34, 8, 18, 12, 44, 7, 26];

/** The visible faces of the blocks that are equally far from the viewer, as SVG path data. */
export interface BlockRow {
  parks: string;
  roofs: string;
  leftWalls: string;
  rightWalls: string;
}

export function projectPoint([x, y]: GridPoint, height = 0): { x: number; y: number } {
  return { x: (x - y) * HALF_CELL_WIDTH, y: (x + y) * HALF_CELL_HEIGHT - height };
}

function toPath(points: { x: number; y: number }[]): string {
  return `M${points.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}`;
}

export function createStreetPath(points: GridPoint[]): string {
  return toPath(points.map((point) => projectPoint(point)));
}

function createRoofPath([x, y]: GridPoint, width: number, height: number): string {
  const corners: GridPoint[] = [
    [x, y],
    [x + width, y],
    [x + width, y + BLOCK_SIZE],
    [x, y + BLOCK_SIZE],
  ];
  return `${toPath(corners.map((corner) => projectPoint(corner, height)))}Z`;
}

function createWallPath(start: GridPoint, end: GridPoint, height: number): string {
  return `${toPath([projectPoint(start), projectPoint(end), projectPoint(end, height), projectPoint(start, height)])}Z`;
}

function createBlockRow(depth: number): BlockRow {
  const row = { parks: '', roofs: '', leftWalls: '', rightWalls: '' };
  const centreX = Math.round(depth / 2);
  for (const cellX of range(centreX - 5, centreX + 6)) {
    const cellY = depth - cellX;
    const [x, y] = [cellX + STREET_MARGIN, cellY + STREET_MARGIN];
    if (PARK_CELLS.has(`${cellX},${cellY}`)) {
      row.parks += createRoofPath([x, y], BLOCK_SIZE, 0);
      continue;
    }
    const height = BUILDING_HEIGHTS.at((cellX * 7 + cellY * cellY * 3) % BUILDING_HEIGHTS.length) ?? 0;
    const frontCorner: GridPoint = [x + BLOCK_SIZE, y + BLOCK_SIZE];
    row.roofs += createRoofPath([x, y], BLOCK_SIZE, height);
    row.leftWalls += createWallPath([x, y + BLOCK_SIZE], frontCorner, height);
    row.rightWalls += createWallPath([x + BLOCK_SIZE, y], frontCorner, height);
  }
  return row;
}

/** Ordered from back to front. */
export function listBlockRows(): BlockRow[] {
  return range(-15, 15).map(createBlockRow);
}
