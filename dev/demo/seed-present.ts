import { addMilliseconds, MINUTE_MS } from '@fleet/domain/time';
import { flagDriverIssue } from '@fleet/server/features/drivers/driver-service';
import { recordPings } from '@fleet/server/features/pings/ping-service';
import { startShift } from '@fleet/server/features/shifts/shift-service';
import { createTrip } from '@fleet/server/features/trips/trip-service';
import { sumBy } from 'es-toolkit';
import { DEMO_CUSTOMERS } from './demo-addresses.ts';
import { pickBatteryPercent, pickTripFields, pickTripStops } from './demo-content.ts';
import { createStationaryFix } from './route-trace.ts';
import { withTime, type SeedContext } from './seed-context.ts';
import { seedTripRun, type TripRun } from './seed-trip.ts';
import type { StoredDriver } from './stored-fleet.ts';
import { planTripSteps, type PlannedStep } from './trip-plan.ts';

interface LatestTrip extends Pick<TripRun, 'proofFault'> {
  state: PlannedStep['type'];
  customerIndex: number;
  deliveryAgeMinutes?: number;
}

/** One for each driver with the activity `driving`. */
const LATEST_TRIPS: LatestTrip[] = [
  { state: 'picked_up', customerIndex: 6 },
  { state: 'picked_up', customerIndex: 5 },
  { state: 'at_pickup', customerIndex: 4 },
  { state: 'accepted', customerIndex: 3 },
  { state: 'delivered', customerIndex: 8, deliveryAgeMinutes: 19, proofFault: 'far_from_dropoff' },
  { state: 'delivered', customerIndex: 7, deliveryAgeMinutes: 3 },
  { state: 'delivered', customerIndex: 1, deliveryAgeMinutes: 11, proofFault: 'from_gallery' },
];
const SHIFT_AGE_MINUTES = { min: 290, max: 320 };
const FIX_AGE_MINUTES = { driving: 0, parked: 0, silent: 7, off_shift: 20 };
const ISSUE_AGE_MINUTES = 9;
const UNASSIGNED_WINDOW_OFFSETS_MINUTES = [-15, 40, 70];

function getTimeFromNow({ dependencies }: SeedContext, minutes: number): Date {
  return addMilliseconds(dependencies.clock.now(), minutes * MINUTE_MS);
}

/** The time since dispatch. A trip in progress is halfway from its state to the next. */
function getTripAgeMs({ profile }: SeedContext, steps: PlannedStep[], latestTrip: LatestTrip): number {
  const { state, deliveryAgeMinutes = 0 } = latestTrip;
  const getDurationMs = ({ fixes }: PlannedStep): number => fixes.length * profile.fixIntervalMs;
  const completedSteps = steps.slice(0, steps.findIndex(({ type }) => type === state) + 1);
  const nextStep = steps[completedSteps.length];
  return (
    sumBy(completedSteps, getDurationMs) + (nextStep ? getDurationMs(nextStep) / 2 : deliveryAgeMinutes * MINUTE_MS)
  );
}

async function seedLatestTrip(context: SeedContext, driver: StoredDriver, latestTrip: LatestTrip): Promise<void> {
  const { dependencies, random, manager } = context;
  const { customerIndex, proofFault } = latestTrip;
  const stops = pickTripStops(random, DEMO_CUSTOMERS[customerIndex]);
  const steps = planTripSteps(context, { ...stops, state: 'unassigned' }, driver.home);
  const start = addMilliseconds(dependencies.clock.now(), -getTripAgeMs(context, steps, latestTrip));
  const fields = pickTripFields(random, start, stops);
  const trip = await createTrip(withTime(dependencies, start), manager, { ...fields, proofRequired: 'both' });
  await seedTripRun(context, { trip, driver: driver.actor, origin: driver.home, start, steps, proofFault });
}

async function seedHomeFix(context: SeedContext, { actor, activity, home }: StoredDriver): Promise<void> {
  const { dependencies, pingWriter, random } = context;
  const recordedAt = getTimeFromNow(context, -FIX_AGE_MINUTES[activity]).toISOString();
  const ping = { ...createStationaryFix(home), accuracyM: 8, battery: pickBatteryPercent(random), recordedAt };
  await recordPings(dependencies, pingWriter, actor, [ping]);
}

/** Seeds what the Dashboard shows at first: drivers on shift, trips in progress and trips that wait for dispatch. */
export async function seedPresent(context: SeedContext, drivers: StoredDriver[]): Promise<void> {
  const { dependencies, random, manager } = context;
  const drivingDrivers = drivers.filter(({ activity }) => activity === 'driving');

  for (const driver of drivers) {
    const shiftStart = getTimeFromNow(context, -random.number.int(SHIFT_AGE_MINUTES));
    const latestTrip = LATEST_TRIPS[drivingDrivers.indexOf(driver)];
    if (driver.activity !== 'off_shift') await startShift(withTime(dependencies, shiftStart), driver.actor);
    if (latestTrip) await seedLatestTrip(context, driver, latestTrip);
    if (!latestTrip || latestTrip.state === 'delivered') await seedHomeFix(context, driver);
  }

  for (const [index, minutes] of UNASSIGNED_WINDOW_OFFSETS_MINUTES.entries()) {
    const stops = pickTripStops(random, DEMO_CUSTOMERS[index]);
    await createTrip(dependencies, manager, pickTripFields(random, getTimeFromNow(context, minutes), stops));
  }
}

export async function seedDriverIssues(context: SeedContext, drivers: StoredDriver[]): Promise<void> {
  const dependencies = withTime(context.dependencies, getTimeFromNow(context, -ISSUE_AGE_MINUTES));
  for (const { actor, issueReason } of drivers) {
    if (issueReason) await flagDriverIssue(dependencies, actor, actor.userId, { reason: issueReason });
  }
}
