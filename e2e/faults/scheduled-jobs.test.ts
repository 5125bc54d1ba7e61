import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { createFakeClock } from '@fleet/dev/fakes/fake-clock';
import { KNOWN_ADDRESSES } from '@fleet/dev/fakes/fake-geocoder';
import { createAvailableDriver } from '@fleet/dev/testing/fleet-factories';
import { createPhoto } from '@fleet/dev/testing/image-factories';
import { createAdmin } from '@fleet/dev/testing/user-factories';
import { addMilliseconds, DAY_MS, MINUTE_MS } from '@fleet/domain/time';
import { raiseStaleLocationAlerts } from '@fleet/server/features/drivers/stale-location-service';
import { uploadDocumentFile } from '@fleet/server/features/uploads/document-upload-service';
import { afterAll, expect, it } from 'vitest';
import { createDeployment } from './support/deployment.ts';
import { insertJob, waitForJobs } from './support/job-table.ts';

const deployment = await createDeployment();
afterAll(() => deployment.stop());
const { database, config } = deployment;

/** Creates a driver on shift. `pastDependencies` has the clock set back by `ageMs`. */
async function createPastDriver(ageMs: number) {
  const pastDependencies = { ...deployment, clock: createFakeClock(addMilliseconds(new Date(), -ageMs)) };
  return {
    pastDependencies,
    driver: await createAvailableDriver(pastDependencies, (await createAdmin(pastDependencies)).orgId),
  };
}

async function runJob(queueName: string) {
  await insertJob(database, queueName);
  await waitForJobs(database, queueName);
}

// The last scan and the last fix precede an outage of 10 minutes, which ends when the process starts.
const beforeOutage = await createPastDriver(10 * MINUTE_MS);
await raiseStaleLocationAlerts(beforeOutage.pastDependencies);
await deployment.startInstance({ PING_RETENTION_DAYS: '7' });

it('raises no stale alert on starting after an outage', async () => {
  await runJob('raise-stale-location-alerts');

  expect(await database.selectFrom('alerts').selectAll().execute()).toEqual([]);
});

it('deletes the pings older than PING_RETENTION_DAYS', async () => {
  const { pastDependencies, driver } = await createPastDriver(8 * DAY_MS);
  const { lat, lng } = KNOWN_ADDRESSES.pickup;
  const ping = { orgId: driver.orgId, driverId: driver.userId, lat, lng, accuracyM: 10 };
  const recentPing = { ...ping, recordedAt: new Date().toISOString() };
  const oldPing = { ...ping, recordedAt: pastDependencies.clock.now().toISOString() };
  await database.insertInto('locationPings').values([oldPing, recentPing]).execute();

  await runJob('delete-expired-pings');

  expect(await database.selectFrom('locationPings').selectAll().execute()).toMatchObject([recentPing]);
});

it('deletes a file that no document has used for 7 days', async () => {
  const { pastDependencies, driver } = await createPastDriver(8 * DAY_MS);
  const fields = { id: randomUUID(), ownerType: 'driver', ownerId: driver.userId } as const;
  const { fileKey } = await uploadDocumentFile(pastDependencies, driver, fields, await createPhoto());

  await runJob('delete-orphan-uploads');

  expect(existsSync(path.join(config.STORAGE_DIRECTORY, fileKey))).toBe(false);
});
