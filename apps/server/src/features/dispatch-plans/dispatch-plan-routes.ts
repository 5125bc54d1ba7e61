import {
  dispatchBatchResultSchema,
  dispatchBatchSchema,
  dispatchPlanInputSchema,
  dispatchPlanSchema,
} from '@fleet/contract/dispatch-plans';
import { MANAGER_ROLES } from '@fleet/domain/roles';
import type { Dependencies } from '../../dependencies.ts';
import type { Server } from '../../http/server.ts';
import { dispatchBatch, planDispatch } from './dispatch-plan-service.ts';
import { createMatchingPool } from './matching-pool.ts';

export function registerDispatchPlanRoutes(server: Server, dependencies: Dependencies): void {
  const matchingPool = createMatchingPool();
  server.addHook('onClose', matchingPool.close);

  server.post(
    '/dispatch/plan',
    {
      config: { roles: MANAGER_ROLES },
      schema: {
        summary: 'Match unassigned trips to drivers with the least total distance, without dispatching them',
        body: dispatchPlanInputSchema,
        response: { 200: dispatchPlanSchema },
      },
    },
    (request) => planDispatch({ ...dependencies, matchingPool }, request.actor, request.body),
  );

  server.post(
    '/dispatch/batch',
    {
      config: { roles: MANAGER_ROLES },
      schema: {
        summary: 'Offer several trips, each to its own driver, and report the pairs that are refused',
        body: dispatchBatchSchema,
        response: { 200: dispatchBatchResultSchema },
      },
    },
    (request) => dispatchBatch(dependencies, request.actor, request.body.assignments),
  );
}
