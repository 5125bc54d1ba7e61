import { z } from 'zod';
import { idSchema, timestampSchema } from './common.ts';

export const MAX_PING_BATCH_SIZE = 500;

/** Value ranges are checked per ping after parsing, so that one invalid ping does not fail its batch. */
export const pingSchema = z.object({
  lat: z.number(),
  lng: z.number(),
  accuracyM: z.number(),
  recordedAt: timestampSchema,
  tripId: idSchema.nullish(),
  heading: z.number().nullish(),
  speedKmh: z.number().nullish(),
  battery: z.number().nullish(),
});
export type Ping = z.infer<typeof pingSchema>;

/** A malformed ping parses to null and is rejected on its own. */
export const pingBatchSchema = z.object({ pings: z.array(pingSchema.nullable().catch(null)).max(MAX_PING_BATCH_SIZE) });

export const pingBatchResultSchema = z.object({
  acceptedCount: z.int(),
  rejected: z.array(z.object({ index: z.int(), errorCode: z.string() })),
});
export type PingBatchResult = z.infer<typeof pingBatchResultSchema>;

export const tripPathSchema = z.object({
  points: z.array(z.object({ lat: z.number(), lng: z.number(), recordedAt: timestampSchema })),
  distanceKm: z.number(),
});
export type TripPath = z.infer<typeof tripPathSchema>;
