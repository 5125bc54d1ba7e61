import { expect, it } from 'vitest';
import { compareCandidates } from './ranking.ts';

const CANDIDATE = { hasPreviousOffer: false, distanceM: 2000, tripCountToday: 0 };

it.each([
  ['the nearer driver, whatever the trip count', { distanceM: 1999, tripCountToday: 9 }, {}],
  ['fewer trips within the same metre', { distanceM: 2000.4 }, { tripCountToday: 1 }],
  ['a distant driver to one with a previous offer of the trip', { distanceM: 9000 }, { hasPreviousOffer: true }],
])('prefers %s', (_name, better, worse) => {
  expect(compareCandidates({ ...CANDIDATE, ...better }, { ...CANDIDATE, ...worse })).toBeLessThan(0);
});
