import { expect, it } from 'vitest';
import { getDistanceM, getEtaMinutes } from './geo.ts';

it('measures the distance between two Montevideo addresses', () => {
  const distanceM = getDistanceM({ lat: -34.9057, lng: -56.18617 }, { lat: -34.91026, lng: -56.16491 });

  expect(Math.round(distanceM)).toBe(2004);
});

it('measures across the antimeridian', () => {
  const distanceM = getDistanceM({ lat: 0, lng: 179.995 }, { lat: 0, lng: -179.995 });

  expect(Math.round(distanceM)).toBe(1112);
});

it('estimates 4 minutes for 2 km', () => {
  expect(getEtaMinutes(2000)).toBe(4);
});
