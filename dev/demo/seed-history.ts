import type { Faker } from '@faker-js/faker';
import type { Trip } from '@fleet/contract/trips';
import {
  countDaysBetween,
  formatLocalDate,
  getLocalDate,
  listDates,
  toInstant,
  type InstantRange,
  type LocalDate,
} from '@fleet/domain/calendar';
import { addMilliseconds, MINUTE_MS, SECOND_MS } from '@fleet/domain/time';
import { endShift, startShift } from '@fleet/server/features/shifts/shift-service';
import { createTrip } from '@fleet/server/features/trips/trip-service';
import { range, sortBy } from 'es-toolkit';
import { createRandom, pickFailureReason, pickTripFields } from './demo-content.ts';
import { DEMO_ORGANISATION } from './demo-fleet.ts';
import { withTime, type SeedContext } from './seed-context.ts';
import { MAX_TRIP_DURATION_MS, seedTripRun } from './seed-trip.ts';
import type { StoredDriver } from './stored-fleet.ts';
import { planTripSteps } from './trip-plan.ts';

const { timeZone } = DEMO_ORGANISATION;
const MAX_START_JITTER_MS = 15 * MINUTE_MS;
// A driver has at most one trip per slot, so that the trips never overlap.
const SLOT_DURATION_MS = MAX_START_JITTER_MS + MAX_TRIP_DURATION_MS;
const MIN_TODAY_SLOT_COUNT = 3;
const DISPATCH_DELAY_MS = { min: 20 * SECOND_MS, max: 3 * MINUTE_MS };
// One trip in this many has the long delay, which makes most of those late.
const LONG_DELAY_INTERVAL = 8;
const LONG_DISPATCH_DELAY_MS = { min: 25 * MINUTE_MS, max: 40 * MINUTE_MS };

interface WorkDay {
  hours: InstantRange;
  tripsPerDriver: { min: number; max: number };
}

interface ScheduledTrip {
  trip: Trip;
  driver: StoredDriver;
  start: Date;
}

function planPastDay(date: LocalDate, today: LocalDate): WorkDay {
  const hours = { start: toInstant(date, '08:00', timeZone), end: toInstant(date, '18:00', timeZone) };
  const isWeekend = ['Sat', 'Sun'].includes(formatLocalDate(date, 'ddd'));
  if (isWeekend) return { hours, tripsPerDriver: { min: 0, max: 1 } };
  return { hours, tripsPerDriver: { min: countDaysBetween(date, today) < 7 ? 2 : 1, max: 3 } };
}

/** Starts before 08:00, and even before midnight, where that is needed to have recent deliveries. */
function planToday(now: Date): WorkDay {
  const end = addMilliseconds(now, -MAX_TRIP_DURATION_MS);
  const usualStart = toInstant(getLocalDate(now, timeZone), '08:00', timeZone);
  const latestStart = addMilliseconds(end, -MIN_TODAY_SLOT_COUNT * SLOT_DURATION_MS);
  const start = usualStart < latestStart ? usualStart : latestStart;
  return { hours: { start, end }, tripsPerDriver: { min: 1, max: 3 } };
}

/** The slots are counted back from the end of the day, so that today's last one is recent. */
function pickTripStarts(random: Faker, { hours, tripsPerDriver }: WorkDay): Date[] {
  const slotStarts = range(hours.end.getTime(), hours.start.getTime(), -SLOT_DURATION_MS)
    .map((slotEndMs) => new Date(slotEndMs - SLOT_DURATION_MS))
    .filter((slotStart) => slotStart >= hours.start);
  return random.helpers
    .arrayElements(slotStarts, random.number.int(tripsPerDriver))
    .map((slotStart) => addMilliseconds(slotStart, random.number.int(MAX_START_JITTER_MS)));
}

/** Creates the trips one at a time, so that their references follow the order of creation. */
async function createTrips(
  { dependencies, random, manager }: SeedContext,
  assignments: Omit<ScheduledTrip, 'trip'>[],
): Promise<ScheduledTrip[]> {
  const orders = assignments.map((assignment, index) => {
    const delayMs = random.number.int(index % LONG_DELAY_INTERVAL === 0 ? LONG_DISPATCH_DELAY_MS : DISPATCH_DELAY_MS);
    return { ...assignment, createdAt: addMilliseconds(assignment.start, -delayMs) };
  });
  const scheduledTrips: ScheduledTrip[] = [];
  for (const { driver, start, createdAt } of sortBy(orders, ['createdAt'])) {
    const trip = await createTrip(withTime(dependencies, createdAt), manager, pickTripFields(random, createdAt));
    scheduledTrips.push({ trip, driver, start });
  }
  return sortBy(scheduledTrips, ['start']);
}

async function seedDriverTrips(context: SeedContext, driver: StoredDriver, dayTrips: ScheduledTrip[]): Promise<void> {
  let origin = driver.home;
  for (const { trip, start } of dayTrips.filter((scheduledTrip) => scheduledTrip.driver === driver)) {
    // One generator per trip keeps the result independent of the order in which concurrent drivers run.
    const tripContext = { ...context, random: createRandom(trip.ref) };
    const steps = planTripSteps(tripContext, trip, origin);
    const failureReason = pickFailureReason(tripContext.random);
    await seedTripRun(tripContext, { trip, driver: driver.actor, origin, start, steps, failureReason });
    origin = { lat: trip.dropoffLat, lng: trip.dropoffLng };
  }
}

/** Seeds the finished trips that start after `since`, and leaves `drivers` off shift. */
export async function seedHistory(context: SeedContext, drivers: StoredDriver[], since: Date): Promise<void> {
  const { dependencies, random } = context;
  const now = dependencies.clock.now();
  const today = getLocalDate(now, timeZone);

  await Promise.all(drivers.map(({ actor }) => startShift(withTime(dependencies, since), actor)));
  for (const date of listDates({ startDate: getLocalDate(since, timeZone), endDate: today })) {
    const day = date === today ? planToday(now) : planPastDay(date, today);
    const assignments = drivers
      .filter(({ licenseExpiresOn }) => licenseExpiresOn === undefined || licenseExpiresOn >= date)
      .flatMap((driver) => pickTripStarts(random, day).map((start) => ({ driver, start })))
      .filter(({ start }) => start >= since);
    const dayTrips = await createTrips(context, random.helpers.shuffle(assignments));
    await Promise.all(drivers.map((driver) => seedDriverTrips(context, driver, dayTrips)));
  }
  await Promise.all(drivers.map(({ actor }) => endShift(dependencies, actor)));
}
