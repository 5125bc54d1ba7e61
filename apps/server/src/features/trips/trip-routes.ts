import { createPageSchema, idParamsSchema } from '@fleet/contract/common';
import {
  createTripSchema,
  tripDetailSchema,
  tripEventInputSchema,
  tripFieldsSchema,
  tripListQuerySchema,
  tripSchema,
} from '@fleet/contract/trips';
import { MANAGER_ROLES, ROLES } from '@fleet/domain/roles';
import { z } from 'zod';
import type { Dependencies } from '../../dependencies.ts';
import type { Server } from '../../http/server.ts';
import { getTripDetail } from './trip-detail-service.ts';
import { recordTripEvent } from './trip-event-service.ts';
import { listTrips } from './trip-list-service.ts';
import { createTrip, deleteTrip, updateTrip } from './trip-service.ts';

export function registerTripRoutes(server: Server, dependencies: Dependencies): void {
  server.get(
    '/trips',
    {
      config: { roles: ROLES },
      schema: {
        summary: 'List and search trips, latest pickup window first',
        querystring: tripListQuerySchema,
        response: { 200: createPageSchema(tripSchema) },
      },
    },
    (request) => listTrips(dependencies, request.actor, request.query),
  );

  server.post(
    '/trips',
    {
      config: { roles: MANAGER_ROLES },
      schema: { summary: 'Create an unassigned trip', body: createTripSchema, response: { 201: tripDetailSchema } },
    },
    async (request, reply) => reply.status(201).send(await createTrip(dependencies, request.actor, request.body)),
  );

  server.get(
    '/trips/:id',
    {
      config: { roles: ROLES },
      schema: {
        summary: 'Get a trip with its events and proofs',
        params: idParamsSchema,
        response: { 200: tripDetailSchema },
      },
    },
    (request) => getTripDetail(dependencies, request.actor, request.params.id),
  );

  server.put(
    '/trips/:id',
    {
      config: { roles: MANAGER_ROLES },
      schema: {
        summary: 'Edit a trip that has not ended',
        params: idParamsSchema,
        body: tripFieldsSchema,
        response: { 200: tripDetailSchema },
      },
    },
    (request) => updateTrip(dependencies, request.actor, request.params.id, request.body),
  );

  server.delete(
    '/trips/:id',
    {
      config: { roles: MANAGER_ROLES },
      schema: {
        summary: 'Delete an unassigned trip that has no proof',
        params: idParamsSchema,
        response: { 204: z.null() },
      },
    },
    async (request, reply) => {
      await deleteTrip(dependencies, request.actor, request.params.id);
      return reply.status(204).send(null);
    },
  );

  server.post(
    '/trips/:id/events',
    {
      config: { roles: ROLES },
      schema: {
        summary: "Record a driver's step, a cancellation or an issue",
        params: idParamsSchema,
        body: tripEventInputSchema,
        response: { 200: tripDetailSchema },
      },
    },
    (request) => recordTripEvent(dependencies, request.actor, request.params.id, request.body),
  );
}
