import type { Trip } from '@fleet/contract/trips';
import { normalizeText, splitQueryWords } from '../gazetteer/address-words.ts';

const REF_DIGIT_COUNT = 6;

export function formatTripRef(tripNumber: number): string {
  return `T-${String(tripNumber).padStart(REF_DIGIT_COUNT, '0')}`;
}

/** Includes the reference without its leading zeros, so that `398` finds `T-000398`. */
export function buildSearchText(trip: Pick<Trip, 'ref' | 'customerName' | 'pickupAddress' | 'dropoffAddress'>): string {
  const shortRef = trip.ref.replace(/^T-0*/, '');
  return ` ${normalizeText([trip.ref, shortRef, trip.customerName, trip.pickupAddress, trip.dropoffAddress].join(' '))}`;
}

export interface TripSearch {
  ref?: string;
  /** Each must start a word of `search_text`. Normalised words contain no LIKE wildcard. */
  words: string[];
}

/** A reference such as `T-398` finds exactly that trip. Any other text is a list of words. */
export function parseTripSearch(search: string): TripSearch {
  const tripNumber = Number(/^t[- ]?(\d+)$/i.exec(search)?.[1]);
  if (tripNumber > 0) return { ref: formatTripRef(tripNumber), words: [] };
  return { words: splitQueryWords(search) };
}
