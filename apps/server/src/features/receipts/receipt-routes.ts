import { idParamsSchema } from '@fleet/contract/common';
import { MANAGER_ROLES } from '@fleet/domain/roles';
import type { Dependencies } from '../../dependencies.ts';
import type { Server } from '../../http/server.ts';
import { createReceipt } from './receipt-service.ts';

export function registerReceiptRoutes(server: Server, dependencies: Dependencies): void {
  server.get(
    '/trips/:id/receipt',
    {
      config: { roles: MANAGER_ROLES },
      schema: { summary: "Download a delivered trip's receipt as a PDF", params: idParamsSchema },
    },
    async (request, reply) => {
      const { fileName, content } = await createReceipt(dependencies, request.actor, request.params.id);
      return reply
        .type('application/pdf')
        .header('content-disposition', `attachment; filename="${fileName}"`)
        .send(content);
    },
  );
}
