import { z } from 'zod';
import type { Dependencies } from '../../dependencies.ts';
import type { Server } from '../../http/server.ts';
import { checkHealth } from './health-service.ts';

export function registerHealthRoutes(server: Server, dependencies: Dependencies): void {
  server.get(
    '/health',
    {
      config: { isPublic: true },
      schema: { summary: 'Check that the database answers', response: { 200: z.object({ status: z.literal('ok') }) } },
    },
    () => checkHealth(dependencies),
  );
}
