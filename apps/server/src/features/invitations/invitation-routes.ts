import { idParamsSchema } from '@fleet/contract/common';
import { invitationSchema, inviteSchema } from '@fleet/contract/users';
import { z } from 'zod';
import type { Dependencies } from '../../dependencies.ts';
import type { Server } from '../../http/server.ts';
import { cancelInvitation, inviteUser, resendInvitation } from './invitation-service.ts';

export function registerInvitationRoutes(server: Server, dependencies: Dependencies): void {
  server.post(
    '/invite',
    {
      config: { roles: ['admin'] },
      schema: {
        summary: 'Create a user and e-mail a one-time code',
        body: inviteSchema,
        response: { 201: invitationSchema },
      },
    },
    async (request, reply) => reply.status(201).send(await inviteUser(dependencies, request.actor, request.body)),
  );

  server.post(
    '/users/:id/invitation',
    {
      config: { roles: ['admin'] },
      schema: {
        summary: 'Send a new invitation code and void the old one',
        params: idParamsSchema,
        response: { 200: invitationSchema },
      },
    },
    (request) => resendInvitation(dependencies, request.actor, request.params.id),
  );

  server.delete(
    '/users/:id/invitation',
    {
      config: { roles: ['admin'] },
      schema: {
        summary: 'Cancel an unredeemed invitation and release its address',
        params: idParamsSchema,
        response: { 204: z.null() },
      },
    },
    async (request, reply) => {
      await cancelInvitation(dependencies, request.actor, request.params.id);
      return reply.status(204).send(null);
    },
  );
}
