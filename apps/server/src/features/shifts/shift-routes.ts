import { idParamsSchema } from '@fleet/contract/common';
import { driverIssueSchema, driverSchema } from '@fleet/contract/drivers';
import { shiftSchema } from '@fleet/contract/shifts';
import { MANAGER_ROLES } from '@fleet/domain/roles';
import type { Dependencies } from '../../dependencies.ts';
import type { Server } from '../../http/server.ts';
import { endDriverShift, endShift, getShift, reportIssue, startShift } from './shift-service.ts';

export function registerShiftRoutes(server: Server, dependencies: Dependencies): void {
  const config = { roles: ['driver'] } as const;
  const response = { 200: shiftSchema };

  server.get('/shift', { config, schema: { summary: "Get the caller's shift and open trip", response } }, (request) =>
    getShift(dependencies, request.actor),
  );

  server.post('/shift/start', { config, schema: { summary: 'Start the shift', response } }, (request) =>
    startShift(dependencies, request.actor),
  );

  server.post('/shift/end', { config, schema: { summary: 'End the shift', response } }, (request) =>
    endShift(dependencies, request.actor),
  );

  server.post(
    '/shift/issues',
    { config, schema: { summary: 'Report a problem to the managers', body: driverIssueSchema, response } },
    (request) => reportIssue(dependencies, request.actor, request.body),
  );

  server.post(
    '/drivers/:id/end-shift',
    {
      config: { roles: MANAGER_ROLES },
      schema: { summary: "End a driver's shift", params: idParamsSchema, response: { 200: driverSchema } },
    },
    (request) => endDriverShift(dependencies, request.actor, request.params.id),
  );
}
