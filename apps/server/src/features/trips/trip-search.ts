import type { Trip } from '@fleet/contract/trips';
import { normalizeText, splitQueryWords } from '../gazetteer/address-words.ts';

/** Includes the reference without its leading zeros, so that `398` finds `T-000398`. */
export function buildSearchText(trip: Pick<Trip, 'ref' | 'customerName' | 'pickupAddress' | 'dropoffAddress'>): string {
  const shortRef = trip.ref.replace(/^T-0*/, '');
  return ` ${normalizeText([trip.ref, shortRef, trip.customerName, trip.pickupAddress, trip.dropoffAddress].join(' '))}`;
}

/** One LIKE pattern per word, which matches the start of a stored word. Normalised words contain no wildcard. */
export function buildSearchPatterns(search: string): string[] {
  return splitQueryWords(search).map((word) => `% ${word}%`);
}
