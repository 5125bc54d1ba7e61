// A candidate's score is the sum of the penalties for its differences from the query, plus a penalty for its distance
// from the fleet. The lowest score ranks first.
import type { GeocodeResult } from '@fleet/contract/geocoding';
import { getDistanceM, type Coordinates } from '@fleet/domain/geo';
import { sortBy, sumBy, uniqWith } from 'es-toolkit';

/** The less likely a person is to type a difference when they mean the result, the higher its penalty. */
const PENALTY_BY_DIFFERENCE = {
  /** "Brasil" for Avenida Brasil. */
  omitted_generic_word: 8,
  /** "S Tower St" for N Tower Rd. Its omitted and extra words have their own penalties. */
  replaced_generic_word: 0,
  /** The result is a business, which follows a street of the same name. */
  business: 10,
  /** The result is a locality, which follows a street or business of the same name. */
  locality: 20,
  /** "apto" in "Brasil 2890 apto 301". */
  extra_detail: 20,
  /** "301" in "Brasil 2890 apto 301". */
  extra_number: 20,
  /** "Bras" for Brasil. */
  word_prefix: 20,
  /** "2459" for the house number 2459 bis. */
  omitted_number_suffix: 25,
  /** "289" for the house number 2890. */
  number_prefix: 30,
  /** "Barsil" for Brasil, or an omitted space. */
  typo: 35,
  /** "Ellauri" for José Ellauri. */
  omitted_word: 40,
  /** "Flat B, 10 Downing Street": words before a house number that precedes its street. */
  leading_words: 50,
  /** "Rosario" in "Colonia 1250, Rosario", for an address in Montevideo. */
  extra_word: 55,
  /** The street has no such house number. */
  unknown_number: 60,
  /** "Julio" for 18 de Julio. */
  omitted_name_number: 100,
};

/** 10 points at 9 km, 20 at 99 km, and at most 44 on Earth, so distance never outweighs an extra word. */
const PENALTY_PER_TENFOLD_DISTANCE = 10;
/** A result is dropped when it is more than two typos worse than the best one. */
const MAX_SCORE_ABOVE_BEST = 2 * PENALTY_BY_DIFFERENCE.typo;
const DUPLICATE_ADDRESS_DISTANCE_M = 200;

export type Difference = keyof typeof PENALTY_BY_DIFFERENCE;

/** The differences with which a query still names an address in full. */
const EXACT_MATCH_DIFFERENCES: Difference[] = ['omitted_generic_word', 'extra_detail', 'extra_number', 'leading_words'];

export interface Candidate {
  result: Omit<GeocodeResult, 'isExact'>;
  /** One entry per occurrence. */
  differences: Difference[];
}

export function getPenalty(differences: Difference[]): number {
  return sumBy(differences, (difference) => PENALTY_BY_DIFFERENCE[difference]);
}

/** `Infinity` when `candidates` is empty. */
export function getLowestPenalty(candidates: Candidate[]): number {
  return Math.min(...candidates.map(({ differences }) => getPenalty(differences)));
}

export function getScore(differences: Difference[], position: Coordinates, near: Coordinates | undefined): number {
  const distanceKm = near ? getDistanceM(position, near) / 1000 : 0;
  return getPenalty(differences) + PENALTY_PER_TENFOLD_DISTANCE * Math.log10(1 + distanceKm);
}

export function isFullyNamed({ result, differences }: Candidate): boolean {
  return (
    result.precision === 'address' && differences.every((difference) => EXACT_MATCH_DIFFERENCES.includes(difference))
  );
}

function isDuplicate(first: GeocodeResult, second: GeocodeResult): boolean {
  if (first.label !== second.label) return false;
  if (first.precision !== 'address') return first.area === second.area;
  return getDistanceM(first, second) < DUPLICATE_ADDRESS_DISTANCE_M;
}

/** Lowest score first, without the items that are much worse than the best. */
export function selectBest<Item extends { score: number }>(items: Item[]): Item[] {
  const maxScore = Math.min(...items.map(({ score }) => score)) + MAX_SCORE_ABOVE_BEST;
  return sortBy(items, ['score']).filter(({ score }) => score <= maxScore);
}

/** The best results first, without duplicates. */
export function rankCandidates(candidates: Candidate[], near: Coordinates | undefined): GeocodeResult[] {
  // "Avenida Italia 100" also names "Italia 100" in full, but is exact only for the closer text.
  const exactPenalty = getLowestPenalty(candidates.filter(isFullyNamed));
  const scoredResults = candidates.map((candidate) => {
    const { result, differences } = candidate;
    const isExact = isFullyNamed(candidate) && getPenalty(differences) === exactPenalty;
    return { result: { ...result, isExact }, score: getScore(differences, result, near) };
  });
  const bestResults = selectBest(scoredResults).map(({ result }) => result);
  return uniqWith(bestResults, isDuplicate);
}
