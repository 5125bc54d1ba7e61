import type { Trip } from '@fleet/contract/trips';
import { listProofFlags } from '@fleet/domain/proof-flags';
import { getStopCoordinates, type TripStops } from '@fleet/domain/trip-stops';
import type { ProofRow } from './proof-queries.ts';

/** The trip's columns that depend on its proofs. Store them whenever a proof or the drop-off changes. */
export function summariseProofs(
  trip: TripStops,
  proofs: ProofRow[],
): Pick<Trip, 'hasUnreviewedProof' | 'hasFlaggedProof'> {
  const dropoff = getStopCoordinates(trip, 'dropoff');
  return {
    hasUnreviewedProof: proofs.some((proof) => !proof.reviewed),
    hasFlaggedProof: proofs.some((proof) => listProofFlags(proof, dropoff).length > 0),
  };
}
