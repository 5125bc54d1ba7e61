import { randomUUID } from 'node:crypto';
import type { Trip } from '@fleet/contract/trips';
import { getLocalDate } from '@fleet/domain/calendar';
import { toEpochMs } from '@fleet/domain/time';
import { isInProgress } from '@fleet/domain/trip-state';
import { clearDriverIssue } from '@fleet/server/features/drivers/driver-service';
import { recordTripEvent } from '@fleet/server/features/trips/trip-event-service';
import { listTrips } from '@fleet/server/features/trips/trip-list-service';
import { DEMO_ORGANISATION } from './demo-fleet.ts';
import { withTime, type SeedContext } from './seed-context.ts';
import { renewLicense } from './seed-documents.ts';
import { seedTripRun } from './seed-trip.ts';
import { listStoredDrivers, type StoredDriver } from './stored-fleet.ts';
import { planTripSteps } from './trip-plan.ts';

function finishTrip(context: SeedContext, trip: Trip, driver: StoredDriver, lastEventTime: Date): Promise<void> {
  const { actor, home, record } = driver;
  const origin = { lat: record.lat ?? home.lat, lng: record.lng ?? home.lng };
  const start = new Date(Math.max(toEpochMs(lastEventTime), toEpochMs(record.fixAt ?? lastEventTime)));
  return seedTripRun(context, { trip, driver: actor, origin, start, steps: planTripSteps(context, trip, origin) });
}

async function cancelOverdueTrip({ dependencies, manager }: SeedContext, trip: Trip): Promise<void> {
  const windowEnd = new Date(trip.windowEnd);
  if (windowEnd > dependencies.clock.now()) return;
  const event = { id: randomUUID(), type: 'cancelled', note: 'The customer cancelled the order' } as const;
  await recordTripEvent(withTime(dependencies, windowEnd), manager, trip.id, event);
}

/** Ends the trips that the simulator created or drives, and makes the demo's drivers eligible again. */
export async function finishPreviousRun(context: SeedContext, lastEventTime: Date): Promise<void> {
  const { dependencies, manager } = context;
  const today = getLocalDate(dependencies.clock.now(), DEMO_ORGANISATION.timeZone);
  const drivers = await listStoredDrivers(dependencies, manager);
  const currentTrips = await listTrips(dependencies, manager, { scope: 'current', limit: 1000 });

  for (const trip of currentTrips.items) {
    const driver = drivers.find(({ actor }) => actor.userId === trip.driverId);
    const isSimulated = trip.createdBy === manager.userId || driver?.activity === 'driving';
    if (!isSimulated) continue;
    if (!isInProgress(trip.state)) await cancelOverdueTrip(context, trip);
    else if (driver) await finishTrip(context, trip, driver, lastEventTime);
  }

  for (const driver of drivers) {
    const { actor, issueReason, licenseDaysLeft, licenseExpiresOn = today } = driver;
    if (issueReason) await clearDriverIssue(dependencies, manager, actor.userId);
    if (licenseDaysLeft >= 0 && licenseExpiresOn < today) await renewLicense(dependencies, manager, driver);
  }
}
