// A worker thread's entry point. `workerData` is the database URL.
import { workerData } from 'node:worker_threads';
import { createDatabase } from '../../database/database.ts';
import { createLogger } from '../../logger.ts';
import { loadBundledGazetteer } from './address-import-service.ts';

const database = createDatabase(String(workerData), createLogger('error'));
await loadBundledGazetteer(database).finally(() => database.destroy());
