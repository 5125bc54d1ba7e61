import type { Faker } from '@faker-js/faker';
import type { Coordinates } from '@fleet/domain/geo';
import { SECOND_MS } from '@fleet/domain/time';
import type { TripState } from '@fleet/domain/trip-state';
import { getStopCoordinates, type TripStops } from '@fleet/domain/trip-stops';
import { range } from 'es-toolkit';
import type { RoadNetwork } from './road-network.ts';
import { createStationaryFix, traceRoute, type RouteFix } from './route-trace.ts';

const STEP_TYPES = ['accepted', 'at_pickup', 'picked_up', 'at_dropoff', 'delivered'] as const;
const ACCEPTANCE_SECONDS = { min: 5, max: 10 };

type StepType = (typeof STEP_TYPES)[number];
type NumberRange = { min: number; max: number };

export interface DrivingProfile {
  fixIntervalMs: number;
  speedKmh: NumberRange;
  /** The time at the pickup and at the drop-off. */
  stopSeconds: NumberRange;
}

export interface PlanOptions {
  roadNetwork: RoadNetwork;
  random: Faker;
  profile: DrivingProfile;
}

export interface PlannedStep {
  type: StepType;
  /** The fixes between the previous step and this one. */
  fixes: RouteFix[];
  position: Coordinates;
}

type PlannedTrip = TripStops & { state: TripState };

export function planDrive(
  { roadNetwork, random, profile }: PlanOptions,
  from: Coordinates,
  to: Coordinates,
): RouteFix[] {
  return traceRoute(roadNetwork.getRoute(from, to), random.number.int(profile.speedKmh), profile.fixIntervalMs);
}

export function planStop({ random, profile }: PlanOptions, position: Coordinates, seconds: NumberRange): RouteFix[] {
  const durationMs = random.number.int(seconds) * SECOND_MS;
  return range(0, durationMs, profile.fixIntervalMs).map(() => createStationaryFix(position));
}

function planStep(options: PlanOptions, trip: PlannedTrip, type: StepType, origin: Coordinates): PlannedStep {
  if (type === 'at_pickup' || type === 'at_dropoff') {
    const position = getStopCoordinates(trip, type === 'at_pickup' ? 'pickup' : 'dropoff');
    return { type, position, fixes: planDrive(options, origin, position) };
  }
  const seconds = type === 'accepted' ? ACCEPTANCE_SECONDS : options.profile.stopSeconds;
  return { type, position: origin, fixes: planStop(options, origin, seconds) };
}

/** The steps that take a driver at `origin` from `trip.state` to the delivery. */
export function planTripSteps(options: PlanOptions, trip: PlannedTrip, origin: Coordinates): PlannedStep[] {
  const completedStepCount = STEP_TYPES.findIndex((type) => type === trip.state) + 1;
  const steps: PlannedStep[] = [];
  for (const type of STEP_TYPES.slice(completedStepCount)) {
    steps.push(planStep(options, trip, type, steps.at(-1)?.position ?? origin));
  }
  return steps;
}
