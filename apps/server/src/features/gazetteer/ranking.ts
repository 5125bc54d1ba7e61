import type { GeocodeResult } from '@fleet/contract/geocoding';
import { getDistanceM, type Coordinates } from '@fleet/domain/geo';
import { sortBy, uniqWith } from 'es-toolkit';

// Ten times the distance costs half as much as a word that is only a prefix.
const COST_PER_DISTANCE_MAGNITUDE = 0.1;
const MAX_COST_ABOVE_BEST = 0.7;
const COST_TOLERANCE = 0.001;
const DUPLICATE_ADDRESS_DISTANCE_M = 200;

export interface Candidate {
  result: GeocodeResult;
  /** How much the text differs from the query. */
  cost: number;
  hasExtraWord: boolean;
}

export function getDistanceCost(position: Coordinates, near: Coordinates | undefined): number {
  return near ? COST_PER_DISTANCE_MAGNITUDE * Math.log10(1 + getDistanceM(position, near) / 1000) : 0;
}

function isDuplicate(first: GeocodeResult, second: GeocodeResult): boolean {
  if (first.label !== second.label) return false;
  if (first.precision !== 'address') return first.area === second.area;
  return getDistanceM(first, second) < DUPLICATE_ADDRESS_DISTANCE_M;
}

/** Best first, without duplicates and without results that are much worse than the best. */
export function rankCandidates(candidates: Candidate[], near: Coordinates | undefined): GeocodeResult[] {
  // "Avenida Italia 100" also names "Italia 100" in full, but is exact only for the closer text.
  const bestExactCost = Math.min(...candidates.filter(({ result }) => result.isExact).map(({ cost }) => cost));
  const scored = candidates.map(({ result, cost }) => ({
    result: { ...result, isExact: result.isExact && cost < bestExactCost + COST_TOLERANCE },
    totalCost: cost + getDistanceCost(result, near),
  }));
  const maxCost = Math.min(...scored.map(({ totalCost }) => totalCost)) + MAX_COST_ABOVE_BEST;
  const results = sortBy(scored, ['totalCost'])
    .filter(({ totalCost }) => totalCost <= maxCost)
    .map(({ result }) => result);
  return uniqWith(results, isDuplicate);
}
