import { DRIVER_STATUSES } from '@fleet/domain/driver-status';
import { z } from 'zod';
import { createCommaSeparatedSchema, createTextSchema, idSchema, pageQuerySchema, timestampSchema } from './common.ts';

export const driverSchema = z.object({
  id: idSchema,
  name: z.string(),
  email: z.string(),
  phone: z.string().nullable(),
  active: z.boolean(),
  isInvitationPending: z.boolean(),
  status: z.enum(DRIVER_STATUSES),
  shiftStartedAt: timestampSchema.nullable(),
  issueReason: z.string().nullable(),
  issueRaisedAt: timestampSchema.nullable(),
  vehicleId: idSchema.nullable(),
  vehiclePlate: z.string().nullable(),
  vehicleMakeModel: z.string().nullable(),
  /** The trip that is offered to this driver or in progress. */
  openTripId: idSchema.nullable(),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  heading: z.number().nullable(),
  speedKmh: z.number().nullable(),
  battery: z.number().nullable(),
  fixAt: timestampSchema.nullable(),
});
export type Driver = z.infer<typeof driverSchema>;

export const driverListQuerySchema = pageQuerySchema.extend({
  ids: createCommaSeparatedSchema(idSchema, 200).optional(),
});
export type DriverListQuery = z.infer<typeof driverListQuerySchema>;

export const driverIssueSchema = z.object({
  /** Client-generated, so that a retry flags the issue once. */
  id: idSchema.optional(),
  reason: createTextSchema(500).min(1, 'Give a reason'),
});
export type DriverIssue = z.infer<typeof driverIssueSchema>;

export const vehicleAssignmentSchema = z.object({ vehicleId: idSchema.nullable() });
