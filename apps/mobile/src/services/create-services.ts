import { createApiClient, type ApiClient } from '../api/api-client';
import { createServerClock, type ServerClock } from '../api/server-clock';
import { createTransport } from '../api/transport';
import type { Platform } from '../platform/platform';
import { createAuthRequests } from '../session/auth-requests';
import { createSessionManager, type SessionManager } from '../session/session-manager';
import { createSessionStorage } from '../session/session-storage';

/** The state that the screens share with the location task, which can run without a React tree. */
export interface Services {
  clock: ServerClock;
  session: SessionManager;
  api: ApiClient;
}

/** The entry point calls this once, at module scope. */
export function createServices(platform: Platform): Services {
  const clock = createServerClock(platform.keyValueStore);
  const transport = createTransport(clock);
  const session = createSessionManager(createSessionStorage(platform), createAuthRequests(platform, transport));
  const api = createApiClient({ platform, transport, credentials: session });
  return { clock, session, api };
}
