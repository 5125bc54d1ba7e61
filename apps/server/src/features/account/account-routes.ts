import { accountSchema, changePasswordSchema, deleteAccountSchema, updateAccountSchema } from '@fleet/contract/auth';
import { ROLES } from '@fleet/domain/roles';
import { z } from 'zod';
import type { Dependencies } from '../../dependencies.ts';
import type { Server } from '../../http/server.ts';
import { changePassword } from '../auth/password-service.ts';
import { deleteAccount } from './account-deletion-service.ts';
import { getOwnAccount, updateOwnAccount } from './account-service.ts';

export function registerAccountRoutes(server: Server, dependencies: Dependencies): void {
  server.get(
    '/me',
    {
      config: { roles: ROLES },
      schema: { summary: 'Get the signed-in user and the organisation', response: { 200: accountSchema } },
    },
    (request) => getOwnAccount(dependencies, request.actor),
  );

  server.patch(
    '/me',
    {
      config: { roles: ROLES },
      schema: {
        summary: "Change the signed-in user's name, phone or alert toggles",
        body: updateAccountSchema,
        response: { 200: accountSchema },
      },
    },
    (request) => updateOwnAccount(dependencies, request.actor, request.body),
  );

  server.post(
    '/me/password',
    {
      config: { roles: ROLES },
      schema: {
        summary: 'Change the password and revoke the other sessions',
        body: changePasswordSchema,
        response: { 204: z.null() },
      },
    },
    async (request, reply) => {
      await changePassword(dependencies, request.actor, request.body);
      return reply.status(204).send(null);
    },
  );

  server.post(
    '/me/deletion',
    {
      config: { roles: ROLES },
      schema: {
        summary: "Delete the signed-in user's account and personal data",
        body: deleteAccountSchema,
        response: { 204: z.null() },
      },
    },
    async (request, reply) => {
      await deleteAccount(dependencies, request.actor, request.body.password);
      return reply.status(204).send(null);
    },
  );
}
