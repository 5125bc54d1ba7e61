import type { PgBoss } from 'pg-boss';
import type { Logger } from 'pino';
import type { Clock } from './adapters/clock.ts';
import type { EmailSender } from './adapters/email-sender.ts';
import type { FileStorage } from './adapters/file-storage.ts';
import type { Geocoder } from './adapters/geocoder.ts';
import type { PushSender } from './adapters/push-sender.ts';
import type { Config } from './config.ts';
import type { Database } from './database/database.ts';

/** Everything that services use. An entry point constructs it and passes it down. */
export interface Dependencies {
  config: Config;
  logger: Logger;
  database: Database;
  jobQueue: PgBoss;
  clock: Clock;
  emailSender: EmailSender;
  pushSender: PushSender;
  geocoder: Geocoder;
  fileStorage: FileStorage;
}
