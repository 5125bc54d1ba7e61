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

const FAILURE_PROBABILITY = 0.025;
const FAILURE_REASONS = ['Nobody at the address', 'The recipient refused the parcel', 'Wrong address'];
const REVIEW_DELAY_MS = 2 * HOUR_MS;
const FLAGGED_PROOF_INTERVAL = 8;
const FAR_PROOF_OFFSET_DEGREES = 0.0055;

export interface TripRun {
  trip: Trip;
  driver: Actor;
  origin: Coordinates;
  /** The time at which the driver is at `origin`. */
  start: Date;
  steps: PlannedStep[];
}

async function seedDispatch({ dependencies, pingWriter, manager }: SeedContext, run: TripRun): Promise<void> {
  const { trip, driver, origin, start } = run;
  // Dispatch needs a recent fix.
  const ping = { ...origin, accuracyM: 8, recordedAt: start.toISOString() };
  await recordPings(withTime(dependencies, start), pingWriter, driver, [ping]);
  await dispatchTrip(withTime(dependencies, start), manager, { tripId: trip.id, driverId: driver.userId });
}

/** Of every `FLAGGED_PROOF_INTERVAL` trips, one has proofs far from the drop-off and one has a gallery photo. */
function getFlaggedFields(trip: Trip, { kind }: Pick<ProofUploadFields, 'kind'>): Partial<ProofUploadFields> {
  const remainder = Number(trip.ref.replace('T-', '')) % FLAGGED_PROOF_INTERVAL;
  if (remainder === 0) return { lat: trip.dropoffLat + FAR_PROOF_OFFSET_DEGREES };
  return remainder === 3 && kind === 'photo' ? { source: 'gallery' } : {};
}

/** A delivery older than `REVIEW_DELAY_MS` is reviewed. Only the others can have a flagged proof. */
async function seedDelivery(context: SeedContext, run: TripRun, event: TripEventInput, time: Date): Promise<void> {
  const { dependencies, random, manager } = context;
  const { trip, driver } = run;
  const reviewTime = addMilliseconds(time, REVIEW_DELAY_MS);
  const isReviewed = reviewTime < dependencies.clock.now();

  const proofs = await captureProofs(random, trip, time);
  for (const { fields, content } of proofs) {
    const overrides = isReviewed ? {} : getFlaggedFields(trip, fields);
    await uploadProof(withTime(dependencies, time), driver, { ...fields, ...overrides }, content);
  }
  await recordTripEvent(withTime(dependencies, time), driver, trip.id, event);

  const proofIds = proofs.map(({ fields }) => fields.id);
  if (isReviewed) await reviewProofs(withTime(dependencies, reviewTime), manager, trip.id, proofIds);
}

async function seedStep(context: SeedContext, run: TripRun, step: PlannedStep, time: Date): Promise<void> {
  const { dependencies, random } = context;
  const event: TripEventInput = { id: randomUUID(), type: step.type, ...pickNearbyPoint(random, step.position) };
  if (event.type === 'delivered' && random.datatype.boolean(FAILURE_PROBABILITY)) {
    event.type = 'failed';
    event.note = random.helpers.arrayElement(FAILURE_REASONS);
  }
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
