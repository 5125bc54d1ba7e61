import { expect, it } from 'vitest';
import { getPathDistanceM, removeIsolatedJumps } from './trip-path.ts';

/** One point every 5 s. A step of 0.001° is 111 m, or 80 km/h. */
function buildPath(latitudes: number[]) {
  return latitudes.map((lat, index) => ({ lat, lng: 10, recordedAt: new Date(index * 5000).toISOString() }));
}

it.each([
  ['removes an isolated jump', [0, 0.001, 0.05, 0.003], [0, 0.001, 0.003]],
  ['removes two consecutive, unrelated jumps', [0, 0.05, -0.05, 0.003], [0, 0.003]],
  ['keeps the point between two jumps', [0, 0.05, 0.002, 0.05, 0.004], [0, 0.002, 0.004]],
  ['keeps consistent points at a new position', [0, 0.001, 0.05, 0.051], [0, 0.001, 0.05, 0.051]],
  ['keeps a drive at 240 km/h', [0, 0.003, 0.006], [0, 0.003, 0.006]],
  ['accepts an empty path', [], []],
])('%s', (_, latitudes, expectedLatitudes) => {
  const points = removeIsolatedJumps(buildPath(latitudes));

  expect(points.map(({ lat }) => lat)).toEqual(expectedLatitudes);
});

it('sums the distances between consecutive points', () => {
  expect(getPathDistanceM(buildPath([0, 0.001, 0]))).toBeCloseTo(222.4, 1);
});
