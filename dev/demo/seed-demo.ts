import { addDays, getLocalDate, toInstant } from '@fleet/domain/calendar';
import { addMilliseconds, getElapsedMs, MINUTE_MS, SECOND_MS } from '@fleet/domain/time';
import type { Dependencies } from '@fleet/server/dependencies';
import { markAllAlertsRead } from '@fleet/server/features/alerts/alert-inbox-service';
import { hasOrganisations } from '@fleet/server/features/organisations/organisation-queries';
import { createPingWriter } from '@fleet/server/features/pings/ping-writer';
import { DiscardingJobQueue } from '../fakes/discarding-job-queue.ts';
import { createFakeEmailSender } from '../fakes/fake-email-sender.ts';
import { createRandom } from './demo-content.ts';
import { DEMO_ADMIN, DEMO_MANAGER, DEMO_ORGANISATION } from './demo-fleet.ts';
import { finishPreviousRun } from './finish-previous-run.ts';
import type { RoadNetwork } from './road-network.ts';
import { withTime, type SeedContext } from './seed-context.ts';
import { seedFleet } from './seed-fleet.ts';
import { seedHistory } from './seed-history.ts';
import { seedDriverIssues, seedPresent } from './seed-present.ts';
import { MAX_TRIP_DURATION_MS } from './seed-trip.ts';
import { findLastTripEventTime, getDemoActor, listStoredDrivers } from './stored-fleet.ts';
import type { DrivingProfile } from './trip-plan.ts';

const { timeZone } = DEMO_ORGANISATION;
const DOCUMENT_AGE_MS = 25 * MINUTE_MS;
// The previous run's last trips must end before the present ones start. After a shorter gap the simulator continues.
const MIN_GAP_MS = 2 * MAX_TRIP_DURATION_MS;
const DRIVING_PROFILE: DrivingProfile = {
  fixIntervalMs: 15 * SECOND_MS,
  speedKmh: { min: 26, max: 38 },
  stopSeconds: { min: 60, max: 270 },
};

async function seedActivity(context: SeedContext, historyStart: Date): Promise<void> {
  const { dependencies, manager } = context;
  const lastEventTime = await findLastTripEventTime(dependencies.database, manager.orgId);
  if (lastEventTime && getElapsedMs(lastEventTime, dependencies.clock.now()) < MIN_GAP_MS) return;
  if (lastEventTime) await finishPreviousRun(context, lastEventTime);

  const gapStart = lastEventTime && addMilliseconds(lastEventTime, MAX_TRIP_DURATION_MS);
  const drivers = await listStoredDrivers(dependencies, manager);
  const freeDrivers = drivers.filter(({ record }) => record.openTripId === null && record.issueReason === null);
  await seedHistory(context, freeDrivers, gapStart && gapStart > historyStart ? gapStart : historyStart);
  await seedPresent(context, freeDrivers);

  await markAllAlertsRead(dependencies, manager);
  await markAllAlertsRead(dependencies, await getDemoActor(dependencies.database, DEMO_ADMIN));
  await seedDriverIssues(context, freeDrivers);
}

/**
 * Brings the demo in a prepared database up to the clock's time, through the real services. An empty database gets
 * the fleet and `historyDayCount` days of trips. A later call adds the trips since the last one.
 */
export async function seedDemo(
  serverDependencies: Dependencies,
  roadNetwork: RoadNetwork,
  historyDayCount = 30,
): Promise<void> {
  const { clock, config, database } = serverDependencies;
  const now = clock.now();
  // The e-mails, push messages and offer timeouts of the past have nothing left to do.
  const fakes = { emailSender: createFakeEmailSender(), jobQueue: new DiscardingJobQueue(config.DATABASE_URL) };
  const dependencies = withTime({ ...serverDependencies, ...fakes }, now);
  const historyStart = toInstant(addDays(getLocalDate(now, timeZone), -historyDayCount), '07:00', timeZone);

  if (!(await hasOrganisations(database))) {
    await seedFleet(withTime(dependencies, addMilliseconds(now, -DOCUMENT_AGE_MS)), historyStart);
  }
  const manager = await getDemoActor(database, DEMO_MANAGER);
  const random = createRandom(now.toISOString());
  const pingWriter = createPingWriter(dependencies);
  const context = { dependencies, pingWriter, roadNetwork, profile: DRIVING_PROFILE, random, manager };
  await seedActivity(context, historyStart).finally(() => pingWriter.close());
}
