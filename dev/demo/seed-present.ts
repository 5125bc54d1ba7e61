import type { Faker } from '@faker-js/faker';
import { addMilliseconds, MINUTE_MS } from '@fleet/domain/time';
import { flagDriverIssue } from '@fleet/server/features/drivers/driver-service';
import { recordPings } from '@fleet/server/features/pings/ping-service';
import { startShift } from '@fleet/server/features/shifts/shift-service';
import { createTrip } from '@fleet/server/features/trips/trip-service';
import { DEMO_CUSTOMERS } from './demo-addresses.ts';
import { pickTripFields } from './demo-content.ts';
import { withTime } from './seed-clock.ts';
import type { SeededDriver } from './seed-fleet.ts';
import { seedTripRun, type SeedContext } from './seed-trip.ts';

const ACTIVE_TRIP_AGES_MINUTES = [15, 12, 8, 3];
const WAITING_TRIP_WINDOW_STARTS_MINUTES = [-15, 40, 70];
const FIX_AGE_MINUTES = { driving: 0, parked: 0, silent: 7, off_shift: 20 };

/** Seeds what the Dashboard shows at first: drivers on shift, trips in progress and trips that wait for dispatch. */
export async function seedPresent(context: SeedContext, random: Faker, drivers: SeededDriver[]): Promise<void> {
  const { dependencies, pingWriter, manager } = context;
  const getTimeFromNow = (minutes: number): Date => addMilliseconds(dependencies.clock.now(), minutes * MINUTE_MS);
  const activeTripAges = [...ACTIVE_TRIP_AGES_MINUTES];

  for (const { actor, activity, home, issueReason } of drivers) {
    if (activity !== 'off_shift') await startShift(withTime(dependencies, getTimeFromNow(-30)), actor);

    const tripAgeMinutes = activity === 'driving' ? activeTripAges.shift() : undefined;
    if (tripAgeMinutes === undefined) {
      const recordedAt = getTimeFromNow(-FIX_AGE_MINUTES[activity]).toISOString();
      await recordPings(dependencies, pingWriter, actor, [{ ...home, accuracyM: 8, battery: 76, recordedAt }]);
    } else {
      const start = getTimeFromNow(-tripAgeMinutes);
      const fields = pickTripFields(random, start, DEMO_CUSTOMERS[3 + activeTripAges.length]);
      const trip = await createTrip(withTime(dependencies, start), manager, fields);
      await seedTripRun(context, { trip, driver: actor, origin: home, random });
    }

    if (issueReason) {
      await flagDriverIssue(withTime(dependencies, getTimeFromNow(-9)), actor, actor.userId, { reason: issueReason });
    }
  }

  for (const [index, minutes] of WAITING_TRIP_WINDOW_STARTS_MINUTES.entries()) {
    await createTrip(dependencies, manager, pickTripFields(random, getTimeFromNow(minutes), DEMO_CUSTOMERS[index]));
  }
}
