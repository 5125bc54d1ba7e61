import { PROOF_KINDS } from '@fleet/domain/proof';
import { z } from 'zod';
import { createTextSchema, idSchema, latitudeSchema, longitudeSchema, timestampSchema } from './common.ts';
import { documentOwnerSchema } from './documents.ts';
import { proofSourceSchema } from './proofs.ts';

export const MAX_UPLOAD_BYTES = 10 * 1024 * 1024;

/** The text fields of a multipart proof upload. The bytes are in the part named `file`. */
export const proofUploadFieldsSchema = z.object({
  id: idSchema,
  tripId: idSchema,
  kind: z.enum(PROOF_KINDS),
  capturedAt: timestampSchema,
  recipientName: createTextSchema(80).optional(),
  lat: z.coerce.number().pipe(latitudeSchema).optional(),
  lng: z.coerce.number().pipe(longitudeSchema).optional(),
  accuracyM: z.coerce.number().min(0).optional(),
  isLocationMocked: z.stringbool().optional(),
  source: proofSourceSchema.optional(),
});
export type ProofUploadFields = z.infer<typeof proofUploadFieldsSchema>;

/** The text fields of a multipart document upload. The bytes are in the part named `file`. */
export const documentUploadFieldsSchema = documentOwnerSchema.extend({ id: idSchema });
export type DocumentUploadFields = z.infer<typeof documentUploadFieldsSchema>;

export const uploadResultSchema = z.object({ fileKey: z.string() });
export type UploadResult = z.infer<typeof uploadResultSchema>;
