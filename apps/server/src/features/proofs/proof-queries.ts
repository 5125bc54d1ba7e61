import type { Proof } from '@fleet/contract/proofs';
import type { Insertable } from 'kysely';
import type { Database } from '../../database/database.ts';
import type { Proofs } from '../../database/generated/tables.d.ts';
import type { TripKey } from '../trips/trip-queries.ts';

export type ProofRow = Omit<Proof, 'url' | 'thumbnailUrl' | 'flags'>;
export type NewProofRow = Insertable<Proofs>;

/** Photos first, each kind in the order of capture. */
export function listProofRows(database: Database, { orgId, id }: TripKey): Promise<ProofRow[]> {
  return database
    .selectFrom('proofs')
    .innerJoin('uploads', 'uploads.id', 'proofs.id')
    .selectAll('proofs')
    .select('uploads.fileKey')
    .where('proofs.orgId', '=', orgId)
    .where('tripId', '=', id)
    .orderBy('kind')
    .orderBy('capturedAt')
    .orderBy('proofs.id')
    .execute();
}

export async function insertProof(database: Database, proof: NewProofRow): Promise<void> {
  await database.insertInto('proofs').values(proof).execute();
}

export async function markProofsReviewed(database: Database, trip: TripKey, proofIds: string[]): Promise<void> {
  await database
    .updateTable('proofs')
    .set({ reviewed: true })
    .where('orgId', '=', trip.orgId)
    .where('tripId', '=', trip.id)
    .where('id', 'in', proofIds)
    .execute();
}
