import { z } from 'zod';
import { idSchema } from './common.ts';
import { errorSchema } from './errors.ts';

export const MAX_PLANNED_TRIP_COUNT = 1000;
export const MAX_DISPATCH_BATCH_SIZE = 100;

/** Without `tripIds`, the plan covers the unassigned trips whose pickup window opens within the hour. */
export const dispatchPlanInputSchema = z.object({ tripIds: z.array(idSchema).max(MAX_PLANNED_TRIP_COUNT).optional() });
export type DispatchPlanInput = z.infer<typeof dispatchPlanInputSchema>;

const pairSchema = z.object({ tripId: idSchema, driverId: idSchema });
export type DispatchPair = z.infer<typeof pairSchema>;

const plannedAssignmentSchema = pairSchema.extend({
  tripRef: z.string(),
  customerName: z.string(),
  pickupLat: z.number(),
  pickupLng: z.number(),
  driverName: z.string(),
  distanceKm: z.number(),
  /** The distance to this pickup if each trip in turn took the nearest free driver. */
  oneByOneDistanceKm: z.number(),
});
export type PlannedAssignment = z.infer<typeof plannedAssignmentSchema>;

export const dispatchPlanSchema = z.object({
  /** Earliest pickup deadline first. */
  assignments: z.array(plannedAssignmentSchema),
  /** The trips that the plan covers but gives no driver. */
  unassignedTripIds: z.array(idSchema),
});
export type DispatchPlan = z.infer<typeof dispatchPlanSchema>;

export const dispatchBatchSchema = z.object({ assignments: z.array(pairSchema).min(1).max(MAX_DISPATCH_BATCH_SIZE) });

export const dispatchBatchResultSchema = z.object({
  dispatchedTripIds: z.array(idSchema),
  failures: z.array(pairSchema.extend({ errorCode: errorSchema.shape.errorCode })),
});
export type DispatchBatchResult = z.infer<typeof dispatchBatchResultSchema>;
