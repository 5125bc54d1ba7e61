import { cp } from 'node:fs/promises';
import { allowPreviewOrigin } from '@fleet/dev/allow-preview-origin';
import { createRunningClock } from '@fleet/dev/fakes/running-clock';
import { DEMO_TIME, getDemoTemplate } from '@fleet/dev/testing/demo-template';
import { createTestDependencies, type TestDependencies } from '@fleet/dev/testing/test-dependencies';
import { createGazetteerGeocoder } from '@fleet/server/adapters/gazetteer-geocoder';
import { startApplication } from '@fleet/server/application';
import type { Dependencies } from '@fleet/server/dependencies';
import getPort from 'get-port';

/** The real server on its own database, in the test's process. Its clock starts at `DEMO_TIME` and runs. */
export interface Backend extends TestDependencies {
  apiUrl: string;
  stop(): Promise<void>;
}

export interface BackendOptions {
  /** Starts with the demo fleet and the real geocoder. Nothing moves: the simulator does not run. */
  hasDemoData?: boolean;
  /** Replaces fakes, for example with the gazetteer geocoder. */
  createAdapters?: (dependencies: Dependencies) => Partial<Dependencies>;
}

export async function startBackend({ hasDemoData, createAdapters }: BackendOptions): Promise<Backend> {
  const port = await getPort();
  const apiUrl = `http://127.0.0.1:${port}`;
  const clock = createRunningClock(DEMO_TIME);
  const template = hasDemoData ? await getDemoTemplate() : undefined;
  const dependencies = await createTestDependencies(clock, { environment: { PUBLIC_URL: apiUrl }, template });
  if (template) {
    const { database, config } = dependencies;
    await cp(template.storageDirectory, config.STORAGE_DIRECTORY, { recursive: true });
    dependencies.geocoder = createGazetteerGeocoder(database, config.DATABASE_URL);
  }
  // The clock kept running while the template was built or cloned.
  await clock.setTime(DEMO_TIME);
  Object.assign(dependencies, createAdapters?.(dependencies));

  const application = await startApplication(dependencies, allowPreviewOrigin);
  await application.server.listen({ host: '127.0.0.1', port });
  const stopJobClock = clock.driveJobClock();

  return {
    ...dependencies,
    apiUrl,
    async stop() {
      await stopJobClock();
      application.server.server.closeAllConnections();
      await application.stop();
      await dependencies.deleteData();
    },
  };
}
