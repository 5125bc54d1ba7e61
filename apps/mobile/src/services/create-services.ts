import { memoize } from 'es-toolkit';
import { createApiClient, type ApiClient } from '../api/api-client';
import { createServerClock, type ServerClock } from '../api/server-clock';
import { createTransport } from '../api/transport';
import { migrateDatabase } from '../database/migrate';
import { createDriverServices, type DriverServices } from '../driver/driver-services';
import type { HeadlessPlatform } from '../platform/headless-platform';
import { createAuthRequests } from '../session/auth-requests';
import { createSessionManager, type SessionManager } from '../session/session-manager';
import { createSessionStorage } from '../session/session-storage';
import { createLocationTask } from '../tracking/location-task';

/** The state that the screens share with the location task, which can run without a React tree. */
export interface Services {
  clock: ServerClock;
  session: SessionManager;
  api: ApiClient;
  /** Returns one instance per driver. */
  getDriverServices: (driverId: string) => DriverServices;
}

/** The entry point calls this once, at module scope. */
export function createServices(platform: HeadlessPlatform): Services {
  migrateDatabase(platform.database);
  const clock = createServerClock(platform.keyValueStore);
  const transport = createTransport(clock);
  const session = createSessionManager(createSessionStorage(platform), createAuthRequests(platform, transport));
  const api = createApiClient({ platform, transport, credentials: session });
  const getDriverServices = memoize((driverId: string) =>
    createDriverServices({ platform, clock, transport, driverId, credentials: session.getUserCredentials(driverId) }),
  );

  platform.location.setFixHandler(createLocationTask({ platform, clock, session, getDriverServices }));
  // Clearing the shift stops the tracking. Queued work stays on the device until its owner signs in again.
  session.onSignOut((user) => {
    if (user.role === 'driver') getDriverServices(user.id).shift.clear();
  });

  return { clock, session, api, getDriverServices };
}
