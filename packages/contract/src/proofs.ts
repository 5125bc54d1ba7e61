import { PROOF_KINDS } from '@fleet/domain/proof';
import { PROOF_FLAGS } from '@fleet/domain/proof-flags';
import { z } from 'zod';
import { idSchema, timestampSchema } from './common.ts';

export const proofSourceSchema = z.enum(['camera', 'gallery']);

export const proofSchema = z.object({
  id: idSchema,
  tripId: idSchema,
  driverId: idSchema,
  kind: z.enum(PROOF_KINDS),
  fileKey: z.string(),
  url: z.string(),
  /** Null for a PDF. */
  thumbnailUrl: z.string().nullable(),
  recipientName: z.string().nullable(),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  accuracyM: z.number().nullable(),
  isLocationMocked: z.boolean(),
  /** Null for a signature. */
  source: proofSourceSchema.nullable(),
  capturedAt: timestampSchema,
  reviewed: z.boolean(),
  /** The reasons to doubt the proof. */
  flags: z.array(z.enum(PROOF_FLAGS)),
});
export type Proof = z.infer<typeof proofSchema>;

/** Names the proofs that the manager saw, so that one that arrived meanwhile stays unreviewed. */
export const proofReviewSchema = z.object({ proofIds: z.array(idSchema).min(1).max(1000) });
