import { createTextSchema, idSchema } from '@fleet/contract/common';
import { documentDetailsSchema, documentOwnerSchema } from '@fleet/contract/documents';
import { tripEventInputSchema } from '@fleet/contract/trips';
import { proofUploadFieldsSchema } from '@fleet/contract/uploads';
import { z } from 'zod';
import type { LocalFile } from '../platform/files';

export const localFileSchema = z.object({
  path: z.string(),
  name: z.string(),
  mimeType: z.string(),
  sizeBytes: z.number(),
});

export const tripReferenceSchema = z.object({ id: idSchema, ref: z.string() });

export const proofFieldsSchema = proofUploadFieldsSchema
  .omit({ id: true, tripId: true })
  .extend({ isLocationMocked: z.boolean().optional() });

/** Answers to an offer are not queued, because they need a connection. */
const queuedEventTypeSchema = tripEventInputSchema.shape.type.exclude(['accepted', 'declined', 'cancelled']);
export type QueuedEventType = z.infer<typeof queuedEventTypeSchema>;

/** One write to the server. Each `id` is client-generated, so sending an item twice changes nothing. */
export const outboxItemSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('trip_event'),
    id: idSchema,
    trip: tripReferenceSchema,
    fields: z.object(tripEventInputSchema.shape).omit({ id: true }).extend({ type: queuedEventTypeSchema }),
  }),
  z.object({
    kind: z.literal('proof'),
    id: idSchema,
    trip: tripReferenceSchema,
    fields: proofFieldsSchema,
    file: localFileSchema,
  }),
  z.object({ kind: z.literal('issue'), id: idSchema, fields: z.object({ reason: createTextSchema(500) }) }),
  z.object({
    kind: z.literal('document'),
    id: idSchema,
    fields: documentDetailsSchema.safeExtend(documentOwnerSchema.shape),
    files: z.array(z.object({ id: idSchema, file: localFileSchema })),
  }),
]);
export type OutboxItem = z.infer<typeof outboxItemSchema>;
export type TripEventItem = Extract<OutboxItem, { kind: 'trip_event' }>;
export type TripReference = z.infer<typeof tripReferenceSchema>;

export function listItemFiles(item: OutboxItem): LocalFile[] {
  if (item.kind === 'proof') return [item.file];
  return item.kind === 'document' ? item.files.map(({ file }) => file) : [];
}
