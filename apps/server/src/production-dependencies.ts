import { systemClock } from './adapters/clock.ts';
import { createDiskFileStorage } from './adapters/disk-file-storage.ts';
import { createExpoPushSender } from './adapters/expo-push-sender.ts';
import { createGazetteerGeocoder } from './adapters/gazetteer-geocoder.ts';
import { createSmtpEmailSender } from './adapters/smtp-email-sender.ts';
import type { Config } from './config.ts';
import { createDatabase } from './database/database.ts';
import type { Dependencies } from './dependencies.ts';
import { createJobQueue } from './jobs/job-queue.ts';
import { createLogger } from './logger.ts';

export function createProductionDependencies(config: Config): Dependencies {
  const logger = createLogger(config.LOG_LEVEL);
  const database = createDatabase(config.DATABASE_URL, logger);
  return {
    config,
    logger,
    database,
    jobQueue: createJobQueue(config.DATABASE_URL, logger),
    clock: systemClock,
    emailSender: createSmtpEmailSender(config),
    pushSender: createExpoPushSender(config.EXPO_ACCESS_TOKEN),
    geocoder: createGazetteerGeocoder(database, config.DATABASE_URL),
    fileStorage: createDiskFileStorage(config.STORAGE_DIRECTORY),
  };
}
