import { sessionSchema } from '@fleet/contract/auth';
import {
  createOrganisationSchema,
  deleteOrganisationSchema,
  organisationSettingsSchema,
  updateOrganisationSchema,
} from '@fleet/contract/organisations';
import { z } from 'zod';
import type { Dependencies } from '../../dependencies.ts';
import type { Server } from '../../http/server.ts';
import { deleteOrganisation } from './organisation-deletion-service.ts';
import { createOrganisation, getOwnOrganisationSettings, updateOrganisationSettings } from './organisation-service.ts';

export function registerOrganisationRoutes(server: Server, dependencies: Dependencies): void {
  server.post(
    '/organisations',
    {
      config: { isPublic: true, takesCredentials: true },
      schema: {
        summary: 'Create an organisation and its first admin with a setup code',
        body: createOrganisationSchema,
        response: { 201: sessionSchema },
      },
    },
    async (request, reply) => reply.status(201).send(await createOrganisation(dependencies, request.body)),
  );

  server.get(
    '/organisation',
    {
      config: { roles: ['admin'] },
      schema: { summary: "Get the organisation's settings", response: { 200: organisationSettingsSchema } },
    },
    (request) => getOwnOrganisationSettings(dependencies, request.actor),
  );

  server.patch(
    '/organisation',
    {
      config: { roles: ['admin'] },
      schema: {
        summary: "Change the organisation's settings",
        body: updateOrganisationSchema,
        response: { 200: organisationSettingsSchema },
      },
    },
    (request) => updateOrganisationSettings(dependencies, request.actor, request.body),
  );

  server.post(
    '/organisation/deletion',
    {
      config: { roles: ['admin'] },
      schema: {
        summary: 'Delete the organisation with all its records and files',
        body: deleteOrganisationSchema,
        response: { 204: z.null() },
      },
    },
    async (request, reply) => {
      await deleteOrganisation(dependencies, request.actor, request.body);
      return reply.status(204).send(null);
    },
  );
}
