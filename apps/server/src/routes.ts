import type { Dependencies } from './dependencies.ts';
import { registerHealthRoutes } from './features/health/health-routes.ts';
import type { Server } from './http/server.ts';

export function registerRoutes(server: Server, dependencies: Dependencies): void {
  registerHealthRoutes(server, dependencies);
}
