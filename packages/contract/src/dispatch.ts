import { z } from 'zod';
import { idSchema, localDateSchema, timestampSchema } from './common.ts';

/** Without `driverId`, the top-ranked driver receives the offer. */
export const dispatchSchema = z.object({ tripId: idSchema, driverId: idSchema.optional() });
export type DispatchInput = z.infer<typeof dispatchSchema>;

export const reassignSchema = dispatchSchema.omit({ tripId: true });

export const eligibleCandidateSchema = z.object({
  driverId: idSchema,
  driverName: z.string(),
  distanceKm: z.number(),
  etaMinutes: z.number(),
  tripCountToday: z.int(),
  /** How this driver's earlier offer of the same trip ended. Such drivers rank last. */
  previousOfferOutcome: z.enum(['declined', 'expired']).nullable(),
  warnings: z.array(z.enum(['license_missing', 'insurance_expired'])),
});
export type EligibleCandidate = z.infer<typeof eligibleCandidateSchema>;

export const ineligibleCandidateSchema = z.object({
  driverId: idSchema,
  driverName: z.string(),
  reason: z.enum(['license_expired', 'issue', 'on_trip', 'offer_pending', 'stale_location']),
  licenseExpiresOn: localDateSchema.nullable(),
  fixAt: timestampSchema.nullable(),
});
export type IneligibleCandidate = z.infer<typeof ineligibleCandidateSchema>;

export const candidatesSchema = z.object({
  eligible: z.array(eligibleCandidateSchema),
  ineligible: z.array(ineligibleCandidateSchema),
});
export type Candidates = z.infer<typeof candidatesSchema>;
