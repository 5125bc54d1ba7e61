import type { Dependencies } from '../../dependencies.ts';
import type { Server } from '../../http/server.ts';

export function registerUserRoutes(server: Server, dependencies: Dependencies): void {}
