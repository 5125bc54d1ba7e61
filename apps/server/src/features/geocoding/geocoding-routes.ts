import type { Dependencies } from '../../dependencies.ts';
import type { Server } from '../../http/server.ts';

export function registerGeocodingRoutes(server: Server, dependencies: Dependencies): void {}
