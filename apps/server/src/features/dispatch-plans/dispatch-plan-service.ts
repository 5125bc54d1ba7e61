import type {
  DispatchBatchResult,
  DispatchPair,
  DispatchPlan,
  DispatchPlanInput,
  PlannedAssignment,
} from '@fleet/contract/dispatch-plans';
import { addMilliseconds, HOUR_MS } from '@fleet/domain/time';
import { difference, limitAsync } from 'es-toolkit';
import type { Actor } from '../../actor.ts';
import { ApplicationError, createNotFoundError } from '../../application-error.ts';
import type { Dependencies } from '../../dependencies.ts';
import { dispatchTrip } from '../dispatch/dispatch-service.ts';
import { listEligibleDrivers } from '../dispatch/eligibility-service.ts';
import { listPlanTrips, type PlanTripRow } from './dispatch-plan-queries.ts';
import type { MatchingPool } from './matching-pool.ts';

const PLANNING_HORIZON_MS = HOUR_MS;
/** Leaves most of the connection pool to other requests. */
const MAX_CONCURRENT_DISPATCH_COUNT = 3;

async function listCoveredTrips(
  { database, clock }: Dependencies,
  orgId: string,
  tripIds: string[] | undefined,
): Promise<PlanTripRow[]> {
  if (!tripIds) return listPlanTrips(database, orgId, { opensBy: addMilliseconds(clock.now(), PLANNING_HORIZON_MS) });

  const trips = await listPlanTrips(database, orgId, { ids: tripIds });
  const [missingId] = difference(
    tripIds,
    trips.map(({ id }) => id),
  );
  if (missingId) throw createNotFoundError('tripId', missingId);
  return trips;
}

/** With fewer drivers than trips, the earliest deadlines get a driver. Changes nothing. */
export async function planDispatch(
  dependencies: Dependencies & { matchingPool: MatchingPool },
  { orgId }: Actor,
  { tripIds }: DispatchPlanInput,
): Promise<DispatchPlan> {
  const coveredTrips = await listCoveredTrips(dependencies, orgId, tripIds);
  const drivers = await listEligibleDrivers(dependencies.database, orgId, dependencies.clock.now());
  const trips = coveredTrips.filter(({ state }) => state === 'unassigned').slice(0, drivers.length);
  const unassignedTripIds = difference(coveredTrips, trips).map(({ id }) => id);
  if (trips.length === 0) return { assignments: [], unassignedTripIds };

  const indexByDriverId = new Map(drivers.map(({ driverId }, index) => [driverId, index]));
  const matches = await dependencies.matchingPool.matchTrips({
    drivers: drivers.map(({ lat, lng }) => ({ lat, lng })),
    trips: trips.map(({ pickupLat, pickupLng, previouslyOfferedDriverIds }) => ({
      pickup: { lat: pickupLat, lng: pickupLng },
      previouslyOfferedDriverIndexes: previouslyOfferedDriverIds.flatMap(
        (driverId) => indexByDriverId.get(driverId) ?? [],
      ),
    })),
  });

  const assignments = trips.map(({ id, ref, customerName, pickupLat, pickupLng }, index): PlannedAssignment => {
    const match = matches[index];
    const driver = match && drivers[match.driverIndex];
    if (!match || !driver) throw new Error(`matching returned no driver for tripId=${id}`);
    return {
      tripId: id,
      tripRef: ref,
      customerName,
      pickupLat,
      pickupLng,
      driverId: driver.driverId,
      driverName: driver.driverName,
      distanceKm: match.distanceM / 1000,
      oneByOneDistanceKm: match.oneByOneDistanceM / 1000,
    };
  });
  return { assignments, unassignedTripIds };
}

/** Each pair has its own transaction, so one that has become invalid is reported and the others are dispatched. */
export async function dispatchBatch(
  dependencies: Dependencies,
  actor: Actor,
  pairs: DispatchPair[],
): Promise<DispatchBatchResult> {
  const result: DispatchBatchResult = { dispatchedTripIds: [], failures: [] };

  async function dispatchPair(pair: DispatchPair): Promise<void> {
    try {
      await dispatchTrip(dependencies, actor, pair);
      result.dispatchedTripIds.push(pair.tripId);
    } catch (error) {
      if (!(error instanceof ApplicationError)) throw error;
      result.failures.push({ ...pair, errorCode: error.errorCode });
    }
  }

  const dispatchPairWithLimit = limitAsync(dispatchPair, MAX_CONCURRENT_DISPATCH_COUNT);
  await Promise.all(pairs.map((pair) => dispatchPairWithLimit(pair)));
  return result;
}
