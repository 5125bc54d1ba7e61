import { idParamsSchema } from '@fleet/contract/common';
import { candidatesSchema, dispatchSchema, reassignSchema } from '@fleet/contract/dispatch';
import { tripDetailSchema } from '@fleet/contract/trips';
import { MANAGER_ROLES } from '@fleet/domain/roles';
import type { Dependencies } from '../../dependencies.ts';
import type { Server } from '../../http/server.ts';
import { listCandidates } from './candidate-service.ts';
import { dispatchTrip, reassignTrip } from './dispatch-service.ts';

export function registerDispatchRoutes(server: Server, dependencies: Dependencies): void {
  server.get(
    '/trips/:id/candidates',
    {
      config: { roles: MANAGER_ROLES },
      schema: { summary: 'Rank the drivers for a trip', params: idParamsSchema, response: { 200: candidatesSchema } },
    },
    (request) => listCandidates(dependencies, request.actor, request.params.id),
  );

  server.post(
    '/dispatch',
    {
      config: { roles: MANAGER_ROLES },
      schema: {
        summary: 'Offer an unassigned trip to a driver, by default the top-ranked one',
        body: dispatchSchema,
        response: { 200: tripDetailSchema },
      },
    },
    (request) => dispatchTrip(dependencies, request.actor, request.body),
  );

  server.post(
    '/trips/:id/reassign',
    {
      config: { roles: MANAGER_ROLES },
      schema: {
        summary: 'Offer an open trip to another driver; after pickup, cancel it and offer a linked trip',
        params: idParamsSchema,
        body: reassignSchema,
        response: { 200: tripDetailSchema },
      },
    },
    (request) => reassignTrip(dependencies, request.actor, { ...request.body, tripId: request.params.id }),
  );
}
