import { randomUUID } from 'node:crypto';
import type { Trip, TripEventInput } from '@fleet/contract/trips';
import type { ProofUploadFields } from '@fleet/contract/uploads';
import type { Coordinates } from '@fleet/domain/geo';
import { addMilliseconds, HOUR_MS } from '@fleet/domain/time';
import type { Actor } from '@fleet/server/actor';
import { dispatchTrip } from '@fleet/server/features/dispatch/dispatch-service';
import { recordPings } from '@fleet/server/features/pings/ping-service';
import { reviewProofs } from '@fleet/server/features/proofs/proof-service';
import { recordTripEvent } from '@fleet/server/features/trips/trip-event-service';
import { uploadProof } from '@fleet/server/features/uploads/proof-upload-service';
import { pickBatteryPercent, pickNearbyPoint } from './demo-content.ts';
import { captureProofs } from './demo-proofs.ts';
import { withTime, type SeedContext } from './seed-context.ts';
import type { PlannedStep } from './trip-plan.ts';

/** No seeded trip takes longer from its dispatch to its end. */
export const MAX_TRIP_DURATION_MS = HOUR_MS;

const REVIEW_DELAY_MS = 2 * HOUR_MS;
const FAR_PROOF_OFFSET_DEGREES = 0.0055;

export interface TripRun {
  trip: Trip;
  driver: Actor;
  origin: Coordinates;
  /** The time at which the driver is at `origin`. */
  start: Date;
  steps: PlannedStep[];
  /** Ends the trip as failed instead of delivered. */
  failureReason?: string;
  /** Makes the server flag the proof. */
  proofFault?: 'far_from_dropoff' | 'from_gallery';
}

async function seedDispatch({ dependencies, pingWriter, manager }: SeedContext, run: TripRun): Promise<void> {
  const { trip, driver, origin, start } = run;
  // Dispatch needs a recent fix.
  const ping = { ...origin, accuracyM: 8, recordedAt: start.toISOString() };
  await recordPings(withTime(dependencies, start), pingWriter, driver, [ping]);
  await dispatchTrip(withTime(dependencies, start), manager, { tripId: trip.id, driverId: driver.userId });
}

function applyProofFault({ trip, proofFault }: TripRun, fields: ProofUploadFields): ProofUploadFields {
  if (proofFault === 'far_from_dropoff') return { ...fields, lat: trip.dropoffLat + FAR_PROOF_OFFSET_DEGREES };
  if (proofFault === 'from_gallery' && fields.kind === 'photo') return { ...fields, source: 'gallery' };
  return fields;
}

/** A delivery older than `REVIEW_DELAY_MS` is reviewed. */
async function seedDelivery(context: SeedContext, run: TripRun, event: TripEventInput, time: Date): Promise<void> {
  const { dependencies, random, manager } = context;
  const { trip, driver } = run;
  const proofs = await captureProofs(random, trip, time);
  for (const { fields, content } of proofs) {
    await uploadProof(withTime(dependencies, time), driver, applyProofFault(run, fields), content);
  }
  await recordTripEvent(withTime(dependencies, time), driver, trip.id, event);

  const reviewTime = addMilliseconds(time, REVIEW_DELAY_MS);
  if (reviewTime > dependencies.clock.now()) return;
  const proofIds = proofs.map(({ fields }) => fields.id);
  await reviewProofs(withTime(dependencies, reviewTime), manager, trip.id, proofIds);
}

async function seedStep(context: SeedContext, run: TripRun, step: PlannedStep, time: Date): Promise<void> {
  const { dependencies, random } = context;
  const isFailure = step.type === 'delivered' && run.failureReason !== undefined;
  const event: TripEventInput = {
    id: randomUUID(),
    ...(isFailure ? { type: 'failed', note: run.failureReason } : { type: step.type }),
    ...pickNearbyPoint(random, step.position),
  };
  if (event.type === 'delivered') await seedDelivery(context, run, event, time);
  else await recordTripEvent(withTime(dependencies, time), run.driver, run.trip.id, event);
}

/** Dispatches the trip if it is unassigned, then records its steps and fixes up to the present. */
export async function seedTripRun(context: SeedContext, run: TripRun): Promise<void> {
  const { dependencies, pingWriter, profile, random } = context;
  const { trip, driver, start, steps } = run;
  const present = dependencies.clock.now();
  if (trip.state === 'unassigned') await seedDispatch(context, run);

  let stepTime = start;
  for (const step of steps) {
    stepTime = addMilliseconds(stepTime, step.fixes.length * profile.fixIntervalMs);
    if (stepTime <= present) await seedStep(context, run, step, stepTime);
  }

  const telemetry = { tripId: trip.id, accuracyM: 8, battery: pickBatteryPercent(random) };
  const pings = steps
    .flatMap(({ fixes }) => fixes)
    .map((fix, index) => ({ fix, time: addMilliseconds(start, (index + 1) * profile.fixIntervalMs) }))
    .filter(({ time }) => time <= present)
    .map(({ fix, time }) => ({ ...fix, ...telemetry, recordedAt: time.toISOString() }));
  await recordPings(withTime(dependencies, stepTime), pingWriter, driver, pings);
}
