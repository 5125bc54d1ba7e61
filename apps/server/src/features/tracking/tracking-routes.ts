import { idParamsSchema } from '@fleet/contract/common';
import { tripDetailSchema } from '@fleet/contract/trips';
import { MANAGER_ROLES } from '@fleet/domain/roles';
import { z } from 'zod';
import type { Dependencies } from '../../dependencies.ts';
import type { Server } from '../../http/server.ts';
import { renderTrackingPage, TRACKING_PAGE_POLICY } from './tracking-page.ts';
import { createTrackingLink, findTrackingView, revokeTrackingLink } from './tracking-service.ts';

export function registerTrackingRoutes(server: Server, dependencies: Dependencies): void {
  server.post(
    '/trips/:id/tracking-link',
    {
      config: { roles: MANAGER_ROLES },
      schema: {
        summary: "Create the customer's tracking link, unless the trip has one",
        params: idParamsSchema,
        response: { 200: tripDetailSchema },
      },
    },
    (request) => createTrackingLink(dependencies, request.actor, request.params.id),
  );

  server.delete(
    '/trips/:id/tracking-link',
    {
      config: { roles: MANAGER_ROLES },
      schema: {
        summary: "Revoke the customer's tracking link",
        params: idParamsSchema,
        response: { 200: tripDetailSchema },
      },
    },
    (request) => revokeTrackingLink(dependencies, request.actor, request.params.id),
  );

  server.get(
    '/track/:token',
    {
      config: { isPublic: true },
      schema: { summary: "Show the customer's tracking page", params: z.object({ token: z.string() }) },
    },
    async (request, reply) => {
      const view = await findTrackingView(dependencies, request.params.token);
      return reply
        .status(view ? 200 : 404)
        .type('text/html; charset=utf-8')
        .headers({ 'content-security-policy': TRACKING_PAGE_POLICY, 'cache-control': 'no-store' })
        .send(renderTrackingPage(view));
    },
  );
}
