import type { Trip } from '@fleet/contract/trips';
import { normalizeText } from '../gazetteer/address-words.ts';

const TRIGRAM_LENGTH = 3;

export function buildSearchText(trip: Pick<Trip, 'ref' | 'customerName' | 'pickupAddress' | 'dropoffAddress'>): string {
  return ` ${normalizeText([trip.ref, trip.customerName, trip.pickupAddress, trip.dropoffAddress].join(' '))}`;
}

/**
 * One LIKE pattern per word. Normalised words contain no wildcard. A word shorter than a trigram matches only the
 * start of a word, because the index cannot find it anywhere else.
 */
export function buildSearchPatterns(search: string): string[] {
  const words = normalizeText(search).split(' ').filter(Boolean);
  return words.map((word) => (word.length < TRIGRAM_LENGTH ? `% ${word}%` : `%${word}%`));
}
