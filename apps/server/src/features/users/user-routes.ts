import { createPageSchema, idParamsSchema } from '@fleet/contract/common';
import { updateUserSchema, userSchema } from '@fleet/contract/users';
import { MANAGER_ROLES } from '@fleet/domain/roles';
import type { Dependencies } from '../../dependencies.ts';
import type { Server } from '../../http/server.ts';
import { deactivateUser, listTeam, reactivateUser, updateUser } from './user-service.ts';

export function registerUserRoutes(server: Server, dependencies: Dependencies): void {
  server.get(
    '/users',
    {
      config: { roles: ['admin'] },
      schema: { summary: 'List the admins and managers', response: { 200: createPageSchema(userSchema) } },
    },
    (request) => listTeam(dependencies, request.actor),
  );

  server.patch(
    '/users/:id',
    {
      config: { roles: MANAGER_ROLES },
      schema: {
        summary: "Change a user's name, phone or role",
        params: idParamsSchema,
        body: updateUserSchema,
        response: { 200: userSchema },
      },
    },
    (request) => updateUser(dependencies, request.actor, request.params.id, request.body),
  );

  server.post(
    '/users/:id/deactivate',
    {
      config: { roles: ['admin'] },
      schema: {
        summary: "End a user's access, shift and open trip",
        params: idParamsSchema,
        response: { 200: userSchema },
      },
    },
    (request) => deactivateUser(dependencies, request.actor, request.params.id),
  );

  server.post(
    '/users/:id/reactivate',
    {
      config: { roles: ['admin'] },
      schema: {
        summary: 'Let a deactivated user sign in again',
        params: idParamsSchema,
        response: { 200: userSchema },
      },
    },
    (request) => reactivateUser(dependencies, request.actor, request.params.id),
  );
}
