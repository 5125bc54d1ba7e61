import { existsSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { prepareDatabase } from '@fleet/server/application';
import { loadBundledGazetteer } from '@fleet/server/features/gazetteer/address-import-service';
import { dropDatabase, withAdminClient } from '../database-admin.ts';
import { loadRoadNetwork } from '../demo/road-network.ts';
import { seedDemo } from '../demo/seed-demo.ts';
import { createFakeClock } from '../fakes/fake-clock.ts';
import { hashTemplateSources, type DatabaseTemplate } from './test-database.ts';
import { createFakeDependencies } from './test-dependencies.ts';

/** 10:23 on Tuesday in Montevideo: the present of the demo template. */
export const DEMO_TIME = '2027-01-12T13:23:00.000Z';

export interface DemoTemplate extends DatabaseTemplate {
  /** The files that the template's rows refer to. */
  storageDirectory: string;
}

/** The demo fleet and the bundled gazetteer. */
export async function getDemoTemplate(): Promise<DemoTemplate> {
  const name = `fleet_template_demo_${await hashTemplateSources(path.join(import.meta.dirname, '../demo/!(*.test).ts'))}`;
  const storageDirectory = path.join(tmpdir(), name);
  if (!existsSync(storageDirectory)) await withAdminClient((client) => dropDatabase(client, name));

  async function fill(databaseUrl: string): Promise<void> {
    await rm(storageDirectory, { recursive: true, force: true });
    const environment = { DATABASE_URL: databaseUrl, STORAGE_DIRECTORY: storageDirectory };
    const dependencies = createFakeDependencies(createFakeClock(DEMO_TIME), environment);
    try {
      await prepareDatabase(dependencies);
      await seedDemo(dependencies, await loadRoadNetwork());
      await loadBundledGazetteer(dependencies.database);
    } finally {
      await dependencies.jobQueue.stop();
      await dependencies.database.destroy();
    }
  }

  return { name, storageDirectory, fill };
}
