import type { ProofUploadFields } from '@fleet/contract/uploads';
import { createProof } from '@fleet/dev/testing/proof-factories';
import { createTrip, type TripOptions } from '@fleet/dev/testing/trip-factories';
import type { Actor } from '@fleet/server/actor';
import type { TripRow } from '@fleet/server/features/trips/trip-queries';
import type { Backend } from './backend.ts';

/** A delivered trip with an unreviewed photo and signature. */
export async function createDeliveredTrip(
  backend: Backend,
  manager: Actor,
  options: TripOptions,
  photoFields: Partial<ProofUploadFields> = {},
): Promise<TripRow> {
  const trip = await createTrip(backend, manager, { state: 'delivered', proofRequired: 'both', ...options });
  await createProof(backend, trip, photoFields);
  await createProof(backend, trip, { kind: 'signature' });
  return trip;
}
