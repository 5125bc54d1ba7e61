import { idParamsSchema } from '@fleet/contract/common';
import { proofReviewSchema } from '@fleet/contract/proofs';
import { reviewQueueSchema, tripDetailSchema } from '@fleet/contract/trips';
import { MANAGER_ROLES } from '@fleet/domain/roles';
import type { Dependencies } from '../../dependencies.ts';
import type { Server } from '../../http/server.ts';
import { getReviewQueue } from '../trips/trip-list-service.ts';
import { reviewProofs } from './proof-service.ts';

export function registerProofRoutes(server: Server, dependencies: Dependencies): void {
  server.get(
    '/review-queue',
    {
      config: { roles: MANAGER_ROLES },
      schema: {
        summary: 'List the trips whose proofs await review, flagged ones first',
        response: { 200: reviewQueueSchema },
      },
    },
    (request) => getReviewQueue(dependencies, request.actor),
  );

  server.post(
    '/trips/:id/review',
    {
      config: { roles: MANAGER_ROLES },
      schema: {
        summary: "Mark a trip's proofs as reviewed",
        params: idParamsSchema,
        body: proofReviewSchema,
        response: { 200: tripDetailSchema },
      },
    },
    (request) => reviewProofs(dependencies, request.actor, request.params.id, request.body.proofIds),
  );
}
