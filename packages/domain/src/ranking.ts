export interface RankingCriteria {
  /** Whether the driver declined this trip or let its offer expire. */
  hasPreviousOffer: boolean;
  distanceM: number;
  tripCountToday: number;
}

/** A sort comparator that puts the best available driver first. Distances compare in whole metres. */
export function compareCandidates(first: RankingCriteria, second: RankingCriteria): number {
  return (
    Number(first.hasPreviousOffer) - Number(second.hasPreviousOffer) ||
    Math.round(first.distanceM) - Math.round(second.distanceM) ||
    first.tripCountToday - second.tripCountToday
  );
}
