import {
  getCameraBounds,
  getFittingCamera,
  getPaddedCamera,
  projectCoordinates,
  unprojectPoint,
} from './map-projection';

const PICKUP = { lat: -34.9057, lng: -56.18617 };
const DROPOFF = { lat: -34.88568, lng: -56.10199 };
const SIZE = { width: 800, height: 600 };

it('projects the origin to the middle of the world', () => {
  expect(projectCoordinates({ lat: 0, lng: 0 })).toEqual({ x: 0.5, y: 0.5 });
});

it('restores projected coordinates', () => {
  expect(unprojectPoint(projectCoordinates(PICKUP))).toEqual({
    lat: expect.closeTo(PICKUP.lat, 9),
    lng: expect.closeTo(PICKUP.lng, 9),
  });
});

it('projects a pole to a finite point', () => {
  expect(projectCoordinates({ lat: 90, lng: 0 }).y).toBeCloseTo(0);
});

it('fits two points to the edges of the limiting axis', () => {
  const bounds = getCameraBounds(getFittingCamera([PICKUP, DROPOFF], SIZE, 19), SIZE);

  expect(bounds).toMatchObject({ west: expect.closeTo(PICKUP.lng, 6), east: expect.closeTo(DROPOFF.lng, 6) });
});

it('fits a single point at the maximum zoom', () => {
  expect(getFittingCamera([PICKUP], SIZE, 15).zoom).toBe(15);
});

it('moves the camera south to show its target above a covered bottom edge', () => {
  const camera = getPaddedCamera({ center: PICKUP, zoom: 14 }, { top: 0, right: 0, bottom: 600, left: 0 });

  expect(getCameraBounds(camera, SIZE).north).toBeCloseTo(PICKUP.lat, 6);
});
