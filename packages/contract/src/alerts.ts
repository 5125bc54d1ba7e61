import { z } from 'zod';
import { idSchema, timestampSchema } from './common.ts';

export const alertKindSchema = z.enum([
  'trip_event',
  'driver_issue',
  'doc_expiring',
  'doc_expired',
  'stale_location',
  'late_trip',
]);
export type AlertKind = z.infer<typeof alertKindSchema>;

/** The record that an alert or a push message opens. */
export const recordReferenceSchema = z.object({ refType: z.enum(['trip', 'driver', 'document']), refId: idSchema });
export type RecordReference = z.infer<typeof recordReferenceSchema>;

export const alertSchema = recordReferenceSchema.extend({
  id: idSchema,
  kind: alertKindSchema,
  title: z.string(),
  body: z.string().nullable(),
  /** Whether the requesting user has read it. */
  isRead: z.boolean(),
  createdAt: timestampSchema,
});
export type Alert = z.infer<typeof alertSchema>;
