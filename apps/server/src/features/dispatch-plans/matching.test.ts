import { getDistanceM, type Coordinates } from '@fleet/domain/geo';
import { sumBy } from 'es-toolkit';
import * as fc from 'fast-check';
import { expect, it } from 'vitest';
import { matchTrips } from './matching.ts';

const PROPERTY_OPTIONS = { seed: 20270111, numRuns: 200 };

// A coarse grid makes equal distances and shared pickups common.
const pointArbitrary = fc
  .tuple(fc.nat(20), fc.nat(20))
  .map(([row, column]) => ({ lat: -34.9 + row / 200, lng: -56.2 + column / 200 }));

const problemArbitrary = fc
  .tuple(
    fc.array(pointArbitrary, { minLength: 1, maxLength: 6 }),
    fc.array(pointArbitrary, { minLength: 1, maxLength: 6 }),
  )
  .map(([pickups, drivers]) => ({
    trips: pickups.slice(0, drivers.length).map((pickup) => ({ pickup, previouslyOfferedDriverIndexes: [] })),
    drivers,
  }));

function getMinTotalByBruteForce([pickup, ...otherPickups]: Coordinates[], drivers: Coordinates[]): number {
  if (!pickup) return 0;
  const totals = drivers.map(
    (driver, index) =>
      Math.round(getDistanceM(driver, pickup)) + getMinTotalByBruteForce(otherPickups, drivers.toSpliced(index, 1)),
  );
  return Math.min(...totals);
}

function getPointOnEquator(eastKm: number): Coordinates {
  return { lat: 0, lng: eastKm / 111.195 };
}

it('finds the same total distance as brute force', () => {
  const property = fc.property(problemArbitrary, (problem) => {
    const pickups = problem.trips.map(({ pickup }) => pickup);

    const matches = matchTrips(problem);

    expect(sumBy(matches, ({ distanceM }) => distanceM)).toBe(getMinTotalByBruteForce(pickups, problem.drivers));
  });

  fc.assert(property, PROPERTY_OPTIONS);
});

it('gives every trip a different driver', () => {
  const property = fc.property(problemArbitrary, (problem) => {
    const driverIndexes = matchTrips(problem).map(({ driverIndex }) => driverIndex);

    expect(new Set(driverIndexes).size).toBe(problem.trips.length);
  });

  fc.assert(property, PROPERTY_OPTIONS);
});

it('reports the distance that dispatching one by one would give each trip', () => {
  const trips = [2, 5].map((km) => ({ pickup: getPointOnEquator(km), previouslyOfferedDriverIndexes: [] }));

  const matches = matchTrips({ trips, drivers: [0, 3].map(getPointOnEquator) });

  expect(matches).toEqual([
    { driverIndex: 0, distanceM: 2000, oneByOneDistanceM: 1000 },
    { driverIndex: 1, distanceM: 2000, oneByOneDistanceM: 5000 },
  ]);
});

it('uses a driver with a previous offer of the trip when there is no other', () => {
  const trips = [{ pickup: getPointOnEquator(0), previouslyOfferedDriverIndexes: [0] }];

  const matches = matchTrips({ trips, drivers: [getPointOnEquator(1)] });

  expect(matches).toEqual([{ driverIndex: 0, distanceM: 1000, oneByOneDistanceM: 1000 }]);
});
