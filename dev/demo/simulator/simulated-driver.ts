import { randomUUID } from 'node:crypto';
import type { Faker } from '@faker-js/faker';
import type { Trip, TripEventInput } from '@fleet/contract/trips';
import type { Coordinates } from '@fleet/domain/geo';
import { listRequiredProofKinds } from '@fleet/domain/proof';
import { SECOND_MS } from '@fleet/domain/time';
import type { TripState } from '@fleet/domain/trip-state';
import { getStopCoordinates } from '@fleet/domain/trip-stops';
import { DEMO_CUSTOMERS } from '../demo-addresses.ts';
import { pickNearbyPoint, pickRecipientName } from '../demo-content.ts';
import type { DemoDriver } from '../demo-fleet.ts';
import type { ProofImages } from '../demo-images.ts';
import type { RoadNetwork } from '../road-network.ts';
import { traceRoute, type RouteFix } from '../route-trace.ts';
import { unwrap, uploadProofFile, type SignedInClient } from './api-client.ts';

export const DRIVER_TICK_MS = 5 * SECOND_MS;
const STOP_DURATION_TICK_COUNT = 4;

const NEXT_STEP: Partial<Record<TripState, TripEventInput['type']>> = {
  assigned: 'accepted',
  accepted: 'at_pickup',
  at_pickup: 'picked_up',
  picked_up: 'at_dropoff',
  at_dropoff: 'delivered',
};

export interface SimulationContext {
  roadNetwork: RoadNetwork;
  proofImages: ProofImages;
  random: Faker;
}

/** Returns the function that advances the driver by one tick. It continues from whatever state the server holds. */
export function createDriverTick(
  { roadNetwork, proofImages, random }: SimulationContext,
  { api }: SignedInClient,
  driver: DemoDriver,
  startPosition: Coordinates,
): () => Promise<void> {
  let position = startPosition;
  let plannedTripVersion: string | undefined;
  let remainingFixes: RouteFix[] = [];

  function planDrive(destination: Coordinates): RouteFix[] {
    const speedKmh = random.number.int({ min: 36, max: 52 });
    return traceRoute(roadNetwork.findRoute(position, destination), speedKmh, DRIVER_TICK_MS);
  }

  function planStop(tickCount: number): RouteFix[] {
    return Array.from({ length: tickCount }, () => ({ ...position, heading: 0, speedKmh: 0 }));
  }

  function planFixes(trip: Trip | null): RouteFix[] {
    if (!trip) {
      const isCruising = driver.activity === 'driving' && random.datatype.boolean();
      return isCruising ? planDrive(random.helpers.arrayElement(DEMO_CUSTOMERS)) : planStop(24);
    }
    if (trip.state === 'accepted') return planDrive(getStopCoordinates(trip, 'pickup'));
    if (trip.state === 'picked_up') return planDrive(getStopCoordinates(trip, 'dropoff'));
    return planStop(trip.state === 'assigned' ? 1 : STOP_DURATION_TICK_COUNT);
  }

  async function uploadProofs(trip: Trip): Promise<void> {
    const recipientName = pickRecipientName(random);
    const location = { ...pickNearbyPoint(random, position), accuracyM: 8 };
    for (const kind of listRequiredProofKinds(trip.proofRequired)) {
      const fields = { id: randomUUID(), tripId: trip.id, kind, recipientName, capturedAt: new Date().toISOString() };
      const source = kind === 'photo' ? ({ source: 'camera' } as const) : {};
      await uploadProofFile(api, { ...fields, ...location, ...source }, random.helpers.arrayElement(proofImages[kind]));
    }
  }

  async function recordNextStep(trip: Trip): Promise<void> {
    const type = NEXT_STEP[trip.state];
    if (!type) return;
    if (type === 'delivered') await uploadProofs(trip);
    const body = { id: randomUUID(), type, ...pickNearbyPoint(random, position) };
    await unwrap(api.POST('/trips/{id}/events', { params: { path: { id: trip.id } }, body }));
  }

  return async () => {
    const { openTrip, shiftStartedAt } = await unwrap(api.GET('/shift'));
    if (!shiftStartedAt) return;

    const tripVersion = openTrip ? `${openTrip.id}:${openTrip.version}` : undefined;
    if (tripVersion !== plannedTripVersion || remainingFixes.length === 0) remainingFixes = planFixes(openTrip);
    plannedTripVersion = tripVersion;

    const fix = remainingFixes.shift();
    if (!fix) return;
    position = { lat: fix.lat, lng: fix.lng };
    const ping = { ...fix, accuracyM: 8, battery: 76, tripId: openTrip?.id, recordedAt: new Date().toISOString() };
    await unwrap(api.POST('/pings', { body: { pings: [ping] } }));
    if (openTrip && remainingFixes.length === 0) await recordNextStep(openTrip);
  };
}
