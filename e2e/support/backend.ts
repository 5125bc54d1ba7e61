import { allowPreviewOrigin } from '@fleet/dev/allow-preview-origin';
import { createRunningClock } from '@fleet/dev/fakes/running-clock';
import { createTestDependencies, type TestDependencies } from '@fleet/dev/testing/test-dependencies';
import { startApplication } from '@fleet/server/application';
import type { Dependencies } from '@fleet/server/dependencies';
import getPort from 'get-port';

/** 10:23 on Tuesday in Montevideo. The server's clock starts here, and the app follows it. */
export const START_TIME = '2027-01-12T13:23:00.000Z';

/** The real server on its own database, in the test's process. Factories and services accept it. */
export interface Backend extends TestDependencies {
  apiUrl: string;
  stop(): Promise<void>;
}

export interface BackendOptions {
  /** Replaces fakes, for example with the gazetteer geocoder. */
  createAdapters?: (dependencies: Dependencies) => Partial<Dependencies>;
}

export async function startBackend({ createAdapters }: BackendOptions): Promise<Backend> {
  const port = await getPort();
  const apiUrl = `http://127.0.0.1:${port}`;
  const clock = createRunningClock(START_TIME);
  const dependencies = await createTestDependencies(clock, { environment: { PUBLIC_URL: apiUrl } });
  Object.assign(dependencies, createAdapters?.(dependencies));

  const application = await startApplication(dependencies);
  await allowPreviewOrigin(application.server);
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
