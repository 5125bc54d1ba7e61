import { z } from 'zod';
import { idSchema, pageQuerySchema, timestampSchema } from './common.ts';
import type { AlertPrefs } from './users.ts';

export const alertKindSchema = z.enum([
  'trip_event',
  'driver_issue',
  'doc_expiring',
  'doc_expired',
  'stale_location',
  'late_trip',
]);
export type AlertKind = z.infer<typeof alertKindSchema>;

/** The toggle that governs the push message and the unread count of each kind. */
export const ALERT_PREF_BY_KIND: Record<AlertKind, keyof AlertPrefs> = {
  trip_event: 'tripEvents',
  late_trip: 'tripEvents',
  driver_issue: 'driverIssues',
  stale_location: 'driverIssues',
  doc_expiring: 'documents',
  doc_expired: 'documents',
};

/** The record that an alert or a push message opens. */
export const recordReferenceSchema = z.object({ refType: z.enum(['trip', 'driver', 'document']), refId: idSchema });
export type RecordReference = z.infer<typeof recordReferenceSchema>;

export const alertSchema = recordReferenceSchema.extend({
  id: idSchema,
  kind: alertKindSchema,
  title: z.string(),
  body: z.string().nullable(),
  /** False for routine progress, such as a pickup or a delivery. */
  needsAttention: z.boolean(),
  /** Whether the requesting user has read it. */
  isRead: z.boolean(),
  createdAt: timestampSchema,
});
export type Alert = z.infer<typeof alertSchema>;

export const alertListQuerySchema = pageQuerySchema.extend({
  filter: z.enum(['all', 'needs_attention']).default('all'),
});
export type AlertListQuery = z.infer<typeof alertListQuerySchema>;

export const MAX_UNREAD_COUNT = 100;

/** Counts the kinds that the user has switched on, and stops at `MAX_UNREAD_COUNT`. */
export const unreadCountSchema = z.object({ unreadCount: z.int() });
export type UnreadCount = z.infer<typeof unreadCountSchema>;
