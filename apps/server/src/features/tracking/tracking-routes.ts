import type { Dependencies } from '../../dependencies.ts';
import type { Server } from '../../http/server.ts';

export function registerTrackingRoutes(server: Server, dependencies: Dependencies): void {}
