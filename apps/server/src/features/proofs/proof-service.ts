import type { TripDetail } from '@fleet/contract/trips';
import type { Actor } from '../../actor.ts';
import type { Transaction } from '../../database/database.ts';
import type { Dependencies } from '../../dependencies.ts';
import { publishTripChange } from '../trips/publish-trip-change.ts';
import { loadTripDetail } from '../trips/trip-detail-service.ts';
import { lockTrip, updateTripRow, type TripRow } from '../trips/trip-queries.ts';
import { listProofRows, markProofsReviewed } from './proof-queries.ts';
import { summariseProofs } from './proof-summary.ts';

/** Call it after a change to the proofs of `trip`, while holding its lock. */
export async function refreshProofSummary(transaction: Transaction, trip: TripRow): Promise<void> {
  await updateTripRow(transaction, trip, summariseProofs(trip, await listProofRows(transaction, trip)));
  await publishTripChange(transaction, trip);
}

export function reviewProofs(
  dependencies: Dependencies,
  actor: Actor,
  tripId: string,
  proofIds: string[],
): Promise<TripDetail> {
  return dependencies.database.transaction().execute(async (transaction) => {
    const trip = await lockTrip(transaction, { orgId: actor.orgId, id: tripId });
    await markProofsReviewed(transaction, trip, proofIds);
    await refreshProofSummary(transaction, trip);
    return loadTripDetail(dependencies, transaction, actor, tripId);
  });
}
