import { createPageSchema, idParamsSchema } from '@fleet/contract/common';
import {
  driverIssueSchema,
  driverListQuerySchema,
  driverSchema,
  vehicleAssignmentSchema,
} from '@fleet/contract/drivers';
import { MANAGER_ROLES } from '@fleet/domain/roles';
import type { Dependencies } from '../../dependencies.ts';
import type { Server } from '../../http/server.ts';
import { assignVehicle, clearDriverIssue, flagDriverIssue, getDriverDetail, listDrivers } from './driver-service.ts';

export function registerDriverRoutes(server: Server, dependencies: Dependencies): void {
  const config = { roles: MANAGER_ROLES };
  const oneDriver = { params: idParamsSchema, response: { 200: driverSchema } };

  server.get(
    '/drivers',
    {
      config,
      schema: {
        summary: 'List drivers with their status and last position',
        querystring: driverListQuerySchema,
        response: { 200: createPageSchema(driverSchema) },
      },
    },
    (request) => listDrivers(dependencies, request.actor, request.query),
  );

  server.get('/drivers/:id', { config, schema: { summary: 'Get a driver', ...oneDriver } }, (request) =>
    getDriverDetail(dependencies, request.actor, request.params.id),
  );

  server.post(
    '/drivers/:id/issue',
    { config, schema: { summary: 'Flag an issue for a driver', body: driverIssueSchema, ...oneDriver } },
    (request) => flagDriverIssue(dependencies, request.actor, request.params.id, request.body),
  );

  server.delete(
    '/drivers/:id/issue',
    { config, schema: { summary: "Clear a driver's issue", ...oneDriver } },
    (request) => clearDriverIssue(dependencies, request.actor, request.params.id),
  );

  server.put(
    '/drivers/:id/vehicle',
    {
      config: { roles: ['admin'] },
      schema: { summary: "Set or remove a driver's vehicle", body: vehicleAssignmentSchema, ...oneDriver },
    },
    (request) => assignVehicle(dependencies, request.actor, request.params.id, request.body.vehicleId),
  );
}
