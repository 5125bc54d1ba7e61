import { buildServer, type ServerExtension } from './build-server.ts';
import { migrateDatabase } from './database/migrate.ts';
import type { Dependencies } from './dependencies.ts';
import type { Server } from './http/server.ts';
import { ALL_JOBS } from './jobs/all-jobs.ts';
import { createQueues, startWorkers } from './jobs/job.ts';

export interface Application {
  /** Not yet listening. */
  server: Server;
  /** Finishes the requests and jobs in progress, then closes every connection. */
  stop(): Promise<void>;
}

/** Migrates the database and creates the job queues. Services can be called afterwards. */
export async function prepareDatabase(dependencies: Dependencies): Promise<void> {
  await migrateDatabase(dependencies.database);
  await dependencies.jobQueue.start();
  await createQueues(dependencies, ALL_JOBS);
}

export async function startApplication(dependencies: Dependencies, extension?: ServerExtension): Promise<Application> {
  await prepareDatabase(dependencies);
  await startWorkers(dependencies, ALL_JOBS);
  const server = await buildServer(dependencies, extension);

  return {
    server,
    async stop() {
      await server.close();
      await dependencies.jobQueue.stop();
      await dependencies.database.destroy();
    },
  };
}
