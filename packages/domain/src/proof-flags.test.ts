import { expect, it } from 'vitest';
import { listProofFlags } from './proof-flags.ts';

const DROPOFF = { lat: 10, lng: 10 };
const CAPTURE = { ...DROPOFF, accuracyM: 0, isLocationMocked: false, source: 'camera' };

// 0.001 degrees of latitude are 111 m.
it.each([
  ['189 m away', { lat: 10.0017 }, []],
  ['222 m away', { lat: 10.002 }, ['far_from_dropoff']],
  ['222 m away, accurate to 30 m', { lat: 10.002, accuracyM: 30 }, []],
  ['1 km away, accurate to 2 km', { lat: 10.009, accuracyM: 2000 }, ['no_location']],
  ['without a location', { lat: null, lng: null }, ['no_location']],
  ['with a mocked location', { isLocationMocked: true }, ['mocked_location']],
  ['from the gallery and far away', { source: 'gallery', lat: 11 }, ['far_from_dropoff', 'from_gallery']],
])('flags a proof %s', (_name, overrides, expectedFlags) => {
  expect(listProofFlags({ ...CAPTURE, ...overrides }, DROPOFF)).toEqual(expectedFlags);
});
