import { idParamsSchema } from '@fleet/contract/common';
import { pingBatchResultSchema, pingBatchSchema, tripPathSchema } from '@fleet/contract/pings';
import { ROLES } from '@fleet/domain/roles';
import { z } from 'zod';
import type { Dependencies } from '../../dependencies.ts';
import type { Server } from '../../http/server.ts';
import { recordPings } from './ping-service.ts';
import { createPingWriter } from './ping-writer.ts';
import { getTripPath } from './trip-path-service.ts';

export function registerPingRoutes(server: Server, dependencies: Dependencies): void {
  const pingWriter = createPingWriter(dependencies);
  server.addHook('onClose', () => pingWriter.close());

  // A large fleet sends thousands of pings a second. They share one logger, which by default logs only failures.
  const { LOG_LEVEL } = dependencies.config;
  const pingLogger = server.log.child({}, { level: LOG_LEVEL === 'info' ? 'warn' : LOG_LEVEL });

  server.post(
    '/pings',
    {
      config: { roles: ['driver'], allowsCachedActor: true },
      childLoggerFactory: () => pingLogger,
      // The response holds only counts and error codes, and no browser requests it.
      helmet: false,
      schema: {
        summary: 'Record location fixes',
        body: z.compile(pingBatchSchema),
        response: { 200: pingBatchResultSchema },
      },
    },
    (request) => recordPings(dependencies, pingWriter, request.actor, request.body.pings),
  );

  server.get(
    '/trips/:id/path',
    {
      config: { roles: ROLES },
      schema: { summary: "Get a trip's recorded path", params: idParamsSchema, response: { 200: tripPathSchema } },
    },
    (request) => getTripPath(dependencies, request.actor, request.params.id),
  );
}
