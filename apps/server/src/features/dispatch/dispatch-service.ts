import type { DispatchInput } from '@fleet/contract/dispatch';
import type { TripDetail } from '@fleet/contract/trips';
import { hasGoodsOnBoard, isOpenState, type TripState } from '@fleet/domain/trip-state';
import type { Actor } from '../../actor.ts';
import { ApplicationError } from '../../application-error.ts';
import type { Dependencies } from '../../dependencies.ts';
import { loadTripDetail } from '../trips/trip-detail-service.ts';
import { notifyTripDriver } from '../trips/trip-notification-service.ts';
import { getTrip, lockTrip, type TripRow } from '../trips/trip-queries.ts';
import { listCandidates } from './candidate-service.ts';
import { lockEligibleDriver } from './eligibility-service.ts';
import { createHandoverTrip } from './handover-service.ts';
import { offerTrip } from './offer-service.ts';

// Only concurrent dispatches need more than the first candidate.
const AUTO_CANDIDATE_LIMIT = 10;

interface AssignmentRequest extends DispatchInput {
  isAllowedState: (state: TripState) => boolean;
}

function checkState(trip: TripRow, { isAllowedState }: AssignmentRequest): void {
  if (isAllowedState(trip.state)) return;
  throw new ApplicationError('invalid_transition', `cannot offer tripId=${trip.id}: it has state=${trip.state}`);
}

function assignDriver(
  dependencies: Dependencies,
  actor: Actor,
  request: AssignmentRequest,
  driverId: string,
): Promise<TripDetail> {
  const { orgId, userId } = actor;
  return dependencies.database.transaction().execute(async (transaction) => {
    const trip = await lockTrip(transaction, { orgId, id: request.tripId });
    checkState(trip, request);
    await lockEligibleDriver(transaction, { orgId, driverId }, dependencies.clock.now());

    const needsHandover = hasGoodsOnBoard(trip.state);
    const offeredTrip = needsHandover ? await createHandoverTrip(dependencies, transaction, actor, trip) : trip;
    await notifyTripDriver(dependencies, transaction, trip, {
      title: `${trip.ref} was reassigned`,
      body: needsHandover
        ? 'Stay where you are. Another driver is coming for the goods.'
        : 'Another driver takes this trip.',
    });
    await offerTrip(dependencies, transaction, offeredTrip, {
      actorId: userId,
      driverId,
      isAutoDispatch: !request.driverId,
    });
    return loadTripDetail(dependencies, transaction, actor, offeredTrip.id);
  });
}

/** Each attempt has its own transaction: holding several driver locks in rank order could deadlock. */
async function assignBestDriver(
  dependencies: Dependencies,
  actor: Actor,
  request: AssignmentRequest,
): Promise<TripDetail> {
  const { tripId } = request;
  checkState(await getTrip(dependencies.database, { orgId: actor.orgId, id: tripId }), request);
  const { eligible } = await listCandidates(dependencies, actor, tripId, AUTO_CANDIDATE_LIMIT);
  if (eligible.length === 0) {
    throw new ApplicationError('no_driver_available', `tripId=${tripId} has no eligible driver`);
  }

  for (const { driverId } of eligible) {
    try {
      return await assignDriver(dependencies, actor, request, driverId);
    } catch (error) {
      if (!(error instanceof ApplicationError && error.errorCode === 'driver_not_eligible')) throw error;
    }
  }
  // Concurrent dispatches took every listed driver. Others may rank behind them.
  return assignBestDriver(dependencies, actor, request);
}

function assignTrip(dependencies: Dependencies, actor: Actor, request: AssignmentRequest): Promise<TripDetail> {
  const { driverId } = request;
  if (!driverId) return assignBestDriver(dependencies, actor, request);
  return assignDriver(dependencies, actor, request, driverId);
}

export function dispatchTrip(dependencies: Dependencies, actor: Actor, input: DispatchInput): Promise<TripDetail> {
  return assignTrip(dependencies, actor, { ...input, isAllowedState: (state) => state === 'unassigned' });
}

/** After pickup, the result is a new, linked trip. */
export function reassignTrip(dependencies: Dependencies, actor: Actor, input: DispatchInput): Promise<TripDetail> {
  return assignTrip(dependencies, actor, { ...input, isAllowedState: isOpenState });
}
