import { randomUUID } from 'node:crypto';
import type { Trip } from '@fleet/contract/trips';
import type { Coordinates } from '@fleet/domain/geo';
import { DEMO_CUSTOMERS } from '../demo-addresses.ts';
import { pickBatteryPercent, pickNearbyPoint } from '../demo-content.ts';
import type { DemoDriver } from '../demo-fleet.ts';
import { captureProofs } from '../demo-proofs.ts';
import type { RouteFix } from '../route-trace.ts';
import { planDrive, planStop, planTripSteps, type PlannedStep, type PlanOptions } from '../trip-plan.ts';
import { getResponseBody, uploadProof, type SignedInClient } from './api-client.ts';

const IDLE_STOP_SECONDS = { min: 60, max: 180 };

/** Without a trip, a driver waits or moves closer to a customer. */
function planIdleFixes(options: PlanOptions, { activity }: DemoDriver, position: Coordinates): RouteFix[] {
  const { random } = options;
  return activity === 'driving' && random.datatype.boolean()
    ? planDrive(options, position, random.helpers.arrayElement(DEMO_CUSTOMERS))
    : planStop(options, position, IDLE_STOP_SECONDS);
}

async function recordStep(
  { random }: PlanOptions,
  { api }: SignedInClient,
  trip: Trip,
  step: PlannedStep,
): Promise<void> {
  if (step.type === 'delivered') {
    for (const proof of await captureProofs(random, trip, new Date())) await uploadProof(api, proof);
  }
  const body = { id: randomUUID(), type: step.type, ...pickNearbyPoint(random, step.position) };
  await getResponseBody(api.POST('/trips/{id}/events', { params: { path: { id: trip.id } }, body }));
}

/** Returns the function that sends the driver's next fix. It continues from whatever state the server holds. */
export function createDriverTick(
  options: PlanOptions,
  client: SignedInClient,
  driver: DemoDriver,
  startPosition: Coordinates,
): () => Promise<void> {
  const battery = pickBatteryPercent(options.random);
  let position = startPosition;
  let plannedTripVersion: string | undefined;
  let nextStep: PlannedStep | undefined;
  let remainingFixes: RouteFix[] = [];

  return async () => {
    const { openTrip, shiftStartedAt } = await getResponseBody(client.api.GET('/shift'));
    if (!shiftStartedAt) return;

    const tripVersion = openTrip ? `${openTrip.id}:${openTrip.version}` : undefined;
    if (tripVersion !== plannedTripVersion || remainingFixes.length === 0) {
      plannedTripVersion = tripVersion;
      nextStep = openTrip ? planTripSteps(options, openTrip, position)[0] : undefined;
      remainingFixes = nextStep?.fixes ?? planIdleFixes(options, driver, position);
    }

    const fix = remainingFixes.shift();
    if (!fix) return;
    position = fix;
    const ping = { ...fix, accuracyM: 8, battery, tripId: openTrip?.id, recordedAt: new Date().toISOString() };
    await getResponseBody(client.api.POST('/pings', { body: { pings: [ping] } }));
    if (openTrip && nextStep && remainingFixes.length === 0) await recordStep(options, client, openTrip, nextStep);
  };
}
