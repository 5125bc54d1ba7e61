import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createDiskFileStorage } from '@fleet/server/adapters/disk-file-storage';
import { parseConfig } from '@fleet/server/config';
import { createDatabase } from '@fleet/server/database/database';
import type { Dependencies } from '@fleet/server/dependencies';
import { createJobQueue } from '@fleet/server/jobs/job-queue';
import { createLogger } from '@fleet/server/logger';
import type { FakeClock } from '../fakes/fake-clock.ts';
import { createFakeEmailSender, type FakeEmailSender } from '../fakes/fake-email-sender.ts';
import { fakeGeocoder } from '../fakes/fake-geocoder.ts';
import { createFakePushSender, type FakePushSender } from '../fakes/fake-push-sender.ts';
import { createTestDatabase } from './test-database.ts';

export interface TestDependencies extends Dependencies {
  clock: FakeClock;
  emailSender: FakeEmailSender;
  pushSender: FakePushSender;
  /** Deletes the database and the storage directory. */
  deleteData(): Promise<void>;
}

/** A new database and storage directory, with fakes for the clock and the external services. */
export async function createTestDependencies(
  clock: FakeClock,
  { environment }: { environment?: NodeJS.ProcessEnv } = {},
): Promise<TestDependencies> {
  const testDatabase = await createTestDatabase();
  const config = parseConfig({
    DATABASE_URL: testDatabase.url,
    TOKEN_SECRET: 'test-token-secret-of-at-least-32-characters',
    STORAGE_DIRECTORY: await mkdtemp(path.join(tmpdir(), 'fleet-storage-')),
    PUBLIC_URL: 'http://localhost',
    LOG_LEVEL: 'error',
    ...environment,
  });
  const logger = createLogger(config.LOG_LEVEL);

  return {
    config,
    logger,
    clock,
    database: createDatabase(config.DATABASE_URL, logger),
    jobQueue: createJobQueue(config.DATABASE_URL, logger, clock.jobClock),
    emailSender: createFakeEmailSender(),
    pushSender: createFakePushSender(),
    geocoder: fakeGeocoder,
    fileStorage: createDiskFileStorage(config.STORAGE_DIRECTORY),
    async deleteData() {
      await testDatabase.drop();
      await rm(config.STORAGE_DIRECTORY, { recursive: true });
    },
  };
}
