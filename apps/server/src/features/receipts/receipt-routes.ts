import type { Dependencies } from '../../dependencies.ts';
import type { Server } from '../../http/server.ts';

export function registerReceiptRoutes(server: Server, dependencies: Dependencies): void {}
