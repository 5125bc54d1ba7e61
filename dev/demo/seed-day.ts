import { en, Faker } from '@faker-js/faker';
import type { Trip } from '@fleet/contract/trips';
import type { InstantRange } from '@fleet/domain/calendar';
import { addMilliseconds, getElapsedMs, HOUR_MS, MINUTE_MS } from '@fleet/domain/time';
import { endShift, startShift } from '@fleet/server/features/shifts/shift-service';
import { createTrip } from '@fleet/server/features/trips/trip-service';
import { range, sortBy } from 'es-toolkit';
import { pickTripFields } from './demo-content.ts';
import { withTime } from './seed-clock.ts';
import type { SeededDriver } from './seed-fleet.ts';
import { seedTripRun, type SeedContext } from './seed-trip.ts';

// Longer than any trip, so that one driver's trips never overlap.
const TRIP_SLOT_MS = 1.25 * HOUR_MS;

export interface WorkDay {
  hours: InstantRange;
  drivers: SeededDriver[];
  tripCount: { min: number; max: number };
}

function pickTripStarts(random: Faker, { hours, tripCount }: WorkDay): Date[] {
  const slotCount = Math.max(0, Math.floor(getElapsedMs(hours.start, hours.end) / TRIP_SLOT_MS));
  return random.helpers
    .arrayElements(range(slotCount), random.number.int(tripCount))
    .map((slot) => addMilliseconds(hours.start, slot * TRIP_SLOT_MS + random.number.int(15 * MINUTE_MS)));
}

/** Seeds one day of finished shifts and trips. */
export async function seedDay(context: SeedContext, random: Faker, day: WorkDay): Promise<void> {
  const { dependencies, manager } = context;
  const plans = day.drivers.flatMap((driver) => pickTripStarts(random, day).map((start) => ({ driver, start })));

  // Created one at a time, so that references follow the order of creation.
  const createdTrips: { driver: SeededDriver; trip: Trip }[] = [];
  for (const { driver, start } of sortBy(plans, ['start'])) {
    const trip = await createTrip(withTime(dependencies, start), manager, pickTripFields(random, start));
    createdTrips.push({ driver, trip });
  }

  async function seedShift(driver: SeededDriver): Promise<void> {
    // One generator per driver keeps the result independent of the order in which concurrent shifts run.
    const driverRandom = new Faker({ locale: en, seed: random.number.int() });
    let origin = driver.home;
    await startShift(withTime(dependencies, day.hours.start), driver.actor);
    for (const { trip } of createdTrips.filter((created) => created.driver === driver)) {
      origin = await seedTripRun(context, { trip, driver: driver.actor, origin, random: driverRandom });
    }
    await endShift(withTime(dependencies, day.hours.end), driver.actor);
  }

  await Promise.all(day.drivers.map(seedShift));
}
