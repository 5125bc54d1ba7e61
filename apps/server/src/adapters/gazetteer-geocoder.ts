import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import type { Database } from '../database/database.ts';
import { isBundledGazetteerLoaded } from '../features/gazetteer/address-import-service.ts';
import { searchExactAddresses } from '../features/gazetteer/exact-search-service.ts';
import { createGazetteerLoaders } from '../features/gazetteer/gazetteer-loaders.ts';
import { searchGazetteer } from '../features/gazetteer/gazetteer-search-service.ts';
import type { Geocoder } from './geocoder.ts';

const WORKER_URL = new URL('../features/gazetteer/bundled-gazetteer-worker.ts', import.meta.url);
const WORKER_RESOURCE_LIMITS = { maxYoungGenerationSizeMb: 16, maxOldGenerationSizeMb: 192 };

/** A worker thread keeps the parsing off the event loop, and releases its memory when it exits. */
async function loadInWorker(database: Database, databaseUrl: string): Promise<void> {
  if (await isBundledGazetteerLoaded(database)) return;
  await once(new Worker(WORKER_URL, { workerData: databaseUrl, resourceLimits: WORKER_RESOURCE_LIMITS }), 'exit');
}

/** Searches the gazetteer tables, and loads the bundled data into a database that lacks it. */
export function createGazetteerGeocoder(database: Database, databaseUrl: string): Geocoder {
  const loaders = createGazetteerLoaders(database);
  let preparation: Promise<void> | undefined;

  function prepare(): Promise<void> {
    preparation ??= loadInWorker(database, databaseUrl).catch((error: unknown) => {
      preparation = undefined;
      throw error;
    });
    return preparation;
  }

  return {
    prepare,
    async search(query) {
      await prepare();
      return searchGazetteer(loaders, query);
    },
    async searchExact(texts, near) {
      await prepare();
      return Promise.all(texts.map((text) => searchExactAddresses(loaders, text, near)));
    },
  };
}
