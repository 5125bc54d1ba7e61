import { randomUUID } from 'node:crypto';
import type { Faker } from '@faker-js/faker';
import type { Trip } from '@fleet/contract/trips';
import type { ProofUploadFields } from '@fleet/contract/uploads';
import { listRequiredProofKinds, type ProofKind } from '@fleet/domain/proof';
import { getStopCoordinates } from '@fleet/domain/trip-stops';
import { memoize } from 'es-toolkit';
import { createRandom, pickNearbyPoint, pickRecipientName } from './demo-content.ts';
import { drawDoorstep, drawSignature, renderJpeg, renderPng } from './demo-images.ts';

// Rendering is slow, so each address has this many photos.
const PHOTO_VARIANT_COUNT = 3;

const renderPhoto = memoize(renderJpeg);
const renderSignature = memoize(renderPng);

export interface DemoProof {
  fields: Omit<ProofUploadFields, 'isLocationMocked'>;
  content: Buffer;
}

/** The proofs that `trip` requires, captured at its drop-off. An address always has the same door and recipient. */
export function captureProofs(random: Faker, trip: Trip, time: Date): Promise<DemoProof[]> {
  const recipientName = pickRecipientName(createRandom(trip.dropoffAddress));
  const location = { ...pickNearbyPoint(random, getStopCoordinates(trip, 'dropoff')), accuracyM: 8 };
  const photoVariant = random.number.int(PHOTO_VARIANT_COUNT - 1);

  async function captureProof(kind: ProofKind): Promise<DemoProof> {
    const fields = {
      id: randomUUID(),
      tripId: trip.id,
      kind,
      recipientName,
      capturedAt: time.toISOString(),
      ...location,
    };
    if (kind === 'signature') return { fields, content: await renderSignature(drawSignature(recipientName)) };
    const content = await renderPhoto(drawDoorstep(trip.dropoffAddress, photoVariant));
    return { fields: { ...fields, source: 'camera' }, content };
  }

  return Promise.all(listRequiredProofKinds(trip.proofRequired).map(captureProof));
}
