import { pushTokenSchema } from '@fleet/contract/push';
import { ROLES } from '@fleet/domain/roles';
import { z } from 'zod';
import type { Dependencies } from '../../dependencies.ts';
import type { Server } from '../../http/server.ts';
import { registerPushToken, unregisterPushToken } from './push-service.ts';

export function registerPushRoutes(server: Server, dependencies: Dependencies): void {
  server.put(
    '/push-token',
    {
      config: { roles: ROLES },
      schema: { summary: "Register this device's Expo push token", body: pushTokenSchema, response: { 204: z.null() } },
    },
    async (request, reply) => {
      await registerPushToken(dependencies, request.actor, request.body.token);
      return reply.status(204).send(null);
    },
  );

  server.delete(
    '/push-token',
    { config: { roles: ROLES }, schema: { summary: "Remove this device's push token", response: { 204: z.null() } } },
    async (request, reply) => {
      await unregisterPushToken(dependencies, request.actor);
      return reply.status(204).send(null);
    },
  );
}
