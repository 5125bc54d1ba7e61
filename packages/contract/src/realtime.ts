import { SECOND_MS } from '@fleet/domain/time';
import { z } from 'zod';

export const HEARTBEAT_INTERVAL_MS = 15 * SECOND_MS;

/** The WebSocket close code for a missing, expired or revoked access token. */
export const UNAUTHENTICATED_CLOSE_CODE = 4401;

/** The first message on a socket. Sending it again with a refreshed token keeps the socket open. */
export const clientMessageSchema = z.object({ accessToken: z.string() });
export type ClientMessage = z.infer<typeof clientMessageSchema>;

export const resourceSchema = z.enum(['trip', 'driver', 'alert', 'document', 'vehicle', 'user', 'organisation']);
export type Resource = z.infer<typeof resourceSchema>;

export const driverPositionSchema = z.object({
  driverId: z.string(),
  lat: z.number(),
  lng: z.number(),
  heading: z.number().nullable(),
  speedKmh: z.number().nullable(),
  battery: z.number().nullable(),
  fixAt: z.string(),
});
export type DriverPosition = z.infer<typeof driverPositionSchema>;

export const serverMessageSchema = z.discriminatedUnion('type', [
  /** The socket is subscribed and earlier events may have been missed: the client refetches everything. */
  z.object({ type: z.literal('ready') }),
  z.object({ type: z.literal('heartbeat') }),
  z.object({ type: z.literal('positions'), positions: z.array(driverPositionSchema) }),
  /** The client refetches these records over HTTP. An empty `ids` means any record of the resource. */
  z.object({ type: z.literal('changed'), resource: resourceSchema, ids: z.array(z.string()) }),
]);
export type ServerMessage = z.infer<typeof serverMessageSchema>;
