import { createPageSchema, idParamsSchema, pageQuerySchema } from '@fleet/contract/common';
import { vehicleFieldsSchema, vehicleSchema } from '@fleet/contract/vehicles';
import { MANAGER_ROLES } from '@fleet/domain/roles';
import type { Dependencies } from '../../dependencies.ts';
import type { Server } from '../../http/server.ts';
import { createVehicle, getVehicleDetail, listVehicles, updateVehicle } from './vehicle-service.ts';

export function registerVehicleRoutes(server: Server, dependencies: Dependencies): void {
  const response = { 200: vehicleSchema };

  server.get(
    '/vehicles',
    {
      config: { roles: MANAGER_ROLES },
      schema: {
        summary: 'List vehicles',
        querystring: pageQuerySchema,
        response: { 200: createPageSchema(vehicleSchema) },
      },
    },
    (request) => listVehicles(dependencies, request.actor, request.query),
  );

  server.get(
    '/vehicles/:id',
    { config: { roles: MANAGER_ROLES }, schema: { summary: 'Get a vehicle', params: idParamsSchema, response } },
    (request) => getVehicleDetail(dependencies, request.actor, request.params.id),
  );

  server.post(
    '/vehicles',
    {
      config: { roles: ['admin'] },
      schema: { summary: 'Add a vehicle', body: vehicleFieldsSchema, response: { 201: vehicleSchema } },
    },
    async (request, reply) => reply.status(201).send(await createVehicle(dependencies, request.actor, request.body)),
  );

  server.put(
    '/vehicles/:id',
    {
      config: { roles: ['admin'] },
      schema: { summary: 'Edit a vehicle', params: idParamsSchema, body: vehicleFieldsSchema, response },
    },
    (request) => updateVehicle(dependencies, request.actor, request.params.id, request.body),
  );
}
