import { en, Faker } from '@faker-js/faker';
import {
  addDays,
  countDaysBetween,
  formatLocalDate,
  getLocalDate,
  toInstant,
  type LocalDate,
} from '@fleet/domain/calendar';
import { addMilliseconds, HOUR_MS, MINUTE_MS } from '@fleet/domain/time';
import type { Dependencies } from '@fleet/server/dependencies';
import { markAllAlertsRead } from '@fleet/server/features/alerts/alert-inbox-service';
import { createPingWriter } from '@fleet/server/features/pings/ping-writer';
import { clamp } from 'es-toolkit';
import { createFakeEmailSender } from '../fakes/fake-email-sender.ts';
import { DEMO_ORGANISATION } from './demo-fleet.ts';
import { drawProofImages } from './demo-images.ts';
import type { RoadNetwork } from './road-network.ts';
import { withTime } from './seed-clock.ts';
import { seedDay, type WorkDay } from './seed-day.ts';
import { seedDocuments } from './seed-documents.ts';
import { seedFleet, type SeededDriver } from './seed-fleet.ts';
import { seedPresent } from './seed-present.ts';

const HISTORY_DAY_COUNT = 30;
const RANDOM_SEED = 7;
const { timeZone } = DEMO_ORGANISATION;

function planPastDay(date: LocalDate, today: LocalDate, drivers: SeededDriver[]): WorkDay {
  const hours = { start: toInstant(date, '08:00', timeZone), end: toInstant(date, '18:00', timeZone) };
  const isWeekend = ['Sat', 'Sun'].includes(formatLocalDate(date, 'ddd'));
  const isRecent = countDaysBetween(date, today) < 7;
  if (isWeekend) return { hours, drivers, tripCount: { min: 0, max: 2 } };
  return { hours, drivers, tripCount: isRecent ? { min: 2, max: 4 } : { min: 1, max: 2 } };
}

/** Starts at 08:00, or up to five hours before `now` when that is earlier, so that the day has deliveries. */
function planToday(now: Date, drivers: SeededDriver[]): WorkDay {
  const today = getLocalDate(now, timeZone);
  const [midnight, morning] = [toInstant(today, '00:00', timeZone), toInstant(today, '08:00', timeZone)];
  const start = new Date(clamp(now.getTime() - 5 * HOUR_MS, midnight.getTime(), morning.getTime()));
  const hours = { start, end: addMilliseconds(now, -30 * MINUTE_MS) };
  return { hours, drivers: drivers.filter((driver) => driver.licenseDaysLeft >= 0), tripCount: { min: 2, max: 4 } };
}

/** Fills an empty, prepared database through the real services. Job workers must not be running. */
export async function seedDemo(liveDependencies: Dependencies, roadNetwork: RoadNetwork): Promise<void> {
  const now = liveDependencies.clock.now();
  const dependencies = withTime({ ...liveDependencies, emailSender: createFakeEmailSender() }, now);
  const random = new Faker({ locale: en, seed: RANDOM_SEED });
  const today = getLocalDate(now, timeZone);
  const firstDate = addDays(today, -HISTORY_DAY_COUNT);

  const fleet = await seedFleet(withTime(dependencies, toInstant(firstDate, '07:00', timeZone)), random);
  const pingWriter = createPingWriter(dependencies);
  const context = {
    dependencies,
    pingWriter,
    roadNetwork,
    proofImages: await drawProofImages(),
    manager: fleet.manager,
  };

  for (let date = firstDate; date < today; date = addDays(date, 1)) {
    const licensedDrivers = fleet.drivers.filter((driver) => addDays(today, driver.licenseDaysLeft) >= date);
    await seedDay(context, random, planPastDay(date, today, licensedDrivers));
  }
  await seedDay(context, random, planToday(now, fleet.drivers));
  await seedDocuments(withTime(dependencies, addMilliseconds(now, -25 * MINUTE_MS)), random, fleet);
  await markAllAlertsRead(dependencies, fleet.admin);
  await markAllAlertsRead(dependencies, fleet.manager);
  await seedPresent(context, random, fleet.drivers);

  await pingWriter.close();
  // The offer timeouts, e-mails and push messages of the past have nothing left to do.
  await dependencies.jobQueue.deleteAllJobs();
}
