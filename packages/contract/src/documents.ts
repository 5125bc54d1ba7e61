import { DOCUMENT_STATES, DOCUMENT_TYPES } from '@fleet/domain/document-expiry';
import { z } from 'zod';
import { createTextSchema, idSchema, localDateSchema, pageQuerySchema, timestampSchema } from './common.ts';

export const MAX_DOCUMENT_FILE_COUNT = 10;

const ownerTypeSchema = z.enum(['driver', 'vehicle']);
export type DocumentOwnerType = z.infer<typeof ownerTypeSchema>;

export const documentOwnerSchema = z.object({ ownerType: ownerTypeSchema, ownerId: idSchema });
export type DocumentOwner = z.infer<typeof documentOwnerSchema>;

/** A driver's upload is `pending` until a manager approves it. Only `current` documents count and raise alerts. */
const approvalStatusSchema = z.enum(['pending', 'current', 'replaced']);
export type ApprovalStatus = z.infer<typeof approvalStatusSchema>;

/** The fields that a person types. */
export const documentDetailsSchema = z
  .object({
    type: z.enum(DOCUMENT_TYPES, 'Choose a type'),
    number: createTextSchema(60).min(1, "Enter the document's number"),
    issuedOn: localDateSchema.nullish(),
    expiresOn: localDateSchema,
  })
  .refine(({ issuedOn, expiresOn }) => !issuedOn || issuedOn <= expiresOn, {
    path: ['issuedOn'],
    error: 'Choose a date that is not after the expiry date',
  });

/** The same limits apply to the files in a form and to the keys in a request. */
export function createFileListSchema<Item extends z.ZodType>(itemSchema: Item): z.ZodArray<Item> {
  return z
    .array(itemSchema)
    .min(1, 'Add at least one photo or PDF')
    .max(MAX_DOCUMENT_FILE_COUNT, `Add at most ${MAX_DOCUMENT_FILE_COUNT} files`);
}

/** The body of `PUT /documents/{id}`. */
export const documentFieldsSchema = documentDetailsSchema.safeExtend({
  fileKeys: createFileListSchema(createTextSchema(300)),
});
export type DocumentFields = z.infer<typeof documentFieldsSchema>;

/** The body of `POST /documents`. */
export const documentInputSchema = documentFieldsSchema.safeExtend({
  ...documentOwnerSchema.shape,
  /** Client-generated, so that a retry returns the same document. */
  id: idSchema.optional(),
});
export type DocumentInput = z.infer<typeof documentInputSchema>;

export const documentSchema = documentOwnerSchema.extend({
  id: idSchema,
  /** The driver's name or the vehicle's plate. */
  ownerName: z.string(),
  type: z.enum(DOCUMENT_TYPES),
  number: z.string(),
  issuedOn: localDateSchema.nullable(),
  expiresOn: localDateSchema,
  fileKeys: z.array(z.string()),
  state: z.enum(DOCUMENT_STATES),
  approvalStatus: approvalStatusSchema,
  createdAt: timestampSchema,
});
export type FleetDocument = z.infer<typeof documentSchema>;

/** `thumbnailUrl` is null for a PDF. */
const documentFileSchema = z.object({ fileKey: z.string(), url: z.string(), thumbnailUrl: z.string().nullable() });
export type DocumentFile = z.infer<typeof documentFileSchema>;

export const documentDetailSchema = documentSchema.extend({ files: z.array(documentFileSchema) });
export type DocumentDetail = z.infer<typeof documentDetailSchema>;

const documentFilterSchema = z.object({
  ownerType: ownerTypeSchema.optional(),
  ownerId: idSchema.optional(),
  type: z.enum(DOCUMENT_TYPES).optional(),
  state: z.enum(DOCUMENT_STATES).optional(),
  /** Without it, the list holds pending and current documents. */
  approvalStatus: approvalStatusSchema.optional(),
  /** Part of the number, the driver's name or the plate. */
  search: createTextSchema(80).optional(),
});
export type DocumentFilter = z.infer<typeof documentFilterSchema>;

export const documentListQuerySchema = documentFilterSchema.extend(pageQuerySchema.shape);
export type DocumentListQuery = z.infer<typeof documentListQuerySchema>;

/** The documents that need a manager's action. Deactivated drivers and retired vehicles are left out. */
export const dueDocumentsSchema = z.object({
  /** Expired, expiring or pending, earliest expiry date first. */
  items: z.array(documentSchema),
  /** Can exceed the length of `items`. */
  totalCount: z.int(),
});
export type DueDocuments = z.infer<typeof dueDocumentsSchema>;
