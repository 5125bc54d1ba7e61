import { randomUUID } from 'node:crypto';
import type { ProofUploadFields } from '@fleet/contract/uploads';
import type { ProofKind } from '@fleet/domain/proof';
import type { Dependencies } from '@fleet/server/dependencies';
import type { TripRow } from '@fleet/server/features/trips/trip-queries';
import { uploadProof } from '@fleet/server/features/uploads/proof-upload-service';
import { KNOWN_ADDRESSES } from '../fakes/fake-geocoder.ts';
import { createPhoto, createSignature } from './image-factories.ts';

function createImage(kind: ProofKind): Promise<Buffer> {
  return kind === 'photo' ? createPhoto() : createSignature();
}

/** A photo from the camera, taken at the default drop-off. The server replaces the future time with its own. */
function buildProofFields(tripId: string, overrides: Partial<ProofUploadFields>): ProofUploadFields {
  const { lat, lng } = KNOWN_ADDRESSES.dropoff;
  const capture = { capturedAt: '2999-01-01T00:00:00Z', lat, lng, accuracyM: 10, source: 'camera' } as const;
  return { id: randomUUID(), tripId, kind: 'photo', recipientName: 'Ana Méndez', ...capture, ...overrides };
}

/** Stores a proof and its files as the trip's driver, who must have accepted the trip. */
export async function createProof(
  dependencies: Dependencies,
  trip: TripRow,
  overrides: Partial<ProofUploadFields> = {},
): Promise<{ id: string; fileKey: string }> {
  if (trip.driverId === null) throw new Error(`tripId=${trip.id} has no driver to upload a proof`);
  const driver = { orgId: trip.orgId, userId: trip.driverId, role: 'driver', sessionId: randomUUID() } as const;
  const capture = { lat: trip.dropoffLat, lng: trip.dropoffLng, ...(trip.endedAt && { capturedAt: trip.endedAt }) };
  const fields = buildProofFields(trip.id, { ...capture, ...overrides });
  return { id: fields.id, ...(await uploadProof(dependencies, driver, fields, await createImage(fields.kind))) };
}

/** A body for `POST /uploads`. Omits the fields that are `undefined`. */
export function createUploadForm(fields: object, content: Uint8Array): FormData {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) {
    if (value !== undefined) form.append(name, String(value));
  }
  form.append('file', new Blob([new Uint8Array(content)], { type: 'image/jpeg' }), 'upload.jpg');
  return form;
}

export async function createProofForm(
  tripId: string,
  { content, ...overrides }: Partial<ProofUploadFields> & { content?: Uint8Array } = {},
): Promise<FormData> {
  const fields = buildProofFields(tripId, overrides);
  return createUploadForm(fields, content ?? (await createImage(fields.kind)));
}
