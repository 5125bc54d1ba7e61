import { getDistanceM, type Coordinates } from '@fleet/domain/geo';
import { munkres } from 'munkres';

/** Greater than the total distance of any plan, so a driver with a previous offer is matched only when no other is free. */
const PREVIOUS_OFFER_COST = 1e11;

export interface MatchingTrip {
  pickup: Coordinates;
  /** The drivers who declined this trip or let its offer expire. */
  previouslyOfferedDriverIndexes: number[];
}

export interface MatchingProblem {
  /** In priority order, and no more of them than `drivers`. */
  trips: MatchingTrip[];
  drivers: Coordinates[];
}

/** The outcome for the trip at the same index. Distances are whole metres, as in the ranking. */
export interface Match {
  driverIndex: number;
  distanceM: number;
  oneByOneDistanceM: number;
}

function listCosts({ pickup, previouslyOfferedDriverIndexes }: MatchingTrip, drivers: Coordinates[]): number[] {
  return drivers.map((driver, index) => {
    const distanceM = Math.round(getDistanceM(driver, pickup));
    return previouslyOfferedDriverIndexes.includes(index) ? distanceM + PREVIOUS_OFFER_COST : distanceM;
  });
}

/** The cost of each trip when each in turn takes its cheapest free driver, as repeated use of Auto does. */
function listOneByOneCosts(costMatrix: number[][]): number[] {
  const takenDriverIndexes = new Set<number>();
  return costMatrix.map((costs) => {
    let best = { driverIndex: -1, cost: Infinity };
    costs.forEach((cost, driverIndex) => {
      if (cost < best.cost && !takenDriverIndexes.has(driverIndex)) best = { driverIndex, cost };
    });
    takenDriverIndexes.add(best.driverIndex);
    return best.cost;
  });
}

/** Gives each trip its own driver, with the smallest possible total distance to the pickups. */
export function matchTrips({ trips, drivers }: MatchingProblem): Match[] {
  const costMatrix = trips.map((trip) => listCosts(trip, drivers));
  const oneByOneCosts = listOneByOneCosts(costMatrix);
  return munkres(costMatrix)
    .sort(([firstTripIndex], [secondTripIndex]) => firstTripIndex - secondTripIndex)
    .map(([tripIndex, driverIndex]) => ({
      driverIndex,
      distanceM: (costMatrix[tripIndex]?.[driverIndex] ?? 0) % PREVIOUS_OFFER_COST,
      oneByOneDistanceM: (oneByOneCosts[tripIndex] ?? 0) % PREVIOUS_OFFER_COST,
    }));
}
