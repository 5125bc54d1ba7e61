import { alertListQuerySchema, alertSchema, unreadCountSchema } from '@fleet/contract/alerts';
import { createPageSchema, idParamsSchema } from '@fleet/contract/common';
import { MANAGER_ROLES } from '@fleet/domain/roles';
import { z } from 'zod';
import type { Dependencies } from '../../dependencies.ts';
import type { Server } from '../../http/server.ts';
import { getUnreadCount, listAlerts, markAlertRead, markAllAlertsRead } from './alert-inbox-service.ts';

export function registerAlertRoutes(server: Server, dependencies: Dependencies): void {
  const config = { roles: MANAGER_ROLES };

  server.get(
    '/alerts',
    {
      config,
      schema: {
        summary: 'List alerts, newest first',
        querystring: alertListQuerySchema,
        response: { 200: createPageSchema(alertSchema) },
      },
    },
    (request) => listAlerts(dependencies, request.actor, request.query),
  );

  server.get(
    '/alerts/unread-count',
    {
      config,
      schema: { summary: "Count the caller's unread alerts, up to 100", response: { 200: unreadCountSchema } },
    },
    (request) => getUnreadCount(dependencies, request.actor),
  );

  server.post(
    '/alerts/:id/read',
    { config, schema: { summary: 'Mark an alert read', params: idParamsSchema, response: { 204: z.null() } } },
    async (request, reply) => {
      await markAlertRead(dependencies, request.actor, request.params.id);
      return reply.status(204).send(null);
    },
  );

  server.post(
    '/alerts/read-all',
    { config, schema: { summary: 'Mark every alert read', response: { 204: z.null() } } },
    async (request, reply) => {
      await markAllAlertsRead(dependencies, request.actor);
      return reply.status(204).send(null);
    },
  );
}
