import type { ProofUploadFields, UploadResult } from '@fleet/contract/uploads';
import { toEpochMs } from '@fleet/domain/time';
import type { Actor } from '../../actor.ts';
import { ApplicationError, createNotFoundError } from '../../application-error.ts';
import type { Database } from '../../database/database.ts';
import type { Dependencies } from '../../dependencies.ts';
import { listDriverOfferOutcomes } from '../dispatch/offer-queries.ts';
import { insertProof, listProofRows, type NewProofRow } from '../proofs/proof-queries.ts';
import { refreshProofSummary } from '../proofs/proof-service.ts';
import { hasLostTrip, raiseLostTripAlert } from '../trips/lost-trip-service.ts';
import { lockTrip, type TripRow } from '../trips/trip-queries.ts';
import { inspectFile, isBlankImage } from './inspect-file.ts';
import { storeUpload } from './upload-service.ts';

/** Per trip, driver and kind. */
const MAX_PROOF_COUNT = 20;

/** A driver who accepted the trip can upload even after losing it, so that no proof is discarded. */
async function checkDriverAccepted(database: Database, trip: TripRow, driverId: string): Promise<void> {
  const outcomes = await listDriverOfferOutcomes(database, trip, driverId);
  if (outcomes.includes('accepted')) return;
  if (trip.driverId !== driverId) throw createNotFoundError('tripId', trip.id);
  throw new ApplicationError('invalid_transition', `driverId=${driverId} has not accepted tripId=${trip.id}`);
}

async function checkProofCount(database: Database, trip: TripRow, proof: NewProofRow): Promise<void> {
  const earlierProofs = (await listProofRows(database, trip)).filter(
    ({ id, driverId, kind }) => id !== proof.id && driverId === proof.driverId && kind === proof.kind,
  );
  if (earlierProofs.length < MAX_PROOF_COUNT) return;
  throw new ApplicationError(
    'too_many_proofs',
    `tripId=${trip.id} has ${MAX_PROOF_COUNT} proofs of kind=${proof.kind}`,
  );
}

function buildProofRow({ orgId, userId }: Actor, fields: ProofUploadFields, now: Date): NewProofRow {
  const { lat, lng, accuracyM, source, ...otherFields } = fields;
  return {
    ...otherFields,
    ...(lat !== undefined && lng !== undefined && { lat, lng, accuracyM }),
    orgId,
    driverId: userId,
    recipientName: fields.recipientName || null,
    source: fields.kind === 'photo' ? source : null,
    capturedAt: new Date(Math.min(toEpochMs(fields.capturedAt), now.getTime())).toISOString(),
  };
}

/** Repeating `fields.id` stores the proof once. */
export async function uploadProof(
  dependencies: Dependencies,
  actor: Actor,
  fields: ProofUploadFields,
  content: Buffer,
): Promise<UploadResult> {
  if (actor.role !== 'driver') throw new ApplicationError('forbidden', `role=${actor.role} cannot upload a proof`);
  const file = await inspectFile(content);
  if (fields.kind === 'signature' && file.thumbnail && (await isBlankImage(file.thumbnail))) {
    throw new ApplicationError('empty_signature', `the signature with id=${fields.id} has no strokes`);
  }

  return dependencies.database.transaction().execute(async (transaction) => {
    const trip = await lockTrip(transaction, { orgId: actor.orgId, id: fields.tripId });
    const proof = buildProofRow(actor, fields, dependencies.clock.now());
    await checkDriverAccepted(transaction, trip, actor.userId);
    await checkProofCount(transaction, trip, proof);

    const upload = { id: fields.id, recordPath: `trip/${trip.id}`, file };
    const { fileKey, isNew } = await storeUpload(dependencies, transaction, actor, upload);
    if (!isNew) return { fileKey };

    await insertProof(transaction, proof);
    await refreshProofSummary(transaction, trip);
    if (hasLostTrip(trip, actor.userId)) {
      await raiseLostTripAlert(dependencies, transaction, trip, actor.userId, 'proof');
    }
    return { fileKey };
  });
}
