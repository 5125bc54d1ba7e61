import { randomUUID } from 'node:crypto';
import type { Faker } from '@faker-js/faker';
import type { Trip, TripEventInput } from '@fleet/contract/trips';
import type { Coordinates } from '@fleet/domain/geo';
import { listRequiredProofKinds } from '@fleet/domain/proof';
import { addMilliseconds, HOUR_MS, SECOND_MS } from '@fleet/domain/time';
import { getStopCoordinates } from '@fleet/domain/trip-stops';
import type { Actor } from '@fleet/server/actor';
import type { Dependencies } from '@fleet/server/dependencies';
import { dispatchTrip } from '@fleet/server/features/dispatch/dispatch-service';
import { recordPings } from '@fleet/server/features/pings/ping-service';
import type { PingWriter } from '@fleet/server/features/pings/ping-writer';
import { reviewProofs } from '@fleet/server/features/proofs/proof-service';
import { recordTripEvent } from '@fleet/server/features/trips/trip-event-service';
import { uploadProof } from '@fleet/server/features/uploads/proof-upload-service';
import { pickNearbyPoint, pickRecipientName } from './demo-content.ts';
import type { ProofImages } from './demo-images.ts';
import type { RoadNetwork } from './road-network.ts';
import { traceRoute } from './route-trace.ts';
import { withTime } from './seed-clock.ts';

const PING_INTERVAL_MS = 15 * SECOND_MS;
const FAILURE_REASONS = ['Nobody at the address', 'The recipient refused the parcel', 'Wrong address'];
// Proofs older than this are already reviewed.
const REVIEW_DELAY_MS = 2 * HOUR_MS;
// Some of the proofs that await review fail validation.
const PROOF_FAULTS = ['far', 'none', 'gallery', 'none', 'none'] as const;
const FAR_PROOF_OFFSET_DEGREES = 0.0055;

export interface SeedContext {
  dependencies: Dependencies;
  pingWriter: PingWriter;
  roadNetwork: RoadNetwork;
  proofImages: ProofImages;
  manager: Actor;
}

export interface TripRun {
  trip: Trip;
  driver: Actor;
  origin: Coordinates;
  random: Faker;
}

/**
 * Dispatches and drives a trip through the services, from its creation until it ends or the present is reached.
 * Returns the driver's last position.
 */
export async function seedTripRun(
  context: SeedContext,
  { trip, driver, origin, random }: TripRun,
): Promise<Coordinates> {
  const { dependencies, pingWriter, roadNetwork, proofImages, manager } = context;
  const present = dependencies.clock.now();
  let time = new Date(trip.createdAt);
  let position = origin;
  const proofIds: string[] = [];

  function advanceTime(minSeconds: number, maxSeconds: number): void {
    time = addMilliseconds(time, random.number.int({ min: minSeconds, max: maxSeconds }) * SECOND_MS);
  }

  async function recordStep(type: TripEventInput['type'], note?: string): Promise<void> {
    if (time > present) return;
    const event = { id: randomUUID(), type, note, ...pickNearbyPoint(random, position) };
    await recordTripEvent(withTime(dependencies, time), driver, trip.id, event);
  }

  async function driveTo(destination: Coordinates): Promise<void> {
    const speedKmh = random.number.int({ min: 24, max: 38 });
    const pings = [];
    for (const fix of traceRoute(roadNetwork.findRoute(position, destination), speedKmh, PING_INTERVAL_MS)) {
      time = addMilliseconds(time, PING_INTERVAL_MS);
      if (time > present) break;
      position = { lat: fix.lat, lng: fix.lng };
      pings.push({ ...fix, accuracyM: 8, battery: 82, tripId: trip.id, recordedAt: time.toISOString() });
    }
    await recordPings(withTime(dependencies, time), pingWriter, driver, pings);
  }

  async function uploadProofs(): Promise<void> {
    if (time > present) return;
    const recipientName = pickRecipientName(random);
    const isAwaitingReview = addMilliseconds(time, REVIEW_DELAY_MS) >= present;
    const fault = isAwaitingReview ? PROOF_FAULTS[Number(trip.ref.slice(2)) % PROOF_FAULTS.length] : 'none';
    const photoSource = fault === 'gallery' ? 'gallery' : 'camera';
    const capturePoint = fault === 'far' ? { ...position, lat: position.lat + FAR_PROOF_OFFSET_DEGREES } : position;
    for (const kind of listRequiredProofKinds(trip.proofRequired)) {
      const id = randomUUID();
      const source = kind === 'photo' ? photoSource : undefined;
      const location = { ...pickNearbyPoint(random, capturePoint), accuracyM: 8 };
      const fields = {
        id,
        tripId: trip.id,
        kind,
        source,
        recipientName,
        capturedAt: time.toISOString(),
        ...location,
      } as const;
      await uploadProof(withTime(dependencies, time), driver, fields, random.helpers.arrayElement(proofImages[kind]));
      proofIds.push(id);
    }
  }

  // Dispatch needs a recent fix.
  const firstPing = { ...origin, accuracyM: 8, recordedAt: time.toISOString() };
  await recordPings(withTime(dependencies, time), pingWriter, driver, [firstPing]);
  advanceTime(10, 50);
  await dispatchTrip(withTime(dependencies, time), manager, { tripId: trip.id, driverId: driver.userId });
  advanceTime(5, 40);
  await recordStep('accepted');
  await driveTo(getStopCoordinates(trip, 'pickup'));
  await recordStep('at_pickup');
  advanceTime(60, 300);
  await recordStep('picked_up');
  await driveTo(getStopCoordinates(trip, 'dropoff'));
  await recordStep('at_dropoff');
  advanceTime(60, 240);

  if (random.datatype.boolean(0.025)) {
    await recordStep('failed', random.helpers.arrayElement(FAILURE_REASONS));
    return position;
  }
  await uploadProofs();
  await recordStep('delivered');
  const reviewTime = addMilliseconds(time, REVIEW_DELAY_MS);
  if (reviewTime < present) await reviewProofs(withTime(dependencies, reviewTime), manager, trip.id, proofIds);
  return position;
}
