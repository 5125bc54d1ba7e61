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
import { createTestDatabase, type DatabaseTemplate } from './test-database.ts';

export interface FakeDependencies extends Dependencies {
  clock: FakeClock;
  emailSender: FakeEmailSender;
  pushSender: FakePushSender;
}

export interface TestDependencies extends FakeDependencies {
  /** Deletes the database and the storage directory. */
  deleteData(): Promise<void>;
}

/** The real database and file storage that `environment` names, with fakes for the clock and the external services. */
export function createFakeDependencies(clock: FakeClock, environment: NodeJS.ProcessEnv): FakeDependencies {
  const config = parseConfig({
    TOKEN_SECRET: 'test-token-secret-of-at-least-32-characters',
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
  };
}

/** Fake dependencies on a new database and storage directory. */
export async function createTestDependencies(
  clock: FakeClock,
  { environment, template }: { environment?: NodeJS.ProcessEnv; template?: DatabaseTemplate } = {},
): Promise<TestDependencies> {
  const testDatabase = await createTestDatabase(template);
  const storageDirectory = await mkdtemp(path.join(tmpdir(), 'fleet-storage-'));
  return {
    ...createFakeDependencies(clock, {
      DATABASE_URL: testDatabase.url,
      STORAGE_DIRECTORY: storageDirectory,
      ...environment,
    }),
    async deleteData() {
      await testDatabase.drop();
      await rm(storageDirectory, { recursive: true });
    },
  };
}
